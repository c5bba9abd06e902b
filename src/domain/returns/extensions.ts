import type { IsoDate, IsoInstant } from '../calendar/dates';
import type { Party } from '../parties/party';
import type { StateCode } from '../parties/states';
import {
  isSameReturn,
  resolveDueDate,
  type ReturnKey,
  type Task,
  type TaskId,
} from '../tasks/task';

export type ExtensionScope =
  | { kind: 'ALL' }
  | { kind: 'STATES'; stateCodes: StateCode[] }
  | { kind: 'PARTIES'; partyIds: string[] };

/** The validated input of the extension form. */
export type ExtensionValues = ReturnKey & {
  extendedDueDate: IsoDate;
  scope: ExtensionScope;
  /** The number of the government notification, such as `17/2025`. */
  notificationNumber: string | null;
};

export type Extension = ExtensionValues & { id: string; createdAt: IsoInstant };

/** Tasks of one return that every extension affects equally. `task` is one of them. */
export type TaskGroup = { task: Task; party: Party; taskIds: TaskId[] };

export function isScopeEmpty(scope: ExtensionScope): boolean {
  return (
    (scope.kind === 'STATES' && scope.stateCodes.length === 0) ||
    (scope.kind === 'PARTIES' && scope.partyIds.length === 0)
  );
}

export function listNamedPartyIds(extensions: Extension[]): string[] {
  return extensions.flatMap(({ scope }) => (scope.kind === 'PARTIES' ? scope.partyIds : []));
}

export function isPartyInScope(
  scope: ExtensionScope,
  party: Pick<Party, 'id' | 'stateCode'>,
): boolean {
  switch (scope.kind) {
    case 'ALL':
      return true;
    case 'STATES':
      return party.stateCode !== null && scope.stateCodes.includes(party.stateCode);
    case 'PARTIES':
      return scope.partyIds.includes(party.id);
  }
}

/**
 * Returns the latest date that `partyExtensions` give the return, or `null` when none is later than
 * its statutory date.
 */
export function findExtendedDueDate(
  task: ReturnKey & Pick<Task, 'statutoryDueDate'>,
  partyExtensions: Extension[],
): IsoDate | null {
  const laterDates = partyExtensions
    .filter((extension) => isSameReturn(extension, task))
    .map((extension) => extension.extendedDueDate)
    .filter((date) => date > task.statutoryDueDate);
  return laterDates.sort().at(-1) ?? null;
}

export function isTaskExtendedBy(extension: Extension, task: Task, party: Party): boolean {
  return isPartyInScope(extension.scope, party) && findExtendedDueDate(task, [extension]) !== null;
}

/** Returns the due date that the task has without an edited date. */
export function getOfficialDueDate(
  task: Pick<Task, 'statutoryDueDate' | 'extendedDueDate'>,
): IsoDate {
  return resolveDueDate({ ...task, editedDueDate: null });
}
