import { LRUCache } from 'lru-cache';
import { entrancesOf, exitsOf, wayAlongOneMove, withOffRoad } from './ends.js';
import { AWAY, TOWARD } from './layout.js';
import { HUB, UNREACHED } from './search.js';

/** For each direction. A place takes about 5 kB in all. */
const REMEMBERED_PLACES = 6000;
const REMEMBERED_CLOSURES = 100;

/** Small integers are far quicker as keys than text. Two places that share one take turns. */
const keyOf = ({ lat, lng }, closures) =>
  Math.imul(Math.imul(lat * 1e7, 0x9e3779b1) ^ (lng * 1e7), 0x85ebca6b) ^ closures.number;

/**
 * Times between many places, by hub labels. A place's label lists the vertices that its search of
 * the hierarchy reaches, and the best way between two places passes through a hub of both. So a
 * place is snapped and searched once, and a pair then costs a few dozen look-ups.
 */
export class TravelTimes {
  #sections;
  #snapper;
  #search;
  /** Where each vertex is in the label of the destination at hand. Stale for those not in it. */
  #hubAt;
  #places = { [AWAY]: null, [TOWARD]: null };
  #closures = new LRUCache({ max: REMEMBERED_CLOSURES });
  #closureCount = 0;

  constructor(sections, snapper, search) {
    this.#sections = sections;
    this.#snapper = snapper;
    this.#search = search;
    this.#hubAt = new Int32Array(sections.firstArc.length);
    for (const direction of [AWAY, TOWARD]) {
      this.#places[direction] = new LRUCache({ max: REMEMBERED_PLACES });
    }
  }

  /** A point as an origin (AWAY) or a destination (TOWARD). `hubs` is null where no route can end. */
  #placeAt(point, direction, closures) {
    const { lat, lng, heading = null } = point;
    const key = keyOf(point, closures);
    const known = this.#places[direction].get(key);
    if (known?.lat === lat && known.lng === lng && known.heading === heading) {
      if (known.closures === closures) return known;
    }
    const { closed } = closures;
    const [end, seedsOf] =
      direction === AWAY
        ? [this.#snapper.carAt({ lat, lng, heading }, closed), exitsOf]
        : [this.#snapper.stopAt({ lat, lng, heading }, closed), entrancesOf];
    const hubs = end.refusal
      ? null
      : this.#search.hubsOf(seedsOf(this.#sections, end), closed, direction);
    // A bit for each move that it lies on, folded into one word: most pairs share none.
    const moveBits = end.placings?.reduce((bits, { move }) => bits | (1 << (move >> 1)), 0) ?? 0;
    const place = { lat, lng, heading, closures, end, hubs, moveBits };
    this.#places[direction].set(key, place);
    return place;
  }

  #aimAt({ hubs }) {
    const hubAt = this.#hubAt;
    for (let at = 0; at < hubs.length; at += HUB.size) hubAt[hubs[at]] = at;
  }

  /** From an origin to the destination last aimed at. */
  #seconds(from, to) {
    const hubAt = this.#hubAt;
    const up = from.hubs;
    const down = to.hubs;
    let cost = UNREACHED;
    let time = 0;
    for (let i = 0; i < up.length; i += HUB.size) {
      const at = hubAt[up[i]];
      if (at >= down.length || down[at] !== up[i]) continue;
      const through = up[i + HUB.cost] + down[at + HUB.cost];
      if (through < cost) {
        cost = through;
        time = up[i + HUB.time] + down[at + HUB.time];
      }
    }
    const along =
      from.moveBits & to.moveBits
        ? wayAlongOneMove(this.#sections, from.end, to.end, cost, 0)
        : null;
    if (!along && cost === UNREACHED) return Infinity;
    return withOffRoad(from.end, to.end, along ? along.time : time).seconds;
  }

  /** `closed[label]` is 1 for the arcs that may not be used. */
  avoiding(closed) {
    const name = closed.join('');
    const closures = this.#closures.get(name) ?? { closed, number: this.#closureCount++ };
    this.#closures.set(name, closures);

    const fill = (seconds, fromPoints, toPoints) => {
      const origins = fromPoints.map((point) => this.#placeAt(point, AWAY, closures));
      for (let j = 0; j < toPoints.length; j++) {
        const to = this.#placeAt(toPoints[j], TOWARD, closures);
        if (to.hubs) this.#aimAt(to);
        for (let i = 0; i < origins.length; i++) {
          seconds[i * toPoints.length + j] =
            origins[i].hubs && to.hubs ? this.#seconds(origins[i], to) : Infinity;
        }
      }
      return seconds;
    };
    const one = new Float64Array(1);
    return {
      between: (from, to) => fill(one, [from], [to])[0],
      table: (from, to = from) => fill(new Float64Array(from.length * to.length), from, to),
    };
  }
}
