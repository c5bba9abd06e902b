import {
  addParty,
  buildPartyValues,
  COMPOSITION,
  createTestContext,
  formatTasks,
  listFormattedTasks,
  QUARTERLY,
} from '../../../test/factories';
import { cancelSchemeChange, editParty } from './edit-party';
import { getParty } from './read-party';
import { saveParty } from './save-party';

function changeScheme(context, party, scheme, startMonth) {
  const profileChange = { kind: 'SCHEME_CHANGE', startMonth };
  return saveParty(context, { partyId: party.id, values: buildPartyValues(scheme), profileChange });
}

/** The party is added on 5 May and deactivated on 15 May. The clock is left at 20 June. */
async function createContextWithInactiveParty() {
  const context = await createTestContext('2027-05-05T10:00');
  const partyId = addParty(context).id;
  context.clock.setNow('2027-05-15T10:00');
  editParty(context, { partyId, values: { active: false } });
  context.clock.setNow('2027-06-20T10:00');
  return { context, partyId };
}

describe('editParty', () => {
  it('changes only the given fields', async () => {
    const context = await createTestContext();
    const party = changeScheme(context, addParty(context), COMPOSITION, '2028-04');

    editParty(context, { partyId: party.id, values: { notes: 'Call first' } });

    expect(getParty(context, party.id)).toEqual({ ...party, notes: 'Call first' });
  });

  it('returns the tasks that fell due between deactivation and reactivation', async () => {
    const { context, partyId } = await createContextWithInactiveParty();

    const { missedTasks } = editParty(context, { partyId, values: { active: true } });

    expect(formatTasks(missedTasks)).toEqual([
      '2027-05-20 GSTR3B 2027-04',
      '2027-06-11 GSTR1 2027-05',
    ]);
  });

  it('returns no missed tasks while the party stays inactive', async () => {
    const { context, partyId } = await createContextWithInactiveParty();

    expect(editParty(context, { partyId, values: { notes: 'Closed' } }).missedTasks).toEqual([]);
  });
});

describe('cancelSchemeChange', () => {
  it('restores the tasks of the earlier scheme', async () => {
    const context = await createTestContext('2027-01-08T10:00');
    const party = addParty(context);
    const expectedTasks = listFormattedTasks(context, party);
    changeScheme(context, party, COMPOSITION, '2027-04');

    cancelSchemeChange(context, { partyId: party.id, startMonth: '2027-04' });

    expect(listFormattedTasks(context, party)).toEqual(expectedTasks);
  });

  it('keeps a change that starts earlier', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    const party = addParty(context);
    changeScheme(context, party, QUARTERLY, '2027-07');
    changeScheme(context, party, COMPOSITION, '2028-04');

    const { filingProfiles } = cancelSchemeChange(context, {
      partyId: party.id,
      startMonth: '2028-04',
    });

    expect(filingProfiles.map((profile) => profile.startMonth)).toEqual([null, '2027-07']);
  });
});
