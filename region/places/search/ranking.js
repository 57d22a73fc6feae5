import { CATEGORIES, CATEGORY, isTown } from '../categories.js';
import { BONUS, COST, NEARNESS_HALVED_M, WIDEST_GAP } from './costs.js';

const takesNumbers = (category) => category === CATEGORY.street || category.kind === 'hamlet';

/** Collects the best entries over several readings of one query. */
export class Ranking {
  /** `{ entry, score, cost, house }`, best first, each entry once. */
  #hits = [];
  #floor = -Infinity;

  /** `namedSettings` are those of a town that the query names in full. */
  constructor(index, entries, { near, size, namedSettings }) {
    this.index = index;
    this.entries = entries;
    this.size = size;
    this.namedSettings = namedSettings;
    this.metresTo = near ? entries.rulerFrom(near) : null;
  }

  get hits() {
    return this.#hits.filter(({ score }) => score >= this.#floor);
  }

  /** Scores every label that has all of `terms`, but for `spare` of them. */
  consider(terms, reading, spare = 0) {
    const { wordLabels, groupLabels, labelWeights } = this.index;
    const needed = terms.filter(({ isOptional }) => !isOptional);
    const rarest = (needed.length > 0 ? needed : terms)
      .toSorted((a, b) => a.labelCount - b.labelCount)
      .slice(0, spare + 1);
    const mostBonus =
      BONUS.wholeName +
      (this.namedSettings.size > 0 ? BONUS.namedTown : 0) +
      (this.metresTo ? BONUS.nearness : 0) +
      (reading.house ? BONUS.knownNumber : 0) -
      reading.cost;

    const seen = new Uint8Array(labelWeights.length);
    const scan = ({ starts, values }, list) => {
      for (let i = starts[list]; i < starts[list + 1]; i++) {
        const label = values[i];
        if (labelWeights[label] + mostBonus <= this.#floor) return;
        if (seen[label] === 0) this.#score(label, terms, reading, spare);
        seen[label] = 1;
      }
    };
    for (const term of rarest) {
      for (const word of term.words) scan(wordLabels, word);
      if (terms.length > 1) for (const group of term.groups) scan(groupLabels, group);
    }
  }

  #score(label, terms, reading, spare) {
    const { labelEntries, labelWeights, labelWords, omissionCosts } = this.index;
    const entry = labelEntries[label];
    const category = this.entries.category(entry);
    if (reading.house && !takesNumbers(category)) return;
    const setting = this.entries.setting(entry);
    const { values: words, starts } = labelWords;
    const first = starts[label];
    const length = starts[label + 1] - first;

    let cost = reading.cost;
    let used = 0;
    let previous = -1;
    let isNamed = false;
    let isSorted = false;
    let isSituated = false;
    let isLacking = false;
    let isSpecific = false;
    for (const term of terms) {
      // A word of the name also saves the cost of omitting it, which decides between matches.
      let at = -1;
      let byName = Infinity;
      for (let i = 0; i < length; i++) {
        const match = term.wordCosts[words[first + i]];
        if (match === 0 || used & (1 << i)) continue;
        const net = match + (i < previous ? COST.outOfOrder : 0) - omissionCosts[words[first + i]];
        if (net < byName) [at, byName] = [i, net];
      }
      const bySort = term.groupCosts[category.id] || Infinity;
      const bySetting = term.groupCosts[CATEGORIES.length + setting] || Infinity;
      const byGroup = Math.min(bySort, bySetting + (isSituated ? 0 : COST.surroundings));

      if (at >= 0 && byName <= byGroup && !(term.isOptional && byName > term.extraCost + 8)) {
        cost += byName + omissionCosts[words[first + at]] - 1;
        used |= 1 << at;
        previous = at;
        isSpecific ||= !term.isVague && omissionCosts[words[first + at]] === COST.omittedWord;
        isNamed ||= !term.isOptional || terms.length === 1 || terms.every((t) => t.isOptional);
      } else if (term.isOptional) {
        cost += Math.min(term.extraCost, bySetting - 1);
      } else if (byGroup < Infinity) {
        cost += byGroup - 1;
        if (byGroup === bySort) isSorted ||= bySort < COST.looseSort;
        else isSituated = true;
      } else if (spare-- > 0) {
        cost += COST.extraWord;
        isLacking = true;
      } else return;
    }
    // "Pharmacie Morzine" names no place, yet says enough.
    if (!isNamed && !(isSorted && isSituated)) return;
    // Without one of the words, being a chalet in Morzine does not.
    if (isLacking && !isSpecific) return;

    let omitted = 0;
    let isStart = true;
    for (let i = 0; i < length; i++) {
      const omission = omissionCosts[words[first + i]];
      const isMain = omission === COST.omittedWord;
      if (!(used & (1 << i))) omitted += omission + (isMain && isStart ? COST.omittedStart : 0);
      if (isMain) isStart = false;
    }

    const mostOmitted = isSorted ? COST.omittedAtMostOfSort : COST.omittedAtMost;
    let score = labelWeights[label] - cost - Math.min(omitted, mostOmitted);
    // A town's surroundings hold its neighbours' names: "Courchevel 1650" is not Courchevel 1850.
    const isAddress = isSituated && !isTown(category);
    if (omitted === 0 && (isAddress || cost < COST.unfinished + reading.cost))
      score += BONUS.wholeName;
    if (isAddress && this.namedSettings.size > 0) {
      score += this.namedSettings.has(setting) ? BONUS.namedTown : -COST.otherTown;
    }
    if (this.metresTo) score += BONUS.nearness / (1 + this.metresTo(entry) / NEARNESS_HALVED_M);
    const { house } = reading;
    if (house && this.entries.hasNumber(entry, house.number)) score += BONUS.knownNumber;
    if (score > this.#floor) this.#keep({ entry, score, cost, house });
  }

  #keep(hit) {
    const hits = this.#hits;
    const earlier = hits.findIndex(({ entry }) => entry === hit.entry);
    if (earlier >= 0 && hits[earlier].score >= hit.score) return;
    if (earlier >= 0) hits.splice(earlier, 1);
    hits.splice(hits.findLastIndex(({ score }) => score >= hit.score) + 1, 0, hit);
    hits.length = Math.min(hits.length, this.size);
    this.#floor = Math.max(hits[0].score - WIDEST_GAP, hits[this.size - 1]?.score ?? -Infinity);
  }
}
