// How the two ends of a route (see snapping.js) join the hierarchy, and each other.
import { metresBetween } from '#rules/geo.js';
import { U_TURN } from './turnGraph.js';

/** The starter's allowance for the small roads that it lacks. */
export const OFF_ROAD = { winding: 1.5, metresPerSecond: 35 / 3.6 };

export const offRoadSeconds = (straightM) =>
  (straightM * OFF_ROAD.winding) / OFF_ROAD.metresPerSecond;

export const offRoadM = (end) => (end.offRoad ? end.placings[0].spot.offsetM : 0);

/** A placing's handicap plus the cost and time of a share of its move. */
function drive({ costMs, timeMs }, placing, share) {
  const edge = placing.move >> 1;
  return {
    cost: placing.cost + Math.round(share * costMs[edge]),
    time: placing.time + Math.round(share * timeMs[edge]),
  };
}

/** The vertices that a car first reaches from an end, as `{ vertex, cost, time, placing }`. */
export function exitsOf(sections, end) {
  const { endVertices, junctions } = sections;
  return end.placings.map((placing) => {
    const { cost, time } = drive(sections, placing, 1 - placing.along);
    const reached = endVertices[placing.move ^ 1];
    return { vertex: reached >= 0 ? reached : junctions[~reached], cost, time, placing };
  });
}

/** The vertices from which the last move to an end starts, in the same form. */
export function entrancesOf(sections, end) {
  const { endVertices, junctions } = sections;
  const entrances = [];
  for (const placing of end.placings) {
    const { cost, time } = drive(sections, placing, placing.along);
    const vertex = endVertices[placing.move];
    if (vertex >= 0) {
      entrances.push({ vertex, cost, time, placing });
      continue;
    }
    const first = ~vertex + 2;
    for (const entrance of junctions.subarray(first, first + junctions[first - 1])) {
      entrances.push({
        vertex: entrance >> 1,
        cost: cost + (entrance & 1) * U_TURN.costMs,
        time: time + (entrance & 1) * U_TURN.timeMs,
        placing,
      });
    }
  }
  return entrances;
}

/** The way along a single move between two ends, if there is one under `maxCost`, or null. */
export function wayAlongOneMove(sections, from, to, maxCost, jitterM) {
  let best = null;
  for (const first of from.placings) {
    for (const last of to.placings) {
      if (last.move !== first.move) continue;
      const share = last.along - first.along;
      if (share * sections.lengthM[first.move >> 1] < -jitterM) continue;
      const { cost, time } = drive(sections, first, Math.abs(share));
      if (cost + last.cost < (best?.cost ?? maxCost)) {
        best = { cost: cost + last.cost, time: time + last.time, first, last };
      }
    }
  }
  return best;
}

/**
 * Adds what lies off the starter's roads to `roadMs` on them. Two places off the same piece of road
 * are joined directly.
 */
export function withOffRoad(from, to, roadMs) {
  const joinsM = offRoadM(from) + offRoadM(to);
  const directM = joinsM > 0 ? metresBetween(from.point, to.point) : Infinity;
  const direct = directM <= 1.01 * joinsM && roadMs / 1000 <= offRoadSeconds(directM);
  const straightM = direct ? directM : joinsM;
  return { direct, straightM, seconds: (direct ? 0 : roadMs / 1000) + offRoadSeconds(straightM) };
}
