import { listLength } from '../../pack/lists.js';
import { FILLER_WORDS, MEANINGS, SMALL_WORDS, isNumber } from '../words.js';
import { COST } from './costs.js';

const typosAllowedIn = (word) => (word.length >= 8 ? 2 : word.length >= 3 ? 1 : 0);

/** The word with each of its inner consonants doubled in turn, or made single if it is double. */
const doublingsOf = (word) =>
  Array.from(word.matchAll(/(?<=..)([cflmnprst])\1?(?=.)/g), ({ 0: run, 1: letter, index }) => {
    const other = run === letter ? letter + letter : letter;
    return word.slice(0, index) + other + word.slice(index + run.length);
  });

/**
 * All that one typed word may stand for. `wordCosts` and `groupCosts` are indexed by id and hold the
 * cost plus one, so that 0 means no match; `words` and `groups` list the ids that do match.
 * No label meets the term for less than `leastCost`.
 *
 * `isLast` is for the word still being typed. `spelling` is 'exact', 'start' (no typos) or 'loose'.
 */
export function termOf(index, text, { isLast, isPiece, spelling }) {
  const { lexicon, wordLabels, wordGroups, groupLabels } = index;
  const wordCosts = new Uint8Array(lexicon.lengths.length);
  const words = [];
  function offer(word, cost) {
    if (word < 0) return;
    if (wordCosts[word] === 0) words.push(word);
    else if (wordCosts[word] <= cost) return;
    wordCosts[word] = cost + 1;
  }
  function offerStarts(from, to, cost) {
    for (let word = from; word < to; word++) {
      const toCome = Math.max(0, 1 - text.length / lexicon.lengths[word]);
      offer(word, cost + Math.round(COST.unfinishedShare * toCome));
    }
  }

  const exact = lexicon.find(text);
  const isSmall = SMALL_WORDS.has(text);
  const isFiller = FILLER_WORDS.has(text);
  offer(exact, 0);
  if (MEANINGS.has(text)) offer(lexicon.find(MEANINGS.get(text)), COST.meaning);

  if (spelling !== 'exact') {
    if (isLast) offerStarts(...lexicon.startingWith(text), COST.unfinished);
    else if (!isSmall && !isNumber(text))
      offerStarts(...lexicon.startingWith(text), COST.shortened);
    // English words are typed letter by letter too.
    for (const [word, meaning] of isLast && text.length >= 2 ? MEANINGS : []) {
      if (word.length > 4 && word.startsWith(text)) {
        offer(lexicon.find(meaning), COST.unfinished + COST.unfinishedShare);
      }
    }
  }

  if (spelling === 'loose' && !isNumber(text) && !isSmall && !isFiller) {
    const isWord = exact >= 0 || MEANINGS.has(text);
    const maxTypos = typosAllowedIn(text);
    const [sameStartFrom, sameStartTo] = lexicon.startingWith(text[0]);
    const costOf = (word, typos) =>
      COST.typo +
      (typos - 1) * COST.secondTypo +
      (isWord ? COST.typoOfRealWord : 0) +
      (word < sameStartFrom || word >= sameStartTo ? COST.typoInFirstLetter : 0);
    // "Lac" is no typo for "la".
    const isPlausible = (word) => !isWord || index.omissionCosts[word] !== COST.omittedSmallWord;
    const onWord = (word, typos) =>
      typos > 0 && isPlausible(word) && offer(word, costOf(word, typos));
    const onStart = (from, to, typos) =>
      typos === 1 && offerStarts(from, to, costOf(from, typos) + COST.unfinishedWithTypo);
    if (maxTypos > 0) {
      lexicon.similar(text, maxTypos, onWord, isLast && text.length >= 5 ? onStart : undefined);
      offer(lexicon.find(text.endsWith('s') ? text.slice(0, -1) : `${text}s`), COST.plural);
      for (const other of isWord ? doublingsOf(text) : [])
        offer(lexicon.find(other), COST.doubledLetter);
    }
  }

  const groupCosts = new Uint8Array(groupLabels.starts.length - 1);
  const groups = [];
  let labelsByName = 0;
  let labelsByGroup = 0;
  let leastCost = Infinity;
  for (const word of words) {
    leastCost = Math.min(leastCost, wordCosts[word] - 1);
    labelsByName += listLength(wordLabels, word);
    for (let i = wordGroups.starts[word]; i < wordGroups.starts[word + 1]; i += 2) {
      const group = wordGroups.values[i];
      const cost = wordCosts[word] + wordGroups.values[i + 1];
      if (groupCosts[group] === 0) {
        groups.push(group);
        labelsByGroup += listLength(groupLabels, group);
      } else if (groupCosts[group] <= cost) continue;
      groupCosts[group] = cost;
    }
  }

  const isOptional = isSmall || isFiller;
  const extraCost = isPiece ? COST.extraPiece : isFiller ? 0 : COST.extraSmallWord;
  return {
    wordCosts,
    words,
    groupCosts,
    groups,
    labelCount: labelsByName + labelsByGroup,
    isOptional,
    extraCost,
    leastCost: isOptional ? Math.min(leastCost, extraCost) : leastCost,
  };
}
