// An augmented Lagrangian heuristic (ADMM). Each shift in turn takes the route that pays best at
// the trips' prices. A trip that nobody takes gets dearer, one that several take gets cheaper, and
// a growing penalty for sharing makes the routes settle apart.
import { NONE } from './model.js';
import { Pricing } from './pricing.js';

/** The most that a trip pays, in empty minutes. It stays unserved if nobody takes it even then. */
const TOP_PRICE = 6000;
const PROMISED_TOP_PRICE = 3 * TOP_PRICE;
const FIRST_PRICE = 0.4 * TOP_PRICE;
const PRICE_STEP = { first: 0.04 * TOP_PRICE, last: 0.02 * TOP_PRICE };
const SHARING_PENALTY = { first: 0.007 * TOP_PRICE, last: 0.06 * TOP_PRICE };
const MAX_ROUNDS = 400;
/** Pricing this many trips for a shift takes about as long as an iteration of annealing. */
const PRICED_PER_ITERATION = 60;

const geometric = ({ first, last }, done) => first * (last / first) ** done;

class Lagrangian {
  constructor(model, { trips, shifts }) {
    this.model = model;
    this.trips = trips;
    this.pricings = shifts.map(
      (shift) =>
        new Pricing(
          model,
          shift,
          trips.filter((trip) => model.isCandidate(trip, shift)),
        ),
    );
    this.prices = new Int32Array(model.tripCount).fill(FIRST_PRICE);
    /** What a trip is worth to the shift whose turn it is. */
    this.values = new Int32Array(model.tripCount);
    this.takers = new Int32Array(model.tripCount);
    this.loss = trips.reduce((sum, trip) => sum + model.loss[trip], 0);
    this.bestLoss = Infinity;
    this.bestShiftOf = new Int32Array(model.tripCount).fill(NONE);
  }

  #revalue(trip, penalty) {
    this.values[trip] = this.prices[trip] + penalty * (1 - 2 * this.takers[trip]);
  }

  #countRoute(pricing, change, penalty) {
    const { takers, model } = this;
    for (let position = 0; position < pricing.routeLength; position++) {
      const trip = pricing.trip(position);
      if (takers[trip] === 0) this.loss -= model.loss[trip];
      takers[trip] += change;
      if (takers[trip] === 0) this.loss += model.loss[trip];
      this.#revalue(trip, penalty);
    }
  }

  /** Routes that overlap are a plan too, once each trip is left to one of its takers. */
  #keepAsBest() {
    this.bestLoss = this.loss;
    this.bestShiftOf.fill(NONE);
    for (const pricing of this.pricings) {
      for (let i = 0; i < pricing.routeLength; i++)
        this.bestShiftOf[pricing.trip(i)] = pricing.shift;
    }
  }

  chooseRoutes(penalty) {
    for (const trip of this.trips) this.#revalue(trip, penalty);
    for (const pricing of this.pricings) {
      this.#countRoute(pricing, -1, penalty);
      pricing.improve(this.values);
      this.#countRoute(pricing, 1, penalty);
      if (this.loss < this.bestLoss) this.#keepAsBest();
    }
    // Later routes overlap less, so fewer of their drives are wasted.
    if (this.loss === this.bestLoss) this.#keepAsBest();
  }

  /** Returns whether any price changed. */
  adjustPrices(step) {
    const { prices, takers, model } = this;
    let changed = false;
    for (const trip of this.trips) {
      const top = model.promised[trip] ? PROMISED_TOP_PRICE : TOP_PRICE;
      const price = Math.min(top, prices[trip] + step * (1 - takers[trip]));
      changed ||= price !== prices[trip];
      prices[trip] = price;
    }
    return changed;
  }
}

/**
 * Plans some trips afresh in some shifts, on time, to serve as many as it can. It stops when
 * `progress(iterations)` reaches 1 or the prices settle, and returns `{ shiftOf, iterations }`.
 */
export function planByPrices(model, part, progress) {
  const search = new Lagrangian(model, part);
  const priced = search.pricings.reduce((sum, { nodes }) => sum + nodes.length, 0);
  let iterations = 0;
  for (let round = 0; ; round++) {
    const done = Math.max(progress(iterations), round / MAX_ROUNDS);
    if (done >= 1) break;
    search.chooseRoutes(Math.round(geometric(SHARING_PENALTY, done)));
    iterations += priced / PRICED_PER_ITERATION;
    if (!search.adjustPrices(Math.round(geometric(PRICE_STEP, done)))) break;
  }
  return { shiftOf: search.bestShiftOf, iterations };
}
