import type { RouteRequest } from '@fitness/core';

/** What the server needs to sign someone in. */
export type Credentials = RouteRequest<'signInWithProvider'>['body'];
