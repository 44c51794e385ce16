import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Bounds, Position } from '../lib/geo';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type MapCamera =
  { center: Position; zoom: number } | { bounds: Bounds; padding: MapPadding };

export interface MapRegion {
  center: Position;
  zoom: number;
  /** As the map library reports them: longitudes can lie outside -180..180. */
  bounds: Bounds;
}

export interface MapMarker {
  id: string;
  position: Position;
  anchor: 'center' | 'bottom';
  element: ReactElement;
  onPress?(): void;
}

/** GeoJSON drawn above the basemap and below the markers. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  line: { color: string; width: number; dashArray?: number[] };
  fill?: { color: string; opacity: number };
}

export interface MapHandle {
  moveCamera(camera: MapCamera, options: { durationMs: number }): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  mapStyle: StyleSpecification;
  initialCamera: MapCamera;
  /** Pan and zoom. Rotation and pitch are always disabled. */
  isInteractive: boolean;
  markers: MapMarker[];
  overlays: MapOverlay[];
  /** Called once after the first layout and then after each camera movement ends. */
  onRegionChange?(region: MapRegion): void;
  style?: StyleProp<ViewStyle>;
}

/** Style URLs of the map data that ships with the app. */
export interface BundledMapSources {
  worldUrl: string;
  monacoUrl: string;
  glyphsUrl: string;
}

export interface MapPackRequest {
  name: string;
  /** An http(s) style whose sources are z/x/y tiles. */
  styleUrl: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface MapService {
  MapView: ComponentType<MapViewProps>;
  loadBundledSources(): Promise<BundledMapSources>;
  /** Resolves when every tile is stored. `onProgress` receives a fraction from 0 to 1. */
  downloadPack(request: MapPackRequest, onProgress: (fraction: number) => void): Promise<void>;
  /** Deletes every pack whose name starts with `namePrefix`. */
  deletePacks(namePrefix: string): Promise<void>;
}
