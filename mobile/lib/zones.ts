import { type RouteResponse, type ZoneOffsets, wallClockAt, wallClockWithOffset } from '@fitness/core';

export type Zone = RouteResponse<'listTimezones'>['timezones'][number];

/** "New York" for America/New_York. */
export function cityOf(zoneName: string): string {
  return zoneName.slice(zoneName.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function wordsOf(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f']/g, '')
    .toLowerCase()
    .split(/[\s_/.,-]+/)
    .filter(Boolean);
}

/** The zones in which each typed word starts a word, whatever the case, accents and punctuation. */
export function searchZones(zones: Zone[], typed: string): Zone[] {
  const wanted = wordsOf(typed);
  return zones.filter(({ name }) => {
    const words = wordsOf(name);
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  });
}

/** Names alone would not do: Asia/Calcutta and Asia/Kolkata are one zone. Nor would clocks: a phone's zone data can be stale. */
export function zonesDiffer(
  phone: Zone,
  account: { timezone: string; offsets: ZoneOffsets },
  nowMs: number,
): boolean {
  const onPhone = wallClockWithOffset(nowMs, phone.offsetMinutes);
  const onAccount = wallClockAt(account.offsets, nowMs);
  return (
    phone.name !== account.timezone && (onPhone.date !== onAccount.date || onPhone.time !== onAccount.time)
  );
}
