import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { RankingPeriod } from '../../api/generated';
import { useRankings } from '../../api/rankings';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createStyles, radii, spacing } from '../../theme';
import { SyncBanner } from '../uploads/SyncBanner';
import { Podium, RankingsSkeleton } from './Podium';
import { PinnedViewerRow, RankingRow } from './RankingRow';
import { isRanked, splitPodium } from './rankingRules';
import { ResetCountdown } from './ResetCountdown';

const PERIODS: RankingPeriod[] = ['week', 'all'];

/** At the default text size. A narrower row moves the Following filter to its own line. */
const PERIOD_CONTROL_MIN_WIDTH = 170;

/** The list ends behind the pinned row, just below its rounded corners. */
const PINNED_ROW_OVERLAP = radii.card;

/** Leaves out a cached board without points when it cannot be refreshed: it is probably outdated. */
function selectDisplayedRankings({ data, isError, isPaused }: ReturnType<typeof useRankings>) {
  const isOutdated = (isError || isPaused) && !data?.items.some(isRanked);
  return isOutdated ? undefined : data;
}

function EmptyRankings({ period }: { period: RankingPeriod }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Trophy}
      sideIcons={[Compass, Star]}
      tone="reward"
      title={t(`rankings.emptyTitle.${period}`)}
      message={t('rankings.emptyMessage')}
      action={{
        label: t('rankings.emptyAction'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Explore' }),
      }}
    />
  );
}

export function RankingsView({ onFindPeople }: { onFindPeople(): void }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const bottomClearance = useBottomClearance();
  const { fontScale } = useWindowDimensions();
  const [period, setPeriod] = useState<RankingPeriod>('week');
  const [isFollowingOnly, setIsFollowingOnly] = useState(false);
  const query = useRankings(period, isFollowingOnly ? 'following' : 'global');
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }));

  const rankings = selectDisplayedRankings(query);
  const { podiumEntries, rowEntries } = useMemo(
    () => splitPodium(rankings?.items ?? []),
    [rankings],
  );
  const hasPodium = podiumEntries.length > 0;
  const isViewerOnlyEntry = isFollowingOnly && rankings?.items.length === 1;

  const header = (
    <View style={styles.header}>
      <SyncBanner />
      <View style={styles.titleRow}>
        <Text role="heading" variant="title">
          {t('rankings.title')}
        </Text>
        {period === 'week' && rankings && <ResetCountdown resetsAt={rankings.weekResetsAt} />}
      </View>
      <View style={styles.filters}>
        <SegmentedControl<RankingPeriod>
          accessibilityLabel={t('rankings.periodLabel')}
          options={PERIODS.map((value) => ({ value, label: t(`rankings.${value}`) }))}
          value={period}
          onChange={setPeriod}
          style={[styles.periods, { flexBasis: PERIOD_CONTROL_MIN_WIDTH * fontScale }]}
        />
        <Chip
          role="checkbox"
          label={t('rankings.following')}
          isSelected={isFollowingOnly}
          onPress={() => setIsFollowingOnly(!isFollowingOnly)}
        />
      </View>
      {isViewerOnlyEntry && (
        <Banner
          tone="primary"
          icon={Users}
          message={t('rankings.aloneMessage')}
          action={{ label: t('rankings.aloneAction'), onPress: onFindPeople }}
        />
      )}
      {rankings && !query.isFetching && (
        <RequestErrorBanner error={query.error} onRetry={() => query.refetch()} />
      )}
      <QueryState query={{ ...query, data: rankings }} skeleton={<RankingsSkeleton />}>
        {({ viewer }) =>
          hasPodium ? (
            <Podium entries={podiumEntries} viewerId={viewer.user.id} />
          ) : (
            <EmptyRankings period={period} />
          )
        }
      </QueryState>
    </View>
  );

  return (
    <View style={styles.container}>
      <VirtualList
        data={hasPodium ? rowEntries : []}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => (
          <RankingRow entry={item} isViewer={item.user.id === rankings?.viewer.user.id} />
        )}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListFooterComponent={hasPodium ? <View style={styles.cardBottom} /> : null}
        contentContainerStyle={[
          styles.list,
          { paddingBottom: hasPodium ? PINNED_ROW_OVERLAP + spacing.sm : bottomClearance },
        ]}
      />
      {rankings && hasPodium && (
        <View style={[styles.pinnedRow, { marginBottom: bottomClearance - spacing.sm }]}>
          <PinnedViewerRow entry={rankings.viewer} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1 },
  list: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  periods: { flexGrow: 1, flexShrink: 1 },
  cardBottom: {
    height: radii.card,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  pinnedRow: { marginTop: -PINNED_ROW_OVERLAP, marginHorizontal: spacing.gutter },
}));
