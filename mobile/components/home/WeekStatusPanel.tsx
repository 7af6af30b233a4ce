import { isSavable, streakLostLastWeek } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ResumeRoutineButton } from '@/components/routine/ResumeRoutineButton';
import { Text } from '@/components/ui/text';
import { useTodaysSession } from '@/lib/hooks/check-ins/useTodaysSession';
import { SOFT_SURFACE } from '@/lib/theme';
import type { Training } from '@/lib/training';
import { cn } from '@/lib/utils';
import { weekStatus } from '@/lib/wording/home';
import { PhotoTile } from './PhotoTile';
import { RiskButtons } from './RiskButtons';

/** The foot of my week's card: how things stand, and what can be done about it. */
export function WeekStatusPanel({ training }: { training: Training }): ReactElement {
  const { delivery, pictured } = useTodaysSession(training);
  const lostStreak = streakLostLastWeek(training.ledger, training.moment);
  const { title, body, tone } = weekStatus(training, delivery, lostStreak);
  return (
    <View className={cn('gap-2 px-3 py-2.5', tone ? SOFT_SURFACE[tone] : 'border-t border-border')}>
      <View className="flex-row items-center gap-3">
        {pictured && <PhotoTile checkIn={pictured} label="Today’s photo" className="h-16 w-16" />}
        <View accessible aria-live="polite" testID="week-status" className="flex-1">
          {title ? (
            <Text tone={tone} className={cn('font-semibold', delivery === 'none' && 'text-sm')}>
              {title}
            </Text>
          ) : null}
          <Text className="text-sm">{body}</Text>
        </View>
      </View>
      {isSavable(training.risk) && <RiskButtons training={training} />}
      <ResumeRoutineButton training={training} />
    </View>
  );
}
