import { readTypedTime } from './typed-time';

test.each([
  ['7pm', '19:00'],
  [' 7:05 P.M. ', '19:05'],
  ['7.30', '07:30'],
  ['0730', '07:30'],
  ['730', '07:30'],
  ['19h30', '19:30'],
  ['19h', '19:00'],
  ['12am', '00:00'],
  ['12pm', '12:00'],
  ['0', '00:00'],
  ['23:59', '23:59'],
])('"%s" is %s', (typed, time) => {
  expect(readTypedTime(typed)).toBe(time);
});

test.each(['', 'soon', '24:00', '7:60', '7:5', '13pm', '0am', '-7', '12345'])('"%s" is no time', (typed) => {
  expect(readTypedTime(typed)).toBeUndefined();
});
