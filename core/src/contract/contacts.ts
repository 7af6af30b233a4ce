import { z } from 'zod';
import { personSchema } from '../social/member';
import { typedText } from './fields';
import { LIMITS } from './limits';
import { bounded } from './lists';
import { byUserId } from './partners';
import type { RouteTable } from './route';

/** A number is sent as the hex SHA-256 of its E.164 form followed by this. Changing it unmatches everyone. */
export const CONTACT_SALT = 'fitness-accountability/contacts/1';

const HASH_MESSAGE = 'Send SHA-256 hashes in hex, never the numbers.';
const hashField = typedText(HASH_MESSAGE, HASH_MESSAGE)
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/, HASH_MESSAGE);

const matchSchema = personSchema.extend({
  /** Which of the hashes just sent it is, so that the phone can show its own name for them. */
  contactIndex: z.number(),
});
export type ContactMatch = z.infer<typeof matchSchema>;

const partnerRequestSchema = personSchema.extend({
  /** The group in which it was asked for. Null for a contact match. */
  groupName: z.string().nullable(),
});
export type PartnerRequest = z.infer<typeof partnerRequestSchema>;

export const contactRoutes = {
  getContactMatching: {
    method: 'GET',
    path: '/contacts',
    summary: 'See whether my number and contact hashes are stored',
    response: z.object({ enabled: z.boolean() }),
  },
  matchContacts: {
    method: 'POST',
    path: '/contacts',
    summary: 'Store my hashed number and contacts, and list who among them is here',
    body: z.object({
      phoneHash: hashField,
      contactHashes: bounded(
        z.array(hashField),
        LIMITS.contactHashes,
        () => `At most ${LIMITS.contactHashes.toLocaleString('en')} numbers can be matched.`,
      ),
    }),
    response: z.object({ matches: z.array(matchSchema) }),
  },
  deletePhoneNumber: {
    method: 'DELETE',
    path: '/contacts',
    summary: "Delete my number's hash and all my contact hashes",
  },
  listPartnerRequests: {
    method: 'GET',
    path: '/partner-requests',
    summary: 'List pending partnerships',
    response: z.object({ received: z.array(partnerRequestSchema), sent: z.array(partnerRequestSchema) }),
  },
  requestPartnership: {
    method: 'POST',
    path: '/partner-requests/:userId',
    summary: 'Ask a matched contact, or a member of one of my groups, to be my partner',
    params: byUserId,
  },
  acceptPartnership: {
    method: 'POST',
    path: '/partner-requests/:userId/accept',
    summary: "Accept someone's request",
    params: byUserId,
    response: z.object({ chatId: z.string() }),
  },
  dropPartnerRequest: {
    method: 'DELETE',
    path: '/partner-requests/:userId',
    summary: "Decline someone's request, or take back my own",
    params: byUserId,
  },
} as const satisfies RouteTable;
