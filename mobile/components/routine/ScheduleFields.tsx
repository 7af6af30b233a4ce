import { DAYS_IN_WEEK, counted } from '@fitness/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import type { Schedule } from '@/lib/routine/schemas';
import { WEEKDAYS } from '@/lib/wording/routine';

interface ScheduleFieldsProps {
  schedule: Schedule;
  error?: string;
  onDaysChange: (trainingDays: number[]) => void;
  onTargetChange: (sessionsPerWeek: number) => void;
}

export function ScheduleFields({
  schedule: { trainingDays, sessionsPerWeek },
  error,
  onDaysChange,
  onTargetChange,
}: ScheduleFieldsProps): ReactElement {
  function toggle(day: number): void {
    const others = trainingDays.filter((picked) => picked !== day);
    onDaysChange(trainingDays.includes(day) ? others : [...others, day].sort());
  }

  return (
    <View className="gap-4">
      <View role="group" aria-label="Training days" className="gap-2">
        <Text variant="label">Training days</Text>
        <View className="flex-row flex-wrap gap-x-[3px] gap-y-2">
          {WEEKDAYS.map(({ day, name, short }) => (
            <Chip
              key={day}
              label={short}
              aria-label={name}
              selected={trainingDays.includes(day)}
              onPress={() => toggle(day)}
              className="grow px-1"
            />
          ))}
        </View>
        {error ? <Notice tone="error" message={error} /> : null}
      </View>
      <Stepper
        label="Sessions per week"
        value={sessionsPerWeek}
        min={1}
        max={DAYS_IN_WEEK}
        onChange={onTargetChange}
      />
      {trainingDays.length > 0 && sessionsPerWeek > trainingDays.length && (
        <Notice
          tone="warning"
          message={`You picked ${counted(trainingDays.length, 'day')} for ${sessionsPerWeek} sessions. One session counts per day, so you will need to train on other days too.`}
        />
      )}
    </View>
  );
}
