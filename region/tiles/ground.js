// The sources hold no heights and no land use, so both are read from the roads: in the Alps the
// land far from any road is the massifs, and where streets are dense there is a town.
import { blur2 } from 'd3-array';
import { contours } from 'd3-contour';
import { METRES_PER_DEGREE } from '#rules/geo.js';
import { boundsOf, polygonFeatures } from './feature.js';
import { METRES_PER_LNG, coarsen, intersection, soften, squareMetresOf } from './polygons.js';

const MARGIN_DEGREES = 0.1;
const TOWN_STREET_M_PER_KM2 = 6500;

/** The distances from a road at which each shade of the massifs begins. */
const MASSIF_STEPS_M = [500, 900, 1400, 2000, 2700, 3500];
const ROUGH_MASSIF_STEPS_M = [1800, 3200, 5000];

class Grid {
  constructor([west, south, east, north], cellM) {
    this.cellM = cellM;
    this.west = west - MARGIN_DEGREES;
    this.south = south - MARGIN_DEGREES;
    this.width = Math.ceil(this.column(east + MARGIN_DEGREES));
    this.height = Math.ceil(this.row(north + MARGIN_DEGREES));
    this.data = new Float32Array(this.width * this.height);
  }

  column = (lng) => ((lng - this.west) * METRES_PER_LNG) / this.cellM;
  row = (lat) => ((lat - this.south) * METRES_PER_DEGREE) / this.cellM;

  add(x, y, amount) {
    if (x < 0 || y < 0 || x >= this.width || y >= this.height) return;
    this.data[Math.floor(y) * this.width + Math.floor(x)] += amount;
  }

  /** Adds to each cell the metres of `line` that lie in it. */
  addLine(line) {
    for (let i = 1; i < line.length; i++) {
      const [x, y] = [this.column(line[i - 1][0]), this.row(line[i - 1][1])];
      const [dx, dy] = [this.column(line[i][0]) - x, this.row(line[i][1]) - y];
      const cells = Math.sqrt(dx * dx + dy * dy);
      const steps = Math.ceil(cells);
      for (let step = 0.5; step < steps; step++) {
        this.add(x + (dx * step) / steps, y + (dy * step) / steps, (cells * this.cellM) / steps);
      }
    }
  }

  /** Replaces each cell by its distance in metres from one that held something. */
  measureDistances() {
    const { data, width } = this;
    for (let i = 0; i < data.length; i++) data[i] = data[i] > 0 ? 0 : 1e5;
    for (let sweep = 0; sweep < 2; sweep++) {
      for (let i = width + 1; i < data.length; i++) {
        const beside = Math.min(data[i - 1], data[i - width]) + this.cellM;
        const across = Math.min(data[i - width - 1], data[i - width + 1]) + this.cellM * Math.SQRT2;
        data[i] = Math.min(data[i], beside, across);
      }
      data.reverse();
    }
  }

  /** The smooth polygons where the cells reach `level`, without specks under `leastKm2`. */
  polygonsAbove(level, leastKm2) {
    const toDegrees = ([x, y]) => [
      this.west + (x * this.cellM) / METRES_PER_LNG,
      this.south + (y * this.cellM) / METRES_PER_DEGREE,
    ];
    const isLarge = (ring) => squareMetresOf(ring) > leastKm2 * 1e6;
    const { coordinates } = contours().size([this.width, this.height]).contour(this.data, level);
    const polygons = coordinates
      .map((rings) => rings.map((ring) => ring.map(toDegrees)))
      .filter(([outer]) => isLarge(outer))
      .map((rings) => rings.filter(isLarge));
    return coarsen(polygons, this.cellM / 8).map((rings) => rings.map((ring) => soften(ring)));
  }
}

/** The metres of road under the open sky in each cell of a grid over the area. */
function roadGrid(area, roads, cellM) {
  const grid = new Grid(boundsOf(area), cellM);
  for (const road of roads) if (!road.properties.tunnel) grid.addLine(road.coordinates());
  return grid;
}

/** Nested shades, numbered by `level`, that begin at each of `stepsM` from a road. */
function massifsOf(grid, area, stepsM) {
  grid.measureDistances();
  blur2(grid, 1.5);
  const outline = coarsen(area, grid.cellM / 10);
  return stepsM.flatMap((metres, level) => {
    const polygons = intersection(grid.polygonsAbove(metres, 1), outline);
    return polygonFeatures('massif', 5, polygons, { level });
  });
}

/** The massifs and towns of a street-level region. */
export function groundFeatures(area, roads) {
  const streets = roadGrid(
    area,
    roads.filter(({ properties }) => properties.class !== 'service'),
    200,
  );
  const density = Object.assign(new Grid(boundsOf(area), streets.cellM), {
    data: streets.data.slice(),
  });
  blur2(density, 0.8);
  const towns = density.polygonsAbove(TOWN_STREET_M_PER_KM2 * (density.cellM / 1000) ** 2, 0.25);
  return [...massifsOf(streets, area, MASSIF_STEPS_M), ...polygonFeatures('town', 8, towns)];
}

/** With only main roads and towns known, the steps are wide, and stop short of rock and snow. */
export function roughMassifFeatures(area, roads, towns) {
  const grid = roadGrid(area, roads, 500);
  for (const { lat, lng } of towns) grid.add(grid.column(lng), grid.row(lat), 1);
  return massifsOf(grid, area, ROUGH_MASSIF_STEPS_M);
}
