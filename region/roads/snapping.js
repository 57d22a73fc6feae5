import { EdgeFinder } from './edgeFinder.js';
import { BACKWARD, FORWARD } from './layout.js';
import { U_TURN } from './turnGraph.js';

/** How far a trip's end may lie from a street, and how much further an open one may be than a closed one. */
const STREET_RULES = { withinM: 1000, openSlackM: () => 40 };
/** The starter has main roads only, so its reach is wide and each of its named points is a stop. */
const STARTER_RULES = {
  withinM: 40_000,
  openSlackM: (offsetM) => 1000 + offsetM,
  stopAtJunctions: true,
};

/** A position is noisy: any road this much further than the nearest may be the true one. */
const NOISE_M = 25;
/** With a heading, a road that runs that way is looked for this much further. */
const HEADING_SLACK_M = 60;
/** How much further to look when the likely roads make no sense of a drive. */
const DOUBT_M = 100;
/** Slower than any road, so that a car is never placed further along merely to save time. */
const OFFSET_COST_MS_PER_M = 500;
const OFFSET_COST_MS_PER_SQUARE_M = 10;
const ALIGNED_DEGREES = 30;
const OPPOSED_DEGREES = 100;
const ASKEW_COST_MS_PER_DEGREE = 400;

const hasHeading = (point) => Number.isFinite(point.heading) && point.heading >= 0;

/** The angle between a heading and a move through a spot, from 0 to 180 degrees. */
const angleTo = (heading, spot, backward) =>
  Math.abs(((heading - spot.bearing + 180 * backward + 540) % 360) - 180);

/**
 * Places the ends of a route on the roads. An end is `{ point, candidates, offRoad }` or a refusal.
 * A candidate is one way to be there, `{ spot, move, along, cost, time }`: `along` is the share of
 * the move behind it, and `cost` and `time` are its handicap against the others.
 */
export class Snapper {
  constructor(sections) {
    this.finder = new EdgeFinder(sections);
    this.edgeFlags = sections.edgeFlags;
    this.edgeLabels = sections.edgeLabels;
    this.isStarter = sections.kind === 'starter';
    this.rules = this.isStarter ? STARTER_RULES : STREET_RULES;
  }

  #candidates(spots, heading) {
    const candidates = [];
    for (const spot of spots) {
      const flags = this.edgeFlags[spot.edge];
      const furtherM = spot.offsetM - spots[0].offsetM;
      const offsetCost = furtherM * (OFFSET_COST_MS_PER_M + furtherM * OFFSET_COST_MS_PER_SQUARE_M);
      for (let backward = 0; backward < 2; backward++) {
        if ((flags & (backward ? BACKWARD : FORWARD)) === 0) continue;
        const angle = heading === null ? 0 : angleTo(heading, spot, backward);
        const turnsBack = angle > OPPOSED_DEGREES;
        const askewCost = Math.max(0, angle - ALIGNED_DEGREES) * ASKEW_COST_MS_PER_DEGREE;
        candidates.push({
          spot,
          move: 2 * spot.edge + backward,
          along: backward ? 1 - spot.fraction : spot.fraction,
          cost: Math.round(offsetCost + (turnsBack ? U_TURN.costMs : askewCost)),
          time: turnsBack ? U_TURN.timeMs : 0,
          turnsBack,
        });
      }
    }
    return candidates;
  }

  /** The ways in which a car may be driving at a position. */
  #carCandidates(point, withinM, inDoubt) {
    const heading = hasHeading(point) ? point.heading : null;
    const within = (slackM) =>
      this.#candidates(this.finder.near(point, { withinM, slackM }), heading);
    if (inDoubt) return within(DOUBT_M);
    let candidates = within(NOISE_M);
    if (heading === null) return candidates;
    if (candidates.every(({ turnsBack }) => turnsBack)) candidates = within(HEADING_SLACK_M);
    // A car can turn round on a two-way road, but cannot hop to the opposite carriageway.
    const ahead = new Set(candidates.filter((way) => !way.turnsBack).map((way) => way.spot));
    return ahead.size > 0 ? candidates.filter(({ spot }) => ahead.has(spot)) : candidates;
  }

  #refusal(nearestSpot) {
    if (!nearestSpot) return { refusal: 'far_from_road' };
    return { refusal: 'inside_closure', label: this.edgeLabels[nearestSpot.edge] };
  }

  /** Where a trip may begin or end for a point. */
  stopAt(point, closed) {
    const { withinM, stopAtJunctions, openSlackM } = this.rules;
    const isOpen = (spot) => !closed[this.edgeLabels[spot.edge]];
    const find = (slackM) =>
      this.finder.near(point, { withinM, slackM, toStop: true, stopAtJunctions });
    // At a junction, every road that meets there is as near.
    let spots = find(0.01);
    const [nearest] = spots;
    spots = spots.filter(isOpen);
    if (nearest && spots.length === 0) {
      spots = find(openSlackM(nearest.offsetM)).filter(isOpen).slice(0, 1);
    }
    if (spots.length === 0) return this.#refusal(nearest);
    return { point, candidates: this.#candidates(spots, null), offRoad: this.isStarter };
  }

  /** Where a car at a position may be. Off the starter's roads, it is on its way to or from a stop. */
  carAt(point, closed, inDoubt = false) {
    const all = this.#carCandidates(point, this.isStarter ? NOISE_M : this.rules.withinM, inDoubt);
    if (all.length === 0 && this.isStarter) return this.stopAt(point, closed);
    const candidates = all.filter(({ spot }) => !closed[this.edgeLabels[spot.edge]]);
    return candidates.length > 0
      ? { point, candidates, offRoad: false }
      : this.#refusal(all[0]?.spot);
  }

  /** The likeliest spot of a car, or undefined. */
  likeliestSpot(point, withinM = this.rules.withinM) {
    const candidates = this.#carCandidates(point, withinM).filter(
      ({ spot }) => spot.offsetM <= withinM,
    );
    return candidates.sort((a, b) => a.cost - b.cost)[0]?.spot;
  }
}
