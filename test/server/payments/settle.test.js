import assert from 'node:assert/strict';
import { test } from 'node:test';
import { netPriceOf, refundableOn, refundToRetry } from '#rules/payments.js';
import { assertSettled, gatewayTotals } from '../../support/invariants.js';
import { failCalls, moneyAlerts, startedTrip } from '../../support/paidTrips.js';
import { notificationsOf, refused, reread, useWorld } from '../../support/sharedWorld.js';
import { CHAMONIX, MEGEVE } from '../../support/spots.js';

const world = useWorld();
const [HOUR, DAY] = [3600, 86_400];
const mendGateway = () => world.service.gateway.injectFaults();

test('the part above the quote is a second charge, and a full refund gives back both', async () => {
  const { trip, complete, refund, ledger } = await startedTrip(world);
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

for (const fault of ['fail', 'timeout', 'hang']) {
  test(`a capture that meets a ${fault} is retried, and happens once`, async () => {
    const { trip, complete, payment, ledger } = await startedTrip(world);
    failCalls(world, 'capture', fault);
    await complete();
    await world.advance(fault === 'hang' ? 0 : 20);
    assert.equal((await payment()).charged, 0);
    mendGateway();
    await world.advance(60);
    assert.deepEqual(await payment(), { held: 0, charged: trip.quotedFare, refunded: 0, owed: 0 });
    assert.equal((await ledger()).length, 2);
    await assertSettled(world.service);
  });
}

test('a charge that is declined shows as owed, and is collected at the next booking', async () => {
  const { rider, driver, operator, trip, complete, payment } = await startedTrip(world);
  failCalls(world, 'authorise', 'decline');
  await complete(1500);
  assert.equal((await payment()).owed, 1500);
  assert.equal((await reread(driver, trip)).payment.owed, 0);
  assert.deepEqual(await moneyAlerts(operator), { owed: 1500 });
  assert.ok((await notificationsOf(rider)).includes('payment_owed'));
  assert.equal((await rider.post('/quotes', { pickup: MEGEVE, drop: CHAMONIX })).owed, 1500);
  mendGateway();
  await world.book(rider);
  assert.deepEqual(await payment(), {
    held: 0,
    charged: trip.quotedFare + 1500,
    refunded: 0,
    owed: 0,
  });
});

test('a trip that outlives its hold is charged afresh', async () => {
  const { trip, complete, payment } = await startedTrip(world);
  await world.advance(8 * 86_400);
  await complete();
  assert.equal((await payment()).charged, trip.quotedFare);
  await assertSettled(world.service);
});

test('refunds never add up to more than was charged, and a repeated key refunds once', async () => {
  const { trip, complete, refund, payment } = await startedTrip(world);
  await refused(refund(100), 'refund_too_large');
  await complete();
  const key = { 'idempotency-key': 'first' };
  assert.deepEqual(await refund(2000, key), await refund(2000, key));
  const outcomes = await Promise.allSettled([1, 2].map(() => refund(trip.quotedFare - 2000)));
  assert.deepEqual(outcomes.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
  assert.equal((await payment()).refunded, trip.quotedFare);
});

test('a refund that the bank refuses is reported, and can be tried again', async () => {
  const { rider, trip, complete, refund } = await startedTrip(world);
  await complete();
  failCalls(world, 'refund', 'decline');
  await refused(refund(trip.quotedFare), 'refund_refused');
  mendGateway();
  await refund(trip.quotedFare);
  assert.deepEqual(
    (await reread(rider, trip)).refunds.map(({ amount }) => amount),
    [trip.quotedFare],
  );
});

test('a card cannot be removed while it pays for a trip', async () => {
  const { rider, complete } = await startedTrip(world);
  await refused(rider.delete(`/cards/${rider.cardId}`), 'card_in_use');
  await complete();
  await rider.delete(`/cards/${rider.cardId}`);
  assert.deepEqual((await rider.get('/cards')).cards, []);
});

test('a refund’s reason is for staff, and the rider is told the rest', async () => {
  const { rider, operator, trip, fare, complete, refund, view } = await startedTrip(world);
  await complete();
  await refund(1000);
  await world.advance(1);
  assert.equal(netPriceOf(await view()), fare - 1000);
  assert.ok((await notificationsOf(rider)).includes('refunded'));
  assert.equal((await reread(operator, trip)).refunds[0].reason, 'Rude driver');
  const paths = ['/trips?when=past', '/me/export', `/stand-in/mail?email=${rider.email}`];
  for (const path of paths) assert.doesNotMatch(JSON.stringify(await rider.get(path)), /Rude/);
});

test('a refund with no verdict is not shown as made, nor offered again, and its failure is told', async () => {
  const { rider, operator, fare, complete, refund, view } = await startedTrip(world);
  await complete();
  failCalls(world, 'refund', 'late_decline');
  assert.equal((await refund(1000)).status, 'pending');
  mendGateway();
  const waiting = await view();
  assert.deepEqual([netPriceOf(waiting), refundableOn(waiting)], [fare, fare - 1000]);
  assert.equal(waiting.invoices.length, 1);

  await world.advance(3 * HOUR);
  const failed = await view();
  assert.deepEqual([failed.refunds[0].status, refundableOn(failed)], ['failed', fare]);
  assert.deepEqual(await moneyAlerts(operator), { refund_failed: 1000 });
  assert.ok((await notificationsOf(rider)).includes('refund_failed'));

  assert.equal((await refund(1000)).status, 'succeeded');
  assert.deepEqual(await moneyAlerts(operator), {});
});

test('a refund that fails after a later one was made is raised, and proposed again', async () => {
  const { operator, trip, complete, refund } = await startedTrip(world);
  const toRetry = async () => refundToRetry(await reread(operator, trip))?.amount;
  await complete();
  failCalls(world, 'refund', 'late_decline');
  await refund(1000);
  mendGateway();
  await refund(500);
  await world.advance(3 * HOUR);
  assert.deepEqual([await moneyAlerts(operator), await toRetry()], [{ refund_failed: 1000 }, 1000]);
  await refund(1000);
  assert.deepEqual([await moneyAlerts(operator), await toRetry()], [{}, undefined]);
});

test('a refund that throws raises an alert until it is made', async () => {
  const { operator, complete, refund, payment } = await startedTrip(world);
  await complete();
  failCalls(world, 'refund', 'fail');
  await refund(1000);
  await world.advance(300);
  assert.deepEqual(await moneyAlerts(operator), { refund_stuck: 1000 });
  mendGateway();
  await world.advance(HOUR);
  assert.deepEqual([(await payment()).refunded, await moneyAlerts(operator)], [1000, {}]);
});

test('once the gateway may have forgotten a key, it is asked what happened', async () => {
  const { complete, refund } = await startedTrip(world);
  await complete();
  failCalls(world, 'refund', 'timeout');
  await refund(1000);
  failCalls(world, 'refund lookUp', 'fail');
  await world.advance(30 * HOUR);
  mendGateway();
  await world.advance(2 * HOUR);
  assert.equal((await gatewayTotals(world.service)).refunded, 1000);
  await assertSettled(world.service);
});

test('a capture whose verdict comes later shows as under way, and needs nobody', async () => {
  const { operator, fare, complete, view } = await startedTrip(world);
  failCalls(world, 'capture', 'late');
  await complete();
  await world.advance(HOUR / 2);
  const { payment, settlement, invoices } = await view();
  assert.deepEqual([payment.charged, payment.owed, settlement.charging], [0, 0, fare]);
  assert.deepEqual([invoices, await moneyAlerts(operator)], [[], {}]);
  await world.advance(2 * HOUR);
  assert.equal((await view()).invoices[0].amount, fare);
  await assertSettled(world.service);
});

test('a capture that throws for eight days is raised, owed once its hold lapses, and charged once', async () => {
  const { rider, operator, trip, fare, complete, payment } = await startedTrip(world);
  failCalls(world, 'capture', 'fail');
  await complete();
  await world.advance(300);
  assert.deepEqual(await moneyAlerts(operator), { capture_stuck: fare });
  await world.advance(8 * DAY);
  assert.deepEqual(await payment(), { held: 0, charged: 0, refunded: 0, owed: fare });
  await refused(operator.post(`/trips/${trip.id}/write-off`), 'charge_pending');
  await refused(
    rider.post(`/trips/${trip.id}/payment`, { cardId: rider.cardId }),
    'charge_pending',
  );
  mendGateway();
  await world.advance(HOUR);
  assert.deepEqual([(await payment()).charged, await moneyAlerts(operator)], [fare, {}]);
  await assertSettled(world.service);
});

test('a release that fails shows as still held, and is raised', async () => {
  const [rider, operator] = [await world.rider(), await world.operator()];
  const trip = await world.book(rider);
  failCalls(world, 'release', 'fail');
  await world.advance(600);
  const { status, payment, settlement } = await reread(rider, trip);
  const fare = trip.quotedFare;
  assert.deepEqual([status, payment.held, settlement.releasing], ['no_driver', fare, fare]);
  assert.deepEqual(await moneyAlerts(operator), { release_stuck: fare });
  mendGateway();
  await world.advance(HOUR);
  assert.deepEqual(await moneyAlerts(operator), {});
  await assertSettled(world.service);
});

test('a renewal that throws is raised and shown, and the trip stands', async () => {
  const [rider, operator] = [await world.rider(), await world.operator()];
  const trip = await world.book(rider, { scheduledFor: world.in(20 * DAY) });
  failCalls(world, 'authorise lookUp', 'fail');
  await world.advance(20 * DAY - 2 * HOUR);
  const { status, holdProblem, payment } = await reread(rider, trip);
  assert.deepEqual([status, holdProblem, payment.held], ['scheduled', 'unanswered', 0]);
  assert.deepEqual(await moneyAlerts(operator), { renewal_stuck: trip.quotedFare });
  mendGateway();
  await world.advance(HOUR);
  const renewed = await reread(rider, trip);
  assert.deepEqual([renewed.holdProblem, renewed.payment.held], [null, trip.quotedFare]);
  assert.deepEqual(await moneyAlerts(operator), {});
  await assertSettled(world.service);
});

async function tripWithDebt() {
  const started = await startedTrip(world);
  failCalls(world, 'authorise', 'decline');
  await started.complete(1500);
  return started;
}

test('the rider can pay a debt at once', async () => {
  const { rider, operator, trip, fare } = await tripWithDebt();
  const pay = () => rider.post(`/trips/${trip.id}/payment`, { cardId: rider.cardId });
  await refused(pay(), 'card_declined');
  mendGateway();
  const { payment, invoices } = await pay();
  assert.deepEqual([payment.owed, invoices.map(({ amount }) => amount)], [0, [fare, 1500]]);
  await refused(pay(), 'nothing_owed');
  assert.deepEqual(await moneyAlerts(operator), {});
  await assertSettled(world.service);
});

test('a debt is shown before deletion, and tried once more', async () => {
  const { rider, payment } = await tripWithDebt();
  assert.deepEqual(await rider.get('/me/debt'), { owed: 1500 });
  mendGateway();
  await rider.delete('/me');
  assert.equal((await payment()).owed, 0);
  await assertSettled(world.service);
});

test('a deleted account’s debt can be written off', async () => {
  const { rider, operator, trip } = await tripWithDebt();
  await rider.delete('/me');
  const [debt] = (await operator.get('/reports/debts')).debts;
  assert.deepEqual([debt.owed, debt.riderDeleted], [1500, true]);
  const { payment, settlement } = await operator.post(`/trips/${trip.id}/write-off`);
  assert.deepEqual([payment.owed, settlement.writtenOff], [0, 1500]);
  assert.deepEqual(await moneyAlerts(operator), {});
  await assertSettled(world.service);
});
