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

/** A costly match is still believed when the text has its whole name, with one bad slip. */
export const isGuess = (hit) =>
  !hit || hit.cost >= COST.poor + (hit.isWhollyNamed ? COST.slipOfRealWord : 0);

/** The `spellings` that read a town's words in one way. */
export const spelt = (town, spelling) => new Map(town.words.map((word) => [word, spelling]));

/** The first hit of each entry. */
export const distinct = (hits) =>
  hits.filter((hit, i) => i === hits.findIndex(({ entry }) => entry === hit.entry));

export const bestOf = (hits) => distinct(hits.toSorted((a, b) => b.score - a.score));

/**
 * Returns `rank(words, options)`, the best hits over every reading of the words. `spellings` holds
 * the words that must be read more strictly than `usual`, and `spare` how many may find nothing.
 */
export function openRank(index, entries) {
  return (words, { near, limit, town, isOutOfReach, spellings, usual = 'loose', spare = 0 }) => {
    const townWords = town?.words ?? [];
    const namedSettings = new Set(town?.settings);
    const ranking = new Ranking(index, entries, { near, size: limit, namedSettings });
    const terms = new Map();

    function termAt({ words: read, pieces }, at) {
      const word = read[at];
      const isLast = at === read.length - 1;
      const isPiece = pieces?.includes(word) ?? false;
      const key = `${word} ${isLast} ${isPiece}`;
      if (!terms.has(key)) {
        const spelling = spellings?.get(word) ?? usual;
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
      if (spare > 0 && reading.pieces) continue;
      ranking.consider(
        reading.words.map((_, at) => termAt(reading, at)),
        reading,
        spare,
      );
    }
    const handicapOf = ({ entry }) => (isOutOfReach?.(entries.point(entry)) ? COST.outOfReach : 0);
    return bestOf(ranking.hits.map((hit) => ({ ...hit, score: hit.score - handicapOf(hit) })));
  };
}
