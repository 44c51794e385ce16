import { createFramieSummary } from '../../dev/testing/framieFactories';
import { createTestContext } from '../../dev/testing/render';
import type { FramieSummary } from '../api/generated';
import type { Bounds } from '../lib/geo';
import type { Database } from '../services/storage';
import { endSession } from '../session/sessionLifecycle';
import {
  findCachedFramie,
  loadViewedArea,
  MAX_CACHED_FRAMIE_COUNT,
  saveViewedArea,
  selectCachedFramies,
  storeFramies,
  storeViewportFramies,
  type Viewport,
} from './framieCache';

const WORLD: Bounds = [-180, -90, 180, 90];
const MURAL = createFramieSummary({ id: 'mural', category: 'art', lat: 10, lng: 20 });
const BAKERY = createFramieSummary({ id: 'bakery', category: 'food', lat: 10, lng: 21 });

async function createCache(framies: FramieSummary[]) {
  const { services } = await createTestContext();
  storeFramies(services.database, framies);
  return services;
}

const listIds = (database: Database, viewport: Viewport) =>
  selectCachedFramies(database, viewport).map(({ id }) => id);

test('selects by bounds', async () => {
  const { database } = await createCache([MURAL, BAKERY]);

  expect(selectCachedFramies(database, { bounds: [19.5, 9, 20.5, 11] })).toEqual([MURAL]);
});

test('selects by category', async () => {
  const { database } = await createCache([MURAL, BAKERY]);

  expect(listIds(database, { bounds: WORLD, category: 'food' })).toEqual(['bakery']);
});

test('selects both sides of a viewport from longitude 179 to -179', async () => {
  const { database } = await createCache([
    MURAL,
    { ...MURAL, id: 'fiji', lng: 179.5 },
    { ...MURAL, id: 'tonga', lng: -179.5 },
  ]);

  expect(listIds(database, { bounds: [179, 0, -179, 20] })).toEqual(['fiji', 'tonga']);
});

test('selects the 200 most matched', async () => {
  const framies = Array.from({ length: 201 }, (_, n) => ({ ...MURAL, id: `${n}`, matchCount: n }));
  const { database } = await createCache(framies);

  const ids = listIds(database, { bounds: WORLD });

  expect([ids.length, ids[0], ids.at(-1)]).toEqual([200, '200', '1']);
});

test.each<[string, Partial<Viewport> & { isTruncated: boolean }, string[]]>([
  ['drops what a complete response omits', { isTruncated: false }, []],
  ['keeps what a truncated response omits', { isTruncated: true }, ['bakery', 'mural']],
  ['keeps the other categories', { isTruncated: false, category: 'art' }, ['bakery']],
  ['keeps other areas', { isTruncated: false, bounds: [20.5, 9, 22, 11] }, ['mural']],
])('%s', async (_name, response, expectedIds) => {
  const { database } = await createCache([MURAL, BAKERY]);

  storeViewportFramies(database, { bounds: WORLD, items: [], ...response });

  expect(listIds(database, { bounds: WORLD })).toEqual(expectedIds);
});

test('evicts the framie that was viewed longest ago', async () => {
  const { database } = await createCache([MURAL, BAKERY]);
  const length = MAX_CACHED_FRAMIE_COUNT - 1;

  storeFramies(
    database,
    Array.from({ length }, (_, index) => ({ ...MURAL, id: `${index}` })),
  );

  expect(findCachedFramie(database, 'mural')).toBeNull();
  expect(findCachedFramie(database, 'bakery')).toEqual(BAKERY);
});

test('keeps a framie that was viewed again after the clock was set back', async () => {
  const others = Array.from({ length: MAX_CACHED_FRAMIE_COUNT - 1 }, (_, index) => ({
    ...MURAL,
    id: `${index}`,
  }));
  const { database } = await createCache([MURAL, ...others]);
  const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);

  storeFramies(database, [MURAL, BAKERY]);

  getTime.mockRestore();
  expect(findCachedFramie(database, 'mural')).toEqual(MURAL);
});

test('forgets the framies and the viewed area at sign-out', async () => {
  const services = await createCache([MURAL]);
  saveViewedArea(services.database, { center: MURAL, zoom: 14 });

  await endSession(services);

  expect(listIds(services.database, { bounds: WORLD })).toEqual([]);
  expect(loadViewedArea(services.database)).toBeNull();
});
