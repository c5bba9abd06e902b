import { differenceBy } from 'es-toolkit';

import {
  selectMonthTaskCounts,
  selectNextDueDates,
  selectPartiesWithDueTasks,
} from '../../database/dashboard-queries';
import { selectPartyCounts, selectPartySummaries } from '../../database/party-list-queries';
import { getFirstDate, toIsoMonth, type IsoDate } from '../../domain/calendar/dates';
import { summarizeMonth, type MonthSummary } from '../../domain/dashboard/month-summary';
import type { PartyTreeQuery, TreeParty } from '../../domain/dashboard/tree-party';
import type { PartyCounts } from '../../domain/parties/party-list';
import { getPendingCutoffDate } from '../../domain/tasks/task';
import { getToday, type ServiceContext } from '../service-context';

export type Dashboard = {
  partyCounts: PartyCounts;
  /** Covers every active party, whatever the search text is. */
  summary: MonthSummary;
  treeParties: TreeParty[];
};

/** Lists the parties with due tasks by urgency, then the other active parties by name. */
function listOrderedParties(
  { database }: ServiceContext,
  cutoffDate: IsoDate,
  query: PartyTreeQuery,
): TreeParty[] {
  const { searchText, partyLimit } = query;
  const dueParties = selectPartiesWithDueTasks(database, cutoffDate, query);
  if (dueParties.length === partyLimit) return dueParties;

  const firstPartiesByName = selectPartySummaries(
    database,
    { searchText, status: 'ACTIVE' },
    { offset: 0, limit: partyLimit },
  );
  const otherParties = differenceBy(firstPartiesByName, dueParties, (party) => party.id).map(
    ({ id, name, filingProfiles }) => ({
      id,
      name,
      filingProfiles,
      pendingCount: 0,
      nextDueDate: null,
    }),
  );
  return [...dueParties, ...otherParties].slice(0, partyLimit);
}

function listTreeParties(
  context: ServiceContext,
  cutoffDate: IsoDate,
  query: PartyTreeQuery,
): TreeParty[] {
  const treeParties = listOrderedParties(context, cutoffDate, query);
  const laterDueDates = selectNextDueDates(
    context.database,
    treeParties.filter((party) => party.pendingCount === 0).map((party) => party.id),
  );
  return treeParties.map((party) => ({
    ...party,
    nextDueDate: laterDueDates.get(party.id) ?? party.nextDueDate,
  }));
}

export function loadDashboard(context: ServiceContext, query: PartyTreeQuery): Dashboard {
  const today = getToday(context);
  const firstDate = getFirstDate(toIsoMonth(today));
  const cutoffDate = getPendingCutoffDate(today);
  return {
    partyCounts: selectPartyCounts(context.database, ''),
    summary: summarizeMonth(selectMonthTaskCounts(context.database, firstDate, cutoffDate), today),
    treeParties: listTreeParties(context, cutoffDate, query),
  };
}
