import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { IconTile } from '../../components/display/icon-tile';
import { RowCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { Section } from '../../components/layout/section-header';
import { formatPeriod } from '../../domain/formatting/date-formats';
import { formatCount, formatNumber } from '../../domain/formatting/text-formats';
import { extensionValuesSchema } from '../../domain/returns/extension-schema';
import type { ExtensionValues } from '../../domain/returns/extensions';
import { findOtherFrequencyPeriod } from '../../domain/returns/statutory-dates';
import { useExtensionPreview } from '../../query-hooks/extensions';
import type { SaveExtensionInput } from '../../services/extensions/save-extension';

function PreviewCard({ input }: { input: SaveExtensionInput }): ReactNode {
  const preview = useExtensionPreview(input);
  if (!preview) return null;

  const { movedTaskCount, closedTaskCount, addedTaskCount, editedTaskCount, missingStateCount } =
    preview;
  const otherPeriod = findOtherFrequencyPeriod(input.values);
  return (
    <RowCard>
      {movedTaskCount + addedTaskCount === 0 && (
        <ListRow
          leading={<IconTile icon="calendar-blank-outline" tone="neutral" />}
          title="No return gets this date yet"
          subtitle="It will also apply to parties added later"
        />
      )}
      {movedTaskCount > 0 && (
        <ListRow
          leading={<IconTile icon="calendar-arrow-right" />}
          title={`${formatCount(movedTaskCount, 'return gets', 'returns get')} this date`}
          subtitle={`${formatNumber(movedTaskCount - closedTaskCount)} pending, ${formatNumber(closedTaskCount)} already closed`}
        />
      )}
      {addedTaskCount > 0 && (
        <ListRow
          leading={<IconTile icon="plus" />}
          title={`${formatCount(addedTaskCount, 'return is', 'returns are')} added`}
          subtitle="For parties added after the normal date"
        />
      )}
      {editedTaskCount > 0 && (
        <ListRow
          leading={<IconTile icon="calendar-edit" tone="neutral" />}
          title={`${formatCount(editedTaskCount, 'return keeps', 'returns keep')} a date you set`}
          subtitle="Reset that date to follow the extension"
        />
      )}
      {missingStateCount > 0 && (
        <ListRow
          leading={<IconTile icon="map-marker-question-outline" tone="dueToday" />}
          title={`${formatCount(missingStateCount, 'party has', 'parties have')} no state`}
          subtitle="Add a GSTIN or state to include them"
        />
      )}
      {otherPeriod && (
        <ListRow
          leading={<IconTile icon="information-outline" tone="neutral" />}
          title={`${otherPeriod.kind === 'MONTH' ? 'Monthly' : 'Quarterly'} filers are not included`}
          subtitle={`${formatPeriod(otherPeriod.label)} needs its own extension`}
        />
      )}
    </RowCard>
  );
}

type Props = Omit<SaveExtensionInput, 'values'> & { control: Control<ExtensionValues> };

/** Renders nothing while the form is incomplete. */
export function ExtensionPreviewSection({ control, ...ids }: Props): ReactNode {
  // The notification number is left out, so that typing it does not rerun the query.
  const values = useWatch({
    control,
    compute: (formValues) => ({ ...formValues, notificationNumber: null }),
  });
  if (extensionValuesSchema.validate(values).error) return null;

  return (
    <Section title="What it changes">
      <PreviewCard input={{ ...ids, values }} />
    </Section>
  );
}
