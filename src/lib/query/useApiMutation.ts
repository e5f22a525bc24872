import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { isRetryable } from '@/lib/api/ApiError';
import { describeError } from '@/lib/api/errorMessages';
import { showSnackbar } from '@/stores/snackbarStore';

import { invalidateRoots, type QueryRoot } from './queryClient';

interface ApiMutationOptions<Result, Variables> {
  mutationFn(variables: Variables): Promise<Result>;
  /** Refetched after a failure too, so that the screen shows the true state after a timeout or a conflict. */
  invalidates: QueryRoot[];
  onSuccess?(result: Result, variables: Variables): void;
  /** `caller` when a form or a dialog shows the error itself. */
  errorDisplay?: 'snackbar' | 'caller';
}

export type ApiMutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

export function useApiMutation<Result, Variables = void>({
  mutationFn,
  invalidates,
  onSuccess,
  errorDisplay = 'snackbar',
}: ApiMutationOptions<Result, Variables>): ApiMutation<Result, Variables> {
  const queryClient = useQueryClient();
  const mutation: ApiMutation<Result, Variables> = useMutation({
    mutationFn,
    onSuccess,
    onError: (error, variables) => {
      if (errorDisplay === 'caller') return;
      showSnackbar(describeError(error), {
        onRetry: isRetryable(error) ? () => mutation.mutate(variables) : undefined,
      });
    },
    onSettled: () => void invalidateRoots(queryClient, invalidates),
  });
  return mutation;
}
