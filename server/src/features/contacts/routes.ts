import type { Handlers } from '../../platform/http/handlers';
import { spendAttempt } from '../../platform/rate-limits';
import { readContext, transact } from '../../platform/transaction';
import { dropRequestsBetween } from '../../domain/partners/requests';
import { forgetPhoneNumber, matchContacts } from './matching';
import { acceptPartnership, readPartnerRequests, requestPartnership } from './partner-requests';
import { contactSecretOf } from './secret';

// Each match could be 10,000 guesses at who has which number.
const MATCHES_PER_HOUR = 5;

export const contactHandlers = {
  async getContactMatching({ userId }, { db }) {
    const user = await db.selectFrom('users').select('phoneHash').where('id', '=', userId).executeTakeFirst();
    return { enabled: Boolean(user?.phoneHash) };
  },

  async matchContacts({ userId, body }, services) {
    await spendAttempt(readContext(services), {
      key: `contacts:${userId}`,
      perHour: MATCHES_PER_HOUR,
      message: 'You have searched your contacts several times just now. Try again in an hour.',
    });
    const secret = await contactSecretOf(services.db, services.settings.CONTACT_SECRET);
    return { matches: await transact(services, (tx) => matchContacts(tx, userId, body, secret)) };
  },

  deletePhoneNumber: ({ userId }, services) => transact(services, (tx) => forgetPhoneNumber(tx, userId)),

  listPartnerRequests: async ({ userId }, { db }) => ({
    received: await readPartnerRequests(db, userId, 'received'),
    sent: await readPartnerRequests(db, userId, 'sent'),
  }),

  requestPartnership: ({ userId, params }, services) =>
    transact(services, (tx) => requestPartnership(tx, userId, params.userId)),

  acceptPartnership: ({ userId, params }, services) =>
    transact(services, async (tx) => ({ chatId: await acceptPartnership(tx, userId, params.userId) })),

  dropPartnerRequest: ({ userId, params }, { db }) => dropRequestsBetween(db, userId, params.userId),
} satisfies Partial<Handlers>;
