import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakes';
import {
  createMatchPhoto,
  createOwnAdventure,
  createStop,
} from '../../../dev/testing/adventureFactories';
import { createNetworkFailure } from '../../../dev/testing/FakeApi';
import { FakeUploadServer } from '../../../dev/testing/FakeUploadServer';
import { createFramieDetail } from '../../../dev/testing/framieFactories';
import { createTestContext, type TestOptions } from '../../../dev/testing/render';
import { enqueueTestMatch, restartApp } from '../../../dev/testing/uploadHelpers';
import {
  getAdventureQueryKey,
  getFramieOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../api/queryClient';
import { endSession } from '../../session/sessionLifecycle';
import { MAX_QUERY_COUNT } from '../queryCache';
import { getOfflineRuntime } from '../runtime';
import { AdventureDownloader } from './AdventureDownloader';
import { useDownloadStore } from './useAdventureDownload';

const ADVENTURE = createOwnAdventure({
  id: 'walk',
  status: 'active',
  stops: [
    createStop('mill', 0, { coverPath: 'mill.jpg', lat: 10, lng: 10 }),
    createStop('bridge', 0, { coverPath: 'bridge.jpg', lat: 30, lng: 10 }),
  ],
});

/** Covers the first stop only. */
const STREET_TILES = {
  tileUrl: 'https://api.framewalk.test/tiles/{z}/{x}/{y}',
  styleUrl: 'https://api.framewalk.test/tiles/style.json',
  bounds: [0, 0, 20, 20],
  minZoom: 0,
  maxZoom: 15,
};

let stopDownloader: () => void;
afterEach(() => stopDownloader());

const getStatus = () => useDownloadStore.getState().walk?.status;
const listMapPacks = (services: FakeServices) => services.device.getActivity().mapPacks;

async function startDownloader({ api, prepare }: TestOptions = {}) {
  const context = await createTestContext({
    api: {
      'GET /adventures': { items: [ADVENTURE] },
      'GET /adventures/walk': ADVENTURE,
      'GET /framies/*': createFramieDetail(),
      'GET /tiles': { streetTiles: STREET_TILES },
      ...api,
    },
    prepare,
  });
  const downloader = new AdventureDownloader(context.services);
  stopDownloader = downloader.start();
  await downloader.synchronize();
  return { ...context, downloader };
}

test('stores the covers of an active adventure', async () => {
  const { services } = await startDownloader();

  expect(getStatus()).toBe('available');
  expect(services.files.blobsByFileName.size).toBe(2);
});

test('packs the map around each stop that has street tiles', async () => {
  const { services } = await startDownloader();

  expect(listMapPacks(services)).toMatchObject([
    { name: 'adventure/walk/mill', styleUrl: STREET_TILES.styleUrl, minZoom: 11, maxZoom: 15 },
  ]);
});

test('is available without a pack when the server has no street tiles', async () => {
  const { services } = await startDownloader({ api: { 'GET /tiles': { streetTiles: null } } });

  expect(getStatus()).toBe('available');
  expect(listMapPacks(services)).toEqual([]);
});

test('keeps the framie details however much else is browsed', async () => {
  const { services } = await startDownloader();
  const createOptions = (id: string) => getFramieOptions({ path: { framie_id: id } });

  for (let index = 0; index <= MAX_QUERY_COUNT; index++) {
    queryClient.setQueryData(createOptions(`${index}`).queryKey, createFramieDetail());
  }
  await restartApp(services);

  const { data } = new QueryObserver(queryClient, createOptions('mill')).getCurrentResult();
  expect(data).toEqual(createFramieDetail());
});

test('starts when a query shows that an adventure became active', async () => {
  const { api } = await startDownloader({ api: { 'GET /adventures': { items: [] } } });
  api.stub({ 'GET /adventures': { items: [ADVENTURE] } });

  queryClient.setQueryData(getAdventureQueryKey({ path: { adventure_id: 'walk' } }), ADVENTURE);

  await waitFor(() => expect(getStatus()).toBe('available'));
});

test('resumes on reconnect without repeating finished steps', async () => {
  const { services } = await startDownloader({
    prepare: ({ map }) => jest.spyOn(map, 'downloadPack').mockRejectedValue(new Error('Offline')),
  });
  expect(getStatus()).toBe('waiting');
  jest.mocked(services.map.downloadPack).mockRestore();
  const downloadFile = jest.spyOn(services.files, 'downloadFile');

  services.device.configure({ connectivity: 'offline' });
  services.device.configure({ connectivity: 'wifi' });

  await waitFor(() => expect(getStatus()).toBe('available'));
  expect(downloadFile).not.toHaveBeenCalled();
});

test('keeps a download while the list cannot be loaded', async () => {
  const { downloader, services } = await startDownloader();

  services.device.configure({ connectivity: 'offline' });
  await downloader.synchronize();

  expect(getStatus()).toBe('available');
});

test('deletes the download of an adventure that is no longer active', async () => {
  const { api, downloader, services } = await startDownloader();
  api.stub({ 'GET /adventures': { items: [] } });

  await downloader.synchronize();

  expect(getStatus()).toBeUndefined();
  expect(services.files.blobsByFileName.size).toBe(0);
  expect(listMapPacks(services)).toEqual([]);
});

test('deletes covers and packs at sign-out', async () => {
  const { services } = await startDownloader();

  await endSession(services);

  expect(services.files.blobsByFileName.size).toBe(0);
  expect(listMapPacks(services)).toEqual([]);
});

test('deletes a photo whose download ends after a sign-out', async () => {
  const { services } = await startDownloader({
    prepare: (preparedServices) => {
      const { files } = preparedServices;
      jest.spyOn(files, 'downloadFile').mockImplementation(async (_url, fileName) => {
        await endSession(preparedServices);
        await files.writeTextFile(fileName, 'pixels');
      });
    },
  });

  expect(services.files.blobsByFileName.size).toBe(0);
});

test('does not download a match photo that the queue still holds', async () => {
  const { api, downloader, services } = await startDownloader({
    api: { ...new FakeUploadServer().stubs, 'GET /adventures': { items: [] } },
  });
  api.stub({ 'GET /framies/unsettled': createNetworkFailure() });
  await enqueueTestMatch('unsettled');
  await getOfflineRuntime().synchronize();
  const match = createMatchPhoto({ photoPath: 'photo-1.jpg' });
  const adventure = { ...ADVENTURE, stops: [createStop('mill', 0, { coverPath: null, match })] };
  api.stub({ 'GET /adventures': { items: [adventure] }, 'GET /adventures/walk': adventure });
  const downloadFile = jest.spyOn(services.files, 'downloadFile');

  await downloader.synchronize();

  expect(getStatus()).toBe('available');
  expect(downloadFile).not.toHaveBeenCalled();
});
