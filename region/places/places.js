import { metresBetween } from '#rules/geo.js';
import { AIRPORTS, TERMINALS } from '../area/airports.js';
import { terminalAt } from '../area/area.js';
import { least } from '../area/boxes.js';
import { openShapes } from '../area/polygons.js';
import { soleKerbAt } from '../kerbside.js';
import { CATEGORY, isTown } from './categories.js';
import { Entries } from './entries.js';
import { HINTS, readPasted } from './pasted/index.js';
import {
  airportPlace,
  houseLabel,
  openPresenter,
  stationName,
  withCarFreeNote,
  withoutRoad,
} from './present.js';
import { RESORTS, carFreeResortAt } from './resorts.js';
import { nearestEntry } from './reverse.js';
import { openSearch } from './search/search.js';

const RESULTS = 8;
const RESORT_RADIUS_M = 2000;

/** Closer than this, a resort is where the rider already is. */
const SAME_RESORT_M = 1000;

const OUTSIDE = { fr: 'Hors de notre zone', en: 'Outside our service area' };

const rounded = (degrees) => Number(degrees.toFixed(7));

export function openPlaces(packed, area) {
  const { contexts, communes } = packed;
  const entries = new Entries(packed.entries);
  const findHits = openSearch(packed, entries);
  const present = openPresenter(entries, contexts, communes);
  const outlineAt = packed.outlines ? openShapes(packed.outlines) : () => -1;
  const communeOfEntry = (entry) => communes[contexts[entries.context(entry)][0]];

  const towns = [];
  for (let entry = 0; entry < entries.count; entry++) {
    if (isTown(entries.category(entry))) towns.push(entry);
  }
  const resorts = towns.filter((entry) => entries.category(entry) === CATEGORY.resort);
  const rankOf = (entry) => RESORTS.findIndex(({ name }) => name === entries.name(entry));
  const resortsByRenown = resorts.toSorted((a, b) => rankOf(a) - rankOf(b));

  const nearestTown = (point) => least(towns, entries.distancesFrom(point));
  const communeOf = (point) => communes[outlineAt(point)] ?? communeOfEntry(nearestTown(point));

  /** A place to drive to lies where the car stops. */
  function atKerb(place) {
    const kerb = soleKerbAt(place);
    if (!kerb) return place;
    const { confirmPin, ...certain } = place;
    return { ...certain, ...kerb };
  }
  const destination = (hit, language) => atKerb(withCarFreeNote(present(hit, language), language));

  function placeAround(point, language) {
    const airport = terminalAt(point);
    if (airport) return airportPlace(airport, language);
    if (!area.contains(point)) {
      const name = `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
      return { address: name, name, detail: OUTSIDE[language], kind: 'address' };
    }
    const commune = communeOf(point);
    const isHere = (entry) => entry >= TERMINALS.length && communeOfEntry(entry) === commune;
    const hit = nearestEntry(entries, point, isHere) ?? {
      entry: least(towns.filter(isHere), entries.distancesFrom(point)),
    };
    return present(hit, language);
  }

  const describeAt = ({ lat, lng }, language) =>
    withCarFreeNote({ ...placeAround({ lat, lng }, language), lat, lng }, language);

  function searchPosition({ position, isRough }, { language }) {
    const [lat, lng] = [position.lat, position.lng].map(rounded);
    // Some tools put the longitude first. Read that way, our Alps would lie in the Horn of Africa.
    const served = [
      { lat, lng },
      { lat: lng, lng: lat },
    ].find((point) => area.contains(point) || terminalAt(point));
    if (!served) return { found: [], outsideArea: true };
    const place = { ...describeAt(served, language), ...(isRough && { confirmPin: true }) };
    return { found: [atKerb(place)], outsideArea: false };
  }

  function searchWords(pasted, { near, language, limit, isOutOfReach }) {
    const options = { near: pasted.near ?? near, limit, isOutOfReach };
    const { hits, outsideArea } = findHits(pasted.text, options);
    return { found: hits.map((hit) => destination(hit, language)), outsideArea };
  }

  /** Roughly where a text is. A town outside is nowhere, unless it has an airport of ours. */
  function locate(text) {
    const {
      hits: [hit],
      outsideArea,
    } = findHits(text, { limit: RESULTS });
    const isFound = hit && (!outsideArea || entries.category(hit.entry) === CATEGORY.airport);
    return isFound ? entries.point(hit.entry) : undefined;
  }

  return {
    /**
     * `isOutOfReach(point)` tells the places that no car gets near, which then say so.
     *
     * @returns {{ results: import('./present.js').Place[], outsideArea: boolean, hint?: string }}
     *   `hint` says what to give instead of a link or a code that cannot be read.
     */
    search(text, { near, language = 'fr', limit = RESULTS, isOutOfReach } = {}) {
      const pasted = readPasted(text, { near, locate });
      const find = pasted.position ? searchPosition : searchWords;
      const { found, outsideArea } = find(pasted, { near, language, limit, isOutOfReach });
      // Two rows that read the same give the rider nothing to choose by.
      const results = found
        .map((place) => (isOutOfReach?.(place) ? withoutRoad(place, language) : place))
        .filter((place, i, all) => i === all.findIndex(({ address }) => address === place.address));
      const hint = !outsideArea && HINTS[pasted.hint]?.[language];
      return { results: results.slice(0, limit), outsideArea, ...(hint && { hint }) };
    },

    /** The places and houses round a point, as `{ category, name: { fr, en }, lat, lng }`, for a map. */
    *around(point, metres) {
      const inBoth = (nameIn) => ({ fr: nameIn('fr'), en: nameIn('en') });
      for (const entry of entries.around(point, metres)) {
        const [category, own] = [entries.category(entry), entries.name(entry)];
        const name = inBoth((language) =>
          category === CATEGORY.train ? stationName(own, language) : own,
        );
        yield { category: category.name, name, ...entries.point(entry) };
        for (const house of entries.houses(entry)) {
          yield {
            category: 'house',
            name: inBoth(() => houseLabel(house)),
            lat: house.lat,
            lng: house.lng,
          };
        }
      }
    },

    /** Every place that search can find, house numbers apart. */
    *all(language = 'fr') {
      for (let entry = 0; entry < entries.count; entry++) yield present({ entry }, language);
    },

    describe: (point, { language = 'fr' } = {}) => describeAt(point, language),

    communeAt(point) {
      const airport = !area.contains(point) && terminalAt(point);
      if (airport) return { name: airport.name.fr, ...airport.kerb };
      const { name, lat, lng } = communeOf(point);
      return { name, lat, lng };
    },

    airports: (language = 'fr') => AIRPORTS.map((airport) => airportPlace(airport, language)),

    nearestResorts(point, count, language = 'fr') {
      const metresTo = point && entries.distancesFrom(point);
      const ranked = point
        ? resorts
            .filter((entry) => metresTo(entry) > SAME_RESORT_M)
            .sort((a, b) => metresTo(a) - metresTo(b))
        : resortsByRenown;
      return ranked.slice(0, count).map((entry) => destination({ entry }, language));
    },

    resortAt(point) {
      const carFree = carFreeResortAt(point);
      if (carFree) return { name: carFree.name, note: carFree.carFree.note };
      const resort = least(RESORTS, (other) => metresBetween(other, point), RESORT_RADIUS_M);
      return resort ? { name: resort.name, note: null } : null;
    },
  };
}
