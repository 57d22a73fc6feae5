// What OSM tags mean for a private-hire car. It may not use bus or taxi lanes.

const CLASSES = new Map([
  ['motorway', 'motorway'],
  ['motorway_link', 'ramp'],
  ['trunk', 'trunk'],
  ['trunk_link', 'ramp'],
  ['primary', 'primary'],
  ['primary_link', 'secondary'],
  ['secondary', 'secondary'],
  ['secondary_link', 'tertiary'],
  ['tertiary', 'tertiary'],
  ['tertiary_link', 'tertiary'],
  ['unclassified', 'lane'],
  ['road', 'lane'],
  ['residential', 'street'],
  ['living_street', 'service'],
  ['service', 'service'],
]);

/** From the most specific key to the most general: the first one present decides. */
const MODES = ['motorcar', 'motor_vehicle', 'vehicle'];
const OPEN = new Set(['yes', 'permissive', 'designated', 'official', 'unknown']);
const LOCAL_ONLY = new Set(['destination', 'customers', 'delivery']);
const CLOSED_SERVICES = new Set(['emergency_access', 'bus', 'busway', 'slipway', 'private']);
const IMPASSABLE = new Set(['very_bad', 'horrible', 'very_horrible', 'impassable']);
const UNPAVED =
  /^(unpaved|gravel|fine_gravel|compacted|dirt|earth|ground|grass|mud|sand|pebblestone)$/;
const PASSABLE_BARRIERS = new Set([
  ...['no', 'entrance', 'cattle_grid', 'toll_booth', 'border_control', 'height_restrictor'],
  ...['gate', 'lift_gate', 'swing_gate', 'sliding_gate', 'sally_port', 'arch', 'kerb'],
]);
const ZONE_LIMITS_KMH = { urban: 50, rural: 80, living_street: 20, walk: 6 };
const KMH_PER_MPH = 1.609344;

/** 'open', 'local', 'closed', or undefined where the tags do not say. */
function accessOf(tags, suffix = '') {
  const key = [...MODES, 'access'].find((mode) => tags[mode + suffix]);
  if (!key) return undefined;
  const values = tags[key + suffix].split(';').map((value) => value.trim());
  if (values.some((value) => OPEN.has(value))) return 'open';
  return values.some((value) => LOCAL_ONLY.has(value)) ? 'local' : 'closed';
}

/** The value of `key` for a car, as in `oneway:motorcar` before `oneway`. */
const forCars = (tags, key) =>
  MODES.map((mode) => tags[`${key}:${mode}`]).find(Boolean) ?? tags[key];

function parseLimit(text = '') {
  const zone = ZONE_LIMITS_KMH[text.split(':').at(-1)];
  if (zone) return zone;
  const number = Number(/\d+/.exec(text)?.[0]);
  return number > 0 ? number * (text.includes('mph') ? KMH_PER_MPH : 1) : null;
}

function limitOf(tags) {
  const limits = [tags['maxspeed:forward'], tags['maxspeed:backward']].map(
    (text) => parseLimit(text) ?? parseLimit(tags.maxspeed),
  );
  const known = limits.filter(Boolean);
  return known.length > 0 ? Math.min(...known) : null;
}

function directionsOf(tags) {
  const implied = tags.highway === 'motorway' || ['roundabout', 'circular'].includes(tags.junction);
  const oneway = forCars(tags, 'oneway') ?? (implied ? 'yes' : 'no');
  // The direction of a reversible road depends on the hour, so it cannot be promised.
  if (oneway === 'reversible') return { forward: false, backward: false };
  return {
    forward: !['-1', 'reverse'].includes(oneway) && accessOf(tags, ':forward') !== 'closed',
    backward: !['yes', 'true', '1'].includes(oneway) && accessOf(tags, ':backward') !== 'closed',
  };
}

/** What the router needs to know of a way, or null when a car cannot drive it. */
export function roadOf(tags) {
  const roadClass = CLASSES.get(tags.highway);
  if (!roadClass || tags.area === 'yes' || ['ferry', 'shuttle_train'].includes(tags.route)) {
    return null;
  }
  if (IMPASSABLE.has(tags.smoothness) || tags.impassable === 'yes') return null;
  const access = accessOf(tags) ?? (CLOSED_SERVICES.has(tags.service) ? 'closed' : 'open');
  const { forward, backward } = directionsOf(tags);
  if (access === 'closed' || !(forward || backward)) return null;

  const expressway =
    ['motorway', 'ramp'].includes(roadClass) ||
    tags.motorroad === 'yes' ||
    (roadClass === 'trunk' && forward !== backward && !tags.junction);
  return {
    // A trunk road with one carriageway drives like any main road.
    roadClass: roadClass === 'trunk' && !expressway ? 'primary' : roadClass,
    forward,
    backward,
    expressway,
    tunnel: Boolean(tags.tunnel) && !['no', 'building_passage'].includes(tags.tunnel),
    localOnly: access === 'local' || ['driveway', 'parking_aisle'].includes(tags.service),
    unpaved: UNPAVED.test(tags.surface),
    limitKmh: limitOf(tags),
  };
}

/** Whether a node with a `barrier` tag stops a car. */
export function blocksCars(tags) {
  const access = accessOf(tags);
  if (access) return access === 'closed';
  return !PASSABLE_BARRIERS.has(tags.barrier);
}

export const RESTRICTION_KEYS = ['restriction', ...MODES.map((mode) => `restriction:${mode}`)];

/** 'no' or 'only' for a turn restriction that binds a car, otherwise null. */
export function restrictionOf(tags) {
  const exempt = tags.except?.split(';').some((mode) => MODES.includes(mode.trim()));
  const rule = forCars(tags, 'restriction') ?? '';
  if (exempt || rule.endsWith('_on_red')) return null;
  return /^(no|only)_/.exec(rule)?.[1] ?? null;
}
