import {
  type KeyObject,
  type KeyPairKeyObjectResult as KeyPair,
  generateKeyPair,
  randomUUID,
} from 'node:crypto';
import { once } from 'node:events';
import { type IncomingMessage, createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { type JWTPayload, SignJWT, jwtVerify } from 'jose';
import type { Clock } from '../platform/clock';
import type { Environment } from './server';

type Provider = 'apple' | 'google';
type Reply = [status: number, body?: object];

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
const CLIENT_IDS = { apple: 'app.fitnessaccountability', google: 'test.apps.googleusercontent.com' };
const TEAM_ID = 'TEAM123456';
const KEY_ID = 'KEY1234567';
const ID_TOKEN_SECONDS = 600;

export interface IdentityProvider {
  /** Turn on both providers, and point every address of theirs at this stand-in. */
  settings: Environment;
  /** While set, every request gets a 503. */
  failing: boolean;
  /** Apple's refresh tokens that were issued and not revoked. */
  refreshTokens: Set<string>;
  /** Valid for ten minutes and for a new person, unless the claims or the header say otherwise. */
  idToken(provider: Provider, claims?: JWTPayload, header?: { kid?: string }): Promise<string>;
  /** What Apple gives the app beside the ID token. It works once. */
  authorizationCode(): string;
  stop(): Promise<void>;
}

const generate = promisify(generateKeyPair);

let generated: Promise<[KeyPair, KeyPair, KeyPair]> | undefined;

/** Once for each process, since it takes longer than starting a server. */
function generateKeys(): Promise<[KeyPair, KeyPair, KeyPair]> {
  const rsa = { modulusLength: 2048 };
  generated ??= Promise.all([
    generate('rsa', rsa),
    generate('rsa', rsa),
    generate('ec', { namedCurve: 'P-256' }),
  ]);
  return generated;
}

async function isOurClient(form: URLSearchParams, key: KeyObject, clock: Clock): Promise<boolean> {
  const secret = await jwtVerify(form.get('client_secret') ?? '', key, {
    algorithms: ['ES256'],
    issuer: TEAM_ID,
    audience: ISSUERS.apple,
    subject: CLIENT_IDS.apple,
    requiredClaims: ['iat', 'exp'],
    currentDate: new Date(clock.nowMs()),
  }).catch(() => undefined);
  return secret?.protectedHeader.kid === KEY_ID && form.get('client_id') === CLIENT_IDS.apple;
}

/** Stands in, on a loopback port, for Apple's and Google's key addresses and Apple's token and revoke endpoints. */
export async function startIdentityProvider(clock: Clock): Promise<IdentityProvider> {
  const [apple, google, client] = await generateKeys();
  const signers = { apple, google };
  const unusedCodes = new Set<string>();

  async function answer(request: IncomingMessage): Promise<Reply> {
    if (provider.failing) return [503];
    const endpoint = request.url?.split('/').at(-1);
    if (endpoint === 'apple' || endpoint === 'google') {
      const key = { ...signers[endpoint].publicKey.export({ format: 'jwk' }), alg: 'RS256', use: 'sig' };
      // The real providers list several keys at a time.
      return [200, { keys: ['current', 'next'].map((kid) => ({ ...key, kid })) }];
    }

    if (!request.headers['content-type']?.startsWith('application/x-www-form-urlencoded'))
      return [400, { error: 'invalid_request' }];
    const form = new URLSearchParams(await text(request));
    if (!(await isOurClient(form, client.publicKey, clock))) return [400, { error: 'invalid_client' }];
    if (endpoint === 'revoke') {
      provider.refreshTokens.delete(form.get('token') ?? '');
      return [200];
    }
    if (form.get('grant_type') !== 'authorization_code') return [400, { error: 'unsupported_grant_type' }];
    if (!unusedCodes.delete(form.get('code') ?? '')) return [400, { error: 'invalid_grant' }];
    const refreshToken = randomUUID();
    provider.refreshTokens.add(refreshToken);
    return [200, { access_token: randomUUID(), token_type: 'Bearer', refresh_token: refreshToken }];
  }

  const server = createServer((request, response) => {
    void answer(request).then(([status, body]) =>
      response.writeHead(status, { 'content-type': 'application/json' }).end(body && JSON.stringify(body)),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // Keys are cached by address, and a later stand-in may get the same port.
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/${randomUUID()}`;

  const provider: IdentityProvider = {
    settings: {
      APPLE_CLIENT_IDS: CLIENT_IDS.apple,
      APPLE_KEYS_URL: `${url}/apple`,
      APPLE_TOKEN_URL: `${url}/token`,
      APPLE_REVOKE_URL: `${url}/revoke`,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: client.privateKey.export({ format: 'pem', type: 'pkcs8' }).toString(),
      GOOGLE_CLIENT_IDS: CLIENT_IDS.google,
      GOOGLE_KEYS_URL: `${url}/google`,
    },
    failing: false,
    refreshTokens: new Set(),
    idToken(name, claims, header) {
      const iat = Math.floor(clock.nowMs() / 1000);
      const usual = { iss: ISSUERS[name], aud: CLIENT_IDS[name], iat, exp: iat + ID_TOKEN_SECONDS };
      return new SignJWT({ ...usual, sub: randomUUID(), ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'current', ...header })
        .sign(signers[name].privateKey);
    },
    authorizationCode() {
      const code = randomUUID();
      unusedCodes.add(code);
      return code;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return provider;
}
