import type { TimeString } from '@fitness/core';

export type Scene = 'weights' | 'trail' | 'pool' | 'wall';

export interface Habits {
  firstName: string;
  /** Which of the group's three time zones they live in. */
  zone: 0 | 1 | 2;
  trainingDays: number[];
  trainsAt: TimeString;
  place: string;
  scene: Scene;
  /** The chance of missing a training day without asking. */
  misses: number;
  /** The chance of training on a rest day. */
  extras: number;
  /** Asks to skip one day in so many weeks. */
  skipsEveryWeeks: number;
  /** When their latest holiday began, counted back from the end of the history. */
  awayDaysAgo: number;
}

// prettier-ignore
export const CAST: Habits[] = [
  { firstName: 'Alex', zone: 0, trainingDays: [1, 3, 5], trainsAt: '18:00', place: 'Iron Works', scene: 'weights', misses: 0, extras: 0.25, skipsEveryWeeks: 4, awayDaysAgo: 40 },
  { firstName: 'Maya', zone: 0, trainingDays: [1, 2, 4, 6], trainsAt: '07:00', place: 'Ridge Trail', scene: 'trail', misses: 0, extras: 0.05, skipsEveryWeeks: 5, awayDaysAgo: 61 },
  { firstName: 'Jonas', zone: 0, trainingDays: [2, 4, 0], trainsAt: '19:30', place: 'Crux Bouldering', scene: 'wall', misses: 0.12, extras: 0.2, skipsEveryWeeks: 3, awayDaysAgo: 26 },
  { firstName: 'Priya', zone: 1, trainingDays: [1, 3, 5, 0], trainsAt: '06:30', place: 'Harbour Pool', scene: 'pool', misses: 0.04, extras: 0.05, skipsEveryWeeks: 6, awayDaysAgo: 33 },
  { firstName: 'Diego', zone: 1, trainingDays: [1, 2, 4, 5], trainsAt: '12:15', place: 'Eastside Barbell', scene: 'weights', misses: 0.15, extras: 0.15, skipsEveryWeeks: 7, awayDaysAgo: 75 },
  { firstName: 'Hana', zone: 2, trainingDays: [1, 3, 6], trainsAt: '06:15', place: 'Headland Loop', scene: 'trail', misses: 0.03, extras: 0.25, skipsEveryWeeks: 8, awayDaysAgo: 54 },
  { firstName: 'Tom', zone: 2, trainingDays: [3, 6], trainsAt: '17:30', place: 'Northside Lido', scene: 'pool', misses: 0.25, extras: 0.05, skipsEveryWeeks: 5, awayDaysAgo: 12 },
  { firstName: 'Zara', zone: 0, trainingDays: [2, 5, 6], trainsAt: '09:00', place: 'The Hangar', scene: 'wall', misses: 0.08, extras: 0.1, skipsEveryWeeks: 6, awayDaysAgo: 110 },
];

const FARAWAY_ZONES = ['America/New_York', 'Australia/Sydney', 'Europe/London'];

export function zonesAround(homeZone: string): string[] {
  return [...new Set([homeZone, ...FARAWAY_ZONES])].slice(0, 3);
}
