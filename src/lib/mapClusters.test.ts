import type { Bounds } from './geo';
import { ClusterIndex, MAX_PIN_COUNT } from './mapClusters';

const WORLD_BOUNDS: Bounds = [-180, -85, 180, 85];
const CASINO = { lat: 43.7392, lng: 7.4281 };
const PALACE = { lat: 43.7311, lng: 7.4203 };

test('represents a cluster by its first item', () => {
  const index = new ClusterIndex([PALACE, CASINO]);

  expect(index.getClusters({ bounds: WORLD_BOUNDS, zoom: 5 })).toMatchObject([
    { item: PALACE, count: 2 },
  ]);
});

test('splits a cluster at its expansion zoom', () => {
  const index = new ClusterIndex([PALACE, CASINO]);
  const [cluster] = index.getClusters({ bounds: WORLD_BOUNDS, zoom: 5 });

  const zoom = index.getExpansionZoom(cluster!.clusterId!);

  expect(index.getClusters({ bounds: WORLD_BOUNDS, zoom: zoom! })).toHaveLength(2);
});

test('has no expansion zoom for items at one position', () => {
  const index = new ClusterIndex([CASINO, CASINO]);
  const [cluster] = index.getClusters({ bounds: WORLD_BOUNDS, zoom: 5 });

  expect(index.getExpansionZoom(cluster!.clusterId!)).toBeNull();
});

test('finds items on both sides of the antimeridian', () => {
  const index = new ClusterIndex([{ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, CASINO]);

  expect(index.getClusters({ bounds: [179, -1, -179, 1], zoom: 8 })).toHaveLength(2);
});

test('caps the number of pins', () => {
  const items = Array.from({ length: 300 }, (_, index) => ({ lat: 0, lng: index - 150 }));

  const clusters = new ClusterIndex(items).getClusters({ bounds: WORLD_BOUNDS, zoom: 12 });

  expect(clusters).toHaveLength(MAX_PIN_COUNT);
});
