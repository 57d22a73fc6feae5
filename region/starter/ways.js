import { metresBetween } from '#rules/geo.js';
import { readTable } from '../places/table.js';
import { bendsBetween } from './bends.js';

const ROADS = new URL('roads.csv', import.meta.url);
const STOPS = new URL('stops.csv', import.meta.url);

export const STARTER_TABLES = [
  ROADS,
  STOPS,
  new URL('bends.js', import.meta.url),
  new URL(import.meta.url),
];

const LINK = /^([\d.]+) km ([\d.]+) min(?: \[(.+)\])?$/;

/** The share of a closable link that stays open at each end, for the village that stands there. */
const OPEN_SHARE = 0.15;

const lengthOf = (line) =>
  line.slice(1).reduce((sum, to, i) => sum + metresBetween(line[i], to), 0);

/** A link as `{ to, km, minutes, stretch, shape }` pieces: one, or three when it has two gates. */
function piecesOf(line, { km, minutes, stretch }) {
  const last = line.length - 1;
  const gate = Math.round(last * OPEN_SHARE);
  const cuts = stretch ? [0, gate, last - gate, last] : [0, last];
  return cuts.slice(1).map((end, i) => {
    const piece = line.slice(cuts[i], end + 1);
    const share = lengthOf(piece) / lengthOf(line);
    return {
      to: line[end],
      km: km * share,
      minutes: minutes * share,
      stretch: i === 1 ? stretch : undefined,
      shape: piece.slice(1, -1),
    };
  });
}

/** One row of roads.csv as a way. `stops` maps each place's name to its `{ name, lat, lng }`. */
export function readWay({ road, class: highway, chain }, stops) {
  const refuse = (problem) => {
    throw new Error(`In the starter's road table, ${road} ${problem}.`);
  };
  const stopCalled = (name) =>
    stops.get(name) ?? refuse(`names "${name}", which is not in stops.csv`);
  const parts = chain.split('>').map((part) => part.trim());
  if (parts.length < 3 || parts.length % 2 === 0) refuse('must start and end at a place');

  const pieces = [];
  for (let i = 1; i < parts.length; i += 2) {
    const [from, to] = [stopCalled(parts[i - 1]), stopCalled(parts[i + 1])];
    const [, km, minutes, stretches] =
      LINK.exec(parts[i]) ?? refuse(`has "${parts[i]}" where "4.2 km 6 min" was expected`);
    const line = [from, ...bendsBetween(from, to, km * 1000, highway === 'motorway'), to];
    pieces.push(...piecesOf(line, { km, minutes, stretch: stretches?.split(' ') }));
  }
  return {
    name: road,
    highway,
    points: [stopCalled(parts[0]), ...pieces.map(({ to }) => to)],
    links: pieces.map(({ to, ...link }) => link),
  };
}

/**
 * The starter's roads, all two-way, as `{ name, highway, points, links }`. `links[i]` joins
 * `points[i]` to the next: `{ km, minutes, stretch: [ids that close it], shape: [bends] }`.
 */
export function starterWays() {
  const stops = new Map(readTable(STOPS).map((stop) => [stop.name, stop]));
  return readTable(ROADS).map((row) => readWay(row, stops));
}
