import { DEFAULT_DISPLAY_NAME, type Me } from '@fitness/core';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { nameSchema } from '@/components/settings/NameField';
import { callApi } from '@/lib/api/client';
import { type Draft, useDraft } from '@/lib/hooks/useDraft';
import { usePhoneZone } from '@/lib/hooks/usePhoneZone';
import { type PlaceDraft, usePlaceDraft } from '@/lib/hooks/usePlaceDraft';
import { submit } from '@/lib/outbox/queue';
import { type Schedule, scheduleSchema, typedRoutine } from '@/lib/routine/schemas';
import { type Position, forgetProgress, keepProgress, readProgress } from './progress';

const FIRST_REMINDER_TIME = '18:00';
const reminderSchema = typedRoutine.pick({ reminderTime: true });

export interface Onboarding {
  position: Position;
  moveTo(position: Position): void;
  name: Draft<{ displayName: string }>;
  schedule: Draft<Schedule>;
  reminder: Draft<{ reminderTime: string }>;
  place: PlaceDraft;
  timezone: string;
  setTimezone(zoneName: string): void;
  pickDays(trainingDays: number[]): void;
  pickTarget(sessionsPerWeek: number): void;
  /** Saves the name at once, since an invite shows it. */
  saveName(): Promise<unknown>;
  finish: UseMutationResult<void, Error, { skipped: string[] }>;
}

/** Holds every answer above the steps, so that going back or restarting the app loses nothing. */
export function useOnboarding(me: Me): Onboarding {
  const [kept] = useState(readProgress);
  const [position, moveTo] = useState(kept?.position ?? { index: 0, skipped: [] });
  const name = useDraft(
    nameSchema,
    kept?.name ?? {
      displayName: me.displayName === DEFAULT_DISPLAY_NAME ? '' : me.displayName,
    },
  );
  const schedule = useDraft<Schedule, Schedule>(
    scheduleSchema,
    kept?.schedule ?? { trainingDays: [], sessionsPerWeek: 1 },
  );
  const reminder = useDraft(reminderSchema, kept?.reminder ?? { reminderTime: FIRST_REMINDER_TIME });
  const place = usePlaceDraft(undefined, kept?.place);
  const phoneZone = usePhoneZone();
  const [timezone, setTimezone] = useState(kept?.timezone ?? phoneZone ?? me.timezone);
  const [targetFollowsDays, setTargetFollowsDays] = useState(kept?.targetFollowsDays ?? true);

  useEffect(
    () =>
      keepProgress({
        position,
        name: name.values,
        schedule: schedule.values,
        reminder: reminder.values,
        place: place.values,
        timezone,
        targetFollowsDays,
      }),
    [position, name.values, schedule.values, reminder.values, place.values, timezone, targetFollowsDays],
  );

  const finish = useMutation({
    retry: false,
    onSuccess: forgetProgress,
    async mutationFn({ skipped }: { skipped: string[] }) {
      if (!name.parsed || !schedule.parsed || !reminder.parsed) throw new Error('A step was left unchecked');
      await submit('updateMe', { body: { ...name.parsed, timezone } });
      if (place.parsed && !skipped.includes('place')) await submit('createPlace', { body: place.parsed });
      // Last: it ends onboarding, and its first day is read in the zone saved above.
      await submit('saveRoutine', { body: { ...schedule.parsed, ...reminder.parsed } });
    },
  });

  return {
    position,
    moveTo,
    name,
    schedule,
    reminder,
    place,
    timezone,
    setTimezone,
    finish,
    saveName: () => callApi('updateMe', { body: { ...name.parsed, timezone } }),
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
