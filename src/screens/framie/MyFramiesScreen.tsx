import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOwnFramies } from '../../api/framies';
import { flattenPages, loadNextPage } from '../../api/pagination';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NextPageFooter } from '../../components/NextPageFooter';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { VirtualList } from '../../components/VirtualList';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useLocationTracking } from '../../hooks/useLocation';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { mergeFramies, useQueuedListedFramies } from './listedFramie';
import { ListedFramieRow } from './ListedFramieRow';

export function MyFramiesScreen({ navigation }: RootScreenProps<'MyFramies'>) {
  const { t } = useTranslation('framie');
  const paddingBottom = useBottomClearance();
  const query = useOwnFramies();
  const queuedFramies = useQueuedListedFramies();
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }));
  useLocationTracking();

  const framies = useMemo(
    () => mergeFramies(queuedFramies, flattenPages(query.data)),
    [query.data, queuedFramies],
  );

  function openEditor() {
    navigation.navigate('FramieEditor');
  }

  const emptyState = (
    <EmptyState
      title={t('mine.emptyTitle')}
      message={t('mine.emptyMessage')}
      action={{ label: t('mine.emptyAction'), icon: Plus, onPress: openEditor }}
    />
  );

  // Queued framies are listed even when the server's are unavailable, so the states follow them.
  const footer = (
    <QueryState query={query} skeleton={<SkeletonRows />}>
      {() => (framies.length > 0 ? <NextPageFooter query={query} /> : emptyState)}
    </QueryState>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('mine.title')}
        caption={t('mine.caption')}
        trailing={
          <IconButton variant="primary" icon={Plus} label={t('mine.create')} onPress={openEditor} />
        }
      />
      <VirtualList
        data={framies}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListedFramieRow
            framie={item}
            onPress={() => navigation.navigate('FramieDetail', { framieId: item.id })}
          />
        )}
        onEndReached={() => loadNextPage(query)}
        refreshControl={refreshControl}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={[styles.list, { paddingBottom }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1 },
  list: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
