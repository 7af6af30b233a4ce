import { type Streak, counted } from '@fitness/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';

export function StreakCard({ streak: { current, best } }: { streak: Streak }): ReactElement {
  const isLit = current > 0;
  return (
    <Card
      aria-label={`Streak: ${counted(current, 'week')}. Best: ${counted(best, 'week')}.`}
      accessibilityHint="Opens your streak history"
      onPress={() => router.push('/streak')}
      className="flex-row items-center gap-4 border-transparent bg-primary-soft py-5"
    >
      <View
        className={cn('h-16 w-16 items-center justify-center rounded-full', isLit ? 'bg-primary' : 'bg-card')}
      >
        <Icon as={Flame} size={34} tone={isLit ? 'onPrimary' : 'primary'} filled={isLit} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text testID="streak" maxFontSizeMultiplier={1.4} className="text-[44px] font-bold leading-[50px]">
            {current}
          </Text>
          <Text maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="text-lg font-semibold">
            week streak
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Icon as={Trophy} size={14} tone="muted" />
          <Text variant="muted" className="shrink">
            Best: {counted(best, 'week')}
          </Text>
        </View>
      </View>
      <Icon as={ChevronRight} tone="muted" />
    </Card>
  );
}
