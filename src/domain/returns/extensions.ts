import type { IsoDate, IsoInstant } from '../calendar/dates';
import type { Party } from '../parties/party';
import type { StateCode } from '../parties/states';
import { isSameReturn, type ReturnKey, type Task } from '../tasks/task';

export type ExtensionScope =
  | { kind: 'ALL' }
  | { kind: 'STATES'; stateCodes: StateCode[] }
  | { kind: 'PARTIES'; partyIds: string[] };

export type Extension = ReturnKey & {
  id: string;
  extendedDueDate: IsoDate;
  scope: ExtensionScope;
  /** The number of the government notification, such as `17/2025`. */
  notificationNumber: string | null;
  createdAt: IsoInstant;
};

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
