import { COST } from './costs.js';

/**
 * Pairs each term with a word of the label, or else with the groups of its sort and its setting.
 * Returns null when more than `spare` terms find nothing, and otherwise the `cost` of the terms,
 * the cost of the words `omitted`, and which groups were called upon.
 */
export function matchLabel(index, label, sortGroup, settingGroup, terms, spare) {
  const { omissionCosts } = index;
  const { values: words, starts } = index.labelWords;
  const first = starts[label];
  const length = starts[label + 1] - first;

  let cost = 0;
  let used = 0;
  let previous = -1;
  let lacking = 0;
  let isNamed = false;
  let isSpecific = false;
  let isSorted = false;
  let isSituated = false;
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
    const bySort = (term.groupCosts[sortGroup] || Infinity) - 1;
    const bySetting = ((!term.isNameOnly && term.groupCosts[settingGroup]) || Infinity) - 1;
    const byGroup = Math.min(bySort, bySetting + (isSituated ? 0 : COST.surroundings));

    if (at >= 0 && byName <= byGroup) {
      const omission = omissionCosts[words[first + at]];
      cost += byName + omission;
      used |= 1 << at;
      previous = at;
      isSpecific ||= !term.isVague && omission === COST.omittedWord;
      isNamed ||= !term.isOptional || terms.every((other) => other.isOptional);
    } else if (term.isOptional) {
      cost += Math.min(term.extraCost, bySetting);
    } else if (byGroup === Infinity) {
      if (++lacking > spare) return null;
      cost += COST.extraWord;
    } else if (byGroup === bySort) {
      cost += byGroup;
      isSorted ||= bySort < COST.looseSort;
    } else {
      cost += byGroup;
      isSituated = true;
      isByNeighbour ||= bySetting >= COST.sameCommune;
      isLocatedByTown ||= term.isOfTown;
      isLocatedOtherwise ||= !term.isOfTown && !term.isWide;
    }
  }
  // "Pharmacie Morzine" names no place, yet says enough. With a word left over, it does not.
  if (!(isNamed || (isSorted && isSituated)) || (lacking > 0 && !isSpecific)) return null;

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
    lacking,
    isWhollyNamed,
    isSorted,
    isSituated,
    isByNeighbour,
    isLocatedByTownAlone: isLocatedByTown && !isLocatedOtherwise,
  };
}
