import { useQuery } from '@tanstack/react-query';

import { useApi, type User } from '../api';
import { createUserQuery } from '../api/userQuery';
import { useActiveSession } from './SessionProvider';

/** The signed-in user, from the cache while offline. */
export function useUser(): User {
  const api = useApi();
  const { user } = useActiveSession();
  const { data } = useQuery(createUserQuery(api));
  return data ?? user;
}
