import { screen } from '@testing-library/react-native';

import { addParty, COMPOSITION, createTestContext } from '../../../test/factories';
import { insertNumberedParties } from '../../../test/numbered-parties';
import { pressControl, renderApp } from '../../../test/render-app';

async function renderRegister() {
  const context = await createTestContext('2027-05-20T10:00');
  addParty(context);
  addParty(context, { name: 'Leh Stores', ...COMPOSITION });
  await renderApp(context, '/register');
  return context;
}

describe('RegisterScreen', () => {
  it('opens the task of a cell', async () => {
    await renderRegister();

    await pressControl('Ajanta Hardware, Apr 2027: Due today');

    expect(screen.getByText('Summary return for April 2027')).toBeOnTheScreen();
  });

  it('shows the parties of the chosen return', async () => {
    await renderRegister();

    await pressControl('CMP-08', 'radio');

    expect(
      screen.getByRole('button', { name: 'Leh Stores, Apr–Jun 2027: Pending' }),
    ).toBeOnTheScreen();
  });

  it('leads from an empty year back to the current one', async () => {
    await renderRegister();
    await pressControl('Previous year');

    await pressControl('Go to FY 2027-28');

    expect(screen.getByText('Ajanta Hardware')).toBeOnTheScreen();
  });

  it('exports the register that is shown', async () => {
    const context = await renderRegister();
    await pressControl('CMP-08', 'radio');

    await pressControl('Export to Excel');

    expect(context.fileStore.sharedFiles[0].name).toBe('gst-register-cmp-08-fy-2027-28.xlsx');
  });

  it('mounts at most 60 rows at 10,000 parties', async () => {
    const context = await createTestContext('2027-05-05T10:00');
    insertNumberedParties(context, 10_000);

    await renderApp(context, '/register');

    expect(screen.getAllByRole('button', { name: /Apr 2027/ }).length).toBeLessThanOrEqual(60);
  });
});
