import {
  OfflineManager,
  type OfflinePack,
  type OfflinePackStatus,
} from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';

import type { MapPackRequest } from '../map';
import { deletePacks, downloadPack, loadBundledSources } from './mapData';

jest.mock('../../../assets/map/world.pmtiles', () => 1);
jest.mock('../../../assets/map/monaco.pmtiles', () => 2);
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('@maplibre/maplibre-react-native', () => ({
  OfflineManager: {
    createPack: jest.fn(),
    deletePack: jest.fn(),
    getPacks: jest.fn(),
    removeListener: jest.fn(),
  },
}));

const library = jest.mocked(OfflineManager);

const request: MapPackRequest = {
  name: 'adventure-1',
  styleUrl: 'https://example.com/style.json',
  bounds: [179, -17, -179, -16],
  minZoom: 8,
  maxZoom: 15,
};

function createStatus(state: OfflinePackStatus['state'], percentage: number) {
  return { state, percentage } as OfflinePackStatus;
}

function createPack(name: string, status = createStatus('active', NaN)): OfflinePack {
  return {
    id: `id-${name}`,
    metadata: { name },
    bounds: [0, 0, 1, 1],
    status: async () => status,
    pause: jest.fn(),
    resume: jest.fn(),
  };
}

function startDownload(pack = createPack(request.name)) {
  library.createPack.mockResolvedValue(pack);
  const onProgress = jest.fn();
  const download = downloadPack(request, onProgress);
  const [options, emitStatus, emitError] = library.createPack.mock.lastCall!;
  return { download, emitError, emitStatus, onProgress, options, pack };
}

beforeEach(() => jest.clearAllMocks());

test('addresses the bundled archives by their local files', async () => {
  jest
    .mocked(Asset.fromModule)
    .mockImplementation(
      (assetId) =>
        ({ downloadAsync: async () => ({ localUri: `file:///${assetId}.pmtiles` }) }) as Asset,
    );

  expect(await loadBundledSources()).toEqual({
    worldUrl: 'pmtiles://file:///1.pmtiles',
    monacoUrl: 'pmtiles://file:///2.pmtiles',
    glyphsUrl: 'asset://glyphs/{fontstack}/{range}.pbf',
  });
});

test('creates a named pack whose bounds extend past the antimeridian', () => {
  expect(startDownload().options).toEqual({
    mapStyle: request.styleUrl,
    bounds: [179, -17, 181, -16],
    minZoom: 8,
    maxZoom: 15,
    metadata: { name: 'adventure-1' },
  });
});

test('reports progress as a fraction until the pack is complete', async () => {
  const { download, emitStatus, onProgress, pack } = startDownload();

  emitStatus(pack, createStatus('active', NaN));
  emitStatus(pack, createStatus('active', 40));
  emitStatus(pack, createStatus('complete', 100));
  await download;

  expect(onProgress.mock.calls.slice(0, 3)).toEqual([[0], [0.4], [1]]);
});

test('resolves for a pack that completes without an event', async () => {
  const { download } = startDownload(createPack(request.name, createStatus('complete', 100)));

  await expect(download).resolves.toBeUndefined();
});

test('rejects and pauses the pack on a download error', async () => {
  const { download, emitError, pack } = startDownload();

  emitError(pack, { id: pack.id, message: 'timeout' });

  await expect(download).rejects.toThrow('timeout');
  expect(pack.pause).toHaveBeenCalled();
});

test('rejects when the pack cannot be created', async () => {
  library.createPack.mockRejectedValue(new Error('disk full'));

  await expect(downloadPack(request, jest.fn())).rejects.toThrow('disk full');
});

test('deletes only the packs with the name prefix', async () => {
  library.getPacks.mockResolvedValue([createPack('a-1'), createPack('b-1'), createPack('a-2')]);

  await deletePacks('a-');

  expect(library.deletePack.mock.calls).toEqual([['id-a-1'], ['id-a-2']]);
});
