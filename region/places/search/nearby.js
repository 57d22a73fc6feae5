/** A street typed without its town is the one close by, even if its spelling differs a little. */
import { CATEGORY } from '../categories.js';
import { COST } from './costs.js';
import { distinct } from './rank.js';

const NEARBY_M = 8000;
const FAR_M = 20_000;
const ONE_TYPO = COST.typo + COST.typoOfRealWord + COST.typoInFirstLetter;

/**
 * Returns `withNearbyFirst(words, hits, options)`. Towns, stations and hotels keep their rank, as
 * those are what riders ask for from afar.
 */
export function openNearby({ rank, entries }) {
  const isBareAddress = (hit) =>
    hit?.omitted < COST.omittedWord &&
    !hit.isByContext &&
    (hit.house || entries.category(hit.entry) === CATEGORY.street);

  return (words, hits, options) => {
    const [best] = hits;
    if (!options.near || !isBareAddress(best)) return hits;
    if (entries.distancesFrom(options.near)(best.entry) < FAR_M) return hits;
    const nearby = rank(words, { ...options, withinM: NEARBY_M }).find(
      (hit) => isBareAddress(hit) && hit.cost <= best.cost + ONE_TYPO,
    );
    return nearby ? distinct([nearby, ...hits]) : hits;
  };
}
