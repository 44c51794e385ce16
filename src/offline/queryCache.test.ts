import { type QueryKey, QueryObserver } from '@tanstack/react-query';

import { createErrorResponse, createProxyErrorResponse } from '../../dev/testing/FakeApi';
import { createFramieDetail } from '../../dev/testing/framieFactories';
import { createTestContext } from '../../dev/testing/render';
import { createMe } from '../../dev/testing/sessionFactories';
import { restartApp } from '../../dev/testing/uploadHelpers';
import {
  getFramieOptions,
  listFramiesOptions,
  listLogbookPinsOptions,
  listMatchesInfiniteOptions,
} from '../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../api/queryClient';
import { endSession } from '../session/sessionLifecycle';
import { saveSession } from '../session/sessionStore';
import { MAX_QUERY_COUNT } from './queryCache';

const createOptions = (id = 'mill') => getFramieOptions({ path: { framie_id: id } });

/** What a screen gets on its first render. */
function getFirstResult({ queryKey }: { queryKey: QueryKey }) {
  return new QueryObserver(queryClient, { queryKey }).getCurrentResult();
}

async function fetchFramie() {
  const context = await createTestContext({ api: { 'GET /framies/*': { title: 'Old mill' } } });
  await queryClient.fetchQuery(createOptions());
  return context;
}

test('restores a query on its first render after a restart, as stale', async () => {
  const { services } = await fetchFramie();

  await restartApp(services);

  expect(getFirstResult(createOptions())).toMatchObject({
    data: { title: 'Old mill' },
    isStale: true,
  });
});

test('writes only the row of the query that changed', async () => {
  const { services } = await fetchFramie();
  const execute = jest.spyOn(services.database, 'execute');

  queryClient.setQueryData(
    createOptions('bridge').queryKey,
    createFramieDetail({ title: 'Bridge' }),
  );

  expect(JSON.stringify(execute.mock.calls)).toContain('Bridge');
  expect(JSON.stringify(execute.mock.calls)).not.toContain('Old mill');
});

test('evicts the oldest query', async () => {
  const { services } = await fetchFramie();

  for (let index = 0; index < MAX_QUERY_COUNT; index++) {
    queryClient.setQueryData(createOptions(`${index}`).queryKey, createFramieDetail());
  }
  await restartApp(services);

  expect(getFirstResult(createOptions()).data).toBeUndefined();
  expect(getFirstResult(createOptions('0')).data).toEqual(createFramieDetail());
});

test('evicts the oldest query after the clock is set back', async () => {
  const { services } = await createTestContext();
  const updatedAt = Date.now() + 3_600_000;
  for (let index = 0; index < MAX_QUERY_COUNT; index++) {
    queryClient.setQueryData(createOptions(`${index}`).queryKey, createFramieDetail(), {
      updatedAt,
    });
  }

  queryClient.setQueryData(createOptions().queryKey, createFramieDetail());
  await restartApp(services);

  expect(getFirstResult(createOptions()).data).toEqual(createFramieDetail());
});

test('stores the 10,000 pins of the largest logbook', async () => {
  const { services } = await createTestContext();
  const { queryKey } = listLogbookPinsOptions();
  const items = Array.from({ length: 10_000 }, () => ({
    id: services.createUuid(),
    framieTitle: 'Gallery staircase',
    lat: 43.736214,
    lng: 7.422231,
    photoPath: `${'0'.repeat(32)}.jpg`,
  }));

  queryClient.setQueryData(queryKey, { items, isTruncated: false });
  await restartApp(services);

  expect(getFirstResult({ queryKey }).data).toHaveProperty('items.length', 10_000);
});

test('stores the first ten pages of a list', async () => {
  const { services } = await createTestContext();
  const queryKey: QueryKey = listMatchesInfiniteOptions().queryKey;
  const pages = Array.from({ length: 12 }, (_, index) => index);

  queryClient.setQueryData(queryKey, { pages, pageParams: pages });
  await restartApp(services);

  expect(getFirstResult({ queryKey }).data).toMatchObject({ pages: pages.slice(0, 10) });
});

test('does not store a viewport query', async () => {
  const { services } = await createTestContext();
  const options = listFramiesOptions({ query: { bbox: '0,0,1,1' } });

  queryClient.setQueryData(options.queryKey, { items: [], isTruncated: false });
  await restartApp(services);

  expect(getFirstResult(options).data).toBeUndefined();
});

test('forgets a resource that answers 404', async () => {
  const { api, services } = await fetchFramie();
  api.stub({ 'GET /framies/*': createErrorResponse(404, 'framie_not_found') });

  await queryClient.prefetchQuery({ ...createOptions(), staleTime: 0 });
  await restartApp(services);

  expect(getFirstResult(createOptions()).data).toBeUndefined();
});

test('keeps a resource when a proxy answers 404', async () => {
  const { api, services } = await fetchFramie();
  api.stub({ 'GET /framies/*': createProxyErrorResponse(404) });

  await queryClient.prefetchQuery({ ...createOptions(), staleTime: 0 });
  await restartApp(services);

  expect(getFirstResult(createOptions()).data).toEqual({ title: 'Old mill' });
});

test('deletes every stored query at sign-out', async () => {
  const { services } = await fetchFramie();

  await endSession(services);

  expect(services.database.selectRows('SELECT * FROM cached_query')).toEqual([]);
});

test('does not restore the query of another account', async () => {
  const { services } = await fetchFramie();

  await saveSession(services.keyValueStorage, { token: 'other', user: createMe({ id: 'other' }) });
  await restartApp(services);

  expect(getFirstResult(createOptions()).data).toBeUndefined();
});
