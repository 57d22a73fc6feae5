import { CATEGORY } from '../categories.js';
import { LODGING_WORDS, wordsOf } from '../words.js';

/** The first rule that a feature meets gives its category. `*` is any value. */
const RULES = [
  ['place', 'city town village', 'village'],
  ['place', 'suburb', 'district'],
  ['place', 'hamlet quarter neighbourhood', 'hamlet'],
  ['place', 'locality isolated_dwelling farm square', 'locality'],
  ['railway', 'station halt', 'train'],
  ['amenity', 'bus_station', 'coach'],
  ['aerialway', 'station', 'lift'],
  ['public_transport', 'station', 'coach'],
  ['tourism', 'hotel motel hostel', 'hotel'],
  ['tourism', 'guest_house chalet apartment', 'residence'],
  ['tourism', 'camp_site caravan_site', 'campsite'],
  ['tourism', 'attraction museum theme_park zoo aquarium', 'sight'],
  ['tourism', 'alpine_hut', 'other'],
  ['information', 'office visitor_centre', 'touristOffice'],
  ['amenity', 'hospital clinic', 'hospital'],
  ['amenity', 'townhall', 'townHall'],
  ['amenity', 'restaurant fast_food cafe bar pub nightclub', 'restaurant'],
  ['amenity', 'pharmacy', 'pharmacy'],
  ['amenity', 'parking', 'carPark'],
  ['amenity', 'theatre cinema casino arts_centre conference_centre events_venue', 'sight'],
  ['amenity', 'university ferry_terminal', 'sight'],
  ['amenity', 'school college place_of_worship post_office community_centre library', 'other'],
  ['amenity', 'fuel police fire_station public_building marketplace courthouse', 'other'],
  ['leisure', 'golf_course stadium marina water_park ice_rink', 'sight'],
  ['leisure', 'park sports_centre', 'other'],
  ['historic', 'castle', 'sight'],
  ['mountain_pass', 'yes', 'pass'],
  ['aeroway', 'terminal heliport', 'other'],
  ['shop', 'supermarket convenience', 'supermarket'],
  ['shop', 'mall department_store', 'sight'],
  ['shop', 'sports outdoor', 'other'],
  ['highway', 'bus_stop', 'other'],
  ['landuse', 'residential', 'residence'],
  ['building', 'apartments residential house chalet hotel', 'residence'],
  ['building', '*', 'building'],
].map(([key, values, category]) => ({ key, values: new Set(values.split(' ')), category }));

/** Roads along which a car may stop. */
const STREETS = new Set(
  `trunk primary secondary tertiary unclassified residential living_street pedestrian service
   road`.split(/\s+/),
);

const OTHER_NAMES = ['name:fr', 'name:en', 'alt_name', 'short_name', 'old_name', 'official_name'];

/** The map does not say what a named building is for, but its name mostly does. */
function categoryOfBuilding(name) {
  const [first] = wordsOf(name);
  const isLodging = LODGING_WORDS.has(first) || ['le', 'la', 'les', 'l', 'villa'].includes(first);
  return isLodging ? CATEGORY.residence : CATEGORY.building;
}

/** `{ name, aliases, category }` for a named OSM node or way that a rider might ask for. */
export function placeOfTags(tags) {
  const { name } = tags;
  const rule = RULES.find(
    ({ key, values }) => key in tags && (values.has(tags[key]) || values.has('*')),
  );
  if (!rule) return null;
  const category =
    rule.category === 'building' ? categoryOfBuilding(name) : CATEGORY[rule.category];
  const aliases = OTHER_NAMES.flatMap((key) => tags[key]?.split(';') ?? []);
  return { name, aliases, category };
}

/** A street is given as its bare name, since there are a million of them. */
export function placeOrStreetOfTags(tags) {
  if (!STREETS.has(tags.highway)) return placeOfTags(tags);
  return tags.tunnel === 'yes' ? null : tags.name;
}
