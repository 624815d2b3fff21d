import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys, useApi } from '../api';
import { useActiveSession } from '../auth';
import { useServices, type BillingService, type BillingSession } from '../services';

function useBillingSession(): BillingSession {
  const { token, user } = useActiveSession();
  return { token, userId: user.id };
}

/** The store's plans, the yearly one first. Empty if purchases are not available. */
export function usePlans() {
  const { billing } = useServices();
  return useQuery({
    queryKey: queryKeys.billingPlans,
    queryFn: () => billing.getPlans(),
    select: plans => [
      ...plans.filter(({ interval }) => interval === 'year'),
      ...plans.filter(({ interval }) => interval === 'month'),
    ],
  });
}

/** The server's record. `data` is null for a user who has never subscribed. */
export function useSubscription() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.subscription,
    queryFn: () => api.get('/subscription'),
    select: ({ subscription }) => subscription,
  });
}

export function useEntitlement() {
  const { billing } = useServices();
  const session = useBillingSession();
  return useQuery({
    queryKey: queryKeys.entitlement,
    queryFn: () => billing.getEntitlement(session),
  });
}

export type StoreCall<Result> = (
  billing: BillingService,
  session: BillingSession
) => Promise<Result>;

/** Calls the store, and stays pending until the plan, limits and subscription are refetched. */
export function useStoreMutation<Result>(callStore: StoreCall<Result>) {
  const { billing } = useServices();
  const session = useBillingSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => callStore(billing, session),
    onSuccess: () =>
      Promise.all(
        [queryKeys.user, queryKeys.usage, queryKeys.subscription, queryKeys.entitlement].map(
          queryKey => queryClient.invalidateQueries({ queryKey })
        )
      ),
  });
}
