import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { addParty, createTestContext } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/render-app';

/** Opens Settings while each statement that contains `sqlFragment` throws. */
async function renderWithFailingStatement(sqlFragment) {
  const context = await createTestContext();
  addParty(context);
  context.sqlite.onStatement = (sql) => {
    if (sql.includes(sqlFragment)) throw new Error('disk I/O error');
  };
  await renderApp(context, '/settings');
  return context;
}

async function createNewerDatabaseContext() {
  const context = await createTestContext();
  context.sqlite.runStatement("insert into __drizzle_migrations values (2, 'unknown', 1)", []);
  return context;
}

describe('a database that fails to open', () => {
  it('shows the error', async () => {
    await renderWithFailingStatement('journal_mode');

    expect(screen.getByText('Could not open your records')).toBeOnTheScreen();
    expect(screen.getByText('disk I/O error')).toBeOnTheScreen();
  });

  it('opens after a successful retry', async () => {
    const context = await renderWithFailingStatement('journal_mode');
    context.sqlite.onStatement = noop;

    await pressControl('Try again');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('a database from a newer version', () => {
  it('asks for an update', async () => {
    await renderApp(await createNewerDatabaseContext());

    expect(screen.getByText('Update the app to continue')).toBeOnTheScreen();
  });

  it('is not written to', async () => {
    const context = await createNewerDatabaseContext();
    context.sqlite.onStatement = jest.fn();

    await renderApp(context);

    expect(context.sqlite.onStatement).not.toHaveBeenCalledWith(
      expect.stringMatching(/^\s*(insert|update|delete|create|alter|drop)/i),
    );
  });
});

describe('an unexpected error', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(noop));
  afterEach(() => console.error.mockRestore());

  it('shows the error screen', async () => {
    await renderWithFailingStatement('count(*) from "extensions"');

    await pressControl(/Delete all data/);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('leaves the failing screen on retry', async () => {
    const context = await createTestContext();
    jest.spyOn(context.fileStore.snapshotDirectory, 'listFileNames').mockImplementation(() => {
      throw new Error('EACCES');
    });
    await renderApp(context, '/settings');
    await pressControl(/Restore points/);

    await pressControl('Try again');

    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });
});

describe('an unknown link', () => {
  it('leads to the Dashboard', async () => {
    await renderApp(await createTestContext(), '/unknown/path');

    await pressControl('Go to Dashboard');

    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });
});
