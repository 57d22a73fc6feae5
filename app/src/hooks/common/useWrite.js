import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../lib/api';
import { refetch } from '../../lib/queryClient';

/**
 * The mutation behind every `write`. It takes and gives what `useMutation` does, and stays pending
 * until the queries under the `stale` keys show its effect. A call whose answer is lost fails at
 * first. If it turns out to have gone through, the mutation then succeeds, with all its callbacks.
 *
 * `mutationFn` resolves to the answer of one `write`. A step before it is a `useWrite` of its own.
 */
export function useWrite(mutationFn, { stale = [], onSuccess, ...options } = {}) {
  const { t } = useTranslation();
  const found = useRef(null);
  const [notReceived, setNotReceived] = useState(null);
  const rereadStale = () => Promise.all(stale.map(refetch));
  const mutation = useMutation({
    ...options,
    mutationFn(variables) {
      const outcome = found.current;
      found.current = null;
      return outcome ? outcome.answer : mutationFn(variables);
    },
    onSuccess: (...result) => Promise.all([onSuccess?.(...result), rereadStale()]),
  });

  function awaitOutcome(error, succeed) {
    const earlierStep = error.unanswered.onOutcome;
    error.unanswered.onOutcome = (outcome) => {
      earlierStep?.(outcome);
      if (outcome.state === 'unknown' && !error.status) setNotReceived(error);
      if (outcome.state !== 'done') return;
      // Only the user may go on from a step, since they may have changed their mind by now.
      if (earlierStep) return mutation.reset();
      found.current = outcome;
      succeed();
    };
  }

  async function mutateAsync(variables, callbacks) {
    try {
      return await mutation.mutateAsync(variables, callbacks);
    } catch (error) {
      if (error.unanswered) awaitOutcome(error, () => mutation.mutate(variables, callbacks));
      if (error.code === 'earlier_went_through') rereadStale();
      throw error;
    }
  }

  return {
    ...mutation,
    mutateAsync,
    // The failure is in `error`.
    mutate: (variables, callbacks) => void mutateAsync(variables, callbacks).catch(() => {}),
    error:
      mutation.error && mutation.error === notReceived
        ? new ApiError({ code: 'not_received', message: t('write.notReceived') })
        : mutation.error,
  };
}
