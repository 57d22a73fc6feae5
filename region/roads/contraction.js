import { Growable } from '../osm/growable.js';
import { ArcLists, ENTRY } from './arcLists.js';
import { MinHeap } from './heap.js';
import { WitnessSearch } from './witness.js';

const SETTLED_TO_ESTIMATE = 30;
const SETTLED_TO_CONTRACT = 400;
const NOT_QUEUED = -1;

/**
 * Builds a contraction hierarchy that stays exact under any set of closures.
 *
 * Every arc has a label, which is 0 or names the closable stretches that hold it. A vertex waits
 * while its arcs have different labels, so a shortcut has one label too, and a closure is a filter
 * on arcs. The vertices that wait to the end are the core, which queries search plainly.
 */
export class Contraction {
  /** An arc is a move (`first` is ~move), or a shortcut for the arcs `first` and `second`. */
  arcs = {
    time: new Growable(Int32Array),
    first: new Growable(Int32Array),
    second: new Growable(Int32Array),
    hops: new Growable(Int32Array),
  };

  constructor(vertexCount) {
    this.vertexCount = vertexCount;
    this.out = new ArcLists(vertexCount);
    this.in = new ArcLists(vertexCount);
    this.witness = new WitnessSearch(this.out, vertexCount);
    this.levels = new Int32Array(vertexCount);
  }

  addMove(tail, head, { move, cost, time, label }) {
    if (tail !== head) this.#addArc(tail, head, cost, label, time, ~move, 0, 1);
  }

  #addArc(tail, head, cost, label, time, first, second, hops) {
    const rival = this.out.find(tail, head, label);
    if (rival >= 0 && this.out.entries[rival + ENTRY.cost] <= cost) return;
    const { arcs } = this;
    this.out.put(tail, head, cost, label, arcs.time.length);
    this.in.put(head, tail, cost, label, arcs.time.length);
    arcs.time.push(time);
    arcs.first.push(first);
    arcs.second.push(second);
    arcs.hops.push(hops);
  }

  /** Calls `visit(inAt, outAt)` for each pair of arcs through a vertex that needs a shortcut. */
  #forEachShortcut(vertex, maxSettled, visit) {
    const { in: into, out, witness } = this;
    for (let inAt = into.starts[vertex]; inAt < into.ends[vertex]; inAt += ENTRY.size) {
      const tail = into.entries[inAt];
      const firstCost = into.entries[inAt + ENTRY.cost];
      witness.run(tail, vertex, firstCost, into.entries[inAt + ENTRY.label], maxSettled);
      for (let outAt = out.starts[vertex]; outAt < out.ends[vertex]; outAt += ENTRY.size) {
        const cost = firstCost + out.entries[outAt + ENTRY.cost];
        if (cost < witness.costTo(out.entries[outAt])) visit(inAt, outAt);
      }
    }
  }

  /** How late a vertex should go: low when it is near the bottom and its shortcuts are few and short. */
  #priority(vertex) {
    const hops = this.arcs.hops.values;
    let label = -1;
    let removed = 0;
    let removedHops = 0;
    for (let side = 0; side < 2; side++) {
      const { entries, starts, ends } = side === 0 ? this.in : this.out;
      for (let at = starts[vertex]; at < ends[vertex]; at += ENTRY.size) {
        if (removed++ > 0 && entries[at + ENTRY.label] !== label) return NOT_QUEUED;
        label = entries[at + ENTRY.label];
        removedHops += hops[entries[at + ENTRY.arc]];
      }
    }
    if (removed === 0) return 0;
    let added = 0;
    let addedHops = 0;
    this.#forEachShortcut(vertex, SETTLED_TO_ESTIMATE, (inAt, outAt) => {
      added++;
      addedHops +=
        hops[this.in.entries[inAt + ENTRY.arc]] + hops[this.out.entries[outAt + ENTRY.arc]];
    });
    return Math.round(
      1000 * (this.levels[vertex] / 2 + (2 * added) / removed + addedHops / removedHops),
    );
  }

  /** Takes a vertex out of the graph and returns its neighbours. Its own lists stay as they are. */
  #contract(vertex) {
    const { in: into, out } = this;
    const { time, hops } = this.arcs;
    this.#forEachShortcut(vertex, SETTLED_TO_CONTRACT, (inAt, outAt) => {
      const first = into.entries[inAt + ENTRY.arc];
      const second = out.entries[outAt + ENTRY.arc];
      this.#addArc(
        into.entries[inAt],
        out.entries[outAt],
        into.entries[inAt + ENTRY.cost] + out.entries[outAt + ENTRY.cost],
        into.entries[inAt + ENTRY.label],
        time.values[first] + time.values[second],
        first,
        second,
        hops.values[first] + hops.values[second],
      );
    });
    const neighbours = [];
    for (let side = 0; side < 2; side++) {
      const { entries, starts, ends } = side === 0 ? into : out;
      for (let at = starts[vertex]; at < ends[vertex]; at += ENTRY.size) {
        (side === 0 ? out : into).remove(entries[at], vertex, entries[at + ENTRY.label]);
        if (!neighbours.includes(entries[at])) neighbours.push(entries[at]);
      }
    }
    return neighbours;
  }

  /** Contracts all that can be. Returns `{ order, coreCount }`: the vertices, lowest first. */
  run(onProgress) {
    const { vertexCount, levels } = this;
    const queue = new MinHeap();
    const priorities = new Int32Array(vertexCount);
    const contracted = new Uint8Array(vertexCount);
    const order = new Int32Array(vertexCount);
    const requeue = (vertex) => {
      priorities[vertex] = this.#priority(vertex);
      if (priorities[vertex] !== NOT_QUEUED) queue.push(priorities[vertex], vertex);
    };
    for (let vertex = 0; vertex < vertexCount; vertex++) requeue(vertex);

    let count = 0;
    while (queue.size > 0) {
      const priority = queue.minKey;
      const vertex = queue.pop();
      if (contracted[vertex] || priorities[vertex] !== priority) continue;
      contracted[vertex] = 1;
      order[count++] = vertex;
      for (const neighbour of this.#contract(vertex)) {
        levels[neighbour] = Math.max(levels[neighbour], levels[vertex] + 1);
        requeue(neighbour);
      }
      // The last vertices are the slow ones.
      if (count % 4096 === 0) onProgress?.((count / vertexCount) ** 2);
    }
    const coreCount = vertexCount - count;
    for (let vertex = 0; vertex < vertexCount; vertex++) {
      if (!contracted[vertex]) order[count++] = vertex;
    }
    return { order, coreCount };
  }
}
