/**
 * Reads a region's sources into `{ communes, outlines, entries, communeOf }`: an entry is anything
 * with a name, and `communeOf(row)` places a row of one of our own tables.
 */
import { readBoundaries } from '../../area/boundaries.js';
import { openShapes, packShapes } from '../../area/polygons.js';
import { readOsm } from '../../osm/index.js';
import { DEPARTMENT_CODES } from '../../sources.js';
import { CATEGORY } from '../categories.js';
import { RESORTS } from '../resorts.js';
import { readStarterTowns } from '../starterTowns.js';
import { keyOf } from '../words.js';
import { checkCoverage, readAddresses } from './addresses.js';
import { placeOfTags, placeOrStreetOfTags } from './osmTags.js';
import { Streets, averageOf } from './streets.js';

/** Once everything is placed, outlines only name a position's commune, and 10 m is close enough. */
const KEPT_OUTLINE_DEGREES = 1e-4;

/** The starter has no outlines of communes, only the towns of its table. */
export function gatherStarter(register) {
  const entries = readStarterTowns()
    .filter(({ insee }) => register.has(insee))
    .map(({ name, insee, lat, lng }) => {
      return { name, commune: register.get(insee), category: CATEGORY.village, lat, lng };
    });
  const byName = new Map([...register.values()].map((commune) => [commune.name, commune]));
  const communeOf = (row) => byName.get(row.commune);
  const communes = new Set([...entries.map(({ commune }) => commune), ...RESORTS.map(communeOf)]);
  return { communes: [...communes], outlines: null, entries, communeOf };
}

export async function gatherStreets(sources, register, onProgress) {
  const boundaries = await readBoundaries(sources.communesFile);
  const shapes = boundaries.map(({ polygons }) => polygons);
  const communes = boundaries.map(({ code, name, polygons }) => {
    // The outlines and the register may be of different years. The outlines decide what exists.
    const known = register.get(code);
    const isSame = known?.code === code || (known && keyOf(known.name) === keyOf(name));
    const facts = isSame ? known : { population: 0, postcodes: known?.postcodes ?? [] };
    const middle = averageOf(polygons[0][0].map(([lng, lat]) => ({ lat, lng })));
    return { ...facts, formerNames: [...(facts.formerNames ?? [])], code, name, middle };
  });
  const outlineAt = openShapes(packShapes(shapes));
  const communeAt = (point) => communes[outlineAt(point)];
  onProgress(0.15);

  const streets = new Streets();
  const entries = await readMap(sources.osmFiles, communeAt, streets, (fraction) =>
    onProgress(0.15 + 0.45 * fraction),
  );

  const byCode = new Map(communes.map((commune) => [commune.code, commune]));
  for (const [i, file] of sources.addressFiles.entries()) {
    const done = 0.7 + (0.3 * (i + 1)) / sources.addressFiles.length;
    const listed = await readAddresses(file, { onSkipped: (aside) => onProgress(done, aside) });
    const codes = [...byCode.keys()].filter((code) => code.startsWith(DEPARTMENT_CODES[i]));
    await checkCoverage(file, listed, codes);
    for (const street of listed) {
      const commune = byCode.get(street.insee) ?? communeAt(street);
      if (!commune) continue;
      streets.addListed(commune, street);
      const { formerCommune } = street;
      if (formerCommune && !commune.formerNames.includes(formerCommune)) {
        commune.formerNames.push(formerCommune);
      }
    }
    onProgress(done);
  }
  for (const street of streets.entries()) entries.push(street);
  const outlines = packShapes(shapes, KEPT_OUTLINE_DEGREES);
  return { communes, outlines, entries, communeOf: communeAt };
}

async function readMap(files, communeAt, streets, onProgress) {
  const { ways, nodes } = await readOsm(files, {
    ways: { keys: ['name'], pick: placeOrStreetOfTags },
    nodes: { keys: ['name'], pick: placeOfTags },
    onProgress,
  });

  const entries = [];
  function addPlace(place, { lat, lng }) {
    const commune = communeAt({ lat, lng });
    if (commune) entries.push({ ...place, commune, lat, lng });
  }
  for (const node of nodes) addPlace(node.value, node);
  for (const { value, points } of ways) {
    if (points.length < 2) continue;
    if (typeof value === 'string') streets.addWay(value, points, communeAt);
    else addPlace(value, averageOf(points));
  }
  return entries;
}
