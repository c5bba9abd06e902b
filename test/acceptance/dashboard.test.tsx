import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { insertParties } from '../../src/database/party-queries';
import { saveSettings } from '../../src/services/settings';
import { addParty, buildParty, createTestContext, listFormattedTasks } from '../factories';
import { advanceTimers, pressControl, renderApp } from '../render-app';

describe('a fresh install', () => {
  it.each(['No parties yet', '0 of 0'])('check 1: shows "%s"', async (expectedText) => {
    const context = await createTestContext();
    saveSettings(context, { hasCompletedOnboarding: false });
    context.notificationSettings.permission = 'REQUESTABLE';
    await renderApp(context);

    await pressControl('Allow notifications');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a task due today', () => {
  async function renderDueDay() {
    const context = await createTestContext('2027-05-11T10:00');
    addParty(context);
    await renderApp(context);
  }

  async function completeDueTask() {
    await pressControl('Mark GSTR-1 for Apr 2027 done', 'checkbox');
  }

  it('check 5: makes the siren pulse', async () => {
    await renderDueDay();
    const initialStyle = getAnimatedStyle(screen.getByTestId('siren-halo'));

    await advanceTimers(200);

    expect(getAnimatedStyle(screen.getByTestId('siren-halo'))).not.toEqual(initialStyle);
  });

  it('check 5: leaves the tree when done', async () => {
    await renderDueDay();

    await completeDueTask();

    expect(screen.queryByRole('checkbox', { name: 'Mark GSTR-1 for Apr 2027 done' })).toBeNull();
  });

  it('check 5: appears in History when done', async () => {
    await renderDueDay();

    await completeDueTask();
    await pressControl('History', 'tab');

    expect(screen.getByText('GSTR-1 · Apr 2027 · 10:00 am')).toBeOnTheScreen();
  });

  it('check 5: raises the meter when done', async () => {
    await renderDueDay();

    await completeDueTask();

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('check 5: stops the siren when done', async () => {
    await renderDueDay();

    await completeDueTask();

    expect(screen.queryByTestId('siren-halo')).toBeNull();
  });
});

describe('renewal when lastGenerationMonth is last month', () => {
  const activeParty = buildParty('2027-04-25T10:00');
  const inactiveParty = { ...buildParty('2027-04-25T10:00', { active: false }), id: 'party-2' };

  async function launchInMay() {
    const context = await createTestContext('2027-05-05T10:00');
    insertParties(context.database, [activeParty, inactiveParty]);
    saveSettings(context, { lastGenerationMonth: '2027-04' });
    await renderApp(context);
    return context;
  }

  it('check 7: creates this month’s tasks for the active party', async () => {
    const context = await launchInMay();

    expect(listFormattedTasks(context, activeParty).slice(0, 2)).toEqual([
      '2027-05-11 GSTR1 2027-04',
      '2027-05-20 GSTR3B 2027-04',
    ]);
  });

  it('check 7: creates no task for the inactive party', async () => {
    const context = await launchInMay();

    expect(listFormattedTasks(context, inactiveParty)).toEqual([]);
  });

  it('check 7: creates no duplicate on the next launch', async () => {
    const context = await launchInMay();
    await screen.unmount();

    await renderApp(context);

    expect(listFormattedTasks(context, activeParty)).toHaveLength(24);
  });
});

describe('notifications denied', () => {
  async function renderWithoutPermission() {
    const context = await createTestContext('2027-05-11T10:00');
    context.notificationSettings.permission = 'DENIED';
    addParty(context);
    await renderApp(context);
  }

  it('check 10: shows the "Alerts are off" banner', async () => {
    await renderWithoutPermission();

    expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  });

  it('check 10: shows the toast of Force Check', async () => {
    await renderWithoutPermission();

    await pressControl('Force Check');

    expect(screen.getByText('Alerts refreshed: 1 due today')).toBeOnTheScreen();
  });
});
