import { bisectLeft } from 'd3-array';

/** A day whose driving limit bites can have very many routes: the best so far then has to do. */
const MAX_VISITS = 300;

/** Finds the route that earns one shift most: the values of its trips, less its empty minutes. */
export class Pricing {
  /** `trips` are those that the shift may serve, in ascending order. */
  constructor(model, shift, trips) {
    const { minutes, row, column, at, busy, tripCount, shiftCount } = model;
    const [start, end] = [tripCount + shift, tripCount + shiftCount + shift];
    const homeFrom = (node) => minutes[row[node] + column[end]];
    const nodes = [
      start,
      ...trips.filter((trip) => at[trip] + busy[trip] + homeFrom(trip) <= at[end]),
    ];
    const each = (valueOf) => new Int32Array(nodes.map(valueOf));
    this.shift = shift;
    this.minutes = minutes;
    this.maxDriving = model.maxDriving[shift];
    this.nodes = new Int32Array(nodes);
    this.row = each((node) => row[node]);
    this.column = each((node) => column[node]);
    this.at = each((node) => at[node]);
    this.freeAt = each((node) => at[node] + busy[node]);
    this.driving = each((node) => model.driving[node]);
    this.home = each(homeFrom);
    this.firstAfter = each((_, i) => bisectLeft(this.at, this.freeAt[i], i + 1));
    /** The most that can be earned from each trip on, driving limit aside, and from any later one. */
    this.bound = new Int32Array(nodes.length);
    this.laterBound = new Int32Array(nodes.length + 1).fill(-(2 ** 30));
    this.path = new Int32Array(nodes.length);
    this.route = new Int32Array(nodes.length);
    this.routeLength = 0;
    this.driven = this.home[0];
    this.profit = 0;
    this.visits = 0;
  }

  #computeBounds(values) {
    const { minutes, nodes, column, at, bound, laterBound } = this;
    for (let i = nodes.length - 1; i > 0; i--) {
      const row = this.row[i];
      const freeAt = this.freeAt[i];
      let best = 0 - this.home[i];
      for (let j = this.firstAfter[i]; laterBound[j] > best; j++) {
        const empty = minutes[row + column[j]];
        if (bound[j] - empty > best && freeAt + empty <= at[j]) best = bound[j] - empty;
      }
      bound[i] = best + values[nodes[i]];
      laterBound[i] = Math.max(bound[i], laterBound[i + 1]);
    }
  }

  #branch(values, i, earned, driven, depth) {
    const { minutes, nodes, column, at, bound, laterBound, home } = this;
    if (earned - home[i] > this.profit) {
      this.profit = earned - home[i];
      this.driven = driven + home[i];
      this.routeLength = depth;
      for (let k = 0; k < depth; k++) this.route[k] = this.path[k];
    }
    const row = this.row[i];
    for (let j = this.firstAfter[i]; earned + laterBound[j] > this.profit; j++) {
      const empty = minutes[row + column[j]];
      if (earned + bound[j] - empty <= this.profit || this.freeAt[i] + empty > at[j]) continue;
      const drivenAfter = driven + empty + this.driving[j];
      if (drivenAfter + home[j] > this.maxDriving) continue;
      if (++this.visits > MAX_VISITS) return;
      this.path[depth] = j;
      this.#branch(values, j, earned + values[nodes[j]] - empty, drivenAfter, depth + 1);
    }
  }

  /** Replaces the route, if another earns more. */
  improve(values) {
    let last = 0;
    let profit = 0;
    for (let k = 0; k < this.routeLength; last = this.route[k++]) {
      profit += values[this.trip(k)] - this.minutes[this.row[last] + this.column[this.route[k]]];
    }
    this.profit = profit - this.home[last];
    this.visits = 0;
    this.#computeBounds(values);
    this.#branch(values, 0, 0, 0, 0);
  }

  trip(position) {
    return this.nodes[this.route[position]];
  }
}
