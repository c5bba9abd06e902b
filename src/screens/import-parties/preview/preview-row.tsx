import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/display/app-text';
import { Chip } from '../../../components/display/chip';
import type { IconName } from '../../../components/display/icon';
import { IconTile } from '../../../components/display/icon-tile';
import { ListRow } from '../../../components/layout/list-row';
import { PartyAvatar } from '../../../components/parties/party-avatar';
import { SchemeCaption } from '../../../components/parties/party-caption';
import type { ImportRow, ReadyRow } from '../../../domain/party-sheets/rows/import-row';
import type { Tone } from '../../../theme/tokens';

/** The appearance of a row's messages. A `READY` row's messages are warnings. */
export const MESSAGE_APPEARANCES: Record<ImportRow['status'], { icon: IconName; tone: Tone }> = {
  READY: { icon: 'alert-outline', tone: 'dueToday' },
  INVALID: { icon: 'alert-circle-outline', tone: 'overdue' },
  DUPLICATE: { icon: 'content-duplicate', tone: 'neutral' },
  EXCLUDED: { icon: 'minus-circle-outline', tone: 'neutral' },
};

function formatMessages({ rowNumber, messages }: ImportRow): string {
  return `Row ${rowNumber}: ${messages.join('; ')}`;
}

function ReadyRowCaption({ row }: { row: ReadyRow }): ReactNode {
  return (
    <>
      <SchemeCaption scheme={row.values} text={row.values.gstin ?? 'No GSTIN'} />
      {row.messages.length > 0 && (
        <AppText variant="caption" color="dueToday">
          {formatMessages(row)}
        </AppText>
      )}
    </>
  );
}

type Props = { row: ImportRow; onPress: (row: ImportRow) => void };

export const PreviewRow = memo(function PreviewRow({ row, onPress }: Props): ReactNode {
  const { name, gstin, active } = row.values;
  if (row.status === 'READY') {
    return (
      <ListRow
        title={name}
        subtitle={<ReadyRowCaption row={row} />}
        leading={<PartyAvatar name={name} />}
        trailing={!active && <Chip label="Inactive" />}
        onPress={() => onPress(row)}
      />
    );
  }
  return (
    <ListRow
      title={name || gstin || 'No name'}
      subtitle={formatMessages(row)}
      leading={<IconTile {...MESSAGE_APPEARANCES[row.status]} />}
      trailing={
        <AppText variant="rowTitle" color="primary" style={styles.action}>
          {row.status === 'INVALID' ? 'Fix' : 'Edit'}
        </AppText>
      }
      onPress={() => onPress(row)}
    />
  );
});

const styles = StyleSheet.create({
  action: { fontSize: 14 },
});
