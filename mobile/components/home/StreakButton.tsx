import { type Streak, counted } from '@fitness/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { SingleTap } from '@/components/ui/single-tap';
import { Text } from '@/components/ui/text';
import { TIGHT_TEXT_SCALE } from '@/lib/theme/text-size';
import { cn } from '@/lib/utils';

export function StreakButton({ streak: { current, best } }: { streak: Streak }): ReactElement {
  const isLit = current > 0;
  const isStartingOver = !isLit && best > 0;
  return (
    <SingleTap
      role="button"
      aria-label={`Streak: ${counted(current, 'week')}. Best: ${counted(best, 'week')}.${isStartingOver ? ' A fresh start.' : ''}`}
      accessibilityHint="Opens your streak history"
      onPress={() => router.push('/streak')}
      className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
    >
      <View
        className={cn(
          'h-10 w-10 items-center justify-center rounded-full',
          isLit ? 'bg-primary' : 'bg-primary-soft',
        )}
      >
        <Icon
          as={isStartingOver ? Sprout : Flame}
          size={22}
          tone={isLit ? 'onPrimary' : 'primary'}
          filled={isLit}
        />
      </View>
      <View className="flex-1">
        <Text maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="text-xl font-bold">
          {isStartingOver ? (
            'A fresh start'
          ) : (
            <>
              <Text testID="streak" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="text-xl font-bold">
                {current}
              </Text>
              -week streak
            </>
          )}
        </Text>
        <View className="flex-row items-center gap-0.5">
          <Text variant="caption" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} className="shrink">
            Best: {counted(best, 'week')}
          </Text>
          <Icon as={ChevronRight} tone="muted" size={14} />
        </View>
      </View>
    </SingleTap>
  );
}
