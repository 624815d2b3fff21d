import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys, useApi, type Usage } from '../api';

/** Bounds the refetch rate when the device's clock is ahead of the server's. */
const MIN_REFETCH_INTERVAL_MS = 30_000;

/** Today's usage and limits. Refetches when the limits reset. */
export function useUsage(): UseQueryResult<Usage> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.usage,
    queryFn: () => api.get('/usage'),
    refetchInterval: ({ state: { data } }) =>
      data ? Math.max(Date.parse(data.resetAt) - Date.now(), MIN_REFETCH_INTERVAL_MS) : false,
  });
}
