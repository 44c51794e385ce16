import { useMemo } from 'react';

import type { Position } from '../../lib/geo';
import { ClusterIndex } from '../../lib/mapClusters';
import type { MapRegion } from '../../services/map';

/** Clusters are ordered north to south, so that a pin is drawn above those behind it. */
export function useClusters<Item extends Position>(
  items: readonly Item[],
  region: MapRegion | null,
) {
  const clusterIndex = useMemo(() => new ClusterIndex(items), [items]);
  const clusters = useMemo(
    () =>
      (region ? clusterIndex.getClusters(region) : []).sort(
        (a, b) => b.position.lat - a.position.lat,
      ),
    [clusterIndex, region],
  );
  return { clusterIndex, clusters };
}
