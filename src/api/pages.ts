import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** A refetch requests every cached page, so a list keeps no more than this out of view. */
export const MAX_PAGE_COUNT = 5;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The items of all pages, newest first. */
export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

export function mapPageItems<Item>(
  data: InfiniteData<Page<Item>>,
  update: (items: Item[], pageIndex: number) => Item[]
): InfiniteData<Page<Item>> {
  const pages = data.pages.map((page, index) => ({ ...page, items: update(page.items, index) }));
  return { ...data, pages };
}

/** Waits for a refetch in progress, which `fetchNextPage` would otherwise cancel or join. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage) {
    return;
  }
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}

/** Returns data that is not paginated unchanged. */
export function takeFirstPages(data: unknown, pageCount: number): unknown {
  const { pages, pageParams = [] } = data as Partial<InfiniteData<unknown>>;
  return pages
    ? { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) }
    : data;
}

/** Call when the list no longer shows its oldest pages. */
export function dropOldestPages(queryClient: QueryClient, queryKey: QueryKey): void {
  const data = queryClient.getQueryData<InfiniteData<unknown>>(queryKey);
  if (data && data.pages.length > MAX_PAGE_COUNT) {
    queryClient.setQueryData(queryKey, takeFirstPages(data, MAX_PAGE_COUNT));
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
}
