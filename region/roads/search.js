import { MinHeap } from './heap.js';
import { AWAY, TOWARD } from './layout.js';

export const UNREACHED = 0x3fffffff;
export const NO_LIMIT = UNREACHED - 1;

/** An entry of a hub label: a vertex, then its cost and time from or to the label's place. */
export const HUB = Object.freeze({ size: 3, cost: 1, time: 2 });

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
    for (let vertex = 0; vertex < this.coreCount; vertex++) this.#open(vertex);
  }

  /** Lists the vertices below the core that the sweep reaches from `vertex`, highest first. */
  #collect(vertex) {
    const { arcs, firstArc, slotOf } = this;
    const slot = this.#open(vertex);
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

  #sweepUp(seeds, closed, limit, direction) {
    const { slots, slotOf } = this;
    this.closed = closed;
    this.#limit = limit;
    this.#direction = direction;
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
    this.#sweepUp(targets, closed, limit, TOWARD);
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

  /** Whether a higher vertex leads down to this one more cheaply than the sweep from an origin came. */
  #isStalled(slot) {
    const { arcs, arcLabels, closed, firstArc, slotOf, slots } = this;
    const vertex = slots[slot + VERTEX];
    for (let arc = firstArc[vertex], end = firstArc[vertex + 1]; arc < end; arc++) {
      const other = slotOf[arcs[3 * arc] >> 2];
      if (other === 0 || slots[other + COST] + arcs[3 * arc + 1] >= slots[slot + COST]) continue;
      if (arcs[3 * arc] & TOWARD && !closed[arcLabels[arc]]) return true;
    }
    return false;
  }

  /**
   * The hub label of an origin (AWAY) or a destination (TOWARD). An origin's is read once for each
   * pair, so it is pruned and stops at the core. A destination's covers the whole core.
   */
  hubsOf(seeds, closed, direction) {
    const { slots, sweep } = this;
    if (direction === TOWARD) this.aimAt(seeds, closed, NO_LIMIT);
    else this.#sweepUp(seeds, closed, NO_LIMIT, AWAY);
    let count = 0;
    for (let slot = SLOT_SIZE; slot <= this.#used; slot += SLOT_SIZE) {
      if (slots[slot + COST] === UNREACHED) continue;
      if (direction === TOWARD || !this.#isStalled(slot)) sweep[count++] = slot;
    }
    const hubs = new Int32Array(count * HUB.size);
    for (let i = 0; i < count; i++) {
      hubs[i * HUB.size] = slots[sweep[i] + VERTEX];
      hubs[i * HUB.size + HUB.cost] = slots[sweep[i] + COST];
      hubs[i * HUB.size + HUB.time] = slots[sweep[i] + TIME];
    }
    return hubs;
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
