import { Platform, type TextStyle } from 'react-native';

import { darkColors, lightColors } from './palette';

const fonts = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  signature: 'Caveat_600SemiBold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  title: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  message: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Limits of the phone's font scale. `compact` is for text in a bar or a badge, which cannot wrap or scroll. */
export const MAX_FONT_SCALES = { content: 2, compact: 1.3 };

const tokens = {
  fonts,
  typography,
  spacing: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 },
  radius: { label: 10, input: 12, button: 14, card: 16, bubble: 18, sheet: 24, full: 999 },
  sizes: { touchTarget: 44, control: 50 },
  motionDurationMs: 220,
};

export const themes = {
  light: { ...tokens, colorScheme: 'light', colors: lightColors },
  dark: { ...tokens, colorScheme: 'dark', colors: darkColors },
} as const;

export type Theme = (typeof themes)[keyof typeof themes];
export type ColorName = keyof Theme['colors'];

/** A meaning, as a foreground colour and the tint behind it. */
export const TONES = {
  primary: { color: 'primary', tint: 'primaryTint' },
  success: { color: 'success', tint: 'successTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
  neutral: { color: 'mutedText', tint: 'inputBackground' },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;
