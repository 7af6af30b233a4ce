import { checkInTime } from './check-ins';

it('marks a time that is on another clock than the reader’s', () => {
  const capturedAt = new Date(2027, 0, 11, 5, 30).toISOString();
  expect(checkInTime({ capturedAt, date: '2027-01-11', localTime: '05:30' })).toBe('05:30');
  expect(checkInTime({ capturedAt, date: '2027-01-10', localTime: '20:30' })).toBe('Sun 20:30, local time');
});
