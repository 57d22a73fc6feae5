import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

const FORM = { header: true, delimiter: ',', comments: '#', skipEmptyLines: true };

/** The rows of one of the project's CSV tables, with `lat` and `lng` as numbers. */
export function readTable(url) {
  const { data, errors } = Papa.parse(readFileSync(url, 'utf8'), FORM);
  if (errors.length > 0) throw new Error(`${url}, row ${errors[0].row + 1}: ${errors[0].message}`);
  return data.map((row) => ({ ...row, lat: Number(row.lat), lng: Number(row.lng) }));
}
