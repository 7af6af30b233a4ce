import { LIMITS } from '@fitness/core';
import type { FastifyError } from 'fastify';
import { ZodError } from 'zod';
import type { Log } from '../log';
import { Refusal, conflict, invalid, unavailable } from '../refusal';
import { lostToDeletion } from '../transaction';

const megabytes = (bytes: number): number => bytes / 1024 / 1024;

export const NOT_JSON = new Refusal(415, 'invalid-input', 'Send the request as application/json.');

const FRAMEWORK_REFUSALS: Record<string, Refusal> = {
  FST_ERR_CTP_BODY_TOO_LARGE: new Refusal(
    413,
    'too-large',
    `A request can be at most ${megabytes(LIMITS.jsonBytes)} MB.`,
  ),
  FST_REQ_FILE_TOO_LARGE: new Refusal(
    413,
    'too-large',
    `A photo can be at most ${megabytes(LIMITS.photoBytes)} MB.`,
  ),
  FST_ERR_CTP_INVALID_JSON_BODY: invalid('invalid-input', 'The request is not valid JSON.'),
  FST_ERR_CTP_INVALID_MEDIA_TYPE: NOT_JSON,
  FST_ERR_BAD_URL: invalid('invalid-input', 'That address is not valid.'),
};

function describeIssue({ issues: [issue] }: ZodError): string {
  if (!issue) return 'The request is not valid.';
  // The contract's own messages are whole sentences. Zod's defaults are not, and do not name the field.
  if (issue.message.endsWith('.')) return issue.message;
  return `${issue.path.join('.') || 'The request'} is not valid (${issue.message}).`;
}

function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return invalid('invalid-input', describeIssue(error));
  if (lostToDeletion(error)) return conflict('just-deleted', 'That has just been deleted.');

  const { code, statusCode = 500, message } = error as FastifyError;
  const known = FRAMEWORK_REFUSALS[code];
  if (known) return known;
  if (statusCode < 500) return new Refusal(statusCode, 'invalid-input', message);
  return unavailable('The server could not do that just now. Try again in a moment.', error);
}

/** What to tell the client about any error. Faults on our side are logged, by the name of what failed. */
export function explain(error: unknown, log: Log, during: string | undefined): Refusal {
  const refusal = refusalOf(error);
  if (refusal.status >= 500) log.error({ err: refusal.cause, during }, refusal.message);
  return refusal;
}
