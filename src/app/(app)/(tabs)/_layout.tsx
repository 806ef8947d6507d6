import type { ReactElement } from 'react';
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { createTabOptions, useTabBarOptions } from '@/src/lib/features/shell/tab-options';

export default function TabLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="index" options={createTabOptions(t('home.tab'), 'home-variant')} />
      <Tabs.Screen
        name="mocks"
        options={createTabOptions(t('mocks.tab'), 'file-document-edit-outline')}
      />
      <Tabs.Screen name="live" options={createTabOptions(t('live.tab'), 'access-point')} />
      <Tabs.Screen name="practice" options={createTabOptions(t('practice.tab'), 'dumbbell')} />
      <Tabs.Screen name="analysis" options={createTabOptions(t('analysis.tab'), 'chart-line')} />
    </Tabs>
  );
}
