import dayjs from 'dayjs';
import { groupBy, sumBy, uniq } from 'es-toolkit';

import { addDays, type IsoDate, type IsoInstant } from '../calendar/dates';
import { formatCount, formatNumber } from '../formatting/text-formats';
import { RETURN_TYPE_LABELS, type GstReturnType } from '../returns/return-types';
import type { Settings } from '../settings';
import type { BriefingRequest } from './notification';

export const MAX_NAMED_TASK_COUNT = 5;
const BRIEFING_HOUR = 9;
const OVERDUE_OFFSET_DAYS = [1, 3, 7];

export type BriefingSettings = Pick<
  Settings,
  'briefingEnabled' | 'leadTimeDays' | 'isOverdueFollowUpEnabled'
>;

/** The pending tasks of active parties that share a due date and a return type. */
export type DueTaskGroup = {
  dueDate: IsoDate;
  returnType: GstReturnType;
  taskCount: number;
  /** At most `MAX_NAMED_TASK_COUNT`, ordered by name. */
  firstParties: { id: string; name: string }[];
};

/** One line of a briefing, about the tasks of one due date. */
type BriefingLine = Omit<BriefingRequest, 'id' | 'kind'>;

/** Lists the offsets from a due date to the briefings that mention it, in the order of the lines. */
function listOffsetDays({ leadTimeDays, isOverdueFollowUpEnabled }: BriefingSettings): number[] {
  return [
    0,
    ...(isOverdueFollowUpEnabled ? OVERDUE_OFFSET_DAYS : []),
    ...(leadTimeDays === null ? [] : [-leadTimeDays]),
  ];
}

/** Returns the earliest due date that a briefing on or after `today` can mention. */
export function getEarliestBriefedDueDate(settings: BriefingSettings, today: IsoDate): IsoDate {
  return addDays(today, -Math.max(...listOffsetDays(settings)));
}

/** Returns 09:00 local time, `offsetDays` after `date`. */
export function getBriefingTime(date: IsoDate, offsetDays: number): IsoInstant {
  return dayjs(date).add(offsetDays, 'day').hour(BRIEFING_HOUR).toISOString();
}

function formatTitle(offsetDays: number): string {
  if (offsetDays === 0) return 'GST deadline today';
  return offsetDays > 0 ? 'GST deadline passed' : 'GST deadline ahead';
}

function formatSummary(offsetDays: number, countText: string): string {
  if (offsetDays === 0) return `${countText} due`;
  return offsetDays > 0 ? `Follow-up on ${countText}` : `Early warning for ${countText}`;
}

function formatTiming(offsetDays: number): string {
  if (offsetDays > 0) return `overdue by ${formatCount(offsetDays, 'day')}`;
  if (offsetDays === 0) return 'due today';
  return offsetDays === -1 ? 'due tomorrow' : `due in ${-offsetDays} days`;
}

function buildLine(dueDate: IsoDate, groups: DueTaskGroup[], offsetDays: number): BriefingLine {
  const taskCount = sumBy(groups, (group) => group.taskCount);
  const namedTasks = groups
    .flatMap(({ returnType, firstParties }) => firstParties.map((party) => ({ returnType, party })))
    .slice(0, MAX_NAMED_TASK_COUNT);
  const items = namedTasks.map(
    ({ returnType, party }) => `${RETURN_TYPE_LABELS[returnType]} – ${party.name}`,
  );
  if (taskCount > items.length) items.push(`+${formatNumber(taskCount - items.length)} more`);

  const countText = formatCount(taskCount, 'return');
  return {
    fireAt: getBriefingTime(dueDate, offsetDays),
    title: formatTitle(offsetDays),
    body: `${countText} ${formatTiming(offsetDays)}: ${items.join(', ')}`,
    summary: formatSummary(offsetDays, countText),
    isDueDay: offsetDays === 0,
    partyIds: namedTasks.map(({ party }) => party.id),
  };
}

function appendLine(briefing: BriefingLine, line: BriefingLine): BriefingLine {
  return {
    ...briefing,
    body: `${briefing.body}\n${line.body}`,
    partyIds: uniq([...briefing.partyIds, ...line.partyIds]),
  };
}

/** Builds at most one briefing for each date, at 09:00 local time. The result is unordered. */
export function buildBriefings(
  dueTaskGroups: DueTaskGroup[],
  settings: BriefingSettings,
): BriefingRequest[] {
  if (!settings.briefingEnabled) return [];

  const groupsByDueDate = Object.entries(groupBy(dueTaskGroups, (group) => group.dueDate));
  const lines = listOffsetDays(settings).flatMap((offsetDays) =>
    groupsByDueDate.map(([dueDate, groups]) => buildLine(dueDate, groups, offsetDays)),
  );
  return Object.entries(groupBy(lines, (line) => line.fireAt)).map(([fireAt, dayLines]) => ({
    ...dayLines.reduce(appendLine),
    id: `briefing:${fireAt}`,
    kind: 'BRIEFING',
  }));
}
