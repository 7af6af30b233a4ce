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

test('a build claims the links of an https server only', () => {
  const configFor = (address: string) => {
    jest.resetModules();
    jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_API_URL: address });
    return (require('../../app.config') as typeof import('../../app.config')).default;
  };
  const { ios, android } = configFor(`${SERVER_URL}/`);
  expect(ios?.associatedDomains).toEqual(['applinks:fit.example.com']);
  const data = ['/invite/', '/join/', '/chat/', '/skips/'].map((pathPrefix) => ({
    scheme: 'https',
    host: 'fit.example.com',
    pathPrefix,
  }));
  expect(android?.intentFilters).toMatchObject([{ autoVerify: true, data }]);
  expect(configFor('http://192.168.1.5:3000')).toMatchObject({
    ios: { associatedDomains: [] },
    android: { intentFilters: [] },
  });
});
