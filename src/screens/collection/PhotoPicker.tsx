import Images from 'lucide-react-native/icons/images';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LogbookEntry } from '../../api/generated';
import { useLogbookSummary, useMatches } from '../../api/matches';
import { flattenPages, loadNextPage } from '../../api/pagination';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MediaImage } from '../../components/MediaImage';
import { NextPageFooter } from '../../components/NextPageFooter';
import { Overlay } from '../../components/Overlay';
import { PressableScale } from '../../components/PressableScale';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { createStyles, radii, spacing } from '../../theme';
import { CountryStamps } from '../logbook/CountryStamps';
import { MAX_PHOTO_COUNT, removePhoto, type SelectedPhoto } from './collectionForm';

const COLUMN_COUNT = 3;

interface PhotoPickerProps {
  photos: SelectedPhoto[];
  /** Called on each tap, so that closing the picker in any way keeps the choice. */
  onChange(photos: SelectedPhoto[]): void;
  onClose(): void;
}

export function PhotoPicker({ photos, onChange, onClose }: PhotoPickerProps) {
  const { t } = useTranslation(['collection', 'common']);
  const styles = useStyles();
  const [countryCode, setCountryCode] = useState<string>();
  const countries = useLogbookSummary().data?.countries ?? [];
  const query = useMatches(countryCode);
  const matches = useMemo(() => flattenPages(query.data), [query.data]);
  const isFull = photos.length >= MAX_PHOTO_COUNT;

  function renderMatch({ id: matchId, photoPath: path, framieTitle: title }: LogbookEntry) {
    const number = photos.findIndex((photo) => photo.matchId === matchId) + 1;
    const isSelected = number > 0;
    const isDisabled = isFull && !isSelected;
    return (
      <PressableScale
        role="checkbox"
        aria-label={title}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() =>
          onChange(
            isSelected ? removePhoto(photos, matchId) : [...photos, { matchId, path, title }],
          )
        }
        style={styles.cell}
      >
        <View style={[styles.tile, isDisabled && styles.disabledTile]}>
          <MediaImage path={path} style={StyleSheet.absoluteFill} />
          {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectionRing]} />}
          <View style={[styles.badge, isSelected && styles.selectedBadge]}>
            {isSelected && (
              <Text variant="tag" color="onPrimary" allowFontScaling={false}>
                {number}
              </Text>
            )}
          </View>
        </View>
      </PressableScale>
    );
  }

  function renderMatches() {
    if (matches.length === 0) {
      return (
        <EmptyState
          icon={Images}
          title={t('picker.emptyTitle')}
          message={t('picker.emptyMessage')}
        />
      );
    }
    return (
      <VirtualList
        key={countryCode}
        data={matches}
        numColumns={COLUMN_COUNT}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderMatch(item)}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1}
        ListFooterComponent={<NextPageFooter query={query} />}
        contentContainerStyle={styles.grid}
      />
    );
  }

  return (
    <Overlay onRequestClose={onClose}>
      <Screen>
        <ScreenHeader
          title={t('picker.title')}
          caption={t('picker.selectedCount', { count: photos.length, max: MAX_PHOTO_COUNT })}
          onBack={onClose}
        />
        {countries.length > 1 && (
          <CountryStamps
            countries={countries}
            selectedCode={countryCode}
            onSelect={setCountryCode}
          />
        )}
        <View style={styles.content}>
          <QueryState query={query} skeleton={<PickerSkeleton />}>
            {renderMatches}
          </QueryState>
        </View>
        <ScreenFooter>
          {isFull && (
            <Banner tone="reward" message={t('picker.limitReached', { max: MAX_PHOTO_COUNT })} />
          )}
          <Button label={t('common:actions.done')} onPress={onClose} />
        </ScreenFooter>
      </Screen>
    </Overlay>
  );
}

function PickerSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={[styles.grid, styles.skeleton]}>
      {Array.from({ length: 4 * COLUMN_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton height="100%" radius={radii.md} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flex: 1, overflow: 'hidden' },
  grid: { paddingHorizontal: spacing.gutter - spacing.xs },
  cell: { padding: spacing.xs },
  tile: { aspectRatio: 1, alignItems: 'flex-end', overflow: 'hidden', borderRadius: radii.md },
  disabledTile: { opacity: 0.4 },
  selectionRing: { borderWidth: 3, borderColor: colors.primary, borderRadius: radii.md },
  badge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.sm,
    borderWidth: 2,
    borderColor: colors.photoBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
  selectedBadge: { backgroundColor: colors.primary },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: 0 },
  skeletonCell: { width: '33.3%', aspectRatio: 1 },
}));
