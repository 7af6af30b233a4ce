import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('blank settings take their defaults', () => {
  expect(readSettings({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    DEMO_SIGN_IN: false,
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://localhost/fitness'],
  ['PUBLIC_URL', 'train.example.com'],
  ['SMTP_URL', 'https://mail.example.com'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['DEMO_SIGN_IN', 'maybe'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`${name} must`);
});

test.each(['loopback', '10.0.0.1', '10.0.0.0/8, ::1'])('TRUST_PROXY=%s is accepted', (TRUST_PROXY) => {
  expect(readSettings({ TRUST_PROXY })).toMatchObject({ TRUST_PROXY });
});

test.each([
  { HOST: '0.0.0.0' },
  { HOST: '::' },
  { HOST: '127.0.0.1.example.com' },
  { PUBLIC_URL: 'https://example.com' },
])('demo sign-in is refused with %o', (environment) => {
  expect(() => readSettings({ DEMO_SIGN_IN: '1', ...environment })).toThrow('DEMO_SIGN_IN lets anyone');
});
