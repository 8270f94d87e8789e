import { createContext, use } from 'react';
import type { Sizing } from './sizing';
import type { Colors, ThemeName } from './tokens';

export interface Theme {
  name: ThemeName;
  colors: Colors;
  isDark: boolean;
}

// Apart, so that a new theme redraws only what takes a colour as a prop: classes follow variables.
export const ThemeContext = createContext<Theme | null>(null);
export const SizingContext = createContext<Sizing | null>(null);

function provided<Value>(value: Value | null): Value {
  if (value === null) throw new Error('There is no ThemeProvider above this component.');
  return value;
}

export const useTheme = (): Theme => provided(use(ThemeContext));
export const useSizing = (): Sizing => provided(use(SizingContext));
