import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes';
import {
  createMatchPhoto,
  createOwnAdventure,
  createStop,
} from '../../../dev/testing/adventureFactories';
import {
  createErrorResponse,
  createNetworkFailure,
  neverRespond,
} from '../../../dev/testing/FakeApi';
import { FakeUploadServer } from '../../../dev/testing/FakeUploadServer';
import { createFramieDetail } from '../../../dev/testing/framieFactories';
import {
  createTestContext,
  getCurrentRoute,
  renderApp,
  renderScreen,
  renderWithProviders,
} from '../../../dev/testing/render';
import { createMe } from '../../../dev/testing/sessionFactories';
import {
  enqueueTestFramie,
  enqueueTestMatch,
  restartApp,
} from '../../../dev/testing/uploadHelpers';
import { getAdventureOptions } from '../../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../api/queryClient';
import { MediaImage } from '../../components/MediaImage';
import { navigationRef } from '../../navigation/navigationRef';
import { endSession } from '../../session/sessionLifecycle';
import { findCachedFramie } from '../framieCache';
import { getOfflineRuntime } from '../runtime';
import { insertCompletion } from './completionTable';
import { useUploadStore } from './uploadStore';

const COMPLETED_ADVENTURE = { id: 'walk', title: 'Harbour walk', stopCount: 2, points: 60 };

const synchronize = () => getOfflineRuntime().synchronize();
const listNotifications = (services: FakeServices) => services.device.getActivity().notifications;

async function sendMatch() {
  await enqueueTestMatch('Old mill');
  await synchronize();
}

describe('cached data', () => {
  test('keeps an accepted upload while its queries cannot be refreshed', async () => {
    const api = { ...new FakeUploadServer().stubs, 'GET /framies/*': createNetworkFailure() };
    await createTestContext({ api });

    await sendMatch();

    expect(useUploadStore.getState().uploads).toMatchObject([{ status: 'accepted' }]);
  });

  test('refreshes a stored adventure that no screen shows', async () => {
    const stops = [createStop('Old mill', 0, { match: createMatchPhoto() })];
    const adventure = createOwnAdventure({ id: 'walk', stops });
    const { services } = await createTestContext({
      api: { ...new FakeUploadServer().stubs, 'GET /adventures/walk': adventure },
    });
    const { queryKey } = getAdventureOptions({ path: { adventure_id: 'walk' } });
    queryClient.setQueryData(queryKey, { ...adventure, matchedCount: 0 });
    await restartApp(services);

    await sendMatch();

    expect(queryClient.getQueryData(queryKey)).toEqual(adventure);
    expect(useUploadStore.getState().uploads).toEqual([]);
  });

  test('adds an accepted framie to the framie cache', async () => {
    const framie = createFramieDetail();
    const api = { ...new FakeUploadServer().stubs, 'GET /framies/*': framie };
    const { services } = await createTestContext({ api });

    await enqueueTestFramie();
    await synchronize();

    expect(findCachedFramie(services.database, framie.id)).toEqual(framie);
  });

  test('draws an accepted photo from the device', async () => {
    const api = new FakeUploadServer().stubs;
    await renderWithProviders(<MediaImage path="photo-1.jpg" />, { api });

    await act(sendMatch);

    const image = screen.UNSAFE_getByProps({ contentFit: 'cover' });
    expect(image.props.source.uri).toMatch('file:///documents/photos/');
  });

  test('keeps the files of only the newest 30 accepted photos', async () => {
    const { services } = await createTestContext({ api: new FakeUploadServer().stubs });

    for (let index = 0; index < 32; index++) {
      await sendMatch();
    }

    expect(services.files.blobsByFileName.size).toBe(30);
  });
});

describe('notifications', () => {
  test('shows none for a photo that is accepted at once', async () => {
    const { services } = await createTestContext({ api: new FakeUploadServer().stubs });

    await sendMatch();

    expect(listNotifications(services)).toEqual([]);
  });

  test('shows one for all the photos that waited', async () => {
    const api = new FakeUploadServer().stubs;
    const { services } = await createTestContext({ api, device: { connectivity: 'offline' } });
    await sendMatch();
    await sendMatch();

    services.device.configure({ connectivity: 'wifi' });
    await synchronize();

    expect(listNotifications(services)).toMatchObject([{ title: '2 photos are uploaded' }]);
  });

  test('shows none after the owner signs out during a batch', async () => {
    const server = new FakeUploadServer();
    const uploadMedia = jest
      .fn()
      .mockImplementationOnce(server.uploadMedia)
      .mockImplementation(neverRespond);
    const api = { ...server.stubs, 'POST /media': uploadMedia };
    const { services } = await createTestContext({ api, device: { connectivity: 'offline' } });
    await sendMatch();
    await sendMatch();
    services.device.configure({ connectivity: 'wifi' });
    await waitFor(() => expect(uploadMedia).toHaveBeenCalledTimes(2));
    const displayNotification = jest.spyOn(services.notifications, 'displayNotification');

    await endSession(services);
    await synchronize();

    expect(displayNotification).not.toHaveBeenCalled();
  });

  test('names the reason when a photo that waited fails', async () => {
    const api = { 'POST /media': createErrorResponse(404, 'framie_not_found') };
    const { services } = await createTestContext({ api, device: { connectivity: 'offline' } });
    await sendMatch();

    services.device.configure({ connectivity: 'wifi' });
    await synchronize();

    expect(listNotifications(services)).toMatchObject([
      { body: 'This framie was removed.', url: 'framewalk://uploads' },
    ]);
  });
});

describe('rewards', () => {
  function createCompletingServer() {
    const server = new FakeUploadServer();
    server.matchRewards.completedAdventures = [COMPLETED_ADVENTURE];
    return server;
  }

  test('shows the points and the new medal in a toast', async () => {
    const server = new FakeUploadServer();
    server.matchRewards.newMedals = ['first_match'];
    await renderWithProviders(<></>, { api: server.stubs });

    await act(sendMatch);

    expect(screen.getByText('Old mill matched. New medal: First match.')).toBeOnTheScreen();
    expect(screen.getByText('+20')).toBeOnTheScreen();
  });

  test('opens Completion at launch for a match that an earlier process sent', async () => {
    const rewards = createCompletingServer().matchRewards;

    await renderApp({
      prepare: ({ database }) => insertCompletion(database, createMe().id, rewards),
    });

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({
        name: 'Completion',
        params: { adventureId: 'walk', rewards },
      }),
    );
  });

  test('opens Completion only after the camera closes', async () => {
    const api = { ...createCompletingServer().stubs, 'GET /framies/*': createFramieDetail() };
    await renderScreen('MatchCamera', { framieId: 'other' }, { api });
    await act(sendMatch);
    expect(getCurrentRoute().name).toBe('MatchCamera');

    await act(async () => navigationRef.goBack());

    expect(getCurrentRoute().name).toBe('Completion');
  });

  test('opens Completion on resume after a background fetch', async () => {
    const api = createCompletingServer().stubs;
    await renderApp({ api });
    await act(async () => focusManager.setFocused(false));
    await act(sendMatch);
    expect(getCurrentRoute().name).toBe('Explore');

    await act(async () => focusManager.setFocused(true));

    expect(getCurrentRoute().name).toBe('Completion');
  });
});
