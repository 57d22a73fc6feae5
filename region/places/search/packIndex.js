/**
 * Builds the search index. A *label* is one name of an entry, as a list of words. A *group* is a
 * category or a context (commune, village and postcode): its words describe all of its entries.
 */
import { packLists } from '../../pack/lists.js';
import { CATEGORIES, CATEGORY } from '../categories.js';
import { LODGING_WORDS, SMALL_WORDS, STREET_WORDS, keyOf, namesOf, wordsOf } from '../words.js';
import { COST } from './costs.js';
import { packLexicon } from './lexicon.js';

/** A label's words are tracked in the bits of one integer. */
const MOST_WORDS = 24;

function labelsOf(entry, id) {
  const names = namesOf(entry).map(keyOf);
  if (entry.commune?.centre === entry)
    names.push(keyOf(entry.commune.name), ...entry.commune.postcodes);
  // Spelt as one word, "valthorens" is found even with a typo in it.
  if (entry.category === CATEGORY.resort) names.push(names[0].replaceAll(' ', ''));
  return [...new Set(names)].filter(Boolean).map((key, i) => ({
    entry: id,
    words: key.split(' ').slice(0, MOST_WORDS),
    weight: Math.max(0, entry.weight - (i > 0 ? COST.alias : 0)),
  }));
}

/** Each word with the lowest cost at which one of `[names, cost]` offers it. */
function wordCosts(offers, partCost) {
  const costs = new Map();
  for (const [names, cost] of offers) {
    for (const words of names.map(wordsOf)) {
      const isPart = words.filter((word) => !SMALL_WORDS.has(word)).length > 1;
      for (const word of words) {
        const price = cost + (isPart && !SMALL_WORDS.has(word) ? partCost : 0);
        costs.set(word, Math.min(costs.get(word) ?? Infinity, price));
      }
    }
  }
  return costs;
}

function omissionCost(word) {
  if (SMALL_WORDS.has(word)) return COST.omittedSmallWord;
  const isCommon = STREET_WORDS.has(word) || LODGING_WORDS.has(word);
  return isCommon ? COST.omittedCommonWord : COST.omittedWord;
}

/** `contexts` are `{ names, otherNames }`: what says that context, and what only says its commune. */
export function packIndex(entries, contexts, contextOf) {
  // Heaviest first, so that a search can leave a list once the rest cannot win.
  const labels = entries.flatMap(labelsOf).sort((a, b) => b.weight - a.weight);
  const groups = [
    ...CATEGORIES.map(({ words, looseWords }) =>
      wordCosts(
        [
          [[words], COST.category],
          [[looseWords], COST.looseCategory],
        ],
        0,
      ),
    ),
    ...contexts.map(({ names, otherNames }) =>
      wordCosts(
        [
          [names, 0],
          [otherNames, COST.sameCommune],
        ],
        COST.partOfName,
      ),
    ),
  ];

  const vocabulary = new Set(groups.flatMap((costs) => [...costs.keys()]));
  for (const { words } of labels) for (const word of words) vocabulary.add(word);
  const words = [...vocabulary].sort();
  const ids = new Map(words.map((word, id) => [word, id]));
  const emptyLists = (items) => items.map(() => []);

  const [wordLabels, groupLabels] = [emptyLists(words), emptyLists(groups)];
  labels.forEach((label, id) => {
    const entry = entries[label.entry];
    for (const word of new Set(label.words)) wordLabels[ids.get(word)].push(id);
    groupLabels[entry.category.id].push(id);
    groupLabels[CATEGORIES.length + contextOf(entry)].push(id);
  });
  const wordGroups = emptyLists(words);
  groups.forEach((costs, group) => {
    for (const [word, cost] of costs) wordGroups[ids.get(word)].push(group, cost);
  });

  return {
    lexicon: packLexicon(words),
    omissionCosts: Uint8Array.from(words, omissionCost),
    labelEntries: Uint32Array.from(labels, ({ entry }) => entry),
    labelWeights: Uint8Array.from(labels, ({ weight }) => weight),
    labelWords: packLists(labels.map((label) => label.words.map((word) => ids.get(word)))),
    wordLabels: packLists(wordLabels),
    wordGroups: packLists(wordGroups),
    groupLabels: packLists(groupLabels),
  };
}
