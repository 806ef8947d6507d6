import type { ReactElement } from 'react';
import { Stack } from 'expo-router';
import { DeferredRefresh } from '@/src/lib/features/live/deferred-refresh';
import { useLiveReminders } from '@/src/lib/features/live/use-live-reminders';
import { useStackOptions } from '@/src/lib/features/shell/stack-options';

/** Puts the tabs under a screen that a link or a notification opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  useLiveReminders();
  return (
    <>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="attempt/[attemptId]" options={{ gestureEnabled: false }} />
      </Stack>
      <DeferredRefresh />
    </>
  );
}
