import { useState } from 'react';
import { MINUTE } from '#rules/time.js';
import { quoteRequestOf, samePoint } from '../../utils/draft';
import { timeProblem } from '../../utils/draftTime';
import { useNow } from '../common/useNow';
import { wordProblem } from '../common/useZodForm';
import { useFreshCars, useQuote, validQuote } from './useQuote';

const TIME_REFUSALS = ['too_soon', 'too_far_ahead'];

/**
 * The quote for a draft, with a wrong time told apart from other errors. `lastQuote` keeps the
 * route and the airport on show while the two ends stay the same.
 */
export function useDraftQuote(draft) {
  const { pickup, drop } = draft;
  const problem = timeProblem(draft, useNow(MINUTE / 6));
  const query = useQuote(problem ? null : quoteRequestOf(draft), draft.passengers);
  const priced = validQuote(query);
  const quote = useFreshCars(priced, draft);
  const [latest, setLatest] = useState({});
  if (priced && priced !== latest.quote) setLatest({ quote: priced, pickup, drop });

  const sameEnds = samePoint(latest.pickup, pickup) && samePoint(latest.drop, drop);
  const error = quote || query.isFetching ? null : query.error;
  const earliestArrival = error?.body?.earliestArrival;
  const aboutTime = Boolean(earliestArrival) || TIME_REFUSALS.includes(error?.code);
  return {
    query,
    quote,
    lastQuote: quote ?? (sameEnds ? latest.quote : null),
    loading: !quote && query.isFetching,
    error: aboutTime ? null : error,
    timeError: problem ? wordProblem(problem) : aboutTime ? error.message : null,
    earliestArrival,
  };
}
