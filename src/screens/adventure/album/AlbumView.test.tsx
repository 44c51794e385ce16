import { act, screen, waitFor } from '@testing-library/react-native';

import {
  ADVENTURE_ID,
  createMatchPhoto,
  createOwnAdventure,
  createPosition,
  createStop,
} from '../../../../dev/testing/adventureFactories';
import { pressButton } from '../../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../../dev/testing/render';
import type { OwnAdventure } from '../../../api/generated';
import { queryClient } from '../../../api/queryClient';

const MATCHED_PIER = createStop('Pier', 100, { match: createMatchPhoto() });

function renderAlbum(overrides: Partial<OwnAdventure> = {}) {
  const api = { 'GET /adventures/*': createOwnAdventure({ status: 'active', ...overrides }) };
  return renderScreen('AdventureDetail', { adventureId: ADVENTURE_ID }, { api });
}

test('the main button follows the nearest open stop', async () => {
  const { services } = await renderAlbum();
  await screen.findByRole('button', { name: 'Match Pier' });

  await act(async () => services.device.configure({ position: createPosition({ northM: 390 }) }));

  expect(await screen.findByRole('button', { name: 'Match Tower' })).toBeOnTheScreen();
});

test('an empty slot opens the camera for its framie', async () => {
  await renderAlbum();

  await pressButton('Tower, not matched');

  expect(getCurrentRoute()).toEqual({
    name: 'MatchCamera',
    params: { framieId: 'Tower', adventureId: ADVENTURE_ID },
  });
});

test('an empty slot tells a screen reader its distance', async () => {
  await renderAlbum();

  const name = 'Tower, not matched';

  expect(
    await screen.findByRole('button', { name, value: { text: '400\u00a0m' } }),
  ).toBeOnTheScreen();
});

test('an unavailable slot is disabled', async () => {
  await renderAlbum({ stops: [MATCHED_PIER, createStop('Mural', 0, { isAvailable: false })] });

  expect(await screen.findByRole('button', { name: 'Mural, unavailable' })).toBeDisabled();
});

test('a new photo plays one haptic tap', async () => {
  const { api, services } = await renderAlbum();
  await screen.findByText('0/2');
  const stops = [MATCHED_PIER, createStop('Tower', 400)];
  api.stub({ 'GET /adventures/*': createOwnAdventure({ status: 'active', stops }) });

  await act(() => queryClient.invalidateQueries());

  await waitFor(() => expect(services.device.getActivity().haptics).toEqual(['tap']));
});

test('photos that were already in the album play no haptic tap', async () => {
  const { services } = await renderAlbum({ stops: [MATCHED_PIER, createStop('Tower', 400)] });

  await screen.findByText('1/2');

  expect(services.device.getActivity().haptics).toEqual([]);
});

test('a completed album offers a collection', async () => {
  await renderAlbum({ status: 'completed', stops: [MATCHED_PIER] });

  expect(await screen.findByRole('button', { name: 'Make a collection' })).toBeOnTheScreen();
});

test('a completed album opens the collection that was made from it', async () => {
  await renderAlbum({ status: 'completed', stops: [MATCHED_PIER], collectionId: 'collection-1' });

  await pressButton('View collection');

  expect(getCurrentRoute()).toEqual({
    name: 'CollectionDetail',
    params: { collectionId: 'collection-1' },
  });
});
