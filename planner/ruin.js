import { NONE } from './model.js';

const NEIGHBOURS = 60;
/** Neighbours are looked for among this many trips before and after, which keeps the work linear. */
const NEIGHBOUR_WINDOW = 200;
const MAX_STRINGS = 4;
const MAX_STRING_LENGTH = 3;
/** How often each choice is made. */
const RATE = {
  troubledSeed: 0.3,
  skippedNeighbour: 0.5,
  unrelatedString: 0.2,
  sendBack: 0.3,
  ejectOnly: 0.25,
  stringsOnly: 0.5,
};

/** The ways to take a few related trips out of a schedule. */
export class Ruin {
  constructor(schedule, random) {
    this.schedule = schedule;
    this.model = schedule.model;
    this.random = random;
    this.route = new Int32Array(this.model.tripCount);
    this.neighbours = this.model.trips.map(() => null);
  }

  #below(count) {
    return (this.random() * count) | 0;
  }

  /** The trips most like one in place and time, nearest first. */
  #findNeighbours(trip, trips) {
    const { minutes, row, column, at, busy, trips: given } = this.model;
    const placeCount = Math.sqrt(minutes.length);
    const index = trips.indexOf(trip);
    const near = trips.slice(Math.max(0, index - NEIGHBOUR_WINDOW), index + NEIGHBOUR_WINDOW);
    const distanceTo = (other) =>
      minutes[column[trip] * placeCount + column[other]] +
      minutes[row[trip] + row[other] / placeCount] +
      1 *
        (Math.abs(at[trip] - at[other]) +
          Math.abs(at[trip] + busy[trip] - at[other] - busy[other]));
    // A distance and its trip share one number, since typed arrays sort far faster.
    const keys = new Float64Array(near.map((other) => distanceTo(other) * given.length + other));
    return new Int32Array(
      keys
        .sort()
        .subarray(0, NEIGHBOURS)
        .map((key) => key % given.length),
    );
  }

  /** Takes a run of trips out of a shift, at about the time of `trip`. */
  #removeString(shift, trip) {
    const { schedule, route } = this;
    const count = schedule.readRoute(shift, route);
    if (count === 0) return;
    let position = 0;
    while (position < count - 1 && route[position] < trip) position++;
    if (position > 0 && route[position] > trip) position -= this.#below(2);
    const length = 1 + this.#below(Math.min(count, MAX_STRING_LENGTH));
    const first = Math.max(0, Math.min(position - this.#below(length), count - length));
    for (let i = first; i < first + length; i++) {
      if (!this.model.pinned[route[i]]) schedule.move(route[i], NONE);
    }
  }

  /** Takes strings out of a few shifts that serve trips like `seed`. */
  #removeStrings(seed, trips) {
    const { schedule } = this;
    const neighbours = (this.neighbours[seed] ??= this.#findNeighbours(seed, trips));
    const strings = 1 + this.#below(MAX_STRINGS);
    for (let i = 0; i < neighbours.length && schedule.changedShiftCount < strings; i++) {
      const shift = schedule.shiftOf[neighbours[i]];
      if (shift === NONE || schedule.changedBits[shift >> 5] & (1 << shift)) continue;
      if (i === 0 || this.random() >= RATE.skippedNeighbour)
        this.#removeString(shift, neighbours[i]);
    }
    if (this.random() < RATE.unrelatedString) {
      const shifts = this.model.candidates[seed];
      this.#removeString(shifts[this.#below(shifts.length)], seed);
    }
    schedule.updateChanged();
  }

  /** Puts a trip in a shift, and ejects those in its way. It is left out if pinned ones are. */
  #force(trip, shift) {
    const { schedule, route } = this;
    const { minutes, row, column, at, latest, busy, pinned } = this.model;
    const from = schedule.shiftOf[trip];
    schedule.move(trip, shift);
    if (from !== NONE) schedule.update(from);
    const count = schedule.readRoute(shift, route);
    let kept = 0;
    for (let i = 0; i < count; i++) {
      const other = route[i];
      if (other === trip || pinned[other]) continue;
      const first = Math.min(trip, other);
      const second = Math.max(trip, other);
      const arrival = at[first] + busy[first] + minutes[row[first] + column[second]];
      if (arrival > latest[second]) schedule.move(other, NONE);
      else route[kept++] = other;
    }
    schedule.update(shift);
    while (schedule.costOf[shift] === Infinity && kept >= 0) {
      const i = this.#below(kept);
      schedule.move(kept > 0 ? route[i] : trip, NONE);
      route[i] = route[Math.max(0, --kept)];
      schedule.update(shift);
    }
  }

  /** Sends a moved trip back to its given shift, and likewise those that took its place. */
  #sendBack(trip) {
    const { schedule, model } = this;
    const home = model.givenShift[trip];
    schedule.move(trip, home !== NONE && model.isCandidate(trip, home) ? home : NONE);
    if (schedule.shiftOf[trip] === NONE) return;
    const route = [];
    schedule.readRoute(home, route);
    for (const other of route) {
      if (schedule.shiftOf[other] === home && model.givenShift[other] !== home)
        this.#sendBack(other);
    }
    this.#force(trip, home);
  }

  /** Ruins the schedule round one of `trips`, often one of the `troubled`: those late or unserved. */
  apply(trips, troubled) {
    const { schedule, model, random } = this;
    const seeds = troubled.length > 0 && random() < RATE.troubledSeed ? troubled : trips;
    const seed = seeds[this.#below(seeds.length)];
    const home = model.givenShift[seed];
    if (home !== NONE && home !== schedule.shiftOf[seed] && random() < RATE.sendBack) {
      this.#sendBack(seed);
      schedule.updateChanged();
      return;
    }
    const kind = random();
    if (kind >= RATE.ejectOnly) this.#removeStrings(seed, trips);
    if (kind < 1 - RATE.stringsOnly) {
      const shifts = model.candidates[seed];
      this.#force(seed, shifts[this.#below(shifts.length)]);
    }
  }
}
