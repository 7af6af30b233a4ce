import { DEFAULT_DISPLAY_NAME, type Me } from '@fitness/core';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { callApi } from '@/lib/api/client';
import { type NameDraft, useNameDraft } from '@/lib/hooks/account/useNameDraft';
import { useOfflineWrite } from '@/lib/hooks/api/useOfflineWrite';
import { type Draft, useDraft } from '@/lib/hooks/forms/useDraft';
import { type PlaceDraft, usePlaceDraft } from '@/lib/hooks/places/usePlaceDraft';
import { usePhoneZone } from '@/lib/hooks/zones/usePhoneZone';
import { useZoneNamed } from '@/lib/hooks/zones/useZoneNamed';
import { type Schedule, scheduleSchema, typedRoutine } from '@/lib/routine/schemas';
import { type Position, forgetProgress, keepProgress, readProgress } from './progress';

const FIRST_REMINDER_TIME = '18:00';
const reminderSchema = typedRoutine.pick({ reminderTime: true });

export interface Onboarding {
  position: Position;
  moveTo(position: Position): void;
  name: NameDraft;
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
  const [position, moveTo] = useState<Position>(kept?.position ?? { stepId: 'name', skipped: [] });
  const name = useNameDraft(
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

  const offsetMinutes = useZoneNamed(timezone)?.offsetMinutes;
  const saveMe = useOfflineWrite('updateMe').mutateAsync;
  const savePlace = useOfflineWrite('createPlace').mutateAsync;
  const saveRoutine = useOfflineWrite('saveRoutine').mutateAsync;
  const finish = useMutation({
    retry: false,
    onSuccess: forgetProgress,
    async mutationFn({ skipped }: { skipped: string[] }) {
      if (!name.parsed || !schedule.parsed || !reminder.parsed) throw new Error('A step was left unchecked');
      await saveMe({ body: { ...name.parsed, timezone }, offsetMinutes });
      if (place.parsed && !skipped.includes('place')) await savePlace({ body: place.parsed });
      // Last: it ends onboarding, and its first day is read in the zone saved above.
      await saveRoutine({ body: { ...schedule.parsed, ...reminder.parsed } });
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
