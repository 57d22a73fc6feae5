import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  measureForPricing,
  priceFare,
  repriceFare,
  routeChanged,
  vatIncludedIn,
} from '#rules/fares.js';

const sedan = (distanceKm, durationMin, night = false) => ({
  vehicleClass: 'sedan',
  distanceKm,
  durationMin,
  night,
});
const van = (...trip) => ({ ...sedan(...trip), vehicleClass: 'van' });
const measured = {
  distanceKm: fc.nat(7000).map((tenths) => tenths / 10),
  durationMin: fc.nat(700),
};
const trips = fc.record({
  vehicleClass: fc.constantFrom('sedan', 'van'),
  night: fc.boolean(),
  ...measured,
});
const holds = (...args) => fc.assert(fc.property(...args), { seed: 74, numRuns: 2000 });
const sumOf = (lines) => lines.reduce((total, { amount }) => total + amount, 0);

test('the fare is base, distance and time, to the nearest euro', () => {
  assert.equal(priceFare(sedan(72.4, 68)).total, 19400);
  assert.equal(priceFare(van(72.4, 68)).total, 26300);
  assert.equal(priceFare(sedan(72.4, 68, true)).total, 23300);
});

test('the night factor applies to the minimum too', () => {
  assert.deepEqual(
    [sedan(1, 3), sedan(1, 3, true), van(1, 3), van(1, 3, true)].map(
      (trip) => priceFare(trip).total,
    ),
    [3000, 3600, 4500, 5400],
  );
});

test('a half rounds up, in the measures and in the fare', () => {
  assert.deepEqual(measureForPricing({ distanceM: 12_350, durationS: 90 }), {
    distanceKm: 12.4,
    durationMin: 2,
  });
  assert.deepEqual(measureForPricing({ distanceM: 12_349, durationS: 89 }), {
    distanceKm: 12.3,
    durationMin: 1,
  });
  // 800 + 2,750 + 400 = 3,950
  assert.equal(priceFare(sedan(12.5, 10)).total, 4000);
});

test('exactly 15 % is not a change of route, in either direction', () => {
  assert.deepEqual(
    [115, 115.1, 85, 84.9].map((km) => routeChanged(100, km)),
    [false, true, false, true],
  );
  assert.equal(routeChanged(2, 2.3), false);
});

test('a detour is priced again, and capped at 1.3 times the quote, rounded down', () => {
  const quoted = { ...sedan(50, 52), quotedFare: 13900 };
  assert.equal(priceFare(quoted).total, 13900);
  assert.equal(repriceFare(quoted, { distanceKm: 60, durationMin: 60 }).total, 16400);
  assert.equal(repriceFare(quoted, { distanceKm: 200, durationMin: 200 }).total, 18000);
  assert.equal(repriceFare(quoted, { distanceKm: 20, durationMin: 20 }).total, 6000);
  assert.equal(repriceFare(quoted, { distanceKm: 50, durationMin: 300 }), null);
  assert.equal(repriceFare(quoted, null), null);
});

test('the cap comes from the fare that was quoted, even if the tariff has changed since', () => {
  const quoted = { ...sedan(50, 52), quotedFare: 10000 };
  assert.equal(repriceFare(quoted, { distanceKm: 60, durationMin: 60 }).total, 13000);
});

test('any fare equals the formula worked in exact integers, and its lines add up to it', () => {
  holds(trips, (trip) => {
    const [base, perKm, perMin, minimum] =
      trip.vehicleClass === 'van' ? [1200n, 300n, 50n, 4500n] : [800n, 220n, 40n, 3000n];
    const tenfold =
      10n * base +
      perKm * BigInt(Math.round(trip.distanceKm * 10)) +
      10n * perMin * BigInt(trip.durationMin);
    const hundredfold =
      (tenfold > 10n * minimum ? tenfold : 10n * minimum) * (trip.night ? 12n : 10n);
    const { total, lines } = priceFare(trip);
    assert.equal(BigInt(total), ((hundredfold + 5000n) / 10_000n) * 100n);
    assert.equal(sumOf(lines), total);
    assert.ok(lines.every(({ amount }) => Number.isInteger(amount)));
  });
});

test('any final fare is whole euros within the cap, and its lines add up to it', () => {
  holds(trips, fc.record(measured), (quoted, driven) => {
    const quote = priceFare(quoted).total;
    const { total, lines } =
      repriceFare({ ...quoted, quotedFare: quote }, driven) ?? priceFare(quoted);
    assert.ok(total * 10 <= quote * 13 && total % 100 === 0);
    assert.equal(sumOf(lines), total);
  });
});

test('VAT is the 10 % that a price includes', () => {
  assert.deepEqual(
    [11000, 1000, 0].map((amount) => vatIncludedIn(amount)),
    [1000, 91, 0],
  );
  assert.equal(vatIncludedIn(12000, 20), 2000);
});
