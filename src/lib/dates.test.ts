import { formatCaptureDate, formatRecentDate } from './dates';

test.each(['2026-03-02T08:00:00+09:00', '2026-03-02T23:30:00.123-05:00', '2026-03-02T00:00:00Z'])(
  'shows %s on its date at the capture site',
  (takenAt) => {
    expect(formatCaptureDate(takenAt, 'full')).toBe('2 March 2026');
  },
);

test.each([
  [new Date(2027, 0, 10, 0, 5), 'today'],
  [new Date(2027, 0, 9, 23, 55), 'yesterday'],
  [new Date(2027, 0, 4), '4 Jan'],
  [new Date(2026, 8, 14), '14 Sep 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatRecentDate(date, new Date(2027, 0, 10, 12))).toBe(expected);
});
