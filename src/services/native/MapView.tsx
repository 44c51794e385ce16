import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  type MapRef,
  Marker,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useRef, useState } from 'react';

import { toLngLat } from '../../lib/geo';
import type { MapCamera, MapOverlay, MapViewProps } from '../map';
import { toLngLatBounds } from './mapBounds';

const MAX_ZOOM = 19;

function toCameraOptions(camera: MapCamera) {
  if ('bounds' in camera) {
    return { bounds: toLngLatBounds(camera.bounds), padding: camera.padding };
  }
  return { center: toLngLat(camera.center), zoom: camera.zoom };
}

function OverlaySource({ overlay: { id, data, line, fill } }: { overlay: MapOverlay }) {
  return (
    <GeoJSONSource id={id} data={data}>
      {fill && (
        <Layer
          id={`${id}-fill`}
          type="fill"
          paint={{ 'fill-color': fill.color, 'fill-opacity': fill.opacity }}
        />
      )}
      <Layer
        id={`${id}-line`}
        type="line"
        layout={{ 'line-cap': 'round', 'line-join': 'round' }}
        paint={{
          'line-color': line.color,
          'line-width': line.width,
          ...(line.dashArray && { 'line-dasharray': line.dashArray }),
        }}
      />
    </GeoJSONSource>
  );
}

export function MapView({
  ref,
  mapStyle,
  initialCamera,
  isInteractive,
  markers,
  overlays,
  onRegionChange,
  style,
}: MapViewProps) {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => toCameraOptions(initialCamera));
  // Until the style has loaded, the native map drops camera commands and reports a default region.
  const isLoadedRef = useRef(false);
  const pendingCameraRef = useRef<MapCamera | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, { durationMs }) {
        if (!isLoadedRef.current) {
          pendingCameraRef.current = camera;
          return;
        }
        const animation = durationMs > 0 && ({ duration: durationMs, easing: 'ease' } as const);
        void cameraRef.current?.setStop({ ...toCameraOptions(camera), ...animation });
      },
    }),
    [],
  );

  function reportRegion({ center: [lng, lat], zoom, bounds }: ViewState) {
    if (isLoadedRef.current) {
      onRegionChange?.({ center: { lat, lng }, zoom, bounds });
    }
  }

  async function handleStyleLoaded() {
    if (isLoadedRef.current) {
      return;
    }
    isLoadedRef.current = true;
    if (pendingCameraRef.current) {
      await cameraRef.current?.setStop(toCameraOptions(pendingCameraRef.current));
    }
    if (mapRef.current) {
      reportRegion(await mapRef.current.getViewState());
    }
  }

  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={mapStyle}
      // A SurfaceView ignores its parent's rounded corners and opacity.
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      compass={false}
      logo={false}
      onDidFinishLoadingStyle={handleStyleLoaded}
      onRegionDidChange={(event) => reportRegion(event.nativeEvent)}
      style={style}
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_ZOOM} />
      {overlays.map((overlay) => (
        <OverlaySource key={overlay.id} overlay={overlay} />
      ))}
      {markers.map(({ id, position, anchor, element, onPress }, index) => (
        <Marker
          key={id}
          id={id}
          lngLat={toLngLat(position)}
          anchor={anchor}
          onPress={() => onPress?.()}
          style={{ zIndex: index }}
        >
          {element}
        </Marker>
      ))}
    </MapLibreMap>
  );
}
