/**
 * Sorted ASCII words as a trie, its nodes in depth-first order. A word's id is its rank, so the
 * words under a node are a range of ids, and skipping a branch is one jump.
 */
export function packLexicon(sortedWords) {
  const [letters, depths, ends, firstWords] = [[0], [0], [0], [0]];
  const path = [0];
  const closeDownTo = (depth) => {
    while (path.length > depth) ends[path.pop()] = letters.length;
  };
  sortedWords.forEach((word, id) => {
    let shared = 0;
    while (shared < word.length && word[shared] === sortedWords[id - 1]?.[shared]) shared++;
    closeDownTo(shared + 1);
    for (let i = shared; i < word.length; i++) {
      path.push(letters.length);
      letters.push(word.charCodeAt(i));
      depths.push(i + 1);
      ends.push(0);
      firstWords.push(id);
    }
  });
  closeDownTo(0);
  return {
    letters: Uint8Array.from(letters),
    depths: Uint8Array.from(depths),
    ends: Uint32Array.from(ends),
    firstWords: Uint32Array.from([...firstWords, sortedWords.length]),
    lengths: Uint8Array.from(sortedWords, (word) => word.length),
  };
}

export class Lexicon {
  constructor({ letters, depths, ends, firstWords, lengths }) {
    Object.assign(this, { letters, depths, ends, firstWords, lengths });
  }

  #nodeOf(text) {
    const { letters, ends } = this;
    let node = 0;
    for (let i = 0; i < text.length; i++) {
      const end = ends[node];
      const letter = text.charCodeAt(i);
      for (node++; node < end && letters[node] !== letter;) node = ends[node];
      if (node === end) return -1;
    }
    return node;
  }

  #wordAt(node) {
    return this.firstWords[node + 1] > this.firstWords[node] ? this.firstWords[node] : -1;
  }

  /** The word's id, or -1. */
  find(word) {
    const node = this.#nodeOf(word);
    return node < 0 ? -1 : this.#wordAt(node);
  }

  /** The ids of the words that start with `text`, as `[from, to)`. */
  startingWith(text) {
    const node = this.#nodeOf(text);
    return node < 0 ? [0, 0] : [this.firstWords[node], this.firstWords[this.ends[node]]];
  }

  /**
   * Walks what is within `maxTypos` of `text`, a typo being a letter added, dropped, changed or
   * swapped with the next. Calls `onWord(id, typos)` for such words, and `onStart(from, to, typos)`
   * for the ranges of words that start so.
   */
  similar(text, maxTypos, onWord, onStart) {
    const { letters, depths, ends, firstWords } = this;
    const typed = Buffer.from(text, 'latin1');
    const width = typed.length + 1;
    // One row of the edit-distance table for each depth, of which only a band can stay in reach.
    const rows = new Uint8Array((width + maxTypos + 1) * width).fill(maxTypos + 1);
    const path = new Uint8Array(width + maxTypos + 1);
    for (let i = 0; i < width; i++) rows[i] = i;

    for (let node = 1; node < letters.length;) {
      const depth = depths[node];
      const letter = (path[depth] = letters[node]);
      const row = depth * width;
      let lowest = (rows[row] = depth);
      const last = Math.min(typed.length, depth + maxTypos);
      for (let i = Math.max(1, depth - maxTypos); i <= last; i++) {
        const above = row - width + i;
        let typos = rows[above - 1] + (typed[i - 1] === letter ? 0 : 1);
        typos = Math.min(typos, rows[above] + 1, rows[row + i - 1] + 1);
        if (i > 1 && depth > 1 && typed[i - 2] === letter && typed[i - 1] === path[depth - 1]) {
          typos = Math.min(typos, rows[above - width - 2] + 1);
        }
        rows[row + i] = typos;
        if (typos < lowest) lowest = typos;
      }
      const typos = rows[row + typed.length];
      if (typos <= maxTypos) {
        if (this.#wordAt(node) >= 0) onWord(firstWords[node], typos);
        onStart?.(firstWords[node], firstWords[ends[node]], typos);
      }
      node = lowest > maxTypos ? ends[node] : node + 1;
    }
  }
}
