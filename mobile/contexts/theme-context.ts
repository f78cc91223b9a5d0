import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useAppColorScheme()];
}
