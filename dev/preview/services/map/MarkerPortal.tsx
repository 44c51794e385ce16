import maplibre from 'maplibre-gl';
import { useLayoutEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../../../src/services/map';

interface MarkerPortalProps {
  map: maplibre.Map;
  marker: MapMarker;
  zIndex: number;
}

/** A portal keeps the marker's element inside the app's React tree, with its contexts. */
export function MarkerPortal({ map, marker, zIndex }: MarkerPortalProps) {
  const { anchor, element, onPress, position } = marker;
  const libraryMarker = useMemo(
    () => new maplibre.Marker({ anchor, element: document.createElement('div') }),
    [anchor],
  );
  const container = libraryMarker.getElement();

  useLayoutEffect(() => {
    libraryMarker.setLngLat([position.lng, position.lat]);
    container.style.zIndex = String(zIndex);
    container.style.pointerEvents = onPress ? 'auto' : 'none';
  });

  useLayoutEffect(() => {
    libraryMarker.addTo(map);
    // The element has its own role and label; addTo() would make the container a second button.
    container.removeAttribute('role');
    container.removeAttribute('aria-label');
    return () => {
      libraryMarker.remove();
    };
  }, [container, libraryMarker, map]);

  return createPortal(<div onClick={onPress}>{element}</div>, container);
}
