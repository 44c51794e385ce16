import { useMemo } from 'react';

import type { Position } from '../../lib/geo';
import { createFittedCamera, STREET_ZOOM } from '../../lib/mapCamera';
import { createCircleGeometry, listCircleExtremes } from '../../lib/mapGeometry';
import type { MapCamera, MapMarker, MapOverlay } from '../../services/map';
import { useTheme } from '../../theme';
import { BaseMap, type BaseMapProps } from './BaseMap';
import { PhotoPin, type PinContent } from './PhotoPin';

interface PinMapProps extends Omit<BaseMapProps, 'camera' | 'markers' | 'overlays'> {
  pin: Position & PinContent;
  /** Draws a circle around the pin, and fits the camera to the circle and `userPosition`. */
  radiusM?: number;
  /** Applies without `radiusM`. */
  zoom?: number;
}

const CIRCLE_PADDING = { top: 44, bottom: 20 };

/** One photo pin, optionally with a radius. */
export function PinMap({ pin, radiusM, zoom = STREET_ZOOM, ...mapProps }: PinMapProps) {
  const { colors } = useTheme();
  const { lat, lng } = pin;
  const position = { lat, lng };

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
      return { center: position, zoom };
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
