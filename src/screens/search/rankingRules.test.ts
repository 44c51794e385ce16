import { createRankingEntry } from '../../../dev/testing/userFactories';
import { computeCountdown, splitPodium } from './rankingRules';

test('a fourth user who ties with the podium goes in the rows', () => {
  const entries = ['a', 'b', 'c', 'd'].map((handle) => createRankingEntry(handle, 1, 20));

  expect(splitPodium(entries).rowEntries).toEqual([entries[3]]);
});

test('a user without points stays off the podium', () => {
  const entries = [createRankingEntry('a', 1, 20), createRankingEntry('b', 2, 0)];

  expect(splitPodium(entries)).toEqual({ podiumEntries: [entries[0]], rowEntries: [entries[1]] });
});

test.each([
  ['2027-01-15T12:00:00Z', { unit: 'days', count: 2 }],
  ['2027-01-17T00:30:00Z', { unit: 'hours', count: 23 }],
  ['2027-01-17T23:15:00Z', { unit: 'minutes', count: 45 }],
  ['2027-01-17T23:59:40Z', { unit: 'minutes', count: 1 }],
  ['2027-01-18T00:00:00Z', null],
])('the countdown at %s is %j', (now, expected) => {
  expect(computeCountdown('2027-01-18T00:00:00Z', Date.parse(now))).toEqual(expected);
});
