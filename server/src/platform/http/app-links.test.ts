import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/vitest';

const FINGERPRINT = Array(32).fill('AB').join(':');

async function linkFilesWith(settings) {
  const { url } = await serverForTest(settings);
  const read = async (name) => (await fetch(`${url}/.well-known/${name}`)).json();
  return { apple: await read('apple-app-site-association'), android: await read('assetlinks.json') };
}

test('the link files name no app until one is set', async () => {
  expect(await linkFilesWith({})).toEqual({ apple: { applinks: { details: [] } }, android: [] });
});

test('the link files name the app, and the paths that its build claims', async () => {
  const { apple, android } = await linkFilesWith({
    APP_ID: 'test.gym.app',
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERT_SHA256: FINGERPRINT,
  });
  expect(apple.applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.test.gym.app'],
      components: ['/invite/*', '/join/*', '/chat/*', '/skips/*'].map((path) => ({ '/': path })),
    },
  ]);
  expect(android).toMatchObject([
    { target: { package_name: 'test.gym.app', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
