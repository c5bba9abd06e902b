import { listRegisterPeriods } from '../../domain/tasks/register';
import { getGridGeometry } from './grid-geometry';

const VIEWPORT_WIDTH = 324;

describe('getGridGeometry', () => {
  it.each([
    ['2027-04', 0],
    ['2027-12', 288],
    ['2028-03', 384],
  ])('scrolls the filing month %s into view with the offset %i', (filingMonth, expectedOffset) => {
    const periods = listRegisterPeriods({ returnType: 'GSTR3B', startYear: 2027 });

    const geometry = getGridGeometry(periods, filingMonth, VIEWPORT_WIDTH, 1);

    expect(geometry.initialScrollOffset).toBe(expectedOffset);
  });

  it('keeps width for the names at a font scale of 3.5', () => {
    const periods = listRegisterPeriods({ returnType: 'GSTR9', startYear: 2027 });

    expect(getGridGeometry(periods, '2027-04', VIEWPORT_WIDTH, 3.5).nameWidth).toBe(192);
  });
});
