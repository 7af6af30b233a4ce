import { WEBKIT_LEFT_OUT, hasWebKit } from '../scripts/lib/webkit';
import { pair } from '../server/src/testing/partners';
import { GYM, expect } from './support';
import { checkInsOf, latestPhotoBrightness } from './support/check-in';
import { signUpWithRoutine } from './support/training';
import { test } from './support/webkit';

// This browser has a mock camera, but no mock GPS.
const STAND_AT_GYM = `navigator.geolocation.watchPosition = (report) =>
  setInterval(report, 200, { coords: { latitude: ${GYM.lat}, longitude: ${GYM.lng}, accuracy: 10 } });
navigator.geolocation.clearWatch = (id) => clearInterval(id);`;

test.skip(!hasWebKit(), WEBKIT_LEFT_OUT);

test('in WebKit, a check-in goes from the shutter to the streak and the partner', async ({
  server,
  webKit,
}) => {
  const maya = await server.signIn({ displayName: 'Maya' });
  await maya.saveRoutine({ sessionsPerWeek: 1 });
  const place = await maya.savePlace();
  const ben = await signUpWithRoutine(server, 'Ben');
  const chatId = await pair(maya, ben);

  async function signIn({ email }: { email: string }) {
    await webKit.driver.get(server.url);
    await webKit.fill('E-mail address', email);
    await webKit.tap('Continue');
    await webKit.expectText('streak', '0');
  }

  await test.step('the check-in counts', async () => {
    await signIn(maya);
    await webKit.driver.executeScript(STAND_AT_GYM);
    // The stories move Check in as they load, and WebDriver does not notice when its click misses.
    await webKit.on('//*[contains(text(), "photos show here")]', (note) => note.getText());
    for (const name of ['Check in', 'Take photo', 'Submit', 'Done']) await webKit.tap(name);
    await expect.poll(() => checkInsOf(maya)).toMatchObject([{ verdict: 'counted', placeName: place.name }]);
    expect(await latestPhotoBrightness(maya)).toBeGreaterThan(2);
    await webKit.expectText('week-score', '1/1');
    await webKit.expectText('streak', '1');
  });

  await test.step('the partner sees its place and photo', async () => {
    await webKit.driver.executeScript('localStorage.clear()');
    await signIn(ben);
    await webKit.driver.get(`${server.url}/chat/${chatId}`);
    await webKit.expectText('message', place.name);
    await webKit.on('//*[@data-testid="message"]//img', async (photo) =>
      expect(Number(await photo.getAttribute('naturalWidth'))).toBeGreaterThan(0),
    );
  });
});
