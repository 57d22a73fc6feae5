/** Visitors spell a town as they heard it: "la cloosa", "shammony station". */
import { CATEGORY, isTown } from '../categories.js';
import { isNumber } from '../words.js';
import { COST, WIDEST_GAP } from './costs.js';
import { bestOf, distinct, isGuess } from './rank.js';

const LONGEST_NAME = 5;
const LONGEST_PART = 3;
const MOST_TOWNS = 3;

export function openPhoneticSearch({ townsSoundingLike, rank, entries }) {
  const isOfTown = (hit) => isTown(entries.category(hit.entry));
  const isOfResort = (hit) => entries.category(hit.entry) === CATEGORY.resort;
  const isNearTown = (hit) => hit?.cost <= COST.typo + COST.typoInFirstLetter && isOfTown(hit);
  const soundAlikesOf = (words) => (words.length <= LONGEST_NAME ? townsSoundingLike(words) : []);

  /** What is plainly found when `said` is spelt as one of `towns`, between `before` and `after`. */
  function respelt({ before = [], said, after = [] }, towns, options) {
    const others = towns.filter(({ words }) => words.join() !== said.join());
    return others.slice(0, MOST_TOWNS).flatMap(({ words, typos }) => {
      const cost = COST.phonetic + typos * COST.phoneticTypo;
      return rank([...before, ...words, ...after], {
        ...options,
        town: undefined,
        defaultSpelling: 'exact',
      })
        .filter((hit) => hit.cost < COST.phonetic)
        .map((hit) => ({ ...hit, score: hit.score - cost, cost: hit.cost + cost }));
    });
  }

  function townsLike(said, mostTypos, options) {
    const towns = soundAlikesOf(said).filter(({ isOurs, typos }) => isOurs && typos <= mostTypos);
    return respelt({ said }, towns, options).filter(isOfTown);
  }
  const resortsLike = (said, options) => townsLike(said, 0, options).filter(isOfResort);

  /** The ways in which a town's name may end the text or start it. */
  function partsOf(words) {
    const parts = [];
    for (let size = Math.min(LONGEST_PART, words.length - 1); size > 0; size--) {
      parts.push({ before: words.slice(0, -size), said: words.slice(-size) });
      parts.push({ said: words.slice(0, size), after: words.slice(size) });
    }
    return parts.filter(({ said }) => !said.some(isNumber));
  }

  function merged(hits, soundAlikes) {
    const all = bestOf([...hits, ...soundAlikes]);
    return all.filter(({ score }) => score >= all[0].score - WIDEST_GAP);
  }

  /** A resort that sounds just so is offered beside any match, but after a name spelt in full. */
  function withResorts(words, hits, options) {
    const spelt = hits.slice(0, 1).filter(({ cost, omitted }) => cost + omitted < COST.unfinished);
    return distinct([...spelt, ...merged(hits, resortsLike(words, options))]);
  }

  /** For a text that matches nothing well. */
  function withTowns(words, hits, options) {
    if (isNearTown(hits[0])) return withResorts(words, hits, options);
    const parts = partsOf(words);
    const isExact = ({ typos }) => typos === 0;
    const soundAlikes = [
      ...townsLike(words, Infinity, options),
      ...parts.flatMap((part) =>
        respelt(part, townsSoundingLike(part.said).filter(isExact), options),
      ),
    ];
    if (soundAlikes.length > 0 || !isGuess(hits[0])) return merged(hits, soundAlikes);
    // Of "chalet Flocon la cloosa", we may know the resort alone.
    const endings = parts.filter(({ before }) => before);
    return merged(hits, endings.flatMap(({ said }) => resortsLike(said, options)).slice(0, 1));
  }

  /** The town outside that the whole text sounds like, unless one of ours does as much. */
  function townOutside(words, hits) {
    const [town] = soundAlikesOf(words);
    const isLikely = town?.typos === 0 || !(hits[0]?.cost < COST.poor);
    return town && !town.isOurs && isLikely ? town : undefined;
  }

  return { isNearTown, withResorts, withTowns, townOutside };
}
