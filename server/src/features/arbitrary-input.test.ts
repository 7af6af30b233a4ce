import { clientEvents, routes } from '@fitness/core';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { makePhoto } from '../testing';
import { connect } from '../testing/connect';
import { formGroup } from '../testing/groups';
import { bookHoliday } from '../testing/holidays';
import { say } from '../testing/messages';
import { askToSkip, pair } from '../testing/partners';
import { listen } from '../testing/sockets';
import { serverForTest } from '../testing/vitest';

// Each try changes the server's data, so a failure is reported as it is, without shrinking.
const TRIES = { seed: 1, numRuns: Number(process.env.INPUT_TRIES ?? 20), endOnFailure: true };

const AWKWARD = [
  ...[{ toString: null }, { length: 1e9 }, JSON.parse('{"__proto__":{}}'), [[]], null],
  ...['', ' ', '\0', 'a\ud800', '%', '../..', "';--", '__proto__', 'constructor', 'x'.repeat(3000)],
];

/** Whichever of these a field accepts get past the contract, to the handler and the database. */
const PLAUSIBLE = [
  ...AWKWARD,
  ...[true, false, 0, 1, 7, -90, 180, 500, 1e-320, 2 ** 31 - 1, Number.MAX_SAFE_INTEGER],
  ...['2000-01-01', '2027-01-04', '2027-01-08', '2999-12-31', '2000-W01', '2027-W01', '2999-W52'],
  ...['0000-01-01T00:00Z', '2027-01-04T12:00:00Z', '9999-12-31T23:59:59-23:59', '00:00', 'Pacific/Apia'],
  ...['a@example.com', '123456', 'a.b.c', '🔥', 'a'.repeat(64), ['a'.repeat(64)], [0, 6], [], { a: 'b' }],
];

const anything = fc.oneof(fc.constantFrom(...AWKWARD), fc.jsonValue({ stringUnit: 'binary', maxDepth: 3 }));

function accepted(name, field, ids) {
  const values = [...PLAUSIBLE, ...(field.options ?? []), ...Object.values(ids)];
  const fitting = values.filter((value) => field.safeParse(value).success);
  if (name === 'id') return fc.oneof(fc.uuid(), fc.constantFrom(...fitting));
  const others = fitting.length > 0 ? fc.constantFrom(...fitting) : anything;
  return name in ids ? fc.oneof({ arbitrary: fc.constant(ids[name]), weight: 3 }, others) : others;
}

/** What the schema accepts, that with one field spoiled, or any JSON at all. */
function inputFor({ shape }, ids) {
  const names = Object.keys(shape);
  const valid = fc.record(Object.fromEntries(names.map((name) => [name, accepted(name, shape[name], ids)])));
  const spoiled = fc
    .tuple(valid, fc.constantFrom(...names), anything)
    .map(([input, name, value]) => ({ ...input, [name]: value }));
  return fc.oneof({ arbitrary: valid, weight: 3 }, { arbitrary: spoiled, weight: 2 }, anything);
}

function inAddress(schema, ids) {
  const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
  return inputFor(schema, ids).map((input) =>
    Object.fromEntries(Object.keys(schema.shape).map((name) => [name, asText(input?.[name])])),
  );
}

async function setUp() {
  const server = await serverForTest();
  const [ada, ben] = [await server.signIn(), await server.signIn()];
  for (const person of [ada, ben]) await person.saveRoutine();
  const chatId = await pair(ada, ben);
  const ids = {
    chatId,
    userId: ben.id,
    partnerId: ben.id,
    groupId: (await formGroup(ada, ben)).id,
    messageId: (await say(ben, chatId, 'Hello')).id,
    placeId: (await ada.savePlace()).id,
    checkInId: (await ada.checkIn()).id,
    skipId: (await askToSkip(ben, ada, '2027-01-08')).id,
    holidayId: (await bookHoliday(ada, '2027-02-01')).id,
    photoKey: await ada.uploadPhoto(),
    token: (await ben.call('createInvite', { body: {} })).token,
  };
  return { server, ada, ids, errors: vi.spyOn(server.services.log, 'error') };
}

const takesThingsAway = (name) => routes[name].method === 'DELETE' || name === 'blockUser';

test('no input to any route causes a fault', async () => {
  const { ada, ids, errors } = await setUp();
  const photo = await makePhoto();
  const damagedPhoto = fc
    .tuple(fc.nat(photo.length), fc.uint8Array())
    .map(([at, bytes]) => Buffer.concat([photo.subarray(0, at), bytes, photo.subarray(at + bytes.length)]));

  for (const name of Object.keys(routes).sort((a, b) => takesThingsAway(a) - takesThingsAway(b))) {
    const { params, query, body, upload } = routes[name];
    if (!(params || query || body || upload)) continue;
    const requests = fc.record({
      ...(params && { params: inAddress(params, ids) }),
      ...(query && { query: inAddress(query, ids) }),
      ...(body && { body: inputFor(body, ids) }),
      ...(upload && { file: damagedPhoto }),
    });
    const isAnswered = fc.asyncProperty(requests, async (request) => {
      const response = await ada.send(name, request);
      expect(response.status, `${name}: ${await response.text()}`).toBeLessThan(500);
    });
    await fc.assert(isAnswered, TRIES);
  }
  expect(await ada.call('getMe')).toMatchObject({ id: ada.id });
  expect(errors).not.toHaveBeenCalled();
});

test('no handshake or event causes a fault', async () => {
  const { server, ada, ids, errors } = await setUp();
  const isRefused = fc.asyncProperty(anything, async (token) => {
    await expect(connect(server, { token })).rejects.toMatchObject({ data: { code: 'signed-out' } });
  });
  await fc.assert(isRefused, { ...TRIES, examples: [[{ toString: null }], [[ada.token]]] });

  const { socket } = await listen(server, ada);
  for (const [event, name] of Object.entries(clientEvents)) {
    const sent = fc.array(inputFor(routes[name].body, ids), { maxLength: 2 });
    const isAnswered = fc.asyncProperty(sent, async (payloads) => {
      for (const unknown of ['error', 'constructor', 7]) socket.emit(unknown, ...payloads);
      const { status = 200 } = await socket.emitWithAck(event, ...payloads);
      expect(status, event).toBeLessThan(500);
    });
    await fc.assert(isAnswered, TRIES);
  }
  expect(errors).not.toHaveBeenCalled();
});
