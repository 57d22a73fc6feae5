/** A ski area is no place to drive to, so its name gives its resorts to choose from. */
import { CATEGORY, isTown } from '../categories.js';
import { readTable } from '../table.js';
import { FILLER_WORDS, SMALL_WORDS, wordsOf } from '../words.js';
import { COST } from './costs.js';
import { Lexicon, packLexicon } from './lexicon.js';
import { distinct } from './rank.js';

/** @type {{ names: string[], resorts: string[] }[]} */
export const SKI_AREAS = readTable(new URL('../ski-areas.csv', import.meta.url)).map((row) => ({
  names: row.names.split('|'),
  resorts: row.resorts.split('|'),
}));

const SKI_WORDS = /\b(domaine skiable|ski area|ski|skigebie[dt]|resorts?)\b|^domaine/g;
/** From this many letters, a name may have a typo or be unfinished. */
const SHORTEST_INEXACT = 7;

const areaKeyOf = (words) =>
  words
    .filter((word) => !SMALL_WORDS.has(word) && !FILLER_WORDS.has(word))
    .join(' ')
    .replace(SKI_WORDS, '')
    .replaceAll(' ', '');

export function openSkiAreas(entries) {
  const resortEntries = new Map();
  for (let entry = 0; entry < entries.count; entry++) {
    if (entries.category(entry) === CATEGORY.resort) resortEntries.set(entries.name(entry), entry);
  }
  const hitsByKey = new Map(
    SKI_AREAS.flatMap(({ names, resorts }) => {
      const known = resorts.filter((name) => resortEntries.has(name));
      const hits = known.map((name) => ({ entry: resortEntries.get(name) }));
      return hits.length > 0 ? names.map((name) => [areaKeyOf(wordsOf(name)), hits]) : [];
    }),
  );
  const keys = [...hitsByKey.keys()].sort();
  const lexicon = new Lexicon(packLexicon(keys));

  function nearestKey(key) {
    let nearest = keys.find((other) => other.startsWith(key));
    lexicon.similar(key, 1, (id) => (nearest ??= keys[id]));
    return nearest;
  }

  return {
    /** Puts an area's resorts ahead of `answer`, when the words are its name or nearly. */
    withResorts(words, answer, limit) {
      const key = areaKeyOf(words);
      const plain = answer.hits.filter(({ cost }) => cost < COST.typo);
      const isSure = ({ entry, cost }) => cost < COST.unfinished || isTown(entries.category(entry));
      const mayBeInexact = !plain.some(isSure) && key.length >= SHORTEST_INEXACT;
      const resorts = hitsByKey.get(key) ?? (mayBeInexact && hitsByKey.get(nearestKey(key)));
      if (!resorts) return answer;
      return { hits: distinct([...resorts, ...plain]).slice(0, limit), outsideArea: false };
    },

    /** The words without an area that only places one of its resorts: "Méribel, Three Valleys". */
    withoutArea(words) {
      const places = (area, rest) =>
        hitsByKey
          .get(areaKeyOf(area))
          ?.some(({ entry }) =>
            wordsOf(entries.name(entry)).some((word) => word.length > 3 && rest.includes(word)),
          );
      for (let at = 1; at < words.length; at++) {
        const [before, after] = [words.slice(0, at), words.slice(at)];
        if (places(after, before)) return before;
        if (places(before, after)) return after;
      }
      return words;
    },
  };
}
