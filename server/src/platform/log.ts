import { type Logger, pino } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** A connection that was refused at each of a host's addresses has a code and no message. */
export function reasonOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

export function createLog({ LOG_LEVEL }: Settings): Log {
  return pino({
    level: LOG_LEVEL,
    serializers: {
      // A database error's other fields quote the row, which may hold coordinates or an address.
      err: (error: NodeJS.ErrnoException) => ({
        message: error.message,
        code: error.code,
        stack: error.stack,
      }),
    },
  });
}
