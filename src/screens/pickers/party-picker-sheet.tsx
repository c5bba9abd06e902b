import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Button } from '../../components/buttons/button';
import { Chip } from '../../components/display/chip';
import { CheckboxRow, RadioRow } from '../../components/inputs/selection-rows';
import { SheetActions } from '../../components/overlays/confirm-sheet';
import { PartyCaption } from '../../components/parties/party-caption';
import { formatPartyCount } from '../../domain/formatting/text-formats';
import { usePartySearch } from '../../query-hooks/parties';
import { useToday } from '../../query-hooks/today';
import { SearchListSheet } from './search-list-sheet';

type PartyListSheetProps = {
  title: string;
  footer: ReactNode;
  Row: typeof RadioRow | typeof CheckboxRow;
  selectedIds: (string | null)[];
  onPressParty: (partyId: string) => void;
  onDismiss: () => void;
};

function PartyListSheet({
  Row,
  selectedIds,
  onPressParty,
  ...sheetProps
}: PartyListSheetProps): ReactNode {
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const { rows, loadNextPage } = usePartySearch(searchText);
  return (
    <SearchListSheet
      {...sheetProps}
      searchPlaceholder="Search name or GSTIN"
      items={rows}
      getKey={(party) => party.id}
      renderRow={({ id, name, gstin, active, filingProfiles }) => (
        <Row
          title={name}
          subtitle={
            <PartyCaption
              filingProfiles={filingProfiles}
              today={today}
              text={gstin ?? 'No GSTIN'}
            />
          }
          trailing={!active && <Chip label="Inactive" />}
          isChecked={selectedIds.includes(id)}
          onPress={() => onPressParty(id)}
        />
      )}
      emptyMessage={
        searchText === ''
          ? 'Add a party on the Parties tab first.'
          : 'Try a shorter part of the name or GSTIN.'
      }
      onSearch={setSearchText}
      onEndReached={loadNextPage}
    />
  );
}

type PartyPickerSheetProps = {
  partyId: string | null;
  /** Adds a "None" button, which passes `null` to `onChange`. */
  hasNoneOption?: boolean;
  onChange: (partyId: string | null) => void;
  onDismiss: () => void;
};

/** Pressing a party calls `onDismiss`, then `onChange`. */
export function PartyPickerSheet({
  partyId,
  hasNoneOption = false,
  onChange,
  onDismiss,
}: PartyPickerSheetProps): ReactNode {
  function selectParty(selectedId: string | null): void {
    onDismiss();
    onChange(selectedId);
  }

  return (
    <PartyListSheet
      title="Choose a party"
      Row={RadioRow}
      selectedIds={[partyId]}
      onPressParty={selectParty}
      onDismiss={onDismiss}
      footer={
        hasNoneOption && <Button variant="tonal" label="None" onPress={() => selectParty(null)} />
      }
    />
  );
}

type MultiPartyPickerSheetProps = {
  partyIds: string[];
  onChange: (partyIds: string[]) => void;
  onDismiss: () => void;
};

/** Confirming the selection calls `onDismiss`, then `onChange`. */
export function MultiPartyPickerSheet({
  partyIds,
  onChange,
  onDismiss,
}: MultiPartyPickerSheetProps): ReactNode {
  const [selectedIds, setSelectedIds] = useState(partyIds);
  return (
    <PartyListSheet
      title="Choose parties"
      Row={CheckboxRow}
      selectedIds={selectedIds}
      onPressParty={(partyId) => setSelectedIds((ids) => xor(ids, [partyId]))}
      onDismiss={onDismiss}
      footer={
        <SheetActions
          confirmLabel={`Choose ${formatPartyCount(selectedIds.length)}`}
          onConfirm={() => {
            onDismiss();
            onChange(selectedIds);
          }}
          onDismiss={onDismiss}
        />
      }
    />
  );
}
