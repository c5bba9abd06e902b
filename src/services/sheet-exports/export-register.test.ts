import { zipObject } from 'es-toolkit';

import { addParty, createTestContext, findTask } from '../../../test/factories';
import { readSharedRows } from '../../../test/workbooks';
import { completeTasks } from '../tasks/edit-tasks';
import { exportRegister } from './export-register';

describe('exportRegister', () => {
  it.each([
    ['Apr 2027', 'Filed'],
    ['May 2027', 'Overdue'],
    ['Jun 2027', 'Pending'],
    ['Apr 2027 due', new Date('2027-05-11T00:00Z')],
  ])('fills the column %s', async (title, expectedValue) => {
    const context = await createTestContext('2027-05-05T10:00');
    completeTasks(context, [findTask(context, addParty(context), 'GSTR1 2027-04').id]);
    context.clock.setNow('2027-06-12T10:00');

    await exportRegister(context, { returnType: 'GSTR1', startYear: 2027 });

    const [titles, cells] = await readSharedRows(context);
    expect(zipObject(titles, cells)[title]).toEqual(expectedValue);
  });
});
