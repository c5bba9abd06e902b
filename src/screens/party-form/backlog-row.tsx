import { intersectionWith } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ListRow } from '../../components/layout/list-row';
import { formatReturn } from '../../domain/formatting/return-formats';
import { isSameReturn, type ExpectedTask, type ReturnKey } from '../../domain/tasks/task';
import { useBacklogCandidates } from '../../query-hooks/party-edits';
import type { SavePartyInput } from '../../services/parties/save-party';
import { BACKLOG_TITLE, BacklogSheet } from './backlog-sheet';

function formatSelection([latestTask, ...otherTasks]: ExpectedTask[]): string {
  if (!latestTask) return 'None';
  if (otherTasks.length === 0) return formatReturn(latestTask);
  return `${formatReturn(latestTask)} and ${otherTasks.length} more`;
}

type Props = {
  draft: SavePartyInput;
  backlogKeys: ReturnKey[];
  onChange: (backlogKeys: ReturnKey[]) => void;
};

export function BacklogRow({ draft, backlogKeys, onChange }: Props): ReactNode {
  const candidates = useBacklogCandidates(draft) ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={BACKLOG_TITLE}
        subtitle={formatSelection(intersectionWith(candidates, backlogKeys, isSameReturn))}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BacklogSheet
          candidates={candidates}
          backlogKeys={backlogKeys}
          onConfirm={(selectedKeys) => {
            setIsSheetOpen(false);
            onChange(selectedKeys);
          }}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
