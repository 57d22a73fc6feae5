import { ON_TIME_MIN } from '#rules/day.js';
import { punctualityCost, WEIGHTS } from './costs.js';
import { NONE } from './model.js';

const EPSILON = 1e-4;

/** Compares two results of `score`. */
export const isBetter = (a, b) =>
  a.loss < b.loss || (a.loss === b.loss && a.cost < b.cost - EPSILON);

/**
 * The plan that the search changes: for each shift a linked list of nodes from its start to its
 * end. Changes are logged until `commit`, so that `rollBack` costs only as much as they did.
 */
export class Schedule {
  constructor(model) {
    const { tripCount, shiftCount, probeCount, words } = model;
    const nodeCount = tripCount + 2 * shiftCount;
    this.model = model;
    this.weights = WEIGHTS;
    this.shiftOf = new Int32Array(tripCount).fill(NONE);
    this.next = new Int32Array(nodeCount).map((_, node) => node + shiftCount);
    /** When the car is free after a node, with its driving and its cost up to there. */
    this.freeAt = model.at.slice();
    this.drivenTo = new Int32Array(nodeCount);
    this.costTo = new Float64Array(nodeCount);
    /** Infinity for a shift that breaks a rule. */
    this.costOf = new Float64Array(shiftCount);
    /** What a trip saves by staying in the shift that it was given in. */
    this.stayBonus = new Float64Array(tripCount);
    /** For each probe, the set of shifts that are busy then. */
    this.busyBits = new Int32Array(probeCount * words);

    this.changedTrips = new Int32Array(tripCount);
    this.changedTripCount = 0;
    this.isTripChanged = new Uint8Array(tripCount);
    this.formerShift = new Int32Array(tripCount);
    this.changedShifts = new Int32Array(shiftCount);
    this.changedShiftCount = 0;
    this.changedBits = new Int32Array(words);
    this.formerCost = new Float64Array(shiftCount);

    this.weigh(WEIGHTS, { trips: this.shiftOf.keys(), shifts: this.costOf.keys() });
  }

  /** Prices some trips and their shifts by other weights. */
  weigh(weights, { trips, shifts }) {
    this.weights = weights;
    const bonus = { proposed: weights.proposedMove, confirmed: weights.confirmedMove };
    for (const trip of trips) this.stayBonus[trip] = bonus[this.model.trips[trip].hold] ?? 0;
    for (const shift of shifts) this.update(shift);
  }

  /**
   * The cost of a shift if it went on from its node `last` to `node` and those linked after it, or
   * Infinity. This is walkDay on flat arrays: the search calls it millions of times a second.
   */
  walk(shift, last, node, record) {
    const { model, next, weights } = this;
    const { minutes, row, column, at, latest, driving, tripCount } = model;
    let freeAt = this.freeAt[last];
    let driven = this.drivenTo[last];
    let cost = this.costTo[last];
    for (; node < tripCount; last = node, node = next[node]) {
      const empty = minutes[row[last] + column[node]];
      const arrival = freeAt + empty;
      if (arrival > latest[node]) {
        if (!record) return Infinity;
        cost = Infinity;
      }
      const wanted = model.buffer * (driving[last] + empty);
      cost += empty + weights.loadedMinute * driving[node];
      cost += punctualityCost(weights, at[node] - arrival, wanted);
      if (model.givenShift[node] === shift) cost -= this.stayBonus[node];
      freeAt = Math.max(arrival, at[node]) + model.busy[node];
      driven += empty + driving[node];
      if (record) {
        this.freeAt[node] = freeAt;
        this.drivenTo[node] = driven;
        this.costTo[node] = cost;
      }
    }
    const end = tripCount + model.shiftCount + shift;
    const empty = minutes[row[last] + column[end]];
    if (freeAt + empty > latest[end] || driven + empty > model.maxDriving[shift]) return Infinity;
    return cost + empty + weights.toleratedMinute * Math.max(0, freeAt + empty - at[end]);
  }

  /** Walks a shift again, after `move` has changed it. */
  update(shift) {
    const start = this.model.tripCount + shift;
    this.costOf[shift] = this.walk(shift, start, this.next[start], true);
  }

  updateChanged() {
    for (let i = 0; i < this.changedShiftCount; i++) this.update(this.changedShifts[i]);
  }

  /** The last node of a shift that comes before a trip. */
  nodeBefore(trip, shift) {
    const { next } = this;
    let node = this.model.tripCount + shift;
    while (next[node] < trip) node = next[node];
    return node;
  }

  /** Writes a shift's trips into `route`, and returns how many they are. */
  readRoute(shift, route) {
    const { tripCount } = this.model;
    let length = 0;
    for (let node = this.next[tripCount + shift]; node < tripCount; node = this.next[node]) {
      route[length++] = node;
    }
    return length;
  }

  lateness(trip) {
    const { at, busy } = this.model;
    return this.shiftOf[trip] === NONE ? 0 : this.freeAt[trip] - busy[trip] - at[trip];
  }

  isOnTime(trip) {
    return this.shiftOf[trip] !== NONE && this.lateness(trip) <= ON_TIME_MIN;
  }

  /** What an unserved trip would add to a shift, or Infinity. */
  insertionCost(trip, shift) {
    const before = this.nodeBefore(trip, shift);
    this.next[trip] = this.next[before];
    const cost = this.walk(shift, before, trip, false);
    return cost === Infinity ? cost : cost - this.costOf[shift];
  }

  #logShift(shift) {
    if (this.changedBits[shift >> 5] & (1 << shift)) return;
    this.changedBits[shift >> 5] |= 1 << shift;
    this.changedShifts[this.changedShiftCount++] = shift;
    this.formerCost[shift] = this.costOf[shift];
  }

  #toggleBusy(trip, shift) {
    const { firstProbe, endProbe, words } = this.model;
    for (let probe = firstProbe[trip]; probe < endProbe[trip]; probe++) {
      this.busyBits[probe * words + (shift >> 5)] ^= 1 << shift;
    }
  }

  /** Puts a trip in a shift, or in NONE. Both shifts then need an `update`. */
  move(trip, to) {
    const { next } = this;
    const from = this.shiftOf[trip];
    if (from === to) return;
    if (!this.isTripChanged[trip]) {
      this.isTripChanged[trip] = 1;
      this.changedTrips[this.changedTripCount++] = trip;
      this.formerShift[trip] = from;
    }
    if (from !== NONE) {
      this.#logShift(from);
      this.#toggleBusy(trip, from);
      next[this.nodeBefore(trip, from)] = next[trip];
    }
    if (to !== NONE) {
      this.#logShift(to);
      this.#toggleBusy(trip, to);
      const before = this.nodeBefore(trip, to);
      next[trip] = next[before];
      next[before] = trip;
    }
    this.shiftOf[trip] = to;
  }

  /** How much dearer the shifts are than at the last commit. */
  addedCost() {
    let added = 0;
    for (let i = 0; i < this.changedShiftCount; i++) {
      added += this.costOf[this.changedShifts[i]] - this.formerCost[this.changedShifts[i]];
    }
    return added;
  }

  /** How much the sum of `values` over the unserved trips has grown since the last commit. */
  addedLoss(values) {
    let added = 0;
    for (let i = 0; i < this.changedTripCount; i++) {
      const trip = this.changedTrips[i];
      if (this.shiftOf[trip] === NONE) added += values[trip];
      if (this.formerShift[trip] === NONE) added -= values[trip];
    }
    return added;
  }

  commit() {
    for (let i = 0; i < this.changedTripCount; i++) this.isTripChanged[this.changedTrips[i]] = 0;
    for (let i = 0; i < this.changedShiftCount; i++)
      this.changedBits[this.changedShifts[i] >> 5] = 0;
    this.changedTripCount = this.changedShiftCount = 0;
  }

  rollBack() {
    for (let i = 0; i < this.changedTripCount; i++) {
      this.move(this.changedTrips[i], this.formerShift[this.changedTrips[i]]);
    }
    this.updateChanged();
    this.commit();
  }

  /** Puts some trips in the shifts that `shiftOf` gives them, and commits. */
  restore(trips, shiftOf) {
    for (const trip of trips) this.move(trip, shiftOf[trip]);
    this.updateChanged();
    this.commit();
  }

  /** The two sums by which plans of a part compare: `loss` first, then `cost`. */
  score({ trips, shifts }) {
    const lossOf = (trip) => (this.shiftOf[trip] === NONE ? this.model.loss[trip] : 0);
    return {
      loss: trips.reduce((sum, trip) => sum + lossOf(trip), 0),
      cost: shifts.reduce((sum, shift) => sum + this.costOf[shift], 0),
    };
  }
}
