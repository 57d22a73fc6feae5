import { listAt } from '../../pack/lists.js';
import { CATEGORIES, CATEGORY } from '../categories.js';
import { isNumber, isPostcode, keyOf } from '../words.js';
import { openByEar } from './byEar.js';
import { COST } from './costs.js';
import { FAME, Gazetteer, nameWordsOf } from './gazetteer.js';
import { openInTown } from './inTown.js';
import { Lexicon } from './lexicon.js';
import { flagged, openOutside } from './outside.js';
import { isPostcodeOfArea, linesOf, queryWordsOf } from './postal.js';
import { distinct, isGuess, isWiderThanTown, namesStreet, openRank, spelt } from './rank.js';

/** Far above any real address. What lies beyond is not read. */
const MOST_CHARACTERS = 200;
const MOST_WORDS = 24;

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
    liesIn: (town, { entry }) => town.settings.includes(entries.setting(entry)),
    communeOf: (setting) => packed.communes[packed.settings[setting]?.[0]],
  };
  const rank = openRank(index, entries);
  const byEar = openByEar({ hear: gazetteer.hear, rank, entries });
  const outside = openOutside({ rank, gazetteer, byEar, facts });
  const keepToTown = openInTown({ rank, entries, facts });

  const isKnown = (word) => index.lexicon.find(word) >= 0;
  const isPostcodeOutside = (word) => isPostcode(word) && !isPostcodeOfArea(word) && !isKnown(word);

  /** A postcode says where to look as well as a town does. */
  function townOfPostcode(postcode) {
    const groupsAndCosts = listAt(index.wordGroups, index.lexicon.find(postcode));
    const groups = groupsAndCosts.filter((_, i) => i % 2 === 0);
    return { words: [postcode], settings: groups.map((group) => group - CATEGORIES.length) };
  }

  /** Whether the text is something in `town`, and ends with it as an address does. */
  function isAddressedTo(town, { nameWords, postal }) {
    if (!(town?.from > 0) || namesStreet(nameWords, town.from)) return false;
    if (postal && !postal.settings.some((one) => town.settings.includes(one))) return false;
    return nameWords.slice(town.to).every(isWiderThanTown);
  }

  /** In English, "Aime la Plagne station" is where the train stops, and not the resort. */
  function withTrainFirst(words, hits) {
    if (words.at(-1) !== 'station' || hits.length === 0) return hits;
    if (facts.nameOf(hits[0]).endsWith('station')) return hits;
    const isMeant = (hit) =>
      facts.categoryOf(hit) === CATEGORY.train &&
      hit.cost < COST.slip &&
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
    return rank(words, { ...options, usual: 'start', spare: 1 });
  }

  function answerInArea(query, options) {
    const { words, nameWords, postal } = query;
    const { town } = options;
    if (isAddressedTo(town, query)) {
      // A town's name is no slip for another's.
      const strictly = { ...options, spellings: spelt(town, 'start') };
      return { hits: keepToTown(query, rank(words, strictly), strictly) };
    }
    let hits = rank(words, options);
    if (!(hits[0]?.cost < COST.slip)) {
      const elsewhere = !postal && outside.answerMisspelt(query, hits, options);
      if (elsewhere) return elsewhere;
      hits = byEar.withTowns(nameWords, hits, options);
    } else if (town?.words.length !== nameWords.length) {
      hits = byEar.withResorts(nameWords, hits, options);
    }
    return { hits: isGuess(hits[0]) ? rankLoosely(query, hits, options) : hits };
  }

  function answer(words, lines, given) {
    const nameWords = nameWordsOf(words);
    const towns = gazetteer.townsIn(nameWords);
    if (words.some(isPostcodeOutside)) return flagged(towns);
    const postcode = words.find(isPostcode);

    // An address ends with its town. Failing that, it may start with a well-known one.
    const lastAt = nameWords.findLastIndex((word) => !isNumber(word));
    const ours = towns.find(({ isOurs }) => isOurs);
    const ending = towns.find(({ to }) => to > lastAt);
    const opening = towns.find(({ from, fame }) => from === 0 && fame >= FAME.large);
    const isOutside = (town) => town && !town.isOurs && (!ours || town.fame >= FAME.large);
    const options = { ...given, town: ours };

    const other = postcode ? null : [ending, !ours && opening].find(isOutside);
    if (other?.words.length === nameWords.length) return outside.answerTownOutside(other, options);
    if (other) return outside.answerTextWithTown(words, other, towns, options);

    const query = { words, nameWords, lines, towns, postal: postcode && townOfPostcode(postcode) };
    const { hits, outsideArea } = answerInArea(query, options);
    // Sion is a village of ours, but mostly the Swiss city.
    const isOutshone = Boolean(ending?.isOurs) && ending.fame > FAME.none && !postcode;
    return {
      hits: withTrainFirst(words, hits),
      outsideArea: outsideArea ?? (isOutshone && !outside.standsApart(hits[0], ending, towns)),
    };
  }

  return (typed, options) => {
    const text = typed.slice(0, MOST_CHARACTERS);
    const words = queryWordsOf(text, isKnown).slice(0, MOST_WORDS);
    if (words.length === 0) return { hits: [], outsideArea: false };
    const lines = linesOf(text, isKnown);
    const found = answer(words, lines, options);
    return found.outsideArea && lines.length > 1
      ? outside.unlessAirport(found, lines, options)
      : found;
  };
}
