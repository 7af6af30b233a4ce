import { readdirSync } from 'node:fs';
import { appPaths } from '@fitness/core';
import type { Page } from '@playwright/test';
import { formGroup } from '../server/src/testing/groups';
import { expect, test } from './support';
import { LAUNCH_OPTIONS } from './support/browser';
import { checkInByPhone, leaveResult } from './support/check-in';
import { button, leaderboardRows, tab, tap } from './support/screen';
import { faultsOn } from './support/tour/faults';
import { fillAccount } from './support/tour/full-account';
import * as tour from './support/tour/stops';
import { signUpWithRoutine } from './support/training';

// Unlike other pages, the tour's lives long enough to gain from the optimising compilers.
test.use({ launchOptions: LAUNCH_OPTIONS });

const ROUTE_FILES = readdirSync(new URL('../mobile/app', import.meta.url), {
  recursive: true,
  encoding: 'utf8',
}).filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));

/** A parameter is six characters or more, so that `/skips/new` does not pass for `/skips/[id]`. */
function pathsOf(routeFile: string): RegExp {
  const path = routeFile
    .replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')
    .replace(/\[\w+\]/g, '[\\w-]{6,}')
    .replace('+not-found', tour.UNKNOWN_PATH.slice(1));
  return new RegExp(`^/${path}$`);
}

test('every screen is accessible in light and dark, and fits 360 points', async ({ server, openPhone }) => {
  test.slow();
  const account = await fillAccount(server);
  const newcomer = await server.signIn();
  const visited: string[] = [];

  for (const [person, stops] of [
    [account.me, [...tour.tabStops(), ...tour.socialStops(account), ...tour.settingsStops(account)]],
    [newcomer, tour.onboardingStops()],
    [undefined, tour.signedOutStops(account)],
  ] as const) {
    // Demo sign-in asks for no code, and turning it off ends its sessions.
    if (!person) await server.restart({ DEMO_SIGN_IN: '0' });
    const phone = await openPhone({ person, width: 360, timezone: tour.PHONE_ZONE });
    await phone.getByRole('button').first().waitFor();
    for (const stop of stops) {
      await test.step(stop.name, async () => {
        await tour.reach(phone, stop);
        visited.push(new URL(phone.url()).pathname);
        expect.soft(await faultsOn(phone), stop.name).toEqual([]);
      });
    }
    await phone.close();
  }

  const unvisited = ROUTE_FILES.filter((file) => !visited.some((path) => pathsOf(file).test(path)));
  expect(unvisited, 'routes that need a stop in the tour').toEqual([]);
});

/** From now on, notes each kind of motion that the page shows. */
function watchMotion(phone: Page): Promise<void> {
  return phone.evaluate(() => {
    const note = (kind: string): void => sessionStorage.setItem(`motion:${kind}`, '');
    addEventListener('animationstart', ({ target }) => {
      const element = target as Element;
      if (element.querySelector('[aria-modal]')) note('sheet');
    });
    const { animate } = Element.prototype;
    Element.prototype.animate = function (...how) {
      if (this.closest('[data-testid=table]')) note('rows');
      if (this.closest('[data-testid=confetti]')) note('confetti');
      if (this.closest('[aria-label=Loading]')) note('skeleton');
      return animate.apply(this, how);
    };
  });
}

for (const [reducedMotion, expected] of [
  ['no-preference', ['confetti', 'rows', 'sheet', 'skeleton']],
  ['reduce', []],
] as const) {
  test(`motion follows the system's setting: ${reducedMotion}`, async ({ server, openPhone }) => {
    const [maya, sam] = [await signUpWithRoutine(server), await server.signIn({ displayName: 'Sam' })];
    await sam.saveRoutine();
    const { chatId } = await formGroup(maya, sam);
    const phone = await openPhone({ person: maya, context: { reducedMotion } });
    await button(phone, 'Check in').waitFor();
    await watchMotion(phone);

    await tour.reach(phone, {
      name: 'table',
      steps: [appPaths.leaderboard(chatId, '2027-W01')],
      shows: 'Sam',
    });
    await sam.checkIn();
    await expect(leaderboardRows(phone).first()).toHaveAccessibleName(/^1st, Sam/);
    await tap(phone, 'How this is scored', 'Close');

    await tour.reach(phone, { name: 'Home', steps: ['/'], shows: 'This week' });
    await checkInByPhone(phone);
    await expect(phone.getByText('Session counted!')).toBeVisible();
    if (expected.length > 0) await phone.getByTestId('confetti').waitFor({ state: 'attached' });
    // Confetti starts a moment after the verdict, so its absence proves nothing any sooner.
    else await phone.evaluate(() => new Promise((done) => setTimeout(done, 500)));
    await leaveResult(phone);

    await phone.route('**/api/v1/offers', () => undefined);
    await tab(phone, 'Rewards').click();
    await phone.getByRole('progressbar', { name: 'Loading' }).click();

    const noted = () =>
      phone.evaluate(() =>
        Object.keys(sessionStorage)
          .filter((key) => key.startsWith('motion:'))
          .sort(),
      );
    await expect.poll(noted).toEqual(expected.map((kind) => `motion:${kind}`));
  });
}
