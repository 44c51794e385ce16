import { formatDistance, formatDuration, formatSignedNumber, joinCaption } from './format';

test.each([
  [42.4, '42 m'],
  [999.4, '999 m'],
  [999.6, '1 km'],
  [1240, '1.2 km'],
  [31_400, '31 km'],
  [1_234_000, '1,234 km'],
])('formats %d metres as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM, 'metric')).toBe(expected);
});

test.each([
  [150, '492 ft'],
  [500, '0.3 mi'],
  [32_187, '20 mi'],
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
