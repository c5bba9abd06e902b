import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../../components/buttons/text-button';
import { Touchable } from '../../../components/buttons/touchable';
import { AppText } from '../../../components/display/app-text';
import { Icon } from '../../../components/display/icon';
import type { SelectOption, SingleSelectProps } from '../../../components/inputs/single-select';
import { OptionSheet } from '../../../components/overlays/option-sheet';
import {
  listMonths,
  toIsoMonth,
  type IsoDate,
  type IsoMonth,
} from '../../../domain/calendar/dates';
import { formatPeriod } from '../../../domain/formatting/date-formats';
import { getRollingYearEndMonth } from '../../../domain/tasks/expected-tasks';
import { WORKFLOW_STATUS_OPTIONS } from '../../../domain/tasks/task';
import { useColors } from '../../../theme/theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../../theme/tokens';
import type { FilterOptions } from './use-due-date-list';

function listMonthOptions(today: IsoDate): SelectOption<IsoMonth>[] {
  return listMonths(toIsoMonth(today), getRollingYearEndMonth(today)).map((month, index) => ({
    value: month,
    label: index === 0 ? 'This month' : formatPeriod(month),
  }));
}

/** The first option is the default; the chip is filled while another one is selected. */
function DropdownChip<Value>(props: SingleSelectProps<Value>): ReactNode {
  const { label, options, value } = props;
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const isDefault = selectedOption === options[0];
  const foreground = isDefault ? 'text' : 'surface';
  return (
    <>
      <Touchable
        aria-label={`${label}: ${selectedOption?.label}`}
        onPress={() => setIsOpen(true)}
        style={styles.touchTarget}
      >
        <View style={[styles.chip, { backgroundColor: isDefault ? colors.surface : colors.text }]}>
          <AppText weight="medium" color={foreground} style={styles.chipLabel}>
            {selectedOption?.label}
          </AppText>
          <Icon name="chevron-down" color={foreground} size={18} />
        </View>
      </Touchable>
      {isOpen && <OptionSheet {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

type Props = {
  filterOptions: FilterOptions;
  today: IsoDate;
  onChange: (filterOptions: FilterOptions) => void;
  /** Omit this to hide the Select button. */
  onStartSelection?: () => void;
};

export function FilterBar({ filterOptions, today, onChange, onStartSelection }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      <DropdownChip
        label="Due in"
        options={listMonthOptions(today)}
        value={filterOptions.month}
        onChange={(month) => onChange({ ...filterOptions, month })}
      />
      <DropdownChip
        label="Progress"
        options={[{ value: null, label: 'Any progress' }, ...WORKFLOW_STATUS_OPTIONS]}
        value={filterOptions.workflowStatus}
        onChange={(workflowStatus) => onChange({ ...filterOptions, workflowStatus })}
      />
      {onStartSelection && (
        <View style={styles.selectButton}>
          <TextButton label="Select" onPress={onStartSelection} />
        </View>
      )}
    </View>
  );
}

const CHIP_PADDING = 7;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -CHIP_PADDING,
  },
  touchTarget: { minHeight: MIN_TOUCH_TARGET, paddingVertical: CHIP_PADDING },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: CHIP_PADDING,
    borderRadius: radii.full,
  },
  chipLabel: { fontSize: 14 },
  selectButton: { marginLeft: 'auto', paddingRight: 2 },
});
