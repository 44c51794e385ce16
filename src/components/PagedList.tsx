import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ApiError } from '../api/ApiError';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme';
import { ListCell } from './ListCell';
import { loadNextPage, NextPageFooter } from './NextPageFooter';
import { QueryState } from './QueryState';
import { ScreenScrollView } from './ScreenScrollView';

export type PagedQuery<Item> = UseInfiniteQueryResult<{ pages: { items: Item[] }[] }, unknown>;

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
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  const isGone = query.error instanceof ApiError && query.error.status === 404;

  if (items.length === 0 || isGone) {
    return (
      <ScreenScrollView refreshControl={refreshControl} keyboardDismissMode="on-drag">
        <QueryState query={query} skeleton={skeleton} stateStyle={stateStyle}>
          {() => emptyState}
        </QueryState>
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      CellRendererComponent={ListCell}
      renderItem={({ item }) => renderItem(item)}
      // The default would hold the old first row in place and hide a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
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
