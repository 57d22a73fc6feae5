import { metresBetween } from '#rules/geo.js';
import { AIRPORTS } from '../area/airports.js';
import { least } from '../area/boxes.js';
import { openShapes } from '../area/polygons.js';
import { CATEGORY, isTown } from './categories.js';
import { Entries } from './entries.js';
import { airportPlace, openPresenter, withCarFreeNote, withoutRoad } from './present.js';
import { RESORTS, carFreeResortAt } from './resorts.js';
import { nearestEntry } from './reverse.js';
import { openSearch } from './search/search.js';

const RESORT_RADIUS_M = 2000;

/** Closer than this, a resort is where the rider already is. */
const SAME_RESORT_M = 1000;

const OUTSIDE = { fr: 'Hors de notre zone', en: 'Outside our service area' };

/** Chalet owners often give coordinates for an address: "45.9237, 6.8694". */
function positionIn(text) {
  const match = text.trim().match(/^\(?(-?\d{1,2}[.,]\d{2,})[\s,;]+(-?\d{1,3}[.,]\d{2,})\)?$/);
  const [lat, lng] = match?.slice(1).map((number) => Number(number.replace(',', '.'))) ?? [];
  return match && { lat, lng };
}

export function openPlaces(packed, area) {
  const { settings, communes } = packed;
  const entries = new Entries(packed.entries);
  const findHits = openSearch(packed, entries);
  const present = openPresenter(entries, settings, communes);
  const outlineAt = packed.outlines ? openShapes(packed.outlines) : () => -1;
  const communeOfEntry = (entry) => communes[settings[entries.setting(entry)][0]];

  const towns = [];
  for (let entry = 0; entry < entries.count; entry++) {
    if (isTown(entries.category(entry))) towns.push(entry);
  }
  const resorts = towns.filter((entry) => entries.category(entry) === CATEGORY.resort);
  const rankOf = (entry) => RESORTS.findIndex(({ name }) => name === entries.name(entry));
  const resortsByRenown = resorts.toSorted((a, b) => rankOf(a) - rankOf(b));

  const nearestTown = (point) => least(towns, entries.rulerFrom(point));
  const communeOf = (point) => communes[outlineAt(point)] ?? communeOfEntry(nearestTown(point));
  const airportOf = (point) => {
    const code = area.airportAt(point)?.code;
    return AIRPORTS.find((airport) => airport.code === code);
  };

  /** A place to drive to: in a car-free resort, that is where the car stops. */
  function destination(hit, language) {
    const place = withCarFreeNote(present(hit, language), language);
    if (!place.note) return place;
    const { lat, lng } = carFreeResortAt(place);
    const { confirmPin, ...certain } = place;
    return { ...certain, lat, lng };
  }

  function placeAround(point, language) {
    const airport = airportOf(point);
    if (airport) return airportPlace(airport, language);
    if (!area.contains(point)) {
      const name = `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
      return { address: name, name, detail: OUTSIDE[language], kind: 'address' };
    }
    const commune = communeOf(point);
    const isHere = (entry) => entry >= AIRPORTS.length && communeOfEntry(entry) === commune;
    const hit = nearestEntry(entries, point, isHere) ?? {
      entry: least(towns.filter(isHere), entries.rulerFrom(point)),
    };
    return present(hit, language);
  }

  const describeAt = ({ lat, lng }, language) =>
    withCarFreeNote({ ...placeAround({ lat, lng }, language), lat, lng }, language);

  return {
    /** `isOutOfReach(point)` tells the places that no car gets near, which then say so. */
    search(text, { near, language = 'fr', limit = 8, isOutOfReach } = {}) {
      const position = positionIn(text);
      if (position) {
        const isServed = area.contains(position) || airportOf(position) !== undefined;
        return {
          results: isServed ? [describeAt(position, language)] : [],
          outsideArea: !isServed,
        };
      }
      const { hits, outsideArea } = findHits(text, { near, limit, isOutOfReach });
      // Two rows that read the same give the rider nothing to choose by.
      const results = hits
        .map((hit) => destination(hit, language))
        .map((place) => (isOutOfReach?.(place) ? withoutRoad(place, language) : place))
        .filter((place, i, all) => i === all.findIndex(({ address }) => address === place.address));
      return { results: results.slice(0, limit), outsideArea };
    },

    /** Every place that search can find, house numbers apart. */
    *all(language = 'fr') {
      for (let entry = 0; entry < entries.count; entry++) yield present({ entry }, language);
    },

    describe: (point, { language = 'fr' } = {}) => describeAt(point, language),

    communeAt(point) {
      const airport = !area.contains(point) && airportOf(point);
      if (airport) return { name: airport.name.fr, ...airport.kerb };
      const { name, lat, lng } = communeOf(point);
      return { name, lat, lng };
    },

    airports: (language = 'fr') => AIRPORTS.map((airport) => airportPlace(airport, language)),

    nearestResorts(point, count, language = 'fr') {
      const metresTo = point && entries.rulerFrom(point);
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
