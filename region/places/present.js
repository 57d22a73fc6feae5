/** Words an entry as the `Place` that the app shows. */
import { metresBetween } from '#rules/geo.js';
import { TERMINALS } from '../area/airports.js';
import { least } from '../area/boxes.js';
import { DEPARTMENTS } from '../sources.js';
import { CATEGORY, isTown } from './categories.js';
import { carFreeResortAt } from './resorts.js';
import { NUMBER_SUFFIXES, wordsOf } from './words.js';

/**
 * @typedef {object} Place
 * @property {string} address The whole of it on one line, as a trip keeps it.
 * @property {string} name The first line of its row.
 * @property {string} detail The second line: its village and commune.
 * @property {string} kind `address`, or the `kind` of its category.
 * @property {number} lat
 * @property {number} lng
 * @property {string} [code] An airport's IATA code.
 * @property {string} [note] Where the car stops, in a car-free resort.
 * @property {boolean} [confirmPin] The position is a guess, for the rider to check on the map.
 */

const listed = (...parts) => [...new Set(parts)].filter(Boolean).join(', ');

export function airportPlace({ code, name, commune, kerb }, language) {
  const address = `${name[language]} (${code})`;
  return {
    address,
    name: name[language],
    detail: commune[language],
    kind: 'airport',
    ...kerb,
    code,
  };
}

function townPlace(name, kind, commune, { lat, lng }) {
  const detail = listed(name === commune.name ? '' : commune.name, DEPARTMENTS[commune.department]);
  const isObvious = commune.name.startsWith(name) || name.startsWith(commune.name);
  const address = listed(name, isObvious ? DEPARTMENTS[commune.department] : commune.name);
  return { address, name, detail, kind, lat, lng };
}

/** The map calls a station by its town alone. */
export function stationName(name, language) {
  if (wordsOf(name).includes('gare')) return name;
  if (language === 'en') return `${name} station`;
  if (/^Les? /.test(name)) return `Gare ${name.replace(/^Les /, 'des ').replace(/^Le /, 'du ')}`;
  return /^[aeiou]/.test(wordsOf(name)[0]) ? `Gare d’${name}` : `Gare de ${name}`;
}

export function houseLabel({ number, suffix }) {
  const text = NUMBER_SUFFIXES[suffix];
  return text.length > 1 ? `${number} ${text}` : `${number}${text.toUpperCase()}`;
}

/** The house, or else the best guess from its neighbours on the same side of the street. */
function locateHouse(houses, { number, suffix }) {
  const exact = houses.find((house) => house.number === number && house.suffix === suffix);
  if (exact) return { point: exact, isExact: true };
  const sameSide = houses.filter((house) => house.number % 2 === number % 2);
  const side = sameSide.length > 0 ? sameSide : houses;
  const below = side.findLast((house) => house.number <= number);
  const above = side.find((house) => house.number > number);
  // Between distant neighbours, a straight line would leave a winding road.
  if (!below || !above || metresBetween(below, above) > 300) {
    return { point: least(side, (house) => Math.abs(house.number - number)) };
  }
  const share = (number - below.number) / (above.number - below.number);
  const between = (key) => Number((below[key] + share * (above[key] - below[key])).toFixed(5));
  return { point: { lat: between('lat'), lng: between('lng') } };
}

export function withCarFreeNote(place, language) {
  const resort = carFreeResortAt(place);
  return resort ? { ...place, note: resort.carFree.note[language] } : place;
}

const NO_ROAD = { fr: 'Inaccessible en voiture', en: 'No access by car' };

/** The warning leads the row's second line, whose end may be cut off. */
export const withoutRoad = (place, language) => ({
  ...place,
  detail: `${NO_ROAD[language]} · ${place.detail}`,
});

/** Returns `present({ entry, house }, language)`. */
export function openPresenter(entries, contexts, communes) {
  return ({ entry, house }, language) => {
    const category = entries.category(entry);
    if (category === CATEGORY.airport) return airportPlace(TERMINALS[entry], language);

    const [communeId, locality, postcode] = contexts[entries.context(entry)];
    const commune = communes[communeId];
    let name = entries.name(entry);
    if (isTown(category) && !house) {
      return townPlace(name, category.kind, commune, entries.point(entry));
    }

    const { point, isExact } = house ? locateHouse(entries.houses(entry), house) : {};
    const { lat, lng } = point ?? entries.point(entry);
    const village = locality === name ? '' : locality;
    if (category === CATEGORY.train) name = stationName(name, language);
    if (house) name = `${houseLabel(house)} ${name}`;
    return {
      address: listed(name, village, `${postcode} ${commune.name}`.trim()),
      name,
      detail: listed(village, commune.name),
      kind: house ? 'address' : category.kind,
      lat,
      lng,
      ...(house && !isExact && { confirmPin: true }),
    };
  };
}
