import 'maplibre-gl/dist/maplibre-gl.css';

import maplibre from 'maplibre-gl';
import { Protocol } from 'pmtiles';

import type { MapService } from '../../../../src/services/map';
import type { FakeDevice } from '../../../fakes/FakeDevice';
import { BrowserMapView } from './BrowserMapView';

const API_PROTOCOL = 'api';

export function createBrowserMap(
  device: FakeDevice,
  apiUrl: string,
): Pick<MapService, 'MapView' | 'loadBundledSources'> {
  maplibre.addProtocol('pmtiles', new Protocol().tile);

  // Workers fetch tiles out of reach of interceptNetwork; a custom protocol runs in the page.
  maplibre.addProtocol(API_PROTOCOL, async ({ url, type }, { signal }) => {
    const response = await fetch(url.replace(`${API_PROTOCOL}://`, apiUrl), { signal });
    return { data: type === 'json' ? await response.json() : await response.arrayBuffer() };
  });
  const transformRequest = (url: string) => ({ url: url.replace(apiUrl, `${API_PROTOCOL}://`) });

  return {
    MapView: (props) => (
      <BrowserMapView {...props} device={device} transformRequest={transformRequest} />
    ),
    loadBundledSources: async () => ({
      worldUrl: `pmtiles://${location.origin}/world.pmtiles`,
      monacoUrl: `pmtiles://${location.origin}/monaco.pmtiles`,
      glyphsUrl: `${location.origin}/glyphs/{fontstack}/{range}.pbf`,
    }),
  };
}
