import polyline from '@mapbox/polyline';
import { compileNetwork } from '#region/roads/compile.js';
import { readOsmNetwork } from '#region/roads/osmNetwork.js';
import { Router } from '#region/roads/router.js';
import { metresBetween, METRES_PER_DEGREE } from '#rules/geo.js';
import { temporaryOsmFile } from '../../support/osmFile.js';

export const pointsOf = (route) =>
  polyline.decode(route.polyline).map(([lat, lng]) => ({ lat, lng }));

/** A point so many metres east and south of the corner of every test map. */
export const pointAt = (eastM, southM) => ({
  lat: 45.5 - southM / METRES_PER_DEGREE,
  lng: 6.5 + eastM / METRES_PER_DEGREE / Math.cos((45.5 * Math.PI) / 180),
});

/**
 * Builds a router from a drawing, through a real PBF file. Letters are nodes and digits are loose
 * points, `cellM` apart. `ways` maps strings of letters to tags (a primary road by default).
 * A restriction is `[from way, via node or ways, to way, tags]`; a stretch's gates are a string.
 */
export async function asciiMap(drawing, ways, options = {}) {
  const { nodes = {}, restrictions = [], stretches = [], cellM = 100 } = options;
  const at = {};
  drawing.split('\n').forEach((line, row) => {
    for (const { 0: name, index } of line.matchAll(/\w/g)) {
      at[name] = pointAt(index * cellM, row * cellM);
    }
  });
  const letters = Object.keys(at).filter((name) => /[a-z]/.test(name));
  const idOfNode = (letter) => letter.charCodeAt(0);
  const member = (role, name) =>
    name.length === 1
      ? { role, type: 'node', id: idOfNode(name) }
      : { role, type: 'way', id: Object.keys(ways).indexOf(name) + 1 };

  const file = temporaryOsmFile({
    nodes: letters.map((letter) => ({ id: idOfNode(letter), ...at[letter], tags: nodes[letter] })),
    ways: Object.entries(ways).map(([name, tags], i) => ({
      id: i + 1,
      nodeIds: [...name].map(idOfNode),
      tags: { highway: 'primary', ...tags },
    })),
    relations: restrictions.map(([from, via, to, tags], i) => ({
      id: i + 1,
      members: [
        member('from', from),
        ...via.split(' ').map((name) => member('via', name)),
        member('to', to),
      ],
      tags: { type: 'restriction', ...tags },
    })),
  });
  const located = stretches.map(({ gates, summit = gates[0], ...stretch }) => ({
    ...stretch,
    ...at[summit],
    gates: [...gates].map((name) => ({ ...at[name] })),
  }));
  const roads = new Router(compileNetwork(await readOsmNetwork([file], located)));

  const place = (end) => (typeof end === 'string' ? at[end] : end);
  const route = (from, to, how) => roads.route(place(from), place(to), how);
  /** The letters that a route passes, or its refusal. */
  function drive(from, to, how) {
    const found = route(from, to, how);
    if (found.refusal) return found.refusal;
    const letterAt = (point) => letters.find((letter) => metresBetween(at[letter], point) < 2);
    return pointsOf(found)
      .map(letterAt)
      .join('')
      .replace(/(.)\1+/g, '$1');
  }
  return { at, roads, route, drive };
}
