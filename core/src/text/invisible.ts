/** Embeddings, overrides and isolates. Left open, one reorders the rest of whatever sentence quotes the text. */
const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

/** Hangul's fillers and the empty braille cell are drawn as a gap, though Unicode does not call them spaces. */
const GAPS = /[\s\u115F\u1160\u2800\u3164\uFFA0]+/g;

const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cc}\uFFF9-\uFFFB]/gu;

/** Invisible, but they shape their neighbours in Persian, Indic, Mongolian and Japanese names, and in emoji. */
const SHAPERS = /\p{Join_Control}|\p{Variation_Selector}|[\u180E\u{E0020}-\u{E007F}]/u;

/** For codes, addresses and links, in which nothing invisible belongs. */
export function visiblePartOf(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** Trimmed, and safe to quote. Empty if there is nothing to see. */
export function tidyText(text: string): string {
  const isBlank = visiblePartOf(text).replace(GAPS, '') === '';
  return isBlank ? '' : text.replace(DIRECTION_CONTROLS, '').trim();
}

/** The same on one line, with single spaces and nothing hidden between its letters. */
export function tidyName(name: string): string {
  const words = name
    .split(GAPS)
    .map((word) => tidyText(word.replace(INVISIBLE, (hidden) => (SHAPERS.test(hidden) ? hidden : ''))));
  return words.filter(Boolean).join(' ');
}
