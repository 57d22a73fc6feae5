/** Finds what to call a position: the house, hotel, street or hamlet that it is at. */
import { metresBetween } from '#rules/geo.js';
import { least } from '../area/boxes.js';
import { CATEGORY, isTown } from './categories.js';

/** How far each may be, and how many metres of head start it has over a plain street. */
const HOUSE = { withinM: 35, headStartM: 20 };
const LANDMARK = { withinM: 35, headStartM: 14 };
const STATION = { withinM: 80, headStartM: 45 };
const SPOT = { withinM: 12, headStartM: 0 };
const STREET = { withinM: 150, headStartM: 0 };
const HAMLET_WITHIN_M = 700;

function reachOf(category) {
  if (category === CATEGORY.train) return STATION;
  if (category.kind === 'lodging' || category === CATEGORY.hospital) return LANDMARK;
  return category.kind === 'poi' ? SPOT : null;
}

/** `{ entry, house? }`, or undefined in open country. `isHere(entry)` keeps to one commune. */
export function nearestEntry(entries, point, isHere) {
  const metresTo = entries.distancesFrom(point);
  const candidates = [];
  function offer(hit, metres, reach) {
    if (metres <= reach?.withinM) candidates.push({ ...hit, rank: metres - reach.headStartM });
  }
  for (const entry of entries.around(point, STREET.withinM)) {
    offer({ entry }, metresTo(entry), reachOf(entries.category(entry)));
    offer({ entry }, entries.metresToLine(entry, point), STREET);
    const house = least(entries.houses(entry), (other) => metresBetween(other, point));
    if (!house) continue;
    offer({ entry, house }, metresBetween(house, point), HOUSE);
    offer({ entry }, metresBetween(house, point), STREET);
  }
  if (candidates.length > 0) return least(candidates, ({ rank }) => rank);

  const settlements = entries.around(point, HAMLET_WITHIN_M).filter((entry) => {
    const category = entries.category(entry);
    return (isTown(category) || category.kind === 'hamlet') && isHere(entry);
  });
  const entry = least(settlements, metresTo, HAMLET_WITHIN_M);
  return entry === undefined ? undefined : { entry };
}
