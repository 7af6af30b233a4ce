import { hash, randomBytes, randomInt } from 'node:crypto';

export function sha256(text: string): string {
  return hash('sha256', text, 'base64url');
}

export function randomToken(bytes: number): string {
  return randomBytes(bytes).toString('base64url');
}

/** For a person to type. */
export function randomCode({ alphabet, length }: { alphabet: string; length: number }): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
