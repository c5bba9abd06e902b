import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';

import { useColors } from '../../theme/theme';
import type { ColorName } from '../../theme/tokens';

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; color?: ColorName; size?: number };

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, color = 'secondaryText', size = 22 }: Props): ReactNode {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
