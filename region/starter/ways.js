import { readTable } from '../places/table.js';
import { bendsBetween } from './bends.js';

const ROADS = new URL('roads.csv', import.meta.url);
const STOPS = new URL('stops.csv', import.meta.url);

export const STARTER_TABLES = [ROADS, STOPS, new URL('bends.js', import.meta.url)];

const LINK = /^([\d.]+) km ([\d.]+) min(?: \[(.+)\])?$/;

/** One row of roads.csv as a way. `stops` maps each place's name to its `{ name, lat, lng }`. */
export function readWay({ road, class: highway, chain }, stops) {
  const refuse = (problem) => {
    throw new Error(`In the starter's road table, ${road} ${problem}.`);
  };
  const parts = chain.split('>').map((part) => part.trim());
  if (parts.length < 3 || parts.length % 2 === 0) refuse('must start and end at a place');

  const points = parts
    .filter((_, i) => i % 2 === 0)
    .map((name) => stops.get(name) ?? refuse(`names "${name}", which is not in stops.csv`));
  const links = parts
    .filter((_, i) => i % 2 === 1)
    .map((text, i) => {
      const [, km, minutes, stretches] =
        LINK.exec(text) ?? refuse(`has "${text}" where "4.2 km 6 min" was expected`);
      return {
        km: Number(km),
        minutes: Number(minutes),
        stretch: stretches?.split(' '),
        shape: bendsBetween(points[i], points[i + 1], km * 1000, highway === 'motorway'),
      };
    });
  return { name: road, highway, points, links };
}

/**
 * The starter's roads, all two-way, as `{ name, highway, points, links }`. `links[i]` joins
 * `points[i]` to the next: `{ km, minutes, stretch: [ids that close it], shape: [bends] }`.
 */
export function starterWays() {
  const stops = new Map(readTable(STOPS).map((stop) => [stop.name, stop]));
  return readTable(ROADS).map((row) => readWay(row, stops));
}
