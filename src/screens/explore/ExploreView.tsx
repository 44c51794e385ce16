import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FramieSummary, Place } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { CategoryFilter } from '../../components/CategoryChips';
import { hasLocationAccess } from '../../hooks/useLocation';
import type { Permission } from '../../hooks/usePermission';
import type { Category } from '../../lib/categories';
import type { Position } from '../../lib/geo';
import { containsPosition } from '../../lib/mapBounds';
import { useLocationStore } from '../../location/locationStore';
import type { TabScreenProps } from '../../navigation/types';
import { saveLastSearchedPlace } from '../../preferences/lastSearchedPlace';
import type { MapRegion } from '../../services/map';
import { useServices } from '../../services/ServicesContext';
import { sizes, spacing } from '../../theme';
import { SyncBanner } from '../uploads/SyncBanner';
import { AreaSheet } from './AreaSheet';
import { createCenteredCamera, type ExploreHistory, TOWN_ZOOM } from './cameraRules';
import { ExploreMap } from './ExploreMap';
import { LocationBanner } from './LocationBanner';
import { MapControls } from './MapControls';
import { SearchBar } from './SearchBar';
import { SearchResults } from './SearchResults';
import { useArea } from './useArea';
import { useExploreCamera } from './useExploreCamera';
import { useLocateAction } from './useLocateAction';

/** Further out, the map's centre does not stand for a chosen place. */
const MIN_LOCAL_ZOOM = 8;

interface ExploreViewProps extends TabScreenProps<'Explore'> {
  history: ExploreHistory;
  permission: Permission;
}

/** Reads the fix without subscribing, so that rows keep their order while the user walks. */
function getVisibleFix(region: MapRegion | null): Position | null {
  const { fix } = useLocationStore.getState();
  return fix && region && containsPosition(region.bounds, fix) ? fix : null;
}

export function ExploreView({ navigation, route, history, permission }: ExploreViewProps) {
  const { t } = useTranslation(['explore', 'common']);
  const { keyValueStorage } = useServices();
  const insets = useSafeAreaInsets();
  const camera = useExploreCamera(history, hasLocationAccess(permission.status));
  const locateUser = useLocateAction(permission, camera.centerOnUser);
  const [category, setCategory] = useState<Category | null>(null);
  const [searchText, setSearchText] = useState<string | null>(null);
  const [lastPlace, setLastPlace] = useState(history.lastPlace);
  const [list, setList] = useState<{ clusterMemberIds: string[] | null } | null>(null);
  const [statusHeight, setStatusHeight] = useState(0);
  const { region } = camera;
  const area = useArea(region && !camera.isLocating ? region.bounds : null, category);
  const isSearching = searchText !== null;
  const searchBarBottom = insets.top + spacing.sm + sizes.control + spacing.md;

  const showRequestedCenter = useEffectEvent((center: Position) => {
    setCategory(null);
    setList(null);
    camera.moveCamera(createCenteredCamera(center));
    navigation.setParams({ center: undefined });
  });
  const requestedCenter = route.params?.center;
  useEffect(() => {
    if (requestedCenter) {
      showRequestedCenter(requestedCenter);
    }
  }, [requestedCenter]);

  /** The area that the user is looking at, when that is not where they are. */
  function getRemoteCenter(): Position | undefined {
    const isLocalView = region !== null && region.zoom >= MIN_LOCAL_ZOOM;
    return isLocalView && !getVisibleFix(region) ? region.center : undefined;
  }

  function openFramie({ id }: { id: string }) {
    navigation.navigate('FramieDetail', { framieId: id });
  }

  function changeCategory(nextCategory: Category | null) {
    setCategory(nextCategory);
    setList(list && { clusterMemberIds: null });
  }

  function closeSearch() {
    Keyboard.dismiss();
    setSearchText(null);
  }

  function selectPlace(place: Place) {
    closeSearch();
    setLastPlace(place);
    void saveLastSearchedPlace(keyValueStorage, place);
    camera.moveCamera(createCenteredCamera(place, TOWN_ZOOM));
  }

  function selectFramie(framie: FramieSummary) {
    closeSearch();
    setCategory(null);
    camera.moveCamera(createCenteredCamera(framie));
    openFramie(framie);
  }

  const sortOrigin = useMemo(() => list && getVisibleFix(region), [list, region]);
  const areaProps = {
    area,
    category,
    onClearFilter: () => changeCategory(null),
    onCreate: () => navigation.navigate('FramieEditor', { position: getRemoteCenter() }),
  };

  return (
    <>
      {/* If it could be flattened, each change of `aria-hidden` would reattach the native map. */}
      <View collapsable={false} aria-hidden={isSearching} style={StyleSheet.absoluteFill}>
        <ExploreMap
          ref={camera.mapRef}
          camera={camera.initialCamera}
          framies={area.framies}
          statusHeight={statusHeight}
          attributionTop={list ? searchBarBottom - spacing.xs : null}
          onRegionChange={camera.handleRegionChange}
          onTouchStart={camera.cancelCentering}
          onFramiePress={openFramie}
          onClusterPress={(members) => setList({ clusterMemberIds: members.map(({ id }) => id) })}
        />
        <View style={[styles.header, { top: searchBarBottom - spacing.sm }]}>
          {!list && <CategoryFilter value={category} onChange={changeCategory} />}
          <View style={styles.banners}>
            <SyncBanner />
            <LocationBanner permission={permission} />
            {area.status === 'failed' && area.framies.length > 0 && (
              <Banner
                tone="danger"
                icon={CircleAlert}
                message={t('refreshFailed')}
                action={{ label: t('common:actions.retry'), onPress: area.refetch }}
              />
            )}
          </View>
        </View>
        {list ? (
          <AreaSheet
            {...areaProps}
            clusterMemberIds={list.clusterMemberIds}
            sortOrigin={sortOrigin}
            topInset={searchBarBottom}
            onCategoryChange={changeCategory}
            onFramiePress={openFramie}
            onPlanWalk={() => navigation.navigate('PlanWalk', { origin: getRemoteCenter() })}
            onClose={() => setList(null)}
          />
        ) : (
          <MapControls
            {...areaProps}
            isLocating={camera.isLocating}
            onLocate={locateUser}
            onOpenList={() => setList({ clusterMemberIds: null })}
            onStatusHeightChange={setStatusHeight}
          />
        )}
      </View>
      {isSearching && (
        <SearchResults
          text={searchText}
          lastPlace={lastPlace}
          topInset={searchBarBottom}
          onPlacePress={selectPlace}
          onFramiePress={selectFramie}
          onClose={closeSearch}
        />
      )}
      <View style={[styles.header, { top: insets.top + spacing.sm }]}>
        <SearchBar text={searchText} onChangeText={setSearchText} onClose={closeSearch} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  banners: {
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
