import { z } from 'zod';
import { emailField, nameField, optionalText, typedText } from './fields';
import type { RouteTable } from './route';

/** Shown until the user picks a name. It is never taken from their e-mail address, which is private. */
export const DEFAULT_DISPLAY_NAME = 'New member';

/** The member of the demo's group whom a visitor signs in as. */
export const DEMO_EMAIL = 'demo@example.com';

const meSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  timezone: z.string(),
});
export type Me = z.infer<typeof meSchema>;

const signedInSchema = z.object({ token: z.string(), user: meSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const SHORT_CODE = { alphabet: '0123456789', length: 6, minutes: 10 };
/**
 * Too long to guess, so its tries need no limit. It outlasts the hour in which an address's mails can be used up.
 * With no digits, its start is never taken for a short code.
 */
export const LONG_CODE = { alphabet: 'ACDEFGHJKMNPQRTWXY', length: 16, minutes: 70 };

const CODE_MESSAGE = `The code has six digits, or ${LONG_CODE.length} letters.`;
const signInCodeField = typedText('Enter the code.', CODE_MESSAGE)
  .overwrite((code) => code.replace(/[\s.\u2010-\u2015-]/g, '').toUpperCase())
  .regex(new RegExp(`^(\\d{${SHORT_CODE.length}}|[A-Z]{${LONG_CODE.length}})$`), CODE_MESSAGE);

/** What lets a new account be made under `SIGN_UP=invited`. Any other sign-in ignores it. */
const invitationSchema = z.object({
  inviteToken: z.string('The invite token must be text.').optional(),
  groupCode: z.string('The group code must be text.').optional(),
});
export type Invitation = z.infer<typeof invitationSchema>;

const providerField = z.enum(['apple', 'google'], 'The provider must be "apple" or "google".');

export const accountRoutes = {
  getHealth: { method: 'GET', path: '/health', summary: 'Check that the server is up', public: true },
  getSignInMethods: {
    method: 'GET',
    path: '/auth/methods',
    summary: 'List the ways to sign in that this server offers',
    public: true,
    response: z.object({
      providers: z.array(providerField),
      demo: z.boolean(),
      /** Only where the demo's group is there to meet. */
      demoEmail: z.string().optional(),
    }),
  },
  requestSignInCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a sign-in code',
    public: true,
    body: z.object({ email: emailField }),
    response: z.object({
      /** With "operator" nothing was sent: whoever runs the server issues the code. */
      sentBy: z.enum(['email', 'terminal', 'operator']),
      /** The mail server has not confirmed the mail. */
      delayed: z.boolean().optional(),
    }),
  },
  signInWithCode: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a token',
    public: true,
    body: z.object({ email: emailField, code: signInCodeField, ...invitationSchema.shape }),
    response: signedInSchema,
  },
  signInWithProvider: {
    method: 'POST',
    path: '/auth/social',
    summary: "Exchange Apple's or Google's ID token for a token",
    public: true,
    body: z.object({
      provider: providerField,
      idToken: z.string('Send the ID token.').max(8192, 'That ID token is too long.'),
      /** As it stands in the token, if the app asked for one. */
      nonce: z.string().optional(),
      /** Apple gives the name to the app, once, and not in the token. */
      displayName: z.string().optional(),
      /** Apple's, so that its token can be revoked when the account is deleted. */
      authorizationCode: optionalText('The authorization code', 1024).nullish(),
      ...invitationSchema.shape,
    }),
    response: signedInSchema,
  },
  signInAsDemo: {
    method: 'POST',
    path: '/auth/demo',
    summary: 'Sign in with any address and no code (only under DEMO_SIGN_IN=1)',
    public: true,
    body: z.object({ email: emailField, ...invitationSchema.shape }),
    response: signedInSchema,
  },
  signOut: { method: 'POST', path: '/auth/sign-out', summary: 'Revoke this token' },
  signOutOthers: {
    method: 'POST',
    path: '/auth/sign-out-others',
    summary: 'Revoke all my tokens but this one',
  },
  getMe: { method: 'GET', path: '/me', summary: 'Read my profile', response: meSchema },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change my name or time zone',
    body: z.object({
      displayName: nameField.optional(),
      timezone: typedText('Pick a time zone.', 'That is not a time zone.').trim().optional(),
    }),
    response: meSchema,
  },
  setProfilePhoto: {
    method: 'PUT',
    path: '/me/photo',
    summary: 'Set my profile photo, cut to a square',
    upload: 'photo',
  },
  removeProfilePhoto: { method: 'DELETE', path: '/me/photo', summary: 'Remove my profile photo' },
  exportMe: {
    method: 'GET',
    path: '/me/export',
    summary: 'Download my data and photos',
    download: 'application/zip',
  },
  deleteMe: { method: 'DELETE', path: '/me', summary: 'Delete my account and everything in it' },
  listTimezones: {
    method: 'GET',
    path: '/timezones',
    summary: 'List the time zones, each with its offset from UTC now',
    response: z.object({ timezones: z.array(z.object({ name: z.string(), offsetMinutes: z.number() })) }),
  },
} as const satisfies RouteTable;
