import type { Cell } from 'write-excel-file/universal-single-thread';

import { formatFinancialYear, formatPeriod } from '../../domain/formatting/date-formats';
import { RETURN_TYPE_LABELS } from '../../domain/returns/return-types';
import {
  listRegisterPeriods,
  type RegisterRow,
  type RegisterScope,
  type RegisterTask,
} from '../../domain/tasks/register';
import { getTaskDisplayStatus, TASK_DISPLAY_STATUS_LABELS } from '../../domain/tasks/task';
import { listRegisterRows } from '../register';
import { getToday, type ServiceContext } from '../service-context';
import { createDateCell, shareWorkbook, type WorkbookColumn } from './share-workbook';

function listPeriodColumns(
  scope: RegisterScope,
  titleSuffix: string,
  getTaskCell: (task: RegisterTask) => Cell,
): WorkbookColumn<RegisterRow>[] {
  return listRegisterPeriods(scope).map(({ label, endMonth }) => ({
    title: formatPeriod(label) + titleSuffix,
    width: 14 + titleSuffix.length,
    getCell: ({ tasksByEndMonth }): Cell => {
      const task = tasksByEndMonth[endMonth];
      return task && getTaskCell(task);
    },
  }));
}

/** Exports each period's status, then each period's due date, then each period's filing date. */
export function exportRegister(context: ServiceContext, scope: RegisterScope): Promise<void> {
  const today = getToday(context);
  const sheetName = `${RETURN_TYPE_LABELS[scope.returnType]} ${formatFinancialYear(scope.startYear)}`;
  const getStatusCell = (task: RegisterTask): Cell =>
    TASK_DISPLAY_STATUS_LABELS[getTaskDisplayStatus(task, today)];

  return shareWorkbook(context, {
    title: `GST register ${sheetName}`,
    sheetName,
    columns: [
      { title: 'Party', width: 32, getCell: ({ name }) => name },
      { title: 'GSTIN', width: 20, getCell: ({ gstin }) => gstin },
      { title: 'Active', width: 8, getCell: ({ active }) => (active ? 'Yes' : 'No') },
      ...listPeriodColumns(scope, '', getStatusCell),
      ...listPeriodColumns(scope, ' due', ({ dueDate }) => createDateCell(dueDate)),
      ...listPeriodColumns(scope, ' filed', ({ filingDate }) => createDateCell(filingDate)),
    ],
    rows: listRegisterRows(context, scope),
  });
}
