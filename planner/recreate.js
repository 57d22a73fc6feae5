import { NONE } from './model.js';

/** How often the best place so far is overlooked, so that the same ruin can end differently. */
const BLINK_RATE = 0.03;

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
  insert(trip, limit, changedOnly, blinkRate) {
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

  apply(unserved, penalties) {
    const { schedule, queue } = this;
    const order = this.random();
    this.length = 0;
    let spare = 1;
    for (let i = 0; i < schedule.changedTripCount; i++) {
      const trip = schedule.changedTrips[i];
      if (schedule.shiftOf[trip] === NONE) this.#enqueue(trip, order);
      if (schedule.formerShift[trip] === NONE) spare++;
    }
    for (let i = 0; i < this.length; i++) {
      if (!this.insert(queue[i], penalties[queue[i]], false, BLINK_RATE) && --spare < 0)
        return false;
    }
    const first = (this.random() * unserved.length) | 0;
    for (let i = 0; i < unserved.length; i++) {
      const trip = unserved[(first + i) % unserved.length];
      if (!schedule.isTripChanged[trip]) this.insert(trip, penalties[trip], true, 0);
    }
    return true;
  }
}
