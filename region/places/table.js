import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** The rows of one of the project's CSV tables, with `lat` and `lng` as numbers. */
export function readTable(url) {
  return parse(readFileSync(url), { columns: true, comment: '#' }).map((row) => ({
    ...row,
    lat: Number(row.lat),
    lng: Number(row.lng),
  }));
}
