import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/vitest';
import { unzip } from '../../testing/zip';

test('an approved skip stands after a break-up, and tells neither side anything new', async () => {
  const server = await serverForTest();
  const [asker, decider] = [await server.signIn(), await server.signIn()];
  await asker.saveRoutine();
  await decider.call('acceptInvite', { params: await asker.call('createInvite', { body: {} }) });
  const params = { id: randomUUID() };
  const approval = { params, body: { decision: 'approved' } } as const;
  await asker.call('requestSkip', { body: { ...params, partnerId: decider.id, date: '2027-01-04' } });
  await decider.call('decideSkip', approval);
  await asker.call('endPartnership', { params: { userId: decider.id } });

  expect((await asker.call('listSkipRequests', { query: {} })).skipRequests).toMatchObject([
    { status: 'approved', partnerName: 'A former partner' },
  ]);
  const exported = async () => String((await unzip(await decider.call('exportMe')))['data.json']);
  const before = await exported();
  await asker.checkIn();
  expect(await exported()).toBe(before);
  expect((await decider.call('listSkipRequests', { query: {} })).skipRequests).toEqual([]);
  await expect(decider.call('getSkipRequest', { params })).rejects.toMatchObject({ status: 404 });
  await expect(decider.call('decideSkip', approval)).rejects.toMatchObject({ status: 404 });
});
