import type { ReactNode } from 'react';

import { AppText } from '../display/app-text';
import { DEFAULT_TILE_SIZE, Tile } from '../display/icon-tile';

/** Returns the first letter or digit of the first two words, ignoring the prefix "M/s". */
function getInitials(name: string): string {
  const words = name.replace(/^m\/s\.?\s+/i, '').split(/\s+/);
  const initials = words.flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

type Props = { name: string; size?: number };

export function PartyAvatar({ name, size = DEFAULT_TILE_SIZE }: Props): ReactNode {
  return (
    <Tile size={size}>
      <AppText
        weight="semibold"
        color="primary"
        allowFontScaling={false}
        style={{ fontSize: Math.round(size / 3), lineHeight: Math.round(size / 2) }}
      >
        {getInitials(name)}
      </AppText>
    </Tile>
  );
}
