/** Answers a text that says in which of our towns to look, and keeps the rider in that town. */
import { CATEGORY, isTown } from '../categories.js';
import { isPostcode, isStreetWord, keyOf } from '../words.js';
import { COST } from './costs.js';
import { distinct, isGuess, isWiderThanTown } from './rank.js';

/** Where one village of a commune ends and the next begins is only a guess, within this much. */
const NEXT_VILLAGE_M = 3000;
const MAIN_TOWNS = [CATEGORY.resort, CATEGORY.commune];
const MOST_LINES = 6;
/** A hotel's name comes with its chain and its claims: "Pierre & Vacances L'Amara". */
const MOST_ADDED_WORDS = 3;

const opensWith = (line, { words }) => line.find((word) => !isPostcode(word)) === words[0];

export function openInTown({ rank, entries, facts }) {
  const { liesIn, communeOf } = facts;

  /** Whether a hit only shares a word with the town: Bourg-lès-Valence is not Valence. */
  function isElsewhere(hit, { town, itself, towns, isSetApart }) {
    const category = entries.category(hit.entry);
    // Unless a comma sets them apart, the town's words may belong to a longer name.
    if (!hit.isLocatedByTownAlone && !(isSetApart && category === CATEGORY.street)) return false;
    if (category === CATEGORY.airport) return false;
    if ([town, ...towns].some((named) => liesIn(named, hit))) return false;
    const commune = communeOf(entries.context(hit.entry));
    if (!town.contexts.some((context) => communeOf(context) === commune)) {
      // "Bonneval" is a village, but more often short for Bonneval-sur-Arc.
      const isShortName = `${keyOf(commune.name)} `.startsWith(`${town.words.join(' ')} `);
      return !isShortName || (itself && MAIN_TOWNS.includes(entries.category(itself.entry)));
    }
    const metresTo = itself && entries.distancesFrom(entries.point(itself.entry));
    return hit.isByNeighbour && metresTo?.(hit.entry) > NEXT_VILLAGE_M;
  }

  /** A line of a pasted address, ending with the town. */
  function withTown(line, { words }) {
    const isThere = words.every((word) => line.includes(word));
    return isThere ? line.slice(0, line.lastIndexOf(words.at(-1)) + 1) : [...line, ...words];
  }

  /** What the lines name one by one, with words to spare unless the line is a street. */
  function namedByLines(lines, options) {
    const { town } = options;
    const isTelling = (word) => !town.words.includes(word) && !isWiderThanTown(word);
    const telling = lines.filter((line) => line.some(isTelling)).slice(0, MOST_LINES);
    const hits = telling.flatMap((line) => {
      const words = withTown(line, town);
      const isStreet = line.some(isStreetWord);
      const maxUnmatched = isStreet ? 0 : MOST_ADDED_WORDS;
      const found = rank(words, {
        ...options,
        defaultSpelling: isStreet ? 'loose' : 'exact',
        maxUnmatched,
      });
      return found.filter((hit) => {
        const category = entries.category(hit.entry);
        if (!hit.isWhollyNamed || isTown(category)) return false;
        if (hit.unmatched > 0 && category === CATEGORY.street) return false;
        return hit.cost - hit.unmatched * COST.extraWord < COST.poor;
      });
    });
    // A hotel's name comes first in an address, but a house number is surer.
    return [...hits.filter(({ house }) => house).slice(0, 1), ...hits];
  }

  /**
   * What surely lies in `options.town`, or else the town itself, comes before any guess and any
   * place of another town. `towns` are all those that the text names.
   */
  return ({ words, lines, towns }, hits, options) => {
    const { town } = options;
    const itself = rank(town.words, {
      ...options,
      spellings: undefined,
      defaultSpelling: 'exact',
    }).find((hit) => isTown(entries.category(hit.entry)));
    const isSetApart = lines.slice(1).some((line) => opensWith(line, town));
    const isHere = (hit) => !isElsewhere(hit, { town, itself, towns, isSetApart });
    const sure = hits.filter((hit) => isHere(hit) && !isGuess(hit));
    if (sure.length > 0) return distinct([...sure, ...hits]);

    const isInTown = (hit) => hit.isLocatedByTownAlone && isHere(hit);
    const named = namedByLines(lines, options).filter((hit) => liesIn(town, hit) || isInTown(hit));
    const guesses =
      hits.length > 0
        ? hits
        : rank(words, { ...options, defaultSpelling: 'start', maxUnmatched: 1 }).filter((hit) =>
            liesIn(town, hit),
          );
    const leading = distinct(named).slice(0, options.limit - 1);
    return distinct([...leading, ...(itself ? [itself] : []), ...guesses]);
  };
}
