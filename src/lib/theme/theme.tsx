import {
  createContext,
  use,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorsByScheme, type Colors, type ColorScheme } from './tokens';

export type ColorSchemePreference = ColorScheme | 'system';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** True when the system's font scale is above 100%. */
  hasLargeText: boolean;
}

function createTheme(scheme: ColorScheme, hasLargeText: boolean): Theme {
  return { scheme, colors: colorsByScheme[scheme], hasLargeText };
}

const ThemeContext = createContext(createTheme('light', false));

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ColorSchemePreference }>): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const theme = useMemo(() => createTheme(scheme, hasLargeText), [scheme, hasLargeText]);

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
