import { type Logger, pino } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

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
