import { Device } from '@/test/device';

const SERVER_URL = 'https://fit.example.com';

function load() {
  const device = new Device();
  jest.resetModules();
  jest.doMock('@/lib/api/address', () => ({ SERVER_URL }));
  device.mockNativeModules();
  return {
    device,
    share: jest.spyOn(require('react-native').Share, 'share'),
    ...(require('./share-link') as typeof import('./share-link')),
    ...(require('@/stores/toasts') as typeof import('@/stores/toasts')),
  };
}

test('the share sheet gets a link in the message, and a picture as a file', async () => {
  const { device, share, shareLink, shareImage } = load();
  share.mockResolvedValue({ action: 'sharedAction' });
  await shareLink('/invite/abc', 'Join me:');
  expect(share.mock.calls).toEqual([[{ message: `Join me: ${SERVER_URL}/invite/abc` }]]);

  const bytes = Buffer.from([0x89, 0x50, 0x4e, 0x47]);
  await shareImage(bytes.toString('base64'), 'invite.png');
  expect(device.sharedFiles).toEqual([{ bytes, mimeType: 'image/png' }]);
});

test('a share sheet that fails says so', async () => {
  const { share, shareLink, shareImage, useToasts } = load();
  share.mockRejectedValue(new Error('No activity'));
  jest.spyOn(require('expo-sharing'), 'shareAsync').mockRejectedValue(new Error('No activity'));
  await shareLink('/invite/abc', 'Join me:');
  await shareImage('', 'invite.png');
  expect(useToasts.getState().toasts).toMatchObject([{ tone: 'error' }, { tone: 'error' }]);
});
