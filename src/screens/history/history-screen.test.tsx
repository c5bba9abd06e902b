import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { addParty, createTestContext, findTask } from '../../../test/factories';
import { scrollListToIndex } from '../../../test/list-scrolling';
import { insertNumberedParties } from '../../../test/numbered-parties';
import { advanceTimers, enterText, pressControl, renderApp } from '../../../test/render-app';
import { saveSettings } from '../../services/settings';
import { completeTasks, markTasksNotApplicable } from '../../services/tasks/edit-tasks';

let context;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
});

function insertCompletedTasks(taskCount) {
  insertNumberedParties(context, taskCount);
  completeTasks(context, range(1, taskCount + 1));
}

describe('HistoryScreen', () => {
  it('reopens a task on Undo', async () => {
    insertCompletedTasks(1);
    await renderApp(context, '/history');

    await pressControl('Undo GSTR-1 for Apr 2027, Party 00001');

    expect(screen.getByText('No completed filings')).toBeOnTheScreen();
  });

  it('reopens one task on a double tap', async () => {
    insertCompletedTasks(2);
    await renderApp(context, '/history');

    await fireEvent.press(screen.getByRole('button', { name: /^Undo .* 00001$/ }));
    await advanceTimers(150);
    await pressControl(/^Undo .* 00002$/);

    expect(screen.getByText('1 filed')).toBeOnTheScreen();
  });

  it('labels a task that is not applicable', async () => {
    markTasksNotApplicable(context, [findTask(context, addParty(context), 'GSTR1 2027-04').id]);

    await renderApp(context, '/history');

    expect(screen.getByText(/Not applicable · 10:00 am$/)).toBeOnTheScreen();
  });

  it('explains a search without a match', async () => {
    insertCompletedTasks(1);
    await renderApp(context, '/history');

    await enterText('Search party or return', 'CMP-08');

    expect(screen.getByText('No filings found')).toBeOnTheScreen();
  });

  it('says that auto-prune is on', async () => {
    saveSettings(context, { autoPrune: true });

    await renderApp(context, '/history');

    expect(screen.getByText('History keeps the last 28 days.')).toBeOnTheScreen();
  });

  it('mounts at most 60 rows at 10,000 parties', async () => {
    insertCompletedTasks(10_000);

    await renderApp(context, '/history');

    expect(screen.getAllByText(/^Party \d+$/).length).toBeLessThanOrEqual(60);
  });
});

describe('History with 120 entries', () => {
  beforeEach(() => insertCompletedTasks(120));

  it('reads at most 50 rows in a statement', async () => {
    await renderApp(context);
    const selectRows = jest.spyOn(context.sqlite, 'selectRows');

    await pressControl('History', 'tab');

    const rowCounts = selectRows.mock.results.map((result) => result.value.length);
    expect(Math.max(...rowCounts)).toBe(50);
  });

  it('loads the second page at the end of the first', async () => {
    await renderApp(context, '/history');

    await scrollListToIndex('history-list', 45);

    expect(screen.getByText('Party 00051')).toBeOnTheScreen();
  });

  it('includes the entries that are not loaded in the count of the day', async () => {
    await renderApp(context, '/history');

    expect(screen.getByText('120 filed')).toBeOnTheScreen();
  });
});
