import { hash, randomBytes } from 'node:crypto';

export function sha256(text: string): string {
  return hash('sha256', text, 'base64url');
}

export function randomToken(bytes: number): string {
  return randomBytes(bytes).toString('base64url');
}
