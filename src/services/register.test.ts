import { addParty, COMPOSITION, createTestContext } from '../../test/factories';
import { listRegisterReturnTypes, listRegisterRows } from './register';

const GSTR1_2027 = { returnType: 'GSTR1', startYear: 2027 };

describe('listRegisterReturnTypes', () => {
  it.each([
    [2025, []],
    [2026, ['GSTR4']],
    [2027, ['CMP08']],
  ])(
    'lists the returns with a period in the year from April %i',
    async (startYear, expectedTypes) => {
      const context = await createTestContext('2027-05-05T10:00');
      addParty(context, { ...COMPOSITION, optionalReturnTypes: ['GSTR4'] });

      expect(listRegisterReturnTypes(context, startYear)).toEqual(expectedTypes);
    },
  );
});

describe('listRegisterRows', () => {
  it('omits a party that does not file the return', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    addParty(context, COMPOSITION);

    expect(listRegisterRows(context, GSTR1_2027)).toEqual([]);
  });

  it('ends the year with March', async () => {
    const context = await createTestContext('2028-03-05T10:00');
    addParty(context);

    const [row] = listRegisterRows(context, GSTR1_2027);

    expect(Object.keys(row.tasksByEndMonth)).toEqual(['2028-02', '2028-03']);
  });

  it('pages by name in any letter case', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    addParty(context, { name: 'Chenab' });
    addParty(context, { name: 'bharat' });
    addParty(context, { name: 'Ajanta' });

    const rows = listRegisterRows(context, GSTR1_2027, { offset: 1, limit: 1 });

    expect(rows).toMatchObject([{ name: 'bharat' }]);
  });
});
