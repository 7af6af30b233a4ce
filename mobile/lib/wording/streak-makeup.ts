import { type StreakMakeup, counted } from '@fitness/core';

const PARTS = [
  ['trained', 'trained'],
  ['withSkips', 'with skips'],
  ['partlyOnHoliday', 'partly on holiday'],
  ['onHoliday', 'on holiday'],
] as const;

/** "12 weeks: 10 trained, 2 on holiday". */
export function describeMakeup(streak: number, makeup: StreakMakeup): string {
  const parts = PARTS.filter(([kind]) => makeup[kind] > 0).map(([kind, words]) => `${makeup[kind]} ${words}`);
  return `${counted(streak, 'week')}: ${parts.join(', ')}`;
}
