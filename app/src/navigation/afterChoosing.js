import { otherEnd } from '../utils/draft';

/** Leaves the search for the fares, which are already beneath it when an end is being changed. */
export function showFares(navigation) {
  const { routes } = navigation.getState();
  const search = routes.findIndex(({ name }) => name === 'Search');
  const beneath = routes.slice(0, search);
  const hasFares = ['TripOptions', 'ChangeTrip'].includes(beneath.at(-1).name);
  navigation.reset({ routes: hasFares ? beneath : [...beneath, { name: 'TripOptions' }] });
}

/**
 * Goes on once one end is chosen: home if that was `only` the pickup, to the fares if the trip now
 * has both ends, and otherwise to the search for the other.
 */
export function afterChoosing(navigation, { end, only }, booking) {
  if (only) navigation.popToTop();
  else if (booking[otherEnd(end)]) showFares(navigation);
  else navigation.popTo('Search', { end: otherEnd(end) });
}
