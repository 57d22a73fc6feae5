/** A region folder in the publishers' formats, with a few made-up streets in two communes. */
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { gzipSync } from 'node:zlib';
import { writeOsmFile } from './osmFile.js';

export const ADDRESS_HEADER =
  'id;numero;rep;nom_voie;code_postal;code_insee;nom_commune;nom_ancienne_commune;lon;lat';

/** Code, name, and the south-west corner of a square of a tenth of a degree. */
const COMMUNES = [
  ['74173', 'Megève', 45.8, 6.55],
  ['74083', 'Combloux', 45.9, 6.55],
  ['04070', 'Digne-les-Bains', 44.05, 6.2],
  ['05061', 'Gap', 44.5, 6],
  ['06088', 'Nice', 43.68, 7.2],
  ['26362', 'Valence', 44.9, 4.85],
  ['38185', 'Grenoble', 45.15, 5.7],
  ['73065', 'Chambéry', 45.52, 5.85],
  ['75056', 'Paris', 48.8, 2.3],
];

const ADDRESSES_74 = [
  ';2;;Rue des Gentianes;74120;74173;Megève;;6.6010;45.8501',
  ';10;;Rue des Gentianes;74120;74173;Megève;;6.6030;45.8501',
  ';10;bis;Rue des Gentianes;74120;74173;Megève;;6.6034;45.8501',
  ';7;;Impasse du Cadastre;74120;74173;Megève;;6.5700;45.8300',
  ';99999;;Les Granges Neuves;74120;74173;Megève;;6.5800;45.8200',
];

function boundaries(codeOf) {
  const features = COMMUNES.map(([code, nom, lat, lng]) => {
    const corners = [
      [0, 0],
      [0.1, 0],
      [0.1, 0.1],
      [0, 0.1],
      [0, 0],
    ];
    const coordinates = [corners.map(([east, north]) => [lng + east, lat + north])];
    const geometry = { type: 'Polygon', coordinates };
    return { type: 'Feature', properties: { code: codeOf(code), nom }, geometry };
  });
  return gzipSync(JSON.stringify({ type: 'FeatureCollection', features }));
}

/** A folder that is removed after the test file. */
export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'region-'));
  after(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function writeTinyRegion(folder, { hotel = 'Hôtel des Marmottes' } = {}) {
  await mkdir(folder, { recursive: true });
  const write = (name, data) => writeFile(path.join(folder, name), data);
  await write(
    'communes-5m.geojson.gz',
    boundaries((code) => code),
  );
  await write(
    'departements-5m.geojson.gz',
    boundaries((code) => code.slice(0, 2)),
  );
  for (const [code, name, lat, lng] of COMMUNES.slice(1, -1)) {
    const department = code.slice(0, 2);
    const rows = [`;1;;Rue Haute;;${code};${name};;${lng + 0.05};${lat + 0.05}`];
    if (department === '74') rows.push(...ADDRESSES_74);
    await write(`adresses-${department}.csv.gz`, gzipSync([ADDRESS_HEADER, ...rows].join('\n')));
  }

  const points = [
    [45.85, 6.6],
    [45.85, 6.61],
    [45.89, 6.61],
    [45.9, 6.61],
    [45.93, 6.61],
    [45.8503, 6.608],
    [45.8505, 6.608],
    [45.8505, 6.6083],
    [45.87, 6.58, { place: 'hamlet', name: 'Les Paris' }],
    [45.86, 6.6102, { railway: 'station', name: 'Megève' }],
    [48.85, 2.35, { tourism: 'hotel', name: 'Hôtel de la Capitale' }],
  ];
  writeOsmFile(path.join(folder, 'tiny.osm.pbf'), {
    nodes: points.map(([lat, lng, tags], i) => ({ id: i + 1, lat, lng, tags })),
    ways: [
      { id: 1, nodeIds: [1, 2], tags: { highway: 'residential', name: 'Rue des Gentianes' } },
      { id: 2, nodeIds: [2, 3, 4, 5], tags: { highway: 'secondary', name: 'Route des Crêtes' } },
      { id: 3, nodeIds: [6, 7, 8, 6], tags: { building: 'yes', tourism: 'hotel', name: hotel } },
    ],
  });
  return folder;
}
