// An augmented Lagrangian heuristic (ADMM). Each shift in turn takes the route that pays best at
// the trips' prices. A trip that nobody takes gets dearer, one that several take gets cheaper, and
// a penalty for sharing makes the routes settle apart.
import { sum } from 'd3-array';
import { NONE } from './model.js';
import { Pricing } from './pricing.js';
import { isBetter } from './schedule.js';

/** The most that a trip pays, in empty minutes. It stays unserved if nobody takes it even then. */
const TOP_PRICE = 2000;
const PROMISED_TOP_PRICE = 4 * TOP_PRICE;
const FIRST_PRICE = 800;
/** Large steps find which trips can be served, and small ones the fewest empty minutes. */
const PRICE_STEP = { first: 90, last: 1.5 };
/** The penalty is half the step until this share of the run is done, then rises to part the routes. */
const PARTING = { from: 0.75, penalty: { first: PRICE_STEP.last / 2, last: 100 } };
const MAX_ROUNDS_PER_TRIP = 25;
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
    this.prices = new Float64Array(model.tripCount).fill(FIRST_PRICE);
    /** What a trip is worth to the shift whose turn it is. */
    this.values = new Int32Array(model.tripCount);
    this.takers = new Int32Array(model.tripCount);
    this.loss = sum(trips, (trip) => model.loss[trip]);
    /** Minutes driven that serve nobody, which a second taker's ride is too, from an empty plan. */
    this.cost = 0;
    this.best = { loss: Infinity, cost: Infinity };
    this.bestShiftOf = new Int32Array(model.tripCount).fill(NONE);
  }

  #revalue(trip, penalty) {
    this.values[trip] = this.prices[trip] + penalty * (1 - 2 * this.takers[trip]);
  }

  #countRoute(pricing, change, penalty) {
    const { takers, model } = this;
    this.cost += change * pricing.driven;
    for (let position = 0; position < pricing.routeLength; position++) {
      const trip = pricing.trip(position);
      takers[trip] += change;
      if (takers[trip] === (change > 0 ? 1 : 0)) {
        this.loss -= change * model.loss[trip];
        this.cost -= change * model.driving[trip];
      }
      this.#revalue(trip, penalty);
    }
  }

  /** Routes that overlap are a plan too, once each trip is left to one of its takers. */
  #keepAsBest() {
    this.best = { loss: this.loss, cost: this.cost };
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
      if (isBetter(this, this.best)) this.#keepAsBest();
    }
  }

  adjustPrices(step) {
    const { prices, takers, model } = this;
    for (const trip of this.trips) {
      const top = model.promised[trip] ? PROMISED_TOP_PRICE : TOP_PRICE;
      prices[trip] = Math.min(top, prices[trip] + step * (1 - takers[trip]));
    }
  }
}

/**
 * Plans some trips afresh in some shifts, on time, to serve as many as it can. It stops when
 * `progress(iterations)` reaches 1, and returns `{ shiftOf, iterations }`.
 */
export function planByPrices(model, part, progress) {
  const search = new Lagrangian(model, part);
  const priced = sum(search.pricings, ({ nodes }) => nodes.length);
  let iterations = 0;
  for (let round = 0; ; round++) {
    const done = Math.max(
      progress(iterations),
      (round + 1) / (MAX_ROUNDS_PER_TRIP * part.trips.length),
    );
    if (done >= 1) break;
    const parted = (done - PARTING.from) / (1 - PARTING.from);
    const penalty =
      parted < 0
        ? geometric(PRICE_STEP, done / PARTING.from) / 2
        : geometric(PARTING.penalty, parted);
    search.chooseRoutes(penalty);
    search.adjustPrices(parted < 0 ? 2 * penalty : Math.max(PRICE_STEP.last, penalty / 2));
    iterations += priced / PRICED_PER_ITERATION;
  }
  return { shiftOf: search.bestShiftOf, iterations };
}
