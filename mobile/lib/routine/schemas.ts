import { routineInput } from '@fitness/core';
import { z } from 'zod';
import { readTypedTime } from './typed-time';

/** The server's rules, but taking the time as people type it. */
export const typedRoutine = routineInput.extend({
  reminderTime: z.preprocess(
    (typed: string) => readTypedTime(typed),
    z.string('Enter a time, such as 18:30 or 7pm.'),
  ),
});

export const scheduleSchema = typedRoutine.pick({ trainingDays: true, sessionsPerWeek: true });
export type Schedule = z.infer<typeof scheduleSchema>;
