/** Answers the texts that name, or seem to name, a place outside the area. */
import { AIRPORTS } from '../../area/airports.js';
import { CATEGORY, isTown } from '../categories.js';
import { keyOf } from '../words.js';
import { COST } from './costs.js';
import { PROMINENCE } from './gazetteer.js';
import { isGuess, spelt } from './rank.js';

const AIRPORT_OF_CITY = new Map(
  AIRPORTS.flatMap(({ city }, entry) => city.map((name) => [keyOf(name), entry])),
);

function airportsOf(towns) {
  const served = towns.map(({ words }) => AIRPORT_OF_CITY.get(words.join(' ')));
  return [...new Set(served)].filter((entry) => entry >= 0).map((entry) => ({ entry }));
}

/** Flags `towns` as outside, and offers their airports before `hits`. */
export const flagged = (towns, hits = []) => ({
  hits: [...airportsOf(towns), ...hits],
  outsideArea: true,
});

export function openOutside({ rank, gazetteer, phonetic, facts }) {
  const { categoryOf, nameOf, liesIn } = facts;
  const isAirport = (hit) => categoryOf(hit) === CATEGORY.airport;
  const isCalledAfter = (town, hit) => nameOf(hit).includes(town.words.join(' '));

  /** "Saint-Bonn" is Saint-Bonnet half typed, and has nothing to do with Bonn. */
  const beginsTown = (words, hits) =>
    hits.some((hit) => isTown(categoryOf(hit)) && nameOf(hit).startsWith(words.join(' ')));

  /** Whether a hit owes nothing to a namesake of `town`: "Avenue de Genève", "Vernier, Nice". */
  function isClearlyOurs(hit, town, towns) {
    if (!hit) return false;
    if (isAirport(hit)) return true;
    if (!isTown(categoryOf(hit)) && town.from > 0 && isCalledAfter(town, hit)) return true;
    return towns.some((other) => other !== town && liesIn(other, hit));
  }

  /** The text is the name of a town outside, and no more. */
  function answerTownOutside(town, options) {
    const key = town.words.join(' ');
    const hits = rank(town.words, options);
    if (town.prominence === PROMINENCE.obscure)
      return { hits, outsideArea: !hits.some(({ cost }) => cost < COST.plural) };

    // "Bern" may be the start of Bernex, and a small town may share its name with a hamlet.
    const goesOn = (hit) => isTown(categoryOf(hit)) && nameOf(hit).startsWith(key);
    const isTwin = (hit) => categoryOf(hit) === CATEGORY.hamlet && nameOf(hit) === key;
    const kept = hits.filter(
      (hit) => goesOn(hit) || (town.prominence === PROMINENCE.known && isTwin(hit)),
    );
    return flagged([town], kept);
  }

  /** The text has the name of a town outside, which may also be part of ours: "Route de Genève". */
  function answerTextWithTown(words, town, towns, options) {
    const rankSpelt = (spelling) => rank(words, { ...options, spellings: spelt(town, spelling) });
    const isPlain = ([best]) => best?.cost < COST.typo + COST.looseCategory;
    // "Rue Claude Bern" is a street half typed, but "Rue Pasteur Paris" is not in Seyssinet-Pariset.
    const isStreetBegun = ([best]) =>
      categoryOf(best) === CATEGORY.street && isCalledAfter(town, best);
    const begun = rankSpelt('start');
    if (beginsTown(words, begun)) return { hits: begun, outsideArea: false };
    if (isPlain(begun)) {
      const hits =
        town.prominence < PROMINENCE.large || isStreetBegun(begun) ? begun : rankSpelt('exact');
      if (isPlain(hits)) {
        // "Rue de la Gare, Nantes" may be on its way to Nantes-en-Ratier, but is not there yet.
        const isOurs = isCalledAfter(town, hits[0]) || isClearlyOurs(hits[0], town, towns);
        return { hits, outsideArea: town.prominence >= PROMINENCE.known && !isOurs };
      }
    }
    if (town.prominence >= PROMINENCE.large) return flagged(towns);
    const despiteTypo = rank(words, options);
    const isOutside = town.prominence === PROMINENCE.known || despiteTypo.length === 0;
    return { hits: despiteTypo, outsideArea: isOutside };
  }

  /** Whether a notable town outside stands in a text that fits nothing: "London SW1A 2AA". */
  function hasTownOutside({ words, towns }, options) {
    const isNotable = ({ from, prominence }) =>
      prominence >= (from === 0 ? PROMINENCE.known : PROMINENCE.large);
    const town = towns.some(({ isOurs }) => isOurs) ? undefined : towns.find(isNotable);
    return town && rank(words, { ...options, spellings: spelt(town, 'start') }).length === 0;
  }

  /** For a text that matches nothing well: the answer if it is about a place outside, or null. */
  function answerMisspelt(query, hits, options) {
    const { nameWords, towns } = query;
    if (beginsTown(nameWords, hits)) return null;
    const isTownFirst = hits.length > 0 && isTown(categoryOf(hits[0]));
    if (!isTownFirst && gazetteer.resemblesFamous(nameWords)) {
      return flagged([], hits.filter(isAirport));
    }
    const soundAlikes = phonetic.townOutside(nameWords, hits);
    if (soundAlikes) return flagged([soundAlikes], hits.filter(phonetic.isNearTown));
    return isGuess(hits[0]) && hasTownOutside(query, options) ? flagged(towns) : null;
  }

  /** An airport's postal address is outside the area, but its name on the first line is not. */
  function unlessAirport(answer, [first], options) {
    const airport = answer.hits.find(isAirport);
    const saysAirport = first.length > 1 && first.some((word) => /^(airport|aeroport)$/.test(word));
    const isMeant = airport && saysAirport && rank(first, options)[0]?.entry === airport.entry;
    return isMeant ? { hits: [airport], outsideArea: false } : answer;
  }

  return { isClearlyOurs, answerTownOutside, answerTextWithTown, answerMisspelt, unlessAirport };
}
