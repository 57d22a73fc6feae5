/** A binary min-heap of 32-bit integers by 32-bit keys. To change a key, push the item again. */
export class MinHeap {
  size = 0;
  #entries = new Int32Array(1024);

  get minKey() {
    return this.#entries[0];
  }

  push(key, item) {
    if (this.size * 2 === this.#entries.length) {
      const larger = new Int32Array(this.size * 4);
      larger.set(this.#entries);
      this.#entries = larger;
    }
    const entries = this.#entries;
    let at = this.size++;
    while (at > 0) {
      const parent = (at - 1) >> 1;
      if (entries[2 * parent] <= key) break;
      entries[2 * at] = entries[2 * parent];
      entries[2 * at + 1] = entries[2 * parent + 1];
      at = parent;
    }
    entries[2 * at] = key;
    entries[2 * at + 1] = item;
  }

  pop() {
    const entries = this.#entries;
    const top = entries[1];
    const size = --this.size;
    const key = entries[2 * size];
    const item = entries[2 * size + 1];
    let at = 0;
    for (let child = 1; child < size; child = 2 * at + 1) {
      if (child + 1 < size && entries[2 * child + 2] < entries[2 * child]) child++;
      if (entries[2 * child] >= key) break;
      entries[2 * at] = entries[2 * child];
      entries[2 * at + 1] = entries[2 * child + 1];
      at = child;
    }
    entries[2 * at] = key;
    entries[2 * at + 1] = item;
    return top;
  }
}
