import { noop } from 'es-toolkit';

import { FakeDateTimePicker } from './fake-date-time-picker';

/** The members of `AppDependencies` that only components use. */
export const fakeUiDependencies = {
  DateTimePicker: FakeDateTimePicker,
  setNativeColorScheme: noop,
};
