import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { FakeUploadServer } from '../../../dev/testing/FakeUploadServer';
import { createFramieDetail } from '../../../dev/testing/framieFactories';
import { getCurrentRoute, renderApp, renderScreen } from '../../../dev/testing/render';
import { createMe } from '../../../dev/testing/sessionFactories';
import { sendTestMatch } from '../../../dev/testing/uploadHelpers';
import { navigationRef } from '../../navigation/navigationRef';
import { insertCompletion } from './completionTable';

const COMPLETED_ADVENTURE = { id: 'walk', title: 'Harbour walk', stopCount: 2, points: 60 };

function createCompletingServer() {
  const server = new FakeUploadServer();
  server.matchRewards.completedAdventures = [COMPLETED_ADVENTURE];
  return server;
}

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
  await act(sendTestMatch);
  expect(getCurrentRoute().name).toBe('MatchCamera');

  await act(async () => navigationRef.goBack());

  expect(getCurrentRoute().name).toBe('Completion');
});

test('opens Completion on resume after a background fetch', async () => {
  const api = createCompletingServer().stubs;
  await renderApp({ api });
  await act(async () => focusManager.setFocused(false));
  await act(sendTestMatch);
  expect(getCurrentRoute().name).toBe('Explore');

  await act(async () => focusManager.setFocused(true));

  expect(getCurrentRoute().name).toBe('Completion');
});
