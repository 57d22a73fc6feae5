import { starterWays } from '../starter/ways.js';
import { feature } from './feature.js';

/** The classes that are drawn, and the zoom at which each comes into the tiles. */
const ROAD_ZOOMS = {
  motorway: 5,
  primary: 7,
  secondary: 8,
  ramp: 11,
  tertiary: 10,
  street: 12,
  service: 13,
};

const CLASS_OF_HIGHWAY = new Map(
  Object.entries({
    motorway: ['motorway', 'trunk'],
    ramp: ['motorway_link', 'trunk_link'],
    primary: ['primary'],
    secondary: ['secondary', 'primary_link'],
    tertiary: ['tertiary', 'secondary_link', 'tertiary_link'],
    street: ['unclassified', 'residential', 'living_street', 'road'],
    service: ['service', 'pedestrian'],
  }).flatMap(([roadClass, highways]) => highways.map((highway) => [highway, roadClass])),
);

/** How an OSM way is drawn as a road, or null. */
export function roadProperties(tags) {
  const roadClass = CLASS_OF_HIGHWAY.get(tags.highway);
  const tunnel = tags.tunnel === 'yes';
  if (!roadClass || tags.area === 'yes' || (tunnel && roadClass === 'service')) return null;
  const number = tags.ref?.split(';')[0];
  const name = roadClass === 'motorway' ? number : (tags.name ?? number);
  const isNamed = name && roadClass !== 'ramp' && !tags.junction;
  return { class: roadClass, ...(isNamed && { name }), ...(tunnel && { tunnel }) };
}

export const roadFeature = (properties, coordinates, minZoom = ROAD_ZOOMS[properties.class]) =>
  feature('road', minZoom, 'LineString', coordinates, properties);

/** The starter's roads are few enough to be shown all together, early. */
export function starterRoads() {
  return starterWays().map(({ name, highway, points, links }) => {
    const line = [points[0], ...links.flatMap(({ shape }, i) => [...shape, points[i + 1]])];
    const properties = roadProperties({ highway, ref: name });
    const minZoom = Math.min(ROAD_ZOOMS[properties.class], 7);
    return roadFeature(properties, () => line.map(({ lat, lng }) => [lng, lat]), minZoom);
  });
}
