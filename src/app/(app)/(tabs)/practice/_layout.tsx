import type { ReactElement } from 'react';
import { Stack } from 'expo-router';
import { useStackOptions } from '@/src/lib/features/shell/stack-options';

/** Puts the subjects under a chapter list that a link opens. */
export const unstable_settings = { anchor: 'index' };

export default function PracticeLayout(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
