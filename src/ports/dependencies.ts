import type { Clock } from './clock';
import type { DateTimePickerComponent } from './date-time-picker';
import type { FileStore } from './file-store';
import type { LinkOpener } from './link-opener';
import type { NotificationScheduler } from './notification-scheduler';
import type { NotificationSettings } from './notification-settings';
import type { SqliteConnection } from './sqlite-connection';

/** The device capabilities that services use. */
export type ServiceDependencies = {
  openSqliteConnection: () => SqliteConnection;
  clock: Clock;
  generateId: () => string;
  fileStore: FileStore;
  linkOpener: LinkOpener;
  notificationScheduler: NotificationScheduler;
  notificationSettings: NotificationSettings;
};

/** Everything that an entry point passes to `registerApp`. */
export type AppDependencies = ServiceDependencies & {
  DateTimePicker: DateTimePickerComponent;
  /** Sets the color scheme of native views, such as the pickers and the keyboard. */
  setNativeColorScheme: (colorScheme: 'auto' | 'light' | 'dark') => void;
};
