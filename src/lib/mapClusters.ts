import Supercluster from 'supercluster';

import type { MapRegion } from '../services/map';
import { type Position, toLngLat } from './geo';
import { expandBounds } from './mapBounds';
import { MAX_ZOOM } from './mapCamera';

export const MAX_PIN_COUNT = 200;

const CLUSTER_RADIUS = 60;
/** Pins just outside the viewport are drawn too, so that a short pan reveals no gap. */
const VIEWPORT_MARGIN = 0.25;

export interface Cluster<Item> {
  /** The member that comes first in the indexed items. Its photo represents the cluster. */
  item: Item;
  position: Position;
  count: number;
  /** Null for a single item. */
  clusterId: number | null;
}

interface PointProperties {
  itemIndex: number;
}

export class ClusterIndex<Item extends Position> {
  private readonly supercluster = new Supercluster<PointProperties, PointProperties>({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
    map: ({ itemIndex }) => ({ itemIndex }),
    reduce(cluster, { itemIndex }) {
      cluster.itemIndex = Math.min(cluster.itemIndex, itemIndex);
    },
  });

  constructor(private readonly items: readonly Item[]) {
    this.supercluster.load(
      items.map((item, itemIndex) => ({
        type: 'Feature',
        properties: { itemIndex },
        geometry: { type: 'Point', coordinates: toLngLat(item) },
      })),
    );
  }

  /** At most `MAX_PIN_COUNT` clusters, preferring those whose item comes first. */
  getClusters({ bounds, zoom }: Pick<MapRegion, 'bounds' | 'zoom'>): Cluster<Item>[] {
    return this.supercluster
      .getClusters(expandBounds(bounds, VIEWPORT_MARGIN), Math.floor(zoom))
      .sort((a, b) => a.properties.itemIndex - b.properties.itemIndex)
      .slice(0, MAX_PIN_COUNT)
      .map(({ geometry, properties }) => {
        const item = this.items[properties.itemIndex]!;
        if (!('cluster' in properties)) {
          return { item, position: { lat: item.lat, lng: item.lng }, count: 1, clusterId: null };
        }
        const [lng, lat] = geometry.coordinates as [number, number];
        const { point_count: count, cluster_id: clusterId } = properties;
        return { item, position: { lat, lng }, count, clusterId };
      });
  }

  /** The zoom at which a cluster splits, or null when its members are too close to separate. */
  getExpansionZoom(clusterId: number): number | null {
    const zoom = this.supercluster.getClusterExpansionZoom(clusterId);
    return zoom <= MAX_ZOOM ? zoom : null;
  }

  getMembers(clusterId: number): Item[] {
    return this.supercluster
      .getLeaves(clusterId, Infinity)
      .map(({ properties }) => properties.itemIndex)
      .sort((a, b) => a - b)
      .map((itemIndex) => this.items[itemIndex]!);
  }
}
