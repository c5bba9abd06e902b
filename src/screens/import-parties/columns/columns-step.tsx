import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/buttons/button';
import { Banner } from '../../../components/display/banner';
import { BottomBar } from '../../../components/layout/bottom-bar';
import { RowCard } from '../../../components/layout/card';
import { ScrollContent } from '../../../components/layout/screen';
import { Section } from '../../../components/layout/section-header';
import { formatList } from '../../../domain/formatting/text-formats';
import {
  moveHeader,
  remapField,
  type SheetLayout,
} from '../../../domain/party-sheets/layout/sheet-layout';
import { SHEET_FIELD_LABELS, SHEET_FIELDS } from '../../../domain/party-sheets/sheet-fields';
import type { PartySource } from '../../../services/party-import/read-party-source';
import { OptionRow } from '../option-row';
import { StepHeader } from '../step-header';
import { useDiscardConfirmation } from '../use-discard-confirmation';
import { listColumnOptions, listHeaderOptions, listSheetOptions } from './layout-options';

type Props = {
  source: PartySource;
  initialLayout: SheetLayout;
  onSubmit: (layout: SheetLayout) => void;
  onBack: () => void;
};

export function ColumnsStep({
  source: { layouts },
  initialLayout,
  onSubmit,
  onBack,
}: Props): ReactNode {
  const [layout, setLayout] = useState(initialLayout);
  const { requestDiscard, discardConfirmation } = useDiscardConfirmation(
    layout !== initialLayout,
    onBack,
  );
  const hasNameColumn = layout.mapping.name !== undefined;
  const columnOptions = listColumnOptions(layout);
  const unmappedLabels = columnOptions
    .filter(({ value }) => value !== undefined && !Object.values(layout.mapping).includes(value))
    .map(({ label }) => label);

  return (
    <>
      <StepHeader title="Columns" onBack={requestDiscard} />
      <ScrollContent>
        {!hasNameColumn && (
          <Banner
            icon="alert-circle-outline"
            title="Which column has the names?"
            message="Choose it beside Name. The app does not guess, in case a column has passwords."
          />
        )}
        <RowCard>
          {layouts.length > 1 && (
            <OptionRow
              label="Sheet"
              options={listSheetOptions(layouts)}
              value={layouts.findIndex(({ sheet }) => sheet === layout.sheet)}
              onChange={(index) => setLayout(layouts[index] ?? layout)}
            />
          )}
          <OptionRow
            label="Headings"
            options={listHeaderOptions(layout)}
            value={layout.header.rowNumber}
            onChange={(rowNumber) => setLayout(moveHeader(layout, rowNumber))}
          />
        </RowCard>
        <Section title="Party detail" trailing="Your column">
          <RowCard>
            {SHEET_FIELDS.map((field) => (
              <OptionRow
                key={field}
                label={SHEET_FIELD_LABELS[field]}
                options={columnOptions}
                value={layout.mapping[field]}
                onChange={(columnIndex) => setLayout(remapField(layout, field, columnIndex))}
              />
            ))}
          </RowCard>
        </Section>
        {unmappedLabels.length > 0 && (
          <Banner
            tone="neutral"
            icon="shield-lock-outline"
            title="Not saved"
            message={formatList(unmappedLabels)}
          />
        )}
      </ScrollContent>
      <BottomBar>
        <Button label="Show preview" isDisabled={!hasNameColumn} onPress={() => onSubmit(layout)} />
      </BottomBar>
      {discardConfirmation}
    </>
  );
}
