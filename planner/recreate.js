import { NONE } from './model.js';

/** How often the best place so far is overlooked, so that the same ruin can end differently. */
const BLINK_RATE = 0.03;

/** A ruin is given up once this many more trips have found no place than it brought in. */
const MAX_DROPPED = 1;

/** Puts unserved trips back, one after another, each where it adds least. */
export class Recreate {
  constructor(schedule, random) {
    this.schedule = schedule;
    this.model = schedule.model;
    this.random = random;
    this.queue = new Int32Array(this.model.tripCount);
    this.keys = new Float64Array(this.model.tripCount);
    this.length = 0;
  }

  /** Inserts a trip if that costs under `limit`. With `changedOnly`, other shifts are not tried. */
  #insert(trip, limit, changedOnly, blinkRate) {
    const { schedule } = this;
    const { busyBits, changedBits } = schedule;
    const { candidateBits, firstProbe, endProbe, words } = this.model;
    let best = NONE;
    for (let word = 0; word < words; word++) {
      let idle = candidateBits[trip * words + word];
      if (changedOnly) idle &= changedBits[word];
      for (let probe = firstProbe[trip]; idle !== 0 && probe < endProbe[trip]; probe++) {
        idle &= ~busyBits[probe * words + word];
      }
      for (; idle !== 0; idle &= idle - 1) {
        const shift = 32 * word + 31 - Math.clz32(idle & -idle);
        const cost = schedule.insertionCost(trip, shift);
        if (cost < limit && this.random() >= blinkRate) {
          limit = cost;
          best = shift;
        }
      }
    }
    if (best === NONE) return false;
    schedule.move(trip, best);
    schedule.update(best);
    return true;
  }

  /** `order`, from 0 to 1, chooses: longest, shortest, earliest or latest first, or by chance. */
  #enqueue(trip, order) {
    const { queue, keys } = this;
    const { busy } = this.model;
    let key = this.random();
    if (order < 0.25) key -= busy[trip];
    else if (order < 0.35) key += busy[trip];
    else if (order < 0.45) key = trip;
    else if (order < 0.55) key = -trip;
    let i = this.length++;
    for (; i > 0 && keys[i - 1] > key; i--) {
      queue[i] = queue[i - 1];
      keys[i] = keys[i - 1];
    }
    queue[i] = trip;
    keys[i] = key;
  }

  /** Inserts the trips just taken out, then those `unserved` before. False when it gives up. */
  apply(unserved, penalties) {
    const { schedule, queue } = this;
    const order = this.random();
    this.length = 0;
    let spare = MAX_DROPPED;
    for (let i = 0; i < schedule.changedTripCount; i++) {
      const trip = schedule.changedTrips[i];
      if (schedule.shiftOf[trip] === NONE) this.#enqueue(trip, order);
      if (schedule.formerShift[trip] === NONE) spare++;
    }
    for (let i = 0; i < this.length; i++) {
      if (!this.#insert(queue[i], penalties[queue[i]], false, BLINK_RATE) && --spare < 0)
        return false;
    }
    // Only the shifts that changed can have new room for these.
    const first = (this.random() * unserved.length) | 0;
    for (let i = 0; i < unserved.length; i++) {
      const trip = unserved[(first + i) % unserved.length];
      if (!schedule.isTripChanged[trip]) this.#insert(trip, penalties[trip], true, 0);
    }
    return true;
  }

  /**
   * Puts trips in the shifts that `shiftOf` gives them, as far as the rules allow, and the others
   * wherever they fit. Those that matter most come first.
   */
  adopt(someTrips, shiftOf) {
    const { schedule, model } = this;
    const trips = someTrips.toSorted((a, b) => model.loss[b] - model.loss[a]);
    for (const trip of trips) {
      const isAllowed = shiftOf[trip] !== NONE && model.isCandidate(trip, shiftOf[trip]);
      schedule.move(trip, isAllowed ? shiftOf[trip] : NONE);
    }
    schedule.updateChanged();

    const inBrokenDays = trips.filter(
      (trip) => !model.pinned[trip] && schedule.costOf[schedule.shiftOf[trip]] === Infinity,
    );
    for (const trip of inBrokenDays) schedule.move(trip, NONE);
    schedule.updateChanged();
    for (const trip of inBrokenDays) {
      if (schedule.insertionCost(trip, shiftOf[trip]) === Infinity) continue;
      schedule.move(trip, shiftOf[trip]);
      schedule.update(shiftOf[trip]);
    }

    for (const trip of trips) {
      if (schedule.shiftOf[trip] === NONE) this.#insert(trip, Infinity, false, 0);
    }
    schedule.commit();
  }
}
