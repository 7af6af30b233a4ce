import { execFile } from 'node:child_process';
import { join } from 'node:path';
import type { Environment } from './server';

/** Runs the executable from its source, in a process of its own. */
export function runCommand(
  environment: Environment,
  ...words: string[]
): Promise<{ code: unknown; out: string; err: string }> {
  const command = ['--import', 'tsx', join(import.meta.dirname, '../main.ts'), ...words];
  const env = { PATH: process.env.PATH, ...environment };
  return new Promise((resolve) => {
    execFile(process.execPath, command, { env }, (error, out, err) =>
      resolve({ code: error?.code ?? 0, out, err }),
    );
  });
}
