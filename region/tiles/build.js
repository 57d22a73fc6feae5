import { readBoundaries } from '../area/boundaries.js';
import { openShapes, packShapes } from '../area/polygons.js';
import { airfieldFeatures } from './airfields.js';
import { cutTiles } from './cut.js';
import { feature, polygonFeatures } from './feature.js';
import { packGlyphs } from './glyphs.js';
import { groundFeatures, roughMassifFeatures } from './ground.js';
import { labelFeatures, starterLabels } from './labels.js';
import { readOsmMap } from './osm.js';
import { coarsen, difference, widen } from './polygons.js';
import { starterRoads } from './roads.js';
import { packTiles } from './store.js';
import { lakeFeatures, seaFeatures, starterLakes } from './water.js';

const CRACK_M = 20;
const WORLD = [
  [
    [-180, -85],
    [180, -85],
    [180, 85],
    [-180, 85],
  ],
];

/** The departments as one shape. Widening and narrowing it closes the cracks between them. */
async function readArea(file) {
  const departments = (await readBoundaries(file)).flatMap(({ polygons }) => polygons);
  return coarsen(widen(widen(coarsen(departments, 4), CRACK_M), -CRACK_M), 4);
}

function starterMap(area) {
  const [roads, labels] = [starterRoads(), starterLabels()];
  const ground = roughMassifFeatures(area, roads, labels);
  return { roads, labels, ground, lakes: starterLakes() };
}

async function streetMap(area, files, onProgress) {
  const map = await readOsmMap(files, onProgress);
  return { ...map, ground: groundFeatures(area, map.roads) };
}

export async function buildTiles(sources, onProgress) {
  const area = await readArea(sources.departmentsFile);
  const { roads, labels, ground, lakes } =
    sources.kind === 'starter'
      ? starterMap(area)
      : await streetMap(area, sources.osmFiles, (fraction) => onProgress(0.3 * fraction));

  const shapeAt = openShapes(packShapes([area]));
  const others = [
    polygonFeatures('land', 0, area),
    feature('edge', 0, 'MultiLineString', () => area.flat()),
    ground,
    airfieldFeatures(),
    seaFeatures(area),
    lakes.flatMap(lakeFeatures),
    labelFeatures(labels, (point) => shapeAt(point) >= 0),
  ].flat();

  return {
    ...packTiles(cutTiles({ roads, others }, (fraction) => onProgress(0.5 + 0.5 * fraction))),
    ...packGlyphs(),
    outside: difference([WORLD], coarsen(area, 40)),
  };
}
