import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSettings } from '@/stores/settings';
import { SizingContext, ThemeContext, type Theme } from './contexts';
import { dressSystem } from './dress-system';
import { sizingFor } from './sizing';
import { useSystemLook } from './system-look';
import { ThemeScope } from './ThemeScope';
import { COLORS } from './tokens';

function useChosenTheme(): Theme {
  const choice = useSettings((settings) => settings.theme);
  const wantsContrast = useSystemLook((system) => system.wantsContrast);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = choice !== 'system' ? choice : wantsContrast ? 'highContrast' : scheme;
  return useMemo(() => ({ name, colors: COLORS[name], isDark: name !== 'light' }), [name]);
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useChosenTheme();
  const textScale = useSettings((settings) => settings.textScale);
  const { width, height, fontScale } = useWindowDimensions();
  const { isBoldText, reduceMotion } = useSystemLook();
  const sizing = useMemo(
    () => sizingFor({ textScale, fontScale, width, height, isBoldText, reduceMotion }),
    [textScale, fontScale, width, height, isBoldText, reduceMotion],
  );
  const followsSystem = useSettings((settings) => settings.theme === 'system');
  useLayoutEffect(
    () => dressSystem(theme, followsSystem, sizing.scale),
    [theme, followsSystem, sizing.scale],
  );

  return (
    <ThemeContext value={theme}>
      <SizingContext value={sizing}>
        <ThemeScope className="flex-1 bg-background">{children}</ThemeScope>
      </SizingContext>
    </ThemeContext>
  );
}
