import { expect, test, vi } from 'vitest';
import { handlers } from '../../features';
import { serverForTest } from '../../testing/vitest';
import { readSettings, trustedProxies } from '../settings';

test("behind a proxy on loopback, a caller's address is the one that the proxy saw", async () => {
  using health = vi.spyOn(handlers, 'getHealth');
  const { stranger } = await serverForTest();
  await stranger.send('getHealth', { headers: { 'x-forwarded-for': '192.0.2.1, 192.0.2.2' } });
  expect(health.mock.lastCall[0].ip).toBe('192.0.2.2');
});

test('a server that is open to the network trusts only the proxies that it is given', () => {
  expect(trustedProxies(readSettings({ HOST: '0.0.0.0' }))).toBe(false);
  expect(trustedProxies(readSettings({ HOST: '::', TRUST_PROXY: '10.0.0.0/8' }))).toBe('10.0.0.0/8');
});

test('every answer has a content policy and HSTS, and none forces https on a home network', async () => {
  const { url } = await serverForTest();
  for (const path of ['/api/v1/health', '/api/v1/me', '/api/docs', '/nothing']) {
    const { headers } = await fetch(url + path);
    expect(headers.get('strict-transport-security'), path).toBe('max-age=31536000');
    expect(headers.get('content-security-policy'), path).toContain("script-src 'self';");
    expect(headers.get('content-security-policy'), path).not.toContain('upgrade-insecure-requests');
  }
});
