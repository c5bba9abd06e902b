import { screen } from '@testing-library/react-native';

import { saveSettings } from '../../src/services/settings';
import { completeTasks } from '../../src/services/tasks/edit-tasks';
import { addParty, createTestContext, findTask } from '../factories';
import { enterText, pressControl, renderApp } from '../render-app';

it('check 9: auto-prune keeps only the task that was completed 10 days ago', async () => {
  const context = await createTestContext('2027-05-01T10:00');
  const party = addParty(context);
  saveSettings(context, { autoPrune: true });
  completeTasks(context, [findTask(context, party, 'GSTR1 2027-04').id]);
  context.clock.setNow('2027-05-21T10:00');
  completeTasks(context, [findTask(context, party, 'GSTR3B 2027-04').id]);
  context.clock.setNow('2027-05-31T10:00');

  await renderApp(context, '/history');

  expect(screen.getByText(/GSTR-3B · Apr 2027/)).toBeOnTheScreen();
  expect(screen.queryByText(/GSTR-1 · Apr 2027/)).toBeNull();
});

// Every test runs without a network: `test/setup/guards.ts` fails a test that makes a network call.
it('check 12: a filing made offline is in History after a backup is imported', async () => {
  const context = await createTestContext('2027-05-11T10:00');
  await renderApp(context);
  await pressControl('Add party');
  await enterText('Name', 'Ajanta Hardware');
  await pressControl('Regular', 'radio');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Mark GSTR-1 for Apr 2027 done', 'checkbox');

  await pressControl('Settings', 'tab');
  await pressControl(/Export backup/);
  await pressControl(/Save to a folder/);
  await pressControl(/Delete all data/);
  await pressControl(/I understand this cannot be undone/, 'checkbox');
  await pressControl('Delete everything');

  const [{ name, content }] = context.fileStore.savedFiles;
  context.fileStore.setNextPickedFile(name, content);
  await pressControl(/Import backup/);
  await pressControl('Import');
  await pressControl('History', 'tab');

  expect(screen.getByText(/GSTR-1 · Apr 2027/)).toBeOnTheScreen();
});
