import { sort } from 'd3-array';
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

/** How many transfers each van drives in a plan that serves them all, or null if none is found. */
function loadsOf({ roads }, transfers, vans, slowness) {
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
  const { routes, unserved } = solve({ shifts, trips, minutes, buffer: 0 }, { iterations: 4000 });
  return unserved.length === 0 ? routes.map(({ length }) => length) : null;
}

/**
 * `count` transfers, and `spare` vans more than a fleet that needs every van to serve them on roads that take
 * `slowness` times the router's time. Times are minutes from midnight.
 */
export function makeChangeover(region, seed, { count = 60, slowness = 1, spare = 2 } = {}) {
  const random = seededRandom(seed);
  const transfers = makeTransfers(region, count, random);
  const fleet = Array.from({ length: count + 20 }, () => {
    const from = 60 * random.pick([3, 4, 5, 6, 8, 10, 11, 12]);
    return { base: random.pick(BASES), from, to: from + 13 * 60 };
  });
  const loads = loadsOf(region, transfers, fleet, slowness);
  const leastUsedFirst = sort(fleet, (van) => loads[fleet.indexOf(van)]);
  let needed = leastUsedFirst.filter((van) => loads[fleet.indexOf(van)] > 0);
  for (const van of needed) {
    const others = needed.filter((other) => other !== van);
    if (loadsOf(region, transfers, others, slowness)) needed = others;
  }
  const spares = fleet.filter((van) => !needed.includes(van)).slice(0, spare);
  return { transfers, vans: [...needed, ...spares], slowness, random };
}
