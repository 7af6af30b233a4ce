import { GROUP_CODE_ALPHABET, GROUP_CODE_LENGTH } from '@fitness/core';

const PRIVATE_PATTERNS = [
  // Links, and the paths that let someone in.
  /\b[a-z][\w+.-]*:\/\/\S+/gi,
  /\/(?:invites?|join)\/\S+/gi,
  // A value that is named as private.
  /\b(?:token|code|lat|lng|latitude|longitude)\\?["']?\s*[:=]\s*[^\s,&}]+/gi,
  // E-mail addresses.
  /[^\s@]+@[^\s@]+/g,
  // Tokens and hashes. An invite's token is the shortest.
  /[\w-]{24,}/g,
  new RegExp(
    `\\b[${GROUP_CODE_ALPHABET}](?:[ -]?[${GROUP_CODE_ALPHABET}]){${GROUP_CODE_LENGTH - 1}}\\b`,
    'g',
  ),
  // Coordinates, then phone numbers and sign-in codes.
  /-?\d+\.\d{2,}/g,
  /\+?\d[\d ()-]{4,}\d/g,
];

/** An error's message may quote whatever the failing code was handling. */
export function scrub(message: string): string {
  return PRIVATE_PATTERNS.reduce((text, pattern) => text.replace(pattern, '[removed]'), message);
}
