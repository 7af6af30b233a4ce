import type { TimeString } from '@fitness/core';

const TYPED_TIME = /^(\d{1,2})(?:[:.,h]?([0-5]\d)|h)?(?:([ap])\.?(?:m\.?)?)?$/;

/** Reads "7pm", "7.30", "0730" or "19h30". Undefined for anything that is not a time of day. */
export function readTypedTime(typed: string): TimeString | undefined {
  const [, digits, minutes = '00', half] = TYPED_TIME.exec(typed.toLowerCase().replace(/\s/g, '')) ?? [];
  if (digits === undefined) return undefined;
  const typedHour = Number(digits);
  if (half ? typedHour < 1 || typedHour > 12 : typedHour > 23) return undefined;
  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}
