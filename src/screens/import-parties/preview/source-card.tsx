import type { ReactNode } from 'react';

import { TextButton } from '../../../components/buttons/text-button';
import { IconTile } from '../../../components/display/icon-tile';
import { RowCard } from '../../../components/layout/card';
import { ListRow } from '../../../components/layout/list-row';
import { formatCount } from '../../../domain/formatting/text-formats';
import type { ParsedSheet } from '../../../query-hooks/party-import';

type Props = { parsedSheet: ParsedSheet; onEditColumns: () => void };

export function SourceCard({
  parsedSheet: { source, layout, rows },
  onEditColumns,
}: Props): ReactNode {
  const columnCount = Object.keys(layout.mapping).length;
  const otherSheetCount = source.layouts.length - 1;
  return (
    <RowCard>
      <ListRow
        title={source.name}
        subtitle={`${formatCount(rows.length, 'row')} · ${formatCount(columnCount, 'column')} used`}
        leading={<IconTile icon="file-excel-outline" tone="done" />}
        trailing={<TextButton label="Columns" onPress={onEditColumns} />}
      />
      {otherSheetCount > 0 && (
        <ListRow
          title={`Sheet: ${layout.sheet.name}`}
          subtitle={`${formatCount(otherSheetCount, 'other sheet')} not included`}
          leading={<IconTile icon="table-multiple" tone="neutral" />}
          trailing={
            <TextButton label="Change" accessibilityLabel="Change sheet" onPress={onEditColumns} />
          }
        />
      )}
    </RowCard>
  );
}
