import polyline from '@mapbox/polyline';
import { metresBetween } from '#rules/geo.js';

const UNITS_PER_DEGREE = 1e5;

class PackedPoints {
  constructor(pairs) {
    this.length = pairs.length;
    this.units = new Int32Array(2 * pairs.length);
    for (let i = 0; i < pairs.length; i++) {
      this.units[2 * i] = Math.round(pairs[i][0] * UNITS_PER_DEGREE);
      this.units[2 * i + 1] = Math.round(pairs[i][1] * UNITS_PER_DEGREE);
    }
  }

  at(i) {
    return {
      lat: this.units[2 * i] / UNITS_PER_DEGREE,
      lng: this.units[2 * i + 1] / UNITS_PER_DEGREE,
    };
  }
}

/**
 * A path like those of rules/path.js, whose points are read with `at`. At 12 bytes a point, the
 * routes of every trip under way stay in memory without burdening the garbage collector.
 */
export function packPath(encoded) {
  const points = new PackedPoints(polyline.decode(encoded));
  const metres = new Float32Array(points.length);
  let lengthM = 0;
  for (let i = 1; i < points.length; i++) {
    metres[i] = lengthM += metresBetween(points.at(i - 1), points.at(i));
  }
  return { points, metres, lengthM };
}
