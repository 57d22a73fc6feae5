import { ENTRY } from './arcLists.js';
import { MinHeap } from './heap.js';

/** Looks for ways round a vertex that make a shortcut through it needless. */
export class WitnessSearch {
  #out;
  #heap = new MinHeap();
  #round = 0;
  // For each vertex: the round in which it was reached, its cost, and the round it was a target in.
  #state;

  constructor(out, vertexCount) {
    this.#out = out;
    this.#state = new Int32Array(3 * vertexCount);
  }

  /** The cost that the last run found to a vertex. */
  costTo(vertex) {
    return this.#state[3 * vertex] === this.#round ? this.#state[3 * vertex + 1] : Infinity;
  }

  /**
   * Searches from `source`, whose arc to `avoided` costs `firstCost`, for the vertices after
   * `avoided`. A witness must be open whenever the shortcut is, so it has no label but `label`.
   */
  run(source, avoided, firstCost, label, maxSettled) {
    const { entries, starts, ends } = this.#out;
    const state = this.#state;
    const heap = this.#heap;
    const round = ++this.#round;
    let targets = 0;
    let maxCost = 0;
    for (let at = starts[avoided]; at < ends[avoided]; at += ENTRY.size) {
      if (entries[at] === source) continue;
      state[3 * entries[at] + 2] = round;
      maxCost = Math.max(maxCost, firstCost + entries[at + ENTRY.cost]);
      targets++;
    }
    state[3 * source] = round;
    state[3 * source + 1] = 0;
    heap.size = 0;
    heap.push(0, source);

    for (let settled = 0; targets > 0 && heap.size > 0 && settled < maxSettled;) {
      const cost = heap.minKey;
      const vertex = heap.pop();
      if (cost > state[3 * vertex + 1]) continue;
      settled++;
      if (state[3 * vertex + 2] === round) targets--;
      for (let at = starts[vertex], end = ends[vertex]; at < end; at += ENTRY.size) {
        const next = entries[at];
        const nextCost = cost + entries[at + ENTRY.cost];
        if (nextCost > maxCost || next === avoided) continue;
        if (entries[at + ENTRY.label] !== 0 && entries[at + ENTRY.label] !== label) continue;
        if (state[3 * next] === round && state[3 * next + 1] <= nextCost) continue;
        state[3 * next] = round;
        state[3 * next + 1] = nextCost;
        heap.push(nextCost, next);
      }
    }
  }
}
