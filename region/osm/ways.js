/** The latitude of a node that a way names but no file holds, as at the edge of an extract. */
export const MISSING = 0x7fffffff;

/** The first index in `sorted` whose value is at least `id`, searching outwards from `hint`. */
function seek(sorted, id, hint) {
  let low = hint;
  let high = hint;
  for (let step = 1; low > 0 && sorted[low - 1] >= id; step *= 4) {
    high = low;
    low = Math.max(0, low - step);
  }
  for (let step = 1; high < sorted.length && sorted[high] < id; step *= 4) {
    low = high;
    high = Math.min(sorted.length, high + step);
  }
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < id) low = middle + 1;
    else high = middle;
  }
  return low;
}

function sortedOnce(ids) {
  const sorted = ids.slice().sort();
  let count = 0;
  for (let i = 0; i < sorted.length; i++) {
    if (i === 0 || sorted[i] !== sorted[count - 1]) sorted[count++] = sorted[i];
  }
  return sorted.slice(0, count);
}

/**
 * The chosen ways, in flat arrays. Way `w` runs through `refs[starts[w]]` to
 * `refs[starts[w + 1] - 1]`, which index `nodeIds`, `latE7` and `lngE7`.
 * Iterating gives `{ id, value, points }`.
 */
export class Ways {
  #hint = 0;

  constructor({ ids, values, starts, refIds }) {
    this.count = ids.length;
    this.ids = ids;
    this.values = values;
    this.starts = starts;
    this.nodeIds = sortedOnce(refIds);
    this.refs = new Uint32Array(refIds.length);
    for (let i = 0; i < refIds.length; i++) this.refs[i] = this.nodeIndex(refIds[i]);
    this.latE7 = new Int32Array(this.nodeIds.length).fill(MISSING);
    this.lngE7 = new Int32Array(this.nodeIds.length);
  }

  /** The index of an OSM node id, or -1 when no chosen way uses it. */
  nodeIndex(id) {
    const index = (this.#hint = seek(this.nodeIds, id, this.#hint));
    return index < this.nodeIds.length && this.nodeIds[index] === id ? index : -1;
  }

  /** The `{ lat, lng }` points of a way, without those that no file holds. */
  points(way) {
    const points = [];
    for (let i = this.starts[way]; i < this.starts[way + 1]; i++) {
      const node = this.refs[i];
      if (this.latE7[node] === MISSING) continue;
      points.push({ lat: this.latE7[node] / 1e7, lng: this.lngE7[node] / 1e7 });
    }
    return points;
  }

  *[Symbol.iterator]() {
    for (let way = 0; way < this.count; way++) {
      yield { id: this.ids[way], value: this.values[way], points: this.points(way) };
    }
  }
}
