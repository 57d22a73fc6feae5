import { readOsm } from '../osm/index.js';
import { MISSING } from '../osm/ways.js';
import { COVERAGE } from '../roads/coverage.js';
import { joinLines } from './chains.js';
import { osmLabel } from './labels.js';
import { difference } from './polygons.js';
import { roadFeature, roadProperties } from './roads.js';

const isWater = (tags) => tags.natural === 'water';

const isCovered = (lat, lng) =>
  lat > COVERAGE.south && lat < COVERAGE.north && lng > COVERAGE.west && lng < COVERAGE.east;

const nodesOf = (ways, way) => ways.refs.subarray(ways.starts[way], ways.starts[way + 1]);

function coordinatesOf({ latE7, lngE7 }, nodes) {
  const coordinates = [];
  for (const node of nodes) {
    if (latE7[node] !== MISSING) coordinates.push([lngE7[node] / 1e7, latE7[node] / 1e7]);
  }
  return coordinates;
}

/** The closed rings that some ways make. A shore that the extract cuts short is left out. */
function ringsOf(ways, chosen) {
  return joinLines(chosen.map((way) => nodesOf(ways, way)))
    .filter((nodes) => nodes[0] === nodes.at(-1))
    .map((nodes) => coordinatesOf(ways, nodes))
    .filter((ring) => ring.length > 3 && ring.some(([lng, lat]) => isCovered(lat, lng)));
}

/** Large lakes and rivers are relations, whose shores take a second reading. */
async function readRelationLakes(files, relations) {
  if (relations.length === 0) return [];
  const shores = ({ members }) => members.filter(({ type }) => type === 'way');
  const ids = new Set(relations.flatMap(shores).map(({ id }) => id));
  const { ways } = await readOsm(files, { ways: { keys: [], ids, pick: () => true } });
  const wayOfId = new Map(Array.from(ways.ids, (id, way) => [id, way]));

  return relations.flatMap((relation) => {
    const polygons = (isIsland) => {
      const chosen = shores(relation).filter(({ role }) => (role === 'inner') === isIsland);
      const found = chosen.map(({ id }) => wayOfId.get(id)).filter((way) => way !== undefined);
      return ringsOf(ways, found).map((ring) => [ring]);
    };
    return difference(polygons(false), polygons(true)).map((rings) => ({
      ...relation.value,
      rings,
    }));
  });
}

/** What the base map takes from OSM: `roads` as features, `lakes` as `{ name, rings }`, `labels`. */
export async function readOsmMap(files, onProgress) {
  // Ways that are drawn alike share one value, which also gathers them for joining.
  const alike = new Map();
  function pickWay(tags) {
    if (isWater(tags)) return { name: tags.name };
    const properties = roadProperties(tags);
    if (!properties) return null;
    const key = `${properties.class} ${properties.tunnel} ${properties.name}`;
    if (!alike.has(key)) alike.set(key, { properties, members: [] });
    return alike.get(key);
  }
  const { ways, nodes, relations } = await readOsm(files, {
    ways: { keys: ['highway', 'natural'], pick: pickWay },
    nodes: { keys: ['place', 'railway'], pick: osmLabel },
    relations: { keys: ['natural'], pick: (tags) => isWater(tags) && { name: tags.name } },
    onProgress,
  });

  const lakes = await readRelationLakes(files, relations);
  ways.values.forEach((value, way) => {
    const start = ways.refs[ways.starts[way]];
    if (!value.members)
      lakes.push(...ringsOf(ways, [way]).map((ring) => ({ ...value, rings: [ring] })));
    else if (isCovered(ways.latE7[start] / 1e7, ways.lngE7[start] / 1e7)) value.members.push(way);
  });

  const roads = [...alike.values()].flatMap(({ properties, members }) =>
    joinLines(members.map((way) => nodesOf(ways, way))).map((chain) => {
      const compact = Uint32Array.from(chain);
      return roadFeature(properties, () => coordinatesOf(ways, compact));
    }),
  );
  const labels = nodes
    .filter(({ lat, lng }) => isCovered(lat, lng))
    .map(({ lat, lng, value }) => ({ lat, lng, ...value }));
  return { roads, lakes, labels };
}
