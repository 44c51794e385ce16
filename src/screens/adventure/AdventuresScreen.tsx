import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOwnAdventures } from '../../api/adventures';
import type { AdventureStatusCounts } from '../../api/generated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { RequestErrorBanner } from '../../components/RequestErrorBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton, SkeletonGroup, SkeletonRows } from '../../components/Skeleton';
import { VirtualList } from '../../components/VirtualList';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useLocationTracking } from '../../hooks/useLocation';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { joinCaption } from '../../lib/format';
import type { TabScreenProps } from '../../navigation/types';
import { createStyles, radii } from '../../theme';
import { SyncBanner } from '../uploads/SyncBanner';
import { AdventureCardSkeleton } from './AdventureCardSkeleton';
import { combineAdventureLists } from './combineAdventureLists';
import { AdventureCard } from './list/AdventureCard';
import { type AdventureListRow, createListRows, STATUS_ORDER } from './list/listRows';

export function AdventuresScreen({ navigation }: TabScreenProps<'Adventures'>) {
  const { t } = useTranslation(['adventure', 'common']);
  const styles = useStyles();
  const bottomClearance = useBottomClearance();
  useLocationTracking();
  const activeQuery = useOwnAdventures('active');
  const query = combineAdventureLists([
    activeQuery,
    useOwnAdventures('draft'),
    useOwnAdventures('completed'),
  ]);
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }));
  const counts = activeQuery.data?.pages[0]?.statusCounts;
  const isLargeText = useIsLargeText();
  const openEditor = () => navigation.navigate('AdventureEditor');

  function formatCounts(statusCounts: AdventureStatusCounts) {
    const parts = STATUS_ORDER.filter((status) => statusCounts[status]).map((status) =>
      t(`list.counts.${status}`, { count: statusCounts[status] }),
    );
    return joinCaption(...parts) || undefined;
  }

  function renderRow({ item }: { item: AdventureListRow }) {
    if (item.kind === 'header') {
      const title = t(`status.${item.status}`);
      return <SectionHeader title={title} detail={counts?.[item.status]} style={styles.section} />;
    }
    return (
      <View style={styles.cardRow}>
        <AdventureCard adventure={item.adventure} />
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('common:tabs.Adventures')}
        caption={counts && formatCounts(counts)}
        backButton="none"
        trailing={
          isLargeText ? (
            <IconButton
              variant="primary"
              icon={Plus}
              label={t('newAdventure')}
              onPress={openEditor}
            />
          ) : (
            <Button
              label={t('list.new')}
              accessibilityLabel={t('newAdventure')}
              icon={Plus}
              size="small"
              onPress={openEditor}
            />
          )
        }
      />
      <SyncBanner style={styles.banner} />
      <QueryState
        query={query}
        skeleton={<ListSkeleton />}
        stateStyle={{ paddingBottom: bottomClearance }}
      >
        {(adventures) =>
          adventures.length === 0 ? (
            <ScreenScrollView refreshControl={refreshControl}>
              <EmptyState
                icon={Route}
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
                action={{ label: t('list.emptyAction'), icon: Plus, onPress: openEditor }}
              />
            </ScreenScrollView>
          ) : (
            <VirtualList
              data={createListRows(adventures)}
              renderItem={renderRow}
              keyExtractor={(row) => row.key}
              getItemType={(row) => (row.kind === 'header' ? row.kind : row.adventure.status)}
              onEndReached={query.fetchNextPage}
              onEndReachedThreshold={2}
              refreshControl={refreshControl}
              ListFooterComponent={
                query.isFetchingNextPage ? (
                  <SkeletonRows rowCount={1} />
                ) : (
                  <RequestErrorBanner error={query.nextPageError} onRetry={query.fetchNextPage} />
                )
              }
              contentContainerStyle={[styles.list, { paddingBottom: bottomClearance }]}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function ListSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={[styles.list, styles.section]}>
      <Skeleton width={80} height={20} />
      <AdventureCardSkeleton />
      <Skeleton width={64} height={20} />
      <Skeleton height={88} radius={radii.card} />
      <Skeleton height={88} radius={radii.card} />
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  list: { paddingHorizontal: spacing.gutter },
  section: { paddingTop: spacing.sm, paddingBottom: 10 },
  cardRow: { paddingBottom: 10 },
}));
