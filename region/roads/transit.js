// Transit nodes: the thousand or so vertices at the top of the hierarchy, through which every long way
// passes. A place reaches them by a handful of access nodes, and the ways between them are tabled.
import { NO_LIMIT, UNREACHED, weightOf } from './search.js';

/** More make each place quicker to prepare, but their own table grows with the square. */
const MAX_BELOW_CORE = 900;
const SAMPLES = 200;

/**
 * The core, and the vertices that most of a sample of climbs reach. Whatever reaches a vertex
 * reaches those above it, so a climb never leaves the set. `numberOf[vertex]` is -1 outside it.
 */
export function chooseTransitNodes({ firstArc, arcs, coreCount }) {
  const visits = new Map();
  for (let sample = 0; sample < SAMPLES; sample++) {
    const reached = new Set([Math.floor(((firstArc.length - 1) * sample) / SAMPLES)]);
    for (const vertex of reached) {
      if (vertex < coreCount) continue;
      visits.set(vertex, (visits.get(vertex) ?? 0) + 1);
      for (let arc = firstArc[vertex]; arc < firstArc[vertex + 1]; arc++)
        reached.add(arcs[3 * arc] >> 2);
    }
  }
  const tooFew =
    Int32Array.from(visits.values())
      .sort()
      .at(-1 - MAX_BELOW_CORE) ?? 0;
  const vertices = [
    ...Array(coreCount).keys(),
    ...[...visits.keys()].filter((vertex) => visits.get(vertex) > Math.max(tooFew, 2)),
  ];
  const numberOf = new Int16Array(Math.max(-1, ...vertices) + 1).fill(-1);
  vertices.forEach((vertex, number) => (numberOf[vertex] = number));
  return { vertices, numberOf };
}

/** The weights between transit nodes under one set of closures, each column found at first need. */
export class TransitTable {
  #vertices;
  #search;
  #closed;
  #columns;

  constructor({ vertices }, search, closed) {
    this.#vertices = vertices;
    this.#search = search;
    this.#closed = closed;
    this.#columns = vertices.map(() => null);
  }

  #searchColumn(node) {
    const search = this.#search;
    search.aimAt([{ vertex: this.#vertices[node], cost: 0, time: 0 }], this.#closed, NO_LIMIT);
    const column = new Float64Array(this.#vertices.length);
    this.#vertices.forEach((vertex, from) => {
      const cost = search.costFrom(vertex);
      column[from] = cost < UNREACHED ? weightOf(cost, search.timeFrom(vertex)) : Infinity;
    });
    return column;
  }

  #columnTo(node) {
    return (this.#columns[node] ??= this.#searchColumn(node));
  }

  /** Of the `{ node, weight }` that an origin reaches, nearest first, those that no other leads to. */
  neededExits(reached) {
    const kept = [];
    for (const exit of reached) {
      const column = this.#columnTo(exit.node);
      if (kept.every(({ node, weight }) => weight + column[node] > exit.weight)) kept.push(exit);
    }
    return kept;
  }

  /** The weight from every transit node to a destination, given those that lead down to it. */
  weightsTo(entrances) {
    const weights = new Float64Array(this.#vertices.length).fill(Infinity);
    for (const { node, weight } of entrances) {
      if (weights[node] <= weight) continue;
      const column = this.#columnTo(node);
      for (let from = 0; from < weights.length; from++) {
        if (column[from] + weight < weights[from]) weights[from] = column[from] + weight;
      }
    }
    return weights;
  }
}
