import { useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RoundButton } from '@/components/ui/round-button';
import { useSystemBack } from '@/lib/hooks/navigation/useSystemBack';
import type { WayToAdd } from './WaysToAdd';

export function AddPeopleRows({ ways, onPick }: { ways: WayToAdd[]; onPick?(): void }): ReactElement {
  return (
    <View>
      {ways.map(({ icon, title, subtitle, start }) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          leading={
            <View className="rounded-full bg-primary-soft p-2.5">
              <Icon as={icon} tone="primary" />
            </View>
          }
          onPress={() => {
            onPick?.();
            start();
          }}
        />
      ))}
    </View>
  );
}

/** Its menu is no modal, since iOS would not present the next sheet while that one closed. */
export function AddPeopleButton({ ways }: { ways: WayToAdd[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  useSystemBack(open ? close : null);
  useFocusEffect(useCallback(() => close, [close]));
  return (
    <>
      {open && (
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
          className="absolute inset-0 bg-background/80"
        />
      )}
      <RoundButton
        icon={open ? X : Plus}
        label="Add people"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <View
          pointerEvents="box-none"
          onAccessibilityEscape={close}
          className="absolute inset-x-4 bottom-20 top-4 justify-end"
        >
          <Card className="shrink p-0 shadow-lg">
            <ScrollView contentContainerClassName="px-4 py-2">
              <AddPeopleRows ways={ways} onPick={close} />
            </ScrollView>
          </Card>
        </View>
      )}
    </>
  );
}
