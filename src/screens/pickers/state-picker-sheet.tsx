import { sortBy, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { CheckboxRow, RadioRow } from '../../components/inputs/selection-rows';
import { SheetActions } from '../../components/overlays/confirm-sheet';
import { formatCount } from '../../domain/formatting/text-formats';
import { STATES, type State, type StateCode } from '../../domain/parties/states';
import { SearchListSheet } from './search-list-sheet';

function searchStates(searchText: string): State[] {
  const lowerCaseText = searchText.trim().toLowerCase();
  const matchingStates = STATES.filter(
    ({ code, name, isLegacy }) =>
      !isLegacy && `${code} ${name.toLowerCase()}`.includes(lowerCaseText),
  );
  return sortBy(matchingStates, ['name']);
}

type StateListSheetProps = {
  title: string;
  footer?: ReactNode;
  renderRow: (state: State) => ReactNode;
  onDismiss: () => void;
};

function StateListSheet(props: StateListSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  return (
    <SearchListSheet
      {...props}
      searchPlaceholder="Search state or code"
      items={searchStates(searchText)}
      getKey={(state) => state.code}
      emptyMessage="Check the spelling, or type the first two digits of the GSTIN."
      onSearch={setSearchText}
    />
  );
}

type StatePickerSheetProps = {
  stateCode: StateCode | null;
  /** While a state is selected, adds a button that passes `null` to `onChange`. */
  isClearable: boolean;
  onChange: (stateCode: StateCode | null) => void;
  onDismiss: () => void;
};

/** Pressing a state calls `onDismiss`, then `onChange`. */
export function StatePickerSheet({
  stateCode,
  isClearable,
  onChange,
  onDismiss,
}: StatePickerSheetProps): ReactNode {
  function selectState(selectedCode: StateCode | null): void {
    onDismiss();
    onChange(selectedCode);
  }

  return (
    <StateListSheet
      title="Choose a state"
      onDismiss={onDismiss}
      renderRow={({ code, name }) => (
        <RadioRow title={name} isChecked={code === stateCode} onPress={() => selectState(code)} />
      )}
      footer={
        isClearable &&
        stateCode !== null && (
          <Button variant="tonal" label="Clear state" onPress={() => selectState(null)} />
        )
      }
    />
  );
}

type MultiStatePickerSheetProps = {
  stateCodes: StateCode[];
  onChange: (stateCodes: StateCode[]) => void;
  onDismiss: () => void;
};

/** Confirming the selection calls `onDismiss`, then `onChange`. */
export function MultiStatePickerSheet({
  stateCodes,
  onChange,
  onDismiss,
}: MultiStatePickerSheetProps): ReactNode {
  const [selectedCodes, setSelectedCodes] = useState(stateCodes);
  return (
    <StateListSheet
      title="Choose states"
      onDismiss={onDismiss}
      renderRow={({ code, name }) => (
        <CheckboxRow
          title={name}
          isChecked={selectedCodes.includes(code)}
          onPress={() => setSelectedCodes((codes) => xor(codes, [code]))}
        />
      )}
      footer={
        <SheetActions
          confirmLabel={`Choose ${formatCount(selectedCodes.length, 'state')}`}
          onConfirm={() => {
            onDismiss();
            onChange(selectedCodes);
          }}
          onDismiss={onDismiss}
        />
      }
    />
  );
}
