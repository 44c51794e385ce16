import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { type BaseMapProps, ClusteredPhotoMap, type PhotoMapItem } from '../../components/map';
import { StatusBarScrim } from '../../components/StatusBarScrim';
import { useBottomClearance, useTabBarOffset } from '../../hooks/useBottomClearance';
import type { Position } from '../../lib/geo';
import { useLocationStore } from '../../location/locationStore';
import { spacing } from '../../theme';
import type { ListedFramie } from '../framie/listedFramie';

const ATTRIBUTION_HEIGHT = 13;

interface ExploreMapProps extends Pick<BaseMapProps, 'ref' | 'camera' | 'onRegionChange'> {
  framies: ListedFramie[];
  /** The height of the card or pill above the tab bar. */
  statusHeight: number;
  /** Moves the attribution from under the tab bar, where the list would cover it. */
  attributionTop: number | null;
  onTouchStart(): void;
  onFramiePress(framie: ListedFramie): void;
  onClusterPress(framies: ListedFramie[]): void;
}

/** Rounded to about 10 m, so that GPS jitter does not re-render the map. */
function useUserPosition(): Position | null {
  const roundDegrees = (degrees: number) => Number(degrees.toFixed(4));
  return useLocationStore(
    useShallow(({ fix }) => fix && { lat: roundDegrees(fix.lat), lng: roundDegrees(fix.lng) }),
  );
}

export function ExploreMap({
  framies,
  statusHeight,
  attributionTop,
  onTouchStart,
  onFramiePress,
  onClusterPress,
  ...mapProps
}: ExploreMapProps) {
  const userPosition = useUserPosition();
  const attributionBottom = useTabBarOffset() - ATTRIBUTION_HEIGHT - spacing.xs;
  const legendBottom = useBottomClearance() + statusHeight + spacing.sm;
  const items = useMemo(
    () => framies.map((framie) => ({ ...framie, photoPath: framie.coverPath })),
    [framies],
  );
  return (
    <View onTouchStart={onTouchStart} style={StyleSheet.absoluteFill}>
      <ClusteredPhotoMap<ListedFramie & PhotoMapItem>
        {...mapProps}
        isInteractive
        items={items}
        userPosition={userPosition}
        onItemPress={onFramiePress}
        onClusterPress={onClusterPress}
        legendStyle={{ left: spacing.gutter, bottom: legendBottom }}
        attributionStyle={[
          styles.attribution,
          attributionTop === null ? { bottom: attributionBottom } : { top: attributionTop },
        ]}
        style={StyleSheet.absoluteFill}
      />
      <StatusBarScrim color="background" opacity={0.85} />
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: { alignItems: 'center' },
});
