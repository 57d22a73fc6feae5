import { readTable } from '../places/table.js';

const TABLE = new URL('stretches.csv', import.meta.url);

export const STRETCH_TABLES = [TABLE];

/** Apart from the table, so that a new name does not rebuild the region. */
const SERVED = new Map(
  readTable(new URL('served.csv', import.meta.url)).map(({ id, places }) => [
    id,
    places.split('|'),
  ]),
);

function readSeason({ closed_from: from, closed_to: to }) {
  if (from === 'always') return 'always';
  return from ? { from, to } : null;
}

const readGates = (text) =>
  text.split(';').map((gate) => {
    const [lat, lng] = gate.split(' ').map(Number);
    return { lat, lng };
  });

/**
 * The passes, tunnels and resort roads that can be closed. A closure covers the road from the first
 * of its `gates` to the last, and `serves` names the places that it leads to.
 */
export const STRETCHES = readTable(TABLE).map((row) => {
  const { id, name, kind, lat, lng, between } = row;
  return {
    id,
    name,
    kind,
    lat,
    lng,
    between,
    serves: SERVED.get(id) ?? [],
    season: readSeason(row),
    gates: readGates(row.gates),
  };
});

/** The ids of the stretches that their season closes on a `YYYY-MM-DD` date, both ends included. */
export function closedInSeason(date) {
  const day = date.slice(5, 10);
  // Every season runs over the new year.
  const isClosed = (season) => season === 'always' || day >= season.from || day <= season.to;
  return STRETCHES.filter(({ season }) => season && isClosed(season)).map(({ id }) => id);
}
