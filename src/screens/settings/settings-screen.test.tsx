import { screen } from '@testing-library/react-native';

import { buildBackup, listPartyNames } from '../../../test/backups';
import { addParty, createTestContext, findTask } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/render-app';
import { deleteParty } from '../../services/parties/delete-party';
import { getSettings } from '../../services/settings';
import { completeTasks } from '../../services/tasks/edit-tasks';

/** Opens Settings on 1 July with one party, whose April GSTR-1 was marked done on 5 May. */
async function renderSettings() {
  const context = await createTestContext('2027-05-05T10:00');
  completeTasks(context, [findTask(context, addParty(context), 'GSTR1 2027-04').id]);
  context.clock.setNow('2027-07-01T10:00');
  await renderApp(context, '/settings');
  return context;
}

async function pickBackup(context, content = JSON.stringify(buildBackup())) {
  context.fileStore.setNextPickedFile('backup.json', content);
  await pressControl(/Import backup/);
}

describe('Export backup', () => {
  it('shows a file saved to a directory as the last export', async () => {
    await renderSettings();

    await pressControl(/Export backup/);
    await pressControl(/Save to a folder/);

    expect(screen.getByText('Last exported today')).toBeOnTheScreen();
  });

  it.each([
    ['Yes, I saved it', 'Last exported today'],
    ['Not yet', 'Not exported yet'],
  ])('after sharing, the answer "%s" shows "%s"', async (answer, expectedText) => {
    await renderSettings();
    await pressControl(/Export backup/);
    await pressControl(/Share/);

    await pressControl(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    const context = await renderSettings();
    jest.spyOn(context.fileStore, 'saveFile').mockRejectedValue(new Error('ENOSPC'));

    await pressControl(/Export backup/);
    await pressControl(/Save to a folder/);

    expect(screen.getByText(/^Could not export the backup/)).toBeOnTheScreen();
    expect(getSettings(context).lastExportedAt).toBeNull();
  });
});

describe('Import backup', () => {
  it('compares the backup with the current data', async () => {
    await pickBackup(await renderSettings());

    expect(screen.getByText('Sun, 2 May 2027, 10:00 am')).toBeOnTheScreen();
    expect(screen.getByLabelText('Filed returns: 1 now, 0 after')).toBeOnTheScreen();
  });

  it.each([
    ['Replace data', ['Kaveri Medicals']],
    ['Cancel', ['Ajanta Hardware']],
  ])('after "%s" has the parties %j', async (buttonName, expectedNames) => {
    const context = await renderSettings();
    await pickBackup(context);

    await pressControl(buttonName);

    expect(listPartyNames(context)).toEqual(expectedNames);
  });

  it('shows the cause for an invalid file', async () => {
    await pickBackup(await renderSettings(), '{"format":"gst-compliance');

    expect(screen.getByText('Backup file not recognised')).toBeOnTheScreen();
    expect(screen.getByText('The file is cut short or damaged.')).toBeOnTheScreen();
  });

  it('keeps the confirmation open after a failed write', async () => {
    const context = await renderSettings();
    await pickBackup(context);
    context.sqlite.failWrites();

    await pressControl('Replace data');

    expect(screen.getByText(/^Could not import, so nothing changed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace data' })).toBeOnTheScreen();
  });
});

describe('Auto-prune history', () => {
  it('says how many records turning it on erases', async () => {
    await renderSettings();

    await pressControl(/Auto-prune history/, 'switch');

    expect(screen.getByText('1 record will be erased now')).toBeOnTheScreen();
  });

  it('stays off when the confirmation is cancelled', async () => {
    await renderSettings();
    await pressControl(/Auto-prune history/, 'switch');

    await pressControl('Cancel');

    expect(screen.getByRole('switch', { name: /Auto-prune history/ })).not.toBeChecked();
  });

  it('turns off without a confirmation', async () => {
    const context = await renderSettings();
    await pressControl(/Auto-prune history/, 'switch');
    await pressControl('Erase and turn on');

    await pressControl(/Auto-prune history/, 'switch');

    expect(getSettings(context).autoPrune).toBe(false);
  });
});

describe('Restore points', () => {
  it('has an empty state', async () => {
    await renderSettings();

    await pressControl(/Restore points/);

    expect(screen.getByText('No restore points yet')).toBeOnTheScreen();
  });

  it('restores a deleted party', async () => {
    const context = await createTestContext();
    await deleteParty(context, addParty(context).id);
    await renderApp(context, '/snapshots');

    await pressControl(/Before deleting Ajanta Hardware/);
    await pressControl('Restore');

    expect(listPartyNames(context)).toEqual(['Ajanta Hardware']);
  });
});

describe('Delete all data', () => {
  it('is disabled until the acknowledgement is checked', async () => {
    await renderSettings();

    await pressControl(/Delete all data/);

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('deletes the data once confirmed', async () => {
    const context = await renderSettings();
    await pressControl(/Delete all data/);

    await pressControl(/I understand this cannot be undone/, 'checkbox');
    await pressControl('Delete everything');

    expect(listPartyNames(context)).toEqual([]);
  });
});

describe('Appearance', () => {
  it('applies the dark theme', async () => {
    await renderSettings();

    await pressControl(/Appearance/);
    await pressControl(/Dark/, 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#EEF0FA' });
  });
});
