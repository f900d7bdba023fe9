import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0B0B0D',
  surface: '#1A1A1E',
  control: '#26262B',
  /** Outlines, inactive tracks and grab handles. */
  border: '#3A3A41',
  divider: '#2A2A30',
  text: '#F4F4F6',
  secondaryText: '#9B9BA5',
  accent: '#FFB547',
  success: '#5FD99A',
  danger: '#FF7A70',
  accentSurface: '#2E2415',
  successSurface: '#16291F',
  dangerSurface: '#301B1B',
  /** Text and icons on `accent` or on `text`. */
  inverseText: '#0B0B0D',
  /** Controls and labels that lie over an image. */
  overlay: 'rgba(11, 11, 13, 0.85)',
  /** Behind selected text. */
  selection: 'rgba(255, 181, 71, 0.35)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export type Tone = 'neutral' | 'accent' | 'success' | 'danger';

export const tones: Record<Tone, { foreground: ColorName; background: string }> = {
  neutral: { foreground: 'text', background: colors.control },
  accent: { foreground: 'accent', background: colors.accentSurface },
  success: { foreground: 'success', background: colors.successSurface },
  danger: { foreground: 'danger', background: colors.dangerSurface },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Forms and lists are no wider than this in landscape. */
export const MAX_CONTENT_WIDTH = 640;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.semiBold, fontSize: 56, lineHeight: 64, letterSpacing: -1 },
  largeTitle: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  /** Measured values and dialog titles. */
  title: { fontFamily: fontFamilies.semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
