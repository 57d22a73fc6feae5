import { tryExchange } from './exchange.js';
import { NONE } from './model.js';
import { Recreate } from './recreate.js';
import { Ruin } from './ruin.js';
import { isBetter } from './schedule.js';

/** An exchange is about a hundred times cheaper to try than a ruin. */
const EXCHANGES_PER_ITERATION = 25;
/** Iterations between two looks at the budget. */
const BATCH = 32;

/**
 * @typedef {object} AnnealingRun
 * @property {object} weights As in costs.js.
 * @property {(trip: number) => number} penalty The cost of leaving a trip out, on the same scale.
 * @property {number} hot The first temperature, in empty minutes.
 * @property {number} cold The last.
 * @property {() => boolean} [isDone] Ends the run early.
 */

/** Simulated annealing over ruin and recreate, and exchanges, on one part of a schedule at a time. */
export class Annealing {
  constructor(schedule, random) {
    this.schedule = schedule;
    this.model = schedule.model;
    this.random = random;
    this.ruin = new Ruin(schedule, random);
    this.recreate = new Recreate(schedule, random);
    this.penalties = new Float64Array(this.model.tripCount);
    this.bestShiftOf = new Int32Array(this.model.tripCount);
    this.unserved = [];
    this.current = this.best = null;
  }

  #threshold(temperature) {
    return -temperature * Math.log(1 - this.random());
  }

  #accept() {
    const { schedule, unserved, current } = this;
    current.cost += schedule.addedCost();
    current.loss += schedule.addedLoss(this.model.loss);
    for (let i = 0; i < schedule.changedTripCount; i++) {
      const trip = schedule.changedTrips[i];
      if (schedule.formerShift[trip] === NONE) {
        unserved[unserved.indexOf(trip)] = unserved[unserved.length - 1];
        unserved.pop();
      }
      if (schedule.shiftOf[trip] === NONE) unserved.push(trip);
    }
    schedule.commit();
    if (isBetter(current, this.best)) {
      this.best.loss = current.loss;
      this.best.cost = current.cost;
      this.bestShiftOf.set(schedule.shiftOf);
    }
  }

  #ruinAndRecreate(trips, troubled, limit) {
    const { schedule, penalties } = this;
    this.ruin.apply(trips, troubled);
    const isAccepted =
      this.recreate.apply(this.unserved, penalties) &&
      schedule.addedCost() + schedule.addedLoss(penalties) < limit;
    if (isAccepted) this.#accept();
    else schedule.rollBack();
  }

  #exchange(trips, limit) {
    const { schedule, random } = this;
    for (let i = 0; i < EXCHANGES_PER_ITERATION; i++) {
      if (tryExchange(schedule, trips[(random() * trips.length) | 0], limit, random))
        this.#accept();
    }
  }

  /**
   * Searches until `progress(iterations)` reaches 1, leaves the schedule at the best plan met, and
   * returns the iterations made.
   *
   * @param {AnnealingRun} run
   */
  run(part, { weights, penalty, hot, cold, isDone }, progress) {
    const { schedule } = this;
    const { trips } = part;
    schedule.weigh(weights, part);
    for (const trip of trips) this.penalties[trip] = penalty(trip);
    this.unserved = trips.filter((trip) => schedule.shiftOf[trip] === NONE);
    this.current = schedule.score(part);
    this.best = schedule.score(part);
    this.bestShiftOf.set(schedule.shiftOf);
    let iterations = 0;
    for (let done = progress(0); done < 1 && !isDone?.(); done = progress(iterations)) {
      const temperature = hot * (cold / hot) ** done;
      const troubled = trips.filter((trip) => !schedule.isOnTime(trip));
      for (let i = 0; i < BATCH; i++, iterations++) {
        this.#ruinAndRecreate(trips, troubled, this.#threshold(temperature));
        this.#exchange(trips, this.#threshold(temperature));
      }
    }
    schedule.restore(trips, this.bestShiftOf);
    return iterations;
  }
}
