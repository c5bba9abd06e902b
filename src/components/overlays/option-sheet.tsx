import type { ReactNode } from 'react';

import { RadioRow } from '../inputs/selection-rows';
import type { SingleSelectProps } from '../inputs/single-select';
import { RowCard } from '../layout/card';
import { BottomSheet } from './bottom-sheet';

type Props<Value> = SingleSelectProps<Value> & { onDismiss: () => void };

/** A short list of options, titled `label`. Pressing one calls `onDismiss`, then `onChange`. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onDismiss,
}: Props<Value>): ReactNode {
  return (
    <BottomSheet title={label} onDismiss={onDismiss}>
      <RowCard>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            isChecked={option.value === value}
            onPress={() => {
              onDismiss();
              onChange(option.value);
            }}
          />
        ))}
      </RowCard>
    </BottomSheet>
  );
}
