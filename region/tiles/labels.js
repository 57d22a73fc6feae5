import { metresBetween } from '#rules/geo.js';
import { AIRPORTS } from '../area/airports.js';
import { RESORTS } from '../places/resorts.js';
import { STRETCHES } from '../stretches/index.js';
import { feature } from './feature.js';

export { TOWNS_TABLE, readStarterTowns as starterLabels } from '../places/starterTowns.js';

/** Cities round the area, to find one's bearings by. */
const NEIGHBOURS = [
  { name: 'Lyon', lat: 45.758, lng: 4.835, population: 520_000 },
  { name: 'Genève', name_en: 'Geneva', lat: 46.202, lng: 6.146, population: 200_000 },
  { name: 'Turin', lat: 45.07, lng: 7.687, population: 850_000 },
  { name: 'Marseille', lat: 43.297, lng: 5.381, population: 870_000 },
  { name: 'Lausanne', lat: 46.522, lng: 6.633, population: 140_000 },
  { name: 'Avignon', lat: 43.949, lng: 4.806, population: 90_000 },
  { name: 'Aoste', name_en: 'Aosta', lat: 45.737, lng: 7.32, population: 34_000 },
  { name: 'Monaco', lat: 43.737, lng: 7.421, population: 38_000 },
];

/** From so many inhabitants, a place is of this kind and is named from this zoom. */
const SIZES = [
  [100_000, 'city', 5],
  [38_000, 'city', 6],
  [10_000, 'town', 7],
  [4000, 'town', 8],
  [1500, 'village', 9],
  [0, 'village', 10],
];
const USUAL_POPULATION = { city: 100_000, town: 10_000, village: 300 };
const SMALL_PLACE_ZOOMS = { suburb: 12, hamlet: 13, quarter: 14, neighbourhood: 14 };
const BEST_KNOWN_RESORTS = 20;
const SAME_PLACE_M = 3000;

/** The label of an OSM node, `{ name, population }` or `{ name, kind, minZoom }`, or null. */
export function osmLabel({ name, place, population, railway }) {
  if (!name) return null;
  if (Object.hasOwn(USUAL_POPULATION, place)) {
    return { name, population: parseInt(population) || USUAL_POPULATION[place] };
  }
  if (Object.hasOwn(SMALL_PLACE_ZOOMS, place)) {
    return { name, kind: 'hamlet', minZoom: SMALL_PLACE_ZOOMS[place] };
  }
  if (railway === 'station') return { name, kind: 'station', minZoom: 14 };
  return null;
}

function sized(label) {
  if (label.kind) return label;
  const [, kind, minZoom] = SIZES.find(([least]) => label.population >= least);
  return { ...label, kind, minZoom };
}

const lettersOf = (name) =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/** Whether a label repeats one of ours, as Chamonix-Mont-Blanc does Chamonix. */
function repeats(label, ours) {
  if (Math.abs(label.lat - ours.lat) > 0.03 || metresBetween(label, ours) > SAME_PLACE_M)
    return false;
  const [a, b] = [lettersOf(label.name), lettersOf(ours.name)];
  return label.population ? a.includes(b) || b.includes(a) : label.kind === 'hamlet' && a === b;
}

/**
 * The names on the map: our airports, resorts and passes, and the `found` ones of the sources.
 * Where two collide, the lower `rank` stays.
 */
export function labelFeatures(found, isInside) {
  const ours = [
    ...AIRPORTS.map(({ code, name, kerb }) => {
      return { ...kerb, name: name.fr, name_en: name.en, code, kind: 'airport', minZoom: 6 };
    }),
    ...RESORTS.map((resort, i) => {
      return { ...resort, kind: 'resort', minZoom: i < BEST_KNOWN_RESORTS ? 7 : 9 };
    }),
    ...NEIGHBOURS,
  ];
  const passes = STRETCHES.filter(({ kind }) => kind === 'pass').map((pass) => ({
    ...pass,
    minZoom: 10,
  }));

  return [...ours, ...found.filter((label) => !ours.some((own) => repeats(label, own))), ...passes]
    .map(sized)
    .sort((a, b) => a.minZoom - b.minZoom || (b.population ?? 1e7) - (a.population ?? 1e7))
    .map(({ lat, lng, minZoom, kind, name, name_en, code }, rank) =>
      feature('label', minZoom, 'Point', () => [lng, lat], {
        kind,
        name,
        rank,
        minZoom,
        ...(name_en && { name_en }),
        ...(code && { code }),
        ...(!isInside({ lat, lng }) && { outside: true }),
      }),
    );
}
