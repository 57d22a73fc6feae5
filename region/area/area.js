import { AIRPORTS } from './airports.js';
import { openShapes, packShapes } from './polygons.js';

const zoneAt = openShapes(packShapes(AIRPORTS.map(({ zone }) => [[zone]])));

/** The airport whose zone holds the point, or null. */
export function airportAt(point) {
  const airport = AIRPORTS[zoneAt(point)];
  if (!airport) return null;
  const { code, name, kerb, meetingPoint } = airport;
  return { code, name, kerb, meetingPoint };
}

export function openArea(departments) {
  const departmentAt = openShapes(departments);
  return { contains: (point) => departmentAt(point) >= 0, airportAt };
}
