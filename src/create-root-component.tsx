import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { AppProviders } from './lib/features/shell/app-providers';
import type { Services } from './lib/services/services';
import { startRuntime, type AppRuntime } from './lib/store/start-runtime';
import { fontSources } from './lib/theme/fonts';

const routeContext = require.context('./app');

/** Returns the app's root component, which depends on the outside world only through `services`. */
export function createRootComponent(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const runtimePromise = startRuntime(services);

  return function Root(): ReactElement | null {
    const [runtime, setRuntime] = useState<AppRuntime>();
    const [areFontsLoaded, fontError] = useFonts(fontSources);
    const isReady = runtime !== undefined && (areFontsLoaded || fontError !== null);

    useEffect(() => {
      void runtimePromise.then(setRuntime);
    }, []);

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    return isReady ? (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    ) : null;
  };
}
