import { METRES_PER_DEGREE } from '#rules/geo.js';

const POINTS_PER_BEND = 10;
const MOTORWAY_BEND_M = 8000;
const LONGEST_BEND_M = 3500;
const SHORTEST_BEND_M = 380;

/**
 * The points to draw between two stops. The table gives a road's length but not its course, so it
 * is made to wind until it is that long: a car that follows the line then drives what was quoted.
 * The larger the detour, the tighter the bends, from a valley's sweeps to a climb's hairpins.
 */
export function bendsBetween(from, to, lengthM, isMotorway) {
  const metresPerLng = METRES_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180);
  const east = (to.lng - from.lng) * metresPerLng;
  const north = (to.lat - from.lat) * METRES_PER_DEGREE;
  const straightM = Math.hypot(east, north);

  const windingM = Math.max(SHORTEST_BEND_M, LONGEST_BEND_M * (straightM / lengthM) ** 3);
  const bendM = isMotorway ? MOTORWAY_BEND_M : windingM;
  const bends = Math.max(2, Math.round(straightM / bendM));
  const steps = bends * POINTS_PER_BEND;
  const wave = Array.from({ length: steps + 1 }, (_, step) => {
    const angle = (Math.PI * step) / steps;
    // The slower wave keeps the bends from being all alike.
    const swing = Math.sin(bends * angle) + 0.7 * Math.sin(0.38 * bends * angle + straightM);
    return swing * Math.sin(angle);
  });

  const rises = wave.slice(1).map((height, step) => height - wave[step]);
  const lengthAt = (widthM) =>
    rises.reduce((sum, rise) => sum + Math.hypot(straightM / steps, rise * widthM), 0);
  let [narrow, wide] = [0, lengthM];
  while (wide - narrow > 0.5) {
    const middle = (narrow + wide) / 2;
    if (lengthAt(middle) < lengthM) narrow = middle;
    else wide = middle;
  }

  return wave.slice(1, -1).map((height, i) => {
    const [along, across] = [(i + 1) / steps, (height * narrow) / straightM];
    return {
      lat: from.lat + (north * along + east * across) / METRES_PER_DEGREE,
      lng: from.lng + (east * along - north * across) / metresPerLng,
    };
  });
}
