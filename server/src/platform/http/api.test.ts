import { randomUUID } from 'node:crypto';
import { API_PREFIX, LIMITS, MINUTE_MS, routes } from '@fitness/core';
import { expect, test } from 'vitest';
import { Client, GYM, MON_WED_FRI } from '../../testing';
import { serverForTest } from '../../testing/vitest';

const SENTENCE = /^\S.*\.$/;

async function everyRow({ services: { db } }) {
  const tables = await db.introspection.getTables();
  return Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()));
}

async function expectRefusal(response, status, label) {
  expect.soft({ status: response.status, body: await response.json().catch(() => null) }, label).toEqual({
    status,
    body: { error: { code: expect.any(String), message: expect.stringMatching(SENTENCE) } },
  });
}

const BAD_IDS = [undefined, 7, 'not-a-uuid'];
const BAD_NAMES = [null, 7, '', '   ', 'x'.repeat(41), 'a\0b', '\ud800'];
const BAD_EMAILS = [undefined, 7, '', 'ada', 'ada@example', 'a@example.com, b@example.com'];
const BAD_DATES = [undefined, 'today', '2027-02-30', '2027-1-4', '0001-01-01'];
const BAD_FIX = { lat: [undefined, null, '52', 90.1], lng: [undefined, -180.1] };
const BAD_PLACE = { ...BAD_FIX, name: BAD_NAMES, radiusM: [null, 49, 501, 150.5] };
const BAD_RANGE = { from: [...BAD_DATES, '2027-01-11'], to: [...BAD_DATES, '2028-01-05'] };
const RANGE = { from: '2027-01-04', to: '2027-01-10' };

test('bad input to each route is refused clearly, and stores nothing', async () => {
  const server = await serverForTest();
  const ada = await server.signIn();
  const place = await ada.savePlace();
  const checkIn = await ada.draftCheckIn();
  const cases = [
    ['requestSignInCode', { body: {} }, { body: { email: BAD_EMAILS } }],
    ['signInAsDemo', { body: {} }, { body: { email: BAD_EMAILS } }],
    [
      'signInWithCode',
      { body: { email: ada.email } },
      { body: { code: [undefined, 123456, '12345', 'abcdef'] } },
    ],
    [
      'updateMe',
      { body: { displayName: 'Ada', timezone: 'Asia/Tokyo' } },
      { body: { displayName: BAD_NAMES, timezone: [null, '', 'Mars/Olympus', '+02:00'] } },
    ],
    [
      'saveRoutine',
      { body: MON_WED_FRI },
      {
        body: {
          trainingDays: [undefined, 'mon', [], [7], [-1], [1.5], ['1']],
          sessionsPerWeek: [undefined, 0, 8, 2.5, '3'],
          reminderTime: [undefined, '', '24:00', '18:60', '6pm'],
          paused: [null, 'no'],
        },
      },
    ],
    ['createPlace', { body: { ...place, id: randomUUID() } }, { body: { ...BAD_PLACE, id: BAD_IDS } }],
    [
      'updatePlace',
      { params: place, body: { ...place, name: 'Other' } },
      { params: { id: BAD_IDS }, body: BAD_PLACE },
    ],
    ['deletePlace', {}, { params: { id: BAD_IDS } }],
    ['getPhoto', { params: checkIn }, { params: { photoKey: BAD_IDS }, query: { size: ['huge'] } }],
    [
      'createCheckIn',
      { body: checkIn },
      {
        body: {
          ...BAD_FIX,
          id: BAD_IDS,
          photoKey: [...BAD_IDS, randomUUID()],
          accuracyM: [undefined, null, -1, 100.1],
          capturedAt: [
            undefined,
            0,
            '2027-01-04',
            '2027-01-04T12:00:00',
            '2027-02-30T12:00:00Z',
            '9999-12-31T23:59:59Z',
          ],
          placeId: ['gym'],
          placeName: [7, 'x'.repeat(121), 'a\0b'],
          mocked: ['false'],
        },
      },
    ],
    ['listCheckIns', { query: RANGE }, { query: BAD_RANGE }],
    ['getCalendar', { query: RANGE }, { query: BAD_RANGE }],
    ['listWeeks', {}, { query: { before: ['soon'], limit: [0, 53, 1.5, 'all'] } }],
  ];

  const before = await everyRow(server);
  for (const [name, valid, faults] of cases) {
    for (const [part, fields] of Object.entries(faults)) {
      for (const [field, value] of Object.entries(fields).flatMap(([key, values]) =>
        values.map((bad) => [key, bad]),
      )) {
        const request = { ...valid, [part]: { ...valid[part], [field]: value } };
        await expectRefusal(await ada.send(name, request), 400, `${name} ${field}=${value}`);
      }
    }
    for (const body of valid.body ? [[], 'text', 7, null] : []) {
      await expectRefusal(await ada.send(name, { ...valid, body }), 400, `${name} ${JSON.stringify(body)}`);
    }
  }
  expect(await everyRow(server)).toEqual(before);
});

test('malformed requests are refused in the same format', async () => {
  const server = await serverForTest();
  const { token } = await server.signIn();
  const oversized = JSON.stringify({ ...GYM, name: 'x'.repeat(LIMITS.jsonBytes) });
  for (const [method, path, type, body, status] of [
    ['POST', '/places', 'application/json', '{"name":', 400],
    ['POST', '/places', 'application/json', '', 400],
    ['POST', '/places', 'application/json', oversized, 413],
    ['POST', '/places', 'application/xml', '<place/>', 415],
    ['PATCH', '/me', 'multipart/form-data; boundary=x', '--x--', 415],
    ['POST', '/checkins/photo', 'application/json', '{}', 400],
    ['POST', '/checkins/photo', 'multipart/form-data', 'no boundary', 400],
    [
      'POST',
      '/checkins/photo',
      'multipart/form-data; boundary=x',
      '--x\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\ncut off',
      400,
    ],
    ['POST', '/checkins/photo', 'image/jpeg', 'bytes', 415],
    ['GET', '/photos/%zz', 'application/json', undefined, 400],
    ['GET', '/nothing', 'application/json', undefined, 404],
  ]) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const response = await fetch(server.url + API_PREFIX + path, { method, headers, body });
    await expectRefusal(response, status, `${method} ${path} ${type}`);
  }
});

test('an empty body is no body, whatever type it is labelled', async () => {
  const ada = await (await serverForTest()).signIn();
  for (const type of ['application/json', 'application/x-www-form-urlencoded', 'text/plain']) {
    const { status } = await ada.send('createInvite', { headers: { 'content-type': type } });
    expect(status, type).toBe(200);
  }
});

test('every route that is not public needs a known token', async () => {
  const server = await serverForTest();
  for (const name of Object.keys(routes).filter((route) => !routes[route].public)) {
    for (const client of [server.stranger, new Client(server, 'made-up')]) {
      await expectRefusal(await client.send(name, { params: {} }), 401, name);
    }
  }
});

test('health needs no token, and carries the time', async () => {
  const server = await serverForTest();
  const { status, headers } = await server.stranger.send('getHealth');
  expect([status, Number(headers.get('x-server-time'))]).toEqual([204, server.clock.nowMs()]);
});

test('the rate limit is for each user and each minute', async () => {
  const server = await serverForTest({ RATE_LIMIT_PER_MINUTE: '2' });
  const [ada, ben] = [await server.signIn(), await server.signIn(), await server.signIn()];
  const statusFor = async (person) => (await person.send('getMe')).status;
  expect([await statusFor(ada), await statusFor(ada), await statusFor(ben)]).toEqual([200, 200, 200]);
  await expectRefusal(await ada.send('getMe'), 429);

  server.clock.advance(MINUTE_MS);
  expect(await statusFor(ada)).toBe(200);
});

test('only the listed origins may call from a browser', async () => {
  const { stranger } = await serverForTest({ CORS_ORIGIN: 'https://a.example, https://b.example' });
  const allowed = async (origin) =>
    (await stranger.send('getHealth', { headers: { origin } })).headers.get('access-control-allow-origin');
  expect([await allowed('https://b.example'), await allowed('https://c.example')]).toEqual([
    'https://b.example',
    null,
  ]);
});

test('the OpenAPI page describes every route', async () => {
  const { url } = await serverForTest();
  expect(await (await fetch(`${url}/api/docs`)).text()).toContain('swagger-ui');

  const { paths } = await (await fetch(`${url}/api/docs/json`)).json();
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(routes).sort());
  const { schema } = paths['/api/v1/checkins'].post.requestBody.content['application/json'];
  expect(schema.properties.accuracyM).toMatchObject({ minimum: 0, maximum: 100 });
});
