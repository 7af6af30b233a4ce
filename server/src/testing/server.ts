import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Clock } from '../platform/clock';
import { SQLITE_FILE } from '../platform/database/sqlite';
import type { Services } from '../platform/services';
import { type Settings, readSettings } from '../platform/settings';
import { type RunningServer, startServer } from '../server';
import { Client } from './client';
import { Person, type Profile } from './person';
import { type ThrowawayStorage, createStorage } from './storage';

/** Settings as the environment would give them. */
export type Environment = Partial<Record<keyof Settings, string>>;

const DEFAULTS: Environment = {
  PORT: '0',
  DEMO_SIGN_IN: '1',
  LOG_LEVEL: 'error',
  // A clock that stands still never starts a new minute.
  RATE_LIMIT_PER_MINUTE: '1000000000',
};

/** Each has its own connections, sockets and jobs, and they share only the storage and the clock. */
async function startAll(environment: Environment, ports: string[], clock: Clock): Promise<RunningServer[]> {
  const running: RunningServer[] = [];
  try {
    for (const PORT of ports) running.push(await startServer(readSettings({ ...environment, PORT }), clock));
    return running;
  } catch (error) {
    await Promise.all(running.map((server) => server.stop()));
    throw error;
  }
}

/** The real server on a loopback port, with throwaway storage. Its jobs run only when asked. */
export class TestServer<ServerClock extends Clock = Clock> {
  /** Has no token. */
  readonly stranger = new Client(this);

  private turn = 0;

  private constructor(
    readonly clock: ServerClock,
    private readonly storage: ThrowawayStorage,
    private environment: Environment,
    private running: RunningServer[],
  ) {}

  /** On PostgreSQL when `TEST_DATABASE_URL` is set. With a shared bucket too it is two servers, used in turn. */
  static async start<ServerClock extends Clock>(
    clock: ServerClock,
    settings: Environment = {},
  ): Promise<TestServer<ServerClock>> {
    const postgresUrl = settings.DATABASE_URL === '' ? '' : process.env.TEST_DATABASE_URL;
    const { TEST_TEMPLATE_DATABASE, TEST_TEMPLATE_FILE } = process.env;
    const storage = await createStorage(postgresUrl, TEST_TEMPLATE_DATABASE);
    if (!postgresUrl && TEST_TEMPLATE_FILE)
      await copyFile(TEST_TEMPLATE_FILE, join(storage.environment.DATA_DIR, SQLITE_FILE));
    const environment = { ...DEFAULTS, ...storage.environment, ...settings };
    const ports = [environment.PORT ?? '0', ...(environment.S3_URL ? ['0'] : [])];
    try {
      return new TestServer(clock, storage, environment, await startAll(environment, ports, clock));
    } catch (error) {
      await storage.remove();
      throw error;
    }
  }

  get url(): string {
    return (this.running[this.turn++ % this.running.length] as RunningServer).url;
  }

  get services(): Services {
    return (this.running[0] as RunningServer).services;
  }

  get servicesOfEach(): Services[] {
    return this.running.map(({ services }) => services);
  }

  signIn(profile?: Profile): Promise<Person> {
    return Person.signIn(this, profile);
  }

  async runJobs(): Promise<void> {
    await Promise.all(this.running.map(({ jobs }) => jobs.runDue()));
  }

  /** Mail leaves after the jobs, which do not wait for it. */
  async mailSent(): Promise<void> {
    await Promise.all(this.running.map(({ mail }) => mail.idle()));
  }

  /** Goes down and keeps its data, for `restart`. */
  async halt(): Promise<void> {
    await Promise.all(this.running.map((server) => server.stop()));
  }

  /** Comes back at the same address, with the same data. */
  async restart(changes: Environment = {}): Promise<void> {
    await this.halt();
    this.environment = { ...this.environment, ...changes };
    const ports = this.running.map(({ url }) => new URL(url).port);
    this.running = await startAll(this.environment, ports, this.clock);
  }

  /** Stops for good, and removes its data. */
  async dispose(): Promise<void> {
    await this.halt();
    await this.storage.remove();
  }
}
