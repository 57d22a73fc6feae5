/** The part of the region that gives `area` and `places`. */
import { openArea } from '../area/area.js';
import { readBoundaries } from '../area/boundaries.js';
import { packShapes } from '../area/polygons.js';
import { shoreMarginOf } from '../area/shore.js';
import { flatten, unflatten } from '../pack/lists.js';
import { STRETCH_TABLES } from '../stretches/index.js';
import { packEntries } from './entries.js';
import { catalogueOf } from './import/catalogue.js';
import { REGISTER, readRegister } from './import/communes.js';
import { gatherStarter, gatherStreets } from './import/gather.js';
import { contextsOf } from './import/contexts.js';
import { openPlaces } from './places.js';
import { RESORTS_TABLE } from './resorts.js';
import { OUTSIDE_NAMES, OUTSIDE_TOWNS, packGazetteer } from './search/gazetteer.js';
import { packIndex } from './search/packIndex.js';
import { TOWNS_TABLE } from './starterTowns.js';

export const FORMAT = 8;

export const TABLES = [
  RESORTS_TABLE,
  TOWNS_TABLE,
  OUTSIDE_TOWNS,
  OUTSIDE_NAMES,
  REGISTER,
  ...STRETCH_TABLES,
  ...[
    '../area/airports.js',
    'categories.js',
    'words.js',
    'search/costs.js',
    'search/phoneticKey.js',
  ].map((file) => new URL(file, import.meta.url)),
];

export async function build(sources, { onProgress }) {
  const departments = (await readBoundaries(sources.departmentsFile)).map((one) => one.polygons);
  const register = readRegister();
  const gathered =
    sources.kind === 'starter'
      ? gatherStarter(register.inside)
      : await gatherStreets(sources, register.inside, (done, aside) =>
          onProgress(0.7 * done, aside),
        );

  const entries = catalogueOf(gathered);
  onProgress(0.8);
  const { contextOf, shown, searched, byTown } = contextsOf(entries, gathered.communes);
  const index = packIndex(entries, searched, contextOf);
  onProgress(0.9);
  return flatten({
    departments: packShapes([...departments, shoreMarginOf(departments.flat())]),
    outlines: gathered.outlines,
    communes: gathered.communes.map(({ code, name, centre: { lat, lng } }) => {
      return { name, department: code.slice(0, 2), lat, lng };
    }),
    contexts: shown,
    entries: packEntries(entries, contextOf),
    index,
    gazetteer: packGazetteer(byTown, entries, register.outside),
  });
}

export function load(sections) {
  const packed = unflatten(sections);
  const area = openArea(packed.departments);
  return { area, places: openPlaces(packed, area) };
}
