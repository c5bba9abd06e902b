import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../../components/buttons/text-button';
import { Chip } from '../../../components/display/chip';
import { CardSegment } from '../../../components/layout/card';
import { ListRow } from '../../../components/layout/list-row';
import { PartyAvatar } from '../../../components/parties/party-avatar';
import { PartyCaption } from '../../../components/parties/party-caption';
import { TaskRow } from '../../../components/tasks/task-row';
import { TaskStatusChip } from '../../../components/tasks/task-status-chip';
import type { IsoDate } from '../../../domain/calendar/dates';
import type { TreeParty } from '../../../domain/dashboard/tree-party';
import { formatShortDate } from '../../../domain/formatting/date-formats';
import { formatCount } from '../../../domain/formatting/text-formats';
import { getTaskDisplayStatus } from '../../../domain/tasks/task';
import { spacing } from '../../../theme/tokens';
import {
  isCollapsed,
  type Expansion,
  type PartyNode,
  type PartyTreeItem,
} from './party-tree-items';

type NodeProps = { node: PartyNode; onExpand: (partyId: string, expansion: Expansion) => void };

function formatCaption({ pendingCount, nextDueDate }: TreeParty, today: IsoDate): string {
  if (pendingCount > 0) return `${pendingCount} pending`;
  return nextDueDate ? `Next ${formatShortDate(nextDueDate, today)}` : 'Nothing due';
}

function PartyStatusChip({ node, today }: { node: PartyNode; today: IsoDate }): ReactNode {
  const { pendingCount, nextDueDate } = node.party;
  if (pendingCount === 0 || nextDueDate === null) return <Chip label="Up to date" tone="done" />;

  const status = getTaskDisplayStatus({ status: 'PENDING', dueDate: nextDueDate }, today);
  return isCollapsed(node) && status !== 'PENDING' ? <TaskStatusChip status={status} /> : null;
}

function PartyNodeRow({ node, today, onExpand }: NodeProps & { today: IsoDate }): ReactNode {
  const { party } = node;
  const isExpanded = !isCollapsed(node);
  return (
    <ListRow
      aria-expanded={isExpanded}
      title={party.name}
      subtitle={
        <PartyCaption
          filingProfiles={party.filingProfiles}
          today={today}
          text={formatCaption(party, today)}
        />
      }
      leading={<PartyAvatar name={party.name} />}
      trailing={<PartyStatusChip node={node} today={today} />}
      hasChevron
      onPress={() => onExpand(party.id, isExpanded ? 'COLLAPSED' : 'CURRENT_TASKS')}
    />
  );
}

function PartyNodeFooter({
  node: { party, expansion },
  laterTaskCount,
  onExpand,
}: NodeProps & { laterTaskCount: number }): ReactNode {
  const isShowingAll = expansion === 'ALL_TASKS';
  return (
    <View style={styles.footer}>
      {laterTaskCount > 0 && (
        <TextButton
          label={`${isShowingAll ? 'Hide' : 'Show'} ${formatCount(laterTaskCount, 'later return')}`}
          onPress={() => onExpand(party.id, isShowingAll ? 'CURRENT_TASKS' : 'ALL_TASKS')}
        />
      )}
      <TextButton
        label="Profile"
        accessibilityLabel={`Profile of ${party.name}`}
        onPress={() => router.push(`/party/${party.id}`)}
      />
    </View>
  );
}

type Props = Pick<NodeProps, 'onExpand'> & {
  item: PartyTreeItem;
  today: IsoDate;
};

/** Compares its props by value, because each refetch builds new items for every party. */
export const PartyTreeRow = memo(function PartyTreeRow(props: Props): ReactNode {
  const { item, today, onExpand } = props;
  switch (item.kind) {
    case 'PARTY':
      return (
        <CardSegment
          isFirst={item.isFirst}
          isLast={item.isLast}
          style={item.isFirst && styles.firstSegment}
        >
          <PartyNodeRow node={item} today={today} onExpand={onExpand} />
        </CardSegment>
      );
    case 'PARTY_TASK':
      return (
        <CardSegment isFirst={false} isLast={false}>
          <TaskRow task={item.task} today={today} />
        </CardSegment>
      );
    case 'PARTY_FOOTER':
      return (
        <CardSegment isFirst={false} isLast>
          <PartyNodeFooter node={item} laterTaskCount={item.laterTaskCount} onExpand={onExpand} />
        </CardSegment>
      );
  }
}, isEqual);

const styles = StyleSheet.create({
  firstSegment: { marginTop: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingHorizontal: 20,
  },
});
