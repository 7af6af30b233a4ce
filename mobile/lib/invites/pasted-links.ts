import { appPaths } from '@fitness/core';
import type { Href } from 'expo-router';

// People paste the whole message, not only its link.
const TOKEN_IN_TEXT = /\/invite\/([\w-]+)/i;
const CODE_IN_TEXT = /\/join\/([a-z\d-]+)/i;

export function linkedCodeIn(text: string): string | undefined {
  return CODE_IN_TEXT.exec(text)?.[1];
}

/** The screen that a pasted invite link or join link opens. */
export function linkedPathIn(text: string): Href | undefined {
  const token = TOKEN_IN_TEXT.exec(text)?.[1];
  if (token) return appPaths.invite(token);
  const code = linkedCodeIn(text);
  return code ? appPaths.join(code) : undefined;
}
