import { METRES_PER_DEGREE } from '#rules/geo.js';
import { COVERAGE } from './coverage.js';
import { eastScale } from './network.js';

const CELL_M = 200;
const CELL_LAT = CELL_M / METRES_PER_DEGREE;
const CELL_LNG = CELL_LAT / eastScale((COVERAGE.south + COVERAGE.north) / 2);
const ROWS = Math.ceil((COVERAGE.north - COVERAGE.south) / CELL_LAT);
const COLUMNS = Math.ceil((COVERAGE.east - COVERAGE.west) / CELL_LNG);

// A place is built up by degrees, between two densities of streets (km a km²) within `reach` cells.
const TOWN = { reach: 1, from: 5, to: 13 };
const CITY = { reach: 5, from: 7, to: 15 };

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const rowOf = (latE7) => clamp(Math.floor((latE7 / 1e7 - COVERAGE.south) / CELL_LAT), 0, ROWS - 1);
const columnOf = (lngE7) =>
  clamp(Math.floor((lngE7 / 1e7 - COVERAGE.west) / CELL_LNG), 0, COLUMNS - 1);

const WGS84 = { radiusM: 6378137, eccentricitySquared: 0.00669437999 };

/** Metres in 1e-7 degree at a latitude. A sphere would bill east-west trips 0.3 % short. */
function ellipsoidScales(lat) {
  const { radiusM, eccentricitySquared } = WGS84;
  const cos = eastScale(lat);
  const bulge = 1 / (1 - eccentricitySquared * (1 - cos * cos));
  const metres = (radiusM * Math.sqrt(bulge) * Math.PI) / 180e7;
  return { east: metres * cos, north: metres * bulge * (1 - eccentricitySquared) };
}

/** Calls `visit(edge, eastM, northM, row, column)` for each segment of each edge, in order. */
function forEachSegment({ edgeCount, first, last, refs, latE7, lngE7 }, visit) {
  for (let edge = 0; edge < edgeCount; edge++) {
    const metresPerE7 = ellipsoidScales(latE7[refs[first[edge]]] / 1e7);
    for (let i = first[edge]; i < last[edge]; i++) {
      const a = refs[i];
      const b = refs[i + 1];
      const eastM = (lngE7[b] - lngE7[a]) * metresPerE7.east;
      const northM = (latE7[b] - latE7[a]) * metresPerE7.north;
      if (eastM === 0 && northM === 0) continue;
      const row = rowOf((latE7[a] + latE7[b]) / 2);
      visit(edge, eastM, northM, row, columnOf((lngE7[a] + lngE7[b]) / 2));
    }
  }
}

/** A summed-area table of the metres of street in each cell, with a first row and column of zeros. */
function streetTotals(network) {
  const width = COLUMNS + 1;
  const totals = new Float64Array((ROWS + 1) * width);
  forEachSegment(network, (edge, eastM, northM, row, column) => {
    const road = network.roads[edge];
    if (road.expressway || road.tunnel || road.roadClass === 'service') return;
    totals[(row + 1) * width + column + 1] += Math.sqrt(eastM * eastM + northM * northM);
  });
  for (let row = 1; row <= ROWS; row++) {
    for (let at = row * width + 1; at < (row + 1) * width; at++) {
      totals[at] += totals[at - 1] + totals[at - width] - totals[at - width - 1];
    }
  }
  return totals;
}

function builtUpShare(totals, row, column, { reach, from, to }) {
  const south = Math.max(0, row - reach) * (COLUMNS + 1);
  const north = Math.min(ROWS, row + reach + 1) * (COLUMNS + 1);
  const west = Math.max(0, column - reach);
  const east = Math.min(COLUMNS, column + reach + 1);
  const metres =
    totals[north + east] - totals[north + west] - totals[south + east] + totals[south + west];
  const density = (metres * 1000) / ((2 * reach + 1) * CELL_M) ** 2;
  return clamp((density - from) / (to - from), 0, 1);
}

/** For each edge: its length, how far it turns in all, and its metres in towns and in cities. */
export function measureEdges(network) {
  const totals = streetTotals(network);
  const [lengthM, bendRadians, townM, cityM] = [0, 1, 2, 3].map(
    () => new Float32Array(network.edgeCount),
  );
  const before = { edge: -1, eastM: 0, northM: 0 };
  forEachSegment(network, (edge, eastM, northM, row, column) => {
    const metres = Math.sqrt(eastM * eastM + northM * northM);
    lengthM[edge] += metres;
    townM[edge] += metres * builtUpShare(totals, row, column, TOWN);
    cityM[edge] += metres * builtUpShare(totals, row, column, CITY);
    if (before.edge === edge) {
      const across = before.eastM * northM - before.northM * eastM;
      const along = before.eastM * eastM + before.northM * northM;
      bendRadians[edge] += Math.abs(Math.atan2(across, along));
    }
    before.edge = edge;
    before.eastM = eastM;
    before.northM = northM;
  });
  return { lengthM, bendRadians, townM, cityM };
}
