import { queryOptions, useQuery } from '@tanstack/react-query';

import { queryKeys, useApi, type ApiClient, type Schemas } from '../api';

export type HelpArticle = Schemas['HelpArticle'];

export const CATEGORY_TITLES: Record<HelpArticle['category'], string> = {
  usage: 'Using the app',
  troubleshooting: 'Troubleshooting',
};

const PREFETCH_STALE_TIME_MS = 24 * 60 * 60 * 1000;

function createHelpQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.help,
    queryFn: async () => (await api.get('/help')).items,
  });
}

/** Shows the stored articles at once, and checks for edits whenever a Help screen opens. */
export function useHelpArticles() {
  return useQuery({ ...createHelpQuery(useApi()), staleTime: 0 });
}

/** Keeps a copy of the articles on the device, so that Help works when first opened offline. */
export function useHelpPrefetch(): void {
  useQuery({
    ...createHelpQuery(useApi()),
    staleTime: PREFETCH_STALE_TIME_MS,
    notifyOnChangeProps: [],
  });
}
