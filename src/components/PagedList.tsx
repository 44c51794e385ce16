import { type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { isNotFoundError } from '../api/ApiError';
import { flattenPages, loadNextPage, type PagedQuery } from '../api/pagination';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme';
import { NextPageFooter } from './NextPageFooter';
import { QueryState } from './QueryState';
import { ScreenScrollView } from './ScreenScrollView';
import { VirtualList } from './VirtualList';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'ListHeaderComponent'> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Separates cards. Rows have their own padding. */
  hasGaps?: boolean;
  /** Applied to the error and offline states. */
  stateStyle?: StyleProp<ViewStyle>;
}

function Gap() {
  return <View style={styles.gap} />;
}

/** A screen's list for an infinite query, with pull to refresh and every loading and error state. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  skeleton,
  emptyState,
  hasGaps = false,
  stateStyle,
  ListHeaderComponent,
}: PagedListProps<Item>) {
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(() => query.refetch({ throwOnError: true }));
  const items = useMemo(() => flattenPages(query.data), [query.data]);

  if (items.length === 0 || isNotFoundError(query.error)) {
    return (
      <ScreenScrollView refreshControl={refreshControl} keyboardDismissMode="on-drag">
        <QueryState query={query} skeleton={skeleton} stateStyle={stateStyle}>
          {() => emptyState}
        </QueryState>
      </ScreenScrollView>
    );
  }
  return (
    <VirtualList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={() => loadNextPage(query)}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={hasGaps ? Gap : undefined}
      ListHeaderComponent={ListHeaderComponent}
      ListFooterComponent={<NextPageFooter query={query} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  gap: { height: spacing.md },
});
