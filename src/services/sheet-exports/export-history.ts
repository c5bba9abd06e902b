import { memoize } from 'es-toolkit';

import {
  countFilingRecords,
  selectCompletionBounds,
  selectFilingRecords,
  type FilingRecord,
} from '../../database/sheet-queries';
import { listMonths, toIsoDate, toIsoMonth } from '../../domain/calendar/dates';
import { getPeriod, type Period } from '../../domain/calendar/periods';
import { formatPeriod } from '../../domain/formatting/date-formats';
import { RETURN_TYPE_LABELS } from '../../domain/returns/return-types';
import {
  getInstantRange,
  groupByFinancialYear,
  MAX_EXPORT_ROW_COUNT,
  type HistoryYear,
} from '../../domain/tasks/history-export';
import { TASK_DISPLAY_STATUS_LABELS } from '../../domain/tasks/task';
import type { ServiceContext } from '../service-context';
import {
  createDateCell,
  createDateTimeCell,
  shareWorkbook,
  type WorkbookColumn,
} from './share-workbook';

function listHistoryColumns(): WorkbookColumn<FilingRecord>[] {
  const formatPeriodOnce = memoize(formatPeriod);
  return [
    { title: 'Party', width: 32, getCell: ({ name }) => name },
    { title: 'GSTIN', width: 20, getCell: ({ gstin }) => gstin },
    { title: 'Return', width: 10, getCell: ({ returnType }) => RETURN_TYPE_LABELS[returnType] },
    { title: 'Period', width: 14, getCell: ({ periodLabel }) => formatPeriodOnce(periodLabel) },
    { title: 'Due date', width: 13, getCell: ({ dueDate }) => createDateCell(dueDate) },
    { title: 'Status', width: 14, getCell: ({ status }) => TASK_DISPLAY_STATUS_LABELS[status] },
    { title: 'Marked on', width: 22, getCell: (task) => createDateTimeCell(task.completedAt) },
    { title: 'Filing date', width: 13, getCell: ({ filingDate }) => createDateCell(filingDate) },
    { title: 'ARN', width: 20, getCell: ({ arn }) => arn },
    { title: 'Nil return', width: 10, getCell: ({ isNil }) => (isNil ? 'Yes' : null) },
    { title: 'Note', width: 40, getCell: ({ note }) => note },
  ];
}

/** Lists the financial years and months in which a task was closed, newest first. */
export function listHistoryYears({ database }: ServiceContext): HistoryYear[] {
  const [firstMonth, lastMonth] = selectCompletionBounds(database).map(toIsoDate).map(toIsoMonth);
  if (!firstMonth || !lastMonth) return [];

  const months = listMonths(firstMonth, lastMonth).map((month) => {
    const period = getPeriod('MONTH', month);
    return { period, recordCount: countFilingRecords(database, getInstantRange(period)) };
  });
  return groupByFinancialYear(months.filter(({ recordCount }) => recordCount > 0).reverse());
}

/** Exports the tasks that were closed during `period`. */
export async function exportHistory(context: ServiceContext, period: Period): Promise<void> {
  const range = getInstantRange(period);
  const recordCount = countFilingRecords(context.database, range);
  if (recordCount > MAX_EXPORT_ROW_COUNT) {
    throw new Error(
      `Too many records to export: period=${period.label}, recordCount=${recordCount}`,
    );
  }
  await shareWorkbook(context, {
    title: `GST history ${formatPeriod(period.label)}`,
    sheetName: 'History',
    columns: listHistoryColumns(),
    rows: selectFilingRecords(context.database, range),
  });
}
