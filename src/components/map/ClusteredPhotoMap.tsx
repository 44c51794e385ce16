import { useImperativeHandle, useRef, useState } from 'react';

import type { Position } from '../../lib/geo';
import type { Cluster } from '../../lib/mapClusters';
import type { MapMarker, MapRegion } from '../../services/map';
import { BaseMap, type BaseMapHandle, type BaseMapProps } from './BaseMap';
import { PhotoPin, type PinContent } from './PhotoPin';
import { useClusters } from './useClusters';

export interface PhotoMapItem extends Position, PinContent {
  id: string;
}

interface ClusteredPhotoMapProps<Item> extends Omit<BaseMapProps, 'markers'> {
  /** Most important first: a cluster shows its first member. Memoise it; it is indexed on change. */
  items: readonly Item[];
  onItemPress?(item: Item): void;
  /** Receives members too close to separate by zooming. Without it, the first one is pressed. */
  onClusterPress?(items: Item[]): void;
}

export function ClusteredPhotoMap<Item extends PhotoMapItem>({
  ref,
  items,
  onItemPress,
  onClusterPress,
  onRegionChange,
  ...mapProps
}: ClusteredPhotoMapProps<Item>) {
  const mapRef = useRef<BaseMapHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const { clusterIndex, clusters } = useClusters(items, region);

  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera, options) => mapRef.current?.moveCamera(camera, options) }),
    [],
  );

  function handleRegionChange(nextRegion: MapRegion) {
    setRegion(nextRegion);
    onRegionChange?.(nextRegion);
  }

  function handlePress({ item, position, clusterId }: Cluster<Item>) {
    if (clusterId === null) {
      onItemPress?.(item);
      return;
    }
    const zoom = clusterIndex.getExpansionZoom(clusterId);
    if (zoom !== null) {
      mapRef.current?.moveCamera({ center: position, zoom });
    } else if (onClusterPress) {
      onClusterPress(clusterIndex.getMembers(clusterId));
    } else {
      onItemPress?.(item);
    }
  }

  function createMarker(cluster: Cluster<Item>): MapMarker {
    const { item, position, count } = cluster;
    const onPress = mapProps.isInteractive ? () => handlePress(cluster) : undefined;
    const element = (
      <PhotoPin
        title={item.title}
        photoPath={item.photoPath}
        localUri={item.localUri}
        isMatched={item.isMatched}
        isSelected={item.isSelected}
        count={count}
        onActivate={onPress}
      />
    );
    return { id: item.id, position, anchor: 'bottom', element, onPress };
  }

  return (
    <BaseMap
      {...mapProps}
      ref={mapRef}
      markers={clusters.map(createMarker)}
      onRegionChange={handleRegionChange}
    />
  );
}
