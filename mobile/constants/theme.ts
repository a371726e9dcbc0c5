import type { TextStyle } from 'react-native';

const light = {
  primary: '#000000',
  onPrimary: '#FFFFFF',
  text: '#111111',
  muted: '#6B6B6B',
  page: '#F5F5F5',
  card: '#FFFFFF',
  border: '#D0D0D0',
  borderLight: '#E8E8E8',
  chart: '#949494',
  danger: '#A32D2D',
  onDanger: '#FFFFFF',
  scrim: '#00000080',
};

export type Palette = typeof light;

const dark: Palette = {
  primary: '#FFFFFF',
  onPrimary: '#000000',
  text: '#F2F2F2',
  muted: '#A6A6A6',
  page: '#0B0B0B',
  card: '#1A1A1A',
  border: '#454545',
  borderLight: '#2C2C2C',
  chart: '#6B6B6B',
  danger: '#FF8F87',
  onDanger: '#000000',
  scrim: '#000000B3',
};

export const palettes = { light, dark };

/** The same in light and dark: the document card, its QR, the scanner and the verdicts. */
export const fixedColors = {
  black: '#000000',
  white: '#FFFFFF',
  mutedOnBlack: '#B8B8B8',
  borderOnBlack: '#454545',
  mutedOnWhite: light.muted,
  valid: '#2E7D32',
  caution: '#FB8C00',
  invalid: light.danger,
} as const;

export const space = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 10, card: 12, frame: 16, pill: 999 } as const;

export const size = { target: 44, control: 48, header: 56, tabBar: 60, column: 640 } as const;

/** A family for each weight: Android does not pick among bundled fonts by `fontWeight`. */
export const fonts = {
  regular: 'Montserrat_400Regular',
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  italic: 'Montserrat_400Regular_Italic',
  boldItalic: 'Montserrat_700Bold_Italic',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  headline: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 28 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
