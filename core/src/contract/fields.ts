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

/** Room for the spaces and invisible characters that tidying removes. */
const UNTIDY_ROOM = 1000;

/** The start of any text that is tidied or matched. On a megabyte of text, some of that would take minutes. */
export function typedText(missing: string, tooLong: string | (() => string), maxLength = 0): z.ZodString {
  return z.string(missing).max(maxLength + UNTIDY_ROOM, { error: tooLong, abort: true });
}

const TIME_MESSAGE = 'Use a 24-hour time, such as 18:30.';
export const timeField = typedText('Enter a time.', TIME_MESSAGE)
  .trim()
  .overwrite((time) => time.padStart(5, '0'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_MESSAGE);

const LONG_EMAIL_MESSAGE = 'That e-mail address is too long.';
export const emailField = typedText('Enter your e-mail address.', LONG_EMAIL_MESSAGE)
  .overwrite(visiblePartOf)
  .trim()
  .toLowerCase()
  .max(254, LONG_EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, 'Enter an e-mail address, such as name@example.com.')
  .regex(/@.+\..+/, 'Enter an e-mail address, such as name@example.com.');

// Neither database can store a NUL or half of a surrogate pair unchanged.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Tidied text that may be empty. Its length is in characters, so an emoji counts once. */
export function optionalText(label: string, maxCharacters: number, tidy = tidyText): z.ZodString {
  const fits = (text: string): boolean =>
    text.length <= maxCharacters || (text.length <= 2 * maxCharacters && [...text].length <= maxCharacters);
  // Worded only when needed, since loading Intl would slow the app's start.
  const tooLong = (): string => `${label} can be at most ${maxCharacters.toLocaleString('en')} characters.`;
  return typedText(`${label} must be text.`, tooLong, 2 * maxCharacters)
    .refine((text) => !UNSTORABLE.test(text), `${label} contains a character that cannot be stored.`)
    .overwrite(tidy)
    .refine(fits, { error: tooLong })
    .meta({ maxLength: maxCharacters });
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
