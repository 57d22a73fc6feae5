// How the two ends of a route (see snapping.js) join the hierarchy, and each other.
import { metresBetween } from '#rules/geo.js';
import { U_TURN } from './turnGraph.js';

/** The starter's allowance for the small roads that it lacks. */
export const OFF_ROAD = { winding: 1.5, metresPerSecond: 35 / 3.6 };

export const offRoadSeconds = (straightM) =>
  (straightM * OFF_ROAD.winding) / OFF_ROAD.metresPerSecond;

export const offRoadM = (end) => (end.offRoad ? end.candidates[0].spot.offsetM : 0);

/** A candidate's handicap plus the cost and time of a share of its move. */
function drive({ costMs, timeMs }, candidate, share) {
  const edge = candidate.move >> 1;
  return {
    cost: candidate.cost + Math.round(share * costMs[edge]),
    time: candidate.time + Math.round(share * timeMs[edge]),
  };
}

/** The vertices that a car first reaches from an end, as `{ vertex, cost, time, candidate }`. */
export function exitsOf(sections, end) {
  const { endVertices, junctions } = sections;
  return end.candidates.map((candidate) => {
    const { cost, time } = drive(sections, candidate, 1 - candidate.along);
    const reached = endVertices[candidate.move ^ 1];
    return { vertex: reached >= 0 ? reached : junctions[~reached], cost, time, candidate };
  });
}

/** The vertices from which the last move to an end starts, in the same form. */
export function entrancesOf(sections, end) {
  const { endVertices, junctions } = sections;
  const entrances = [];
  for (const candidate of end.candidates) {
    const { cost, time } = drive(sections, candidate, candidate.along);
    const vertex = endVertices[candidate.move];
    if (vertex >= 0) {
      entrances.push({ vertex, cost, time, candidate });
      continue;
    }
    const first = ~vertex + 2;
    for (const entrance of junctions.subarray(first, first + junctions[first - 1])) {
      entrances.push({
        vertex: entrance >> 1,
        cost: cost + (entrance & 1) * U_TURN.costMs,
        time: time + (entrance & 1) * U_TURN.timeMs,
        candidate,
      });
    }
  }
  return entrances;
}

/** The way along a single move between two ends, if there is one under `maxCost`, or null. */
export function wayAlongOneMove(sections, from, to, maxCost, jitterM) {
  let best = null;
  for (const first of from.candidates) {
    for (const last of to.candidates) {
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
