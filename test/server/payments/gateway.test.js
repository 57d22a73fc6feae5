import assert from 'node:assert/strict';
import { test } from 'node:test';
import { requests } from '#server/idempotency/tables.js';
import { loadGateway } from '#server/wiring/plugIns.js';
import { plugIn } from '../../support/instance.js';
import { assertSettled, gatewayTotals } from '../../support/invariants.js';
import { failCalls, moneyAlerts, startedTrip } from '../../support/paidTrips.js';
import { DECLINING_CARD, GOOD_CARD } from '../../support/people.js';
import {
  dumpDatabase,
  notificationsOf,
  refused,
  reread,
  useWorld,
} from '../../support/sharedWorld.js';
import { CHAMONIX, GENEVA_AIRPORT, MEGEVE } from '../../support/spots.js';

const world = useWorld();
const [HOUR, DAY] = [3600, 86_400];

const challengedRider = () =>
  world.rider({ card: { ...GOOD_CARD, number: '4000 0000 0000 3220' } });
const heldAtGateway = async () => (await gatewayTotals(world.service)).held;

async function challenge(answer) {
  const { status, body } = await answer;
  assert.deepEqual([status, body.code], [402, 'authentication_required']);
  return body;
}

/** Opens the page and submits one of its forms, as a browser would. */
async function submit({ actionUrl }, { form = 0, fields = {} } = {}) {
  const page = await world.app.inject(new URL(actionUrl).pathname);
  const [, url] = [...page.body.matchAll(/<form method="post" action="(.+?)"/g)][form];
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const payload = String(new URLSearchParams(fields));
  return world.app.inject({ method: 'POST', url, headers, payload });
}

async function useGateway(t, source) {
  const { service } = world;
  const local = service.gateway;
  service.gateway = await loadGateway(source, service);
  t.after(() => (service.gateway = local));
}

const KEYS = {
  'no key': () => ({}),
  'the same key': () => ({ 'idempotency-key': 'one' }),
  'a new key': (attempt) => ({ 'idempotency-key': `try-${attempt}` }),
};
for (const [name, headers] of Object.entries(KEYS)) {
  test(`a challenged booking goes through after the bank’s page, with ${name}`, async () => {
    const rider = await challengedRider();
    const booking = await world.bookingFor(rider, { scheduledFor: world.in(DAY) });
    const book = (attempt) => rider.try('POST', '/trips', booking, headers(attempt));
    const visit = await challenge(book(1));
    const isDone = async () => (await rider.get(`/bank-visits/${visit.visitId}`)).done;
    assert.deepEqual(await challenge(book(2)), visit);
    assert.deepEqual([await isDone(), await heldAtGateway()], [false, 0]);

    await world.advance(300);
    const { location } = (await submit(visit)).headers;
    assert.match((await world.app.inject(location)).body, /mountainride:\/\/bank-return/);
    assert.equal(await isDone(), true);
    const { status, body: trip } = await book(3);
    assert.deepEqual([status, trip.payment.held], [200, trip.quotedFare]);
    await world.advance(HOUR);
    assert.equal(await heldAtGateway(), trip.quotedFare);
    await assertSettled(world.service);
  });
}

test('a challenge that is abandoned, before or after its approval, books and holds nothing', async () => {
  const [rider, operator] = [await challengedRider(), await world.operator()];
  const book = async () => challenge(rider.try('POST', '/trips', await world.bookingFor(rider)));
  await book();
  await world.advance(HOUR);
  await submit(await book());
  await world.advance(16 * 60);
  assert.deepEqual((await rider.get('/trips?when=upcoming')).trips, []);
  assert.deepEqual([await heldAtGateway(), await moneyAlerts(operator)], [0, {}]);
  await assertSettled(world.service);
});

test('a challenge that is refused declines that try alone, and one that expired is begun anew', async () => {
  const rider = await challengedRider();
  const book = async () => rider.try('POST', '/trips', await world.bookingFor(rider));
  await submit(await challenge(book()), { form: 1 });
  assert.equal((await book()).body.code, 'card_declined');
  assert.equal((await rider.get('/cards')).cards[0].declined, false);
  const left = await challenge(book());
  await world.advance(11 * 60);
  assert.notEqual((await challenge(book())).visitId, left.visitId);
});

test('an approval serves one booking', async () => {
  const rider = await challengedRider();
  const booking = await world.bookingFor(rider, { scheduledFor: world.in(DAY) });
  await submit(await challenge(rider.try('POST', '/trips', booking)));
  await rider.post('/trips', booking);
  await challenge(rider.try('POST', '/trips', booking));
});

test('a dearer change is challenged, and leaves the trip as it was until approved', async () => {
  const rider = await challengedRider();
  const booking = await world.bookingFor(rider, { scheduledFor: world.in(DAY) });
  await submit(await challenge(rider.try('POST', '/trips', booking)));
  const trip = await rider.post('/trips', booking);
  const atNight = { pickup: MEGEVE, drop: CHAMONIX, scheduledFor: world.in(DAY + 13 * HOUR) };
  const change = { quoteId: (await rider.post('/quotes', atNight)).id };
  const visit = await challenge(rider.try('PATCH', `/trips/${trip.id}`, change));
  assert.equal((await reread(rider, trip)).quotedFare, trip.quotedFare);
  await submit(visit);
  const changed = await rider.patch(`/trips/${trip.id}`, change);
  assert.ok(changed.quotedFare > trip.quotedFare);
  assert.equal(await heldAtGateway(), changed.quotedFare);
});

test('calls say whether the rider is present, and a renewal that is challenged asks them', async () => {
  const [rider, operator] = [await challengedRider(), await world.operator()];
  const presence = [];
  world.service.gateway.injectFaults((name, { riderPresent }) => {
    if (name === 'authorise') presence.push(riderPresent);
  });
  const booking = await world.bookingFor(rider, { scheduledFor: world.in(20 * DAY) });
  await submit(await challenge(rider.try('POST', '/trips', booking)));
  const trip = await rider.post('/trips', booking);
  await world.advance(18 * DAY + HOUR);
  assert.equal((await reread(rider, trip)).holdProblem, 'challenged');
  assert.ok((await notificationsOf(rider)).includes('renewal_challenged'));
  assert.deepEqual(await moneyAlerts(operator), { needs_card: trip.quotedFare });

  const confirm = () => rider.try('POST', `/trips/${trip.id}/card`, { cardId: rider.cardId });
  await submit(await challenge(confirm()));
  const { holdProblem, needsCard, payment } = (await confirm()).body;
  assert.deepEqual([holdProblem, needsCard, payment.held], [null, false, trip.quotedFare]);
  assert.deepEqual([presence, await moneyAlerts(operator)], [[true, false, true], {}]);
});

test('a hold whose verdict comes too late books nothing, and is given back', async () => {
  const rider = await world.rider();
  failCalls(world, 'authorise', 'late');
  const { message } = await refused(world.book(rider), 'payment_unavailable');
  assert.match(message, /not decided yet/);
  await world.advance(3 * HOUR);
  assert.equal(await heldAtGateway(), 0);
  await assertSettled(world.service);
});

test('a hold that the bank will not release shows as held, and is raised, until it lapses', async () => {
  const [rider, operator] = [await world.rider(), await world.operator()];
  const trip = await world.book(rider);
  const state = async () => [(await reread(rider, trip)).payment.held, await moneyAlerts(operator)];
  failCalls(world, 'release', 'decline');
  await rider.post(`/trips/${trip.id}/cancel`);
  await world.advance(HOUR);
  assert.deepEqual(await state(), [trip.quotedFare, { release_stuck: trip.quotedFare }]);
  await world.advance(7 * DAY);
  assert.deepEqual(await state(), [0, {}]);
});

test('a renewal whose verdict comes later is taken up', async () => {
  const rider = await world.rider();
  const trip = await world.book(rider, { scheduledFor: world.in(10 * DAY) });
  failCalls(world, 'authorise', 'late');
  await world.advance(8 * DAY + 2 * HOUR);
  const { holdProblem, payment } = await reread(rider, trip);
  assert.deepEqual([holdProblem, payment.held], [null, trip.quotedFare]);
});

test('a late flight renews a hold that would lapse, and a refusal matters only if it really would', async () => {
  const rider = await world.rider();
  const at = (hours) => ({ scheduledFor: world.in(hours * HOUR) });
  const trip = await world.book(rider, { pickup: GENEVA_AIRPORT, ...at(6 * 24 - 1) });
  await world.advance(6 * DAY - 6 * HOUR);
  failCalls(world, 'authorise', 'decline');
  const delayTo = async (hours) => {
    await rider.post(`/trips/${trip.id}/delay`, at(hours));
    await world.advance(1);
    return (await reread(rider, trip)).needsCard;
  };
  assert.deepEqual([await delayTo(8), await delayTo(25)], [false, true]);
});

test('a card is marked as declined until the bank accepts it again', async () => {
  const [poor, rider] = [await world.rider({ card: DECLINING_CARD }), await world.rider()];
  const isDeclined = async (owner) => (await owner.get('/cards')).cards[0].declined;
  await refused(world.book(poor), 'card_declined');
  failCalls(world, 'authorise', 'decline');
  await refused(world.book(rider), 'card_declined');
  assert.deepEqual([await isDeclined(poor), await isDeclined(rider)], [true, true]);
  world.service.gateway.injectFaults();
  await world.book(rider);
  assert.equal(await isDeclined(rider), false);
});

test('a gateway can take the card on its own page, and then gets no number from us', async (t) => {
  await useGateway(t, 'local-page');
  const rider = await world.signIn();
  assert.equal((await rider.get('/cards')).cardPage, true);
  await refused(rider.post('/cards', GOOD_CARD), 'wrong_card_entry');
  const visit = await challenge(rider.try('POST', '/cards/from-page'));
  assert.equal((await submit(visit, { fields: { ...GOOD_CARD, cvc: 'x' } })).statusCode, 422);
  assert.deepEqual(await challenge(rider.try('POST', '/cards/from-page')), visit);
  await submit(visit, { fields: GOOD_CARD });
  assert.deepEqual(await rider.get(`/bank-visits/${visit.visitId}`), { done: true });
  const save = () => rider.post('/cards/from-page', undefined, { 'idempotency-key': 'one' });
  const card = await save();
  // As if the instance had died before its answer.
  await world.service.db.update(requests).set({ sealedAnswer: null });
  assert.deepEqual(await save(), card);
  assert.deepEqual([card.brand, card.last4, card.expYear], ['visa', '4242', 2040]);
  assert.equal((await world.book({ ...rider, cardId: card.id })).status, 'searching');
  assert.doesNotMatch((await dumpDatabase(world)).join(), /4242 ?4242/);
});

test('a gateway with the five basic methods alone holds, charges, refunds and declines', async (t) => {
  await useGateway(t, plugIn('firstGateway'));
  await world.setClock(Date.now());
  const { fare, complete, refund, payment } = await startedTrip(world);
  await complete(1500);
  await refund(fare + 500);
  assert.deepEqual(await payment(), {
    held: 0,
    charged: fare + 1500,
    refunded: fare + 500,
    owed: 0,
  });
  await refused(world.book(await world.rider({ card: DECLINING_CARD })), 'card_declined');

  const outage = t.mock.method(world.service.gateway, 'refund', () => Promise.reject(new Error()));
  await refund(1000);
  await world.advance(DAY + HOUR);
  outage.mock.restore();
  await world.advance(HOUR);
  assert.equal((await payment()).refunded, fare + 1500);
});
