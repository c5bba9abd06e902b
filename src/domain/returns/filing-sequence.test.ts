import { buildTask } from '../../../test/factories';
import { findBlockingTask, findSequenceHints } from './filing-sequence';

/** `text` is a return type and a period label, such as `GSTR1 2027-04`. */
function parseReturnKey(text) {
  const [returnType, periodLabel] = text.split(' ');
  return { returnType, periodLabel };
}

describe('findBlockingTask', () => {
  it.each([
    ['GSTR3B 2026-12', 'GSTR1 2026-12'],
    ['GSTR3B 2026-Q3', 'GSTR1 2026-Q3'],
    ['GSTR3B 2026-12', 'GSTR3B 2026-08'],
    ['GSTR3B 2026-Q3', 'GSTR3B 2026-09'],
    ['GSTR1 2026-12', 'GSTR1 2026-08'],
    ['GSTR1 2027-01', 'GSTR3B 2026-12'],
    ['GSTR1 2027-01', 'GSTR3B 2026-Q3'],
    ['IFF 2027-01', 'GSTR3B 2026-Q3'],
    ['IFF 2027-02', 'GSTR3B 2026-Q3'],
    ['GSTR4 2026-FY', 'CMP08 2026-Q4'],
    ['GSTR9 2026-FY', 'GSTR1 2026-04'],
    ['GSTR9 2026-FY', 'GSTR3B 2027-03'],
  ])('blocks %s by %s', (task, pendingTask) => {
    const pendingKey = parseReturnKey(pendingTask);

    expect(findBlockingTask(parseReturnKey(task), [pendingKey])).toBe(pendingKey);
  });

  it.each([
    ['GSTR3B 2026-12', 'GSTR3B 2026-12'],
    ['GSTR3B 2026-12', 'GSTR3B 2027-01'],
    ['GSTR3B 2026-12', 'GSTR1 2027-01'],
    ['GSTR3B 2026-Q3', 'PMT06 2026-11'],
    ['GSTR1 2026-12', 'GSTR3B 2026-12'],
    ['GSTR1 2026-12', 'GSTR3B 2026-10'],
    ['GSTR1 2026-Q3', 'IFF 2026-11'],
    ['CMP08 2026-Q3', 'CMP08 2026-Q2'],
    ['GSTR4 2026-FY', 'CMP08 2027-Q1'],
    ['GSTR9 2026-FY', 'GSTR3B 2026-03'],
  ])('does not block %s by %s', (task, pendingTask) => {
    expect(findBlockingTask(parseReturnKey(task), [parseReturnKey(pendingTask)])).toBeUndefined();
  });

  it('returns the prerequisite of the earliest period', () => {
    const pendingTasks = ['GSTR1 2026-12', 'GSTR3B 2026-11', 'GSTR3B 2026-10'].map(parseReturnKey);

    const blockingTask = findBlockingTask(parseReturnKey('GSTR3B 2026-12'), pendingTasks);

    expect(blockingTask).toEqual({ returnType: 'GSTR3B', periodLabel: '2026-10' });
  });
});

describe('findSequenceHints', () => {
  const gstr1 = buildTask({ ...parseReturnKey('GSTR1 2026-12'), dueDate: '2027-01-11' });
  const gstr3b = buildTask({ ...parseReturnKey('GSTR3B 2026-12'), dueDate: '2027-01-20' });
  const nextGstr1 = buildTask({ ...parseReturnKey('GSTR1 2027-01'), dueDate: '2027-02-11' });

  it('finds the prerequisite of a task that is due this month', () => {
    expect(findSequenceHints(gstr3b, [gstr1], '2027-01-05').blockingTask).toBe(gstr1);
  });

  it('ignores a done prerequisite', () => {
    const doneGstr1 = { ...gstr1, status: 'DONE' };

    expect(findSequenceHints(gstr3b, [doneGstr1], '2027-01-15').blockingTask).toBeUndefined();
  });

  it('ignores a dependent of next month while the task is not overdue', () => {
    expect(findSequenceHints(gstr3b, [nextGstr1], '2027-01-20').blockedTask).toBeUndefined();
  });

  it('finds a dependent of next month once the task is overdue', () => {
    expect(findSequenceHints(gstr3b, [nextGstr1], '2027-01-21').blockedTask).toBe(nextGstr1);
  });
});
