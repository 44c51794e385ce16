import BottomSheet, {
  type BottomSheetBackgroundProps,
  useBottomSheet,
  useBottomSheetScrollableCreator,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Info from 'lucide-react-native/icons/info';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CategoryFilter } from '../../components/CategoryChips';
import { Headline } from '../../components/Headline';
import { SkeletonRows } from '../../components/Skeleton';
import { TabBarScrim } from '../../components/TabBarScrim';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useBackButton } from '../../hooks/useBackButton';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { Category } from '../../lib/categories';
import { joinCaption } from '../../lib/format';
import { computeDistanceM, type Position } from '../../lib/geo';
import { createStyles, timings } from '../../theme';
import type { ListedFramie } from '../framie/listedFramie';
import { ListedFramieRow } from '../framie/ListedFramieRow';
import { EmptyAreaState, type EmptyAreaStateProps } from './EmptyAreaState';

const SNAP_POINTS = ['55%', '100%'];
const INITIAL_SNAP_INDEX = 1;
/** On a tall phone, a strip of the map stays visible above the sheet. */
const MAX_HEIGHT_FRACTION = 0.7;
const MIN_HEIGHT = 520;

interface AreaSheetProps extends EmptyAreaStateProps {
  /** Narrows the list to the members of a cluster. */
  clusterMemberIds: string[] | null;
  /** Rows are sorted by their distance from here. Null keeps the most matched first. */
  sortOrigin: Position | null;
  /** The sheet never rises above this offset from the top of the screen. */
  topInset: number;
  onCategoryChange(category: Category | null): void;
  onFramiePress(framie: ListedFramie): void;
  onPlanWalk(): void;
  onClose(): void;
}

function sortByDistance(framies: ListedFramie[], origin: Position): ListedFramie[] {
  return framies
    .map((framie) => ({ framie, distanceM: computeDistanceM(origin, framie) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ framie }) => framie);
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const { close } = useBottomSheet();
  useBackButton(close);
  return (
    <Pressable
      role="button"
      aria-label={t('list.close')}
      onPress={() => close()}
      style={styles.handle}
    >
      <View style={styles.handleBar} />
    </Pressable>
  );
}

/** The framies of the visible area. Mount it only while open: its rows download thumbnails. */
export function AreaSheet({
  clusterMemberIds,
  sortOrigin,
  topInset,
  onCategoryChange,
  onFramiePress,
  onPlanWalk,
  onClose,
  ...stateProps
}: AreaSheetProps) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { height } = useWindowDimensions();
  const sheetHeight = Math.min(
    height - topInset,
    Math.max(height * MAX_HEIGHT_FRACTION, MIN_HEIGHT),
  );
  const paddingBottom = useBottomClearance();
  const ScrollComponent = useBottomSheetScrollableCreator({ focusHook: useFocusEffect });
  const { area, category } = stateProps;

  const framies = useMemo(() => {
    const members = area.framies.filter(({ id }) => clusterMemberIds?.includes(id) ?? true);
    return sortOrigin ? sortByDistance(members, sortOrigin) : members;
  }, [area.framies, clusterMemberIds, sortOrigin]);
  const matchedCount = framies.filter(({ isMatched }) => isMatched).length;

  return (
    <>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        index={INITIAL_SNAP_INDEX}
        snapPoints={SNAP_POINTS}
        topInset={height - sheetHeight}
        enableDynamicSizing={false}
        enablePanDownToClose
        // Leaves horizontal drags to the category filter.
        activeOffsetY={[-8, 8]}
        animationConfigs={timings.slow}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Headline variant="title">
              {t(clusterMemberIds ? 'list.clusterTitle' : 'list.title')}
            </Headline>
            <Text variant="caption" maxFontSizeMultiplier={1.4}>
              {joinCaption(
                t('list.count', { count: framies.length }),
                matchedCount > 0 && t('list.matchedCount', { count: matchedCount }),
              )}
            </Text>
          </View>
          <Button
            variant="soft"
            size="small"
            icon={isNarrow ? undefined : Footprints}
            label={t('list.planWalk')}
            onPress={onPlanWalk}
            style={styles.planButton}
          />
        </View>
        <CategoryFilter variant="outline" value={category} onChange={onCategoryChange} />
        <VirtualList
          data={framies}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ListedFramieRow framie={item} onPress={() => onFramiePress(item)} />
          )}
          renderScrollComponent={ScrollComponent}
          // The sheet has no height before its first layout, and an unbounded list mounts every row.
          style={{ maxHeight: sheetHeight }}
          contentContainerStyle={[styles.list, { paddingBottom }]}
          ListHeaderComponent={
            area.isTruncated && !clusterMemberIds ? (
              <Banner
                tone="neutral"
                icon={Info}
                message={t('list.truncated', { count: framies.length })}
                style={styles.note}
              />
            ) : null
          }
          ListEmptyComponent={
            area.status === 'loading' ? (
              <SkeletonRows style={styles.note} />
            ) : (
              <EmptyAreaState {...stateProps} />
            )
          }
        />
      </BottomSheet>
      <TabBarScrim color="surface" />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  handle: { height: sizes.touchTarget, alignItems: 'center', paddingTop: 10 },
  handleBar: { width: 42, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 10,
  },
  titles: { flex: 1, gap: 2 },
  planButton: { maxWidth: '55%' },
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  note: { marginVertical: spacing.sm },
}));
