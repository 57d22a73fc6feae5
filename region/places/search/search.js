import { listAt } from '../../pack/lists.js';
import { CATEGORIES, CATEGORY, isTown } from '../categories.js';
import { isNumber, isPostcode, keyOf } from '../words.js';
import { COST } from './costs.js';
import { PROMINENCE, Gazetteer, nameWordsOf } from './gazetteer.js';
import { openInTown } from './inTown.js';
import { Lexicon } from './lexicon.js';
import { openNearby } from './nearby.js';
import { flagged, openOutside } from './outside.js';
import { openPhoneticSearch } from './phoneticSearch.js';
import { isPostcodeOfArea, linesOf, queryWordsOf } from './postal.js';
import { distinct, isGuess, isWiderThanTown, namesStreet, openRank, spelt } from './rank.js';
import { openSkiAreas } from './skiAreas.js';

/** Far above any real address. What lies beyond is not read. */
const MOST_CHARACTERS = 200;
const MOST_WORDS = 24;

/**
 * A text, taken apart.
 *
 * @typedef {object} Query
 * @property {string[]} words Lower-case, without accents.
 * @property {string[]} nameWords The same, without postcodes and filler such as "France".
 * @property {string[][]} lines The words of each line of a pasted address.
 * @property {import('./gazetteer.js').NamedTown[]} towns The towns that it names, the last first.
 * @property {{ words: string[], contexts: number[] }} [postal] Its postcode, to be used as a town.
 */

/**
 * Returns `search(text, { near, limit, isOutOfReach })`, which gives
 * `{ hits: [{ entry, house }], outsideArea }`.
 */
export function openSearch(packed, entries) {
  const index = { ...packed.index, lexicon: new Lexicon(packed.index.lexicon) };
  const gazetteer = new Gazetteer(packed.gazetteer);
  const facts = {
    categoryOf: ({ entry }) => entries.category(entry),
    nameOf: ({ entry }) => keyOf(entries.name(entry)),
    liesIn: (town, { entry }) => town.contexts.includes(entries.context(entry)),
    communeOf: (context) => packed.communes[packed.contexts[context]?.[0]],
  };
  const rank = openRank(index, entries);
  const phonetic = openPhoneticSearch({
    townsSoundingLike: gazetteer.townsSoundingLike,
    rank,
    entries,
  });
  const outside = openOutside({ rank, gazetteer, phonetic, facts });
  const keepToTown = openInTown({ rank, entries, facts });
  const withNearbyFirst = openNearby({ rank, entries });
  const skiAreas = openSkiAreas(entries);

  const isKnown = (word) => index.lexicon.find(word) >= 0;
  const isPostcodeOutside = (word) => isPostcode(word) && !isPostcodeOfArea(word) && !isKnown(word);

  /** A postcode says where to look as well as a town does. */
  function townOfPostcode(postcode) {
    const groupsAndCosts = listAt(index.wordGroups, index.lexicon.find(postcode));
    const groups = groupsAndCosts.filter((_, i) => i % 2 === 0);
    return { words: [postcode], contexts: groups.map((group) => group - CATEGORIES.length) };
  }

  const contradicts = (postal, town) =>
    postal && !postal.contexts.some((one) => town.contexts.includes(one));

  /** Whether the text is something in `town`, and ends with it as an address does. */
  function isAddressedTo(town, { nameWords, postal }) {
    if (!(town?.from > 0) || namesStreet(nameWords, town.from)) return false;
    if (contradicts(postal, town)) return false;
    return nameWords.slice(town.to).every(isWiderThanTown);
  }

  /** In English, "Aime la Plagne station" is where the train stops, and not the resort. */
  function withTrainFirst(words, hits) {
    if (words.at(-1) !== 'station' || hits.length === 0) return hits;
    if (facts.nameOf(hits[0]).endsWith('station')) return hits;
    const isMeant = (hit) =>
      facts.categoryOf(hit) === CATEGORY.train &&
      hit.cost < COST.typo &&
      facts.nameOf(hit).startsWith(words[0]);
    return distinct([...hits.filter(isMeant).slice(0, 1), ...hits]);
  }

  /** Only guesses have every word: keep to a town or postcode, or else offer what lacks one word. */
  function rankLoosely(query, guesses, options) {
    const { words, nameWords, postal } = query;
    const isNamed = options.town && !namesStreet(nameWords, options.town.from);
    const town = isNamed ? options.town : postal;
    if (town && (postal || guesses.length === 0)) {
      return keepToTown(query, guesses, { ...options, town });
    }
    if (guesses.length > 0 || words.length === 1) return guesses;
    return rank(words, { ...options, defaultSpelling: 'start', maxUnmatched: 1 });
  }

  function answerInArea(query, options) {
    const { words, nameWords, postal } = query;
    const { town } = options;
    if (isAddressedTo(town, query)) {
      // A town's name is no typo for another's.
      const strictly = { ...options, spellings: spelt(town, 'start') };
      return { hits: keepToTown(query, rank(words, strictly), strictly) };
    }
    const asSpelt = rank(words, options);
    let hits = asSpelt;
    if (!(hits[0]?.cost < COST.typo)) {
      const elsewhere = !postal && outside.answerMisspelt(query, hits, options);
      if (elsewhere) return elsewhere;
      hits = phonetic.withTowns(nameWords, hits, options);
    } else if (town?.words.length !== nameWords.length) {
      hits = phonetic.withResorts(nameWords, hits, options);
    }
    if (postal) {
      // What only sounds like the text was sought without its postcode.
      const there = hits.filter((hit) => facts.liesIn(postal, hit) && !isGuess(hit));
      hits = distinct([...there, ...asSpelt.filter((hit) => !isGuess(hit)), ...hits]);
    }
    return { hits: isGuess(hits[0]) ? rankLoosely(query, hits, options) : hits };
  }

  function answer(words, lines, given) {
    const nameWords = nameWordsOf(words);
    const towns = gazetteer.townsIn(nameWords);
    if (words.some(isPostcodeOutside)) return flagged(towns);
    const postcode = words.find(isPostcode);
    const postal = postcode && townOfPostcode(postcode);
    // In "chemin de la Buisse 04250", the postcode shows that La Buisse is not where to look.
    const onlyNamesStreet = (town) =>
      contradicts(postal, town) && namesStreet(nameWords, town.from);

    // An address ends with its town. Failing that, it may start with a well-known one.
    const lastAt = nameWords.findLastIndex((word) => !isNumber(word));
    const ours = towns.find((town) => town.isOurs && !onlyNamesStreet(town));
    const ending = towns.find(({ to }) => to > lastAt);
    const opening = towns.find(
      ({ from, prominence }) => from === 0 && prominence >= PROMINENCE.large,
    );
    const isOutside = (town) =>
      town && !town.isOurs && (!ours || town.prominence >= PROMINENCE.large);
    const options = { ...given, town: ours };

    const other = postcode ? null : [ending, !ours && opening].find(isOutside);
    if (other?.words.length === nameWords.length) return outside.answerTownOutside(other, options);
    if (other) return outside.answerTextWithTown(words, other, towns, options);

    const query = { words, nameWords, lines, towns, postal };
    const { hits, outsideArea } = answerInArea(query, options);
    // Sion is a village of ours, but mostly the Swiss city.
    const hasLargerNamesake =
      Boolean(ending?.isOurs) && ending.prominence > PROMINENCE.none && !postcode;
    return {
      hits: withTrainFirst(words, hits),
      outsideArea:
        outsideArea ?? (hasLargerNamesake && !outside.isClearlyOurs(hits[0], ending, towns)),
    };
  }

  function answerWithSkiAreas(words, lines, options) {
    const found = skiAreas.withResorts(words, answer(words, lines, options), options.limit);
    const shorter = skiAreas.withoutArea(words);
    // In "Huez, Grandes Rousses", the area's name is that of a hotel.
    const [best] = found.hits;
    const isNameOfPlace =
      best?.cost < COST.typo && best.isWhollyNamed && !isTown(facts.categoryOf(best));
    if (shorter === words || isNameOfPlace) return found;
    const { hits, outsideArea } = answer(shorter, lines, options);
    const namesakes = found.hits.filter(({ cost }) => cost < COST.typo);
    return { hits: distinct([...hits.slice(0, 1), ...namesakes, ...hits]), outsideArea };
  }

  return (typed, options) => {
    const text = typed.slice(0, MOST_CHARACTERS);
    const words = queryWordsOf(text, index.lexicon).slice(0, MOST_WORDS);
    if (words.length === 0) return { hits: [], outsideArea: false };
    const lines = linesOf(text, index.lexicon);
    const found = answerWithSkiAreas(words, lines, options);
    if (!found.outsideArea) return { ...found, hits: withNearbyFirst(words, found.hits, options) };
    return lines.length > 1 ? outside.unlessAirport(found, lines, options) : found;
  };
}
