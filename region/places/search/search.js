import { AIRPORTS } from '../../area/airports.js';
import { CATEGORY, isTown } from '../categories.js';
import { LODGING_WORDS, isNumber, isPostcode, isStreetWord, keyOf } from '../words.js';
import { COST } from './costs.js';
import { FAME, Gazetteer, nameWordsOf } from './gazetteer.js';
import { Lexicon } from './lexicon.js';
import { isPostcodeOfArea, queryWordsOf } from './postal.js';
import { Ranking } from './ranking.js';
import { readingsOf } from './readings.js';
import { termOf } from './terms.js';

/** Far above any real address. What lies beyond is not read. */
const MOST_CHARACTERS = 200;
const MOST_WORDS = 24;
const MOST_WORDS_BY_EAR = 3;

const AIRPORT_OF_CITY = new Map(
  AIRPORTS.flatMap(({ city }, entry) => city.map((name) => [keyOf(name), entry])),
);

/** Returns `search(text, { near, limit })`, which gives `{ hits: [{ entry, house }], outsideArea }`. */
export function openSearch(packed, entries) {
  const index = { ...packed.index, lexicon: new Lexicon(packed.index.lexicon) };
  const gazetteer = new Gazetteer(packed.gazetteer);
  const categoryOf = ({ entry }) => entries.category(entry);
  const nameOf = ({ entry }) => keyOf(entries.name(entry));
  const liesIn = (town, { entry }) => town.settings.includes(entries.setting(entry));
  const isCalledAfter = (town, hit) => nameOf(hit).includes(town.words.join(' '));
  const isKnown = (word) => index.lexicon.find(word) >= 0;

  /** `spellings` holds the words that must be read more strictly than usual. */
  function rank(words, { near, limit, town, spellings, usual = 'loose', spare = 0 }) {
    const namedSettings = new Set(town?.settings);
    const ranking = new Ranking(index, entries, { near, size: limit, namedSettings });
    const terms = new Map();
    for (const reading of readingsOf(index, words, town?.words ?? [])) {
      if ([...(spellings?.keys() ?? [])].some((word) => !reading.words.includes(word))) continue;
      if (spare > 0 && reading.pieces) continue;
      const readingTerms = reading.words.map((word, i) => {
        const isLast = i === reading.words.length - 1;
        const isPiece = reading.pieces?.includes(word) ?? false;
        const key = `${word} ${isLast} ${isPiece}`;
        const spelling = spellings?.get(word) ?? usual;
        if (!terms.has(key)) {
          const term = termOf(index, word, { isLast, isPiece, spelling });
          const isVague =
            town?.words.includes(word) || isStreetWord(word) || LODGING_WORDS.has(word);
          terms.set(key, { ...term, isVague });
        }
        return terms.get(key);
      });
      ranking.consider(readingTerms, reading, spare);
    }
    return ranking.hits;
  }

  const spelt = (town, spelling) => new Map(town.words.map((word) => [word, spelling]));

  /** Nothing has every word: offer what lacks one of them, and at least the town that is named. */
  function rankLoosely(words, options) {
    const { town } = options;
    let hits = words.length > 1 ? rank(words, { ...options, usual: 'start', spare: 1 }) : [];
    if (!town) return hits;
    hits = hits.filter((hit) => liesIn(town, hit)).slice(0, options.limit - 1);
    const [itself] = rank(town.words, { ...options, limit: 1 });
    return itself && !hits.some(({ entry }) => entry === itself.entry) ? [...hits, itself] : hits;
  }

  /** Visitors spell a resort as they heard it: "Morzeen". */
  function withResortsByEar(hits, words, options) {
    if (options.town || words.length > MOST_WORDS_BY_EAR) return hits;
    const heard = rank(words, { ...options, usual: 'byEar' }).filter(
      (hit) =>
        categoryOf(hit) === CATEGORY.resort && !hits.some(({ entry }) => entry === hit.entry),
    );
    return [...hits, ...heard].sort((a, b) => b.score - a.score);
  }

  /** Whether a hit owes nothing to a namesake of `town`: "Avenue de Genève", "Vernier, Nice". */
  function standsApart(hit, town, towns) {
    if (!hit) return false;
    if (categoryOf(hit) === CATEGORY.airport) return true;
    if (!isTown(categoryOf(hit)) && town.from > 0 && isCalledAfter(town, hit)) return true;
    return towns.some((other) => other !== town && liesIn(other, hit));
  }

  /** The text is the name of a town outside, and no more. */
  function answerTownOutside(town, options) {
    const key = town.words.join(' ');
    const hits = rank(town.words, options);
    if (town.fame === FAME.obscure) return { hits, outsideArea: !(hits[0]?.cost < COST.plural) };

    // "Bern" may be the start of Bernex, and a small town may share its name with a hamlet.
    const goesOn = (hit) => isTown(categoryOf(hit)) && nameOf(hit).startsWith(key);
    const isTwin = (hit) => categoryOf(hit) === CATEGORY.hamlet && nameOf(hit) === key;
    const kept = hits.filter((hit) => goesOn(hit) || (town.fame === FAME.known && isTwin(hit)));
    return { hits: [...airportsOf([town]), ...kept], outsideArea: true };
  }

  /** The text has the name of a town outside, which may also be part of ours: "Route de Genève". */
  function answerTextWithTown(words, town, towns, options) {
    const rankSpelt = (spelling) => rank(words, { ...options, spellings: spelt(town, spelling) });
    const isPlain = ([best]) => best?.cost < COST.slip + COST.looseSort;
    // "Rue Claude Bern" is a street half typed, but "Rue Pasteur Paris" is not in Seyssinet-Pariset.
    const isStreetBegun = ([best]) =>
      categoryOf(best) === CATEGORY.street && isCalledAfter(town, best);
    const begun = rankSpelt('start');
    if (isPlain(begun)) {
      const hits = town.fame < FAME.large || isStreetBegun(begun) ? begun : rankSpelt('exact');
      if (isPlain(hits)) {
        // "Rue de la Gare, Nantes" may be on its way to Nantes-en-Ratier, but is not there yet.
        const isOurs = isCalledAfter(town, hits[0]) || standsApart(hits[0], town, towns);
        return { hits, outsideArea: town.fame >= FAME.known && !isOurs };
      }
    }
    if (town.fame >= FAME.large) return { hits: airportsOf(towns), outsideArea: true };
    const despiteSlip = rank(words, options);
    const isOutside = town.fame === FAME.known || despiteSlip.length === 0;
    return { hits: despiteSlip, outsideArea: isOutside };
  }

  function airportsOf(towns) {
    const served = towns.map(({ words }) => AIRPORT_OF_CITY.get(words.join(' ')));
    return [...new Set(served)].filter((entry) => entry >= 0).map((entry) => ({ entry }));
  }

  const isPostcodeOutside = (word) => isPostcode(word) && !isPostcodeOfArea(word) && !isKnown(word);

  return (text, { near, limit }) => {
    const words = queryWordsOf(text.slice(0, MOST_CHARACTERS), isKnown).slice(0, MOST_WORDS);
    if (words.length === 0) return { hits: [], outsideArea: false };

    const nameWords = nameWordsOf(words);
    const towns = gazetteer.townsIn(nameWords);
    if (words.some(isPostcodeOutside)) return { hits: airportsOf(towns), outsideArea: true };

    // An address ends with its town. Failing that, it may start with a well-known one.
    const lastAt = nameWords.findLastIndex((word) => !isNumber(word));
    const ours = towns.find(({ isOurs }) => isOurs);
    const ending = towns.find(({ to }) => to > lastAt);
    const opening = towns.find(({ from, fame }) => from === 0 && fame >= FAME.large);
    const isOutside = (town) => town && !town.isOurs && (!ours || town.fame >= FAME.large);
    const options = { near, limit, town: ours };
    const hasOurPostcode = words.some(isPostcode);

    const outside = hasOurPostcode ? null : [ending, !ours && opening].find(isOutside);
    if (outside?.words.length === nameWords.length) return answerTownOutside(outside, options);
    if (outside) return answerTextWithTown(words, outside, towns, options);

    const hits = rank(words, options);
    const [best] = hits;
    const isDoubtful = !best || (best.cost >= COST.slip && !isTown(categoryOf(best)));
    if (isDoubtful && gazetteer.resemblesFamous(nameWords)) {
      const airports = hits.filter((hit) => categoryOf(hit) === CATEGORY.airport);
      return { hits: airports, outsideArea: true };
    }
    // Sion is a village of ours, but mostly the Swiss city.
    const isOutshone = Boolean(ending?.isOurs) && ending.fame > FAME.none && !hasOurPostcode;
    const found = isDoubtful ? withResortsByEar(hits, words, options) : hits;
    return {
      hits: found.length > 0 ? found : rankLoosely(words, options),
      outsideArea: isOutshone && !standsApart(best, ending, towns),
    };
  };
}
