import { useNavigation } from '@react-navigation/native';
import { type FlashListProps } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CollectionPhoto } from '../../api/generated';
import { MediaImage } from '../../components/MediaImage';
import { PressableScale } from '../../components/PressableScale';
import { Skeleton } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { VirtualList } from '../../components/VirtualList';
import { joinCaption } from '../../lib/format';
import type { ViewerPhoto } from '../../navigation/types';
import { createStyles, radii, spacing } from '../../theme';
import { createMosaicRows } from './mosaicRows';

interface MosaicProps extends Pick<
  FlashListProps<number[]>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'refreshControl'
> {
  items: CollectionPhoto[];
  bottomPadding: number;
}

export function Mosaic({ items, bottomPadding, ...listProps }: MosaicProps) {
  const { t } = useTranslation('collection');
  const styles = useStyles();
  const navigation = useNavigation();
  const rows = useMemo(() => createMosaicRows(items.length), [items.length]);
  const photos = items.map((item): ViewerPhoto => ({
    path: item.photoPath,
    title: item.framieTitle ?? t('untitledPhoto'),
    caption: item.placeLabel ?? undefined,
    framieId: item.framieId ?? undefined,
  }));

  function renderPhoto(index: number, isWide: boolean) {
    const { path, title, caption } = photos[index]!;
    const tagLabel = items[index]!.framieTitle ?? caption;
    return (
      <PressableScale
        aria-label={joinCaption(title, caption)}
        onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
        style={[styles.tile, isWide ? styles.wideTile : styles.squareTile]}
      >
        <MediaImage path={path} size={isWide ? 'full' : 'card'} style={StyleSheet.absoluteFill} />
        {tagLabel !== undefined && <Tag label={tagLabel} tone="onPhoto" style={styles.tag} />}
      </PressableScale>
    );
  }

  return (
    <VirtualList
      {...listProps}
      data={rows}
      getItemType={(row) => row.length}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((index, column) => (
            <View key={column} style={styles.cell}>
              {renderPhoto(index, row.length === 1)}
            </View>
          ))}
        </View>
      )}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottomPadding }}
    />
  );
}

/** Goes in a `SkeletonGroup`. */
export function MosaicSkeleton() {
  const styles = useStyles();
  return (
    <View>
      {createMosaicRows(5).map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((index) => (
            <View
              key={index}
              style={[styles.cell, row.length === 1 ? styles.wideTile : styles.squareTile]}
            >
              <Skeleton height="100%" radius={radii.card} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  cell: { flex: 1 },
  tile: { justifyContent: 'flex-end', overflow: 'hidden', borderRadius: radii.card },
  wideTile: { aspectRatio: 1.52 },
  squareTile: { aspectRatio: 1 },
  tag: { maxWidth: '90%', margin: spacing.sm },
}));
