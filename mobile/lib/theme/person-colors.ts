import type { Palette } from './palette';

export const PERSON_COLORS = [
  'personViolet',
  'personBlue',
  'personCyan',
  'personGreen',
  'personLime',
  'personYellow',
  'personOrange',
  'personRose',
  'personFuchsia',
] as const satisfies (keyof Palette)[];

/** Taken from the id, so that it is the same on every device and outlasts a change of name. */
export function personColorOf(id: string): keyof Palette {
  const sum = Array.from(id).reduce((total, character) => total + character.charCodeAt(0), 0);
  return PERSON_COLORS[sum % PERSON_COLORS.length]!;
}
