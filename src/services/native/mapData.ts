import { OfflineManager, type OfflinePackStatus } from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';

import monacoTiles from '../../../assets/map/monaco.pmtiles';
import worldTiles from '../../../assets/map/world.pmtiles';
import type { BundledMapSources, MapPackRequest } from '../map';
import { toLngLatBounds } from './mapBounds';

/** MapLibre cannot read byte ranges inside an APK, so expo-asset copies the archive to a file. */
async function loadPmtilesUrl(assetId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  return `pmtiles://${localUri}`;
}

export async function loadBundledSources(): Promise<BundledMapSources> {
  const [worldUrl, monacoUrl] = await Promise.all([
    loadPmtilesUrl(worldTiles),
    loadPmtilesUrl(monacoTiles),
  ]);
  return { worldUrl, monacoUrl, glyphsUrl: 'asset://glyphs/{fontstack}/{range}.pbf' };
}

export function downloadPack(
  { name, styleUrl, bounds, minZoom, maxZoom }: MapPackRequest,
  onProgress: (fraction: number) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    function handleStatus({ state, percentage }: OfflinePackStatus) {
      // `percentage` is NaN until the number of required resources is known.
      onProgress(percentage / 100 || 0);
      if (state === 'complete') {
        resolve();
      }
    }

    OfflineManager.createPack(
      { mapStyle: styleUrl, bounds: toLngLatBounds(bounds), minZoom, maxZoom, metadata: { name } },
      (_pack, status) => handleStatus(status),
      (pack, { message }) => {
        // MapLibre would retry indefinitely, also on a metered connection.
        OfflineManager.removeListener(pack.id);
        reject(new Error(`Map pack "${name}" failed to download: ${message}`));
        void pack.pause();
      },
    )
      // A pack whose tiles are all cached can complete before its listener is attached.
      .then((pack) => pack.status())
      .then(handleStatus, reject);
  });
}

export async function deletePacks(namePrefix: string): Promise<void> {
  for (const { id, metadata } of await OfflineManager.getPacks()) {
    if (String(metadata.name).startsWith(namePrefix)) {
      await OfflineManager.deletePack(id);
    }
  }
}
