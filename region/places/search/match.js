import { COST } from './costs.js';

/**
 * @typedef {object} Match
 * @property {number} cost The cost of the typed words.
 * @property {number} omitted The cost of the label's words that were not typed.
 * @property {number} unmatched How many typed words found nothing.
 * @property {boolean} isWhollyNamed Every main word of the label was typed.
 * @property {boolean} isByCategory A word gives the category: "pharmacie".
 * @property {boolean} isByContext A word says where the entry lies: its town or postcode.
 * @property {boolean} isByNeighbour That word names another village of the commune.
 * @property {boolean} isLocatedByTownAlone Only the town that the text names says where.
 */

/**
 * Pairs each term with a word of the label, or else with the words of its category and context.
 *
 * @returns {Match | null} null when more than `maxUnmatched` terms find nothing.
 */
export function matchLabel(index, label, categoryGroup, contextGroup, terms, maxUnmatched) {
  const { omissionCosts } = index;
  const { values: words, starts } = index.labelWords;
  const first = starts[label];
  const length = starts[label + 1] - first;

  let cost = 0;
  let used = 0;
  let previous = -1;
  let unmatched = 0;
  let isNamed = false;
  let isSpecific = false;
  let isByCategory = false;
  let isByContext = false;
  let isByNeighbour = false;
  let isLocatedByTown = false;
  let isLocatedOtherwise = false;
  for (const term of terms) {
    // A word of the name also saves the cost of omitting it, which decides between matches.
    let at = -1;
    let byName = Infinity;
    for (let i = 0; i < length; i++) {
      const match = term.wordCosts[words[first + i]] - 1;
      if (match < 0 || used & (1 << i)) continue;
      const net = match + (i < previous ? COST.outOfOrder : 0) - omissionCosts[words[first + i]];
      if (net < byName) {
        at = i;
        byName = net;
      }
    }
    const byCategory = (term.groupCosts[categoryGroup] || Infinity) - 1;
    const byContext = ((!term.isNameOnly && term.groupCosts[contextGroup]) || Infinity) - 1;
    const byGroup = Math.min(byCategory, byContext + (isByContext ? 0 : COST.surroundings));

    if (at >= 0 && byName <= byGroup) {
      const omission = omissionCosts[words[first + at]];
      cost += byName + omission;
      used |= 1 << at;
      previous = at;
      isSpecific ||= !term.isVague && omission === COST.omittedWord;
      isNamed ||= !term.isOptional || terms.every((other) => other.isOptional);
    } else if (term.isOptional) {
      cost += Math.min(term.extraCost, byContext);
    } else if (byGroup === Infinity) {
      if (++unmatched > maxUnmatched) return null;
      cost += COST.extraWord;
    } else if (byGroup === byCategory) {
      cost += byGroup;
      isByCategory ||= byCategory < COST.looseCategory;
    } else {
      cost += byGroup;
      isByContext = true;
      isByNeighbour ||= byContext >= COST.sameCommune;
      isLocatedByTown ||= term.isOfTown;
      isLocatedOtherwise ||= !term.isOfTown && !term.isWide;
    }
  }
  // "Pharmacie Morzine" names no place, yet says enough. With a word left over, it does not.
  if (!(isNamed || (isByCategory && isByContext)) || (unmatched > 0 && !isSpecific)) return null;

  let omitted = 0;
  let isStart = true;
  let isWhollyNamed = isSpecific;
  for (let i = 0; i < length; i++) {
    const omission = omissionCosts[words[first + i]];
    const isMain = omission === COST.omittedWord;
    if (!(used & (1 << i))) omitted += omission + (isMain && isStart ? COST.omittedStart : 0);
    if (isMain && !(used & (1 << i))) isWhollyNamed = false;
    if (isMain) isStart = false;
  }
  return {
    cost,
    omitted,
    unmatched,
    isWhollyNamed,
    isByCategory,
    isByContext,
    isByNeighbour,
    isLocatedByTownAlone: isLocatedByTown && !isLocatedOtherwise,
  };
}
