import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ActionTile, ActionTileRow } from '../../components/buttons/action-tiles';
import { SegmentedControl } from '../../components/inputs/segmented-control';
import { Section } from '../../components/layout/section-header';
import type { IsoDate } from '../../domain/calendar/dates';
import { formatDocumentRequestAge } from '../../domain/formatting/return-formats';
import type { Party } from '../../domain/parties/party';
import { WORKFLOW_STATUS_OPTIONS, type Task } from '../../domain/tasks/task';
import { useSetWorkflowStatus } from '../../query-hooks/task-edits';
import { DocumentRequestSheet } from '../document-requests/document-request-sheet';
import { useCallParty } from '../document-requests/use-call-party';

type Props = { task: Task; party: Party; today: IsoDate };

export function PendingTaskActions({ task, party, today }: Props): ReactNode {
  const [isRequestSheetOpen, setIsRequestSheetOpen] = useState(false);
  const setWorkflowStatus = useSetWorkflowStatus();
  const callParty = useCallParty();
  const requestCaption =
    task.documentsRequestedAt !== null &&
    formatDocumentRequestAge(task.documentsRequestedAt, today);

  return (
    <>
      <Section title="Progress" trailing={requestCaption}>
        <SegmentedControl
          label="Progress"
          options={WORKFLOW_STATUS_OPTIONS}
          value={task.workflowStatus}
          onChange={(workflowStatus) =>
            setWorkflowStatus.mutate({ taskIds: [task.id], workflowStatus })
          }
        />
      </Section>
      <ActionTileRow>
        <ActionTile
          icon="whatsapp"
          label="Ask for bills"
          onPress={() => setIsRequestSheetOpen(true)}
        />
        <ActionTile icon="phone-outline" label="Call" onPress={() => callParty(party)} />
        <ActionTile
          icon="bell-plus-outline"
          label="Add reminder"
          onPress={() => router.push(`/reminder/new?partyId=${party.id}&taskId=${task.id}`)}
        />
      </ActionTileRow>
      {isRequestSheetOpen && (
        <DocumentRequestSheet
          partyIds={[party.id]}
          taskIds={[task.id]}
          onDismiss={() => setIsRequestSheetOpen(false)}
        />
      )}
    </>
  );
}
