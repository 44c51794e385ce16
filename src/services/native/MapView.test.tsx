import {
  Camera,
  type CameraRef,
  Layer,
  Map as MapLibreMap,
  Marker,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';

import type { MapHandle, MapViewProps } from '../map';
import { MapView } from './MapView';

const mockSetStop: jest.MockedFn<CameraRef['setStop']> = jest.fn();
const mockViewState: ViewState = {
  center: [7.4, 43.7],
  zoom: 14,
  bounds: [7.3, 43.6, 7.5, 43.8],
  bearing: 0,
  pitch: 0,
};

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = require('react');

  function createFakeComponent(handle = {}) {
    return function FakeComponent({ ref, children }: { ref: unknown; children: unknown }) {
      useImperativeHandle(ref, () => handle);
      return children;
    };
  }

  return {
    Camera: createFakeComponent({ setStop: (stop: never) => mockSetStop(stop) }),
    GeoJSONSource: createFakeComponent(),
    Layer: createFakeComponent(),
    Map: createFakeComponent({ getViewState: async () => mockViewState }),
    Marker: createFakeComponent(),
  };
});

const position = { lat: 43.7, lng: 7.4 };
const expectedRegion = { center: position, zoom: 14, bounds: mockViewState.bounds };

function renderMapView(props: Partial<MapViewProps> = {}) {
  const ref = createRef<MapHandle>();
  const onRegionChange = jest.fn();
  render(
    <MapView
      ref={ref}
      mapStyle={{ version: 8, sources: {}, layers: [] }}
      initialCamera={{ center: position, zoom: 14 }}
      isInteractive
      markers={[]}
      overlays={[]}
      onRegionChange={onRegionChange}
      {...props}
    />,
  );
  return { map: ref.current!, onRegionChange };
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapLibreMap).props;
}

async function emitStyleLoaded() {
  await getMapProps().onDidFinishLoadingStyle();
}

beforeEach(() => jest.clearAllMocks());

test('passes the initial camera in longitude, latitude order', () => {
  renderMapView();

  const { initialViewState } = screen.UNSAFE_getByType(Camera).props;

  expect(initialViewState).toEqual({ center: [7.4, 43.7], zoom: 14 });
});

test('reports the first region once, although the style reloads', async () => {
  const { onRegionChange } = renderMapView();

  await emitStyleLoaded();
  await emitStyleLoaded();

  expect(onRegionChange.mock.calls).toEqual([[expectedRegion]]);
});

test('ignores a region change before the style has loaded', () => {
  const { onRegionChange } = renderMapView();

  getMapProps().onRegionDidChange({ nativeEvent: mockViewState });

  expect(onRegionChange).not.toHaveBeenCalled();
});

test('reports the region after a camera movement', async () => {
  const { onRegionChange } = renderMapView();
  await emitStyleLoaded();

  getMapProps().onRegionDidChange({ nativeEvent: { ...mockViewState, zoom: 9 } });

  expect(onRegionChange).toHaveBeenLastCalledWith({ ...expectedRegion, zoom: 9 });
});

test('animates to padded bounds across the antimeridian', async () => {
  const { map } = renderMapView();
  const padding = { top: 1, right: 2, bottom: 3, left: 4 };
  await emitStyleLoaded();

  map.moveCamera({ bounds: [179, -17, -179, -16], padding }, { durationMs: 300 });

  expect(mockSetStop).toHaveBeenCalledWith({
    bounds: [179, -17, 181, -16],
    padding,
    duration: 300,
    easing: 'ease',
  });
});

test('defers a camera movement until the style has loaded', async () => {
  const { map } = renderMapView();

  map.moveCamera({ center: position, zoom: 16 }, { durationMs: 300 });
  await emitStyleLoaded();

  expect(mockSetStop.mock.calls).toEqual([[{ center: [7.4, 43.7], zoom: 16 }]]);
});

test('disables gestures when it is not interactive', () => {
  renderMapView({ isInteractive: false });

  expect(getMapProps()).toMatchObject({ dragPan: false, touchZoom: false, doubleTapZoom: false });
});

test('reports a marker press', () => {
  const onPress = jest.fn();
  renderMapView({ markers: [{ id: 'a', position, anchor: 'bottom', element: <View />, onPress }] });

  fireEvent.press(screen.UNSAFE_getByType(Marker));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('draws the fill of an overlay below its line', () => {
  renderMapView({
    overlays: [
      {
        id: 'radius',
        data: { type: 'FeatureCollection', features: [] },
        line: { color: 'green', width: 2, dashArray: [1, 2] },
        fill: { color: 'green', opacity: 0.1 },
      },
    ],
  });

  expect(screen.UNSAFE_getAllByType(Layer).map((layer) => layer.props.paint)).toEqual([
    { 'fill-color': 'green', 'fill-opacity': 0.1 },
    { 'line-color': 'green', 'line-width': 2, 'line-dasharray': [1, 2] },
  ]);
});
