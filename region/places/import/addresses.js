import path from 'node:path';
import { readingSource } from '../../pack/regionError.js';
import { NUMBER_SUFFIXES } from '../words.js';
import { forEachRow } from './csvRows.js';
import { tidyName } from './tidyName.js';

const COLUMNS = ['numero', 'rep', 'nom_voie', 'code_postal', 'code_insee', 'lon', 'lat'];
const FORMER_COMMUNE = 'nom_ancienne_commune';

/** The Base Adresse Nationale gives a place without numbers the number 99999. */
const LARGEST_NUMBER = 9999;

/** A few odd rows are normal in open data. More than this share means a damaged file. */
const MOST_BAD_ROWS = 0.05;

/** Spreadsheets drop the leading zero of 04, 05 and 06, and write decimal commas. */
const asCode = (text) => text && text.padStart(5, '0');
const asDegrees = (text) => (text ? Number(text.replace(',', '.')) : NaN);

/** A field is a slice that would keep its whole chunk of the file in memory. */
const detached = (text) => Buffer.from(text).toString();

function columnsOf(header) {
  const names = header.map((name) => name.trim().toLowerCase());
  const missing = COLUMNS.filter((name) => !names.includes(name));
  if (missing.length > 0) throw new Error(`its first line lacks the column ${missing.join(', ')}`);
  return [...COLUMNS, FORMER_COMMUNE].map((name) => names.indexOf(name));
}

/**
 * The streets of a file of the Base Adresse Nationale, as `{ name, insee, formerCommune, postcode,
 * lat, lng, houses }`. `houses` is flat, to stay small: number, suffix, latitude, longitude, ...
 * `onSkipped(message)` is told of the rows that cannot be read, while they are few.
 */
export async function readAddresses(file, { onSkipped } = {}) {
  const streets = new Map();
  const badLines = [];
  let columns;
  let rows = 0;

  await forEachRow(file, (row, lineNumber) => {
    if (!columns) return void (columns = columnsOf(row));
    rows++;
    const [numero, rep, name, postcode, insee, lon, latitude, former] = columns.map(
      (column) => row[column]?.trim() ?? '',
    );
    const [number, lat, lng] = [Number(numero || NaN), asDegrees(latitude), asDegrees(lon)];
    const isInFrance = lat > 41 && lat < 52 && lng > -6 && lng < 10;
    if (!name || !/^\d{4,5}$/.test(insee) || !Number.isInteger(number) || !isInFrance) {
      return void badLines.push(lineNumber);
    }

    const spacedName = tidyName(name);
    const key = `${insee};${former};${spacedName}`;
    let street = streets.get(key);
    if (!street) {
      street = {
        name: detached(spacedName),
        insee: asCode(insee),
        formerCommune: detached(former),
        postcode: asCode(postcode),
        lat,
        lng,
        houses: [],
      };
      streets.set(detached(key), street);
    }
    const suffix = NUMBER_SUFFIXES.indexOf(rep.toLowerCase());
    if (number > 0 && number <= LARGEST_NUMBER && suffix >= 0) {
      street.houses.push(number, suffix, lat, lng);
    }
  });

  const damage =
    `${badLines.length} of its ${rows} addresses lack a number, street, commune code or ` +
    `position, the first on line ${badLines[0]}`;
  await readingSource(file, () => {
    if (rows === 0) throw new Error('it holds no address');
    if (badLines.length > rows * MOST_BAD_ROWS) throw new Error(damage);
  });
  if (badLines.length > 0) onSkipped?.(`in ${path.basename(file)}, ${damage}. They are left out.`);
  return [...streets.values()];
}

/** A file that lacks more than this share of its department's last communes may be cut short. */
const MOST_MISSING_AT_END = 0.05;
const LEAST_CHANCE = 1e-4;

/**
 * Refuses the file of another department, and one cut between two lines, which reads well. Rows
 * come commune by commune, so a cut shows as a run of missing communes at the end of the list,
 * too long to be chance even in a file that only samples them.
 *
 * @param {string[]} communeCodes All those of the department.
 */
export const checkCoverage = (file, streets, communeCodes) =>
  readingSource(file, () => {
    const listed = new Set(streets.map(({ insee }) => insee));
    const codes = communeCodes.toSorted();
    const covered = codes.filter((code) => listed.has(code));
    const department = codes[0].slice(0, 2);
    if (![...listed].some((code) => code.startsWith(department))) {
      throw new Error(`it holds no address of department ${department}`);
    }
    const missing = codes.length - 1 - codes.indexOf(covered.at(-1));
    const share = missing / codes.length;
    if (share > MOST_MISSING_AT_END && (1 - share) ** covered.length < LEAST_CHANCE) {
      throw new Error(
        `it is cut short: it stops at commune ${covered.at(-1)}, and lacks the ${missing} that follow`,
      );
    }
  });
