/** A flag, a keycap, or joined pictures that may each have a skin tone or a region's tags. Unicode's UTS #51. */
const ONE_EMOJI =
  /\p{Regional_Indicator}{2}|[\d#*]\uFE0F\u20E3|\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]+)?(?:\u200D\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier})?){0,3}/u;

const STYLE_SELECTORS = /\uFE0E|\uFE0F/g;
const DRAWN_AS_TEXT = /(?!\p{Emoji_Presentation})\p{Emoji}(?!\p{Emoji_Modifier})/gu;

/** Keyboards differ on where they add U+FE0F. This has it exactly where the picture needs it. */
export function standardEmoji(emoji: string): string {
  return emoji.replace(STYLE_SELECTORS, '').replace(DRAWN_AS_TEXT, '$&\uFE0F');
}

/** Whole, and in its standard spelling. */
export function firstEmojiIn(text: string): string | undefined {
  return ONE_EMOJI.exec(standardEmoji(text))?.[0];
}
