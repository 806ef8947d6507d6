import type { ReactElement } from 'react';
import { Stack } from 'expo-router';
import { selectSession } from '@/src/lib/api/session-slice';
import { ReloginPrompt } from '@/src/lib/features/auth/relogin-prompt';
import { CrashScreen, RouteCrashScreen } from '@/src/lib/features/shell/error-screens';
import { NavigationThemeProvider } from '@/src/lib/features/shell/navigation-theme';
import { useStackOptions } from '@/src/lib/features/shell/stack-options';
import { useAppSelector } from '@/src/lib/store/hooks';

export const ErrorBoundary = CrashScreen;
export const unstable_settings = { screenErrorBoundary: RouteCrashScreen };

export default function RootLayout(): ReactElement {
  const session = useAppSelector(selectSession);
  return (
    <NavigationThemeProvider>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Protected guard={session?.isOnboarded === true}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={session?.isOnboarded === false}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <ReloginPrompt />
    </NavigationThemeProvider>
  );
}
