import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const darkColors = {
  background: '#101418',
  surface: '#151C22',
  surfaceRaised: '#1D262E',
  border: '#26313A',
  text: '#F7FAFC',
  textMuted: '#B8C4CC',
  textSubtle: '#8D9AA4',
  accent: '#7DD3FC',
  accentContainer: '#16303F',
  accentTrack: '#3B86AD',
  onAccent: '#0A1117',
  success: '#34D399',
  successContainer: '#12302A',
  warning: '#F59E0B',
  warningContainer: '#2E2414',
  danger: '#F87171',
  dangerContainer: '#321C20',
  /** Drawn over a control while it is pressed. */
  pressed: '#8D9AA433',
  /** Drawn over the screen behind a sheet or dialog. */
  scrim: '#000000A3',
  brand: '#7DD3FC',
  onBrand: '#0A1117',
  transparent: 'transparent',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...darkColors,
  background: '#F6F8FA',
  surface: '#FFFFFF',
  surfaceRaised: '#EAF0F4',
  border: '#D5DEE5',
  text: '#101418',
  textMuted: '#46545F',
  textSubtle: '#5B6974',
  accent: '#0369A1',
  accentContainer: '#DDF0FB',
  accentTrack: '#5BA7D1',
  onAccent: '#FFFFFF',
  success: '#047857',
  successContainer: '#E1F3EC',
  warning: '#9A4A08',
  warningContainer: '#FCF1E0',
  danger: '#B91C1C',
  dangerContainer: '#FCEBEB',
  scrim: '#10141873',
};

export const palettes: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

/** Google's sign-in branding rules require its mark in these colours in both themes. */
export const googleColors = {
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = {
  tile: 10,
  control: 12,
  panel: 14,
  bubble: 18,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  icon: 20,
  iconLarge: 24,
  touchTarget: 44,
  control: 50,
  /** The horizontal padding of rows, fields and banners, which aligns their content. */
  rowPadding: 14,
  contentMaxWidth: 720,
} as const;

/** Animation durations in milliseconds. */
export const durations = { normal: 200, slow: 320 } as const;

/** PostScript names of the files in assets/fonts. Choose weight here, never with `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  boldItalic: 'Inter-BoldItalic',
  extraBold: 'Inter-ExtraBold',
  mono: 'JetBrainsMono-Regular',
} as const;

export const MAX_FONT_SCALE = 2;

export const typography = {
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  row: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  rowStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  code: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 21 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
