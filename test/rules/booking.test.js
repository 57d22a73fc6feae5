import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from 'd3-array';
import fc from 'fast-check';
import { feeKeptAfter } from '#rules/booking.js';
import { riderCancellationFee } from '#rules/cancellation.js';
import { priceFare, repriceFare } from '#rules/fares.js';
import { pickupAfterLanding } from '#rules/flights.js';
import { countChildSeats, partyRefusal, splitParty } from '#rules/party.js';
import { flightNumber } from '#rules/schemas/trip.js';
import { goalsAhead, nextGoal, stayLeftMin, withStopTap } from '#rules/stops.js';
import { after, MINUTE } from '#rules/time.js';
import { tripFacts } from '#rules/tripFacts.js';

const NOON = new Date('2027-02-13T11:00Z');
const at = (minutes) => after(NOON, minutes * MINUTE);
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 15, numRuns: 2000 });

function outing(route, stays) {
  const trip = { ...route, stops: stays.map((stayMin) => ({ stayMin })), stayMin: sum(stays) };
  const { total, lines } = priceFare(trip);
  return { ...trip, quotedFare: total, fareLines: lines };
}
const stayedFor = (trip, stays) => ({
  ...trip,
  stops: trip.stops.map((stop, index) => ({ ...stop, arrivedAt: NOON, leftAt: at(stays[index]) })),
});

const TOUR = outing({ vehicleClass: 'sedan', distanceKm: 237, durationMin: 240 }, [180, 60]);
const measures = { distanceKm: fc.nat(5000).map((n) => n / 10), durationMin: fc.nat(400) };
const routes = fc.record({
  vehicleClass: fc.constantFrom('sedan', 'van'),
  night: fc.boolean(),
  ...measures,
});
const stayLists = fc.array(fc.nat(240), { minLength: 5, maxLength: 5 });

test('a 237 km tour of eight hours pays for all of it, with its stays on a line of their own', () => {
  assert.equal(TOUR.quotedFare, 72100);
  assert.deepEqual(TOUR.fareLines[3], { kind: 'stay', amount: 9600, minutes: 240 });
});

test('stays that run over count once they lengthen the booked minutes by more than 15 %', () => {
  assert.equal(repriceFare(stayedFor(TOUR, [252, 60]), null), null);
  assert.equal(repriceFare(stayedFor(TOUR, [253, 60]), null).total, 75100);
  assert.equal(repriceFare(stayedFor(TOUR, [260, 10]), null), null);
  assert.equal(repriceFare(stayedFor(TOUR, [5, 5]), null), null);
  assert.equal(repriceFare(stayedFor(TOUR, [2000, 60]), null).total, 93700);
});

test('the trace times a stay that was not tapped, and a forgotten tap costs the rider nothing', () => {
  const traced = (stays) => ({ distanceKm: 240, durationMin: 250, stays });
  assert.equal(repriceFare(TOUR, traced([253, null])).total, 75100);
  assert.equal(repriceFare(stayedFor(TOUR, [400, 60]), traced([180, 60])), null);
});

test('a tour cut short does not pay for the stay that it never reached', () => {
  const { lines } = repriceFare(TOUR, { distanceKm: 100, durationMin: 100, stays: [170, 0] });
  assert.equal(lines.find(({ kind }) => kind === 'stay').minutes, 180);
});

test('a trip is repriced at the tariff of its booking, less what was waived', () => {
  const route = { vehicleClass: 'sedan', distanceKm: 100, durationMin: 100 };
  const driven = { distanceKm: 50, durationMin: 50 };
  const tariff = { base: 0, perKm: 100, perMin: 0, minimum: 0 };
  assert.equal(repriceFare(outing({ ...route, tariff }, []), driven).total, 5000);
  const { waived, ...trip } = outing({ ...route, waived: 2000 }, []);
  assert.equal(repriceFare(trip, driven).total, 13800 - waived);
});

test('any stay costs what as many minutes of driving would', () => {
  holds(routes, stayLists, (route, stays) => {
    const { quotedFare, fareLines } = outing(route, stays);
    const durationMin = route.durationMin + sum(stays);
    assert.equal(quotedFare, priceFare({ ...route, durationMin }).total);
    assert.equal(
      sum(fareLines, ({ amount }) => amount),
      quotedFare,
    );
  });
});

test('any outing ends within the cap, and its stays alone never lower the fare', () => {
  holds(
    routes,
    stayLists,
    stayLists,
    fc.option(fc.record(measures)),
    (route, booked, real, driven) => {
      const trip = stayedFor(outing(route, booked), real);
      const fare = repriceFare(trip, driven);
      if (!fare) return;
      assert.ok(fare.total * 10 <= trip.quotedFare * 13 && fare.total % 100 === 0);
      assert.ok(driven || fare.total >= trip.quotedFare);
      assert.equal(
        sum(fare.lines, ({ amount }) => amount),
        fare.total,
      );
    },
  );
});

test('no run of changes lowers the fee that is due, or brings one to a trip far ahead', () => {
  const terms = fc.record({
    scheduledFor: fc.integer({ min: 16, max: 400 }).map(at),
    quotedFare: fc.integer({ min: 30, max: 900 }).map((euros) => euros * 100),
  });
  holds(fc.array(terms, { minLength: 2 }), (versions) => {
    const feeOf = (trip) => riderCancellationFee(trip, NOON).amount;
    const last = versions.reduce((trip, change) => {
      const changed = { ...change, keptFee: feeKeptAfter(trip, change, NOON) };
      assert.ok(feeOf(changed) >= feeOf(trip));
      return changed;
    });
    assert.equal(feeOf(last), Math.max(...versions.map(feeOf)));
  });
});

test('two cars share any large party, and each can take its part', () => {
  const seats = fc.record({ infant: fc.nat(3), child: fc.nat(3), booster: fc.nat(2) });
  holds(fc.integer({ min: 8, max: 14 }), fc.nat(20), seats, (passengers, luggage, childSeats) => {
    const cars = splitParty({ passengers, luggage, childSeats });
    assert.equal(
      sum(cars, (car) => car.passengers),
      passengers,
    );
    assert.equal(
      sum(cars, (car) => car.luggage),
      luggage,
    );
    assert.equal(
      sum(cars, (car) => countChildSeats(car.childSeats)),
      countChildSeats(childSeats),
    );
    assert.ok(cars.every((car) => !partyRefusal({ ...car, vehicleClass: 'van' })));
  });
});

test('the car works through the stops, even when a tap is skipped', () => {
  const tapped = (trip, ...tap) => ({ ...trip, stops: withStopTap(trip.stops, ...tap) });
  const kindsOf = (trip) => goalsAhead(trip).map(({ kind }) => kind);
  assert.deepEqual(kindsOf({ ...TOUR, status: 'arrived' }), ['pickup', 'stop', 'stop', 'drop']);
  const staying = tapped({ ...TOUR, status: 'in_progress' }, 0, 'arrivedAt', NOON);
  assert.deepEqual([nextGoal(staying).until, stayLeftMin(staying, at(100))], [at(180), 140]);
  assert.deepEqual(tapped(staying, 0, 'arrivedAt', at(5)), staying);
  assert.equal(nextGoal(tapped(staying, 1, 'arrivedAt', at(200))).index, 1);
  assert.deepEqual(kindsOf(tapped(staying, 1, 'leftAt', at(260))), ['drop']);
});

test('a flight number is read as tickets print it', () => {
  const typed = ['EZY8467', 'ezs 1234', 'SWR-355', 'BAW730', 'EXS 185', 'TOM2470'];
  assert.deepEqual(
    typed.map((text) => flightNumber.parse(text)),
    ['U28467', 'U21234', 'LX355', 'BA730', 'LS185', 'BY2470'],
  );
});

test('the pickup after a landing leaves time for bags, and more for skis', () => {
  const parties = [{ luggage: 0 }, { luggage: 2 }, { luggage: 2, skis: true }];
  assert.deepEqual(
    parties.map((party) => pickupAfterLanding(at(2), party)),
    [at(35), at(50), at(65)],
  );
});

test('an ended trip shows what happened', () => {
  const booked = { pickupAt: NOON, distanceKm: 20, durationMin: 21 };
  const driven = { status: 'completed', startedAt: at(15), completedAt: at(95), drivenKm: 8 };
  assert.deepEqual(tripFacts({ ...booked, ...driven }), {
    at: at(15),
    distanceKm: 8,
    durationMin: 80,
  });
  assert.deepEqual(tripFacts({ ...booked, status: 'cancelled' }), {
    at: NOON,
    distanceKm: null,
    durationMin: null,
  });
});
