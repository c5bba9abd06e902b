import '@expo/metro-runtime';

import { randomUUID } from 'expo-crypto';

import { expoFileStore } from './src/adapters/expo-file-store';
import { openExpoSqliteConnection } from './src/adapters/expo-sqlite-connection';
import { NativeDateTimePicker } from './src/adapters/native-date-time-picker';
import { nativeLinkOpener } from './src/adapters/native-link-opener';
import { systemClock } from './src/adapters/system-clock';
import { registerApp } from './src/register-app';

registerApp({
  openSqliteConnection: openExpoSqliteConnection,
  clock: systemClock,
  generateId: randomUUID,
  fileStore: expoFileStore,
  linkOpener: nativeLinkOpener,
  DateTimePicker: NativeDateTimePicker,
});
