import { formatDistance, formatDuration, formatSignedNumber, joinCaption } from './format';

test.each([
  [42.4, '42\u00a0m'],
  [999.4, '999\u00a0m'],
  [999.6, '1\u00a0km'],
  [1240, '1.2\u00a0km'],
  [31_400, '31\u00a0km'],
  [1_234_000, '1,234\u00a0km'],
])('formats %d metres as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM, 'metric')).toBe(expected);
});

test.each([
  [150, '492\u00a0ft'],
  [500, '0.3\u00a0mi'],
  [32_187, '20\u00a0mi'],
])('formats %d metres in imperial units as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM, 'imperial')).toBe(expected);
});

test.each([
  [25, '25 min'],
  [59.7, '1 h'],
  [90, '1 h 30 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [1240, '+1,240'],
  [-20, '−20'],
  [0, '0'],
])('signs %d as %s', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

test('omits missing caption parts', () => {
  expect(joinCaption('art', null, '', '9 matches')).toBe('art · 9 matches');
});
