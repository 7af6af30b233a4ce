import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const SCRIPT = String(process.env.TEST_SERVER_SCRIPT);
const START_TIMEOUT_MS = 90_000;

export interface RealServer {
  url: string;
  /** Puts the server's clock this far ahead of the phone's. */
  setClockAhead(aheadMs: number): Promise<void>;
  runJobs(): Promise<void>;
  /** Restarts on a sample's data, at the time that it was made. Returns the data folder. */
  openSample(format: string): Promise<string>;
  rowsOf(table: string): Promise<Record<string, unknown>[]>;
  // With `social`, from the stand-in for Apple and Google:
  idToken(provider: 'apple' | 'google', claims: object): Promise<string>;
  authorizationCode(): Promise<string>;
  appleTokensIssued(): Promise<number>;
}

/** The real server, in a child process on loopback, for the tests of one file. */
export function serverForFile({ social = false } = {}): RealServer {
  let child: ReturnType<typeof fork>;
  const command =
    (name: keyof RealServer) =>
    async (...args: unknown[]) => {
      child.send({ name, args });
      const [{ result }] = await once(child, 'message');
      return result;
    };
  const server: RealServer = {
    url: '',
    setClockAhead: command('setClockAhead'),
    runJobs: command('runJobs'),
    openSample: command('openSample'),
    rowsOf: command('rowsOf'),
    idToken: command('idToken'),
    authorizationCode: command('authorizationCode'),
    appleTokensIssued: command('appleTokensIssued'),
  };

  beforeAll(async () => {
    child = fork(SCRIPT, social ? ['--social'] : [], {
      execArgv: [],
      cwd: join(__dirname, '../..'),
    });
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
