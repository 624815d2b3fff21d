import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** A refetch requests every cached page, so a list keeps no more than this out of view. */
export const MAX_PAGE_COUNT = 5;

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
