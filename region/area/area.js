import { TERMINALS } from './airports.js';
import { openShapes, packShapes } from './polygons.js';

const ZONES = TERMINALS.map(({ zone }) => openShapes(packShapes([[[zone]]])));

/** The row of `TERMINALS` whose zone holds the point. A sector wins over the airport round it. */
export const terminalAt = (point) => TERMINALS.findLast((_, i) => ZONES[i](point) >= 0);

/** The airport whose zone holds the point, with the kerb and meeting point for that point, or null. */
export function airportAt(point) {
  const airport = terminalAt(point);
  if (!airport) return null;
  const { code, name, kerb, meetingPoint } = airport;
  return { code, name, kerb, meetingPoint };
}

export function openArea(departments) {
  const departmentAt = openShapes(departments);
  return { contains: (point) => departmentAt(point) >= 0, airportAt };
}
