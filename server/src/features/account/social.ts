import {
  DEFAULT_DISPLAY_NAME,
  LIMITS,
  type Me,
  type ParsedRouteRequest,
  type SignedIn,
  emailField,
  nameField,
} from '@fitness/core';
import { type JWTPayload, type JWTVerifyGetKey, createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { invalid, unavailable } from '../../platform/refusal';
import type { Services } from '../../platform/services';
import type { Settings } from '../../platform/settings';
import { type Tx, transact } from '../../platform/transaction';
import { changeProfile } from '../../domain/chats/profiles';
import { type Admit, admissionFor } from './admission';
import { APPLE_ISSUER, keepAppleCode } from './apple-grants';
import { ME_COLUMNS, accountFor, createLogin } from './logins';

type SocialInput = ParsedRouteRequest<'signInWithProvider'>['body'];

function providerOf(
  settings: Settings,
  provider: SocialInput['provider'],
): { audience?: string[]; issuer: string[]; keysUrl: string } {
  return provider === 'apple'
    ? {
        audience: settings.APPLE_CLIENT_IDS,
        issuer: [APPLE_ISSUER],
        keysUrl: settings.APPLE_KEYS_URL,
      }
    : {
        audience: settings.GOOGLE_CLIENT_IDS,
        issuer: ['https://accounts.google.com', 'accounts.google.com'],
        keysUrl: settings.GOOGLE_KEYS_URL,
      };
}

export function providersOf(settings: Settings): SocialInput['provider'][] {
  return (['apple', 'google'] as const).filter((provider) => providerOf(settings, provider).audience);
}

// A key set caches the provider's keys, so there is one for each address.
const keySets = new Map<string, JWTVerifyGetKey>();

function keySetAt(url: string): JWTVerifyGetKey {
  const remote = keySets.get(url) ?? createRemoteJWKSet(new URL(url));
  keySets.set(url, remote);
  return async (header, token) => {
    try {
      return await remote(header, token);
    } catch (error) {
      // These two are the token's fault, not the provider's.
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw unavailable('The sign-in provider cannot be reached just now. Try again in a moment.', error);
    }
  };
}

async function verifiedClaims(
  { settings, clock }: Services,
  { provider, idToken, nonce }: SocialInput,
): Promise<JWTPayload> {
  const { audience, issuer, keysUrl } = providerOf(settings, provider);
  if (!audience) throw invalid('provider-off', 'This server does not offer that way to sign in.');

  const rejected = invalid('bad-id-token', 'That sign-in could not be confirmed. Try again.');
  const { payload } = await jwtVerify(idToken, keySetAt(keysUrl), {
    audience,
    issuer,
    algorithms: ['RS256'],
    requiredClaims: ['sub', 'exp'],
    currentDate: new Date(clock.nowMs()),
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? rejected : error;
  });
  // Google's iOS library adds a nonce of its own, which the app neither sets nor sees.
  const isLibrarysNonce = provider === 'google' && nonce === undefined;
  if (payload.nonce !== nonce && !isLibrarysNonce) throw rejected;
  return payload;
}

/** Only the name. A provider's picture is public, so no block could hide it, and showing it tells them who looks. */
async function withProvidersName(
  tx: Tx,
  user: Me,
  claims: JWTPayload,
  givenName: string | undefined,
): Promise<Me> {
  const fullName = z.string().safeParse(givenName?.trim() || claims.name).data ?? '';
  const name = nameField.safeParse([...fullName].slice(0, LIMITS.nameCharacters).join('')).data;
  if (!name || user.displayName !== DEFAULT_DISPLAY_NAME) return user;
  await changeProfile(tx, user.id, { displayName: name });
  return { ...user, displayName: name };
}

async function accountOf(tx: Tx, provider: string, claims: JWTPayload, admit: Admit): Promise<Me> {
  const identity = { provider, subject: String(claims.sub) };
  const ownerId = tx.db
    .selectFrom('identities')
    .select('userId')
    .where((row) => row.and(identity));
  // Locked, so that an account which is being deleted is not found.
  const known = await tx.db
    .selectFrom('users')
    .select(ME_COLUMNS)
    .where('id', '=', ownerId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (known) return known;

  // An unverified address is dropped, or it would open someone else's account. Apple may send the flag as text.
  const email =
    String(claims.email_verified) === 'true' ? emailField.safeParse(claims.email).data : undefined;
  const user = await accountFor(tx, email ?? null, admit);
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('identities')
    .values({ ...identity, userId: user.id })
    .onConflict((row) => row.doNothing())
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) return user;

  // Another first sign-in of the same person got there first.
  if (!email) await tx.db.deleteFrom('users').where('id', '=', user.id).execute();
  return accountOf(tx, provider, claims, admit);
}

export async function signInWithProvider(services: Services, input: SocialInput): Promise<SignedIn> {
  const claims = await verifiedClaims(services, input);
  const admit = await admissionFor(services, input, `${input.provider}:${claims.sub}`);
  return transact(services, async (tx) => {
    const user = await accountOf(tx, input.provider, claims, admit);
    if (input.provider === 'apple' && input.authorizationCode && services.settings.APPLE_PRIVATE_KEY)
      await keepAppleCode(tx, user.id, String(claims.aud), input.authorizationCode);
    return createLogin(tx, await withProvidersName(tx, user, claims, input.displayName));
  });
}
