import assert from 'node:assert/strict';
import { riderCancellationFee } from '#rules/cancellation.js';
import { DRIVER_STEPS, nextDriverStep } from '#rules/tripStates.js';
import { inTransaction } from '#server/db/transaction.js';
import { lockTrip } from '#server/trips/access.js';
import { moveTrip } from '#server/trips/move.js';
import { trips } from '#server/trips/tables.js';
import { DECLINING_CARD } from './people.js';
import { planActions } from './planActions.js';
import { CHAMONIX, CLUSES, COMBLOUX, MEGEVE } from './spots.js';

const SPOTS = [MEGEVE, COMBLOUX, CHAMONIX, CLUSES];
const LEADS_S = [1900, 4000, 9000, 60_000, 9 * 86_400];
const SHORT_WAITS_S = [1, 5, 29, 31, 200];
const LONG_WAITS_S = [1000, 1000, 7000, 7000, 100_000, 8 * 86_400];
const FAULTS = ['fail', 'timeout', 'decline', 'late', 'late_decline'];

async function several(count, make) {
  const made = [];
  for (let index = 0; index < count; index += 1) made.push(await make(index));
  return made;
}

/** Any refusal is a fair answer to a random action. A fault of the server's own is not. */
function tolerate(error) {
  if (!(error.status < 500) && error.code !== 'payment_unavailable') throw error;
}

/** A small cast, and `act()`, which has one of them do something at random, sensible or not. */
export async function createActions(world, { pick, chance, between }) {
  const operator = await world.operator();
  const riders = await several(5, () => world.rider());
  const drivers = await several(4, (index) => world.driver({ at: SPOTS[index] }));
  for (const rider of riders) rider.badCardId = (await rider.post('/cards', DECLINING_CARD)).id;
  const cast = new Map([...riders, ...drivers].map((person) => [person.id, person]));
  const reached = new Set();
  let travelling = Promise.resolve();

  const cardOf = (rider) => (chance(0.1) ? rider.badCardId : rider.cardId);
  const advance = (seconds) => (travelling = travelling.then(() => world.advance(seconds)));

  /** Acts on a trip that `suits`, or now and then on any. */
  const onTrip = (suits, act) => async () => {
    const all = await world.service.db.select().from(trips).orderBy(trips.number);
    for (const { status } of all) reached.add(status);
    const trip = pick(chance(0.9) ? all.filter(suits) : all);
    if (trip)
      await act(
        trip,
        `/trips/${trip.id}`,
        cast.get(trip.riderId),
        cast.get(trip.driverId) ?? pick(drivers),
      );
  };
  const isOpen = (trip) => !trip.endedAt;
  const isScheduled = (trip) => trip.status === 'scheduled';

  async function book() {
    const rider = pick(riders);
    const scheduledFor = chance(0.45) ? world.in(pick(LEADS_S)) : undefined;
    const body = await world.bookingFor(rider, {
      pickup: pick(SPOTS),
      drop: pick(SPOTS),
      scheduledFor,
      cardId: cardOf(rider),
    });
    const send = () => rider.post('/trips', body, { 'idempotency-key': body.quoteId });
    const answers = await Promise.all(
      Array.from({ length: pick([1, 1, 2]) }, () => send().catch(tolerate)),
    );
    assert.ok(new Set(answers.filter(Boolean).map(({ id }) => id)).size <= 1);
  }

  async function answerOffer() {
    const driver = pick(drivers);
    const [offer] = await driver.ping();
    if (offer) await driver.post(`/offers/${offer.id}/${chance(0.75) ? 'accept' : 'decline'}`);
  }

  const tap = onTrip(
    (trip) => isOpen(trip) && trip.driverId,
    (trip, url, rider, driver) =>
      driver.post(`${url}/status`, {
        status: (chance(0.9) && nextDriverStep(trip.status)) || pick(DRIVER_STEPS),
      }),
  );

  /** Stands for a trace that changes the fare, which takes hundreds of fixes to lay down. */
  const completeAfterDetour = onTrip(
    (trip) => trip.status === 'in_progress',
    ({ id, quotedFare }) =>
      inTransaction(world.service, async (tx) =>
        moveTrip(tx, await lockTrip(tx, id), 'completed', {
          by: { role: 'driver' },
          finalFare: quotedFare + pick([-500, 700]),
        }),
      ).catch((error) => tolerate(Object.assign(error, { status: error.statusCode }))),
  );

  const riderCancels = onTrip(isOpen, async (trip, url, rider) => {
    const acceptedFee = riderCancellationFee(trip, world.now()).amount;
    assert.ok((await rider.post(`${url}/cancel`, { acceptedFee })).cancelFee <= acceptedFee);
  });

  const move = onTrip(isScheduled, async (trip, url, rider) => {
    const [pickup, drop] = [trip.pickupAddress, trip.dropAddress].map((name) =>
      SPOTS.find(({ address }) => address === name),
    );
    const quote = await rider.post('/quotes', {
      pickup,
      drop,
      scheduledFor: world.in(pick(LEADS_S)),
    });
    await rider.patch(url, { quoteId: quote.id });
  });

  const weighted = [
    [8, book],
    ...planActions({ world, operator, drivers, spots: SPOTS, onTrip }, { pick, chance }),
    [10, answerOffer],
    [16, tap],
    [2, completeAfterDetour],
    [2, riderCancels],
    [
      1,
      onTrip(isOpen, (trip, url, rider, driver) => pick([driver, operator]).post(`${url}/cancel`)),
    ],
    [
      3,
      onTrip(isOpen, (trip, url) => operator.post(`${url}/assign`, { driverId: pick(drivers).id })),
    ],
    [2, move],
    [
      1,
      onTrip(isScheduled, (trip, url, rider) =>
        rider.post(`${url}/card`, { cardId: cardOf(rider) }),
      ),
    ],
    [
      2,
      onTrip(
        (trip) => trip.endedAt,
        (trip, url) =>
          operator.post(`${url}/refunds`, {
            amount: Math.ceil(between(1, trip.quotedFare)),
            reason: 'Goodwill',
          }),
      ),
    ],
    [1, () => pick(drivers).goOffline()],
    [4, () => advance(pick(SHORT_WAITS_S))],
    [1, () => advance(pick(LONG_WAITS_S))],
    [
      2,
      async () => {
        const rate = pick([0, 0, 0.2, 0.6]);
        world.service.gateway.injectFaults((call) => {
          const fault = chance(rate) && pick(FAULTS);
          // No bank refuses to give a hold back.
          return call === 'release' && /decline/.test(fault) ? 'fail' : fault;
        });
      },
    ],
  ];
  const actions = weighted.flatMap(([weight, action]) => Array(weight).fill(action));
  return { act: () => pick(actions)().catch(tolerate), reached };
}
