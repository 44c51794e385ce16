import { act, screen } from '@testing-library/react-native';

import {
  createMatchPhoto,
  createOwnAdventure,
  createStop,
} from '../../../dev/testing/adventureFactories';
import { createNetworkFailure } from '../../../dev/testing/FakeApi';
import { FakeUploadServer } from '../../../dev/testing/FakeUploadServer';
import { createFramieDetail } from '../../../dev/testing/framieFactories';
import { createTestContext, renderWithProviders } from '../../../dev/testing/render';
import {
  enqueueTestFramie,
  restartApp,
  sendTestMatch,
  synchronizeUploads,
} from '../../../dev/testing/uploadHelpers';
import { getAdventureOptions } from '../../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../api/queryClient';
import { MediaImage } from '../../components/MediaImage';
import { findCachedFramie } from '../framieCache';
import { useUploadStore } from './uploadStore';

test('keeps an accepted upload while its queries cannot be refreshed', async () => {
  const api = { ...new FakeUploadServer().stubs, 'GET /framies/*': createNetworkFailure() };
  await createTestContext({ api });

  await sendTestMatch();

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

  await sendTestMatch();

  expect(queryClient.getQueryData(queryKey)).toEqual(adventure);
  expect(useUploadStore.getState().uploads).toEqual([]);
});

test('adds an accepted framie to the framie cache', async () => {
  const framie = createFramieDetail();
  const api = { ...new FakeUploadServer().stubs, 'GET /framies/*': framie };
  const { services } = await createTestContext({ api });

  await enqueueTestFramie();
  await synchronizeUploads();

  expect(findCachedFramie(services.database, framie.id)).toEqual(framie);
});

test('draws an accepted photo from the device', async () => {
  const api = new FakeUploadServer().stubs;
  await renderWithProviders(<MediaImage path="photo-1.jpg" />, { api });

  await act(sendTestMatch);

  const image = screen.UNSAFE_getByProps({ contentFit: 'cover' });
  expect(image.props.source.uri).toMatch('file:///documents/photos/');
});

test('keeps the files of only the newest 30 accepted photos', async () => {
  const { services } = await createTestContext({ api: new FakeUploadServer().stubs });

  for (let index = 0; index < 32; index++) {
    await sendTestMatch();
  }

  expect(services.files.blobsByFileName.size).toBe(30);
});
