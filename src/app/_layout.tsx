import type { ReactElement } from 'react';
import { Stack } from 'expo-router';
import { selectSession } from '@/src/lib/api/session-slice';
import { ReloginPrompt } from '@/src/lib/features/auth/relogin-prompt';
import { useStackOptions } from '@/src/lib/features/shell/stack-options';
import { useAppSelector } from '@/src/lib/store/hooks';

export { CrashScreen as ErrorBoundary } from '@/src/lib/features/shell/error-screens';

export default function RootLayout(): ReactElement {
  const session = useAppSelector(selectSession);
  return (
    <>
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
    </>
  );
}
