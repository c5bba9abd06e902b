import { screen } from '@testing-library/react-native';

import { addParty, createTestContext } from '../../../test/factories';
import { pressControl, renderApp } from '../../../test/render-app';

async function renderDashboard30DaysAfterChange() {
  const context = await createTestContext('2027-05-01T10:00');
  addParty(context);
  context.clock.setNow('2027-05-31T10:00');
  await renderApp(context);
}

describe('BackupPrompt', () => {
  it('appears on the Dashboard 30 days after an unexported change', async () => {
    await renderDashboard30DaysAfterChange();

    expect(screen.getByText('Time for a backup')).toBeOnTheScreen();
  });

  it('disappears when dismissed', async () => {
    await renderDashboard30DaysAfterChange();

    await pressControl('Dismiss: Time for a backup');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  it('disappears after an export', async () => {
    await renderDashboard30DaysAfterChange();

    await pressControl(/Export backup/);
    await pressControl(/Save to a folder/);

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});
