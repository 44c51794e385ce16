import { createLogbookEntry } from '../../../dev/testing/collectionFactories';
import { createMatchRows } from './timelineRows';

function createRows(...takenAtValues: string[]) {
  return createMatchRows(
    takenAtValues.map((takenAt, index) => createLogbookEntry({ id: `match-${index}`, takenAt })),
  );
}

test('groups by the month at the capture site, not in UTC', () => {
  const rows = createRows('2026-03-01T08:00:00+09:00', '2026-02-28T20:00:00+09:00');

  expect(rows.map(({ kind }) => kind)).toEqual(['month', 'match', 'month', 'match']);
});

test('marks only the first match of each day', () => {
  const rows = createRows('2026-03-02T18:00:00Z', '2026-03-02T09:00:00Z', '2026-03-01T09:00:00Z');

  expect(rows.slice(1)).toMatchObject([
    { isFirstOfDay: true },
    { isFirstOfDay: false },
    { isFirstOfDay: true },
  ]);
});

test('keeps keys unique when a month recurs across the date line', () => {
  const rows = createRows(
    '2026-03-01T09:00:00-10:00',
    '2026-02-28T22:00:00-10:00',
    '2026-03-01T08:00:00+09:00',
  );

  expect(new Set(rows.map(({ key }) => key)).size).toBe(6);
});
