import { DEMO_EMAIL, type Me } from '@fitness/core';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables';
import type { Handlers } from '../../platform/http/handlers';
import { networkOf } from '../../platform/rate-limits';
import { signedOut } from '../../platform/refusal';
import { transact } from '../../platform/transaction';
import { listZones } from '../../platform/zones';
import { changeProfile } from '../../domain/chats/profiles';
import { changeZone } from '../training/commands';
import { admissionFor } from './admission';
import { sendSignInCode } from './code-delivery';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';
import { ME_COLUMNS, accountFor, createLogin, demoTokenFor, revokeLogins } from './logins';
import { signInWithCode } from './sign-in-codes';
import { providersOf, signInWithProvider } from './social';

function readMe(db: Db, userId: string): Promise<Me> {
  return db
    .selectFrom('users')
    .select(ME_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signedOut);
}

export const accountHandlers = {
  async getHealth(_request, { db }) {
    await sql`select 1`.execute(db);
  },

  async getSignInMethods(_request, { db, settings }) {
    const providers = providersOf(settings);
    if (!settings.DEMO_SIGN_IN) return { providers, demo: false };
    const visitor = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', DEMO_EMAIL)
      .executeTakeFirst();
    return { providers, demo: true, demoEmail: visitor && DEMO_EMAIL };
  },

  requestSignInCode: ({ body, ip }, services) => sendSignInCode(services, body.email, networkOf(ip)),

  signInWithCode: ({ body, ip }, services) => signInWithCode(services, body, networkOf(ip)),

  signInWithProvider: ({ body }, services) => signInWithProvider(services, body),

  // Served only under DEMO_SIGN_IN, and `authenticate` refuses its tokens otherwise.
  async signInAsDemo({ body: { email, ...invitation } }, services) {
    const admit = await admissionFor(services, invitation, email);
    return transact(services, async (tx) =>
      createLogin(tx, await accountFor(tx, email, admit), demoTokenFor(email)),
    );
  },

  signOut: ({ tokenHash }, services) =>
    transact(services, (tx) => revokeLogins(tx, (login) => login('tokenHash', '=', tokenHash))),

  signOutOthers: ({ userId, tokenHash }, services) =>
    transact(services, (tx) =>
      revokeLogins(tx, (login) => login('userId', '=', userId).and('tokenHash', '!=', tokenHash)),
    ),

  getMe: ({ userId }, { db }) => readMe(db, userId),

  updateMe: ({ userId, body: { displayName, timezone } }, services) =>
    transact(services, async (tx) => {
      if (timezone !== undefined) await changeZone(tx, userId, timezone);
      if (displayName) await changeProfile(tx, userId, { displayName });
      return readMe(tx.db, userId);
    }),

  exportMe: async ({ userId }, services) => ({ read: () => exportAccount(services, userId) }),

  deleteMe: ({ userId }, services) => deleteAccount(services, userId),

  listTimezones: async (_request, { clock }) => ({ timezones: listZones(clock.nowMs()) }),
} satisfies Partial<Handlers>;
