import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const ENTRY = join(__dirname, '../../server/src/testing/child-process.ts');
const START_TIMEOUT_MS = 90_000;

export interface RealServer {
  url: string;
  /** Puts the server's clock this far ahead of the phone's. */
  setClockAhead(aheadMs: number): Promise<void>;
}

/** The real server, in a child process on loopback, for the tests of one file. */
export function serverForFile(): RealServer {
  let child: ReturnType<typeof fork>;
  const server: RealServer = {
    url: '',
    async setClockAhead(aheadMs) {
      child.send({ aheadMs });
      await once(child, 'message');
    },
  };

  beforeAll(async () => {
    child = fork(ENTRY, { execArgv: ['--import', 'tsx'], cwd: join(__dirname, '../..') });
    server.url = await new Promise((resolve, reject) => {
      child.once('message', resolve);
      child.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
    });
  }, START_TIMEOUT_MS);
  afterEach(() => server.setClockAhead(0));
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}
