import { listMatchingReturnTypes } from './history';

describe('listMatchingReturnTypes', () => {
  it.each([
    ['GSTR-3B', ['GSTR3B']],
    ['gstr 3b', ['GSTR3B']],
    ['3b', ['GSTR3B']],
    ['cmp', ['CMP08']],
    ['gstr9', ['GSTR9', 'GSTR9C']],
    ['str', []],
    ['-', []],
  ])('matches "%s" to %j', (searchText, expectedReturnTypes) => {
    expect(listMatchingReturnTypes(searchText)).toEqual(expectedReturnTypes);
  });
});
