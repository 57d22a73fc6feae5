import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inTransaction } from '#server/db/transaction.js';
import { lockTrip } from '#server/trips/access.js';
import { moveTrip } from '#server/trips/move.js';
import { assertSettled } from '../../support/invariants.js';
import { refused, reread, useWorld } from '../../support/sharedWorld.js';
import { CHAMONIX, COMBLOUX, MEGEVE } from '../../support/spots.js';

const world = useWorld();
const failCalls = (name, fault) =>
  world.service.gateway.injectFaults((call) => call === name && fault);

async function startedTrip() {
  const [rider, driver, operator] = [
    await world.rider(),
    await world.driver({ at: COMBLOUX }),
    await world.operator(),
  ];
  await world.book(rider);
  const trip = await driver.driveTo(await driver.accept(), 'in_progress');
  const payment = async () => (await reread(rider, trip)).payment;
  return {
    rider,
    driver,
    operator,
    trip,
    payment,
    /** Ends the trip at this much above its quote, as a detour would. */
    complete: (extra = 0) =>
      inTransaction(world.service, async (tx) =>
        moveTrip(tx, await lockTrip(tx, trip.id), 'completed', {
          by: { role: 'driver' },
          finalFare: trip.quotedFare + extra,
        }),
      ),
    refund: (amount, headers) =>
      operator.post(`/trips/${trip.id}/refunds`, { amount, reason: 'Late' }, headers),
    ledger: async () =>
      (await operator.get(`/board/${trip.id}`)).ledger.map((entry) => [
        entry.kind,
        entry.amount,
        entry.status,
      ]),
  };
}

test('the part above the quote is a second charge, and a full refund gives back both', async () => {
  const { trip, complete, refund, ledger } = await startedTrip();
  await complete(1500);
  await refund(trip.quotedFare + 1500);
  const steps = [
    ['hold', trip.quotedFare],
    ['capture', trip.quotedFare],
    ['hold', 1500],
    ['capture', 1500],
    ['refund', trip.quotedFare],
    ['refund', 1500],
  ];
  assert.deepEqual(
    await ledger(),
    steps.map((step) => [...step, 'succeeded']),
  );
  await assertSettled(world.service);
});

for (const fault of ['fail', 'timeout']) {
  test(`a capture that meets a ${fault} is retried, and happens once`, async () => {
    const { trip, complete, payment, ledger } = await startedTrip();
    failCalls('capture', fault);
    assert.equal((await complete()).status, 'completed');
    await world.advance(20);
    assert.equal((await payment()).charged, 0);
    world.service.gateway.injectFaults();
    await world.advance(60);
    assert.deepEqual(await payment(), { held: 0, charged: trip.quotedFare, refunded: 0, owed: 0 });
    assert.equal((await ledger()).length, 2);
    await assertSettled(world.service);
  });
}

test('a charge that is declined shows as owed, and is collected at the next booking', async () => {
  const { rider, driver, operator, trip, complete, payment } = await startedTrip();
  failCalls('authorise', 'decline');
  await complete(1500);
  assert.equal((await payment()).owed, 1500);
  assert.equal((await reread(driver, trip)).payment.owed, 0);
  assert.deepEqual((await operator.get('/board?status=ended&flagged=true')).trips[0].flags, [
    'owed',
  ]);
  assert.equal((await rider.post('/quotes', { pickup: MEGEVE, drop: CHAMONIX })).owed, 1500);
  world.service.gateway.injectFaults();
  await world.book(rider);
  assert.deepEqual(await payment(), {
    held: 0,
    charged: trip.quotedFare + 1500,
    refunded: 0,
    owed: 0,
  });
});

test('a trip that outlives its hold is charged afresh', async () => {
  const { trip, complete, payment } = await startedTrip();
  await world.advance(8 * 86_400);
  await complete();
  assert.equal((await payment()).charged, trip.quotedFare);
  await assertSettled(world.service);
});

test('refunds never add up to more than was charged, and a repeated key refunds once', async () => {
  const { trip, complete, refund, payment } = await startedTrip();
  await refused(refund(100), 'refund_too_large');
  await complete();
  const key = { 'idempotency-key': 'first' };
  assert.deepEqual(await refund(2000, key), await refund(2000, key));
  const outcomes = await Promise.allSettled([1, 2].map(() => refund(trip.quotedFare - 2000)));
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  assert.equal((await payment()).refunded, trip.quotedFare);
});

test('a refund that the bank refuses is reported, and can be tried again', async () => {
  const { rider, trip, complete, refund } = await startedTrip();
  await complete();
  failCalls('refund', 'decline');
  await refused(refund(trip.quotedFare), 'refund_refused');
  world.service.gateway.injectFaults();
  await refund(trip.quotedFare);
  assert.deepEqual(
    (await reread(rider, trip)).refunds.map(({ amount }) => amount),
    [trip.quotedFare],
  );
});

test('a card cannot be removed while it pays for a trip', async () => {
  const { rider, complete } = await startedTrip();
  await refused(rider.delete(`/cards/${rider.cardId}`), 'card_in_use');
  await complete();
  await rider.delete(`/cards/${rider.cardId}`);
  assert.deepEqual((await rider.get('/cards')).cards, []);
});
