/** Turns gathered entries into the catalogue: one entry a place, each weighed and situated. */
import { group } from 'd3-array';
import { metresBetween } from '#rules/geo.js';
import { AIRPORTS, OTHER_AIRPORTS, TERMINALS } from '../../area/airports.js';
import { airportAt } from '../../area/area.js';
import { least, openBoxes, packBoxes } from '../../area/boxes.js';
import { STRETCHES } from '../../stretches/index.js';
import { CATEGORY, isTown } from '../categories.js';
import { RESORTS } from '../resorts.js';
import { LODGING_WORDS, keyOf, looseKeyOf, namesOf, wordsOf } from '../words.js';

const SAME_TOWN_M = 3000;
const SAME_HAMLET_M = 800;
const SAME_SPOT_M = 250;
const RESORT_REACH_M = 1800;
const VILLAGE_REACH_M = 2500;
const SURELY_IN_VILLAGE_M = 1000;
const MAIN_STATION_POINTS = 6;
/** A sector is offered after its airport, unless the text asks for it. */
const SECTOR_POINTS = -4;

/** The resorts at the head of the table weigh more, the first by this much. */
const RENOWN = { points: 20, resorts: 40 };

const isCalled = (entry, name) => namesOf(entry).some((n) => looseKeyOf(n) === looseKeyOf(name));
const sizePoints = (population) => Math.max(0, Math.round(8 * Math.log10(population / 100)));

/** Gives the commune its `centre` entry, and each former name a village or else an alias. */
function townsOf(commune, entries, resorts) {
  const settlements = entries
    .filter(({ category }) => category.kind === 'hamlet')
    .sort((a, b) => b.category.weight - a.category.weight);
  const villages = settlements.filter(({ category }) => category === CATEGORY.village);
  const { lat, lng } =
    villages.find((village) => isCalled(village, commune.name)) ??
    entries.find(({ category }) => category === CATEGORY.townHall) ??
    settlements.find((settlement) => isCalled(settlement, commune.name)) ??
    villages[0] ??
    resorts[0] ??
    least(entries, (entry) => metresBetween(entry, commune.middle)) ??
    commune.middle;

  const weight = CATEGORY.commune.weight + sizePoints(commune.population);
  const { name } = commune;
  const own = { name, aliases: [], category: CATEGORY.commune, commune, lat, lng, weight };
  const resort = resorts.find((candidate) => isCalled(candidate, name));
  commune.centre = resort ?? own;

  for (const formerName of commune.formerNames) {
    if ([commune.centre, ...resorts].some((town) => isCalled(town, formerName))) continue;
    const village = settlements.find((settlement) => isCalled(settlement, formerName));
    if (village) village.category = CATEGORY.formerCommune;
    else commune.centre.aliases.push(formerName);
  }
  return resort ? resorts : [own, ...resorts];
}

/** Of entries that are one place, such as a hotel and its building, keeps the weightiest. */
function withoutDoubles(entries) {
  const isStreet = ({ category }) => category === CATEGORY.street;
  const isStation = ({ category }) => category === CATEGORY.train;
  function areOne(kept, entry) {
    if (isStreet(kept) || isStreet(entry) || isStation(kept) !== isStation(entry)) {
      return isStation(kept) && entry.category === CATEGORY.coach;
    }
    const metres = metresBetween(kept, entry);
    const isSettlement = ({ category }) => isTown(category) || category.kind === 'hamlet';
    if (isTown(kept.category) && entry.category.kind !== 'lodging') return metres < SAME_TOWN_M;
    if (isSettlement(kept) !== isSettlement(entry) && !entry.houses) return false;
    return metres < (isSettlement(kept) ? SAME_HAMLET_M : SAME_SPOT_M);
  }

  const keptByName = new Map();
  return entries
    .sort((a, b) => b.weight - a.weight)
    .filter((entry) => {
      const twin = keptByName.get(looseKeyOf(entry.name))?.find((kept) => areOne(kept, entry));
      if (twin && entry.category !== CATEGORY.resort) {
        if (entry.houses) twin.houses = entry.houses.concat(twin.houses ?? []);
        return false;
      }
      for (const key of namesOf(entry).map(looseKeyOf)) {
        keptByName.set(key, [...(keptByName.get(key) ?? []), entry]);
      }
      return true;
    });
}

/** People place an address by its resort or village as often as by its commune. */
function assignLocalities(entries) {
  const towns = entries.filter(({ category }) => isTown(category));
  const townsAround = openBoxes(packBoxes(towns, (town) => [town]));
  for (const entry of entries) {
    if (isTown(entry.category) || !entry.commune) continue;
    const near = townsAround(entry, VILLAGE_REACH_M).map((i) => towns[i]);
    const distance = (town) => metresBetween(town, entry);
    const resorts = near
      .filter(({ category }) => category === CATEGORY.resort)
      .filter((town) => town.commune === entry.commune || town !== town.commune.centre);
    const resort = least(resorts, distance, RESORT_REACH_M);
    const villages = near.filter(({ commune }) => commune === entry.commune);
    const village = least(villages, distance, VILLAGE_REACH_M);
    // A resort may straddle a boundary, but it does not swallow the next commune's village.
    const isOfResort = resort && (!village || distance(resort) <= distance(village) + 500);
    const onRecord = villages.find(({ name }) => name === entry.formerCommune);
    const locality = isOfResort ? resort : (onRecord ?? village);
    entry.locality = locality;
    // The nearest village is a good guess for search, but an address must not state a guess.
    entry.isSurelyThere =
      isOfResort ||
      locality === onRecord ||
      (locality.category !== CATEGORY.district && distance(locality) < SURELY_IN_VILLAGE_M);
  }
}

/** "Moûtiers station" means Moûtiers - Salins - Brides-les-Bains, and "Nice station" Nice-Ville. */
function nameMainStation(commune, entries) {
  const stations = entries.filter(
    ({ category, name }) =>
      category === CATEGORY.train && keyOf(name).startsWith(keyOf(commune.name)),
  );
  const main = least(stations, ({ name }) => name.length);
  if (!main) return;
  main.aliases.push(commune.name, commune.centre.name);
  main.weight += MAIN_STATION_POINTS;
}

/** "Valence TGV Rhône-Alpes Sud" is "Valence TGV" to everybody. */
function nameTgvStations(entries) {
  for (const { category, name, aliases } of entries) {
    const short = category === CATEGORY.train && name.match(/^.+ TGV(?= )/);
    if (short) aliases.push(short[0]);
  }
}

function tableEntries(communeOf) {
  const fromRow = (row, category, weight) => {
    const { name, aliases = [], lat, lng } = row;
    return { name, aliases: [...aliases], category, commune: communeOf(row), lat, lng, weight };
  };
  const renown = (rank) => Math.round(RENOWN.points * Math.max(0, 1 - rank / RENOWN.resorts));
  return [
    ...RESORTS.map((row, i) => fromRow(row, CATEGORY.resort, CATEGORY.resort.weight + renown(i))),
    ...OTHER_AIRPORTS.map((row) => fromRow(row, CATEGORY.otherAirport)),
    ...STRETCHES.filter(({ kind }) => kind === 'pass').map((row) => fromRow(row, CATEGORY.pass)),
  ];
}

function terminalEntry(terminal) {
  const { code, name, city, aliases, kerb } = terminal;
  const isMain = AIRPORTS.includes(terminal);
  const shortNames = isMain ? [code, ...city.map((town) => `Aéroport ${town}`)] : [];
  const category = CATEGORY.airport;
  const weight = category.weight + (isMain ? 0 : SECTOR_POINTS);
  return {
    name: name.fr,
    aliases: [name.en, ...shortNames, ...aliases],
    category,
    weight,
    ...kerb,
  };
}

/** Our tables say where to stop at an airport, which the map's own points would only blur. */
function repeatsAirport(entry) {
  const [first] = wordsOf(entry.name);
  if (first !== 'aeroport' && first !== 'terminal') return false;
  return airportAt(entry) || OTHER_AIRPORTS.some((other) => metresBetween(other, entry) < 1500);
}

const isNameless = ({ name }) => wordsOf(name).every((word) => LODGING_WORDS.has(word));

/** The terminals come first, in their table's order. */
export function catalogueOf({ communes, entries: gathered, communeOf }) {
  const listedIn = group(tableEntries(communeOf), ({ commune }) => commune);
  const named = gathered.filter((entry) => !isNameless(entry) && !repeatsAirport(entry));
  const gatheredIn = group(named, ({ commune }) => commune);

  const entries = communes.flatMap((commune) => {
    const own = gatheredIn.get(commune) ?? [];
    const fromTables = listedIn.get(commune) ?? [];
    const resorts = fromTables.filter(({ category }) => category === CATEGORY.resort);
    const all = [...new Set([...townsOf(commune, own, resorts), ...fromTables, ...own])];
    // Of two namesakes, the one in the larger town is asked for more often.
    const townPoints = Math.round(sizePoints(commune.population) / 4);
    for (const entry of all) entry.weight ??= entry.category.weight + townPoints;
    nameMainStation(commune, all);
    nameTgvStations(all);
    return withoutDoubles(all);
  });
  assignLocalities(entries);
  return [...TERMINALS.map(terminalEntry), ...entries];
}
