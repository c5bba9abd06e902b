import { fireEvent, screen } from '@testing-library/react-native';

import {
  addParty,
  COMPOSITION,
  createTestContext,
  findTask,
  QUARTERLY,
} from '../../../test/factories';
import {
  enterText,
  flushUpdates,
  pickDate,
  pressControl,
  renderApp,
} from '../../../test/render-app';
import { saveReminder } from '../../services/reminders';
import { completeTasks, setEditedDueDate } from '../../services/tasks/edit-tasks';
import { pruneTasks } from '../../services/tasks/prune-tasks';

const APRIL_GSTR1 = 'GSTR1 2027-04';

let context;
let party;
let taskId;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
  party = addParty(context);
  taskId = findTask(context, party, APRIL_GSTR1).id;
  context.clock.setNow('2027-05-20T16:30');
});

function openTask(id = taskId) {
  return renderApp(context, `/task/${id}`);
}

describe('a pending task', () => {
  it('shows the late fee', async () => {
    await openTask();

    expect(screen.getByText('₹450')).toBeOnTheScreen();
  });

  it.each([
    ['an overdue', 'GSTR3B 2027-05', {}],
    ['an upcoming', 'CMP08 2027-Q1', COMPOSITION],
    ['an overdue', 'PMT06 2027-05', { ...QUARTERLY, stateCode: '27' }],
  ])('states the interest rate on %s %s', async (_description, returnKey, partyValues) => {
    const otherParty = addParty(context, partyValues);
    context.clock.setNow('2027-07-01T10:00');

    await openTask(findTask(context, otherParty, returnKey).id);

    expect(screen.getByText('18% interest a year')).toBeOnTheScreen();
  });

  it('links to the task that blocks it', async () => {
    await openTask(findTask(context, party, 'GSTR3B 2027-04').id);

    await pressControl('Open');

    expect(screen.getByText('Holding up GSTR-3B, due today')).toBeOnTheScreen();
  });

  it('lists its reminders', async () => {
    saveReminder(context, {
      reminderId: 'reminder-1',
      values: {
        title: 'Collect bills',
        partyId: party.id,
        taskId,
        fireAt: '2027-05-21T04:30:00.000Z',
        repeat: 'NONE',
      },
    });

    await openTask();

    expect(screen.getByText('Collect bills')).toBeOnTheScreen();
  });

  it('shows the completion time after Mark done', async () => {
    await openTask();

    await pressControl('Mark done');

    expect(screen.getByText('20 May 2027, 4:30 pm')).toBeOnTheScreen();
  });

  it('closes as not applicable from the menu', async () => {
    await openTask();

    await pressControl('More actions');
    await pressControl(/Not applicable/);

    expect(findTask(context, party, APRIL_GSTR1).status).toBe('NOT_APPLICABLE');
  });

  it('saves the workflow status', async () => {
    await openTask();

    await pressControl('Ready', 'radio');

    expect(findTask(context, party, APRIL_GSTR1).workflowStatus).toBe('READY');
  });

  it('offers Not applicable on an overdue IFF', async () => {
    const iffParty = addParty(context, {
      ...QUARTERLY,
      stateCode: '27',
      optionalReturnTypes: ['IFF'],
    });
    context.clock.setNow('2027-06-14T10:00');
    await openTask(findTask(context, iffParty, 'IFF 2027-05').id);

    await pressControl('Not applicable');

    expect(findTask(context, iffParty, 'IFF 2027-05').status).toBe('NOT_APPLICABLE');
  });
});

describe('changing the due date', () => {
  it('saves an earlier date without asking for a scope', async () => {
    await openTask();

    await pressControl('Change due date');
    await pickDate('2027-05-08');

    expect(screen.getByText('Sat, 8 May 2027')).toBeOnTheScreen();
  });

  it('saves a later date for this party only', async () => {
    await openTask();

    await pressControl('Change due date');
    await pickDate('2027-05-25');
    await pressControl(/This party only/);

    expect(findTask(context, party, APRIL_GSTR1).editedDueDate).toBe('2027-05-25');
  });

  it('saves a later date for everyone as an extension', async () => {
    await openTask();

    await pressControl('Change due date');
    await pickDate('2027-05-25');
    await pressControl(/Everyone it applies to/);
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Extended from 11 May/ })).toHaveTextContent(
      /All parties/,
    );
  });

  it('resets an edited date', async () => {
    setEditedDueDate(context, { taskIds: [taskId], editedDueDate: '2027-05-25' });
    await openTask();

    await pressControl('Reset due date');

    expect(screen.getByText('Tue, 11 May 2027')).toBeOnTheScreen();
  });
});

describe('a done task', () => {
  beforeEach(() => {
    completeTasks(context, [taskId]);
  });

  it('is overdue again after Undo done', async () => {
    await openTask();

    await pressControl('Undo done');

    expect(screen.getByText('Overdue · 9 days')).toBeOnTheScreen();
  });

  it('is late once a late filing date is saved', async () => {
    await openTask();

    await pressControl('Add filing details');
    await pressControl(/^Filing date/);
    await pickDate('2027-05-15');
    await pressControl('Save');

    expect(screen.getByText('Filed 4 days late')).toBeOnTheScreen();
  });

  it('stores every filing detail', async () => {
    await renderApp(context, `/task/${taskId}/filing`);

    await pressControl('Yesterday', 'radio');
    await pressControl(/^Nil return/, 'switch');
    await enterText('ARN (optional)', 'aa2705270418735');
    await enterText('Note (optional)', 'Filed by EVC');
    await pressControl('Save');

    expect(findTask(context, party, APRIL_GSTR1)).toMatchObject({
      filingDate: '2027-05-19',
      isNil: true,
      arn: 'AA2705270418735',
      note: 'Filed by EVC',
    });
  });

  it('keeps the typed note when saving fails', async () => {
    await renderApp(context, `/task/${taskId}/filing`);
    await enterText('Note (optional)', 'Filed by EVC');
    context.sqlite.failWrites();

    await pressControl('Save');

    expect(screen.getByDisplayValue('Filed by EVC')).toBeOnTheScreen();
  });

  it('is read-only after it is pruned', async () => {
    context.clock.setNow('2027-06-20T10:00');
    pruneTasks(context);

    await openTask();

    expect(screen.getByText('Auto-prune erased the details')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Undo|Change|filing details/ })).toBeNull();
  });
});

describe('a double tap', () => {
  it('pushes one screen', async () => {
    await openTask(findTask(context, party, 'GSTR3B 2027-04').id);
    const openButton = screen.getByRole('button', { name: 'Open' });

    await fireEvent.press(openButton);
    await fireEvent.press(openButton);
    await flushUpdates();
    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'GSTR-3B' })).toBeOnTheScreen();
  });
});

describe('an open sheet', () => {
  it('hides the screen behind it from screen readers', async () => {
    await openTask();

    await pressControl('More actions');

    expect(screen.queryByRole('button', { name: 'Mark done' })).toBeNull();
  });

  it('keeps an error toast', async () => {
    await openTask();
    await pressControl('Call');

    await pressControl('More actions');

    expect(screen.getByText('No mobile number saved')).toBeOnTheScreen();
  });

  it('closes a success toast', async () => {
    await openTask();
    await pressControl('Mark done');

    await pressControl('More actions');

    expect(screen.queryByText('GSTR-1 marked done')).toBeNull();
  });
});

it('explains that a task no longer exists', async () => {
  await openTask(9999);

  expect(screen.getByRole('heading', { name: 'This return was removed' })).toBeOnTheScreen();
});
