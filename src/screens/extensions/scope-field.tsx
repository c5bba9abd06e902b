import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { SegmentedControl } from '../../components/inputs/segmented-control';
import { SelectField } from '../../components/inputs/select-field';
import type { SelectOption } from '../../components/inputs/single-select';
import { Section } from '../../components/layout/section-header';
import { formatExtensionScope } from '../../domain/formatting/return-formats';
import {
  isScopeEmpty,
  type ExtensionScope,
  type ExtensionValues,
} from '../../domain/returns/extensions';
import { MultiPartyPickerSheet } from '../pickers/party-picker-sheet';
import { MultiStatePickerSheet } from '../pickers/state-picker-sheet';

type ScopeKind = ExtensionScope['kind'];

const KIND_OPTIONS: SelectOption<ScopeKind>[] = [
  { value: 'ALL', label: 'Everyone' },
  { value: 'STATES', label: 'By state' },
  { value: 'PARTIES', label: 'By party' },
];

const INITIAL_SCOPES: Record<ScopeKind, ExtensionScope> = {
  ALL: { kind: 'ALL' },
  STATES: { kind: 'STATES', stateCodes: [] },
  PARTIES: { kind: 'PARTIES', partyIds: [] },
};

export function ScopeField({ control }: { control: Control<ExtensionValues> }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'scope' });
  const scope = field.value;
  const [previousScopes, setPreviousScopes] = useState(INITIAL_SCOPES);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  /** Returning to a kind restores its selection. */
  function changeKind(kind: ScopeKind): void {
    const scopes = { ...previousScopes, [scope.kind]: scope };
    setPreviousScopes(scopes);
    field.onChange(scopes[kind]);
  }

  return (
    <>
      <Section title="Applies to">
        <SegmentedControl
          label="Applies to"
          options={KIND_OPTIONS}
          value={scope.kind}
          onChange={changeKind}
        />
      </Section>
      {scope.kind !== 'ALL' && (
        <SelectField
          label={scope.kind === 'STATES' ? 'States' : 'Parties'}
          valueText={isScopeEmpty(scope) ? undefined : formatExtensionScope(scope)}
          error={fieldState.error?.message}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && scope.kind === 'STATES' && (
        <MultiStatePickerSheet
          stateCodes={scope.stateCodes}
          onChange={(stateCodes) => field.onChange({ ...scope, stateCodes })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      {isPickerOpen && scope.kind === 'PARTIES' && (
        <MultiPartyPickerSheet
          partyIds={scope.partyIds}
          onChange={(partyIds) => field.onChange({ ...scope, partyIds })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
