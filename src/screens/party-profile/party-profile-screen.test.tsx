import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { setStringAsync } from 'expo-clipboard';

import {
  addParty,
  buildPartyValues,
  COMPOSITION,
  createTestContext,
  findTask,
} from '../../../test/factories';
import { backgroundApp, enterText, pressControl, renderApp } from '../../../test/render-app';
import { getParty } from '../../services/parties/read-party';
import { saveParty } from '../../services/parties/save-party';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openProfile(context) {
  await renderApp(context, '/parties');
  await pressControl(/Ajanta Hardware/);
}

async function openProfileOfNewParty(values) {
  const context = await createTestContext('2027-05-05T10:00');
  const party = addParty(context, values);
  await openProfile(context);
  return { context, party };
}

describe('notes', () => {
  async function typeNotes(notes) {
    const { context, party } = await openProfileOfNewParty();
    await pressControl(/Notes/);
    await enterText('Notes', notes);
    return { context, getSavedNotes: () => getParty(context, party.id).notes };
  }

  it('are saved when the screen is closed', async () => {
    const { getSavedNotes } = await typeNotes('Call after 4');

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Parties' })).toBeOnTheScreen();
    expect(getSavedNotes()).toBe('Call after 4');
  });

  it('are saved when the app moves to the background', async () => {
    const { getSavedNotes } = await typeNotes('Call after 4');

    await backgroundApp();

    expect(getSavedNotes()).toBe('Call after 4');
  });

  it('are not overwritten by a form that was opened while typing', async () => {
    const { getSavedNotes } = await typeNotes('Call after 4');

    await pressControl('Edit');
    await pressControl('Save');

    expect(getSavedNotes()).toBe('Call after 4');
  });

  it('can be saved again after a failure prevents closing the screen', async () => {
    const { context, getSavedNotes } = await typeNotes('Call after 4');
    context.sqlite.failWrites();
    await pressControl('Back');

    context.sqlite.onStatement = noop;
    await pressControl('Done');

    expect(getSavedNotes()).toBe('Call after 4');
  });

  it('can be discarded after a failed save', async () => {
    const { context } = await typeNotes('Call after 4');
    context.sqlite.failWrites();
    await pressControl('Done');

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByRole('heading', { name: 'Parties' })).toBeOnTheScreen();
  });
});

describe('the action tiles', () => {
  it('open a document request', async () => {
    await openProfileOfNewParty();

    await pressControl('Ask for bills');

    expect(screen.getByRole('heading', { name: 'Ask for bills' })).toBeOnTheScreen();
  });

  it('dial the mobile number', async () => {
    const { context } = await openProfileOfNewParty({ mobileNumber: '9876543210' });

    await pressControl('Call');

    expect(context.linkOpener.openedUrls).toEqual(['tel:+919876543210']);
  });

  it('open a reminder form with the party selected', async () => {
    await openProfileOfNewParty();

    await pressControl('Remind');

    expect(screen.getByRole('button', { name: /^Party.*Ajanta Hardware/ })).toBeOnTheScreen();
  });

  it('copy the GSTIN', async () => {
    await openProfileOfNewParty({ gstin: '27AAPFU0939F1ZV' });

    await pressControl('Copy GSTIN');

    expect(setStringAsync).toHaveBeenCalledWith('27AAPFU0939F1ZV');
  });
});

describe('PartyProfileScreen', () => {
  it('moves a completed return to Done', async () => {
    await openProfileOfNewParty();

    await pressControl('Mark GSTR-1 for Apr 2027 done', 'checkbox');
    await pressControl('Done 1', 'radio');

    expect(screen.getByText('Apr 2027 · due 11 May')).toBeOnTheScreen();
  });

  it('shows the grid of the chosen financial year', async () => {
    await openProfileOfNewParty({ ...COMPOSITION, optionalReturnTypes: ['GSTR4'] });

    await pressControl('Financial year: FY 2027-28');
    await pressControl(/FY 2026-27/, 'radio');

    expect(screen.getByRole('img', { name: 'GSTR-4. FY 2026-27: Pending' })).toBeOnTheScreen();
  });

  it('adds a selected earlier return', async () => {
    await openProfileOfNewParty();

    await pressControl(/Earlier returns still unfiled/);
    await pressControl(/GSTR-3B for Mar 2027/, 'checkbox');
    await pressControl('Add 1 return');

    expect(screen.getByText('Mar 2027 · due 20 Apr')).toBeOnTheScreen();
  });

  it('cancels a future scheme change', async () => {
    const context = await createTestContext('2027-01-08T10:00');
    const party = saveParty(context, {
      partyId: addParty(context).id,
      values: buildPartyValues(COMPOSITION),
      profileChange: { kind: 'SCHEME_CHANGE', startMonth: '2027-04' },
    });
    await openProfile(context);

    await pressControl('Cancel');
    await pressControl('Cancel the change');

    expect(getParty(context, party.id).filingProfiles).toMatchObject([{ dealerType: 'REGULAR' }]);
  });

  it('deactivates the party after confirmation', async () => {
    await openProfileOfNewParty();

    await pressControl('More actions');
    await pressControl(/Deactivate party/);
    await pressControl('Deactivate');

    expect(screen.getByText('Inactive since 5 May 2027')).toBeOnTheScreen();
  });

  it('marks only the cleared returns not applicable on reactivation', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    const party = addParty(context, { active: false });
    context.clock.setNow('2027-05-25T10:00');
    await openProfile(context);

    await pressControl('Activate');
    await pressControl(/Was due 11 May 2027/, 'checkbox');
    await pressControl('Keep 1 return');

    expect(findTask(context, party, 'GSTR1 2027-04').status).toBe('NOT_APPLICABLE');
    expect(findTask(context, party, 'GSTR3B 2027-04').status).toBe('PENDING');
  });

  it('returns to the list after deleting the party', async () => {
    await openProfileOfNewParty();

    await pressControl('More actions');
    await pressControl(/Delete party/);
    await pressControl('Delete');

    expect(screen.getByRole('heading', { name: 'Parties' })).toBeOnTheScreen();
    expect(screen.getByText('No parties yet')).toBeOnTheScreen();
  });

  it('explains a link to a deleted party', async () => {
    await renderApp(await createTestContext(), '/party/deleted-party');

    expect(screen.getByText('This party was deleted')).toBeOnTheScreen();
  });
});
