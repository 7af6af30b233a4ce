import Camera from 'lucide-react-native/icons/camera';
import Flame from 'lucide-react-native/icons/flame';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/ui/wordmark';

const POINTS = [
  { icon: Users, text: 'Pair up with a friend, or start a crew' },
  { icon: Camera, text: 'Check in with a photo and your location' },
  { icon: Flame, text: 'Keep each other’s weekly streaks going' },
];

export function Pitch(): ReactElement {
  return (
    <View className="items-center gap-6">
      <Wordmark size="large" />
      <Text variant="title" className="text-center">
        Show up for each other
      </Text>
      <View className="max-w-full gap-3">
        {POINTS.map(({ icon, text }) => (
          <View key={text} className="flex-row items-center gap-3">
            <View className="rounded-full bg-primary-soft p-2">
              <Icon as={icon} tone="primary" size={18} />
            </View>
            <Text variant="muted" className="shrink">
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
