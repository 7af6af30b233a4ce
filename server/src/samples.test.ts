import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Client } from './testing';
import { runCommand } from './testing/command';
import { findContacts } from './testing/contacts';
import { ADA } from './testing/every-feature';
import {
  SAMPLES_DIR,
  answerTo,
  inboxesAWeekLater,
  readManifest,
  schemaIn,
  unpackSample,
} from './testing/samples';
import { runJobsAt, serverForTest } from './testing/vitest';

const VISIT_ON = { '2027-01-04': 1, '2027-01-06': 2, '2027-01-08': 3 };

/** Format 1 had no `visit`, and called a place new for 24 hours. Its cards at saved places are all among the first three. */
const withVisits = (answer) =>
  JSON.parse(JSON.stringify(answer), (_, value) =>
    value?.atSavedPlace && !('visit' in value)
      ? { ...value, visit: VISIT_ON[value.date], newPlace: true }
      : value,
  );

test.each(readdirSync(SAMPLES_DIR))('the data of %s opens whole', async (format) => {
  const { nowMs, sessions: logins, answers, inboxesAWeekLater: inboxes } = await readManifest(format);
  const server = await serverForTest();
  const { DATA_DIR, DATABASE_URL, S3_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = server.services.settings;
  server.clock.set(nowMs);
  await server.halt();

  if (DATABASE_URL) {
    const backup = join(DATA_DIR, 'backup');
    await unpackSample(format, backup);
    const environment = { DATA_DIR, DATABASE_URL, S3_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY };
    expect(await runCommand(environment, 'restore', backup)).toMatchObject({ code: 0, err: '' });
    await server.restart();
  } else {
    const freshSchema = schemaIn(DATA_DIR);
    await unpackSample(format, DATA_DIR);
    await server.restart();
    expect(schemaIn(DATA_DIR), 'A released migration was edited. Add a new one.').toEqual(freshSchema);
  }

  for (const { by, route, request, answer } of answers) {
    const now = await answerTo(new Client(server, logins[by]!.token), route, request);
    // A later release may add fields.
    expect({ now }, `${route} for ${by}`).toMatchObject(withVisits({ now: answer }));
  }
  // Dan and Ada were partners once, and he has her number.
  const [dan, userId] = [new Client(server, logins.dan.token), logins.ada.userId];
  expect((await dan.call('listPastCompanions')).people).toMatchObject([{ userId }]);
  expect(await findContacts(dan, '+447400654321', ADA.number)).toMatchObject([{ userId }]);

  for (const [name, makeup] of Object.entries({ ada: { trained: 1 }, ben: { trained: 0, withSkips: 1 } })) {
    const { token, ...params } = logins[name];
    expect(await new Client(server, token).call('getStreakMakeup', { params })).toMatchObject(makeup);
  }

  const later = await inboxesAWeekLater(server, logins);
  for (const [name, inbox] of Object.entries(inboxes))
    expect(later[name]).toEqual(expect.arrayContaining(inbox));

  // Ada's holiday is from 1 to 5 February, and Ben is her partner.
  const ben = new Client(server, logins.ben.token);
  for (const [instant, body] of [
    ['2027-02-01T00:00Z', 'is on holiday'],
    ['2027-02-06T00:00Z', 'is back from holiday'],
  ]) {
    await runJobsAt(server, instant);
    expect((await ben.call('listPartners')).partners).toMatchObject([
      { lastMessage: { type: 'line', body } },
    ]);
  }
});
