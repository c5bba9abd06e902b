import { without } from 'es-toolkit';
import type { ReactNode } from 'react';

import { RowCard } from '../../components/layout/card';
import type { FilingScheme } from '../../domain/parties/filing-profiles';
import { listAvailableOptionalReturns } from '../../domain/parties/optional-returns';
import type { ReturnKey } from '../../domain/tasks/task';
import type { SavePartyInput } from '../../services/parties/save-party';
import { ActiveRow } from './active-row';
import { BacklogRow } from './backlog-row';
import { MoreReturnsRow, OptionalReturnRow } from './optional-return-rows';
import { QuarterlyFilingRow } from './quarterly-filing-row';
import type { PartyFieldProps } from './use-party-form';

type Props = PartyFieldProps & {
  draft: SavePartyInput;
  /** The schemes whose optional returns get a switch. */
  schemes: FilingScheme[];
  backlogKeys: ReturnKey[];
  onChangeBacklog: (backlogKeys: ReturnKey[]) => void;
};

export function FilingOptionsCard({
  form,
  draft,
  schemes,
  backlogKeys,
  onChangeBacklog,
}: Props): ReactNode {
  const optionalReturnTypes = listAvailableOptionalReturns(schemes);
  const moreReturnTypes = without(optionalReturnTypes, 'GSTR4');
  return (
    <RowCard>
      {draft.values.dealerType === 'REGULAR' && <QuarterlyFilingRow form={form} />}
      {optionalReturnTypes.includes('GSTR4') && (
        <OptionalReturnRow form={form} returnType="GSTR4" />
      )}
      {moreReturnTypes.length > 0 && <MoreReturnsRow form={form} returnTypes={moreReturnTypes} />}
      <BacklogRow draft={draft} backlogKeys={backlogKeys} onChange={onChangeBacklog} />
      <ActiveRow form={form} partyId={draft.partyId} />
    </RowCard>
  );
}
