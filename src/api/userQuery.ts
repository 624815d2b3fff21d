import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from './client';
import { queryKeys } from './queryKeys';

export function createUserQuery(api: ApiClient) {
  return queryOptions({ queryKey: queryKeys.user, queryFn: () => api.get('/account') });
}
