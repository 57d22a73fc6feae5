import { useState } from 'react';
import { MINUTE } from '#rules/time.js';
import { quoteRequestOf, samePoint, timeProblem } from '../../utils/draft';
import { useNow } from '../common/useNow';
import { useQuote, validQuote } from './useQuote';
import { wordProblem } from '../common/useZodForm';

const TIME_REFUSALS = ['too_soon', 'too_far_ahead'];

/**
 * The quote for two ends and a time, with a wrong time told apart from other errors. `lastQuote`
 * keeps the route and the airport on show while only the time is being changed.
 */
export function useDraftQuote(draft) {
  const problem = timeProblem(draft, useNow(MINUTE / 6));
  const query = useQuote(problem ? null : quoteRequestOf(draft));
  const quote = validQuote(query);
  const [latest, setLatest] = useState(quote);
  if (quote && quote !== latest) setLatest(quote);

  const sameEnds = samePoint(latest?.pickup, draft.pickup) && samePoint(latest?.drop, draft.drop);
  const error = quote || query.isFetching ? null : query.error;
  const aboutTime = TIME_REFUSALS.includes(error?.code);
  return {
    query,
    quote,
    lastQuote: quote ?? (sameEnds ? latest : null),
    loading: !quote && query.isFetching,
    error: aboutTime ? null : error,
    timeError: problem ? wordProblem(problem) : aboutTime ? error.message : null,
  };
}
