import { groupBy } from 'es-toolkit';

import {
  hasRegisterTasks,
  selectRegisterParties,
  selectRegisterTasks,
} from '../database/register-queries';
import type { PageRange } from '../domain/page-range';
import { RETURN_TYPES, type GstReturnType } from '../domain/returns/return-types';
import { buildRegisterRow, type RegisterRow, type RegisterScope } from '../domain/tasks/register';
import type { ServiceContext } from './service-context';

/** Lists the return types that have a task in the financial year that starts in `startYear`. */
export function listRegisterReturnTypes(
  { database }: ServiceContext,
  startYear: number,
): GstReturnType[] {
  return RETURN_TYPES.filter((returnType) => hasRegisterTasks(database, { returnType, startYear }));
}

/** Without `page`, lists every row. */
export function listRegisterRows(
  { database }: ServiceContext,
  scope: RegisterScope,
  page?: PageRange,
): RegisterRow[] {
  const parties = selectRegisterParties(database, scope, page);
  const partyIds = parties.map(({ id }) => id);
  const tasksByPartyId = groupBy(
    selectRegisterTasks(database, scope, partyIds),
    (task) => task.partyId,
  );
  return parties.map((party) => buildRegisterRow(party, tasksByPartyId[party.id] ?? []));
}
