import { act, screen, waitFor } from '@testing-library/react-native';

import { MONACO_POSITION } from '../../../../dev/fakes/deviceState';
import { createErrorResponse } from '../../../../dev/testing/FakeApi';
import { createFramieDetail, createFramieSummary } from '../../../../dev/testing/framieFactories';
import { pressButton } from '../../../../dev/testing/interactions';
import {
  getCurrentRoute,
  renderApp,
  renderScreen,
  type TestOptions,
} from '../../../../dev/testing/render';
import { enqueueTestFramie } from '../../../../dev/testing/uploadHelpers';
import type { FramieDetail } from '../../../api/generated';
import { navigationRef } from '../../../navigation/navigationRef';
import { findCachedFramie, storeViewportFramies } from '../../../offline/framieCache';
import { discardUpload, enqueueMatch } from '../../../offline/uploads/enqueue';
import type { Services } from '../../../services';

const FRAMIE_ID = createFramieSummary().id;

function renderDetail(overrides: Partial<FramieDetail> = {}, options: TestOptions = {}) {
  return renderScreen(
    'FramieDetail',
    { framieId: FRAMIE_ID },
    { ...options, api: { 'GET /framies/*': createFramieDetail(overrides), ...options.api } },
  );
}

function cacheFramie({ database }: Services) {
  const items = [createFramieSummary()];
  storeViewportFramies(database, { bounds: [7, 43, 8, 44], items, isTruncated: false });
}

test('shows the distance from the user', async () => {
  await renderDetail({ lat: MONACO_POSITION.lat + 0.001 });

  expect(await screen.findByLabelText('111 m away')).toBeOnTheScreen();
});

test('credits the cover', async () => {
  await renderDetail({ coverCredit: 'A. Martin, CC BY 4.0' });

  expect(await screen.findByText('photo: A. Martin, CC BY 4.0')).toBeOnTheScreen();
});

test('shares the framie’s link', async () => {
  const { services } = await renderDetail();

  await pressButton('Share');

  expect(services.device.getActivity().sharedItems).toEqual([
    { title: 'Gallery staircase', url: `${services.apiUrl}/f/${FRAMIE_ID}` },
  ]);
});

test('Directions opens the position in a maps app', async () => {
  const { services } = await renderDetail();

  await pressButton('Directions');

  expect(services.device.getActivity().openedUrls).toEqual([expect.stringContaining('43.7362')]);
});

test('another traveller can report but not edit', async () => {
  await renderDetail();

  await pressButton('More options');

  expect(await screen.findByRole('button', { name: 'Report framie' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit framie' })).not.toBeOnTheScreen();
});

test('deleting removes the framie from the offline cache', async () => {
  const { services } = await renderDetail(
    { isOwner: true },
    { api: { 'DELETE /framies/*': null }, prepare: cacheFramie },
  );
  await screen.findByText('Look down from the top floor.');
  await pressButton('More options');
  await pressButton('Delete framie');
  await screen.findByText(/you lose the points/);

  await pressButton('Delete framie');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Explore'));
  expect(findCachedFramie(services.database, FRAMIE_ID)).toBeNull();
});

test('a hidden framie is labelled', async () => {
  await renderDetail({ isOwner: true, status: 'hidden' });

  expect(await screen.findByText(/Hidden by moderator/)).toBeOnTheScreen();
});

test('a hidden framie cannot be matched', async () => {
  await renderDetail({ isOwner: true, status: 'hidden' });

  expect(await screen.findByRole('button', { name: 'Match' })).toBeDisabled();
});

test('a removed framie is not shown from the cache', async () => {
  await renderDetail(
    {},
    {
      api: { 'GET /framies/*': createErrorResponse(404, 'framie_not_found') },
      prepare: cacheFramie,
    },
  );

  expect(await screen.findByText('This framie is gone')).toBeOnTheScreen();
});

test('a framie seen on the map can be matched offline', async () => {
  await renderDetail({}, { device: { connectivity: 'offline' }, prepare: cacheFramie });

  expect(await screen.findByRole('button', { name: 'Match' })).toBeEnabled();
});

test('shows the viewer’s match with the date at the capture site', async () => {
  await renderDetail({
    isMatched: true,
    viewerMatch: {
      id: 'match-1',
      photoPath: 'photo.jpg',
      takenAt: '2026-03-02T08:00:00+09:00',
      takenUtcOffsetMinutes: 540,
    },
  });

  expect(await screen.findByText('2 Mar 2026')).toBeOnTheScreen();
});

test('shows a queued match as pending', async () => {
  await renderDetail({}, { device: { connectivity: 'offline' }, prepare: cacheFramie });

  await act(() =>
    enqueueMatch({
      framieId: FRAMIE_ID,
      title: 'Gallery staircase',
      photoUri: 'file:///cache/photo.jpg',
      capture: { takenLat: 43.7, takenLng: 7.4, accuracyM: 10, takenAt: '2026-03-02T08:00:00Z' },
    }),
  );

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
});

test('says that a queued framie is gone after it is discarded offline', async () => {
  await renderApp({ device: { connectivity: 'offline' } });
  const { id, framieId } = await act(() => enqueueTestFramie());
  await act(async () => navigationRef.navigate('FramieDetail', { framieId }));

  await act(() => discardUpload(id));

  expect(screen.getByText('This framie is gone')).toBeOnTheScreen();
});
