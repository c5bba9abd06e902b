import { addParty, COMPOSITION, createTestContext, findTask } from '../../../test/factories';
import {
  countGstr4PromptParties,
  dismissGstr4Prompt,
  enableGstr4ForAllFilers,
} from './gstr4-prompt';
import { getParty } from './read-party';

describe('countGstr4PromptParties', () => {
  it.each([
    ['2027-03-31T23:00', 0],
    ['2027-04-01T02:00', 1],
    ['2027-06-30T23:00', 1],
    ['2027-07-01T02:00', 0],
  ])('at %s returns %i for one Composition party', async (now, expectedCount) => {
    const context = await createTestContext(now);
    addParty(context, COMPOSITION);

    expect(countGstr4PromptParties(context)).toBe(expectedCount);
  });

  it.each([
    ['a Regular party', {}],
    ['an inactive party', { ...COMPOSITION, active: false }],
    ['a party with GSTR-4 on', { ...COMPOSITION, optionalReturnTypes: ['GSTR4'] }],
  ])('excludes %s', async (_description, values) => {
    const context = await createTestContext('2027-05-05T10:00');
    addParty(context, values);

    expect(countGstr4PromptParties(context)).toBe(0);
  });

  it.each([
    ['2027-06-01T10:00', 0],
    ['2028-04-01T10:00', 1],
  ])('at %s returns %i after a dismissal in May 2027', async (now, expectedCount) => {
    const context = await createTestContext('2027-05-05T10:00');
    addParty(context, COMPOSITION);
    dismissGstr4Prompt(context);
    context.clock.setNow(now);

    expect(countGstr4PromptParties(context)).toBe(expectedCount);
  });
});

describe('enableGstr4ForAllFilers', () => {
  it('adds the GSTR-4 that is due on 30 June', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    const party = addParty(context, COMPOSITION);

    enableGstr4ForAllFilers(context);

    expect(findTask(context, party, 'GSTR4 2026-FY').dueDate).toBe('2027-06-30');
  });

  it('keeps the other optional returns of a party', async () => {
    const context = await createTestContext('2027-01-08T10:00');
    const party = addParty(context, { ...COMPOSITION, optionalReturnTypes: ['GSTR9'] });
    context.clock.setNow('2027-05-05T10:00');

    enableGstr4ForAllFilers(context);

    expect(getParty(context, party.id).optionalReturns).toEqual([
      { returnType: 'GSTR9', enabledFromDate: '2027-01-08' },
      { returnType: 'GSTR4', enabledFromDate: '2027-05-05' },
    ]);
  });

  it('changes only the counted parties', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    addParty(context);
    addParty(context, COMPOSITION);
    addParty(context, COMPOSITION);
    addParty(context, { ...COMPOSITION, optionalReturnTypes: ['GSTR4'] });

    expect(enableGstr4ForAllFilers(context)).toBe(2);
  });
});
