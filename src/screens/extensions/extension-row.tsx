import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { AppText } from '../../components/display/app-text';
import { IconTile } from '../../components/display/icon-tile';
import { ListRow } from '../../components/layout/list-row';
import { formatLongDate } from '../../domain/formatting/date-formats';
import { formatExtensionDetails, formatReturn } from '../../domain/formatting/return-formats';
import type { Extension } from '../../domain/returns/extensions';

type Props = { extension: Extension };

export const ExtensionRow = memo(function ExtensionRow({ extension }: Props): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon="calendar-arrow-right" />}
      title={formatReturn(extension)}
      subtitle={
        <>
          <AppText variant="caption">
            Extended to {formatLongDate(extension.extendedDueDate)}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatExtensionDetails(extension)}
          </AppText>
        </>
      }
      hasChevron
      onPress={() => router.push(`/extension/${extension.id}`)}
    />
  );
});
