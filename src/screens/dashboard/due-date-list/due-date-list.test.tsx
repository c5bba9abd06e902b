import { fireEvent, screen } from '@testing-library/react-native';

import { addParty, COMPOSITION, createTestContext, findTask } from '../../../../test/factories';
import { scrollListToIndex } from '../../../../test/list-scrolling';
import { insertNumberedParties } from '../../../../test/numbered-parties';
import {
  enterText,
  flushUpdates,
  pickDate,
  pressControl,
  renderApp,
} from '../../../../test/render-app';
import { setWorkflowStatus } from '../../../services/tasks/edit-tasks';

let context;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
});

describe('due date list', () => {
  it('opens from the siren', async () => {
    addParty(context);
    context.clock.setNow('2027-05-13T10:00');
    await renderApp(context);

    await pressControl('1 return overdue or due today');

    expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
  });

  it('shows the chosen month', async () => {
    addParty(context);
    await renderApp(context, '/?view=date');

    await pressControl('Due in: This month');
    await pressControl(/Jul 2027/, 'radio');

    expect(screen.getByText('GSTR-1 · Jun 2027')).toBeOnTheScreen();
  });

  it('names the search text when its parties have nothing pending', async () => {
    addParty(context, COMPOSITION);
    await renderApp(context, '/?view=date');

    await pressControl('Search');
    await enterText('Search name or GSTIN', 'Ajanta');

    expect(screen.getByText('Nothing is pending for “Ajanta” in May 2027.')).toBeOnTheScreen();
  });

  it('selects the overdue tasks of every group at once', async () => {
    addParty(context);
    context.clock.setNow('2027-06-20T10:00');
    await renderApp(context, '/?view=date');

    await pressControl('Select');
    await pressControl('Select all overdue returns');

    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });

  it('skips no party when a document request removes a task from the filter', async () => {
    insertNumberedParties(context, 3);
    await renderApp(context, '/?view=date');
    await pressControl('Progress: Any progress');
    await pressControl(/Not started/, 'radio');
    await pressControl(/^Select all 3/);

    await pressControl('Message');
    await pressControl('Open in Other app');

    expect(screen.getByText('Party 2 of 3')).toBeOnTheScreen();
  });

  it('does not check the task that reuses the row of a completed one', async () => {
    insertNumberedParties(context, 30);
    await renderApp(context, '/?view=date');

    await pressControl('Mark GSTR-1 for Apr 2027 of Party 00001 done', 'checkbox');

    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  it('loads the rest of a group on request', async () => {
    insertNumberedParties(context, 22);
    await renderApp(context, '/?view=date');
    await scrollListToIndex('dashboard-list', 15);

    await pressControl('Show 2 more');

    expect(screen.getByText('Party 00022')).toBeOnTheScreen();
  });

  it('mounts at most 60 rows at 10,000 parties', async () => {
    insertNumberedParties(context, 10_000);
    await renderApp(context, '/?view=date');
    await scrollListToIndex('dashboard-list', 15);

    await pressControl('Show 50 more (9,980 left)');

    expect(screen.getAllByText(/^Party \d+$/).length).toBeLessThanOrEqual(60);
  });
});

describe('Select all for a deadline of 300 returns', () => {
  beforeEach(async () => {
    insertNumberedParties(context, 300);
    await renderApp(context);
    await pressControl('11 Tue, GSTR-1, 300 left');
    await pressControl(/^Select all 300/);
  });

  it('completes the tasks that are not loaded', async () => {
    await pressControl('Mark 300 done');

    expect(screen.getByText('300 of 300')).toBeOnTheScreen();
  });

  it('keeps the other tasks when a search result is deselected', async () => {
    await pressControl('Search');
    await enterText('Search name or GSTIN', '00250');

    await pressControl(/Party 00250/, 'checkbox');

    expect(screen.getByText('299 selected')).toBeOnTheScreen();
  });

  it('is reversed by one Undo', async () => {
    await pressControl('Mark 300 done');
    await pressControl('Undo');

    expect(screen.getByText('0 of 300')).toBeOnTheScreen();
  });
});

describe('a selection started by a long press on the GSTR-3B', () => {
  let party;

  beforeEach(async () => {
    party = addParty(context);
    const taskIds = [findTask(context, party, 'GSTR1 2027-04').id];
    setWorkflowStatus(context, { taskIds, workflowStatus: 'READY' });
    await renderApp(context, '/?view=date');
    await fireEvent(screen.getByText('GSTR-3B for Apr 2027'), 'longPress');
    await flushUpdates();
  });

  it('marks the task not applicable', async () => {
    await pressControl('More actions');
    await pressControl(/Not applicable/);

    expect(findTask(context, party, 'GSTR3B 2027-04').status).toBe('NOT_APPLICABLE');
  });

  it('sets the workflow status', async () => {
    await pressControl('More actions');
    await pressControl(/Set progress/);
    await pressControl(/Waiting/, 'radio');

    expect(findTask(context, party, 'GSTR3B 2027-04').workflowStatus).toBe('WAITING');
  });

  it('changes the due date', async () => {
    await pressControl('More actions');
    await pressControl(/Change due date/);
    await pickDate('2027-05-27');

    expect(screen.getByText('Thu, 27 May')).toBeOnTheScreen();
  });

  it('requests documents from the party', async () => {
    await pressControl('Message');
    await pressControl('Open in Other app');

    expect(context.linkOpener.sharedTexts).toEqual([expect.stringContaining('Ajanta Hardware')]);
  });

  it('is emptied by a change of filter', async () => {
    await pressControl('Progress: Any progress');
    await pressControl(/Ready/, 'radio');

    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  it('is kept when the write fails', async () => {
    context.sqlite.failWrites();

    await pressControl('Mark 1 done');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('restores the tab bar when closed', async () => {
    await pressControl('Close');

    expect(screen.getByRole('tab', { name: 'History' })).toBeVisible();
  });
});
