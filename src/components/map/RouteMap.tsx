import { useMemo, useState } from 'react';

import type { Position } from '../../lib/geo';
import { createFittedCamera } from '../../lib/mapCamera';
import { createRouteGeometry } from '../../lib/mapGeometry';
import { separateMarkers } from '../../lib/mapMarkers';
import type { MapMarker, MapOverlay, MapPadding, MapRegion } from '../../services/map';
import { useTheme } from '../../theme';
import { BaseMap, type BaseMapProps } from './BaseMap';
import { STOP_DISC_SIZE, StopMarker } from './StopMarker';

/** In line widths. With round caps, a dash of almost no length is a dot. */
const DOTTED_PATTERN = [0.1, 2.2];

export interface RouteStop extends Position {
  id: string;
  title: string;
  isMatched?: boolean;
}

interface RouteMapProps<Stop> extends Omit<BaseMapProps, 'camera' | 'markers' | 'overlays'> {
  /** In walking order. */
  stops: readonly Stop[];
  highlightedStopId?: string | null;
  cameraPadding?: Partial<MapPadding>;
  /** Needs `isInteractive`. */
  onStopPress?(stop: Stop): void;
}

/** Numbered stops joined by a dotted line, with the camera fitted to them. */
export function RouteMap<Stop extends RouteStop>({
  stops,
  highlightedStopId,
  cameraPadding,
  onStopPress,
  onRegionChange,
  ...mapProps
}: RouteMapProps<Stop>) {
  const { colors } = useTheme();
  const [zoom, setZoom] = useState<number | null>(null);

  const markerPositions = useMemo(
    () => (zoom === null ? stops : separateMarkers(stops, zoom, STOP_DISC_SIZE)),
    [stops, zoom],
  );

  const overlays = useMemo<MapOverlay[]>(() => {
    const line = { color: colors.primary, width: 3, dashArray: DOTTED_PATTERN };
    return markerPositions.length > 1
      ? [{ id: 'route', data: createRouteGeometry(markerPositions), line }]
      : [];
  }, [colors.primary, markerPositions]);

  function handleRegionChange(region: MapRegion) {
    setZoom(region.zoom);
    onRegionChange?.(region);
  }

  function createMarker(stop: Stop, index: number): MapMarker {
    const onPress = onStopPress && (() => onStopPress(stop));
    const element = (
      <StopMarker
        number={index + 1}
        title={stop.title}
        isMatched={stop.isMatched ?? false}
        isHighlighted={stop.id === highlightedStopId}
        onActivate={onPress}
      />
    );
    return {
      id: stop.id,
      position: markerPositions[index] ?? stop,
      anchor: 'center',
      element,
      onPress,
    };
  }

  return (
    <BaseMap
      {...mapProps}
      camera={createFittedCamera(stops, cameraPadding)}
      markers={stops.map(createMarker)}
      overlays={overlays}
      onRegionChange={handleRegionChange}
    />
  );
}
