import CommunityDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Card } from '../components/layout/card';
import { ConfirmSheet } from '../components/overlays/confirm-sheet';
import type { DateTimePickerComponent, DateTimePickerProps } from '../ports/date-time-picker';

function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent((): void =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, selectedValue) => onConfirm(selectedValue),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({
  title,
  value,
  onConfirm,
  onDismiss,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  const theme = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <ConfirmSheet
      title={title}
      confirmLabel="Done"
      onConfirm={() => onConfirm(selectedValue)}
      onDismiss={onDismiss}
    >
      <Card style={styles.card}>
        <CommunityDateTimePicker
          {...pickerProps}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={theme.dark ? 'dark' : 'light'}
          accentColor={theme.colors.primary}
          value={selectedValue}
          onValueChange={(_event, newValue) => setSelectedValue(newValue)}
        />
      </Card>
    </ConfirmSheet>
  );
}

export const NativeDateTimePicker: DateTimePickerComponent =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});
