import { type RouteResponse, type ZoneOffsets, wallClockAt, wallClockWithOffset } from '@fitness/core';
import type { Change } from '@/stores/write-requests';
import { ZONE_ALIASES } from './aliases';

export type Zone = RouteResponse<'listTimezones'>['timezones'][number];

const FILLER_WORDS = new Set(['time', 'zone', 'timezone', 'standard', 'daylight', 'summer']);
const TYPED_OFFSET = /^(?:utc|gmt)?\s*([+-])\s*(\d\d?)(?::?(\d\d))?$/i;

export function phoneZoneNamed(name: string): Zone {
  return { name, offsetMinutes: -new Date().getTimezoneOffset() };
}

export function zoneChange({ name, offsetMinutes }: Zone): Change<'updateMe'> {
  return { kind: 'updateMe', request: { body: { timezone: name }, offsetMinutes } };
}

function wordsOf(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f']/g, '')
    .toLowerCase()
    .split(/[\s_/.,-]+/)
    .filter(Boolean);
}

/**
 * The zones at a typed offset ("GMT+2"), or else those in whose name or aliases each typed word starts a word,
 * whatever the case, accents and punctuation. Whole aliases come first, so "UK" puts London above Kyiv.
 */
export function searchZones(zones: Zone[], typed: string): Zone[] {
  const [, sign, hours, minutes = 0] = TYPED_OFFSET.exec(typed.trim()) ?? [];
  if (sign) {
    const offset = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    return zones.filter(({ offsetMinutes }) => offsetMinutes === offset);
  }
  const wanted = wordsOf(typed).filter((word) => !FILLER_WORDS.has(word));
  const aliasesOf = ({ name }: Zone): string => ZONE_ALIASES[name] ?? '';
  const isNamed = (zone: Zone): boolean =>
    aliasesOf(zone)
      .split(', ')
      .some((alias) => alias !== '' && alias.toLowerCase() === wanted.join(' '));
  return zones
    .filter((zone) => {
      const words = wordsOf(`${zone.name} ${aliasesOf(zone)}`);
      return wanted.every((start) => words.some((word) => word.startsWith(start)));
    })
    .sort((first, second) => Number(isNamed(second)) - Number(isNamed(first)));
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
