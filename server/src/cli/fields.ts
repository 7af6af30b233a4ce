import { dateField, integerBetween } from '@fitness/core';
import { z } from 'zod';

const MAX_COUNT = 1_000_000_000;
const GROUPED_DIGITS = /^\d{1,3}([, _]\d{3})+$/;

/** Year first, with any usual separator. Other orders are refused, because 03/04 could be March or April. */
export const typedDate = z
  .string()
  .trim()
  .overwrite((date) => date.replace(/[/.]/g, '-').replace(/-(\d)\b/g, '-0$1'))
  .pipe(dateField);

/** "1,500" and "1 500" are read as 1500. "1.500" is refused, because it could be one and a half. */
export function typedCount(label: string): z.ZodType<number> {
  return z
    .string()
    .trim()
    .overwrite((count) => (GROUPED_DIGITS.test(count) ? count.replace(/\D/g, '') : count))
    .regex(/^-?\d+$/, `${label} must be a whole number, such as 1500.`)
    .transform(Number)
    .pipe(integerBetween(label, 1, MAX_COUNT));
}
