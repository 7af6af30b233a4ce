import type { TimeString } from '@fitness/core';

export type Scene = 'weights' | 'trail' | 'pool' | 'wall';

export interface Looks {
  skin: string;
  hair: string;
  hairstyle: 'short' | 'bearded' | 'curly' | 'bun' | 'bob' | 'ponytail';
  shirt: string;
}

export interface Habits {
  firstName: string;
  looks: Looks;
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

const LOOKS = {
  Alex: { skin: '#e8b48c', hair: '#4a2c1d', hairstyle: 'short', shirt: '#7c3aed' },
  Maya: { skin: '#a5683f', hair: '#21130f', hairstyle: 'curly', shirt: '#e11d63' },
  Jonas: { skin: '#f3c9a8', hair: '#b4622d', hairstyle: 'bearded', shirt: '#0f766e' },
  Priya: { skin: '#c58a5a', hair: '#1b1420', hairstyle: 'bun', shirt: '#e8590c' },
  Diego: { skin: '#d29b6c', hair: '#231815', hairstyle: 'bearded', shirt: '#2563eb' },
  Hana: { skin: '#f5d2b0', hair: '#1d1a26', hairstyle: 'bob', shirt: '#0d9488' },
  Tom: { skin: '#f6cdb4', hair: '#d9a441', hairstyle: 'short', shirt: '#dc2626' },
  Zara: { skin: '#8a5433', hair: '#1a1013', hairstyle: 'ponytail', shirt: '#d97706' },
} satisfies Record<string, Looks>;

// prettier-ignore
export const CAST: Habits[] = [
  { firstName: 'Alex', zone: 0, trainingDays: [1, 3, 5], trainsAt: '18:00', place: 'Iron Works', scene: 'weights', misses: 0, extras: 0.25, skipsEveryWeeks: 4, awayDaysAgo: 40, looks: LOOKS.Alex },
  { firstName: 'Maya', zone: 0, trainingDays: [1, 2, 4, 6], trainsAt: '07:00', place: 'Ridge Trail', scene: 'trail', misses: 0, extras: 0.05, skipsEveryWeeks: 5, awayDaysAgo: 61, looks: LOOKS.Maya },
  { firstName: 'Jonas', zone: 0, trainingDays: [2, 4, 0], trainsAt: '19:30', place: 'Crux Bouldering', scene: 'wall', misses: 0.12, extras: 0.2, skipsEveryWeeks: 3, awayDaysAgo: 26, looks: LOOKS.Jonas },
  { firstName: 'Priya', zone: 1, trainingDays: [1, 3, 5, 0], trainsAt: '06:30', place: 'Harbour Pool', scene: 'pool', misses: 0.04, extras: 0.05, skipsEveryWeeks: 6, awayDaysAgo: 33, looks: LOOKS.Priya },
  { firstName: 'Diego', zone: 1, trainingDays: [1, 2, 4, 5], trainsAt: '12:15', place: 'Eastside Barbell', scene: 'weights', misses: 0.15, extras: 0.15, skipsEveryWeeks: 7, awayDaysAgo: 75, looks: LOOKS.Diego },
  { firstName: 'Hana', zone: 2, trainingDays: [1, 3, 6], trainsAt: '06:15', place: 'Headland Loop', scene: 'trail', misses: 0.03, extras: 0.25, skipsEveryWeeks: 8, awayDaysAgo: 54, looks: LOOKS.Hana },
  { firstName: 'Tom', zone: 2, trainingDays: [3, 6], trainsAt: '17:30', place: 'Northside Lido', scene: 'pool', misses: 0.25, extras: 0.05, skipsEveryWeeks: 5, awayDaysAgo: 12, looks: LOOKS.Tom },
  { firstName: 'Zara', zone: 0, trainingDays: [2, 5, 6], trainsAt: '09:00', place: 'The Hangar', scene: 'wall', misses: 0.08, extras: 0.1, skipsEveryWeeks: 6, awayDaysAgo: 110, looks: LOOKS.Zara },
];

const FARAWAY_ZONES = ['America/New_York', 'Australia/Sydney', 'Europe/London'];

export function zonesAround(homeZone: string): string[] {
  return [...new Set([homeZone, ...FARAWAY_ZONES])].slice(0, 3);
}
