import type { TextStyle } from 'react-native';

import type { Category } from '@/types/domain';

export type ColorScheme = 'dark' | 'light';

const DARK_COLORS = {
  background: '#09110F',
  surface: '#121C19',
  surfaceElevated: '#1B2723',
  border: '#2C3833',
  borderAccent: '#6F6440',
  text: '#F3ECDD',
  textSecondary: '#A9AC9C',
  accent: '#E3C27E',
  onAccent: '#14130B',
  success: '#79D39A',
  warning: '#F2A65E',
  error: '#F58A84',
  switchThumb: '#FFFFFF',
  switchTrack: '#5C655C',
  scrim: '#000000A8',
  shadow: '#00000073',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const COLORS: Record<ColorScheme, Colors> = {
  dark: DARK_COLORS,
  light: {
    background: '#F7F2E7',
    surface: '#FFFDF8',
    surfaceElevated: '#FFFFFF',
    border: '#E0D7C3',
    borderAccent: '#C4B28C',
    text: '#16211D',
    textSecondary: '#5C655C',
    accent: '#7C5A12',
    onAccent: '#FFFDF8',
    success: '#1B6B3E',
    warning: '#A2450B',
    error: '#B3261E',
    switchThumb: '#FFFFFF',
    switchTrack: '#8C9184',
    scrim: '#16211D73',
    shadow: '#16211D3D',
  },
};

export const CATEGORY_COLORS: Record<Category, Record<ColorScheme, string>> = {
  produce: { dark: '#8FD694', light: '#2A7A36' },
  bakery: { dark: '#E8B872', light: '#945410' },
  dairy: { dark: '#8CC4F2', light: '#1C62A0' },
  meat: { dark: '#F2938C', light: '#B0332B' },
  fish: { dark: '#7FD4D0', light: '#12706D' },
  pantry: { dark: '#D6CF78', light: '#726A0E' },
  snacks: { dark: '#F2A2C8', light: '#A3306A' },
  drinks: { dark: '#F2AE7E', light: '#A64B12' },
  frozen: { dark: '#A8DDF0', light: '#1F6C87' },
  household: { dark: '#B7A5F5', light: '#6445BD' },
  personalCare: { dark: '#DDA6EE', light: '#863AA0' },
  baby: { dark: '#A9B8F7', light: '#3F52B5' },
  pets: { dark: '#CDB299', light: '#7A5638' },
  other: { dark: '#A9AC9C', light: '#5C655C' },
};

/** A translucent fill of the six-digit hex `color`, on which `color` itself stays readable. */
export function getTint(color: string): string {
  return `${color}20`;
}

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, page: 18, xl: 24 } as const;

export const RADII = { control: 14, card: 18, panel: 24, pill: 999 } as const;

export const SIZES = { touchTarget: 44, control: 52, row: 60, icon: 20 } as const;

export const PRESSED_STYLE = { opacity: 0.6 } as const;
export const DISABLED_STYLE = { opacity: 0.4 } as const;

const SERIF_FONT = 'Fraunces_500Medium';

export const TYPOGRAPHY = {
  display: { fontFamily: SERIF_FONT, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: SERIF_FONT, fontSize: 32, lineHeight: 39 },
  section: { fontFamily: SERIF_FONT, fontSize: 24, lineHeight: 30 },
  card: { fontFamily: SERIF_FONT, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 23 },
  label: { fontFamily: 'Inter_500Medium', fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  figure: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 16,
    lineHeight: 22,
    fontVariant: ['tabular-nums'],
  },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  eyebrow: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
