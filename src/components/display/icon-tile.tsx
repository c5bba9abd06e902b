import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { toneColorNames, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './icon';

type TileProps = { tone?: Tone; size?: number };

export const DEFAULT_TILE_SIZE = 38;

/** A decorative rounded square. */
export function Tile({
  tone = 'primary',
  size = DEFAULT_TILE_SIZE,
  children,
}: TileProps & { children: ReactNode }): ReactNode {
  const backgroundColor = useColors()[toneColorNames[tone].container];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'primary',
  size = DEFAULT_TILE_SIZE,
}: TileProps & { icon: IconName }): ReactNode {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} color={toneColorNames[tone].foreground} size={Math.round(size * 0.53)} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
