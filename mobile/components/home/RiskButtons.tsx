import { appPaths, firstSkippableDate, mondayOf } from '@fitness/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PauseRoutineButton } from '@/components/routine/PauseRoutineButton';
import { Button } from '@/components/ui/button';
import { useHasSomeoneToAsk } from '@/lib/hooks/partners/useHasSomeoneToAsk';
import { usePendingSkips } from '@/lib/hooks/skips/useSkipRequests';
import { openSkipForm } from '@/lib/navigation/skip-form';
import type { Training } from '@/lib/training';
import { IllnessButton } from './IllnessButton';

const MAIN_LOOK = { variant: 'outline', className: 'min-h-11 grow px-2' } as const;

function MainButton({ training }: { training: Training }): ReactElement {
  const asked = usePendingSkips().sent.find(({ date }) => mondayOf(date) === training.week.monday);
  const date = useHasSomeoneToAsk() ? firstSkippableDate(training.ledger.facts, training.moment) : undefined;
  if (asked)
    return (
      <Button
        label="Skip pending"
        onPress={() => router.push(appPaths.skipRequest(asked.id))}
        {...MAIN_LOOK}
      />
    );
  if (date) return <Button label="Ask for a skip" onPress={() => openSkipForm({ date })} {...MAIN_LOOK} />;
  return <PauseRoutineButton training={training} label="Pause" {...MAIN_LOOK} />;
}

/** What can still save a week at risk, a skip request first. */
export function RiskButtons({ training }: { training: Training }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-1">
      <MainButton training={training} />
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
