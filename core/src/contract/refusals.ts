import { z } from 'zod';
import type { HolidayProblem } from '../holidays/rules';
import type { SkipObstacle, SkipStatus } from '../skips/rules';

/** Every reason that the server gives for a "no". Programs act on these, so none is ever renamed. */
export type RefusalCode =
  // Any route
  | 'daily-limit'
  | 'id-taken'
  | 'invalid-input'
  | 'just-deleted'
  | 'not-found'
  | 'signed-out'
  | 'too-large'
  | 'too-many-requests'
  | 'unavailable'
  // Accounts
  | 'address-rejected'
  | 'bad-id-token'
  | 'code-expired'
  | 'invite-needed'
  | 'provider-off'
  | 'unknown-timezone'
  | 'wrong-code'
  // Check-ins
  | 'bad-photo'
  | 'cannot-question'
  | 'empty-upload'
  | 'captured-in-future'
  | 'day-held'
  | 'photo-unavailable'
  | 'too-late'
  | 'too-many-places'
  | 'week-closed'
  // Partners, groups and chats
  | 'already-nudged'
  | 'cannot-join'
  | 'cannot-pair'
  | 'group-full'
  | 'invite-invalid'
  | 'not-owner'
  | 'nudge-not-needed'
  | 'own-invite'
  | 'too-many-groups'
  | 'too-many-partners'
  | 'too-many-reactions'
  // Skips and holidays
  | 'holiday-not-begun'
  | 'not-a-partner'
  | 'not-yours'
  | `skip-${SkipObstacle | SkipStatus}`
  | HolidayProblem['code'];

export interface RefusalBody {
  error: { code: RefusalCode; message: string };
}

/** The code is documented as any text, since a later server may know more of them than a client does. */
export const refusalSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
