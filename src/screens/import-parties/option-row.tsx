import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/display/app-text';
import type { SingleSelectProps } from '../../components/inputs/single-select';
import { ListRow } from '../../components/layout/list-row';
import { OptionSheet } from '../../components/overlays/option-sheet';

type Props<Value> = SingleSelectProps<Value> & { subtitle?: string };

/** A row that shows the selected option and opens the list of options. */
export function OptionRow<Value>({ subtitle, ...selectProps }: Props<Value>): ReactNode {
  const { label, options, value } = selectProps;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const description = selectedOption?.description !== undefined && (
    <AppText variant="caption" color="secondaryText" numberOfLines={1}>
      {selectedOption.description}
    </AppText>
  );
  return (
    <>
      <ListRow
        title={label}
        subtitle={subtitle ?? description}
        trailing={
          <AppText
            variant="caption"
            weight="semibold"
            color={value === undefined ? 'secondaryText' : 'primary'}
            numberOfLines={2}
            style={styles.value}
          >
            {selectedOption?.label}
          </AppText>
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...selectProps} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '34%', textAlign: 'right' },
});
