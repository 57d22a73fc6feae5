/**
 * Puts into French the words by which visitors ask for an airport or a station: in Dutch, German,
 * Italian, Spanish, Portuguese, the Nordic languages, Polish, Czech and Turkish, and by the names
 * of the trains. English is part of the index itself: see `MEANINGS` and the categories' words.
 */
const FRENCH = {
  aeroport: `vliegveld luchthaven flughafen flugplatz aeroporto aeropuerto flygplats lufthavn
    flyplass lentokentta lentoasema lotnisko letiste havalimani aerogare`,
  gare: `skitrein treinstation spoorwegstation trein bahnhof hauptbahnhof hbf bhf stazione treno estacion
    estacao jarnvagsstation tagstation togstation banegard togstasjon jernbanestasjon rautatieasema
    dworzec stacja nadrazi istasyonu eurostar thalys ouigo inoui lyria frecciarossa`,
  geneve: 'genfer ginebra genebra genewa genewie zeneva cenevre',
  nice: 'nizza niza nicea',
};

const TRANSLATIONS = new Map(
  Object.entries(FRENCH).flatMap(([french, words]) =>
    words.split(/\s+/).map((word) => [word, french]),
  ),
);

/** What follows such a word and says no more: "stazione ferroviaria di", "estación de tren". */
const COMPLEMENTS =
  /\b(aeroport|gare)( (de )?(gare|di|del|do|van|von|w|tren|trenes|comboios|ferroviari[ao]|ferroviaire|kolejow[ay]|internazionale|internacional)\b)+/g;

const SKI_TRAIN = /\b(ski|snow) train\b/g;
const FRENCH_SIDE =
  /\b((cote|secteur|sector|lato|settore|lado) (france|francais|francese?)|(french|france|franse|franzosischer?) (side|sector|kant|zijde|seite|sektor))\b/g;

/** From this many letters, the word being typed is taken for the foreign word that starts so. */
const SHORTEST_START = 4;

export function inFrench(words, lexicon) {
  function completed(start) {
    const [from, to] = lexicon.startingWith(start);
    if (start.length < SHORTEST_START || to > from) return undefined;
    return [...TRANSLATIONS].find(([word]) => word.startsWith(start))?.[1];
  }
  const isBeingTyped = (at) => at > 0 && at === words.length - 1;
  const translated = words.map(
    (word, at) => TRANSLATIONS.get(word) ?? (isBeingTyped(at) ? completed(word) : null) ?? word,
  );
  return translated
    .join(' ')
    .replace(SKI_TRAIN, 'gare')
    .replace(FRENCH_SIDE, 'secteur francais')
    .replace(COMPLEMENTS, '$1')
    .split(' ')
    .filter(Boolean);
}
