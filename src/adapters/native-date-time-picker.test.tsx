import CommunityDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { flushUpdates, pressControl } from '../../test/render-app';
import { AppThemeProvider } from '../theme/app-theme-provider';
import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 9, 20);
const SELECTED_DATE = new Date(2027, 9, 25);

const androidDriver = {
  getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
  confirmValue: (value) => androidDriver.getProps().onValueChange({}, value),
  cancelSelection: () => androidDriver.getProps().onDismiss(),
};

const iosDriver = {
  getProps: () => CommunityDateTimePicker.mock.lastCall[0],
  async confirmValue(value) {
    await act(() => iosDriver.getProps().onValueChange({}, value));
    await pressControl('Done');
  },
  cancelSelection: () => pressControl('Cancel'),
};

const driver = Platform.select({ android: androidDriver, ios: iosDriver });

async function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  await renderRouter({
    index: () => (
      <GestureHandlerRootView>
        <AppThemeProvider appearance="LIGHT">
          <NativeDateTimePicker
            {...callbacks}
            mode="date"
            title="Reminder date"
            value={INITIAL_DATE}
            minimumDate={INITIAL_DATE}
          />
        </AppThemeProvider>
      </GestureHandlerRootView>
    ),
  });
  await flushUpdates();
  return callbacks;
}

describe('NativeDateTimePicker', () => {
  it('passes its props to the native picker', async () => {
    await renderPicker();

    expect(driver.getProps()).toMatchObject({
      mode: 'date',
      value: INITIAL_DATE,
      minimumDate: INITIAL_DATE,
    });
  });

  it('calls onConfirm once with the confirmed value', async () => {
    const { onConfirm } = await renderPicker();

    await driver.confirmValue(SELECTED_DATE);

    expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it('calls onDismiss when the user cancels', async () => {
    const { onDismiss } = await renderPicker();

    await driver.cancelSelection();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
