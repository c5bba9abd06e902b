import { configureFonts, DefaultTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, fontFamilies, lightColors, type Colors } from './tokens';

/** Extends `DefaultTheme`, because importing `MD3DarkTheme` puts all of Paper in the bundle. */
function createPaperTheme(colors: Colors): MD3Theme {
  return {
    ...DefaultTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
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

export const lightTheme = createPaperTheme(lightColors);
export const darkTheme: MD3Theme = { ...createPaperTheme(darkColors), dark: true };

export function useColors(): Colors {
  return useTheme().dark ? darkColors : lightColors;
}
