import maplibre from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { toLngLat } from '../../../../src/lib/geo';
import { MAX_ZOOM } from '../../../../src/lib/mapCamera';
import type { MapCamera, MapHandle, MapRegion, MapViewProps } from '../../../../src/services/map';
import { addSetMember, type FakeDevice } from '../../../fakes/FakeDevice';
import { addOverlays } from './addOverlays';
import { MarkerPortal } from './MarkerPortal';

interface BrowserMapViewProps extends MapViewProps {
  device: FakeDevice;
  transformRequest: maplibre.RequestTransformFunction;
}

const CONTAINER_STYLE = { position: 'absolute', inset: 0, isolation: 'isolate' } as const;

/**
 * Without paint transitions. Chromium does not throttle the frames of a hidden map, so with software
 * rendering a theme change would queue seconds of work that delays every other page.
 */
function createStyle({ mapStyle, overlays }: Pick<MapViewProps, 'mapStyle' | 'overlays'>) {
  return { ...addOverlays(mapStyle, overlays), transition: { duration: 0 } };
}

function moveCamera(map: maplibre.Map, camera: MapCamera, duration: number): void {
  if ('center' in camera) {
    map.easeTo({ center: toLngLat(camera.center), zoom: camera.zoom, duration });
  } else {
    map.fitBounds(camera.bounds, { padding: camera.padding, duration, linear: true });
  }
}

function getRegion(map: maplibre.Map): MapRegion {
  const { lat, lng } = map.getCenter();
  const bounds = map.getBounds();
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

export function BrowserMapView(props: BrowserMapViewProps) {
  const { ref, device, mapStyle, isInteractive, markers, overlays, style } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<maplibre.Map>(null);
  const [loadedMap, setLoadedMap] = useState<maplibre.Map | null>(null);

  const handle = useMemo<MapHandle>(
    () => ({
      moveCamera(camera, { durationMs }) {
        if (mapRef.current) {
          moveCamera(mapRef.current, camera, durationMs);
        }
      },
    }),
    [],
  );
  useImperativeHandle(ref, () => handle, [handle]);

  const reportRegion = useEffectEvent((map: maplibre.Map) => {
    // A screen that is not focused has no size in the browser; on a phone it keeps its region.
    if (map.getContainer().clientWidth > 0) {
      props.onRegionChange?.(getRegion(map));
    }
  });

  const createMap = useEffectEvent((container: HTMLElement) => {
    const map = new maplibre.Map({
      container,
      style: createStyle({ mapStyle, overlays }),
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
      maxPitch: 0,
      maxZoom: MAX_ZOOM,
      transformRequest: props.transformRequest,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    moveCamera(map, props.initialCamera, 0);
    return map;
  });

  useEffect(() => {
    const container = containerRef.current!;
    const map = createMap(container);
    mapRef.current = map;
    map.on('moveend', () => reportRegion(map));
    map.on('render', () => (container.dataset.mapState = 'rendering'));
    map.on('idle', () => (container.dataset.mapState = 'idle'));
    // A tile that fails triggers no repaint, so `idle` would never follow the last one.
    map.on('error', ({ error }) => {
      console.warn(error);
      map.triggerRepaint();
    });
    map.once('style.load', () => setLoadedMap(map));
    reportRegion(map);
    const unregister = isInteractive ? addSetMember(device.interactiveMaps, handle) : undefined;
    return () => {
      unregister?.();
      setLoadedMap(null);
      mapRef.current = null;
      map.remove();
    };
  }, [device, handle, isInteractive]);

  useEffect(() => {
    loadedMap?.setStyle(createStyle({ mapStyle, overlays }), { validate: false });
  }, [loadedMap, mapStyle, overlays]);

  return (
    <View testID="map" style={[styles.map, style]}>
      <div ref={containerRef} data-map-state="rendering" style={CONTAINER_STYLE} />
      {loadedMap &&
        markers.map((marker, index) => (
          <MarkerPortal key={marker.id} map={loadedMap} marker={marker} zIndex={index} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
