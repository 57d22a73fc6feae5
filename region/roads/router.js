import { metresBetween } from '#rules/geo.js';
import { LineWriter } from './line.js';
import { HierarchySearch, UNREACHED } from './search.js';
import { Snapper } from './snapping.js';
import { U_TURN } from './turnGraph.js';

/** The starter's allowance for the small roads that it lacks. */
const OFF_ROAD = { winding: 1.5, metresPerSecond: 35 / 3.6 };
/** Two positions of a slow car may come in the wrong order by this much, through noise alone. */
const JITTER_M = 30;

const NO_LIMIT = UNREACHED - 1;
/** Most routes cost less than this for a straight line, so a search within it is tried first. */
const usualCostMs = (straightM) => Math.round(60_000 + 260 * straightM);

const offRoadSeconds = (straightM) => (straightM * OFF_ROAD.winding) / OFF_ROAD.metresPerSecond;
const offRoadM = (end) => (end.offRoad ? end.placings[0].spot.offsetM : 0);
const pointOf = ({ lat, lng }) => ({ lat, lng });

/** Routes on a compiled network. */
export class Router {
  #sections;
  #snapper;
  #search;
  #line;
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

  /** A placing's handicap plus the cost and time of a share of its move. */
  #drive(placing, share) {
    const { costMs, timeMs } = this.#sections;
    const edge = placing.move >> 1;
    return {
      cost: placing.cost + Math.round(share * costMs[edge]),
      time: placing.time + Math.round(share * timeMs[edge]),
    };
  }

  /** Points the search at an end, and returns the vertices from which its last move starts. */
  #aimAt(end, closed, limit = NO_LIMIT) {
    const { endVertices, junctions } = this.#sections;
    const targets = [];
    for (const placing of end.placings) {
      const { cost, time } = this.#drive(placing, placing.along);
      const vertex = endVertices[placing.move];
      if (vertex >= 0) {
        targets.push({ vertex, cost, time, placing });
        continue;
      }
      const first = ~vertex + 2;
      for (const entrance of junctions.subarray(first, first + junctions[first - 1])) {
        targets.push({
          vertex: entrance >> 1,
          cost: cost + (entrance & 1) * U_TURN.costMs,
          time: time + (entrance & 1) * U_TURN.timeMs,
          placing,
        });
      }
    }
    this.#search.aimAt(targets, closed, limit);
    return targets;
  }

  /** The best way from an end to the one aimed at: through `vertex`, or along one move to `last`. */
  #bestWay(from, to, jitterM) {
    const { endVertices, junctions, lengthM } = this.#sections;
    let best = { cost: UNREACHED };
    for (const first of from.placings) {
      const reached = endVertices[first.move ^ 1];
      const vertex = reached >= 0 ? reached : junctions[~reached];
      const start = this.#drive(first, 1 - first.along);
      const cost = start.cost + this.#search.costFrom(vertex);
      if (cost < best.cost) {
        best = { cost, time: start.time + this.#search.timeFrom(vertex), first, vertex };
      }
      for (const last of to.placings) {
        if (last.move !== first.move) continue;
        const share = last.along - first.along;
        if (share * lengthM[first.move >> 1] < -jitterM) continue;
        const { cost, time } = this.#drive(first, Math.abs(share));
        if (cost + last.cost < best.cost) {
          best = { cost: cost + last.cost, time: time + last.time, first, last };
        }
      }
    }
    if (best.cost >= UNREACHED) return null;

    // Two places off the same piece of the starter's roads are joined directly.
    const joinsM = offRoadM(from) + offRoadM(to);
    const directM = joinsM > 0 ? metresBetween(from.point, to.point) : Infinity;
    best.direct = directM <= 1.01 * joinsM && best.time / 1000 <= offRoadSeconds(directM);
    best.offRoadM = best.direct ? directM : joinsM;
    best.seconds = (best.direct ? 0 : best.time / 1000) + offRoadSeconds(best.offRoadM);
    return best;
  }

  /** Draws the roads of a way, and returns their length, their stretches and the last spot. */
  #follow({ first, last, vertex }, targets) {
    const { lengthM, edgeLabels, labels } = this.#sections;
    const used = new Set();
    let metres = 0;
    function count(move, share) {
      metres += share * lengthM[move >> 1];
      if (edgeLabels[move >> 1] !== 0 && share > 0) used.add(edgeLabels[move >> 1]);
    }
    if (last) {
      count(first.move, Math.abs(last.along - first.along));
      this.#line.addPart(first.move, first.spot, last.spot);
    } else {
      const { moves, target } = this.#search.pathFrom(vertex);
      last = targets[target].placing;
      count(first.move, 1 - first.along);
      for (let i = 0; i < moves.length; i++) count(moves[i], 1);
      count(last.move, last.along);
      this.#line.addPart(first.move, first.spot, null);
      this.#line.addMoves(moves);
      this.#line.addPart(last.move, null, last.spot);
    }
    const stretches = [...new Set([...used].flatMap((label) => labels[label]))];
    return { metres, stretches, lastSpot: last.spot };
  }

  #describe(way, from, to, targets) {
    const start = from.offRoad ? from.point : way.first.spot;
    this.#line.addPoint(start);
    const { metres = 0, stretches = [], lastSpot } = way.direct ? {} : this.#follow(way, targets);
    const finish = to.offRoad ? to.point : (lastSpot ?? to.placings[0].spot);
    this.#line.addPoint(finish);
    return {
      distanceM: metres + way.offRoadM * OFF_ROAD.winding,
      durationS: way.seconds,
      polyline: this.#line.finish(),
      stretches,
      from: pointOf(start),
      to: pointOf(finish),
    };
  }

  /**
   * The way that a chauffeur would drive, avoiding the `closed` stretches, or a refusal. With
   * `moving`, `from` is a car's position and not a place to stop; with 'both', so is `to`.
   */
  route(fromPoint, toPoint, { closed: closedIds = [], moving = false } = {}) {
    const closed = this.#closedLabels(closedIds);
    const firstClosed = (ids = []) => ids.find((id) => [...closedIds].includes(id));
    const place = (point, isCar) =>
      isCar ? this.#snapper.carAt(point, closed) : this.#snapper.stopAt(point, closed);
    const ends = { from: place(fromPoint, moving), to: place(toPoint, moving === 'both') };
    for (const end of ['from', 'to']) {
      const { refusal, label } = ends[end];
      if (label) return { refusal, end, stretch: firstClosed(this.#sections.labels[label]) };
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
    if (way) return this.#describe(way, ends.from, ends.to, targets);
    const stretch = closed.includes(1)
      ? firstClosed(this.route(fromPoint, toPoint, { moving }).stretches)
      : undefined;
    return stretch ? { refusal: 'no_route', stretch } : { refusal: 'no_route' };
  }

  /** Seconds from each car's position to a stop, or Infinity where `route` would refuse. */
  timesTo(origins, destination, { closed: closedIds = [] } = {}) {
    const closed = this.#closedLabels(closedIds);
    const to = this.#snapper.stopAt(destination, closed);
    if (to.refusal) return origins.map(() => Infinity);
    this.#aimAt(to, closed);
    return origins.map((origin) => {
      const from = this.#snapper.carAt(origin, closed);
      return from.refusal ? Infinity : (this.#bestWay(from, to, 0)?.seconds ?? Infinity);
    });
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
