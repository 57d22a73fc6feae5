import throttle from 'throttleit';
import { refetchWhere } from './queryClient';

/** Many trips change at once on a busy board, and one more read serves all but the first. */
const GATHER_MS = 400;

const rules = [];

/** A query under such a key opts out with `meta: { ignoresEvents: true }`. */
const followsEvents = ({ meta }) => !meta?.ignoresEvents;
const refetch = (queryKey) => refetchWhere({ queryKey, predicate: followsEvents });

/**
 * Says that these socket events outdate the queries under a key. Call it beside the query's hook.
 * @param {string[]} events
 * @param {unknown[] | ((payload: object) => unknown[])} key
 */
export function staleOn(events, key) {
  rules.push(
    Array.isArray(key)
      ? { events, root: key[0], reread: throttle(() => refetch(key), GATHER_MS) }
      : { events, root: key({})[0], reread: (payload) => refetch(key(payload)) },
  );
}

export function rereadAfter(event, payload) {
  for (const { events, reread } of rules) if (events.includes(event)) reread(payload);
}

/** For when events may have been missed. */
export const rereadAll = () =>
  refetchWhere({
    predicate: (query) =>
      followsEvents(query) && rules.some(({ root }) => root === query.queryKey[0]),
  });
