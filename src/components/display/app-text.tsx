import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '../../theme/theme';
import {
  fontFamilies,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme/tokens';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; weight?: FontWeight };

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
