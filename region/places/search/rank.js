import { DEPARTMENTS } from '../../sources.js';
import { LODGING_WORDS, SMALL_WORDS, isNumber, isStreetWord, wordsOf } from '../words.js';
import { COST } from './costs.js';
import { Ranking } from './ranking.js';
import { readingsOf } from './readings.js';
import { termOf } from './terms.js';

const DEPARTMENT_WORDS = new Set(Object.values(DEPARTMENTS).flatMap(wordsOf));

/** Whether a word may follow the town in an address: a postcode or a department. */
export const isWiderThanTown = (word) => isNumber(word) || DEPARTMENT_WORDS.has(word);

/** Whether the word at `at` names a street, as in "route de Grenoble". */
export function namesStreet(words, at) {
  const before = words.findLastIndex((word, i) => i < at && !SMALL_WORDS.has(word));
  return isStreetWord(words[before]) && ['d', 'de', 'des', 'du'].includes(words[before + 1]);
}

/** A costly match is still believed when the text has its whole name, with one bad typo. */
export const isGuess = (hit) =>
  !hit || hit.cost >= COST.poor + (hit.isWhollyNamed ? COST.typoOfRealWord : 0);

/** The `spellings` that read a town's words in one way. */
export const spelt = (town, spelling) => new Map(town.words.map((word) => [word, spelling]));

/** The first hit of each entry. */
export const distinct = (hits) =>
  hits.filter((hit, i) => i === hits.findIndex(({ entry }) => entry === hit.entry));

export const bestOf = (hits) => distinct(hits.toSorted((a, b) => b.score - a.score));

/**
 * An entry that a text may mean, with all the fields of its `Match` (match.js).
 *
 * @typedef {object} Hit
 * @property {number} entry
 * @property {number} score Its weight and bonuses, less its costs. The highest comes first.
 * @property {number} cost How far the text is from its name, in the points of costs.js.
 * @property {{ number: number, suffix: number }} [house]
 */

/**
 * @typedef {object} RankOptions
 * @property {number} limit
 * @property {{ lat: number, lng: number }} [near] The rider's position.
 * @property {number} [withinM] Leaves out all that is further from `near`.
 * @property {import('./gazetteer.js').NamedTown} [town] The town of ours that the text names.
 * @property {(point: object) => boolean} [isOutOfReach] Whether no car gets near a point.
 * @property {'exact' | 'start' | 'loose'} [defaultSpelling] Whole words, their starts too, or typos too.
 * @property {Map<string, string>} [spellings] The words that must be read more strictly than that.
 * @property {number} [maxUnmatched] How many words may find nothing.
 */

/** Returns `rank(words, options)`: the best hits over every reading of the words. */
export function openRank(index, entries) {
  return (words, options) => {
    const { near, withinM, limit, town, isOutOfReach } = options;
    const { spellings, defaultSpelling = 'loose', maxUnmatched = 0 } = options;
    const townWords = town?.words ?? [];
    const namedContexts = new Set(town?.contexts);
    const ranking = new Ranking(index, entries, { near, withinM, size: limit, namedContexts });
    const terms = new Map();

    function termAt({ words: read, pieces }, at) {
      const word = read[at];
      const isLast = at === read.length - 1;
      const isPiece = pieces?.includes(word) ?? false;
      const key = `${word} ${isLast} ${isPiece}`;
      if (!terms.has(key)) {
        const spelling = spellings?.get(word) ?? defaultSpelling;
        terms.set(key, termOf(index, word, { isLast, isPiece, spelling }));
      }
      const isOfTown = townWords.includes(word);
      // The spread comes last: V8 then gives all terms one shape, which the matching loop needs.
      return {
        isVague: isOfTown || isStreetWord(word) || LODGING_WORDS.has(word),
        isOfTown,
        isWide: isWiderThanTown(word),
        isNameOnly: !isOfTown && at < read.lastIndexOf(townWords[0]) && namesStreet(read, at),
        ...terms.get(key),
      };
    }

    for (const reading of readingsOf(index, words, townWords)) {
      if ([...(spellings?.keys() ?? [])].some((word) => !reading.words.includes(word))) continue;
      if (maxUnmatched > 0 && reading.pieces) continue;
      ranking.consider(
        reading.words.map((_, at) => termAt(reading, at)),
        reading,
        maxUnmatched,
      );
    }
    const handicapOf = ({ entry }) => (isOutOfReach?.(entries.point(entry)) ? COST.outOfReach : 0);
    return bestOf(ranking.hits.map((hit) => ({ ...hit, score: hit.score - handicapOf(hit) })));
  };
}
