import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { useTheme } from '@/src/lib/theme/theme';

/** Colours what the navigators draw: the background of a transition and the ripple of a tab. */
export function NavigationThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [scheme, colors],
  );
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
