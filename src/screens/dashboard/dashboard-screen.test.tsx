import { fireEvent, screen } from '@testing-library/react-native';

import { addParty, COMPOSITION, createTestContext, findTask } from '../../../test/factories';
import { scrollListToIndex } from '../../../test/list-scrolling';
import { insertNumberedParties } from '../../../test/numbered-parties';
import {
  advanceTimers,
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
  resumeApp,
} from '../../../test/render-app';

const GSTR1_CHECKBOX = 'Mark GSTR-1 for Apr 2027 done';
const PARTY_NAME = /^Party \d+$/;

let context;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
});

function getText(element) {
  return element.props.children;
}

function listPartyNames() {
  return screen.getAllByText(PARTY_NAME).map(getText);
}

describe('party tree', () => {
  it.each([
    [3, 3],
    [4, 0],
  ])('with %i parties, starts with %i expanded', async (partyCount, expectedCount) => {
    insertNumberedParties(context, partyCount);

    await renderApp(context);

    expect(screen.queryAllByRole('button', { expanded: true })).toHaveLength(expectedCount);
  });

  it('shows later returns on request', async () => {
    addParty(context);
    await renderApp(context);

    await pressControl('Show 22 later returns');

    expect(screen.getByText('May 2027 · due 11 Jun')).toBeOnTheScreen();
  });

  it('shows the next due date of a party that is up to date', async () => {
    addParty(context, COMPOSITION);

    await renderApp(context);

    expect(screen.getByRole('button', { name: /Up to date/ })).toHaveTextContent(/18 Jul/);
  });

  it('lists only the parties that match the search', async () => {
    insertNumberedParties(context, 4);
    await renderApp(context);

    await pressControl('Search');
    await enterText('Search name or GSTIN', '03');

    expect(listPartyNames()).toEqual(['Party 00003']);
  });

  it('ignores a layout event for a row that the search has removed', async () => {
    insertNumberedParties(context, 4);
    await renderApp(context);
    await pressControl('Search');
    const cells = screen.getByTestId('dashboard-list').queryAll((node) => node.props.onLayout);
    const { onLayout } = cells.at(-1).props;

    await enterText('Search name or GSTIN', '04');

    expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })).not.toThrow();
  });

  it('explains that all parties are inactive', async () => {
    addParty(context, { active: false });

    await renderApp(context);

    expect(screen.getByText('All parties are inactive')).toBeOnTheScreen();
  });

  it('mounts at most 60 rows at 10,000 parties', async () => {
    insertNumberedParties(context, 10_000);

    await renderApp(context);

    expect(listPartyNames().length).toBeLessThanOrEqual(60);
  });

  it('loads more parties at the end of the first 50', async () => {
    insertNumberedParties(context, 60);
    await renderApp(context);

    await scrollListToIndex('dashboard-list', 45);

    expect(listPartyNames()).toContain('Party 00051');
  });
});

describe('completing a task', () => {
  it('is reversed by Undo', async () => {
    addParty(context);
    await renderApp(context);
    await pressControl(GSTR1_CHECKBOX, 'checkbox');

    await pressControl('Undo');

    expect(screen.getByRole('checkbox', { name: GSTR1_CHECKBOX })).not.toBeChecked();
  });

  it('restores the row when the write fails', async () => {
    addParty(context);
    await renderApp(context);
    context.sqlite.failWrites();

    await pressControl(GSTR1_CHECKBOX, 'checkbox');

    expect(screen.getByRole('checkbox', { name: GSTR1_CHECKBOX })).not.toBeChecked();
  });

  it('is saved before the animation ends', async () => {
    const party = addParty(context);
    await renderApp(context);

    await fireEvent.press(screen.getByRole('checkbox', { name: GSTR1_CHECKBOX }));
    await advanceTimers(100);

    expect(findTask(context, party, 'GSTR1 2027-04').status).toBe('DONE');
  });

  it('keeps the row checked during the animation', async () => {
    addParty(context);
    await renderApp(context);

    await fireEvent.press(screen.getByRole('checkbox', { name: GSTR1_CHECKBOX }));
    await advanceTimers(250);

    expect(screen.getByRole('checkbox', { name: GSTR1_CHECKBOX })).toBeChecked();
  });

  it('renders no other party’s row again', async () => {
    insertNumberedParties(context, 5);
    await renderApp(context);
    await pressControl(/Party 00002/);
    // `AppText` creates a new style array on every render.
    const initialStyles = screen.getAllByText(PARTY_NAME).map((title) => title.props.style);

    await pressControl(GSTR1_CHECKBOX, 'checkbox');

    const renderedTitles = screen
      .getAllByText(PARTY_NAME)
      .filter((title) => !initialStyles.includes(title.props.style));
    expect(renderedTitles.map(getText)).toEqual(['Party 00002']);
  });
});

describe('a change of date', () => {
  it('is shown at midnight while the app is open', async () => {
    addParty(context);
    context.clock.setNow('2027-05-10T23:59:58');
    await renderApp(context);

    context.clock.setNow('2027-05-11T00:00');
    await advanceTimers(2000);
    await flushUpdates();

    expect(screen.getByRole('button', { name: '1 return overdue or due today' })).toBeOnTheScreen();
  });

  it('is shown on resume', async () => {
    addParty(context);
    await renderApp(context);

    context.clock.setNow('2027-06-01T02:00');
    await resumeApp();

    expect(
      screen.getByRole('button', { name: 'Earlier, Before Jun, 2 overdue' }),
    ).toBeOnTheScreen();
  });
});
