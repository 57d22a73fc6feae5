import { bisectLeft, bisectRight } from 'd3-array';
import { inDayOrder, isFirm, suits, walkDay } from '#rules/day.js';
import { SNOW_BUFFER } from './costs.js';

export const NONE = -1;

/** Longer than any shift, and small enough for sums to stay 32-bit integers. */
const NO_ROAD = 1_000_000;
const MINUTES_BETWEEN_PROBES = 30;

const wholeMinutes = (minutes) => Math.min(Math.ceil(minutes), NO_ROAD);
const isPinned = ({ shift, hold }) => shift != null && (hold === 'pinned' || hold === 'underWay');

/**
 * A problem in flat arrays. Its nodes are the trips, numbered in the order of a day so that every
 * route is an ascending list, then each shift's start, then each shift's end.
 */
export class Model {
  constructor({ shifts, trips: givenTrips, minutes, buffer = SNOW_BUFFER }) {
    const placeCount = Math.sqrt(minutes.length);
    this.minutes = new Int32Array(minutes.length).map((_, i) => wholeMinutes(minutes[i]));
    const travel = (from, to) => this.minutes[from * placeCount + to];
    const trips = givenTrips
      .map((trip, index) => ({
        ...trip,
        index,
        promised: trip.promised ?? trip.shift != null,
        busy: wholeMinutes(trip.busy),
        driving: wholeMinutes(trip.driving ?? travel(trip.from, trip.to)),
      }))
      .sort(inDayOrder);
    this.trips = trips;
    this.tripCount = trips.length;
    this.shiftCount = shifts.length;
    this.buffer = buffer;

    const nodes = [
      ...trips,
      ...shifts.map(({ start, base, from }) => ({ to: start ?? base, at: from })),
      ...shifts.map(({ base, to, maxOvertime }) => ({ from: base, at: to, maxLate: maxOvertime })),
    ];
    /** The drive from node a to node b is `minutes[row[a] + column[b]]`. */
    this.row = Int32Array.from(nodes, ({ to = 0 }) => to * placeCount);
    this.column = Int32Array.from(nodes, ({ from = 0 }) => from);
    this.at = Int32Array.from(nodes, ({ at }) => at);
    this.latest = Int32Array.from(nodes, ({ at, maxLate }) => at + wholeMinutes(maxLate ?? 0));
    this.busy = Int32Array.from(nodes, ({ busy = 0 }) => busy);
    this.driving = Int32Array.from(nodes, ({ driving = 0 }) => driving);
    this.maxDriving = Int32Array.from(shifts, ({ maxDriving }) =>
      Math.min(maxDriving, NO_ROAD - 1),
    );
    this.givenShift = Int32Array.from(trips, ({ shift }) => shift ?? NONE);
    this.pinned = Uint8Array.from(trips, isPinned);
    this.promised = Uint8Array.from(trips, ({ promised }) => promised);
    this.loss = lossesOf(trips);
    this.firmShifts = new Set(trips.filter(isFirm).map(({ shift }) => shift));
    this.allowsLateness = nodes.some(({ maxLate }) => maxLate > 0);

    this.#allowForPinned(shifts, travel);
    this.#findCandidates(shifts);
    this.#placeProbes();
  }

  /** What its pinned trips already break is allowed to a shift, and no more. */
  #allowForPinned(shifts, travel) {
    const { trips, latest, maxDriving } = this;
    const pinnedTo = shifts.map(() => []);
    trips.forEach((trip, node) => this.pinned[node] && pinnedTo[trip.shift].push(node));
    pinnedTo.forEach((nodes, shift) => {
      const pinned = nodes.map((node) => trips[node]);
      const { legs, home, driving } = walkDay(shifts[shift], pinned, travel);
      const end = this.tripCount + this.shiftCount + shift;
      nodes.forEach((node, i) => (latest[node] = Math.max(latest[node], legs[i].arriveAt)));
      latest[end] = Math.max(latest[end], home.arriveAt);
      maxDriving[shift] = Math.max(maxDriving[shift], driving);
    });
  }

  /** The shifts that could serve each trip if they had no other, as lists and as bit sets. */
  #findCandidates(shifts) {
    const { minutes, row, column, at, latest, busy, tripCount, shiftCount } = this;
    this.words = Math.ceil(shiftCount / 32);
    this.candidateBits = new Int32Array(tripCount * this.words);
    this.candidates = this.trips.map((trip, node) => {
      const found = [];
      for (let shift = 0; shift < shiftCount; shift++) {
        const start = tripCount + shift;
        const end = start + shiftCount;
        const arrival = at[start] + minutes[row[start] + column[node]];
        const back = Math.max(arrival, at[node]) + busy[node] + minutes[row[node] + column[end]];
        const isGiven = shift === this.givenShift[node];
        const fits =
          isGiven || (arrival <= latest[node] && back <= latest[end] && suits(shifts[shift], trip));
        if (this.pinned[node] ? !isGiven : !fits || trip.excluded?.includes(shift)) continue;
        found.push(shift);
        this.candidateBits[node * this.words + (shift >> 5)] |= 1 << shift;
      }
      return found;
    });
  }

  /**
   * Probes are some of the pickup times. A trip surely keeps its car from `firstProbe` up to but
   * not including `endProbe`, so two trips that share a probe never share a shift.
   */
  #placeProbes() {
    const { at, latest, busy, trips } = this;
    const probes = [];
    for (const time of at.slice(0, this.tripCount).sort()) {
      if (probes.length === 0 || time >= probes.at(-1) + MINUTES_BETWEEN_PROBES) probes.push(time);
    }
    this.probeCount = probes.length;
    this.firstProbe = Int32Array.from(trips, (_, trip) => bisectLeft(probes, latest[trip]));
    this.endProbe = Int32Array.from(trips, (_, trip) => bisectLeft(probes, at[trip] + busy[trip]));
  }

  isCandidate(trip, shift) {
    return (this.candidateBits[trip * this.words + (shift >> 5)] & (1 << shift)) !== 0;
  }

  /** Groups of `{ trips, shifts }` that can be planned apart, such as the Sedans and the Vans. */
  independentParts() {
    const partOf = Array.from({ length: this.shiftCount }, (_, shift) => shift);
    const root = (shift) =>
      partOf[shift] === shift ? shift : (partOf[shift] = root(partOf[shift]));
    for (const shifts of this.candidates) {
      for (const shift of shifts) partOf[root(shift)] = root(shifts[0]);
    }
    const parts = partOf.map(() => ({ trips: [], shifts: [] }));
    parts.forEach((_, shift) => parts[root(shift)].shifts.push(shift));
    this.candidates.forEach((shifts, trip) => {
      if (shifts.length > 0 && !this.pinned[trip]) parts[root(shifts[0])].trips.push(trip);
    });
    return parts.filter(({ trips }) => trips.length > 0);
  }
}

/**
 * What leaving each trip out costs. Sums of these compare plans by promised trips lost, then trips
 * lost, then whether those were confirmed, then how early they were booked.
 */
function lossesOf(trips) {
  const size = trips.length + 1;
  const bookings = Float64Array.from(trips, ({ booked }) => booked ?? 0).sort();
  return Float64Array.from(trips, ({ hold, booked, promised }) => {
    const laterBookings = trips.length - bisectRight(bookings, booked ?? 0);
    const standing = (hold === 'confirmed' ? size : 0) + laterBookings;
    return 2 * size * size * (promised ? size : 1) + standing;
  });
}
