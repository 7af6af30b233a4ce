import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { type BrowserContext, type Page, test as base, expect } from '@playwright/test';
import { BUILT_WEB_DIR } from '../../scripts/lib/paths';
import { type Environment, TestServer } from '../../server/src/testing';
import { TickingClock } from './clock';
import { type PhoneOptions, launchPhone } from './phone';

export { expect };
export { GYM, northOfGym } from '../../server/src/testing';
export { moveTo } from './phone';

const WEB_DIR = resolve(process.env.E2E_WEB_DIR ?? BUILT_WEB_DIR);

interface Fixtures {
  /** Where the server's clock starts: a Monday morning, unless changed with `test.use`. */
  startsAt: string;
  /** More server settings, given with `test.use`. */
  settings: Environment;
  /** This test's own server, with empty storage. */
  server: TestServer<TickingClock>;
  /** Opens one more phone. An uncaught error on any of them, or a breach of the content policy, fails the test. */
  openPhone(options?: PhoneOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  startsAt: ['2027-01-04T10:00:00Z', { option: true }],
  settings: [{}, { option: true }],

  async server({ startsAt, settings }, provide) {
    const server = await TestServer.start(new TickingClock(startsAt), { WEB_DIR, ...settings });
    await provide(server);
    await server.dispose();
  },

  async openPhone({ browser, server }, provide) {
    if (!existsSync(join(WEB_DIR, 'index.html'))) {
      throw new Error(`${WEB_DIR} has no web app. Run npm run build, or set E2E_WEB_DIR.`);
    }
    const contexts: BrowserContext[] = [];
    const errors: Error[] = [];

    await provide((options = {}) =>
      launchPhone(browser, server.url, {
        ...options,
        // Without a graphics card, every frame of an animation is drawn by the processor.
        context: { reducedMotion: 'reduce', ...options.context },
        prepare(phone) {
          contexts.push(phone.context());
          phone.context().on('weberror', (event) => errors.push(event.error()));
          phone.context().on('console', (message) => {
            if (message.text().includes('Content Security Policy')) errors.push(new Error(message.text()));
          });
          return options.prepare?.(phone);
        },
      }),
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'uncaught errors in the app').toEqual([]);
  },
});
