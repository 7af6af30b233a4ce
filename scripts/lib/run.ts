import { availableParallelism } from 'node:os';
import { ExecaError, execa } from 'execa';
import { MOBILE_DIR, ROOT_DIR } from './paths';

/** Runs a program, installed ones first, with its output shown. It throws if the program fails. */
export const run = execa({ cwd: ROOT_DIR, preferLocal: true, localDir: ROOT_DIR, stdio: 'inherit' });

// A phone build's settings in mobile/.env.local must not reach the web app.
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

export async function expoExport(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  // Metro's default would leave one of two cores idle.
  await run('expo', ['export', '--max-workers', String(availableParallelism()), ...args], {
    cwd: MOBILE_DIR,
    env: { ...EXPO_ENV, NODE_ENV: 'production', ...env },
  });
}

/** Writes `mobile/.expo/types`, without which tsc takes any text for a route's path. */
export async function writeRouteTypes(): Promise<void> {
  await run({ cwd: MOBILE_DIR, env: EXPO_ENV })`expo customize tsconfig.json`;
}

export function say(line: string): void {
  process.stdout.write(`${line}\n`);
}

/** A program that failed has already said why, so a stack trace would only bury its output. */
export async function runScript(script: () => Promise<void>): Promise<void> {
  try {
    await script();
  } catch (error) {
    if (!(error instanceof ExecaError)) throw error;
    process.stderr.write(`\n${error.shortMessage}\n`);
    process.exitCode = error.exitCode ?? 1;
  }
}
