import { expect, test } from 'vitest';
import { fileNameOf } from '../../platform/photos/store';
import { TWO_SERVERS, serverForTest } from '../../testing/vitest';
import { unzip } from '../../testing/zip';

test('a lost file is not found, and the export goes on without it', TWO_SERVERS, async () => {
  const server = await serverForTest();
  const ada = await server.signIn();
  const [lost, kept] = [await ada.uploadPhoto(), await ada.uploadPhoto()];
  for (const photoKey of [lost, kept]) await ada.checkIn({ photoKey });
  await server.services.photos.remove(fileNameOf(lost, 'full'));

  await expect(ada.call('getPhoto', { params: { photoKey: lost }, query: {} })).rejects.toMatchObject({
    status: 404,
  });
  expect(await unzip(await ada.call('exportMe'))).toEqual({
    'data.json': expect.any(Buffer),
    [`photos/2027-01-04-${kept}.jpg`]: await server.services.photos.get(fileNameOf(kept, 'full')),
  });
});
