import { memoize } from 'es-toolkit';

import { selectFilingRecords, type FilingRecord } from '../../database/sheet-queries';
import { formatPeriod } from '../../domain/formatting/date-formats';
import { RETURN_TYPE_LABELS } from '../../domain/returns/return-types';
import { TASK_DISPLAY_STATUS_LABELS } from '../../domain/tasks/task';
import { getToday, type ServiceContext } from '../service-context';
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

export function exportHistory(context: ServiceContext): Promise<void> {
  return shareWorkbook(context, {
    fileName: `gst-history-${getToday(context)}.xlsx`,
    sheetName: 'History',
    columns: listHistoryColumns(),
    rows: selectFilingRecords(context.database),
  });
}
