import { firstSkippableDate } from '@fitness/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PauseRoutineButton } from '@/components/routine/PauseRoutineButton';
import { Button } from '@/components/ui/button';
import { useHasSomeoneToAsk } from '@/lib/hooks/partners/useHasSomeoneToAsk';
import { openSkipForm } from '@/lib/navigation/skip-form';
import type { Training } from '@/lib/training';
import { IllnessButton } from './IllnessButton';

const MAIN_CLASS = 'min-h-11 grow px-2';

/** What can still save a week at risk, a skip request first. */
export function RiskButtons({ training }: { training: Training }): ReactElement {
  const date = useHasSomeoneToAsk() ? firstSkippableDate(training.ledger.facts, training.moment) : undefined;
  return (
    <View className="flex-row flex-wrap gap-1">
      {date ? (
        <Button
          label="Ask for a skip"
          variant="outline"
          onPress={() => openSkipForm({ date })}
          className={MAIN_CLASS}
        />
      ) : (
        <PauseRoutineButton training={training} label="Pause" variant="outline" className={MAIN_CLASS} />
      )}
      <IllnessButton training={training} />
      <Button
        label="I’m away"
        variant="ghost"
        onPress={() => router.push('/holidays/new')}
        className="min-h-11 px-2"
      />
    </View>
  );
}
