import { metresBetween } from '#rules/geo.js';
import { readTable } from './table.js';

export const RESORTS_TABLE = new URL('./resorts.csv', import.meta.url);

/** Where the car stops in the resorts that are closed to traffic, and how far that reaches. */
const CAR_FREE = {
  Avoriaz: {
    radiusM: 900,
    note: {
      fr: 'Avoriaz est sans voitures : votre chauffeur s’arrête à l’accueil de la station, d’où partent traîneaux et chenillettes.',
      en: 'Avoriaz is car-free: your driver stops at the resort’s welcome centre, where sleighs and snowcats take over.',
    },
  },
  'Arc 1950': {
    radiusM: 180,
    note: {
      fr: 'Arc 1950 est piéton : votre chauffeur s’arrête à l’entrée du parking couvert, sous le village.',
      en: 'Arc 1950 is car-free: your driver stops at the entrance of the covered car park, under the village.',
    },
  },
};

/** `{ name, aliases, commune, lat, lng, carFree }`, the best known first. */
export const RESORTS = readTable(RESORTS_TABLE).map((row) => ({
  ...row,
  aliases: row.aliases ? row.aliases.split('|') : [],
  carFree: CAR_FREE[row.name] ?? null,
}));

const CAR_FREE_RESORTS = RESORTS.filter(({ carFree }) => carFree);

export const carFreeResortAt = (point) =>
  CAR_FREE_RESORTS.find((resort) => metresBetween(resort, point) <= resort.carFree.radiusM);
