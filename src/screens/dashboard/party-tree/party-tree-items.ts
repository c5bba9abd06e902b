import { groupBy } from 'es-toolkit';

import type { IsoDate } from '../../../domain/calendar/dates';
import type { TreeParty } from '../../../domain/dashboard/tree-party';
import { getPendingCutoffDate, type Task } from '../../../domain/tasks/task';

/** `CURRENT_TASKS` shows the tasks that are overdue or due this month. */
export type Expansion = 'COLLAPSED' | 'CURRENT_TASKS' | 'ALL_TASKS';

export type PartyNode = { party: TreeParty; expansion: Expansion };

export type PartyTreeItem = { view: 'party'; key: string } & (
  | ({ kind: 'PARTY'; isFirst: boolean; isLast: boolean } & PartyNode)
  | { kind: 'PARTY_TASK'; task: Task }
  | ({ kind: 'PARTY_FOOTER'; laterTaskCount: number } & PartyNode)
);

export function isCollapsed(node: PartyNode | undefined): boolean {
  return node?.expansion === 'COLLAPSED';
}

function buildChildItems(node: PartyNode, partyTasks: Task[], today: IsoDate): PartyTreeItem[] {
  const cutoffDate = getPendingCutoffDate(today);
  const currentTasks = partyTasks.filter((task) => task.dueDate <= cutoffDate);
  const laterTaskCount = partyTasks.length - currentTasks.length;
  const taskItems = (node.expansion === 'ALL_TASKS' ? partyTasks : currentTasks).map(
    (task): PartyTreeItem => ({ view: 'party', kind: 'PARTY_TASK', key: `task-${task.id}`, task }),
  );
  const key = `footer-${node.party.id}`;
  return [...taskItems, { view: 'party', kind: 'PARTY_FOOTER', key, laterTaskCount, ...node }];
}

/** Flattens the tree. An expanded party is one card; consecutive collapsed parties share one. */
export function buildPartyTreeItems(
  nodes: PartyNode[],
  pendingTasks: Task[],
  today: IsoDate,
): PartyTreeItem[] {
  const tasksByPartyId = groupBy(pendingTasks, (task) => task.partyId);
  return nodes.flatMap((node, index) => {
    const partyItem = { view: 'party', kind: 'PARTY', key: node.party.id, ...node } as const;
    if (isCollapsed(node)) {
      const isFirst = !isCollapsed(nodes[index - 1]);
      const isLast = !isCollapsed(nodes[index + 1]);
      return [{ ...partyItem, isFirst, isLast }];
    }
    return [
      { ...partyItem, isFirst: true, isLast: false },
      ...buildChildItems(node, tasksByPartyId[node.party.id] ?? [], today),
    ];
  });
}
