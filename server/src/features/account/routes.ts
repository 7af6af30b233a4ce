import { DEMO_EMAIL, type Me } from '@fitness/core';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables';
import type { Handlers } from '../../platform/http/handlers';
import { loginRoom } from '../../platform/realtime';
import { signedOut } from '../../platform/refusal';
import { transact } from '../../platform/transaction';
import { listZones } from '../../platform/zones';
import { changeZone } from '../training/commands';
import { deleteAccount } from './deletion';
import { exportAccount } from './export';
import { ME_COLUMNS, accountFor, demoTokenFor, createLogin } from './logins';
import { sendSignInCode, signInWithCode } from './sign-in-codes';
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

  requestSignInCode: ({ body, ip }, services) => sendSignInCode(services, body.email, ip),

  signInWithCode: ({ body }, services) => signInWithCode(services, body.email, body.code),

  signInWithProvider: ({ body }, services) => signInWithProvider(services, body),

  // Served only under DEMO_SIGN_IN, and `authenticate` refuses its tokens otherwise.
  signInAsDemo: ({ body: { email } }, services) =>
    transact(services, async (tx) => createLogin(tx, await accountFor(tx, email), demoTokenFor(email))),

  async signOut({ tokenHash }, { db, io }) {
    await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    io.in(loginRoom(tokenHash)).disconnectSockets(true);
  },

  getMe: ({ userId }, { db }) => readMe(db, userId),

  updateMe: ({ userId, body: { displayName, timezone } }, services) =>
    transact(services, async (tx) => {
      if (timezone !== undefined) await changeZone(tx, userId, timezone);
      if (displayName)
        await tx.db.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
      return readMe(tx.db, userId);
    }),

  exportMe: async ({ userId }, services) => ({ read: () => exportAccount(services, userId) }),

  deleteMe: ({ userId }, services) => deleteAccount(services, userId),

  listTimezones: async (_request, { clock }) => ({ timezones: listZones(clock.nowMs()) }),
} satisfies Partial<Handlers>;
