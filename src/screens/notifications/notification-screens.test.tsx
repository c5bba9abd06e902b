import { screen } from '@testing-library/react-native';

import { addParty, createTestContext } from '../../../test/factories';
import {
  deliverUntil,
  getFireTimes,
  listPendingRequests,
} from '../../../test/notification-factories';
import { pressControl, renderApp, resumeApp } from '../../../test/render-app';
import { getSettings, saveSettings } from '../../services/settings';

const INEXACT_ANDROID = { platform: 'android', isExactAlarmAllowed: false };

let context;

beforeEach(async () => {
  context = await createTestContext('2027-05-05T10:00');
});

describe('onboarding', () => {
  beforeEach(() => {
    saveSettings(context, { hasCompletedOnboarding: false });
    context.notificationSettings.permission = 'REQUESTABLE';
  });

  it('requests exact alarms after notifications on Android', async () => {
    Object.assign(context.notificationSettings, INEXACT_ANDROID);
    await renderApp(context);

    await pressControl('Allow notifications');
    await pressControl('Turn on exact timing');

    expect(await context.notificationSettings.getStatus()).toMatchObject({
      permission: 'GRANTED',
      isExactAlarmAllowed: true,
    });
  });

  it('leads to the "Alerts are off" banner after a denial', async () => {
    context.notificationSettings.promptResult = 'DENIED';
    await renderApp(context);

    await pressControl('Allow notifications');

    expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  });

  it('is stored as completed when skipped', async () => {
    await renderApp(context);

    await pressControl('Not now');

    expect(getSettings(context).hasCompletedOnboarding).toBe(true);
  });

  it('ends even when the settings cannot be written', async () => {
    await renderApp(context);
    context.sqlite.failWrites();

    await pressControl('Not now');
    await resumeApp();

    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });
});

describe('"Alerts are off" banner', () => {
  it('offers exact alarms after the permission is granted', async () => {
    Object.assign(context.notificationSettings, INEXACT_ANDROID, { permission: 'REQUESTABLE' });
    await renderApp(context);

    await pressControl(/Turn on/);

    expect(screen.getByRole('button', { name: /Exact timing/ })).toBeOnTheScreen();
  });
});

describe('alert offer', () => {
  beforeEach(async () => {
    saveSettings(context, { hasAnsweredAlertOffer: false });
    addParty(context);
    await renderApp(context);
  });

  it('adds briefings around a due date when accepted', async () => {
    await pressControl('Turn both on');

    expect(getFireTimes(deliverUntil(context, '2027-05-13', 'BRIEFING'))).toEqual([
      '2027-05-08T09:00',
      '2027-05-11T09:00',
      '2027-05-12T09:00',
    ]);
  });

  it('disappears when dismissed', async () => {
    await pressControl('Dismiss: Want an early warning too?');

    expect(screen.queryByText('Want an early warning too?')).not.toBeOnTheScreen();
  });
});

describe('alert settings', () => {
  beforeEach(async () => {
    addParty(context);
    await renderApp(context, '/settings');
  });

  it('cancels the briefings when they are switched off', async () => {
    await pressControl(/Morning briefing/, 'switch');

    expect(await listPendingRequests(context, 'BRIEFING')).toEqual([]);
  });

  it('shows an early warning as the next briefing', async () => {
    await pressControl(/Early warning/);
    await pressControl(/1 day before/, 'radio');

    expect(screen.getByText('Next briefing: Mon, 10 May, 9:00 am')).toBeOnTheScreen();
  });
});

describe('notification diagnostics', () => {
  it('reschedules the briefings as exact alarms once those are allowed', async () => {
    Object.assign(context.notificationSettings, INEXACT_ANDROID);
    addParty(context);
    await renderApp(context, '/notification-diagnostics');

    await pressControl(/Exact timing/);

    expect(deliverUntil(context, '2027-05-11T09:00', 'BRIEFING')).toHaveLength(1);
  });

  it.each([
    [/Notifications/, 'NOTIFICATIONS', { permission: 'DENIED' }],
    [/Reminders/, 'REMINDERS', { blockedChannels: ['REMINDERS'] }],
    [/Battery saver on Vivo/, 'BATTERY', { androidVendor: 'VIVO' }],
  ])('on the row %s opens the %s page', async (buttonName, expectedPage, overrides) => {
    Object.assign(context.notificationSettings, { platform: 'android' }, overrides);
    await renderApp(context, '/notification-diagnostics');

    await pressControl(buttonName);

    expect(context.notificationSettings.openedPages).toEqual([expectedPage]);
  });

  it('sends a test notification after 10 seconds', async () => {
    await renderApp(context, '/settings');
    await pressControl(/Alert check/);

    await pressControl('Send a test alert');

    expect(deliverUntil(context, '2027-05-05T10:00:10', 'TEST')).toHaveLength(1);
  });
});
