import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Compass from 'lucide-react-native/icons/compass';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useFramieSearch } from '../../api/framies';
import type { FramieSummary, Place } from '../../api/generated';
import { usePlaceSearch } from '../../api/places';
import { AnnouncedEmptyState } from '../../components/AnnouncedEmptyState';
import { EmptyState } from '../../components/EmptyState';
import { FramieRow } from '../../components/FramieRow';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSearchQueryText } from '../../hooks/useSearchQueryText';
import { joinCaption } from '../../lib/format';
import { createStyles } from '../../theme';

/** Leaves room for framies above the keyboard. */
const PLACE_COUNT_BESIDE_FRAMIES = 3;

interface SearchResultsProps {
  text: string;
  lastPlace: Place | null;
  topInset: number;
  onPlacePress(place: Place): void;
  onFramiePress(framie: FramieSummary): void;
  onClose(): void;
}

function PlaceRow({ place, ...rowProps }: { place: Place } & Omit<ListRowProps, 'title'>) {
  return (
    <ListRow {...rowProps} title={place.name} caption={joinCaption(place.region, place.country)} />
  );
}

function SearchPrompt({ lastPlace, onPlacePress }: SearchResultsProps) {
  const { t } = useTranslation('explore');
  const styles = useStyles();
  return (
    <>
      {lastPlace && (
        <View>
          <SectionHeader title={t('search.lastPlace')} style={styles.sectionHeader} />
          <PlaceRow icon={Clock} place={lastPlace} onPress={() => onPlacePress(lastPlace)} />
        </View>
      )}
      <EmptyState
        icon={Compass}
        title={t('search.promptTitle')}
        message={t('search.promptMessage')}
      />
    </>
  );
}

function ResultSections({ text, onPlacePress, onFramiePress }: SearchResultsProps) {
  const { t } = useTranslation(['explore', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const placeQuery = usePlaceSearch(text);
  const framieQuery = useFramieSearch(text);
  const framies = framieQuery.data?.items ?? [];
  const allPlaces = placeQuery.data?.items ?? [];
  const places = framies.length > 0 ? allPlaces.slice(0, PLACE_COUNT_BESIDE_FRAMIES) : allPlaces;
  const error = placeQuery.error ?? framieQuery.error;

  if (!isOnline) {
    return (
      <AnnouncedEmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('common:offlineState.title')}
        message={t('search.offline')}
      />
    );
  }
  if (places.length === 0 && framies.length === 0 && !error) {
    return placeQuery.isFetching || framieQuery.isFetching ? (
      <SkeletonRows style={styles.sectionHeader} />
    ) : (
      <AnnouncedEmptyState
        icon={SearchX}
        tone="neutral"
        title={t('search.emptyTitle', { text })}
        message={t('search.emptyMessage')}
      />
    );
  }
  return (
    <>
      <RequestErrorBanner
        error={error}
        onRetry={() => Promise.all([placeQuery.refetch(), framieQuery.refetch()])}
      />
      {places.length > 0 && (
        <View>
          <SectionHeader title={t('search.places')} style={styles.sectionHeader} />
          {places.map((place) => (
            <PlaceRow
              key={`${place.name} ${place.lat} ${place.lng}`}
              icon={MapPin}
              place={place}
              onPress={() => onPlacePress(place)}
            />
          ))}
        </View>
      )}
      {framies.length > 0 && (
        <View>
          <SectionHeader title={t('search.framies')} style={styles.sectionHeader} />
          {framies.map((framie) => (
            <FramieRow
              key={framie.id}
              framie={framie}
              caption={framie.placeLabel ?? undefined}
              onPress={() => onFramiePress(framie)}
            />
          ))}
        </View>
      )}
    </>
  );
}

/** Covers the map while the search is open. The search bar stays above it. */
export function SearchResults(props: SearchResultsProps) {
  const styles = useStyles();
  const debouncedText = useSearchQueryText(props.text);
  useBackButton(props.onClose);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.panel, { paddingTop: props.topInset }]}>
      <ScreenScrollView keyboardDismissMode="on-drag">
        {debouncedText === '' ? (
          <SearchPrompt {...props} />
        ) : (
          <ResultSections {...props} text={debouncedText} />
        )}
      </ScreenScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  panel: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  sectionHeader: { paddingVertical: spacing.xs },
}));
