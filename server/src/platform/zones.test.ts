import { HOUR_MS, wallClockAt } from '@fitness/core';
import { expect, test } from 'vitest';
import { instantIn, offsetsAround, wallClockIn } from './zones';

test.each([
  ['America/Vancouver', '2027-01-11T07:30Z', '2027-01-11', '00:30'],
  ['America/Los_Angeles', '2027-01-11T05:30Z', '2027-01-10', '21:30'],
  ['Africa/Cairo', '2027-04-29T21:59Z', '2027-04-29', '23:59'],
  ['Africa/Cairo', '2027-04-29T22:00Z', '2027-04-30', '01:00'],
  ['America/Santiago', '2027-09-05T03:59Z', '2027-09-04', '23:59'],
  ['America/Santiago', '2027-09-05T04:00Z', '2027-09-05', '01:00'],
  ['Asia/Kathmandu', '2027-01-10T18:15Z', '2027-01-11', '00:00'],
  ['Asia/Kathmandu', '2027-01-09T03:15Z', '2027-01-09', '09:00'],
  ['Europe/Berlin', '2027-03-28T22:00Z', '2027-03-29', '00:00'],
  ['America/New_York', '2027-11-07T14:00Z', '2027-11-07', '09:00'],
  ['America/Santiago', '2027-09-05T12:00Z', '2027-09-05', '09:00'],
  // The hour before this midnight comes twice.
  ['America/Santiago', '2027-04-04T04:00Z', '2027-04-04', '00:00'],
  ['UTC', '2027-01-10T23:59Z', '2027-01-10', '23:59'],
])('in %s, %s is %s at %s', (zone, instant, date, time) => {
  const instantMs = Date.parse(instant);
  expect(wallClockIn(zone, instantMs)).toEqual({ date, time });
  expect(instantIn(zone, date, time)).toBe(instantMs);
  // The app gets the same answer from the offsets that it was sent two days before.
  expect(wallClockAt(offsetsAround(zone, instantMs - 48 * HOUR_MS), instantMs)).toEqual({ date, time });
});

test.each([
  ['Africa/Cairo', '2027-04-30', '2027-04-29T22:00Z'],
  ['America/Santiago', '2027-09-05', '2027-09-05T04:00Z'],
])('in %s, %s has no midnight and starts at %s', (zone, date, instant) => {
  expect(instantIn(zone, date, '00:00')).toBe(Date.parse(instant));
});
