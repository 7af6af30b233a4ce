import type { RefusalCode } from '@fitness/core';
import { showToast } from '@/stores/toasts';

const TOO_MANY_REQUESTS = 429;
const SIGNED_OUT = 401;

/** Its message is fit to show. `status` is 0 when the server gave no answer. */
export class ApiError extends Error {
  readonly code: RefusalCode | 'unreachable';

  constructor(
    readonly status: number,
    { code, message }: Pick<ApiError, 'code' | 'message'>,
  ) {
    super(message);
    this.code = code;
  }
}

export function unreachable(): ApiError {
  return new ApiError(0, {
    code: 'unreachable',
    message: 'The server cannot be reached. Check your connection and try again.',
  });
}

/** Asking again at once would get the same answer: any 4xx, but for an upload that was lost on the way. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status >= 400 && error.status < 500 && error.code !== 'empty-upload'
  );
}

/** A refusal of the write itself. Being signed out or too quick passes, so the write is worth keeping. */
export function isFinalRefusal(error: unknown): error is ApiError {
  return isRefusal(error) && error.status !== TOO_MANY_REQUESTS && error.status !== SIGNED_OUT;
}

export function isSignedOut(error: unknown): boolean {
  return isRefusal(error) && error.status === SIGNED_OUT;
}

export function errorTextOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', message: errorTextOf(error) });
}
