import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { BUILT_SERVER } from './paths';
import { systemClock } from '../../server/src/platform/clock';
import type { Environment, Host } from '../../server/src/testing';
import { type IdentityProvider, startIdentityProvider } from '../../server/src/testing/identity-provider';

export interface BuiltServer extends Host {
  /** On loopback, in place of Apple and Google. */
  identityProvider: IdentityProvider;
  /** Call before whatever makes the server print. Resolves with the pattern's first group. */
  nextPrinted(pattern: RegExp): Promise<string>;
  /** All that it has printed, on either stream. */
  printed: string[];
  pid: number;
  stop(): Promise<void>;
  crash(): Promise<void>;
}

export const UNTHROTTLED_SETTINGS: Environment = {
  PORT: '0',
  DEMO_SIGN_IN: '1',
  RATE_LIMIT_PER_MINUTE: '1000000000',
};

/** Runs `dist/server.js` in a process of its own, so that it shares no event loop with the timer. */
export async function startBuiltServer(
  settings: Environment,
  nodeOptions: string[] = [],
  executable = BUILT_SERVER,
): Promise<BuiltServer> {
  const identityProvider = await startIdentityProvider(systemClock);
  const child = spawn(process.execPath, [...nodeOptions, executable], {
    env: {
      ...UNTHROTTLED_SETTINGS,
      ...identityProvider.settings,
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit').finally(identityProvider.stop);
  const lines = createInterface({ input: child.stdout });
  const printed: string[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => printed.push(String(text)));
  const end = async (signal: NodeJS.Signals): Promise<void> => {
    child.kill(signal);
    await exited;
  };

  const nextPrinted = (pattern: RegExp): Promise<string> =>
    new Promise((resolve, reject) => {
      void exited.then(() =>
        reject(new Error(`The server stopped without printing ${pattern}:\n${printed.join('')}`)),
      );
      lines.on('line', function onLine(line) {
        const found = pattern.exec(line)?.[1];
        if (found === undefined) return;
        lines.off('line', onLine);
        resolve(found);
      });
    });

  return {
    url: await nextPrinted(/running at (\S+)/),
    clock: systemClock,
    identityProvider,
    nextPrinted,
    printed,
    pid: Number(child.pid),
    stop: () => end('SIGTERM'),
    crash: () => end('SIGKILL'),
  };
}
