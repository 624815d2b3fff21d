import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { queryKeys, useApi, type Schemas, type User } from '../api';
import { useUser } from '../auth';
import { useToast } from '../design';

type AccountChanges = Schemas['UpdateAccount'];

const MUTATION_KEY = ['updateAccount'];

/** Saves changes and, once the server has them, updates the cached user. */
export function useUpdateAccount(onError?: (error: Error) => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: MUTATION_KEY,
    // Requests run in order, so that the last choice wins.
    scope: { id: 'updateAccount' },
    mutationFn: (body: AccountChanges) => api.patch('/account', { body }),
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.user });
      queryClient.setQueryData(queryKeys.user, user);
    },
    onError,
  });
}

/** The user with every pending change already applied. A failed change reverts, with a toast. */
export function useOptimisticUser(): [User, (changes: AccountChanges) => void] {
  const user = useUser();
  const { showErrorToast } = useToast();
  const { mutate } = useUpdateAccount(showErrorToast);
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as AccountChanges,
  });
  return [pendingChanges.reduce(applyChanges, user), mutate];
}

function applyChanges(user: User, changes: AccountChanges): User {
  return {
    ...user,
    answerLanguage: changes.answerLanguage ?? user.answerLanguage,
    explanationLevel: changes.explanationLevel ?? user.explanationLevel,
    previewFeatures: changes.previewFeatures ?? user.previewFeatures,
  };
}
