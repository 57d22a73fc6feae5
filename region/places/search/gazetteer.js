/** The whole names of towns, ours and others, to tell which town a query speaks of. */
import { listAt, packLists } from '../../pack/lists.js';
import { CATEGORY, isTown } from '../categories.js';
import { readTable } from '../table.js';
import { FILLER_WORDS, isPostcode, keyOf, namesOf, wordsOf } from '../words.js';
import { openEar, packEar } from './ear.js';
import { Lexicon, packLexicon } from './lexicon.js';

export const OUTSIDE_TOWNS = new URL('../../starter/outside.csv', import.meta.url);
export const OUTSIDE_NAMES = new URL('../outside-names.csv', import.meta.url);

/** How surely a name means a place outside: `none` when a town of ours has the better claim. */
export const FAME = { none: 0, obscure: 1, known: 2, large: 3, famous: 4 };

function fameOf(population) {
  if (population >= 100_000) return FAME.famous;
  if (population >= 20_000) return FAME.large;
  return population >= 5000 ? FAME.known : FAME.obscure;
}

const LONGEST_NAME = 8;

/** The words by which towns are looked up. */
export const nameWordsOf = (words) =>
  words.filter((word) => !FILLER_WORDS.has(word) && !isPostcode(word));

/** The greatest fame outside against which one of our towns keeps its name to itself. */
function standingOf({ category, commune }) {
  if (category === CATEGORY.resort) return FAME.famous;
  if (category !== CATEGORY.commune) return FAME.obscure;
  return fameOf(commune.population) >= FAME.known ? FAME.famous : FAME.known;
}

/** `settingsByTown` maps the keys of our towns' names to the settings that lie in them. */
export function packGazetteer(settingsByTown, entries, frenchCommunes) {
  const fames = new Map();
  function add(name, fame) {
    const key = nameWordsOf(wordsOf(name)).join(' ');
    if (key) fames.set(key, Math.max(fames.get(key) ?? FAME.none, fame));
  }
  for (const { name, population } of frenchCommunes) add(name, fameOf(population));
  // This table holds the small towns just over our borders, which riders do ask for.
  for (const { name, population } of readTable(OUTSIDE_TOWNS)) {
    add(name, Math.max(FAME.known, fameOf(Number(population))));
  }
  for (const { names, population } of readTable(OUTSIDE_NAMES)) {
    for (const name of names.split('|')) add(name, fameOf(Number(population)));
  }
  for (const town of entries.filter(({ category }) => isTown(category))) {
    for (const key of namesOf(town).map(keyOf)) {
      if (fames.get(key) <= standingOf(town)) fames.delete(key);
    }
  }

  const heardOutside = [...fames].filter(([, fame]) => fame >= FAME.known);
  const heard = [
    ...heardOutside.map(([key, standing]) => ({ key, standing, isOurs: false })),
    ...entries
      .filter(({ category }) => ['resort', 'commune'].includes(category.kind))
      .flatMap((town) =>
        namesOf(town).map((name) => ({
          key: keyOf(name),
          standing: standingOf(town),
          isOurs: true,
        })),
      ),
  ];

  const keys = [...new Set([...fames.keys(), ...settingsByTown.keys()])].sort();
  return {
    lexicon: packLexicon(keys),
    ear: packEar(heard),
    fames: Uint8Array.from(keys, (key) => fames.get(key) ?? FAME.none),
    settings: packLists(keys.map((key) => [...(settingsByTown.get(key) ?? [])])),
  };
}

export class Gazetteer {
  constructor({ lexicon, ear, fames, settings }) {
    Object.assign(this, { lexicon: new Lexicon(lexicon), hear: openEar(ear), fames, settings });
  }

  /** `{ words, from, to, fame, settings }` when these words name a town. Ours have settings. */
  #townOf(words, from, to) {
    const name = words.slice(from, to);
    const id = this.lexicon.find(name.join(' '));
    if (id < 0) return null;
    const settings = listAt(this.settings, id);
    return { words: name, from, to, fame: this.fames[id], settings, isOurs: settings.length > 0 };
  }

  /** The towns named in `words`, from the last to the first, each by its longest name. */
  townsIn(words) {
    const towns = [];
    for (let to = words.length; to > 0;) {
      let town = null;
      for (let from = Math.max(0, to - LONGEST_NAME); from < to && !town; from++) {
        town = this.#townOf(words, from, to);
      }
      if (town) towns.push(town);
      to = town ? town.from : to - 1;
    }
    return towns;
  }

  /** Whether the words are one slip away from a famous place outside: "Marseile". */
  resemblesFamous(words) {
    const text = words.join(' ');
    let found = false;
    if (text.length >= 5) {
      this.lexicon.similar(text, 1, (id) => {
        found ||= this.fames[id] === FAME.famous && listAt(this.settings, id).length === 0;
      });
    }
    return found;
  }
}
