import { FRENCH_SECTOR } from './area/airports.js';
import { terminalAt } from './area/area.js';
import { carFreeResortAt } from './places/resorts.js';

const AIRSIDE_M = 100;

/** The only place where a car stops for this point: in a car-free resort or the French sector. */
export function soleKerbAt(point) {
  if (terminalAt(point) === FRENCH_SECTOR) return FRENCH_SECTOR.kerb;
  const resort = carFreeResortAt(point);
  return resort && { lat: resort.lat, lng: resort.lng };
}

/** Maps pin an airport on its runway, where the nearest street may be behind the far fence. */
function airsideKerbAt(roads, point) {
  const terminal = terminalAt(point);
  return terminal && !roads.nearestRoad(point, { withinM: AIRSIDE_M }) ? terminal.kerb : undefined;
}

/** A trip's end or stop, moved to where the car stops for it. Its other fields are kept. */
export const kerbside = (roads, point) => ({
  ...point,
  ...(soleKerbAt(point) ?? airsideKerbAt(roads, point)),
});
