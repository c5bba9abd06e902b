import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { Appearance } from '../domain/settings';
import { darkTheme, lightTheme } from './theme';
import { darkColors, lightColors } from './tokens';

const lightNavigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightColors.background },
};
const darkNavigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkColors.background },
};

type Props = { appearance: Appearance; children: ReactNode };

export function AppThemeProvider({ appearance, children }: Props): ReactNode {
  const systemColorScheme = useColorScheme();
  const isDark = appearance === 'SYSTEM' ? systemColorScheme === 'dark' : appearance === 'DARK';
  return (
    <ThemeProvider value={isDark ? darkNavigationTheme : lightNavigationTheme}>
      <PaperProvider theme={isDark ? darkTheme : lightTheme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ThemeProvider>
  );
}
