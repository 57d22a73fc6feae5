import Papa from 'papaparse';
import { Readable } from 'node:stream';
import { readingSource } from '../../pack/regionError.js';
import { streamSource } from '../../pack/sourceStream.js';
import { NUMBER_SUFFIXES } from '../words.js';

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

async function* decode(chunks) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) {
    // Empty lines are skipped, so this suits every kind of line end.
    yield decoder.decode(chunk, { stream: true }).replaceAll('\r', '\n');
  }
}

function forEachRow(file, onRow) {
  const parse = (text) =>
    new Promise((complete, error) => {
      Papa.parse(Readable.from(text), {
        delimitersToGuess: [';', ',', '\t'],
        skipEmptyLines: true,
        chunk({ data }, parser) {
          try {
            data.forEach(onRow);
          } catch (cause) {
            // Papa would let it escape from the last chunk.
            error(cause);
            parser.abort();
          }
        },
        complete,
        error,
      });
    });
  return streamSource(file, decode, parse);
}

/**
 * The streets of a file of the Base Adresse Nationale, as `{ name, insee, formerCommune, postcode,
 * lat, lng, houses }`. `houses` is flat, to stay small: number, suffix, latitude, longitude, ...
 */
export async function readAddresses(file) {
  const streets = new Map();
  const badRows = [];
  let columns;
  let rows = 0;

  await forEachRow(file, (row) => {
    if (row.every((field) => !field.trim())) return;
    if (!columns) return void (columns = columnsOf(row));
    rows++;
    const [numero, rep, name, postcode, insee, lon, latitude, former] = columns.map(
      (column) => row[column]?.trim() ?? '',
    );
    const [number, lat, lng] = [Number(numero), asDegrees(latitude), asDegrees(lon)];
    const isInFrance = lat > 41 && lat < 52 && lng > -6 && lng < 10;
    if (!name || !/^\d{4,5}$/.test(insee) || !Number.isInteger(number) || !isInFrance) {
      return void badRows.push(rows);
    }

    const spacedName = name.replace(/\s+/g, ' ');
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

  await readingSource(file, () => {
    if (rows === 0) throw new Error('it holds no address');
    if (badRows.length > rows * MOST_BAD_ROWS) {
      throw new Error(
        `${badRows.length} of its ${rows} addresses lack a number, street, commune code or ` +
          `position, starting with address ${badRows[0]}`,
      );
    }
  });
  return [...streets.values()];
}
