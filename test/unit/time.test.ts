import {
  formatDateTime,
  formatDuration,
  formatRelativeTime,
  formatTime,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  parseLocalDateTime,
} from '../../src/utils/time';

const NOW = '2027-01-10T22:42:00Z';

test('a time is written in the given time zone', () => {
  expect(formatTime('2027-01-10T22:38:00.123456+00:00', 'America/Montevideo')).toBe('19:38');
});

test('the hour after midnight is written as 00', () => {
  expect(formatTime('2027-01-10T18:40:00Z', 'Asia/Kolkata')).toBe('00:10');
});

test('the local date can be ahead of the UTC date', () => {
  expect(getLocalDate('2027-01-10T18:40:00Z', 'Asia/Kolkata')).toBe('2027-01-11');
});

test('a local time just after a daylight-saving change gets the new offset', () => {
  expect(parseLocalDateTime('2027-03-14T03:30', 'America/New_York').toISOString()).toBe(
    '2027-03-14T07:30:00.000Z',
  );
});

test.each([
  ['2027-01-11T01:00:00Z', 'Today, 22:00'],
  ['2027-01-10T01:00:00Z', 'Yesterday, 22:00'],
  ['2027-01-04T15:00:00Z', '4 Jan, 12:00'],
  ['2026-12-04T15:00:00Z', '4 Dec 2026, 12:00'],
])('formatDateTime writes %s as "%s"', (instant, expected) => {
  expect(formatDateTime(instant, 'America/Montevideo', NOW)).toBe(expected);
});

test.each([
  [8000, '8 s'],
  [27 * MINUTE_MS, '27 min'],
  [59.7 * MINUTE_MS, '1 h'],
  [65 * MINUTE_MS, '1 h 5 min'],
  [72 * HOUR_MS, '3 days'],
])('formatDuration writes %d ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['2027-01-10T22:40:00Z', '2 min ago'],
  ['2027-01-10T22:42:02Z', 'just now'],
  ['2027-01-10T23:10:00Z', 'in 28 min'],
])('formatRelativeTime writes %s as "%s"', (instant, expected) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expected);
});
