import { execFile } from 'node:child_process';
import type { Environment } from './server';

/** Built from today's source before the tests start. */
export const EXECUTABLE = String(process.env.TEST_EXECUTABLE);

/** Runs the executable in a process of its own. */
export function runCommand(
  environment: Environment,
  ...words: string[]
): Promise<{ code: unknown; out: string; err: string }> {
  const command = [EXECUTABLE, ...words];
  const env = { PATH: process.env.PATH, ...environment };
  return new Promise((resolve) => {
    execFile(process.execPath, command, { env }, (error, out, err) =>
      resolve({ code: error?.code ?? 0, out, err }),
    );
  });
}
