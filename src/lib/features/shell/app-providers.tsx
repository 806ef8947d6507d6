import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { OverlayHost } from '@/src/lib/components/overlay';
import { SnackbarProvider } from '@/src/lib/components/snackbar';
import { createI18n } from '@/src/lib/i18n/i18n';
import { ServerClockContext } from '@/src/lib/services/server-clock';
import { ServicesContext, useServices } from '@/src/lib/services/services';
import type { AppRuntime } from '@/src/lib/store/start-runtime';
import { useAppSelector } from '@/src/lib/store/hooks';
import { ThemeProvider } from '@/src/lib/theme/theme';
import { selectPreferences } from '../profile/preferences-slice';

export function AppProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: AppRuntime }>): ReactElement {
  return (
    <ServicesContext value={runtime.services}>
      <ServerClockContext value={runtime.serverClock}>
        <StoreProvider store={runtime.store}>
          <PreferenceProviders>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider>
                <SnackbarProvider>
                  <OverlayHost>{children}</OverlayHost>
                </SnackbarProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </PreferenceProviders>
        </StoreProvider>
      </ServerClockContext>
    </ServicesContext>
  );
}

function PreferenceProviders({ children }: PropsWithChildren): ReactElement {
  const { language, colorScheme } = useAppSelector(selectPreferences);
  const { setNativeColorScheme } = useServices();
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => setNativeColorScheme(colorScheme), [setNativeColorScheme, colorScheme]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={colorScheme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
