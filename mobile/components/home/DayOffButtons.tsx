import { isSavable } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useHasSomeoneToAsk } from '@/lib/hooks/partners/useHasSomeoneToAsk';
import { openSkipForm } from '@/lib/navigation/skip-form';
import type { Training } from '@/lib/training';
import { IllnessButton } from './IllnessButton';

/** The quiet alternatives beneath Check in. A week at risk has its own, in its card. */
export function DayOffButtons({ training }: { training: Training }): ReactElement | null {
  const hasSomeoneToAsk = useHasSomeoneToAsk();
  if (training.paused || isSavable(training.risk)) return null;
  return (
    <View className="-mb-3 flex-row flex-wrap justify-center gap-x-4">
      {hasSomeoneToAsk && !training.risk && (
        <Button
          label="Ask to skip a day"
          variant="ghost"
          onPress={() => openSkipForm({})}
          className="min-h-11 px-2"
        />
      )}
      <IllnessButton training={training} />
    </View>
  );
}
