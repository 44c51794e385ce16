import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type BaseMapProps, ClusteredPhotoMap } from '../../components/map';
import { useBottomClearance, useTabBarOffset } from '../../hooks/useBottomClearance';
import { useLocationFix } from '../../hooks/useLocation';
import { spacing } from '../../theme';
import type { ListedFramie } from '../framie/listedFramie';

const ATTRIBUTION_HEIGHT = 13;

interface ExploreMapProps extends Pick<BaseMapProps, 'ref' | 'camera' | 'onRegionChange'> {
  framies: ListedFramie[];
  /** The height of the card or pill above the tab bar. */
  statusHeight: number;
  onTouchStart(): void;
  onFramiePress(framie: ListedFramie): void;
  onClusterPress(framies: ListedFramie[]): void;
}

export function ExploreMap({
  framies,
  statusHeight,
  onTouchStart,
  onFramiePress,
  onClusterPress,
  ...mapProps
}: ExploreMapProps) {
  const fix = useLocationFix();
  const attributionBottom = useTabBarOffset() - ATTRIBUTION_HEIGHT - spacing.xs;
  const legendBottom = useBottomClearance() + statusHeight + spacing.sm;
  const items = useMemo(
    () => framies.map((framie) => ({ ...framie, photoPath: framie.coverPath })),
    [framies],
  );
  return (
    <View onTouchStart={onTouchStart} style={StyleSheet.absoluteFill}>
      <ClusteredPhotoMap
        {...mapProps}
        isInteractive
        items={items}
        userPosition={fix}
        onItemPress={onFramiePress}
        onClusterPress={onClusterPress}
        legendStyle={{ left: spacing.gutter, bottom: legendBottom }}
        attributionStyle={[styles.attribution, { bottom: attributionBottom }]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: { alignItems: 'center' },
});
