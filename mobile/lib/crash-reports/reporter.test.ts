import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import { eventually } from '@/test/phone';
import { configWith } from '@/test/screens';

const KEY = '0123456789abcdef0123456789abcdef';
const INVITE = 'qwertyUIOPasdfghJKLzxcvb';
const SECRETS = [INVITE, 'K7M-4QX', 'k7m4qx', '52.52', '13.405', 'sam@example.com', '7400 123456'];
const node = runInThisContext('globalThis') as typeof globalThis;

let received: string[];
let status: number;
let notifyUrl: string;
let requested: string[];
const endTheApp = jest.fn();
const endpoint = createServer(async (request, response) => {
  received.push(await text(request));
  response.writeHead(status).end();
});

function launch(apiKey: string) {
  jest.resetModules();
  const expoConfig = configWith({ BUGSNAG_API_KEY: apiKey, BUGSNAG_NOTIFY_URL: notifyUrl });
  jest.doMock('expo-constants', () => ({ __esModule: true, default: { expoConfig } }));
  // Loading Expo installs its own fetch, which needs a phone.
  require('expo');
  globalThis.fetch = async (url, init) => {
    requested.push(String(url));
    if (url !== notifyUrl) throw new Error('Only the test’s own endpoint can be reached');
    return node.fetch(url, { ...init, signal: undefined });
  };
  ErrorUtils.setGlobalHandler(endTheApp);
  const reporter = require('./reporter') as typeof import('./reporter');
  reporter.startCrashReports();
  return reporter;
}

async function crashWith(error: unknown) {
  endTheApp.mockClear();
  ErrorUtils.getGlobalHandler()(error, true);
  await eventually(() => expect(endTheApp).toHaveBeenCalledWith(error, true));
}

beforeAll(async () => {
  await once(endpoint.listen(0, '127.0.0.1'), 'listening');
  notifyUrl = `http://127.0.0.1:${(endpoint.address() as AddressInfo).port}/`;
});
afterAll(() => endpoint.close().closeAllConnections());
beforeEach(() => {
  [received, requested, status] = [[], [], 200];
});

test('without a key nothing is installed or sent', () => {
  launch('').reportCrash(new Error('Unseen'));
  expect(ErrorUtils.getGlobalHandler()).toBe(endTheApp);
  expect(requested).toEqual([]);
});

test('a crash is reported with the user id, nothing private, and no other request', async () => {
  const { reportCrash } = launch(KEY);
  require('@/stores/login').useLogin.setState({ login: { token: INVITE, userId: 'user-1' } });
  require('@bugsnag/expo').leaveBreadcrumb(`/invite/${INVITE}`);
  const message = `Broke on https://x.example/invite/${INVITE} /join/k7m4qx Bearer ${INVITE} K7M-4QX\n52.52,13.405 sam@example.com +44 7400 123456`;
  await crashWith(new Error(message, { cause: { lat: 52.52 } }));
  await crashWith({ lat: 52.52, token: INVITE });
  reportCrash(new TypeError('Drawn wrongly'));
  await eventually(() => expect(received).toHaveLength(3));

  const events = received.map((body) => JSON.parse(body).events[0]);
  expect(events[0]).toMatchObject({ unhandled: true, user: { id: 'user-1' }, breadcrumbs: [] });
  expect(events[0].exceptions[0].message).toMatch(/^Broke on \[removed]/);
  expect(events[0].exceptions[0].stacktrace[0].file).toContain('reporter.test');
  expect(events[2].exceptions).toMatchObject([{ errorClass: 'TypeError', message: 'Drawn wrongly' }]);
  // The device's time of day could spell a coordinate by chance.
  const sent = received.join().replace(/"time":"[^"]+"/g, '');
  expect(SECRETS.filter((secret) => sent.includes(secret))).toEqual([]);
  expect(requested).toEqual([notifyUrl, notifyUrl, notifyUrl]);
});

test('a failed report is dropped, not stored for later', async () => {
  launch(KEY);
  const { Directory, Paths } = require('expo-file-system');
  status = 503;
  await crashWith(new Error('Lost'));
  expect(new Directory(`${Paths.cache.uri}/bugsnag/event`).list()).toEqual([]);

  status = 200;
  await crashWith(new Error('Next'));
  expect(received.map((body) => JSON.parse(body).events[0].exceptions[0].message)).toEqual(['Lost', 'Next']);
});
