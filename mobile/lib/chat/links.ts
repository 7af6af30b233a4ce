import { tokenize } from 'linkifyjs';

/** A bare domain is left alone, since "done.so tired" is more often a missing space. */
const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;

export interface TextPart {
  text: string;
  href?: string;
}

/** Splits a message around its web addresses. No other scheme becomes a link. */
export function splitAtLinks(message: string): TextPart[] {
  return tokenize(message).map((token) => {
    const text = token.toString();
    return token.t === 'url' && WEB_ADDRESS.test(text) ? { text, href: token.toHref('https') } : { text };
  });
}
