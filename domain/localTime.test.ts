import { getDayPeriod, getLocalTime } from './localTime';

test.each([
  ['before midnight', 'Asia/Seoul', '2026-03-10T14:59:59Z', '2026-03-10 23:59'],
  ['at midnight', 'Asia/Seoul', '2026-03-10T15:00:00Z', '2026-03-11 00:00'],
  ['at noon', 'Asia/Seoul', '2026-03-10T03:00:00Z', '2026-03-10 12:00'],
  ['with a 45-minute offset', 'Asia/Kathmandu', '2026-12-31T18:15:00Z', '2027-01-01 00:00'],
  ['before the skipped hour', 'America/New_York', '2026-03-08T06:59:00Z', '2026-03-08 01:59'],
  ['after the skipped hour', 'America/New_York', '2026-03-08T07:00:00Z', '2026-03-08 03:00'],
  ['after a 23-hour day', 'America/New_York', '2026-03-09T04:00:00Z', '2026-03-09 00:00'],
  ['late in a 25-hour day', 'America/New_York', '2026-11-02T04:59:00Z', '2026-11-01 23:59'],
  ['when midnight is skipped', 'America/Sao_Paulo', '2017-10-15T03:00:00Z', '2017-10-15 01:00'],
])('returns the wall-clock time %s in %s', (_description, timeZone, instant, expectedTime) => {
  expect(getLocalTime(new Date(instant), timeZone).format('YYYY-MM-DD HH:mm')).toBe(expectedTime);
});

test.each([undefined, 'Unknown/Zone'])("uses the runtime's zone for timeZone %s", (timeZone) => {
  expect(getLocalTime(new Date(2026, 2, 10, 23, 30), timeZone).format('YYYY-MM-DD HH:mm')).toBe(
    '2026-03-10 23:30',
  );
});

test.each([
  [4, 'evening'],
  [5, 'morning'],
  [11, 'morning'],
  [12, 'afternoon'],
  [17, 'afternoon'],
  [18, 'evening'],
])('hour %d is in the %s', (hour, expectedPeriod) => {
  expect(getDayPeriod(hour)).toBe(expectedPeriod);
});
