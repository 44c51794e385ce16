import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useStreetTiles } from '../../api/tiles';
import type { Position } from '../../lib/geo';
import { normalizeBounds, wrapLongitude } from '../../lib/mapBounds';
import { isMissingStreetDetail } from '../../lib/mapCoverage';
import type { MapCamera, MapMarker, MapOverlay, MapRegion } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { createStyles, useTheme } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { MapAttribution, MapLegend } from './MapLegend';
import { createMapStyle } from './style/createMapStyle';
import { mapPalettes } from './style/palettes';
import { useBaseOverlays } from './useBaseOverlays';
import { useBundledSources } from './useBundledSources';
import { useMapCamera } from './useMapCamera';
import { createUserPositionMarker } from './UserPositionDot';

export interface BaseMapHandle {
  /** Animates unless `isAnimated` is false or the user prefers reduced motion. */
  moveCamera(camera: MapCamera, options?: { isAnimated?: boolean }): void;
}

export interface BaseMapProps {
  ref?: Ref<BaseMapHandle>;
  /** A static map follows this value. An interactive map starts here and moves through `ref`. */
  camera: MapCamera;
  /** Pan and zoom. A static map passes touches to its parent. */
  isInteractive?: boolean;
  markers?: MapMarker[];
  overlays?: MapOverlay[];
  userPosition?: Position | null;
  /** Receives valid coordinates: `west` exceeds `east` across the antimeridian. */
  onRegionChange?(region: MapRegion): void;
  hasScaleBar?: boolean;
  /** Moves the scale bar and the street detail notice from the bottom left corner. */
  legendStyle?: StyleProp<ViewStyle>;
  /** Moves the attribution from the bottom right corner. It must stay visible. */
  attributionStyle?: StyleProp<ViewStyle>;
  /** Must give the map its size. */
  style?: StyleProp<ViewStyle>;
  /** Drawn above the map. */
  children?: ReactNode;
}

const NO_OVERLAYS: MapOverlay[] = [];

function normalizeRegion({ center, zoom, bounds }: MapRegion): MapRegion {
  return {
    center: { lat: center.lat, lng: wrapLongitude(center.lng) },
    zoom,
    bounds: normalizeBounds(bounds),
  };
}

export function BaseMap({
  ref,
  camera,
  isInteractive = false,
  markers = [],
  overlays = NO_OVERLAYS,
  userPosition,
  onRegionChange,
  hasScaleBar = false,
  legendStyle,
  attributionStyle,
  style,
  children,
}: BaseMapProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { MapView } = useServices().map;
  const { sources, hasFailed, loadSources } = useBundledSources();
  const streetTiles = useStreetTiles();
  const { mapViewRef, requestedCamera, moveCamera } = useMapCamera();
  const [region, setRegion] = useState<MapRegion | null>(null);
  const isDetailMissing = region !== null && isMissingStreetDetail(region, streetTiles);

  useImperativeHandle(ref, () => ({ moveCamera }), [moveCamera]);

  function refitStaticMap() {
    if (!isInteractive) {
      mapViewRef.current?.moveCamera(camera, { durationMs: 0 });
    }
  }
  const handleCameraChange = useEffectEvent(refitStaticMap);
  const cameraKey = JSON.stringify(camera);
  useEffect(() => handleCameraChange(), [cameraKey]);

  function handleRegionChange(reportedRegion: MapRegion) {
    const normalizedRegion = normalizeRegion(reportedRegion);
    setRegion(normalizedRegion);
    onRegionChange?.(normalizedRegion);
  }

  const mapStyle = useMemo(
    () => sources && createMapStyle(scheme, sources, streetTiles),
    [scheme, sources, streetTiles],
  );

  const baseOverlays = useBaseOverlays(region, isDetailMissing, userPosition);
  const allOverlays = useMemo(() => [...baseOverlays, ...overlays], [baseOverlays, overlays]);

  return (
    <View style={[styles.frame, style]}>
      {mapStyle && (
        <View
          onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && refitStaticMap()}
          style={[StyleSheet.absoluteFill, !isInteractive && styles.static]}
        >
          <MapView
            ref={mapViewRef}
            mapStyle={mapStyle}
            initialCamera={requestedCamera ?? camera}
            isInteractive={isInteractive}
            markers={userPosition ? [createUserPositionMarker(userPosition), ...markers] : markers}
            overlays={allOverlays}
            onRegionChange={handleRegionChange}
            style={StyleSheet.absoluteFill}
          />
          <MapLegend
            scaleRegion={hasScaleBar || (isInteractive && isDetailMissing) ? region : null}
            isDetailMissing={isDetailMissing}
            style={legendStyle}
          />
          <MapAttribution style={attributionStyle} />
        </View>
      )}
      {hasFailed && <MapError onRetry={loadSources} />}
      {children}
    </View>
  );
}

function MapError({ onRetry }: { onRetry(): void }) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  return (
    <View style={styles.error}>
      <Text variant="small" color="textSecondary">
        {t('loadFailed')}
      </Text>
      <Button label={t('retry')} variant="outline" size="small" onPress={onRetry} />
    </View>
  );
}

const useStyles = createStyles(({ scheme, spacing }) => ({
  frame: { overflow: 'hidden', backgroundColor: mapPalettes[scheme].land },
  static: { pointerEvents: 'none' },
  error: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
}));
