import { seededRandom } from '../support/random.js';

const PLACES = 8;

export const travelIn =
  ({ minutes }) =>
  (from, to) =>
    minutes[from * Math.sqrt(minutes.length) + to];

/** A seeded day whose drives are neither symmetric nor always quickest when direct. */
export function randomProblem(seed, { shiftCount, tripCount }) {
  const random = seededRandom(seed);
  const whole = (low, high) => Math.floor(random.between(low, high + 1));
  const many = (length, make) => Array.from({ length }, make);
  const place = () => whole(0, PLACES - 1);
  const spots = many(PLACES, () => [whole(0, 70), whole(0, 70)]);
  const minutes = spots.flatMap(([x, y]) =>
    spots.map(([u, v]) => Math.round(Math.hypot(x - u, y - v) * random.between(1, 1.3))),
  );
  const vehicleClass = () => (random.chance(0.85) ? 'van' : 'sedan');
  const shifts = many(shiftCount, () => ({
    base: place(),
    start: random.chance(0.3) ? place() : undefined,
    from: whole(0, 100),
    to: whole(400, 600),
    maxDriving: whole(200, 400),
    class: vehicleClass(),
    seats: whole(6, 8),
  }));
  const trips = many(tripCount, () => {
    const [from, to] = [place(), place()];
    const busy = minutes[from * PLACES + to] + 15;
    return { from, to, at: whole(80, 380), busy, class: vehicleClass(), passengers: whole(1, 7) };
  });
  return { minutes, shifts, trips };
}

/** Places 0 to 12 lie along one road, ten minutes apart. */
export const ROAD = Array.from(
  { length: 169 },
  (_, i) => 10 * Math.abs((i % 13) - Math.floor(i / 13)),
);

export const van = (base, more) => ({
  base,
  from: 0,
  to: 780,
  maxDriving: 600,
  class: 'van',
  seats: 7,
  ...more,
});

export const ride = (from, to, at, more) => ({
  from,
  to,
  at,
  busy: 10 * Math.abs(from - to) + 10,
  class: 'van',
  passengers: 4,
  ...more,
});
