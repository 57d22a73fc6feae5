import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { HOW_TO_MEND, RegionError, readingSource } from './pack/regionError.js';

export const DEPARTMENTS = {
  '04': 'Alpes-de-Haute-Provence',
  '05': 'Hautes-Alpes',
  '06': 'Alpes-Maritimes',
  26: 'Drôme',
  38: 'Isère',
  73: 'Savoie',
  74: 'Haute-Savoie',
};

export const DEPARTMENT_CODES = Object.keys(DEPARTMENTS).sort();

/**
 * @typedef {object} Sources
 * @property {'starter' | 'streets'} kind
 * @property {string[]} osmFiles
 * @property {string[]} addressFiles One for each of `DEPARTMENT_CODES`, in that order.
 * @property {string} departmentsFile
 * @property {string | null} communesFile
 */

const STARTER = {
  kind: 'starter',
  osmFiles: [],
  addressFiles: [],
  departmentsFile: fileURLToPath(new URL('./starter/departements.geojson', import.meta.url)),
  communesFile: null,
};

/** The files of a region folder, found by their publishers' names. No folder means the starter. */
export async function findSources(sourceDir) {
  if (!sourceDir) return STARTER;

  const names = await readdir(sourceDir).catch((cause) => {
    throw new RegionError(
      `The region folder ${sourceDir} cannot be opened (${cause.code}). ` +
        'Check REGION_DIR, or run "npm run region:download" to fetch a region.',
      { cause },
    );
  });

  const find = async (pattern, example) => {
    const files = names
      .filter((name) => pattern.test(name))
      .sort()
      .map((name) => path.resolve(sourceDir, name));
    if (files.length === 0) {
      throw new RegionError(`The map file ${example} is missing from ${sourceDir}. ${HOW_TO_MEND}`);
    }
    for (const file of files) {
      await readingSource(file, async () => {
        if ((await stat(file)).size === 0) throw new Error('it is empty');
      });
    }
    return files;
  };

  const osmFiles = await find(/^[^.].*\.pbf$/i, '*.osm.pbf');
  const [departmentsFile] = await find(
    /^departements.*\.geojson(\.gz)?$/i,
    'departements.geojson.gz',
  );
  const [communesFile] = await find(/^communes(-\d+m)?\.geojson(\.gz)?$/i, 'communes.geojson.gz');
  const addressFiles = [];
  for (const code of DEPARTMENT_CODES) {
    const pattern = new RegExp(`^adresses-${code}\\.csv(\\.gz)?$`, 'i');
    addressFiles.push((await find(pattern, `adresses-${code}.csv.gz`))[0]);
  }
  return { kind: 'streets', osmFiles, addressFiles, departmentsFile, communesFile };
}
