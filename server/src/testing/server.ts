import type { Clock } from '../platform/clock';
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

/** The real server on a loopback port, with throwaway storage. Its jobs run only when asked. */
export class TestServer<ServerClock extends Clock = Clock> {
  /** Has no token. */
  readonly stranger = new Client(this);

  private constructor(
    readonly clock: ServerClock,
    private readonly storage: ThrowawayStorage,
    private environment: Environment,
    private running: RunningServer,
  ) {}

  /** On PostgreSQL when `TEST_DATABASE_URL` is set. */
  static async start<ServerClock extends Clock>(
    clock: ServerClock,
    settings: Environment = {},
  ): Promise<TestServer<ServerClock>> {
    const storage = await createStorage();
    const environment = { ...DEFAULTS, ...storage.environment, ...settings };
    try {
      return new TestServer(clock, storage, environment, await startServer(readSettings(environment), clock));
    } catch (error) {
      await storage.remove();
      throw error;
    }
  }

  get url(): string {
    return this.running.url;
  }

  get services(): Services {
    return this.running.services;
  }

  signIn(profile?: Profile): Promise<Person> {
    return Person.signIn(this, profile);
  }

  runJobs(): Promise<void> {
    return this.running.jobs.runDue();
  }

  /** Goes down and keeps its data, for `restart`. */
  halt(): Promise<void> {
    return this.running.stop();
  }

  /** Comes back at the same address, with the same data. */
  async restart(changes: Environment = {}): Promise<void> {
    await this.halt();
    this.environment = { ...this.environment, PORT: new URL(this.url).port, ...changes };
    this.running = await startServer(readSettings(this.environment), this.clock);
  }

  /** Stops for good, and removes its data. */
  async dispose(): Promise<void> {
    await this.halt();
    await this.storage.remove();
  }
}
