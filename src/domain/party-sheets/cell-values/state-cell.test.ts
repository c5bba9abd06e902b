import { STATES } from '../../parties/states';
import { parseStateCell } from './state-cell';

describe('parseStateCell', () => {
  it.each([
    ['27-Maharashtra', '27'],
    ['MAHARASHTRA (27)', '27'],
    ['महाराष्ट्र', '27'],
    ['7', '07'],
    ['7.0', '07'],
    ['U.P.', '09'],
    ['J&K', '01'],
    ['Orissa', '21'],
    ['Tamilnadu', '33'],
    ['Andhra Pradesh', '37'],
  ])('reads %s as %s', (cell, stateCode) => {
    expect(parseStateCell(cell)).toBe(stateCode);
  });

  it.each(['Mumbai', '45', '400001', '29-Maharashtra'])('does not recognize %s', (cell) => {
    expect(parseStateCell(cell)).toBeUndefined();
  });

  it('reads every name that the app exports', () => {
    expect(STATES.filter(({ name, code }) => parseStateCell(name) !== code)).toEqual([]);
  });
});
