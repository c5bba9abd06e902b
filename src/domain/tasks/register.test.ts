import { buildTask } from '../../../test/factories';
import { buildRegisterRow, listRegisterPeriods } from './register';

describe('listRegisterPeriods', () => {
  it.each([
    ['GSTR3B', 12],
    ['PMT06', 8],
    ['CMP08', 4],
    ['GSTR4', 1],
  ])('gives %s %i columns', (returnType, columnCount) => {
    expect(listRegisterPeriods({ returnType, startYear: 2027 })).toHaveLength(columnCount);
  });
});

describe('buildRegisterRow', () => {
  it('puts a quarterly task in the last month of its quarter', () => {
    const row = buildRegisterRow({}, [buildTask({ periodLabel: '2027-Q4' })]);

    expect(Object.keys(row.tasksByEndMonth)).toEqual(['2028-03']);
  });

  it('prefers the pending task of two in one column', () => {
    const row = buildRegisterRow({}, [
      buildTask({ periodLabel: '2027-06', status: 'PENDING' }),
      buildTask({ periodLabel: '2027-Q1', status: 'DONE' }),
    ]);

    expect(row.tasksByEndMonth['2027-06'].status).toBe('PENDING');
  });
});
