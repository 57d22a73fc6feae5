import { LRUCache } from 'lru-cache';
import { entrancesOf, exitsOf, wayAlongOneMove, withOffRoad } from './ends.js';
import { AWAY, TOWARD } from './layout.js';
import { costOf, timeOf } from './search.js';
import { chooseTransitNodes, TransitTable } from './transit.js';

/** A place takes about 12 kB, and a set of closures up to 10 MB. */
const REMEMBERED_PLACES = 3000;
const REMEMBERED_CLOSURES = 8;

const BUCKET_MASK = 2 ** 14 - 1;
/** An entry of a bucket: its vertex, its origin, its position in that origin, and the next entry. */
const [ORIGIN, POSITION, NEXT, ENTRY_SIZE] = [1, 2, 3, 4];

/** Small integers are far quicker as keys than text. Two places that share one take turns. */
const keyOf = ({ lat, lng }, closureSet) =>
  Math.imul(Math.imul(lat * 1e7, 0x9e3779b1) ^ (lng * 1e7), 0x85ebca6b) ^ closureSet;

/**
 * Times between many places, each of which is snapped and searched once. A long way runs through
 * transit nodes (see transit.js). A short one may turn below them, at a vertex that the searches of
 * both its ends reach: origins are put in buckets by vertex to find those.
 */
export class TravelTimes {
  #sections;
  #snapper;
  #search;
  #transitNodes;
  #origins = new LRUCache({ max: REMEMBERED_PLACES });
  #destinations = new LRUCache({ max: REMEMBERED_PLACES });
  #closures = new LRUCache({ max: REMEMBERED_CLOSURES });
  #closureSets = 0;
  #buckets = new Int32Array(BUCKET_MASK + 1);
  #entries = new Int32Array(0);
  #local = new Float64Array(0);

  constructor(sections, snapper, search) {
    this.#sections = sections;
    this.#snapper = snapper;
    this.#search = search;
    this.#transitNodes = chooseTransitNodes(sections);
  }

  #prepare({ lat, lng, heading = null }, direction, { closed, closureSet, transit }) {
    const isOrigin = direction === AWAY;
    const snapped = this.#snapper[isOrigin ? 'carAt' : 'stopAt']({ lat, lng, heading }, closed);
    const end = snapped.refusal ? { candidates: [] } : snapped;
    const seeds = (isOrigin ? exitsOf : entrancesOf)(this.#sections, end);
    const { numberOf } = this.#transitNodes;
    const { vertices, weights, access } = this.#search.climbTo(numberOf, seeds, closed, direction);
    const exits = isOrigin ? transit.neededExits(access) : [];
    return {
      lat,
      lng,
      heading,
      closureSet,
      end,
      offRoad: end.offRoad === true,
      // A bit for each edge that it lies on, folded into one word: most pairs share none.
      edgeBits: end.candidates.reduce((bits, { move }) => bits | (1 << (move >> 1)), 0),
      vertices,
      weights,
      exitNodes: new Int16Array(exits.map(({ node }) => node)),
      exitWeights: new Float64Array(exits.map(({ weight }) => weight)),
      fromTransit: isOrigin ? null : transit.weightsTo(access),
    };
  }

  #placeAt(point, direction, closures) {
    const places = direction === AWAY ? this.#origins : this.#destinations;
    const key = keyOf(point, closures.closureSet);
    let place = places.get(key);
    const isKnown =
      place?.closureSet === closures.closureSet &&
      place.lat === point.lat &&
      place.lng === point.lng &&
      place.heading === (point.heading ?? null);
    if (!isKnown) places.set(key, (place = this.#prepare(point, direction, closures)));
    return place;
  }

  #fillBuckets(origins) {
    const size = ENTRY_SIZE * origins.reduce((count, { vertices }) => count + vertices.length, 1);
    if (this.#entries.length < size) this.#entries = new Int32Array(2 * size);
    const buckets = this.#buckets;
    const entries = this.#entries;
    for (let origin = 0, at = ENTRY_SIZE; origin < origins.length; origin++) {
      const { vertices } = origins[origin];
      for (let i = 0; i < vertices.length; i++, at += ENTRY_SIZE) {
        entries[at] = vertices[i];
        entries[at + ORIGIN] = origin;
        entries[at + POSITION] = i;
        entries[at + NEXT] = buckets[vertices[i] & BUCKET_MASK];
        buckets[vertices[i] & BUCKET_MASK] = at;
      }
    }
  }

  #emptyBuckets(origins) {
    for (const { vertices } of origins) {
      for (let i = 0; i < vertices.length; i++) this.#buckets[vertices[i] & BUCKET_MASK] = 0;
    }
  }

  /** Sets `best` to the weight of each origin's best way to a place that passes no transit node. */
  #findLocalWays(origins, { vertices, weights }, best) {
    const entries = this.#entries;
    for (let i = 0; i < origins.length; i++) best[i] = Infinity;
    for (let i = 0; i < vertices.length; i++) {
      for (let at = this.#buckets[vertices[i] & BUCKET_MASK]; at > 0; at = entries[at + NEXT]) {
        if (entries[at] !== vertices[i]) continue;
        const origin = entries[at + ORIGIN];
        const weight = origins[origin].weights[entries[at + POSITION]] + weights[i];
        if (weight < best[origin]) best[origin] = weight;
      }
    }
  }

  #fillColumn(seconds, column, width, origins, to) {
    const { fromTransit, edgeBits } = to;
    const local = this.#local;
    this.#findLocalWays(origins, to, local);
    for (let row = 0; row < origins.length; row++) {
      const from = origins[row];
      const { exitNodes, exitWeights } = from;
      let best = local[row];
      for (let i = 0; i < exitNodes.length; i++) {
        const weight = exitWeights[i] + fromTransit[exitNodes[i]];
        if (weight < best) best = weight;
      }
      let time = best < Infinity ? timeOf(best) : Infinity;
      if (from.edgeBits & edgeBits) {
        const along = wayAlongOneMove(this.#sections, from.end, to.end, costOf(best), 0);
        if (along) time = along.time;
      }
      seconds[row * width + column] =
        to.offRoad && time < Infinity ? withOffRoad(from.end, to.end, time).seconds : time / 1000;
    }
  }

  #fill(seconds, fromPoints, toPoints, closures) {
    const origins = fromPoints.map((point) => this.#placeAt(point, AWAY, closures));
    const destinations = toPoints.map((point) => this.#placeAt(point, TOWARD, closures));
    if (this.#local.length < origins.length) this.#local = new Float64Array(origins.length);
    this.#fillBuckets(origins);
    destinations.forEach((to, j) => this.#fillColumn(seconds, j, destinations.length, origins, to));
    this.#emptyBuckets(origins);
    return seconds;
  }

  /** `closed[label]` is 1 for the arcs that may not be used. */
  avoiding(closed) {
    const name = String.fromCharCode(...closed);
    const closures = this.#closures.get(name) ?? {
      closed,
      closureSet: this.#closureSets++,
      transit: new TransitTable(this.#transitNodes, this.#search, closed),
    };
    this.#closures.set(name, closures);
    const one = new Float64Array(1);
    return {
      between: (from, to) => this.#fill(one, [from], [to], closures)[0],
      table: (from, to = from) =>
        this.#fill(new Float64Array(from.length * to.length), from, to, closures),
    };
  }
}
