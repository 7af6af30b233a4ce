import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useStreakMakeup } from '@/lib/hooks/training/useStreakMakeup';

/** Until the details are in, it shows the streak alone, so that nothing moves under a thumb. */
export function StreakMakeup({ userId, streak }: { userId: string; streak: number }): ReactElement | null {
  const makeup = useStreakMakeup(userId, streak);
  if (streak === 0) return null;
  return (
    <View className="flex-row items-center gap-2 rounded-lg bg-primary-soft p-3">
      <Icon as={Flame} tone="primary" />
      <Text variant="label" className="flex-1">
        {makeup ?? `${streak}-week streak`}
      </Text>
    </View>
  );
}
