import { readTable } from './table.js';

export const TOWNS_TABLE = new URL('../starter/towns.csv', import.meta.url);

export const readStarterTowns = () =>
  readTable(TOWNS_TABLE).map((town) => ({ ...town, population: Number(town.population) }));
