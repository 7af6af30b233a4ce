import { DEFAULT_DISPLAY_NAME } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InboxBell } from '@/components/inbox/InboxBell';
import { Avatar } from '@/components/ui/avatar';
import { SingleTap } from '@/components/ui/single-tap';
import { Wordmark } from '@/components/ui/wordmark';
import { useMe } from '@/lib/hooks/account/useMe';
import { useSettingsPanel } from '@/stores/settings-panel';

export function TabHeader(): ReactElement {
  const me = useMe().data;
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-border bg-background" style={{ paddingTop: insets.top }}>
      <View className="h-[60px] flex-row items-center justify-center">
        <SingleTap
          role="button"
          aria-label="Settings"
          onPress={() => useSettingsPanel.setState({ open: true })}
          className="absolute left-3 top-2 h-11 w-11 items-center justify-center rounded-full active:opacity-60"
        >
          <Avatar id={me?.id} name={me?.displayName ?? DEFAULT_DISPLAY_NAME} url={me?.avatarUrl} size={36} />
        </SingleTap>
        <Wordmark />
        <InboxBell className="absolute right-3 top-2" />
      </View>
    </View>
  );
}
