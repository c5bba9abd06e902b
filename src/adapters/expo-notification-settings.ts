import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import {
  ActivityAction,
  startActivityAsync,
  type IntentLauncherParams,
} from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { findAndroidVendor, type AndroidVendor } from '../domain/notifications/android-vendors';
import type { NotificationPermission } from '../domain/notifications/notification-status';
import type { NotificationSettings, SystemSettingsPage } from '../ports/notification-settings';
import { createChannels, listBlockedChannels } from './expo-notification-channels';

const MAIN_ACTION = 'android.intent.action.MAIN';
const APP_PACKAGE_EXTRA = 'android.provider.extra.APP_PACKAGE';
const CHANNEL_ID_EXTRA = 'android.provider.extra.CHANNEL_ID';

const COLOR_OS_AUTOSTART_ACTIVITY: IntentLauncherParams = {
  packageName: 'com.coloros.safecenter',
  className: 'com.coloros.safecenter.permission.startup.StartupAppListActivity',
};

/** Other vendors have the battery setting on the app's details page. */
const AUTOSTART_ACTIVITIES: Partial<Record<AndroidVendor, IntentLauncherParams>> = {
  XIAOMI: {
    packageName: 'com.miui.securitycenter',
    className: 'com.miui.permcenter.autostart.AutoStartManagementActivity',
  },
  VIVO: {
    packageName: 'com.vivo.permissionmanager',
    className: 'com.vivo.permissionmanager.activity.BgStartUpManagerActivity',
  },
  OPPO: COLOR_OS_AUTOSTART_ACTIVITY,
  REALME: COLOR_OS_AUTOSTART_ACTIVITY,
};

type Intent = { action: string; parameters: IntentLauncherParams };

/** Returns `null` when the app's details page is the closest match for `page`. */
function findAndroidIntent(page: SystemSettingsPage, vendor: AndroidVendor | null): Intent | null {
  if (page === 'APP_DETAILS') return null;
  if (page === 'BATTERY') {
    const activity = vendor && AUTOSTART_ACTIVITIES[vendor];
    return activity ? { action: MAIN_ACTION, parameters: activity } : null;
  }

  // In Expo Go the configured package is not the one that is running.
  const packageName = Constants.expoConfig?.android?.package;
  if (!packageName || isRunningInExpoGo()) return null;
  const extra = { [APP_PACKAGE_EXTRA]: packageName };
  if (page === 'NOTIFICATIONS') {
    return { action: ActivityAction.APP_NOTIFICATION_SETTINGS, parameters: { extra } };
  }
  return {
    action: ActivityAction.CHANNEL_NOTIFICATION_SETTINGS,
    parameters: { extra: { ...extra, [CHANNEL_ID_EXTRA]: page } },
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
  // On Android, `granted` ignores the app's main notification switch, which `status` reflects.
  if (granted) return status === Notifications.PermissionStatus.DENIED ? 'DENIED' : 'GRANTED';
  return canAskAgain ? 'REQUESTABLE' : 'DENIED';
}

export function createExpoNotificationSettings(): NotificationSettings {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const androidVendor =
    Platform.OS === 'android' ? findAndroidVendor(Platform.constants.Manufacturer) : null;

  return {
    platform,
    androidVendor,

    getStatus: async () => ({
      permission: await getPermission(),
      blockedChannels: await listBlockedChannels(),
      isExactAlarmAllowed: (await Notifications.getExactAlarmPermissionsAsync()).granted,
    }),

    async requestPermission() {
      await createChannels();
      await Notifications.requestPermissionsAsync();
    },

    async requestExactAlarmPermission() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },

    async openPage(page) {
      const intent = platform === 'android' ? findAndroidIntent(page, androidVendor) : null;
      if (!intent) return Linking.openSettings();
      // A vendor's activity is missing or private on some system versions.
      await startActivityAsync(intent.action, intent.parameters).catch(() =>
        Linking.openSettings(),
      );
    },
  };
}
