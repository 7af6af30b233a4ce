import { tokenize } from 'linkifyjs';

/** A bare domain is left alone, since "done.so tired" is more often a missing space. */
const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;
/** Emoji and a phone keyboard's punctuation, which linkify would take for part of an address. */
const ADDRESS_END = /([“”„‘’«»…–—。，！？]|\p{Extended_Pictographic})/u;

interface TextPart {
  text: string;
  href?: string;
}

/** Splits a message around its web addresses. No other scheme becomes a link. */
export function splitAtLinks(message: string): TextPart[] {
  const tokens = message.split(ADDRESS_END).flatMap((piece) => tokenize(piece));
  return tokens.map((token) => {
    const text = token.toString();
    return token.t === 'url' && WEB_ADDRESS.test(text) ? { text, href: token.toHref('https') } : { text };
  });
}
