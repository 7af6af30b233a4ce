import { counted } from '@fitness/core';
import type { WriteKind } from '@/stores/write-requests';

export function demoHint(demoEmail?: string): string {
  return demoEmail
    ? `Sign in as ${demoEmail} to meet a made-up crew. Any other address starts afresh, with no code.`
    : 'Any e-mail address signs in, with no code.';
}

export function signOutNote(unsent: WriteKind[]): string {
  if (unsent.length === 0) return 'Your streak and check-ins stay in your account.';
  const deadline = unsent.includes('createCheckIn')
    ? ' A check-in is lost unless it is sent within six hours of its photo.'
    : '';
  return `${counted(unsent.length, 'change has', 'changes have')} not been sent yet, and will wait on this phone until you sign in again.${deadline}`;
}
