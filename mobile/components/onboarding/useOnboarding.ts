import { DEFAULT_DISPLAY_NAME, type Me } from '@fitness/core';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { nameSchema } from '@/components/settings/NameField';
import { type Draft, useDraft } from '@/lib/hooks/useDraft';
import { usePhoneZone } from '@/lib/hooks/usePhoneZone';
import { type PlaceDraft, usePlaceDraft } from '@/lib/hooks/usePlaceDraft';
import { submit } from '@/lib/outbox/queue';
import { type Schedule, scheduleSchema, typedRoutine } from '@/lib/routine/schemas';

const FIRST_REMINDER_TIME = '18:00';
const reminderSchema = typedRoutine.pick({ reminderTime: true });

export interface Onboarding {
  name: Draft<{ displayName: string }>;
  schedule: Draft<Schedule>;
  reminder: Draft<{ reminderTime: string }>;
  place: PlaceDraft;
  timezone: string;
  setTimezone(zoneName: string): void;
  pickDays(trainingDays: number[]): void;
  pickTarget(sessionsPerWeek: number): void;
  finish: UseMutationResult<void, Error, { skipped: string[] }>;
}

/** Holds every answer above the steps, so that going back loses nothing. */
export function useOnboarding(me: Me): Onboarding {
  const name = useDraft(nameSchema, {
    displayName: me.displayName === DEFAULT_DISPLAY_NAME ? '' : me.displayName,
  });
  const schedule = useDraft<Schedule, Schedule>(scheduleSchema, { trainingDays: [], sessionsPerWeek: 1 });
  const reminder = useDraft(reminderSchema, { reminderTime: FIRST_REMINDER_TIME });
  const place = usePlaceDraft();
  const [timezone, setTimezone] = useState(usePhoneZone() ?? me.timezone);
  const [targetFollowsDays, setTargetFollowsDays] = useState(true);

  const finish = useMutation({
    retry: false,
    async mutationFn({ skipped }: { skipped: string[] }) {
      if (!name.parsed || !schedule.parsed || !reminder.parsed) throw new Error('A step was left unchecked');
      await submit('updateMe', { body: { ...name.parsed, timezone } });
      if (place.parsed && !skipped.includes('place')) await submit('createPlace', { body: place.parsed });
      // Last: it ends onboarding, and its first day is read in the zone saved above.
      await submit('saveRoutine', { body: { ...schedule.parsed, ...reminder.parsed } });
    },
  });

  return {
    name,
    schedule,
    reminder,
    place,
    timezone,
    setTimezone,
    finish,
    pickDays(trainingDays) {
      schedule.change({ trainingDays });
      if (targetFollowsDays) schedule.change({ sessionsPerWeek: Math.max(1, trainingDays.length) });
    },
    pickTarget(sessionsPerWeek) {
      setTargetFollowsDays(false);
      schedule.change({ sessionsPerWeek });
    },
  };
}
