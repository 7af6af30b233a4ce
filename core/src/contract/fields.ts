import { z } from 'zod';
import { tidyName, tidyText, visiblePartOf } from '../text/invisible';
import { LIMITS } from './limits';

// Ids are compared as text, so one spelling is kept.
export const idField = z.guid('That id is not a UUID.').toLowerCase();

export const byId = z.object({ id: idField });

const DATE_MESSAGE = 'Use a real date between the years 2000 and 2999, written as YYYY-MM-DD.';
export const dateField = z.iso.date(DATE_MESSAGE).startsWith('2', DATE_MESSAGE);

const instantFormat = { offset: true, error: 'Use an ISO 8601 time, such as 2027-01-04T18:30:00Z.' };
// ISO 8601 lets the seconds be left out, and zod's default format does not.
export const instantField = z.union(
  [z.iso.datetime(instantFormat), z.iso.datetime({ ...instantFormat, precision: z.TimePrecision.Minute })],
  instantFormat.error,
);

/** The user's date when they made a change, for one that may wait on a phone with no connection. */
export const madeOnField = dateField.optional();

export const timeField = z
  .string('Enter a time.')
  .trim()
  .overwrite((time) => time.padStart(5, '0'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a 24-hour time, such as 18:30.');

export const emailField = z
  .string('Enter your e-mail address.')
  .overwrite(visiblePartOf)
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .regex(z.regexes.html5Email, 'Enter an e-mail address, such as name@example.com.')
  .regex(/@.+\..+/, 'Enter an e-mail address, such as name@example.com.');

// Neither database can store a NUL or half of a surrogate pair unchanged.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Tidied text that may be empty. Its length is in characters, so an emoji counts once. */
export function optionalText(label: string, maxCharacters: number, tidy = tidyText): z.ZodString {
  const fits = (text: string): boolean =>
    text.length <= maxCharacters || (text.length <= 2 * maxCharacters && [...text].length <= maxCharacters);
  return (
    z
      .string(`${label} must be text.`)
      .refine((text) => !UNSTORABLE.test(text), `${label} contains a character that cannot be stored.`)
      .overwrite(tidy)
      // Worded only when needed, since loading Intl would slow the app's start.
      .refine(fits, {
        error: () => `${label} can be at most ${maxCharacters.toLocaleString('en')} characters.`,
      })
      .meta({ maxLength: maxCharacters })
  );
}

export function requiredText(label: string, maxCharacters: number, tidy = tidyText): z.ZodString {
  return optionalText(label, maxCharacters, tidy).min(1, `${label} cannot be empty.`);
}

export const nameField = requiredText('A name', LIMITS.nameCharacters, tidyName);

export function numberBetween(label: string, min: number, max: number): z.ZodNumber {
  const message = `${label} must be a number from ${min} to ${max}.`;
  return z.number(message).min(min, message).max(max, message);
}

export function integerBetween(label: string, min: number, max: number): z.ZodNumber {
  return numberBetween(label, min, max).int(`${label} must be a whole number.`);
}

/** A whole number in a query string. */
export function queryInteger(label: string, min: number, max: number): z.ZodType<number, number | string> {
  return z.coerce.number<number | string>(`${label} must be a number.`).pipe(integerBetween(label, min, max));
}

export const coordinateFields = {
  lat: numberBetween('Latitude', -90, 90),
  lng: numberBetween('Longitude', -180, 180),
};
