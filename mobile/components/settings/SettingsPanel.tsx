import { type Href, router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Moving } from '@/components/ui/motion';
import { Overlay } from '@/components/ui/overlay';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';
import { useMe } from '@/lib/hooks/account/useMe';
import { useSettingsRows } from '@/lib/hooks/settings/useSettingsRows';
import { SLIDE_IN } from '@/lib/theme/movements';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { useSettingsPanel } from '@/stores/settings-panel';
import { SignOutOthersRow } from './SignOutOthersRow';
import { SignOutRow } from './SignOutRow';

const close = (): void => useSettingsPanel.setState({ open: false });

function leaveFor(href: Href): void {
  close();
  router.push(href);
}

export function SettingsPanel(): ReactElement {
  const open = useSettingsPanel((state) => state.open);
  const me = useMe().data;
  const rows = useSettingsRows();
  const insets = useSafeAreaInsets();
  // Signing out unmounts the panel, and the next account must not find it open.
  useEffect(() => close, []);

  return (
    <Overlay open={open} onClose={close} label="Settings" className="overflow-hidden">
      <Moving movement={SLIDE_IN} style={{ flex: 1, width: '85%' }}>
        <View className="flex-1 border-r border-border bg-card" style={{ paddingBottom: insets.bottom }}>
          <View className="min-h-[60px] flex-row items-center border-b border-border pl-4 pr-2">
            <Text variant="heading" className="flex-1">
              Settings
            </Text>
            <IconButton icon={X} label="Close" tone="muted" onPress={close} />
          </View>
          <ScrollView contentContainerClassName="grow px-4">
            {me && (
              <View className="mb-2 flex-row items-center gap-3 border-b border-border py-4">
                <SingleTap
                  role="button"
                  aria-label={me.avatarUrl ? 'Change your photo' : 'Add a photo'}
                  onPress={() => leaveFor('/settings/photo')}
                  className="active:opacity-60"
                >
                  <Avatar id={me.id} name={me.displayName} url={me.avatarUrl} size={56} />
                  <View className="absolute -bottom-1 -right-1 rounded-full border-2 border-card bg-primary p-1">
                    <Icon as={Pencil} tone="onPrimary" size={12} />
                  </View>
                </SingleTap>
                <View className="flex-1">
                  <Text numberOfLines={2} maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="font-semibold">
                    {me.displayName}
                  </Text>
                  <Text variant="muted" numberOfLines={1}>
                    {me.email}
                  </Text>
                </View>
              </View>
            )}
            {rows.map(({ href, ...row }) => (
              <ListRow key={row.title} {...row} onPress={() => leaveFor(href)} />
            ))}
            <View className="mt-auto border-t border-border py-2">
              <SignOutOthersRow />
              <SignOutRow />
              <ListRow
                icon={Trash}
                title="Delete account"
                tone="destructive"
                onPress={() => leaveFor('/delete-account')}
              />
            </View>
          </ScrollView>
        </View>
      </Moving>
    </Overlay>
  );
}
