import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import {
  addParty,
  buildParty,
  COMPOSITION,
  createTestContext,
  findTask,
} from '../../../test/factories';
import { enterText, pressControl, renderApp } from '../../../test/render-app';
import { insertParties } from '../../database/party-queries';

function listRowNames() {
  return screen.queryAllByText(/^(Ajanta|Bharat) /).map((title) => title.props.children);
}

async function renderTwoParties() {
  const context = await createTestContext('2027-05-05T10:00');
  addParty(context, { name: 'Ajanta Hardware' });
  addParty(context, { name: 'Bharat Motors', active: false });
  context.clock.setNow('2027-05-12T10:00');
  await renderApp(context, '/parties');
  return context;
}

/** The parties are inactive, so that the launch generates no tasks for them. */
async function createContextWithPartyCount(partyCount) {
  const context = await createTestContext();
  const party = buildParty('2027-05-05T10:00', { active: false });
  insertParties(
    context.database,
    range(partyCount).map((index) => ({ ...party, id: `party-${index}` })),
  );
  return context;
}

describe('PartiesScreen', () => {
  it('describes the pending count to screen readers', async () => {
    await renderTwoParties();

    expect(screen.getByLabelText('2 pending, earliest overdue')).toBeOnTheScreen();
  });

  it('lists only the parties that match the search text', async () => {
    await renderTwoParties();

    await enterText('Search name or GSTIN', 'ajanta');

    expect(listRowNames()).toEqual(['Ajanta Hardware']);
  });

  it('lists only the parties with the selected status', async () => {
    await renderTwoParties();

    await pressControl('Inactive 1', 'radio');

    expect(listRowNames()).toEqual(['Bharat Motors']);
  });

  it('resets a search without matches', async () => {
    await renderTwoParties();
    await enterText('Search name or GSTIN', 'zenith');

    await pressControl('Show all parties');

    expect(listRowNames()).toHaveLength(2);
  });

  it('opens the filing register from the header', async () => {
    await renderTwoParties();

    await pressControl('Filing register');

    expect(screen.getByRole('heading', { name: 'Filing register' })).toBeOnTheScreen();
  });

  it('opens the party import from the menu', async () => {
    await renderTwoParties();

    await pressControl('More actions');
    await pressControl(/Import from Excel/);

    expect(screen.getByRole('heading', { name: 'Import parties' })).toBeOnTheScreen();
  });

  it('exports the party list from the menu', async () => {
    const context = await renderTwoParties();

    await pressControl('More actions');
    await pressControl(/Export party list/);

    expect(context.fileStore.sharedFiles).toMatchObject([{ name: 'gst-parties-2027-05-12.xlsx' }]);
  });

  it('mounts at most 60 rows for 10,000 parties', async () => {
    const context = await createContextWithPartyCount(10_000);

    await renderApp(context, '/parties');

    expect(listRowNames().length).toBeGreaterThan(0);
    expect(listRowNames().length).toBeLessThanOrEqual(60);
  });
});

describe('PartyPickerSheet', () => {
  it('mounts at most 60 rows for 10,000 parties', async () => {
    await renderApp(await createContextWithPartyCount(10_000), '/reminder/new');

    await pressControl(/^Party/);

    expect(listRowNames().length).toBeGreaterThan(0);
    expect(listRowNames().length).toBeLessThanOrEqual(60);
  });
});

describe('Gstr4Prompt', () => {
  it('turns GSTR-4 on with one press on the Dashboard', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    const party = addParty(context, COMPOSITION);
    addParty(context, COMPOSITION);
    await renderApp(context);

    await pressControl('Turn on for all');

    expect(screen.getByText('GSTR-4 is on for 2 parties')).toBeOnTheScreen();
    expect(findTask(context, party, 'GSTR4 2026-FY').status).toBe('PENDING');
  });
});
