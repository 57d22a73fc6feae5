import { metresBetween } from '#rules/geo.js';
import {
  entrancesOf,
  exitsOf,
  OFF_ROAD,
  offRoadM,
  offRoadSeconds,
  wayAlongOneMove,
  withOffRoad,
} from './ends.js';
import { LineWriter } from './line.js';
import { HierarchySearch, NO_LIMIT, UNREACHED } from './search.js';
import { Snapper } from './snapping.js';
import { TravelTimes } from './travelTimes.js';

/** Two positions of a slow car may come in the wrong order by this much, through noise alone. */
const JITTER_M = 30;

/** Most routes cost less than this for a straight line, so a search within it is tried first. */
const usualCostMs = (straightM) => Math.round(60_000 + 260 * straightM);

const pointOf = ({ lat, lng }) => ({ lat, lng });

/** Routes on a compiled network. */
export class Router {
  #sections;
  #snapper;
  #search;
  #line;
  #travelTimes;
  #labelsOfStretch = new Map();

  constructor(sections) {
    this.#sections = sections;
    this.#snapper = new Snapper(sections);
    this.#search = new HierarchySearch(sections);
    this.#line = new LineWriter(sections);
    sections.labels.forEach((ids, label) => {
      for (const id of ids) this.#labelsOfStretch.set(id, [...this.#labelsOf(id), label]);
    });
  }

  #labelsOf(id) {
    return this.#labelsOfStretch.get(id) ?? [];
  }

  #closedLabels(ids) {
    const closed = new Uint8Array(this.#sections.labels.length);
    for (const id of ids) for (const label of this.#labelsOf(id)) closed[label] = 1;
    return closed;
  }

  /** Points the search at an end, and returns the vertices from which its last move starts. */
  #aimAt(end, closed, limit = NO_LIMIT) {
    const targets = entrancesOf(this.#sections, end);
    this.#search.aimAt(targets, closed, limit);
    return targets;
  }

  /** The best way from an end to the one aimed at: through `vertex`, or along one move to `last`. */
  #bestWay(from, to, jitterM) {
    let best = { cost: UNREACHED };
    for (const { vertex, cost: exitCost, time, candidate } of exitsOf(this.#sections, from)) {
      const cost = exitCost + this.#search.costFrom(vertex);
      if (cost < best.cost) {
        best = { cost, time: time + this.#search.timeFrom(vertex), first: candidate, vertex };
      }
    }
    best = wayAlongOneMove(this.#sections, from, to, best.cost, jitterM) ?? best;
    return best.cost < UNREACHED ? best : null;
  }

  /** Draws the roads of a way, and returns their length, their passages and the last spot. */
  #follow({ first, last, vertex }, targets, startS) {
    const { lengthM, timeMs, edgeLabels, labels } = this.#sections;
    const passages = new Map();
    const driven = { metres: 0, seconds: startS + first.time / 1000 };
    function count(move, share) {
      const edge = move >> 1;
      const enterS = driven.seconds;
      driven.metres += share * lengthM[edge];
      driven.seconds += (share * timeMs[edge]) / 1000;
      if (edgeLabels[edge] === 0 || share === 0) return;
      for (const stretch of labels[edgeLabels[edge]]) {
        if (!passages.has(stretch)) passages.set(stretch, { stretch, enterS, leaveS: enterS });
        passages.get(stretch).leaveS = driven.seconds;
      }
    }
    if (last) {
      count(first.move, Math.abs(last.along - first.along));
      this.#line.addPart(first.move, first.spot, last.spot);
    } else {
      const { moves, target } = this.#search.pathFrom(vertex);
      last = targets[target].candidate;
      count(first.move, 1 - first.along);
      for (let i = 0; i < moves.length; i++) count(moves[i], 1);
      count(last.move, last.along);
      this.#line.addPart(first.move, first.spot, null);
      this.#line.addMoves(moves);
      this.#line.addPart(last.move, null, last.spot);
    }
    return { metres: driven.metres, passages: [...passages.values()], lastSpot: last.spot };
  }

  #describe({ way, from, to, targets }) {
    const { direct, straightM, seconds } = withOffRoad(from, to, way.time);
    const start = from.offRoad ? from.point : way.first.spot;
    this.#line.addPoint(start);
    const roads = direct
      ? { metres: 0, passages: [], lastSpot: to.candidates[0].spot }
      : this.#follow(way, targets, offRoadSeconds(offRoadM(from)));
    const finish = to.offRoad ? to.point : roads.lastSpot;
    this.#line.addPoint(finish);
    return {
      distanceM: roads.metres + straightM * OFF_ROAD.winding,
      durationS: seconds,
      polyline: this.#line.finish(),
      stretches: roads.passages.map(({ stretch }) => stretch),
      passages: roads.passages,
      from: pointOf(start),
      to: pointOf(finish),
    };
  }

  /** A way with its ends, or a refusal. */
  #find(fromPoint, toPoint, closedIds, moving) {
    const closed = this.#closedLabels(closedIds);
    const place = (point, isCar) =>
      isCar ? this.#snapper.carAt(point, closed) : this.#snapper.stopAt(point, closed);
    const ends = { from: place(fromPoint, moving), to: place(toPoint, moving === 'both') };
    for (const end of ['from', 'to']) {
      const { refusal, label } = ends[end];
      const holdsEnd = (id) => this.#sections.labels[label].includes(id);
      if (label) return { refusal, end, stretch: [...closedIds].find(holdsEnd) };
      if (refusal) return { refusal, end };
    }

    const jitterM = moving === 'both' ? JITTER_M : 0;
    const limit = Math.min(usualCostMs(metresBetween(fromPoint, toPoint)), NO_LIMIT);
    let targets = this.#aimAt(ends.to, closed, limit);
    let way = this.#bestWay(ends.from, ends.to, jitterM);
    if (!way || way.cost > limit) {
      // Between two positions, a long way round more often means that one strayed off its road.
      if (moving === 'both') {
        ends.from = this.#snapper.carAt(fromPoint, closed, true);
        ends.to = this.#snapper.carAt(toPoint, closed, true);
      }
      targets = this.#aimAt(ends.to, closed);
      way = this.#bestWay(ends.from, ends.to, jitterM);
    }
    return way ? { way, from: ends.from, to: ends.to, targets } : { refusal: 'no_route' };
  }

  /**
   * The closed stretches that must open for there to be a way, none of which could be spared. From
   * open roads, each is shut in turn and stays shut if a way remains: so the first are spared first.
   */
  #stretchesToOpen(fromPoint, toPoint, closedIds, moving) {
    const usedWith = (shut) => {
      const found = this.#find(fromPoint, toPoint, shut, moving);
      return found.way && this.#describe(found).stretches;
    };
    let used = usedWith([]);
    const [shut, needed] = [[], []];
    for (const id of used ? closedIds : []) {
      const without = used.includes(id) ? usedWith([...shut, id]) : used;
      (without ? shut : needed).push(id);
      used = without ?? used;
    }
    return needed;
  }

  /**
   * The way that a chauffeur would drive, avoiding the `closed` stretches, or a refusal. With
   * `moving`, `from` is a car's position and not a place to stop; with 'both', so is `to`.
   * List first the stretches that stay closed longest: a refusal then names one that opens soon.
   */
  route(fromPoint, toPoint, { closed = [], moving = false } = {}) {
    const found = this.#find(fromPoint, toPoint, closed, moving);
    if (found.way) return this.#describe(found);
    if (found.refusal !== 'no_route') return found;
    const stretches = this.#stretchesToOpen(fromPoint, toPoint, closed, moving);
    return stretches.length > 0 ? { ...found, stretch: stretches[0], stretches } : found;
  }

  /** Seconds from each car's position to a stop, or Infinity where `route` would refuse. */
  timesTo(origins, destination, { closed: closedIds = [] } = {}) {
    const closed = this.#closedLabels(closedIds);
    const to = this.#snapper.stopAt(destination, closed);
    if (to.refusal) return origins.map(() => Infinity);
    this.#aimAt(to, closed);
    return origins.map((origin) => {
      const from = this.#snapper.carAt(origin, closed);
      const way = !from.refusal && this.#bestWay(from, to, 0);
      return way ? withOffRoad(from, to, way.time).seconds : Infinity;
    });
  }

  /**
   * The answers of `timesTo` for places that come up again and again: `between(from, to)`, and
   * `table(from, to = from)`, in which `[i * to.length + j]` is from `from[i]` to `to[j]`.
   */
  travelTimes({ closed = [] } = {}) {
    this.#travelTimes ??= new TravelTimes(this.#sections, this.#snapper, this.#search);
    return this.#travelTimes.avoiding(this.#closedLabels(closed));
  }

  /** The point of a road at which a car most likely is, or null. */
  nearestRoad(point, { withinM } = {}) {
    const spot = this.#snapper.likeliestSpot(point, withinM);
    return spot ? { ...pointOf(spot), offsetM: spot.offsetM } : null;
  }

  /** The roads that closing a stretch shuts, as encoded polylines: none when the map lacks it. */
  stretchLine(id) {
    const closed = this.#closedLabels([id]);
    const lines = [];
    this.#sections.edgeLabels.forEach((label, edge) => {
      if (!closed[label]) return;
      this.#line.addPart(2 * edge, null, null);
      lines.push(this.#line.finish());
    });
    return lines;
  }
}
