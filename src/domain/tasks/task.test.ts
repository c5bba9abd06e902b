import { buildTask } from '../../../test/factories';
import { getTaskDisplayStatus, resolveDueDate } from './task';

describe('getTaskDisplayStatus', () => {
  it.each([
    ['PENDING', '2027-05-10', 'PENDING'],
    ['PENDING', '2027-05-11', 'DUE_TODAY'],
    ['PENDING', '2027-05-12', 'OVERDUE'],
    ['DONE', '2027-05-12', 'DONE'],
  ])('shows a %s task due on 11 May on %s as %s', (status, today, expectedStatus) => {
    const task = buildTask({ status, dueDate: '2027-05-11' });

    expect(getTaskDisplayStatus(task, today)).toBe(expectedStatus);
  });
});

describe('resolveDueDate', () => {
  it('prefers the extended date to the statutory date', () => {
    expect(resolveDueDate(buildTask({ extendedDueDate: '2027-05-13' }))).toBe('2027-05-13');
  });

  it('prefers an earlier edited date to the extended date', () => {
    const task = buildTask({ extendedDueDate: '2027-05-13', editedDueDate: '2027-05-09' });

    expect(resolveDueDate(task)).toBe('2027-05-09');
  });
});
