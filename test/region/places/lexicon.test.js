import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Lexicon, packLexicon } from '#region/places/search/lexicon.js';

/** The definition, with no care for speed. */
function typosBetween(a, b, allowed) {
  if (!a || !b || allowed < 0) return allowed < 0 ? Infinity : a.length + b.length;
  if (a[0] === b[0]) return typosBetween(a.slice(1), b.slice(1), allowed);
  const steps = [[1, 0], [0, 1], [1, 1], ...(a[0] === b[1] && a[1] === b[0] ? [[2, 2]] : [])];
  return 1 + Math.min(...steps.map(([i, j]) => typosBetween(a.slice(i), b.slice(j), allowed - 1)));
}

const word = fc.stringMatching(/^[abc]{1,7}$/);

test('the trie finds exactly the words that a plain search finds', () => {
  const inputs = [
    fc.uniqueArray(word, { maxLength: 60, size: 'max' }),
    word,
    fc.constantFrom(1, 2),
  ];
  const agrees = fc.property(...inputs, (words, text, maxTypos) => {
    const lexicon = new Lexicon(packLexicon(words.sort()));
    assert.equal(lexicon.find(text), words.indexOf(text));
    assert.deepEqual(
      words.slice(...lexicon.startingWith(text)),
      words.filter((other) => other.startsWith(text)),
    );
    const found = [];
    lexicon.similar(text, maxTypos, (id, typos) => found.push([words[id], typos]));
    const all = words.map((other) => [other, typosBetween(text, other, maxTypos)]);
    assert.deepEqual(
      found,
      all.filter(([, typos]) => typos <= maxTypos),
    );
  });
  fc.assert(agrees, { seed: 74, numRuns: 400 });
});
