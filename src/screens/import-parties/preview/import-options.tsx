import type { ReactNode } from 'react';

import { Icon } from '../../../components/display/icon';
import type { SelectOption } from '../../../components/inputs/single-select';
import { SwitchRow } from '../../../components/inputs/switch';
import { RowCard } from '../../../components/layout/card';
import { ListRow } from '../../../components/layout/list-row';
import { formatCount, formatPartyCount } from '../../../domain/formatting/text-formats';
import {
  DEALER_TYPE_LABELS,
  DEALER_TYPES,
  type DealerType,
} from '../../../domain/parties/filing-profiles';
import { getPreviewCounts, type ImportPreview } from '../../../domain/party-sheets/import-preview';
import type { RowOptions } from '../../../domain/party-sheets/rows/import-row';
import { OptionRow } from '../option-row';

const DEALER_TYPE_OPTIONS: SelectOption<DealerType | undefined>[] = [
  ...DEALER_TYPES.map((value) => ({ value, label: DEALER_TYPE_LABELS[value] })),
  { value: undefined, label: 'Not set', description: 'Fix the rows one by one' },
];

type Props = {
  preview: ImportPreview;
  options: RowOptions;
  onChangeOptions: (options: RowOptions) => void;
  isGstr4Enabled: boolean;
  onChangeGstr4: (isEnabled: boolean) => void;
};

/** Shows only the options and notices that concern at least one row. */
export function ImportOptions({
  preview,
  options,
  onChangeOptions,
  isGstr4Enabled,
  onChangeGstr4,
}: Props): ReactNode {
  const counts = getPreviewCounts(preview);
  if (Object.values(counts).every((count) => count === 0)) return null;

  return (
    <RowCard>
      {counts.missingDealerType > 0 && (
        <OptionRow
          label="Dealer type"
          subtitle={`For ${formatCount(counts.missingDealerType, 'row')} without one`}
          options={DEALER_TYPE_OPTIONS}
          value={options.defaultDealerType}
          onChange={(defaultDealerType) => onChangeOptions({ ...options, defaultDealerType })}
        />
      )}
      {counts.composition > 0 && (
        <SwitchRow
          title="Track GSTR-4"
          subtitle={`Yearly, for ${formatCount(counts.composition, 'Composition dealer')}`}
          isOn={isGstr4Enabled}
          onChange={onChangeGstr4}
        />
      )}
      {counts.invalidContact > 0 && (
        <SwitchRow
          title="Leave out wrong contact details"
          subtitle={`A mobile or email in ${formatCount(counts.invalidContact, 'row')}`}
          isOn={options.isInvalidContactOmitted}
          onChange={(isOn) => onChangeOptions({ ...options, isInvalidContactOmitted: isOn })}
        />
      )}
      {counts.defaultedFrequency > 0 && (
        <ListRow
          title={`${formatPartyCount(counts.defaultedFrequency)} will file monthly`}
          subtitle="No frequency is given. Tap a party below if it files quarterly."
          trailing={<Icon name="information-outline" color="dueToday" />}
        />
      )}
    </RowCard>
  );
}
