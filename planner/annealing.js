import { exchange } from './exchange.js';
import { NONE } from './model.js';
import { Recreate } from './recreate.js';
import { Ruin } from './ruin.js';

const EXCHANGES_PER_ITERATION = 10;
/** Iterations between two looks at the budget. */
const BATCH = 32;
const EPSILON = 1e-6;

export const isBetter = (a, b) =>
  a.loss < b.loss || (a.loss === b.loss && a.cost < b.cost - EPSILON);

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
    this.trips = [];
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

  #ruinAndRecreate(temperature) {
    const { schedule, penalties, unserved } = this;
    this.ruin.apply(this.trips, unserved);
    const isAccepted =
      this.recreate.apply(unserved, penalties) &&
      schedule.addedCost() + schedule.addedLoss(penalties) < this.#threshold(temperature);
    if (isAccepted) this.#accept();
    else schedule.rollBack();
  }

  #exchange(temperature) {
    const { schedule, trips, random } = this;
    const { candidates, tripCount } = this.model;
    const limit = this.#threshold(temperature);
    for (let i = 0; i < EXCHANGES_PER_ITERATION; i++) {
      const trip = trips[(random() * trips.length) | 0];
      const a = schedule.shiftOf[trip];
      const b = candidates[trip][(random() * candidates[trip].length) | 0];
      if (a === NONE || a === b) continue;
      const kind = random();
      let first = kind < 0.4 ? 0 : trip;
      let end = kind < 0.2 ? trip + 1 : tripCount;
      if (kind > 0.7) {
        const before = schedule.nodeBefore(trip, b);
        if (kind > 0.85) {
          first = before < tripCount ? before : trip;
          end = trip + 1;
        } else end = Math.min(schedule.next[before] + 1, tripCount);
      }
      if (exchange(schedule, a, b, first, end, limit)) this.#accept();
    }
  }

  /** Searches until `progress(iterations)` reaches 1 or the stage is done, and keeps the best plan met. */
  run(part, stage, progress) {
    const { schedule, model } = this;
    schedule.weigh(stage.weights, part);
    for (const trip of part.trips) this.penalties[trip] = stage.penalty(model, trip);
    this.trips = part.trips;
    this.unserved = part.trips.filter((trip) => schedule.shiftOf[trip] === NONE);
    this.current = schedule.score(part);
    this.best = schedule.score(part);
    this.bestShiftOf.set(schedule.shiftOf);
    let iterations = 0;
    for (
      let done;
      (done = progress(iterations)) < 1 && !stage.isDone(schedule, part);
      iterations += BATCH
    ) {
      const temperature = stage.hot * (stage.cold / stage.hot) ** done;
      for (let i = 0; i < BATCH; i++) {
        this.#ruinAndRecreate(temperature);
        this.#exchange(temperature);
      }
      if (stage.absence) {
        for (const trip of this.unserved) this.penalties[trip] += stage.absence;
        for (const trip of part.trips)
          this.penalties[trip] += (stage.penalty(model, trip) - this.penalties[trip]) * 0.01;
      }
    }
    schedule.restore(part.trips, this.bestShiftOf);
    return iterations;
  }
}
