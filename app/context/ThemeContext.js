import * as SystemUI from 'expo-system-ui';
import { createContext, use, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { PALETTES } from '../styles/colors';
import { useSettings } from './useSettings';

const THEMES = {
  light: { colors: PALETTES.light, isDark: false },
  dark: { colors: PALETTES.dark, isDark: true },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }) {
  const choice = useSettings().theme;
  const system = useColorScheme();
  const theme = THEMES[choice === 'system' ? system : choice] ?? THEMES.light;

  // The keyboard and the system's own dialogs follow the choice too. A browser has no such call.
  useEffect(
    () => Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice),
    [choice],
  );
  useEffect(() => void SystemUI.setBackgroundColorAsync(theme.colors.page), [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => use(ThemeContext);
