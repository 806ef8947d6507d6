import type { ReactElement } from 'react';
import { Redirect, Stack } from 'expo-router';
import { useGetProfileQuery } from '@/src/lib/api/api';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { TopBar } from '@/src/lib/components/top-bar';
import { useStackOptions } from '../shell/stack-options';

/** Sends an aspirant who follows an editor link to Home. The server refuses their requests too. */
export function EditorLayout(): ReactElement {
  const stackOptions = useStackOptions();
  const profileQuery = useGetProfileQuery();
  if (profileQuery.data?.isEditor) return <Stack screenOptions={stackOptions} />;
  return (
    <Screen header={<TopBar />}>
      <QueryState query={profileQuery}>{() => <Redirect href="/" />}</QueryState>
    </Screen>
  );
}
