import { useMemo } from 'react';

import { useStreetTiles } from '../../api/tiles';
import type { Position } from '../../lib/geo';
import { createFittedCamera, STREET_ZOOM } from '../../lib/mapCamera';
import { isMissingStreetDetail } from '../../lib/mapCoverage';
import { createCircleGeometry, listCircleExtremes } from '../../lib/mapGeometry';
import type { MapCamera, MapMarker, MapOverlay } from '../../services/map';
import { useTheme } from '../../theme';
import { BaseMap, type BaseMapProps } from './BaseMap';
import { PhotoPin, type PinContent } from './PhotoPin';

interface PinMapProps extends Omit<BaseMapProps, 'camera' | 'markers' | 'overlays'> {
  pin: Position & PinContent;
  /** Draws a circle around the pin, and fits the camera to the circle and `userPosition`. */
  radiusM?: number;
  /** Applies without `radiusM`. Defaults to the streets, or to the region where there are none. */
  zoom?: number;
}

const REGION_ZOOM = 8;
const CIRCLE_PADDING = { top: 44, bottom: 20 };

/** One photo pin, optionally with a radius. */
export function PinMap({ pin, radiusM, zoom, ...mapProps }: PinMapProps) {
  const { colors } = useTheme();
  const { lat, lng } = pin;
  const position = { lat, lng };
  const streetCamera = { center: position, zoom: STREET_ZOOM };
  const defaultZoom = isMissingStreetDetail(streetCamera, useStreetTiles())
    ? REGION_ZOOM
    : STREET_ZOOM;

  const overlays = useMemo<MapOverlay[]>(() => {
    if (radiusM === undefined) {
      return [];
    }
    return [
      {
        id: 'radius',
        data: createCircleGeometry({ lat, lng }, radiusM),
        line: { color: colors.primary, width: 2 },
        fill: { color: colors.primary, opacity: 0.14 },
      },
    ];
  }, [colors.primary, lat, lng, radiusM]);

  function getCamera(): MapCamera {
    if (radiusM === undefined) {
      return { center: position, zoom: zoom ?? defaultZoom };
    }
    const { userPosition } = mapProps;
    const extremes = listCircleExtremes(position, radiusM);
    return createFittedCamera(
      userPosition ? [...extremes, userPosition] : extremes,
      CIRCLE_PADDING,
    );
  }

  const element = (
    <PhotoPin
      title={pin.title}
      photoPath={pin.photoPath}
      localUri={pin.localUri}
      isMatched={pin.isMatched}
    />
  );
  const marker: MapMarker = { id: 'pin', position, anchor: 'bottom', element };
  return <BaseMap {...mapProps} camera={getCamera()} markers={[marker]} overlays={overlays} />;
}
