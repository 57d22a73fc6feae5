import Flatbush from 'flatbush';
import { METRES_PER_DEGREE } from '#rules/geo.js';
import { CAN_STOP, UNITS_PER_DEGREE } from './layout.js';
import { eastScale, nearestShare } from './network.js';

const METRES_PER_UNIT = METRES_PER_DEGREE / UNITS_PER_DEGREE;
const FIRST_RADIUS_M = 40;

/**
 * Finds the edges near a point. A spot is the nearest point of one edge:
 * `{ edge, step, fraction, lat, lng, offsetM, bearing }`, where `step` is the position in `steps`
 * of its segment, and `fraction` is how much of the edge lies before it.
 */
export class EdgeFinder {
  constructor({ edgeIndex, origins, firstStep, steps, edgeFlags }) {
    Object.assign(this, { origins, firstStep, steps, edgeFlags });
    this.index = Flatbush.from(edgeIndex.buffer, edgeIndex.byteOffset);
  }

  /** The spot on an edge, or null beyond `withinM`. With `endsOnly`, the nearer of its two ends. */
  #spotOn(edge, point, scale, withinM, endsOnly) {
    const { steps, origins } = this;
    const [start, end] = [this.firstStep[edge], this.firstStep[edge + 1]];
    let y = origins[2 * edge] - point.lat * UNITS_PER_DEGREE;
    let x = (origins[2 * edge + 1] - point.lng * UNITS_PER_DEGREE) * scale;
    let least = (withinM / METRES_PER_UNIT) ** 2;
    let [step, north, east, before, length] = [-1, 0, 0, 0, 0];
    for (let at = start; at < end; at += 2) {
      const dy = steps[at];
      const dx = steps[at + 1] * scale;
      const stepLength = Math.sqrt(dx * dx + dy * dy);
      let share = nearestShare(x, y, dx, dy);
      if (endsOnly) share = Math.round(share);
      const squared = (x + share * dx) ** 2 + (y + share * dy) ** 2;
      if (squared <= least && (!endsOnly || at === (share === 0 ? start : end - 2))) {
        least = squared;
        step = at;
        north = y + share * dy;
        east = x + share * dx;
        before = length + share * stepLength;
      }
      x += dx;
      y += dy;
      length += stepLength;
    }
    if (step < 0) return null;
    return {
      edge,
      step,
      fraction: before / length,
      lat: point.lat + north / UNITS_PER_DEGREE,
      lng: point.lng + east / scale / UNITS_PER_DEGREE,
      offsetM: Math.sqrt(least) * METRES_PER_UNIT,
      bearing: (Math.atan2(steps[step + 1] * scale, steps[step]) * 180) / Math.PI,
    };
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
      const spot = this.#spotOn(edge, point, scale, radiusM, barred);
      if (spot) spots.push(spot);
    }
    return spots;
  }

  /**
   * The nearest spot within `withinM`, then the others up to `slackM` further, nearest first.
   * `toStop` keeps to where a car can stop, which with `stopAtJunctions` includes every edge's ends.
   */
  near(point, options) {
    const { withinM, slackM = 0 } = options;
    if (!Number.isFinite(point.lat + point.lng)) return [];
    for (let radiusM = Math.min(FIRST_RADIUS_M, withinM); ;) {
      const spots = this.#spotsWithin(point, radiusM, options);
      spots.sort((a, b) => a.offsetM - b.offsetM);
      if (spots.length === 0) {
        if (radiusM >= withinM) return spots;
        radiusM = Math.min(3 * radiusM, withinM);
      } else {
        const farthestM = spots[0].offsetM + slackM;
        const enough = farthestM <= radiusM ? spots : this.#spotsWithin(point, farthestM, options);
        return enough
          .filter((spot) => spot.offsetM <= farthestM)
          .sort((a, b) => a.offsetM - b.offsetM);
      }
    }
  }
}
