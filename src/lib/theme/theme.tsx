import { createContext, use, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorsByScheme, type Colors, type ColorScheme } from './tokens';

export type ColorSchemePreference = ColorScheme | 'system';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: colorsByScheme.light },
  dark: { scheme: 'dark', colors: colorsByScheme.dark },
};

const ThemeContext = createContext(themes.light);

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ColorSchemePreference }>): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemScheme : preference];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
