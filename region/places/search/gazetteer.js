/** The whole names of towns, ours and others, to tell which town a query speaks of. */
import { listAt, packLists } from '../../pack/lists.js';
import { CATEGORY, isTown } from '../categories.js';
import { readTable } from '../table.js';
import { FILLER_WORDS, isPostcode, keyOf, namesOf, wordsOf } from '../words.js';
import { openPhoneticIndex, packPhoneticIndex } from './phoneticIndex.js';
import { Lexicon, packLexicon } from './lexicon.js';

export const OUTSIDE_TOWNS = new URL('../../starter/outside.csv', import.meta.url);
export const OUTSIDE_NAMES = new URL('../outside-names.csv', import.meta.url);

/** How surely a name means a place outside: `none` when a town of ours has the better claim. */
export const PROMINENCE = { none: 0, obscure: 1, known: 2, large: 3, famous: 4 };

function prominenceOf(population) {
  if (population >= 100_000) return PROMINENCE.famous;
  if (population >= 20_000) return PROMINENCE.large;
  return population >= 5000 ? PROMINENCE.known : PROMINENCE.obscure;
}

const LONGEST_NAME = 8;

/**
 * A town's name within a text.
 *
 * @typedef {object} NamedTown
 * @property {string[]} words
 * @property {number} from Where these words start in the text.
 * @property {number} to Where they end.
 * @property {number} prominence That of the place outside which bears the name.
 * @property {Uint32Array} contexts Those of our towns which bear it.
 * @property {boolean} isOurs Whether there are any.
 */

const startsOf = (key) => Array.from(key, (_, i) => key.slice(0, i + 1));

/** The words by which towns are looked up. */
export const nameWordsOf = (words) =>
  words.filter((word) => !FILLER_WORDS.has(word) && !isPostcode(word));

/** The greatest prominence outside against which one of our towns keeps its name to itself. */
function standingOf({ category, commune }) {
  if (category === CATEGORY.resort) return PROMINENCE.famous;
  if (category !== CATEGORY.commune) return PROMINENCE.obscure;
  return prominenceOf(commune.population) >= PROMINENCE.known
    ? PROMINENCE.famous
    : PROMINENCE.known;
}

/** `contextsByTown` maps the keys of our towns' names to the contexts that lie in them. */
export function packGazetteer(contextsByTown, entries, frenchCommunes) {
  const prominences = new Map();
  function add(name, prominence) {
    const key = nameWordsOf(wordsOf(name)).join(' ');
    if (key) prominences.set(key, Math.max(prominences.get(key) ?? PROMINENCE.none, prominence));
  }
  for (const { name, population } of frenchCommunes) add(name, prominenceOf(population));
  // This table holds the small towns just over our borders, which riders do ask for.
  for (const { name, population } of readTable(OUTSIDE_TOWNS)) {
    add(name, Math.max(PROMINENCE.known, prominenceOf(Number(population))));
  }
  // Whoever types "Mer" or "St Julien" is on the way to a town of ours, not to a small one far off.
  const mainTowns = entries.filter(({ category }) => ['resort', 'commune'].includes(category.kind));
  for (const start of mainTowns.flatMap(namesOf).map(keyOf).flatMap(startsOf)) {
    if (prominences.get(start) === PROMINENCE.known) prominences.set(start, PROMINENCE.obscure);
  }
  for (const { names, population } of readTable(OUTSIDE_NAMES)) {
    for (const name of names.split('|')) add(name, prominenceOf(Number(population)));
  }
  for (const town of entries.filter(({ category }) => isTown(category))) {
    for (const key of namesOf(town).map(keyOf)) {
      if (prominences.get(key) <= standingOf(town)) prominences.delete(key);
    }
  }

  const knownOutside = [...prominences].filter(([, prominence]) => prominence >= PROMINENCE.known);
  const soundAlikes = [
    ...knownOutside.map(([key, standing]) => ({ key, standing, isOurs: false })),
    ...mainTowns.flatMap((town) =>
      namesOf(town).map((name) => ({
        key: keyOf(name),
        standing: standingOf(town),
        isOurs: true,
      })),
    ),
  ];

  const keys = [...new Set([...prominences.keys(), ...contextsByTown.keys()])].sort();
  return {
    lexicon: packLexicon(keys),
    phoneticIndex: packPhoneticIndex(soundAlikes),
    prominences: Uint8Array.from(keys, (key) => prominences.get(key) ?? PROMINENCE.none),
    contexts: packLists(keys.map((key) => [...(contextsByTown.get(key) ?? [])])),
  };
}

export class Gazetteer {
  constructor({ lexicon, phoneticIndex, prominences, contexts }) {
    Object.assign(this, {
      lexicon: new Lexicon(lexicon),
      townsSoundingLike: openPhoneticIndex(phoneticIndex),
      prominences,
      contexts,
    });
  }

  /** @returns {NamedTown | null} */
  #townOf(words, from, to) {
    const name = words.slice(from, to);
    const id = this.lexicon.find(name.join(' '));
    if (id < 0) return null;
    const contexts = listAt(this.contexts, id);
    return {
      words: name,
      from,
      to,
      prominence: this.prominences[id],
      contexts,
      isOurs: contexts.length > 0,
    };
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

  /** Whether the words are one typo away from a famous place outside: "Marseile". */
  resemblesFamous(words) {
    const text = words.join(' ');
    let found = false;
    if (text.length >= 5) {
      this.lexicon.similar(text, 1, (id) => {
        found ||=
          this.prominences[id] === PROMINENCE.famous && listAt(this.contexts, id).length === 0;
      });
    }
    return found;
  }
}
