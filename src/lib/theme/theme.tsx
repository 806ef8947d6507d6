import {
  createContext,
  use,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorsByScheme, type Colors, type ColorScheme } from './tokens';

const LARGE_TEXT_THRESHOLD = 1.25;

export type ColorSchemePreference = ColorScheme | 'system';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** True when the system's font scale is above 100%. */
  isTextScaled: boolean;
  /** True at a font scale where side-by-side texts no longer fit and must be stacked. */
  hasLargeText: boolean;
}

function createTheme(scheme: ColorScheme, fontScale: number): Theme {
  return {
    scheme,
    colors: colorsByScheme[scheme],
    isTextScaled: fontScale > 1,
    hasLargeText: fontScale > LARGE_TEXT_THRESHOLD,
  };
}

const ThemeContext = createContext(createTheme('light', 1));

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ColorSchemePreference }>): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(() => createTheme(scheme, fontScale), [scheme, fontScale]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  const barContentStyle = scheme === 'dark' ? 'light' : 'dark';
  return (
    <ThemeContext value={theme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
