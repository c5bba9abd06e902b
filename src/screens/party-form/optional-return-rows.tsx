import { intersection, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../components/buttons/button';
import { SwitchRow } from '../../components/inputs/switch';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { BottomSheet } from '../../components/overlays/bottom-sheet';
import { SheetMessage } from '../../components/overlays/confirm-sheet';
import { RETURN_TYPE_LABELS, type OptionalReturnType } from '../../domain/returns/return-types';
import type { PartyFieldProps } from './use-party-form';

const OPTIONAL_RETURN_HINTS: Record<OptionalReturnType, string> = {
  IFF: 'Invoice upload within a quarter',
  GSTR4: 'Yearly, for all Composition dealers',
  GSTR9: 'Annual return, required above ₹2 crore',
  GSTR9C: 'Reconciliation, required above ₹5 crore',
  LUT: 'Yearly undertaking for exporters',
};

type OptionalReturnRowProps = PartyFieldProps & { returnType: OptionalReturnType };

export function OptionalReturnRow({ form, returnType }: OptionalReturnRowProps): ReactNode {
  const enabledTypes = useWatch({ control: form.control, name: 'optionalReturnTypes' });
  return (
    <SwitchRow
      title={RETURN_TYPE_LABELS[returnType]}
      subtitle={OPTIONAL_RETURN_HINTS[returnType]}
      isOn={enabledTypes.includes(returnType)}
      onChange={() =>
        form.setValue('optionalReturnTypes', xor(enabledTypes, [returnType]), { shouldDirty: true })
      }
    />
  );
}

function formatReturnTypes(returnTypes: OptionalReturnType[]): string {
  return returnTypes.map((returnType) => RETURN_TYPE_LABELS[returnType]).join(', ');
}

type MoreReturnsRowProps = PartyFieldProps & { returnTypes: OptionalReturnType[] };

export function MoreReturnsRow({ form, returnTypes }: MoreReturnsRowProps): ReactNode {
  const optionalReturnTypes = useWatch({ control: form.control, name: 'optionalReturnTypes' });
  const enabledTypes = intersection(returnTypes, optionalReturnTypes);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title="More returns"
        subtitle={
          enabledTypes.length > 0
            ? `On: ${formatReturnTypes(enabledTypes)}`
            : `Off: ${formatReturnTypes(returnTypes)}`
        }
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title="More returns"
          footer={<Button label="Done" onPress={() => setIsSheetOpen(false)} />}
          onDismiss={() => setIsSheetOpen(false)}
        >
          <SheetMessage>Each switch adds or removes the returns due from today.</SheetMessage>
          <RowCard>
            {returnTypes.map((returnType) => (
              <OptionalReturnRow key={returnType} form={form} returnType={returnType} />
            ))}
          </RowCard>
        </BottomSheet>
      )}
    </>
  );
}
