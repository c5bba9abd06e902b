import { pick } from 'es-toolkit';
import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F4F5FA',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EBF4',
  selectedSegment: '#FFFFFF',
  divider: '#E4E6F0',
  outline: '#858BA5',
  text: '#141833',
  secondaryText: '#5A6080',
  primary: '#3344C4',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6E9FC',
  overdue: '#B9231B',
  overdueContainer: '#FDE8E6',
  dueToday: '#8A5000',
  dueTodayContainer: '#FFEFCF',
  done: '#0F7046',
  doneContainer: '#DFF4E9',
  meterBackground: '#171D4D',
  meterText: '#FFFFFF',
  meterLabel: '#B9C0EE',
  meterTrack: '#FFFFFF24',
  meterProgress: '#5FE0A5',
  siren: '#D92D20',
  toastBackground: '#141833',
  backdrop: '#0C0F1F80',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0C0F1F',
  surface: '#171B30',
  surfaceVariant: '#232844',
  selectedSegment: '#414875',
  divider: '#262B47',
  outline: '#767DA0',
  text: '#EEF0FA',
  secondaryText: '#A2A8C6',
  primary: '#A9B4FF',
  onPrimary: '#11184F',
  primaryContainer: '#272F66',
  overdue: '#FF9B92',
  overdueContainer: '#451C1C',
  dueToday: '#FFC96B',
  dueTodayContainer: '#3F2E0D',
  done: '#6FDCA6',
  doneContainer: '#123527',
  meterBackground: '#212963',
  toastBackground: '#2E3458',
  backdrop: '#000000A6',
};

/** A foreground color that has a matching container color. */
export type Tone = 'neutral' | 'primary' | 'overdue' | 'dueToday' | 'done';

export const toneColorNames: Record<Tone, { foreground: ColorName; container: ColorName }> = {
  neutral: { foreground: 'secondaryText', container: 'surfaceVariant' },
  primary: { foreground: 'primary', container: 'primaryContainer' },
  overdue: { foreground: 'overdue', container: 'overdueContainer' },
  dueToday: { foreground: 'dueToday', container: 'dueTodayContainer' },
  done: { foreground: 'done', container: 'doneContainer' },
};

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  barTitle: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Has no `lineHeight`, which moves the text of a single-line iOS input off its center. */
export const inputTypography = pick(typography.body, ['fontFamily', 'fontSize']);

export type TextVariant = keyof typeof typography;

/** `lg` is the screen margin. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sheet: 24, meter: 20, card: 16, button: 14, field: 12, chip: 8, full: 999 };

export const MIN_TOUCH_TARGET = 48;

/** Excludes the bottom safe area inset. */
export const TAB_BAR_HEIGHT = 64;
