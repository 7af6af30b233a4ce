import { reasonOf } from '../../platform/log';

/** What is wrong, and what the operator should do about it. */
export class Fault extends Error {
  constructor(
    cause: string,
    readonly remedy: string,
  ) {
    super(cause);
  }
}

/** Pairs of a pattern for an error's code and message, and the remedy. The first that matches is given. */
export type Remedies = [RegExp, string][];

/** For a promise's `catch`. It looks under the general errors in which `fetch` and the mailer wrap the real one. */
export function failWith(otherwise: string, remedies: Remedies = []): (error: Error) => never {
  return (error) => {
    if (error instanceof Fault) throw error;
    const cause = (error.cause ?? error) as NodeJS.ErrnoException;
    const reason = reasonOf(cause).replace(/\s+/g, ' ').trim();
    const match = remedies.find(([pattern]) => pattern.test(`${cause.code} ${reason}`));
    throw new Fault(reason, match?.[1] ?? otherwise);
  };
}
