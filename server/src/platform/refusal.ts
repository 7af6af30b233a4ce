import type { RefusalBody, RefusalCode } from '@fitness/core';

/** A "no" that the user should read. Throwing one rolls back the transaction that it is in. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: RefusalCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  get body(): RefusalBody {
    return { error: { code: this.code, message: this.message } };
  }
}

export const invalid = (code: RefusalCode, message: string): Refusal => new Refusal(400, code, message);
export const signedOut = (): Refusal => new Refusal(401, 'signed-out', 'Sign in to continue.');
export const notFound = (what: string): Refusal =>
  new Refusal(404, 'not-found', `That ${what} was not found.`);
export const conflict = (code: RefusalCode, message: string): Refusal => new Refusal(409, code, message);
export const tooMany = (message: string): Refusal => new Refusal(429, 'too-many-requests', message);
export const idTaken = (): Refusal => conflict('id-taken', 'That id is already in use. Send a new one.');

/** A passing fault on our side, which the app retries. */
export const unavailable = (message: string, cause: unknown): Refusal =>
  new Refusal(503, 'unavailable', message, { cause });
