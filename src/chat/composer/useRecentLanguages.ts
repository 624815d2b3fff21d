import { useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../api';
import { useAccountStore } from '../../auth';

const STORAGE_KEY = 'recentTargetLanguages';
const MAX_RECENT_COUNT = 4;

/** The account's latest target languages, most recent first. */
export function useRecentLanguages() {
  const storage = useAccountStore();
  const queryClient = useQueryClient();
  const { data: recentCodes = [] } = useQuery({
    queryKey: queryKeys.recentLanguages,
    queryFn: async () => (await storage.getItem(STORAGE_KEY))?.split(',') ?? [],
    staleTime: 'static',
  });

  function addRecentCode(code: string) {
    const codes = [...new Set([code, ...recentCodes])].slice(0, MAX_RECENT_COUNT);
    queryClient.setQueryData(queryKeys.recentLanguages, codes);
    storage
      .setItem(STORAGE_KEY, codes.join(','))
      .catch(error => console.warn(`Failed to store ${STORAGE_KEY}`, error));
  }

  return { recentCodes, addRecentCode };
}
