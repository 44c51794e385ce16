import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFramieSearch, useFramiesInBounds } from '../../../api/framies';
import type { FramieSummary, PublicStop } from '../../../api/generated';
import { MAX_SEARCH_LENGTH } from '../../../api/search';
import { EmptyState } from '../../../components/EmptyState';
import { type BaseMapHandle, ClusteredPhotoMap } from '../../../components/map';
import { QueryState } from '../../../components/QueryState';
import { SearchField } from '../../../components/SearchField';
import { SkeletonRows } from '../../../components/Skeleton';
import { VirtualList } from '../../../components/VirtualList';
import { useSearchQueryText } from '../../../hooks/useSearchQueryText';
import { createFittedCamera } from '../../../lib/mapCamera';
import { listCircleExtremes } from '../../../lib/mapGeometry';
import { useLocationStore } from '../../../location/locationStore';
import { loadViewedArea } from '../../../offline/framieCache';
import type { MapCamera, MapRegion } from '../../../services/map';
import { useServices } from '../../../services/ServicesContext';
import type { Database } from '../../../services/storage';
import { createStyles } from '../../../theme';
import { FramieOption } from './FramieOption';

const NEARBY_RADIUS_M = 450;
const ZOOM_OUT_LEVELS = 2;
const CAMERA_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** Around the last stop, or else the user, or else the area last viewed on Explore. */
function createInitialCamera(stops: readonly PublicStop[], database: Database): MapCamera {
  const center =
    stops.at(-1) ?? useLocationStore.getState().fix ?? loadViewedArea(database)?.center;
  const positions = center ? listCircleExtremes(center, NEARBY_RADIUS_M) : [];
  return createFittedCamera(positions, CAMERA_PADDING);
}

interface FramieBrowserProps {
  /** Their framies are shown as already chosen. */
  stops: readonly PublicStop[];
  selectedIds: readonly string[];
  onToggle(framieId: string): void;
}

/** Lists the framies on its map, or those that match its search field. */
export function FramieBrowser({ stops, selectedIds, onToggle }: FramieBrowserProps) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const { database } = useServices();
  const mapRef = useRef<BaseMapHandle>(null);
  const [initialCamera] = useState(() => createInitialCamera(stops, database));
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [text, setText] = useState('');
  const searchText = useSearchQueryText(text);
  const isSearching = text.trim() !== '';
  const areaQuery = useFramiesInBounds(region?.bounds ?? null);
  const searchQuery = useFramieSearch(searchText);
  const query = isSearching ? searchQuery : areaQuery;
  const stopIds = useMemo(() => stops.map(({ framieId }) => framieId), [stops]);

  const pins = useMemo(
    () =>
      (areaQuery.data?.items ?? []).map(({ id, title, lat, lng, coverPath }) => ({
        id,
        title,
        lat,
        lng,
        photoPath: coverPath,
        isSelected: selectedIds.includes(id) || stopIds.includes(id),
      })),
    [areaQuery.data, selectedIds, stopIds],
  );

  function zoomOut() {
    if (region) {
      const zoom = Math.max(region.zoom - ZOOM_OUT_LEVELS, 0);
      mapRef.current?.moveCamera({ center: region.center, zoom });
    }
  }

  function renderFramie({ item }: { item: FramieSummary }) {
    return (
      <FramieOption
        framie={item}
        isStop={stopIds.includes(item.id)}
        isSelected={selectedIds.includes(item.id)}
        hasPlaceLabel={isSearching}
        onPress={() => onToggle(item.id)}
      />
    );
  }

  const emptyState = isSearching ? (
    <EmptyState
      icon={Search}
      title={t('addStops.noResultsTitle')}
      message={t('addStops.noResultsMessage')}
      action={{ label: t('addStops.browseMap'), variant: 'outline', onPress: () => setText('') }}
    />
  ) : (
    <EmptyState
      icon={MapPin}
      title={t('addStops.emptyTitle')}
      message={t('addStops.emptyMessage')}
      action={{ label: t('addStops.zoomOut'), variant: 'outline', onPress: zoomOut }}
    />
  );

  return (
    <View style={styles.container}>
      <SearchField
        placeholder={t('addStops.search')}
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setText}
        style={styles.inset}
      />
      {!isSearching && (
        <ClusteredPhotoMap
          ref={mapRef}
          camera={region ? { center: region.center, zoom: region.zoom } : initialCamera}
          isInteractive
          items={pins}
          onItemPress={({ id }) => onToggle(id)}
          onRegionChange={setRegion}
          style={[styles.inset, styles.map]}
        />
      )}
      <VirtualList
        data={query.data?.items}
        renderItem={renderFramie}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <QueryState<unknown> query={query} skeleton={<SkeletonRows rowCount={4} />}>
            {() => emptyState}
          </QueryState>
        }
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  container: { flex: 1, gap: spacing.sm },
  inset: { marginHorizontal: spacing.gutter },
  map: { height: '36%', borderRadius: radii.card },
  list: { paddingHorizontal: spacing.gutter },
}));
