import { metresBetween } from '#rules/geo.js';
import { least } from '../../area/boxes.js';
import { simplified } from '../../area/simplified.js';
import { CATEGORY } from '../categories.js';
import { STREET_WORDS, looseKeyOf, wordsOf } from '../words.js';

/** Pieces of one name further apart than this are two streets, as in a merged commune. */
const LONGEST_GAP_M = 1200;
const BOUNDARY_PRECISION_M = 25;
const TOLERANCE_DEGREES = 4e-5;

const halfway = (a, b) => ({ lat: (a.lat + b.lat) / 2, lng: (a.lng + b.lng) / 2 });

export const averageOf = (points) => ({
  lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
  lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
});

/** Cuts a line where it passes from one commune to the next, found by halving. */
function cutByCommune(line, communeAt) {
  const pieces = [{ commune: communeAt(line[0]), line: [line[0]] }];
  function extendTo(point, commune = communeAt(point)) {
    const piece = pieces.at(-1);
    const last = piece.line.at(-1);
    if (commune === piece.commune) piece.line.push(point);
    else if (metresBetween(last, point) < BOUNDARY_PRECISION_M)
      pieces.push({ commune, line: [last, point] });
    else {
      extendTo(halfway(last, point));
      extendTo(point, commune);
    }
  }
  for (const point of line.slice(1)) extendTo(point);
  // A street that only overshoots a boundary is no street of the next commune.
  const isStub = (points) =>
    pieces.length > 1 &&
    points.every((point) => metresBetween(point, points[0]) < BOUNDARY_PRECISION_M);
  return pieces.filter((piece) => piece.commune && !isStub(piece.line));
}

const touches = (lines, point) =>
  lines.some((line) => line.some((other) => metresBetween(point, other) < LONGEST_GAP_M));

function connectedGroups(lines) {
  let groups = [];
  for (const line of lines) {
    const near = groups.filter((group) => touches(group, line[0]) || touches(group, line.at(-1)));
    groups = [...groups.filter((group) => !near.includes(group)), [line, ...near.flat()]];
  }
  return groups;
}

/** Gathers OSM's named ways and the address files' streets into one entry for each street. */
export class Streets {
  #byName = new Map();
  #keys = new Map();

  #namesakes(commune, name) {
    if (!this.#keys.has(name)) this.#keys.set(name, looseKeyOf(name));
    const key = `${commune.code} ${this.#keys.get(name)}`;
    if (!this.#byName.has(key)) this.#byName.set(key, { commune, name, lines: [], listed: [] });
    return this.#byName.get(key);
  }

  addWay(name, points, communeAt) {
    for (const { commune, line } of cutByCommune(
      simplified(points, TOLERANCE_DEGREES),
      communeAt,
    )) {
      this.#namesakes(commune, name).lines.push(line);
    }
  }

  addListed(commune, street) {
    this.#namesakes(commune, street.name).listed.push(street);
  }

  *entries() {
    for (const { commune, name, lines, listed } of this.#byName.values()) {
      const streets = connectedGroups(lines).map((group) => {
        const points = group.flat();
        const centre = averageOf(points);
        const onStreet = group.flatMap((line) =>
          line.slice(1).map((to, i) => halfway(line[i], to)),
        );
        const { lat, lng } = least(onStreet, (point) => metresBetween(point, centre));
        return { name, commune, category: CATEGORY.street, lat, lng, lines: group, houses: [] };
      });
      for (const { lat, lng, houses, postcode, formerCommune } of listed) {
        let street = streets.find((s) => touches([[s], ...s.lines], { lat, lng }));
        if (!street) {
          // The address files also list hamlets, whose houses are on no named street.
          const isStreet = wordsOf(name).some((word) => STREET_WORDS.has(word));
          const category = isStreet ? CATEGORY.street : CATEGORY.locality;
          streets.push((street = { name, commune, category, lat, lng, lines: [], houses: [] }));
        }
        street.houses = street.houses.concat(houses);
        street.postcode ||= postcode;
        street.formerCommune ||= formerCommune;
      }
      yield* streets;
    }
  }
}
