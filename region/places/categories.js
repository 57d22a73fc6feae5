import { LODGING_WORDS, STREET_WORDS } from './words.js';

const TOWN = 'centre ville town city village bourg downtown';
const LODGING = [...LODGING_WORDS, 'apartment', 'apartments', 'appartement'].join(' ');

/**
 * What a place can be. `kind` is what the app sees, and `weight` how likely it is to be the one
 * meant, in the points of search/costs.js. A query may describe it with its `words` even when its
 * name lacks them, and at a price with its `looseWords`: "rue" for what is really an avenue.
 */
const TABLE = {
  airport: {
    kind: 'airport',
    weight: 54,
    words: `aeroport terminal international arrivals departures arrivees departs t 1 2
      side sector swiss secteur cote`,
  },
  otherAirport: { kind: 'poi', weight: 44, words: 'aeroport terminal t' },
  resort: { kind: 'resort', weight: 46, words: `${TOWN} ski resort station` },
  commune: { kind: 'commune', weight: 24, words: TOWN, looseWords: 'lac' },
  formerCommune: { kind: 'commune', weight: 24, words: TOWN },
  village: { kind: 'hamlet', weight: 20, words: TOWN },
  district: { kind: 'hamlet', weight: 18, words: 'quartier district' },
  hamlet: { kind: 'hamlet', weight: 12, words: 'hameau lieu dit quartier village' },
  locality: { kind: 'hamlet', weight: 4, words: 'lieu dit' },
  train: {
    kind: 'station',
    weight: 24,
    words: 'gare station train railway rail sncf ter',
    looseWords: 'tgv',
  },
  coach: { kind: 'station', weight: 12, words: 'gare routiere bus coach station' },
  lift: { kind: 'poi', weight: 12, words: 'telecabine telepherique gondola cable car lift' },
  hotel: { kind: 'lodging', weight: 14, words: 'hotel', looseWords: LODGING },
  residence: { kind: 'lodging', weight: 8, words: 'residence chalet', looseWords: LODGING },
  campsite: { kind: 'lodging', weight: 10, words: 'camping campsite' },
  hospital: { kind: 'poi', weight: 16, words: 'hopital clinique urgences' },
  townHall: { kind: 'poi', weight: 8, words: 'mairie town hall' },
  touristOffice: { kind: 'poi', weight: 8, words: 'office tourisme information' },
  restaurant: { kind: 'poi', weight: 7, words: 'restaurant bar cafe pub' },
  pharmacy: { kind: 'poi', weight: 4, words: 'pharmacie chemist' },
  supermarket: { kind: 'poi', weight: 5, words: 'supermarche supermarket' },
  carPark: { kind: 'poi', weight: 2, words: 'parking car park' },
  pass: { kind: 'poi', weight: 22, words: 'col pass' },
  sight: { kind: 'poi', weight: 11 },
  other: { kind: 'poi', weight: 4 },
  building: { kind: 'poi', weight: 5, looseWords: LODGING },
  street: { kind: 'street', weight: 9, looseWords: [...STREET_WORDS].join(' ') },
};

export const CATEGORIES = Object.entries(TABLE).map(([name, category], id) => ({
  id,
  name,
  words: '',
  looseWords: '',
  ...category,
}));

export const CATEGORY = Object.fromEntries(CATEGORIES.map((category) => [category.name, category]));

const TOWNS = [
  CATEGORY.resort,
  CATEGORY.commune,
  CATEGORY.formerCommune,
  CATEGORY.village,
  CATEGORY.district,
];

export const isTown = (category) => TOWNS.includes(category);
