import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance } from '@/domain/records/settings';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = { scheme: 'light', colors: LIGHT_COLORS };
const DARK_THEME: Theme = { scheme: 'dark', colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

interface ThemeProviderProps {
  appearance?: Appearance;
  children: ReactNode;
}

/** Providers can nest: an always-dark surface wraps its content in `appearance="dark"`. */
export function ThemeProvider({ appearance = 'system', children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
