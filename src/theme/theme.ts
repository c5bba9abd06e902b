import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import { darkColors, fontFamilies, lightColors, type Colors } from './tokens';

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.overdue,
      backdrop: colors.backdrop,
    },
  };
}

export const lightTheme = createPaperTheme(MD3LightTheme, lightColors);
export const darkTheme = createPaperTheme(MD3DarkTheme, darkColors);

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}
