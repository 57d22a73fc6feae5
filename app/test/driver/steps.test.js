import { decode, encode } from '@mapbox/polyline';
import { waitingOf } from '#rules/waiting.js';
import { legLine } from '../../src/utils/legLine';
import { fitName } from '../../src/utils/nameSign';
import { asDriven, doubtAbout, nextStep, stepName } from '../../src/utils/taps';

const NOW = '2027-02-10T09:00:00.000Z';
const MORZINE = { lat: 46.18, lng: 6.71 };
const LES_GETS = { lat: 46.16, lng: 6.67 };
const CLUSES = { lat: 46.06, lng: 6.58 };
const TOUR = {
  id: 'tour',
  status: 'scheduled',
  pickupAt: NOW,
  pickupLat: MORZINE.lat,
  pickupLng: MORZINE.lng,
  dropLat: MORZINE.lat,
  dropLng: MORZINE.lng,
  stops: [LES_GETS, CLUSES].map((stop) => ({ ...stop, stayMin: 30 })),
};

const after = (steps, trip = TOUR) =>
  asDriven(trip, { taps: steps.map((step) => ({ tripId: trip.id, at: NOW, ...step })) });

test('the large button leads through every stop with no word from the server', () => {
  const steps = [];
  while (after(steps).status !== 'completed') steps.push(nextStep(after(steps)));
  expect(steps.map((step) => `${stepName(step)}${step.stop?.index ?? ''}`).join(' ')).toBe(
    'driver_en_route arrived in_progress stop_arrived0 stop_left0 stop_arrived1 stop_left1 completed',
  );
  expect(after(steps).unsent).toBe(true);
  expect(after([]).unsent).toBeUndefined();
});

test('the waiting clock starts at an unsent "Arrived", unless that was far away', () => {
  expect(waitingOf(after([{ status: 'arrived' }]), false).until).toEqual(
    new Date('2027-02-10T09:15Z'),
  );
  expect(waitingOf(after([{ status: 'arrived', answer: 'position_wrong' }]), false)).toBeNull();
});

test.each([
  ['driver_en_route', { status: 'arrived' }, CLUSES, 'arrived'],
  ['driver_en_route', { status: 'arrived' }, MORZINE, undefined],
  ['driver_en_route', { status: 'arrived' }, null, undefined],
  ['arrived', { status: 'in_progress' }, CLUSES, 'in_progress'],
  ['in_progress', { status: 'completed' }, CLUSES, 'completed'],
  ['in_progress', { status: 'completed' }, MORZINE, 'stopsLeft'],
  ['in_progress', { stop: { index: 0, step: 'arrived' } }, MORZINE, 'stop_arrived'],
  ['in_progress', { stop: { index: 0, step: 'arrived' } }, LES_GETS, undefined],
  ['in_progress', { stop: { index: 0, step: 'left' } }, MORZINE, 'skip'],
])('from %s, %j at %j raises the doubt %s', (status, step, car, kind) => {
  expect(doubtAbout(step, { ...TOUR, status }, { car, now: NOW })?.kind).toBe(kind);
});

test('the booked line of a round trip is cut into its legs', () => {
  const way = [MORZINE, LES_GETS, CLUSES, LES_GETS, MORZINE].map(({ lat, lng }) => [lat, lng]);
  const legs = [0, 1, Infinity].map((index) => decode(legLine(encode(way), TOUR.stops, index)));
  expect(legs).toEqual([way.slice(0, 2), way.slice(1, 3), way.slice(2)]);
});

test.each([
  ['Li', ['Li']],
  ['Anna Lindqvist', ['Anna', 'Lindqvist']],
  ['Charlotte Vandenberghe-Smith', ['Charlotte', 'Vandenberghe-', 'Smith']],
])('the sign breaks "%s" only between words, and stays large', (name, lines) => {
  const fitted = fitName(name, { width: 690, height: 290 });
  expect(fitted.lines).toEqual(lines);
  expect(fitted.fontSize).toBeGreaterThan(70);
});
