import { solve } from '#planner/solve.js';
import { RESORTS } from '#region/places/resorts.js';
import { closedInSeason } from '#region/stretches/index.js';
import { after, MINUTE } from '#rules/time.js';
import { seededRandom } from './random.js';
import { ANNECY, CLUSES, GENEVA_AIRPORT, MEGEVE } from './spots.js';

// A made-up February Saturday of Geneva transfers, and the vans to drive it.

const DATE = '2027-02-13';
export const CLOSED = closedInSeason(DATE);
export const MIDNIGHT = new Date(`${DATE}T00:00:00+01:00`);

export const onSaturday = (minute) => after(MIDNIGHT, minute * MINUTE);

const LONGEST_TRANSFER_MIN = 150;
const BASES = [
  ANNECY,
  CLUSES,
  MEGEVE,
  { address: 'Annemasse', lat: 46.1934, lng: 6.2342 },
  { address: 'Albertville', lat: 45.6755, lng: 6.3927 },
  { address: 'Morzine', lat: 46.1792, lng: 6.7089 },
];

function makeTransfers(region, count, { pick, chance, between }) {
  const times = region.roads.travelTimes({ closed: CLOSED });
  const resorts = RESORTS.map(({ name, lat, lng }) =>
    region.kerbside({ address: name, lat, lng }),
  ).filter((resort) => times.between(GENEVA_AIRPORT, resort) <= LONGEST_TRANSFER_MIN * 60);
  return Array.from({ length: count }, () => {
    const isArrival = chance(0.5);
    const ends = [GENEVA_AIRPORT, pick(resorts)];
    const [pickup, drop] = isArrival ? ends : ends.reverse();
    const hour = isArrival ? between(9, 19) : between(6, 15);
    return { pickup, drop, isArrival, at: 5 * Math.round(hour * 12) };
  });
}

function servesAll({ roads }, transfers, vans, slowness) {
  const places = [...transfers.flatMap(({ pickup, drop }) => [pickup, drop]), ...BASES];
  const seconds = roads.travelTimes({ closed: CLOSED }).table(places);
  const minutes = seconds.map((time) => Math.ceil((time * slowness) / 60));
  const van = { class: 'van', seats: 7, passengers: 1 };
  const shifts = vans.map((shift) => ({
    ...van,
    ...shift,
    base: places.lastIndexOf(shift.base),
    maxDriving: 600,
  }));
  const trips = transfers.map(({ at, isArrival }, i) => {
    const [from, to] = [2 * i, 2 * i + 1];
    return {
      ...van,
      from,
      to,
      at,
      busy: minutes[from * places.length + to] + (isArrival ? 15 : 10),
    };
  });
  return solve({ shifts, trips, minutes, buffer: 0 }).unserved.length === 0;
}

/**
 * `count` transfers, and `spare` vans more than the fewest that can serve them all on roads that take
 * `slowness` times the router's time. Times are minutes from midnight.
 */
export function makeChangeover(region, seed, { count = 60, slowness = 1, spare = 2 } = {}) {
  const random = seededRandom(seed);
  const transfers = makeTransfers(region, count, random);
  const fleet = Array.from({ length: 3 * count }, () => {
    const from = 60 * random.pick([3, 4, 5, 6, 8, 10, 11, 12]);
    return { base: random.pick(BASES), from, to: from + 13 * 60 };
  });
  let [tooFew, enough] = [0, fleet.length - spare];
  while (enough - tooFew > 1) {
    const size = Math.floor((tooFew + enough) / 2);
    if (servesAll(region, transfers, fleet.slice(0, size), slowness)) enough = size;
    else tooFew = size;
  }
  return { transfers, vans: fleet.slice(0, enough + spare), slowness, random };
}
