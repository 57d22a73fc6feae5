import Flatbush from 'flatbush';
import { METRES_PER_DEGREE } from '#rules/geo.js';
import { CAN_STOP, UNITS_PER_DEGREE } from './layout.js';
import { eastScale, nearestShare } from './network.js';

const METRES_PER_UNIT = METRES_PER_DEGREE / UNITS_PER_DEGREE;
const FIRST_RADIUS_M = 40;

/**
 * Finds the roads near a point. A spot is where an edge passes closest, once for each hairpin:
 * `{ edge, step, fraction, lat, lng, offsetM, bearing }`, where `step` is the position in `steps`
 * of its segment, and `fraction` is how much of the edge lies before it.
 */
export class EdgeFinder {
  constructor({ edgeIndex, origins, firstStep, steps, edgeFlags }) {
    Object.assign(this, { origins, firstStep, steps, edgeFlags });
    this.index = Flatbush.from(edgeIndex.buffer, edgeIndex.byteOffset);
  }

  /** Adds the spots of an edge within `withinM`. With `endsOnly`, its two ends are the only spots. */
  #addSpots(spots, edge, point, scale, withinM, endsOnly) {
    const { steps, origins } = this;
    const start = this.firstStep[edge];
    const end = this.firstStep[edge + 1];
    const reachSquared = (withinM / METRES_PER_UNIT) ** 2;
    const firstAdded = spots.length;
    let y = origins[2 * edge] - point.lat * UNITS_PER_DEGREE;
    let x = (origins[2 * edge + 1] - point.lng * UNITS_PER_DEGREE) * scale;
    let length = 0;
    let approaching = true;
    for (let step = start; step < end; step += 2) {
      const dy = steps[step];
      const dx = steps[step + 1] * scale;
      const stepLength = Math.sqrt(dx * dx + dy * dy);
      const share = endsOnly ? Math.round(nearestShare(x, y, dx, dy)) : nearestShare(x, y, dx, dy);
      const east = x + share * dx;
      const north = y + share * dy;
      const isEnd = share === 0 ? step === start : share === 1 && step === end - 2;
      const passesNearest = share < 1 && (share > 0 || approaching);
      if ((isEnd || (passesNearest && !endsOnly)) && east * east + north * north <= reachSquared) {
        spots.push({
          edge,
          step,
          fraction: length + share * stepLength,
          lat: point.lat + north / UNITS_PER_DEGREE,
          lng: point.lng + east / scale / UNITS_PER_DEGREE,
          offsetM: Math.sqrt(east * east + north * north) * METRES_PER_UNIT,
          bearing: (Math.atan2(dx, dy) * 180) / Math.PI,
        });
      }
      approaching = share === 1;
      x += dx;
      y += dy;
      length += stepLength;
    }
    for (let i = firstAdded; i < spots.length; i++) spots[i].fraction /= length;
  }

  #spotsWithin(point, radiusM, { toStop, stopAtJunctions }) {
    const scale = eastScale(point.lat);
    const [x, y] = [point.lng * UNITS_PER_DEGREE, point.lat * UNITS_PER_DEGREE];
    const reach = radiusM / METRES_PER_UNIT;
    const spots = [];
    for (const edge of this.index.search(
      x - reach / scale,
      y - reach,
      x + reach / scale,
      y + reach,
    )) {
      const flags = this.edgeFlags[edge];
      const barred = toStop && (flags & CAN_STOP) === 0;
      if (flags === 0 || (barred && !stopAtJunctions)) continue;
      this.#addSpots(spots, edge, point, scale, radiusM, barred);
    }
    return spots.sort((a, b) => a.offsetM - b.offsetM);
  }

  /**
   * The nearest spot within `withinM`, then the others up to `slackM` further, nearest first.
   * `toStop` keeps to where a car can stop, which with `stopAtJunctions` includes every edge's ends.
   */
  near(point, options) {
    const { withinM, slackM = 0 } = options;
    if (!Number.isFinite(point.lat + point.lng)) return [];
    let radiusM = Math.min(FIRST_RADIUS_M, withinM);
    let spots = this.#spotsWithin(point, radiusM, options);
    while (spots.length === 0) {
      if (radiusM >= withinM) return spots;
      radiusM = Math.min(3 * radiusM, withinM);
      spots = this.#spotsWithin(point, radiusM, options);
    }
    const farthestM = spots[0].offsetM + slackM;
    if (farthestM > radiusM) return this.#spotsWithin(point, farthestM, options);
    return spots.filter((spot) => spot.offsetM <= farthestM);
  }
}
