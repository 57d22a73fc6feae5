/** The catalogue's entries in flat arrays: names, positions, street lines and house numbers. */
import { METRES_PER_DEGREE } from '#rules/geo.js';
import { openBoxes, packBoxes } from '../area/boxes.js';
import { listAt, packLists } from '../pack/lists.js';
import { CATEGORIES } from './categories.js';
import { tidyName } from './import/tidyName.js';

const UNITS_PER_DEGREE = 1e5;
const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);

/** Lines and houses are 16-bit offsets from their entry, which reach 25 km. This one ends a line. */
const LINE_END = -0x8000;
const HOUSE_FIELDS = 4;

function offsetsOf(entry, { lat, lng }) {
  const offsets = [toUnits(lat) - toUnits(entry.lat), toUnits(lng) - toUnits(entry.lng)];
  return offsets.every((offset) => Math.abs(offset) < -LINE_END) ? offsets : null;
}

function housesOf(entry) {
  const { houses: flat = [] } = entry;
  const houses = [];
  for (let i = 0; i < flat.length; i += HOUSE_FIELDS) {
    const house = { number: flat[i], suffix: flat[i + 1], lat: flat[i + 2], lng: flat[i + 3] };
    if (offsetsOf(entry, house)) houses.push(house);
  }
  return houses.sort((a, b) => a.number - b.number || a.suffix - b.suffix);
}

export function packEntries(entries, contextOf) {
  const lineOffsets = (entry) =>
    (entry.lines ?? []).flatMap((line) => [
      ...line.flatMap((point) => offsetsOf(entry, point) ?? []),
      LINE_END,
      LINE_END,
    ]);
  const houseOffsets = (entry) =>
    Int16Array.from(
      housesOf(entry).flatMap((house) => [house.number, house.suffix, ...offsetsOf(entry, house)]),
    );
  const nameBytes = ({ name }) => Buffer.from(tidyName(name));
  const contexts = entries.map(contextOf);
  return {
    names: packLists(entries.map(nameBytes), Uint8Array),
    categories: Uint8Array.from(entries, ({ category }) => category.id),
    contexts: (contexts.every((id) => id < 2 ** 16) ? Uint16Array : Uint32Array).from(contexts),
    lats: Int32Array.from(entries, ({ lat }) => toUnits(lat)),
    lngs: Int32Array.from(entries, ({ lng }) => toUnits(lng)),
    lines: packLists(entries.map(lineOffsets), Int16Array),
    houses: packLists(entries.map(houseOffsets), Int16Array),
    boxes: packBoxes(entries, (entry) => [
      entry,
      ...(entry.lines ?? []).flat(),
      ...housesOf(entry),
    ]),
  };
}

const decoder = new TextDecoder();
const METRES_PER_UNIT = METRES_PER_DEGREE / UNITS_PER_DEGREE;

/** An entry is its index. */
export class Entries {
  #packed;

  constructor(packed) {
    this.#packed = packed;
    this.count = packed.categories.length;
    /** `around(point, metres)`: the entries that may come that close to a point. */
    this.around = openBoxes(packed.boxes);
  }

  name(entry) {
    return decoder.decode(listAt(this.#packed.names, entry));
  }

  category(entry) {
    return CATEGORIES[this.#packed.categories[entry]];
  }

  context(entry) {
    return this.#packed.contexts[entry];
  }

  point(entry, north = 0, east = 0) {
    const { lats, lngs } = this.#packed;
    return {
      lat: (lats[entry] + north) / UNITS_PER_DEGREE,
      lng: (lngs[entry] + east) / UNITS_PER_DEGREE,
    };
  }

  /** `{ number, suffix, lat, lng }`, in the order of their numbers. */
  houses(entry) {
    const flat = listAt(this.#packed.houses, entry);
    const houses = [];
    for (let i = 0; i < flat.length; i += HOUSE_FIELDS) {
      const point = this.point(entry, flat[i + 2], flat[i + 3]);
      houses.push({ number: flat[i], suffix: flat[i + 1], ...point });
    }
    return houses;
  }

  hasNumber(entry, number) {
    const { starts, values } = this.#packed.houses;
    for (let i = starts[entry]; i < starts[entry + 1]; i += HOUSE_FIELDS) {
      if (values[i] >= number) return values[i] === number;
    }
    return false;
  }

  /** Returns a quick `metres(entry)` from `point` to an entry's own position. */
  distancesFrom(point) {
    const { lats, lngs } = this.#packed;
    const [lat, lng] = [toUnits(point.lat), toUnits(point.lng)];
    const narrowing = Math.cos((point.lat * Math.PI) / 180);
    return (entry) => {
      const north = lats[entry] - lat;
      const east = (lngs[entry] - lng) * narrowing;
      return METRES_PER_UNIT * Math.sqrt(north * north + east * east);
    };
  }

  /** From `point` to the nearest part of a street's line; Infinity for an entry without one. */
  metresToLine(entry, point) {
    const { lats, lngs, lines } = this.#packed;
    const flat = listAt(lines, entry);
    const narrowing = Math.cos((point.lat * Math.PI) / 180);
    const north = toUnits(point.lat) - lats[entry];
    const east = toUnits(point.lng) - lngs[entry];
    let nearest = Infinity;
    for (let i = 0; i + 2 < flat.length; i += 2) {
      if (flat[i] === LINE_END || flat[i + 2] === LINE_END) continue;
      const [y, x] = [north - flat[i], (east - flat[i + 1]) * narrowing];
      const [dy, dx] = [flat[i + 2] - flat[i], (flat[i + 3] - flat[i + 1]) * narrowing];
      const along = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy || 1)));
      nearest = Math.min(nearest, Math.hypot(x - along * dx, y - along * dy));
    }
    return nearest * METRES_PER_UNIT;
  }
}
