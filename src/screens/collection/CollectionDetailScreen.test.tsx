import { screen, waitFor } from '@testing-library/react-native';

import {
  createCollectionDetail,
  createSavedCollection,
} from '../../../dev/testing/collectionFactories';
import { type ApiStubs, createErrorResponse } from '../../../dev/testing/FakeApi';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../dev/testing/render';
import type { CollectionDetail } from '../../api/generated';

const OTHER_OWNER = { id: 'user-2', handle: 'atlas', displayName: 'Atlas', avatarPath: null };

async function renderCollection(overrides: Partial<CollectionDetail> = {}, api: ApiStubs = {}) {
  const collection = createCollectionDetail(overrides);
  const context = await renderScreen(
    'CollectionDetail',
    { collectionId: collection.id },
    { api: { 'GET /collections/collection-1': collection, ...api } },
  );
  await screen.findByRole('heading', { name: collection.title });
  return context;
}

test('opens a collection by its share slug', async () => {
  const api = { 'GET /collections/by-slug/slug': createCollectionDetail() };

  await renderScreen('CollectionDetail', { shareSlug: 'slug' }, { api });

  expect(await screen.findByText('public collection · 3 photos')).toBeOnTheScreen();
});

test('says that a missing collection was removed or is private', async () => {
  const api = { 'GET /collections/by-slug/slug': createErrorResponse(404, 'collection_not_found') };

  await renderScreen('CollectionDetail', { shareSlug: 'slug' }, { api });

  expect(await screen.findByText('This collection was removed or is private.')).toBeOnTheScreen();
});

test('leaves a missing collection on Go back', async () => {
  const api = { 'GET /collections/by-slug/slug': createErrorResponse(404, 'collection_not_found') };
  await renderScreen('CollectionDetail', { shareSlug: 'slug' }, { api });

  await pressButton('Go back');

  expect(getCurrentRoute().name).not.toBe('CollectionDetail');
});

test('copies the link', async () => {
  const { services } = await renderCollection();

  await pressButton('Copy link');

  expect(services.device.getActivity().clipboardText).toBe('https://framewalk.test/c/slug');
});

test('shares nothing of a private collection until the owner agrees to publish it', async () => {
  const { api, services } = await renderCollection({ visibility: 'private' });

  await pressButton('Share');
  await pressButton('Not now');

  expect(api.getRequests('PATCH /collections/*')).toEqual([]);
  expect(services.device.getActivity().sharedItems).toEqual([]);
});

test('keeps the points of a first publication on the "Link copied" toast', async () => {
  await renderCollection(
    { visibility: 'private' },
    { 'PATCH /collections/*': createSavedCollection({ points: 15 }) },
  );

  await pressButton('Copy link');
  await pressButton('Make public');

  expect(await screen.findByText('Link copied')).toBeOnTheScreen();
  expect(screen.getByText('+15')).toBeOnTheScreen();
});

test('shares nothing when publishing fails', async () => {
  const { services } = await renderCollection({ visibility: 'private' });

  await pressButton('Share');
  await pressButton('Make public');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Framewalk/);
  expect(services.device.getActivity().sharedItems).toEqual([]);
});

test('reports a poster that cannot be downloaded', async () => {
  const { services } = await renderCollection();
  jest.spyOn(services.files, 'downloadFile').mockRejectedValue(new Error('status=503'));

  await pressButton('More options');
  await pressButton(/Share as a poster/);

  expect(await screen.findByText(/The poster couldn’t be made/)).toBeOnTheScreen();
});

test('makes a public collection private', async () => {
  await renderCollection(
    {},
    { 'PATCH /collections/*': createSavedCollection({ visibility: 'private' }) },
  );

  await pressButton('More options');
  await pressButton(/Make private/);

  expect(await screen.findByText('private collection · 3 photos')).toBeOnTheScreen();
});

test('labels a hidden collection', async () => {
  await renderCollection({ status: 'hidden' });

  expect(screen.getByText('Hidden by moderator')).toBeOnTheScreen();
});

test('offers no sharing for a hidden collection', async () => {
  await renderCollection({ status: 'hidden' });

  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('offers another user Report instead of Edit and Delete', async () => {
  await renderCollection({ owner: OTHER_OWNER });

  await pressButton('More options');

  expect(screen.getByRole('button', { name: 'Report collection' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /(Edit|Delete) collection/ })).toBeNull();
});

test('leaves the screen after deleting the collection', async () => {
  await renderCollection({}, { 'DELETE /collections/collection-1': null });

  await pressButton('More options');
  await pressButton('Delete collection');
  await pressButton('Delete');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Explore'));
});

test('leads from an emptied collection to its editor', async () => {
  await renderCollection({ items: [], visibility: 'private' });

  await pressButton('Add photos');

  expect(getCurrentRoute()).toEqual({
    name: 'CollectionEditor',
    params: { collectionId: 'collection-1' },
  });
});

test('opens the viewer at the pressed photo', async () => {
  await renderCollection();

  await pressButton(/^Place 2/);

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});
