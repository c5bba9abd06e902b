import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SelectField } from '../../components/inputs/select-field';
import { OptionSheet } from '../../components/overlays/option-sheet';
import { formatPeriod } from '../../domain/formatting/date-formats';
import type { ExtensionValues } from '../../domain/returns/extensions';
import {
  RETURN_TYPE_DESCRIPTIONS,
  RETURN_TYPE_LABELS,
  RETURN_TYPES,
  type GstReturnType,
} from '../../domain/returns/return-types';
import { listStatutoryDueDates } from '../../domain/returns/statutory-dates';
import { PeriodPickerSheet } from './period-picker-sheet';
import { spacing } from '../../theme/tokens';

const MIN_TYPE_FIELD_WIDTH = 130;
const MIN_PERIOD_FIELD_WIDTH = 170;

const RETURN_TYPE_OPTIONS = RETURN_TYPES.map((value) => ({
  value,
  label: RETURN_TYPE_LABELS[value],
  description: RETURN_TYPE_DESCRIPTIONS[value],
}));

export function ReturnFields({ control }: { control: Control<ExtensionValues> }): ReactNode {
  const [openPicker, setOpenPicker] = useState<'RETURN_TYPE' | 'PERIOD' | null>(null);
  const { field: typeField } = useController({ control, name: 'returnType' });
  const { field: periodField, fieldState } = useController({ control, name: 'periodLabel' });
  const periodLabel = periodField.value;
  const { fontScale } = useWindowDimensions();

  function changeReturnType(returnType: GstReturnType): void {
    const isPeriodValid = listStatutoryDueDates({ returnType, periodLabel }).length > 0;
    if (!isPeriodValid) periodField.onChange('');
    typeField.onChange(returnType);
  }

  return (
    <View style={styles.row}>
      <View style={[styles.field, { width: MIN_TYPE_FIELD_WIDTH * fontScale }]}>
        <SelectField
          label="Return"
          valueText={RETURN_TYPE_LABELS[typeField.value]}
          onPress={() => setOpenPicker('RETURN_TYPE')}
        />
      </View>
      <View style={[styles.field, { width: MIN_PERIOD_FIELD_WIDTH * fontScale }]}>
        <SelectField
          label="Period"
          valueText={periodLabel === '' ? undefined : formatPeriod(periodLabel)}
          error={fieldState.error?.message}
          onPress={() => setOpenPicker('PERIOD')}
        />
      </View>
      {openPicker === 'RETURN_TYPE' && (
        <OptionSheet
          label="Choose a return"
          options={RETURN_TYPE_OPTIONS}
          value={typeField.value}
          onChange={changeReturnType}
          onDismiss={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'PERIOD' && (
        <PeriodPickerSheet
          returnType={typeField.value}
          selectedLabel={periodLabel}
          onChange={periodField.onChange}
          onDismiss={() => setOpenPicker(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
