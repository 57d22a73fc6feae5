import { DEPARTMENTS } from '../sources.js';

const GEOFABRIK = 'https://download.geofabrik.de/europe';
const ADDRESSES = 'https://adresse.data.gouv.fr/data/ban/adresses/latest/csv';
const BOUNDARIES = 'https://etalab-datasets.geo.data.gouv.fr/contours-administratifs/2025/geojson';

/** Each file keeps its published name. The small ones come first, so that a fault shows early. */
export const PUBLISHED_URLS = [
  `${BOUNDARIES}/departements-5m.geojson.gz`,
  `${BOUNDARIES}/communes-5m.geojson.gz`,
  ...Object.keys(DEPARTMENTS).map((code) => `${ADDRESSES}/adresses-${code}.csv.gz`),
  `${GEOFABRIK}/france/rhone-alpes-latest.osm.pbf`,
  `${GEOFABRIK}/france/provence-alpes-cote-d-azur-latest.osm.pbf`,
  `${GEOFABRIK}/switzerland-latest.osm.pbf`,
  `${GEOFABRIK}/italy/nord-ovest-latest.osm.pbf`,
];
