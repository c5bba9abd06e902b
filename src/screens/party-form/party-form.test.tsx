import { fireEvent, screen } from '@testing-library/react-native';

import {
  addParty,
  buildPartyValues,
  COMPOSITION,
  createTestContext,
  findTask,
  MONTHLY,
  QUARTERLY,
} from '../../../test/factories';
import { enterText, flushUpdates, pressControl, renderApp } from '../../../test/render-app';
import { selectActiveParties } from '../../database/party-queries';
import { getParty } from '../../services/parties/read-party';
import { saveParty } from '../../services/parties/save-party';

async function openNewPartyForm(existingContext) {
  const context = existingContext ?? (await createTestContext('2027-05-05T10:00'));
  await renderApp(context, '/party/new');
  await enterText('Name', 'Malabar Tiles');
  return context;
}

async function openEditForm(context, party) {
  await renderApp(context, `/party/${party.id}`);
  await pressControl('Edit');
}

function addPartyMovingToComposition(context, values) {
  return saveParty(context, {
    partyId: addParty(context, values).id,
    values: buildPartyValues({ ...values, ...COMPOSITION }),
    profileChange: { kind: 'SCHEME_CHANGE', startMonth: '2028-04' },
  });
}

function getSavedParty(context) {
  return selectActiveParties(context.database)[0];
}

describe('a new party', () => {
  it.each([
    ['27abcde1234f1z5', /^The last character does not match the rest/],
    ['45ABCDE1234F1Z5', /^The first two digits are not a state code/],
    ['29 AAOFK6215B 1ZD', /^Kaveri Medicals already has this GSTIN/],
  ])('shows a warning for GSTIN %s', async (gstin, expectedWarning) => {
    const context = await createTestContext();
    addParty(context, { name: 'Kaveri Medicals', gstin: '29AAOFK6215B1ZD' });
    await openNewPartyForm(context);

    await enterText('GSTIN (optional)', gstin);

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });

  it('takes the state of a quarterly filer from the GSTIN', async () => {
    await openNewPartyForm(await createTestContext('2027-01-20T10:00'));

    await enterText('GSTIN (optional)', '07AAYFY3072R1ZX');
    await pressControl(/Files quarterly/, 'switch');

    expect(screen.getByText('First up: GSTR-3B for Oct–Dec, due Sun, 24 Jan')).toBeOnTheScreen();
  });

  it('asks for the state of a quarterly filer without a GSTIN', async () => {
    const context = await openNewPartyForm();
    await pressControl(/Files quarterly/, 'switch');

    await pressControl('Save');
    await enterText('Search state or code', 'kera');
    await pressControl(/Kerala/, 'radio');
    await pressControl('Save');

    expect(getSavedParty(context).stateCode).toBe('32');
  });

  it('saves a dealer type listed under Other', async () => {
    const context = await openNewPartyForm();

    await pressControl('Other', 'radio');
    await pressControl(/TCS/, 'radio');
    await pressControl('Save');

    expect(getSavedParty(context).filingProfiles).toMatchObject([{ dealerType: 'TCS' }]);
  });

  it('saves the GSTR-4 switch of a Composition dealer', async () => {
    const context = await openNewPartyForm();

    await pressControl('Composition', 'radio');
    await pressControl(/GSTR-4/, 'switch');
    await pressControl('Save');

    expect(getSavedParty(context).optionalReturns).toMatchObject([{ returnType: 'GSTR4' }]);
  });

  it('adds a selected earlier return', async () => {
    const context = await openNewPartyForm();

    await pressControl(/Earlier returns still unfiled/);
    await pressControl(/GSTR-3B for Mar 2027/, 'checkbox');
    await pressControl('Add 1 return');
    await pressControl('Save');

    expect(findTask(context, getSavedParty(context), 'GSTR3B 2027-03').status).toBe('PENDING');
  });

  it('keeps the input after a failed save', async () => {
    const context = await openNewPartyForm();
    context.sqlite.failWrites();

    await pressControl('Save');

    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Malabar Tiles');
  });

  it('saves one party after a double tap', async () => {
    const context = await openNewPartyForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await flushUpdates();

    expect(selectActiveParties(context.database)).toHaveLength(1);
  });

  it('asks before discarding the input', async () => {
    await openNewPartyForm();

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('an existing party', () => {
  it('closes without a prompt after the dealer type is changed back', async () => {
    const context = await createTestContext();
    await openEditForm(context, addParty(context, { ...QUARTERLY, stateCode: '32' }));
    await pressControl('Composition', 'radio');
    await pressControl('Regular', 'radio');

    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'Ajanta Hardware' })).toBeOnTheScreen();
  });

  it('clears the saved state', async () => {
    const context = await createTestContext();
    await openEditForm(context, addParty(context, { stateCode: '32' }));

    await pressControl('State (optional): Kerala');
    await pressControl('Clear state');
    await pressControl('Save');

    expect(getSavedParty(context).stateCode).toBeNull();
  });

  it('cannot clear the state while a quarterly scheme is in force', async () => {
    const context = await createTestContext();
    const party = addPartyMovingToComposition(context, { ...QUARTERLY, stateCode: '32' });
    await openEditForm(context, party);

    await pressControl('State: Kerala');

    expect(screen.queryByText('Clear state')).not.toBeOnTheScreen();
  });

  it('says how many returns stop alerting when Active is switched off', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    await openEditForm(context, addParty(context));

    await pressControl('Active', 'switch');

    expect(
      screen.getByText('2 pending returns and 22 later returns will stop alerting.'),
    ).toBeOnTheScreen();
  });

  it('reviews the missed returns when Active is switched on', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    const party = addParty(context, { active: false });
    context.clock.setNow('2027-05-25T10:00');
    await openEditForm(context, party);

    await pressControl('Active', 'switch');
    await pressControl('Save');
    await pressControl('Clear all');
    await pressControl('None are owed');

    expect(screen.getByRole('radio', { name: 'Done 2' })).toBeOnTheScreen();
  });
});

describe('a scheme change', () => {
  async function submitChangeToComposition() {
    const context = await createTestContext('2027-01-08T10:00');
    const party = addParty(context);
    await openEditForm(context, party);
    await pressControl('Composition', 'radio');
    await pressControl('Save');
    return context;
  }

  it('previews the effect on the returns', async () => {
    await submitChangeToComposition();

    expect(screen.getByText('8 pending returns stay')).toBeOnTheScreen();
    expect(screen.getByText('16 returns are removed')).toBeOnTheScreen();
    expect(screen.getByText('CMP-08, first due 18 Jul 2027')).toBeOnTheScreen();
  });

  it('names the removed returns that are due this month', async () => {
    await submitChangeToComposition();

    await pressControl(/I picked the wrong type/, 'radio');

    expect(screen.getByText('GSTR-1 for Dec 2026 and GSTR-3B for Dec 2026')).toBeOnTheScreen();
  });

  it('counts the added returns that are overdue', async () => {
    const context = await createTestContext('2027-01-08T10:00');
    const party = addParty(context);
    context.clock.setNow('2027-05-05T10:00');
    await openEditForm(context, party);

    await pressControl('Composition', 'radio');
    await pressControl('Save');
    await pressControl(/I picked the wrong type/, 'radio');

    expect(screen.getByText('Adds 2 overdue returns')).toBeOnTheScreen();
  });

  it('names the saved change that it replaces', async () => {
    const context = await createTestContext();
    await openEditForm(context, addPartyMovingToComposition(context, { stateCode: '32' }));

    await pressControl('Regular', 'radio');
    await pressControl(/Files quarterly/, 'switch');
    await pressControl('Save');

    expect(screen.getByText('Composition from April 2028')).toBeOnTheScreen();
  });

  it('starts in the chosen month', async () => {
    const context = await submitChangeToComposition();

    await pressControl('Change start month');
    await pressControl('July 2027', 'radio');
    await pressControl('Change type');

    expect(getSavedParty(context).filingProfiles).toEqual([
      { ...MONTHLY, startMonth: null },
      { ...COMPOSITION, startMonth: '2027-07' },
    ]);
  });

  it('leaves QRMP from the next quarter', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    const party = addParty(context, { ...QUARTERLY, stateCode: '32' });
    await openEditForm(context, party);

    await pressControl(/Files quarterly/, 'switch');
    await pressControl('Save');
    await pressControl('Change type');

    expect(getParty(context, party.id).filingProfiles[1]).toEqual({
      ...MONTHLY,
      startMonth: '2027-07',
    });
  });
});
