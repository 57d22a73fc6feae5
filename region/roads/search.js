import { MinHeap } from './heap.js';
import { AWAY, TOWARD } from './layout.js';

export const UNREACHED = 0x3fffffff;
export const NO_LIMIT = UNREACHED - 1;

/** A weight is a cost and a time (under 37 hours) in one number, which adds and compares as both. */
const COST_UNIT = 2 ** 27;
export const weightOf = (cost, time) => cost * COST_UNIT + time;
export const costOf = (weight) => Math.floor(weight / COST_UNIT);
export const timeOf = (weight) => weight - costOf(weight) * COST_UNIT;

const NO_TRANSIT_NODES = new Int16Array(0);

// What is known of a vertex in this query. `step` is (arc << 1 | driven away from its owner), or
// ~i at the i-th target; `next` is the slot that the step leads to.
const COST = 0;
const TIME = 1;
const STEP = 2;
const NEXT = 3;
const VERTEX = 4;
const CLIMBED = 5;
const SLOT_SIZE = 6;

/**
 * Finds the cheapest ways to one destination. `aimAt` sweeps up the hierarchy from it and searches
 * the core. Each origin then climbs, remembering every vertex that it passes, so that drivers in
 * the same valley share nearly all the work. Neither sweep needs a priority queue.
 */
export class HierarchySearch {
  #heap = new MinHeap();
  #used = 0;
  #sweepLength = 0;
  #limit = UNREACHED;
  #direction = TOWARD;
  /** The vertices at which a sweep stops have a number here. */
  #transit = NO_TRANSIT_NODES;

  constructor({ coreCount, firstArc, arcs, halves, arcLabels }) {
    Object.assign(this, { coreCount, firstArc, arcs, halves, arcLabels });
    const vertexCount = firstArc.length - 1;
    // A query touches few vertices, so their state is packed into slots. Slot 0 means none.
    this.slotOf = new Int32Array(vertexCount);
    this.slots = new Int32Array((vertexCount + 1) * SLOT_SIZE);
    this.sweep = new Int32Array(vertexCount);
    this.moves = new Int32Array(vertexCount);
    this.moveCount = 0;
    this.closed = new Uint8Array(0);
  }

  #open(vertex) {
    const slot = (this.#used += SLOT_SIZE);
    this.slotOf[vertex] = slot;
    this.slots[slot + COST] = UNREACHED;
    this.slots[slot + VERTEX] = vertex;
    this.slots[slot + CLIMBED] = vertex < this.coreCount ? 1 : 0;
    return slot;
  }

  #reset() {
    const { slots, slotOf } = this;
    for (let slot = SLOT_SIZE; slot <= this.#used; slot += SLOT_SIZE)
      slotOf[slots[slot + VERTEX]] = 0;
    this.#used = this.#sweepLength = this.#heap.size = 0;
    if (this.#transit !== NO_TRANSIT_NODES) return;
    for (let vertex = 0; vertex < this.coreCount; vertex++) this.#open(vertex);
  }

  #isTransit(vertex) {
    return vertex < this.#transit.length && this.#transit[vertex] >= 0;
  }

  /** Lists the vertices below the core that the sweep reaches from `vertex`, highest first. */
  #collect(vertex) {
    const { arcs, firstArc, slotOf } = this;
    const slot = this.#open(vertex);
    if (this.#isTransit(vertex)) return;
    for (let at = 3 * firstArc[vertex], end = 3 * firstArc[vertex + 1]; at < end; at += 3) {
      if ((arcs[at] & this.#direction) === 0 || arcs[at + 1] > this.#limit) continue;
      if (slotOf[arcs[at] >> 2] === 0) this.#collect(arcs[at] >> 2);
    }
    this.sweep[this.#sweepLength++] = slot;
  }

  /** Passes a vertex's cost along its open arcs: backwards, when sweeping from a destination. */
  #relax(slot, heap) {
    const { arcs, arcLabels, closed, firstArc, slotOf, slots } = this;
    const vertex = slots[slot + VERTEX];
    const cost = slots[slot + COST];
    const limit = this.#limit;
    const direction = this.#direction;
    if (cost > limit) return;
    for (let arc = firstArc[vertex], end = firstArc[vertex + 1]; arc < end; arc++) {
      const word = arcs[3 * arc];
      const otherCost = cost + arcs[3 * arc + 1];
      if ((word & direction) === 0 || otherCost > limit) continue;
      const other = slotOf[word >> 2];
      if (otherCost >= slots[other + COST] || closed[arcLabels[arc]]) continue;
      slots[other + COST] = otherCost;
      slots[other + TIME] = slots[slot + TIME] + arcs[3 * arc + 2];
      slots[other + STEP] = arc << 1;
      slots[other + NEXT] = slot;
      if (heap !== null) heap.push(otherCost, other);
    }
  }

  #sweepUp(seeds, closed, limit, direction, transit) {
    const { slots, slotOf } = this;
    this.closed = closed;
    this.#limit = limit;
    this.#direction = direction;
    this.#transit = transit;
    this.#reset();
    seeds.forEach(({ vertex, cost, time }, i) => {
      if (slotOf[vertex] === 0) this.#collect(vertex);
      const slot = slotOf[vertex];
      if (cost >= slots[slot + COST]) return;
      slots[slot + COST] = cost;
      slots[slot + TIME] = time;
      slots[slot + STEP] = ~i;
    });
    for (let i = this.#sweepLength - 1; i >= 0; i--) this.#relax(this.sweep[i], null);
  }

  /**
   * `targets` are `{ vertex, cost, time }`; `closed[label]` is 1 for arcs that may not be used.
   * Costs up to `limit` come out exact. Dearer ways may be missed, which makes a search near by quick.
   */
  aimAt(targets, closed, limit) {
    const { slots, slotOf } = this;
    const heap = this.#heap;
    this.#sweepUp(targets, closed, limit, TOWARD, NO_TRANSIT_NODES);
    for (let vertex = 0; vertex < this.coreCount; vertex++) {
      const cost = slots[slotOf[vertex] + COST];
      if (cost < UNREACHED) heap.push(cost, slotOf[vertex]);
    }
    while (heap.size > 0) {
      const cost = heap.minKey;
      const slot = heap.pop();
      if (cost === slots[slot + COST]) this.#relax(slot, heap);
    }
  }

  /**
   * Sweeps up from an origin (AWAY) or a destination (TOWARD) as far as the transit nodes. Returns
   * those reached, as `access`, nearest first, and the `vertices` on the way with their `weights`.
   */
  climbTo(transit, seeds, closed, direction) {
    const { slots } = this;
    this.#sweepUp(seeds, closed, NO_LIMIT, direction, transit);
    const found = { vertices: [], weights: [], access: [] };
    for (let slot = SLOT_SIZE; slot <= this.#used; slot += SLOT_SIZE) {
      if (slots[slot + COST] === UNREACHED) continue;
      const vertex = slots[slot + VERTEX];
      const weight = weightOf(slots[slot + COST], slots[slot + TIME]);
      if (this.#isTransit(vertex)) {
        found.access.push({ node: transit[vertex], weight });
      } else {
        found.vertices.push(vertex);
        found.weights.push(weight);
      }
    }
    found.access.sort((a, b) => (a.weight < b.weight ? -1 : 1));
    return found;
  }

  #climb(vertex) {
    const { arcs, arcLabels, closed, firstArc, slotOf, slots } = this;
    const slot = slotOf[vertex] || this.#open(vertex);
    if (slots[slot + CLIMBED]) return slot;
    slots[slot + CLIMBED] = 1;
    for (let arc = firstArc[vertex], end = firstArc[vertex + 1]; arc < end; arc++) {
      const word = arcs[3 * arc];
      if ((word & AWAY) === 0 || arcs[3 * arc + 1] > this.#limit) continue;
      let other = slotOf[word >> 2];
      if (other === 0 || slots[other + CLIMBED] === 0) other = this.#climb(word >> 2);
      const cost = slots[other + COST] + arcs[3 * arc + 1];
      if (cost >= slots[slot + COST] || closed[arcLabels[arc]]) continue;
      slots[slot + COST] = cost;
      slots[slot + TIME] = slots[other + TIME] + arcs[3 * arc + 2];
      slots[slot + STEP] = (arc << 1) | 1;
      slots[slot + NEXT] = other;
    }
    return slot;
  }

  /** The cost from a vertex to the destination, or UNREACHED. */
  costFrom(vertex) {
    return this.slots[this.#climb(vertex) + COST];
  }

  timeFrom(vertex) {
    return this.slots[this.#climb(vertex) + TIME];
  }

  #unpack(arc, away) {
    const { halves } = this;
    // The second half of a shortcut is always driven away from its owner, the middle vertex.
    for (; halves[2 * arc] >= 0; away = 1) {
      this.#unpack(halves[2 * arc + 1 - away], 0);
      arc = halves[2 * arc + away];
    }
    this.moves[this.moveCount++] = ~halves[2 * arc] ^ (1 - away);
  }

  /** The moves from a vertex that reaches the destination (valid until the next call), and which target. */
  pathFrom(vertex) {
    const { slots } = this;
    let slot = this.#climb(vertex);
    this.moveCount = 0;
    for (; slots[slot + STEP] >= 0; slot = slots[slot + NEXT]) {
      this.#unpack(slots[slot + STEP] >> 1, slots[slot + STEP] & 1);
    }
    return { moves: this.moves.subarray(0, this.moveCount), target: ~slots[slot + STEP] };
  }
}
