export const ENTRY = { size: 4, cost: 1, label: 2, arc: 3 };

/**
 * A changing list of arcs for each vertex, all in one array. The entries of vertex v lie from
 * `starts[v]` up to `ends[v]`, and each is the other vertex followed by the fields of ENTRY.
 */
export class ArcLists {
  #limits;
  #used = 0;

  constructor(vertexCount) {
    this.entries = new Int32Array(vertexCount * ENTRY.size * 6);
    this.starts = new Int32Array(vertexCount).map((_, vertex) => vertex * ENTRY.size * 4);
    this.ends = this.starts.slice();
    this.#limits = this.starts.map((start) => start + ENTRY.size * 4);
    this.#used = vertexCount * ENTRY.size * 4;
  }

  #moveToLargerRoom(vertex) {
    const length = this.ends[vertex] - this.starts[vertex];
    if (this.#used + 2 * length > this.entries.length) {
      const larger = new Int32Array(Math.ceil(1.5 * (this.#used + 2 * length)));
      larger.set(this.entries);
      this.entries = larger;
    }
    this.entries.copyWithin(this.#used, this.starts[vertex], this.ends[vertex]);
    this.starts[vertex] = this.#used;
    this.ends[vertex] = this.#used + length;
    this.#limits[vertex] = this.#used += 2 * length;
  }

  /** The position of the entry for `other` with this label, or -1. */
  find(vertex, other, label) {
    const { entries } = this;
    for (let at = this.starts[vertex]; at < this.ends[vertex]; at += ENTRY.size) {
      if (entries[at] === other && entries[at + ENTRY.label] === label) return at;
    }
    return -1;
  }

  /** Adds an entry, in place of any for the same vertex and label. */
  put(vertex, other, cost, label, arc) {
    let at = this.find(vertex, other, label);
    if (at < 0) {
      if (this.ends[vertex] === this.#limits[vertex]) this.#moveToLargerRoom(vertex);
      at = this.ends[vertex];
      this.ends[vertex] += ENTRY.size;
    }
    this.entries[at] = other;
    this.entries[at + ENTRY.cost] = cost;
    this.entries[at + ENTRY.label] = label;
    this.entries[at + ENTRY.arc] = arc;
  }

  remove(vertex, other, label) {
    const at = this.find(vertex, other, label);
    const last = (this.ends[vertex] -= ENTRY.size);
    for (let i = 0; i < ENTRY.size; i++) this.entries[at + i] = this.entries[last + i];
  }
}
