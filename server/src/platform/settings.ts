import { createPrivateKey } from 'node:crypto';
import { resolve } from 'node:path';
import { z } from 'zod';

const APPLE_KEYS_URL = 'https://appleid.apple.com/auth/keys';
const APPLE_TOKEN_URL = 'https://appleid.apple.com/auth/token';
const APPLE_REVOKE_URL = 'https://appleid.apple.com/auth/revoke';
const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const LOOPBACK_HOST = /^(localhost|127(\.\d{1,3}){3}|::1)$/;

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};

const urlWith = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const listOf = (commaSeparated: string): string[] => commaSeparated.split(',').map((entry) => entry.trim());

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const privateKey = z.string().transform((pem, context) => {
  try {
    // A setting is often kept on one line, with its line breaks written out.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('must be the text of a .p8 key file');
    return z.NEVER;
  }
});

const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default('data')
      .transform((path) => resolve(path)),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user@host/database')
      .optional(),
    S3_URL: urlWith(/^https?$/, 'http://store.internal:8333/photos')
      .transform((url) => url.replace(/\/+$/, ''))
      .optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    PUBLIC_URL: urlWith(/^https?$/, 'https://train.example.com')
      .transform((url) => new URL(url).origin)
      .optional(),
    SMTP_URL: urlWith(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
    MAIL_FROM: z.string().optional(),
    SIGN_UP: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['open', 'invited'], 'must be open or invited'))
      .default('open'),
    RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(1200),
    CACHED_READS: wholeNumber(0, 100_000).default(200),
    TRUST_PROXY: z
      .string()
      .refine(
        (proxies) => listOf(proxies).every((proxy) => proxyAddress.safeParse(proxy).success),
        'must list the addresses of the proxies, such as loopback or 10.0.0.0/8',
      )
      .optional(),
    CORS_ORIGIN: z.string().transform(listOf).optional(),
    APP_ID: z.string().default('app.fitnessaccountability'),
    APPLE_TEAM_ID: z.string().optional(),
    ANDROID_CERT_SHA256: z.string().transform(listOf).optional(),
    APPLE_CLIENT_IDS: z.string().transform(listOf).optional(),
    APPLE_KEYS_URL: urlWith(/^https?$/, APPLE_KEYS_URL).default(APPLE_KEYS_URL),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: privateKey.optional(),
    APPLE_TOKEN_URL: urlWith(/^https?$/, APPLE_TOKEN_URL).default(APPLE_TOKEN_URL),
    APPLE_REVOKE_URL: urlWith(/^https?$/, APPLE_REVOKE_URL).default(APPLE_REVOKE_URL),
    GOOGLE_CLIENT_IDS: z.string().transform(listOf).optional(),
    GOOGLE_KEYS_URL: urlWith(/^https?$/, GOOGLE_KEYS_URL).default(GOOGLE_KEYS_URL),
    CONTACT_SECRET: z.string().min(16, 'must be at least 16 characters').optional(),
    WEB_DIR: z.string().optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    DEMO_SIGN_IN: z.stringbool('must be 1 or 0').default(false),
  })
  .refine((given) => !given.APPLE_PRIVATE_KEY || (given.APPLE_KEY_ID && given.APPLE_TEAM_ID), {
    path: ['APPLE_PRIVATE_KEY'],
    error: 'needs APPLE_KEY_ID and APPLE_TEAM_ID too',
  })
  .refine(
    ({ DEMO_SIGN_IN, HOST, PUBLIC_URL }) => !DEMO_SIGN_IN || (LOOPBACK_HOST.test(HOST) && !PUBLIC_URL),
    {
      path: ['DEMO_SIGN_IN'],
      error: 'lets anyone sign in as anyone, so it needs a loopback HOST and no PUBLIC_URL',
    },
  )
  .refine((given) => !given.S3_URL || (given.S3_ACCESS_KEY_ID && given.S3_SECRET_ACCESS_KEY), {
    path: ['S3_URL'],
    error: 'needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY too',
  });

export type Settings = z.infer<typeof settingsSchema>;

/** A server that listens only on loopback can be reached from outside only through a proxy on its own machine. */
export function trustedProxies({ TRUST_PROXY, HOST }: Settings): string | false {
  return TRUST_PROXY ?? (LOOPBACK_HOST.test(HOST) && 'loopback');
}

/** A blank variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'));
}
