import { startActivityAsync } from 'expo-intent-launcher';
import {
  AndroidImportance,
  getExactAlarmPermissionsAsync,
  getNotificationChannelsAsync,
  getPermissionsAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createExpoNotificationSettings } from './expo-notification-settings';

jest.mock('expo', () => jest.requireActual('../../test/setup/expo-module-mock'));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.gst' } } }));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
  getExactAlarmPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getNotificationChannelsAsync: jest.fn(async () => []),
}));

function createSettings(platform, manufacturer = 'Google') {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Manufacturer: manufacturer });
  return createExpoNotificationSettings();
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('getStatus', () => {
  it.each([
    [{ granted: true, status: 'granted', canAskAgain: true }, 'GRANTED'],
    [{ granted: true, status: 'denied', canAskAgain: true }, 'DENIED'],
    [{ granted: false, status: 'denied', canAskAgain: true }, 'REQUESTABLE'],
    [{ granted: false, status: 'denied', canAskAgain: false }, 'DENIED'],
  ])('reports %j as %s', async (response, expected) => {
    getPermissionsAsync.mockResolvedValueOnce(response);

    expect((await createSettings(Platform.OS).getStatus()).permission).toBe(expected);
  });

  it('reports a channel with importance NONE as blocked', async () => {
    getNotificationChannelsAsync.mockResolvedValueOnce([
      { id: 'BRIEFINGS', importance: AndroidImportance.LOW },
      { id: 'REMINDERS', importance: AndroidImportance.NONE },
    ]);

    expect((await createSettings('android').getStatus()).blockedChannels).toEqual(['REMINDERS']);
  });

  it('reports a missing exact alarm permission', async () => {
    getExactAlarmPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect((await createSettings('android').getStatus()).isExactAlarmAllowed).toBe(false);
  });
});

describe('openPage', () => {
  it('opens the settings of a channel', async () => {
    await createSettings('android').openPage('REMINDERS');

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
      {
        extra: {
          'android.provider.extra.APP_PACKAGE': 'com.example.gst',
          'android.provider.extra.CHANNEL_ID': 'REMINDERS',
        },
      },
    );
  });

  it.each([
    ['Xiaomi', 'com.miui.securitycenter'],
    ['vivo', 'com.vivo.permissionmanager'],
    ['OPPO', 'com.coloros.safecenter'],
    ['realme', 'com.coloros.safecenter'],
  ])('opens the autostart activity of %s', async (manufacturer, packageName) => {
    await createSettings('android', manufacturer).openPage('BATTERY');

    expect(startActivityAsync.mock.lastCall[1].packageName).toBe(packageName);
  });

  it('opens the app settings when the activity is missing', async () => {
    startActivityAsync.mockRejectedValueOnce(new Error('ActivityNotFoundException'));

    await createSettings('android', 'Xiaomi').openPage('BATTERY');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the app settings on iOS', async () => {
    await createSettings('ios').openPage('NOTIFICATIONS');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
