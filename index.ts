import '@expo/metro-runtime';

import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { registerBackgroundJob } from './src/adapters/expo-background-job';
import { expoFileStore } from './src/adapters/expo-file-store';
import { expoNotificationScheduler } from './src/adapters/expo-notification-scheduler';
import { createExpoNotificationSettings } from './src/adapters/expo-notification-settings';
import { openExpoSqliteConnection } from './src/adapters/expo-sqlite-connection';
import { NativeDateTimePicker } from './src/adapters/native-date-time-picker';
import { nativeLinkOpener } from './src/adapters/native-link-opener';
import { systemClock } from './src/adapters/system-clock';
import type { AppDependencies } from './src/ports/dependencies';
import { registerApp } from './src/register-app';
import { runBackgroundMaintenance } from './src/services/maintenance';

const dependencies: AppDependencies = {
  openSqliteConnection: openExpoSqliteConnection,
  clock: systemClock,
  generateId: randomUUID,
  fileStore: expoFileStore,
  linkOpener: nativeLinkOpener,
  notificationScheduler: expoNotificationScheduler,
  notificationSettings: createExpoNotificationSettings(),
  DateTimePicker: NativeDateTimePicker,
  setNativeColorScheme: Appearance.setColorScheme,
};

void registerBackgroundJob(() => runBackgroundMaintenance(dependencies));
registerApp(dependencies);
