import * as Location from 'expo-location';
import { useClock } from '@/stores/clock';
import { areaNameAt } from './area-name';
import { getCurrentFix } from './current-fix';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  hasServicesEnabledAsync: async () => true,
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  watchPositionAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const watch = Location.watchPositionAsync as jest.Mock;
const geocode = Location.reverseGeocodeAsync as jest.Mock;
const remove = jest.fn();
const HERE = { lat: 52.52, lng: 13.405 };

function report(accuracy: number | null, timestamp = Date.now()) {
  watch.mock.lastCall[1]({ coords: { latitude: HERE.lat, longitude: HERE.lng, accuracy }, timestamp });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useClock.setState({ skewMs: 0 });
  watch.mockResolvedValue({ remove });
});

test('passes over stale, rough and unmeasured positions, then stops the GPS', async () => {
  const fix = getCurrentFix();
  await jest.advanceTimersByTimeAsync(0);
  expect(watch.mock.lastCall[0]).toMatchObject({
    accuracy: 5,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
  report(5, Date.now() - 60_000);
  report(101);
  report(null);
  report(100);
  expect(await fix).toMatchObject({ ...HERE, accuracyM: 100, mocked: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(remove).toHaveBeenCalledTimes(1);
});

test('accepts satellite time on a phone whose clock is wrong', async () => {
  useClock.setState({ skewMs: 3_600_000 });
  const fix = getCurrentFix();
  await jest.advanceTimersByTimeAsync(0);
  report(8, Date.now() + 3_600_000);
  expect(await fix).toMatchObject({ accuracyM: 8 });
});

test('gives up at 20 s, and removes a subscription that arrives later still', async () => {
  watch.mockReturnValue(new Promise((resolve) => setTimeout(() => resolve({ remove }), 30_000)));
  const failed = jest.fn();
  getCurrentFix().catch(failed);
  await jest.advanceTimersByTimeAsync(19_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ reason: 'no-fix' }));
  await jest.advanceTimersByTimeAsync(10_000);
  expect(remove).toHaveBeenCalledTimes(1);
});

test('a rough position on a phone is a weak signal', async () => {
  const failure = getCurrentFix().catch(({ reason }) => reason);
  await jest.advanceTimersByTimeAsync(0);
  report(3000);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await failure).toBe('no-fix');
});

test.each([
  [[2000, 5000], 'approximate'],
  [[2000, 400, 2000], 'no-fix'],
  [[], 'no-fix'],
])('in a browser, accuracies of %j m end as %s', async (accuracies, expected) => {
  const watchPosition = (onPosition: (position: object) => void) =>
    accuracies.forEach((accuracy) => onPosition({ coords: { accuracy } }));
  Object.assign(globalThis, { navigator: { geolocation: { watchPosition, clearWatch() {} } } });
  jest.resetModules();
  jest.doMock('./gps', () => jest.requireActual('./gps.web'));
  const inBrowser = require('./current-fix') as typeof import('./current-fix');
  const failure = inBrowser.getCurrentFix().catch(({ reason }) => reason);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await failure).toBe(expected);
});

test('names the area and never the street', async () => {
  geocode.mockResolvedValue([{ name: '5 Elm St', street: 'Elm St', district: 'Mitte', city: 'Berlin' }]);
  expect(await areaNameAt(HERE)).toBe('Mitte, Berlin');
  geocode.mockResolvedValue([{ name: '5 Elm St', street: 'Elm St' }]);
  expect(await areaNameAt(HERE)).toBeNull();
});

test('does without a geocoder that fails or hangs', async () => {
  geocode.mockRejectedValue(new Error('offline'));
  expect(await areaNameAt(HERE)).toBeNull();
  geocode.mockReturnValue(new Promise(() => undefined));
  const name = areaNameAt(HERE);
  await jest.advanceTimersByTimeAsync(1500);
  expect(await name).toBeNull();
});
