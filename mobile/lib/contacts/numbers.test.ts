import { e164Of, ownNumberOf } from './numbers';

test.each([
  [
    'GB',
    '+447400123456',
    [
      '07400 123456',
      '0044 7400 123456',
      '+44 (0)7400 123456',
      '(07400) 123-456',
      '\u202a+44 7400\u00a0123456\u202c',
    ],
  ],
  [
    'GB',
    '+447400123456',
    ['07400 123456 ext. 12', '07400123456 x12', '07400123456,,12#', '07400123456;12', '07400123456p12'],
  ],
  ['US', '+447400123456', ['011 44 7400 123456', '0044 7400 123456']],
  ['US', '+12133734253', ['(213) 373-4253', '1-213-373-4253', '213.373.4253']],
  ['AU', '+447400123456', ['0011 44 7400 123456']],
  ['AR', '+541123456789', ['+54 11 2345-6789', '+54 9 11 2345-6789', '011 15 2345-6789']],
  ['MX', '+525512345678', ['55 1234 5678', '+52 1 55 1234 5678']],
  [
    'GB',
    undefined,
    ['', 'Voicemail', '999', '*100#', 'sam@example.com', '+', '0000', '07400 123456 789 123 456'],
  ],
])('in %s, these are %s: %j', (region, e164, forms) => {
  expect(forms.map((form) => e164Of(form, region))).toEqual(forms.map(() => e164));
});

test("the own number sets the region, and the phone's is only for reading a national form", () => {
  const british = { e164: '+447400123456', region: 'GB', readable: '+44 7400 123456' };
  expect(ownNumberOf(' +44 7400 123456 ', 'US')).toEqual(british);
  expect(ownNumberOf('07400 123456', 'GB')).toEqual(british);
  expect(ownNumberOf('0044 7400 123456', '419')).toEqual(british);
  expect(ownNumberOf('+54 9 11 2345-6789', null)).toMatchObject({ e164: '+541123456789', region: 'AR' });
  expect([ownNumberOf('07400 123456', 'US'), ownNumberOf('07400 123456', null)]).toEqual([
    undefined,
    undefined,
  ]);
});
