import { expect, test } from 'vitest';
import { listPhotoFiles } from '../../testing/contents';
import { groupIn } from '../../testing/group-scene';
import { standingsOf } from '../../testing/groups';
import { messagesIn } from '../../testing/messages';
import { pair } from '../../testing/partners';
import { listen } from '../../testing/sockets';
import { TWO_SERVERS } from '../../testing/vitest';

test(
  'removing a photo takes it from everyone and from the store, and keeps the session',
  TWO_SERVERS,
  async () => {
    const { server, group, ada, ben } = await groupIn({ ada: 'UTC', ben: 'UTC' });
    await pair(ada, ben);
    const photoKey = await ada.uploadPhoto();
    const params = { id: (await ada.checkIn({ photoKey })).id };
    await expect(ben.call('removeCheckInPhoto', { params })).rejects.toMatchObject({ status: 404 });
    expect((await ben.call('listStories')).stories).toHaveLength(1);
    const { heard } = await listen(server, ben);

    await ada.call('removeCheckInPhoto', { params });
    await ada.call('removeCheckInPhoto', { params });

    for (const viewer of [ada, ben])
      expect((await viewer.send('getPhoto', { params: { photoKey } })).status).toBe(404);
    const [card] = await messagesIn(ben, group.chatId);
    expect(card.checkIn).toMatchObject({ photoKey: null, verdict: 'counted' });
    await expect.poll(() => heard).toContainEqual(['message:updated', card]);
    expect(await ben.call('listStories')).toEqual({ stories: [] });
    expect(await standingsOf(ben, group)).toEqual(['1 ada 1', '- ben 0']);
    await server.runJobs();
    expect(await listPhotoFiles(server)).toEqual([]);
  },
);
