import type {
  QueryFunction,
  QueryKey,
  SkipToken,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryResult<{ pages: { items: Item[] }[] }, unknown>;

interface GeneratedOptions<Page, Key extends QueryKey, PageParam> {
  queryKey: Key;
  queryFn?: QueryFunction<Page, Key, PageParam> | SkipToken;
}

interface PagedOptions<Page, Key extends QueryKey, PageParam> extends GeneratedOptions<
  Page,
  Key,
  PageParam
> {
  initialPageParam: PageParam;
  getNextPageParam(lastPage: Page): PageParam | null;
}

/**
 * Completes a generated `…InfiniteOptions` for `useInfiniteQuery`. Spreading those options instead
 * would leave the pages untyped.
 */
export function createPagedOptions<
  Page extends { nextCursor: string | null },
  Key extends QueryKey,
  PageParam,
>({
  queryKey,
  queryFn,
}: GeneratedOptions<Page, Key, PageParam>): PagedOptions<Page, Key, PageParam> {
  return {
    queryKey,
    queryFn,
    // A generated `queryFn` takes either a cursor or an object of parameter overrides.
    initialPageParam: {} as PageParam,
    getNextPageParam: ({ nextCursor }) => nextCursor as PageParam | null,
  };
}

/** The items of every loaded page of an infinite query. */
export function flattenPages<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

/** For a list's `onEndReached`. A refetch in progress finishes first, so that neither is lost. */
export async function loadNextPage(query: PagedQuery<unknown>): Promise<void> {
  if (!query.hasNextPage) {
    return;
  }
  if (query.isRefetching) {
    // Without `cancelRefetch`, the call only joins the request in progress.
    await query.fetchNextPage({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}
