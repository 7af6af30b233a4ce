import { TopTabs } from 'expo-router/js-top-tabs';
import type { ReactElement } from 'react';
import { useTopTabOptions } from '@/components/shell/top-tab-options';

export default function ProgressLayout(): ReactElement {
  return (
    <TopTabs backBehavior="none" screenOptions={useTopTabOptions()}>
      <TopTabs.Screen name="medals" options={{ title: 'Medals' }} />
      <TopTabs.Screen name="wrap" options={{ title: 'Wrap' }} />
      <TopTabs.Screen name="challenge" options={{ title: 'Challenge' }} />
    </TopTabs>
  );
}
