import type { ReactNode } from 'react';

import type { IconName } from '../../components/display/icon';
import { IconTile } from '../../components/display/icon-tile';
import { ListRow } from '../../components/layout/list-row';

type Props = { icon: IconName; title: string; subtitle?: string; onPress: () => void };

/** A row that opens a screen, a sheet or a system dialog. */
export function SettingsRow({ icon, title, subtitle, onPress }: Props): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      hasChevron
      onPress={() => onPress()}
    />
  );
}
