import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { Pressable, View } from 'react-native';

import { unwrapBounds } from '../../src/lib/mapBounds';
import type {
  MapCamera,
  MapHandle,
  MapRegion,
  MapService,
  MapViewProps,
} from '../../src/services/map';
import { addSetMember, type FakeDevice } from './FakeDevice';

/** Approximates a square viewport of one 512-point tile, without the Mercator projection. */
function computeRegion(camera: MapCamera): MapRegion {
  if ('center' in camera) {
    const { center, zoom } = camera;
    const radius = 180 / 2 ** zoom;
    return {
      center,
      zoom,
      bounds: [
        center.lng - radius,
        Math.max(center.lat - radius, -85),
        center.lng + radius,
        Math.min(center.lat + radius, 85),
      ],
    };
  }
  const [west, south, east, north] = unwrapBounds(camera.bounds);
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const span = Math.max(east - west, north - south);
  return { center, zoom: Math.log2(360 / span), bounds: camera.bounds };
}

/** A map that draws only its markers. */
export function createFakeMap(device: FakeDevice): MapService {
  function FakeMapView(props: MapViewProps) {
    const { ref, initialCamera, isInteractive, markers, onRegionChange, style } = props;
    const [camera, setCamera] = useState(initialCamera);
    const handle = useMemo<MapHandle>(() => ({ moveCamera: (next) => setCamera(next) }), []);
    const reportRegion = useEffectEvent((region: MapRegion) => onRegionChange?.(region));

    useImperativeHandle(ref, () => handle, [handle]);
    useEffect(() => reportRegion(computeRegion(camera)), [camera]);
    // A layout effect, so that a test can move the map as soon as it finds a marker.
    useLayoutEffect(
      () => (isInteractive ? addSetMember(device.interactiveMaps, handle) : undefined),
      [handle, isInteractive],
    );

    return (
      <View testID="map" style={style}>
        {markers.map(({ id, element, onPress }) => (
          <Pressable key={id} accessible={false} onPress={onPress}>
            {element}
          </Pressable>
        ))}
      </View>
    );
  }

  return {
    MapView: FakeMapView,
    loadBundledSources: async () => ({
      worldUrl: 'pmtiles://file:///map/world.pmtiles',
      monacoUrl: 'pmtiles://file:///map/monaco.pmtiles',
      glyphsUrl: 'asset://glyphs/{fontstack}/{range}.pbf',
    }),
    async downloadPack(request, onProgress) {
      if (device.settings.getState().connectivity === 'offline') {
        throw new Error(`Cannot download the pack name=${request.name} while offline`);
      }
      onProgress(1);
      device.activity.setState(({ mapPacks }) => ({ mapPacks: [...mapPacks, request] }));
    },
    async deletePacks(namePrefix) {
      device.activity.setState(({ mapPacks }) => ({
        mapPacks: mapPacks.filter(({ name }) => !name.startsWith(namePrefix)),
      }));
    },
  };
}
