import { listLength } from '../../pack/lists.js';
import { CATEGORIES, CATEGORY, isTown } from '../categories.js';
import { BONUS, COST, NEARNESS_HALVED_M, WIDEST_GAP } from './costs.js';
import { matchLabel } from './match.js';

/** The levels of a resort go by their altitudes. */
const isAltitude = (word) => /^[12]\d\d0$/.test(word);
const takesNumbers = (category) => category === CATEGORY.street || category.kind === 'hamlet';

/**
 * Comparisons of a typed word with a label, after which a search settles for what it has. Real
 * queries need far fewer; a text made only of the commonest words would take a second.
 */
const MOST_COMPARISONS = 300_000;

/** Collects the best entries over several readings of one query. */
export class Ranking {
  /** `{ entry, score, cost, house }` and how each matched, best first, each entry once. */
  #hits = [];
  #floor = -Infinity;
  #comparisons = 0;

  /** `namedContexts` are those of a town that the query names in full. */
  constructor(index, entries, { near, withinM, size, namedContexts }) {
    this.index = index;
    this.entries = entries;
    this.withinM = withinM;
    this.size = size;
    this.namedContexts = namedContexts;
    this.metresTo = near ? entries.distancesFrom(near) : null;
  }

  get hits() {
    return this.#hits.filter(({ score }) => score >= this.#floor);
  }

  /** Scores every label that has all of `terms`, but for `maxUnmatched` of them. */
  consider(terms, reading, maxUnmatched = 0) {
    const { wordLabels, groupLabels, labelWeights, labelEntries, labelWords } = this.index;
    const needed = terms.filter(({ isOptional }) => !isOptional);
    const rarest = (needed.length > 0 ? needed : terms)
      .toSorted((a, b) => a.labelCount - b.labelCount)
      .slice(0, maxUnmatched + 1);
    const leastCostOf = ({ leastCost }) =>
      Math.min(leastCost, maxUnmatched > 0 ? COST.extraWord : Infinity);
    const bestCase =
      (this.namedContexts.size > 0 ? BONUS.namedTown : 0) +
      (reading.house ? BONUS.knownNumber : 0) -
      terms.reduce((cost, term) => cost + leastCostOf(term), reading.cost);
    const mostBonus = BONUS.wholeName + (this.metresTo ? BONUS.nearness : 0);

    // Lists run from the weightiest label down. One that cannot reach the floor is not compared.
    const seen = new Uint8Array(labelWeights.length);
    const scan = ({ starts, values }, list, addedCost) => {
      for (let i = starts[list]; i < starts[list + 1]; i++) {
        const label = values[i];
        const shortfall = this.#floor - (labelWeights[label] + bestCase - addedCost);
        if (mostBonus <= shortfall) return;
        if (seen[label] === 1) continue;
        if (this.withinM && this.metresTo(labelEntries[label]) > this.withinM) continue;
        const nearness = this.#nearnessOf(labelEntries[label]);
        const mayBeWhole = listLength(labelWords, label) <= terms.length;
        if (nearness + (mayBeWhole ? BONUS.wholeName : 0) <= shortfall) continue;
        if ((this.#comparisons += terms.length) > MOST_COMPARISONS) return;
        seen[label] = 1;
        this.#score(label, terms, reading, maxUnmatched);
      }
    };
    for (const term of rarest) {
      const above = (costs, id) => costs[id] - 1 - leastCostOf(term);
      for (const word of term.words) scan(wordLabels, word, above(term.wordCosts, word));
      if (terms.length === 1) continue;
      for (const group of term.groups) scan(groupLabels, group, above(term.groupCosts, group));
    }
  }

  #nearnessOf(entry) {
    return this.metresTo ? BONUS.nearness / (1 + this.metresTo(entry) / NEARNESS_HALVED_M) : 0;
  }

  #score(label, terms, reading, maxUnmatched) {
    const { index, entries, namedContexts } = this;
    const { house } = reading;
    const entry = index.labelEntries[label];
    const category = entries.category(entry);
    if (house && !takesNumbers(category)) return;
    const context = entries.context(entry);
    const match = matchLabel(
      index,
      label,
      category.id,
      CATEGORIES.length + context,
      terms,
      maxUnmatched,
    );
    if (!match) return;

    const { omitted, isByCategory, isByContext, isByNeighbour } = match;
    const cost = reading.cost + match.cost;
    const mostOmitted = isByCategory ? COST.omittedAtMostOfCategory : COST.omittedAtMost;
    let score = index.labelWeights[label] - cost - Math.min(omitted, mostOmitted);

    // A station goes by its town's name, so "Sallanches 74700" is no address of it.
    const isAddress = isByContext && !isTown(category) && category !== CATEGORY.train;
    // "Méribel Village, Les Allues" is whole, but "Courchevel 1650" is not Courchevel 1850.
    const isPlacedTown = isByContext && isTown(category) && !isByCategory && !isByNeighbour;
    const isWhole = omitted === 0 && (isAddress || isPlacedTown || match.cost < COST.unfinished);
    if (isWhole) score += BONUS.wholeName;
    const isOtherLevel = isTown(category) && isByNeighbour && reading.words.some(isAltitude);
    if (isOtherLevel) score -= COST.sameCommune;
    if (isAddress && namedContexts.size > 0) {
      score += namedContexts.has(context) ? BONUS.namedTown : -COST.otherTown;
    }
    score += this.#nearnessOf(entry);
    if (house && entries.hasNumber(entry, house.number)) score += BONUS.knownNumber;
    if (score > this.#floor) this.#keep({ ...match, entry, score, cost, house });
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
