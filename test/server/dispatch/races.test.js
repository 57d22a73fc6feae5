import assert from 'node:assert/strict';
import { after, afterEach, before, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { createClock } from '#server/base/clock.js';
import { openDatabase } from '#server/db/open.js';
import { createTestDatabase, skipWithoutPostgres } from '../../support/database.js';
import { eventually } from '../../support/eventually.js';
import { startInstance } from '../../support/instance.js';
import { assertConsistent, assertSettled } from '../../support/invariants.js';
import { createClient } from '../../support/people.js';
import { reread } from '../../support/sharedWorld.js';
import { COMBLOUX, MEGEVE } from '../../support/spots.js';

const ROUNDS = 12;

const outcome = ({ status, body }) => (status < 400 ? 'ok' : body.code);

describe('two server processes on one PostgreSQL', { skip: skipWithoutPostgres }, () => {
  let database, books, one, two, operator, rider, driver, spare;
  const start = () => startInstance({ DATABASE_URL: database.url });
  const onTwo = (client) => createClient(two.send, client.token);

  /** Sends one call to each process, with a head start that changes sides from round to round. */
  async function race(round, first, second) {
    const lead = (round - ROUNDS / 2) * 3;
    const answers = await Promise.all([
      sleep(Math.max(0, lead)).then(first),
      sleep(Math.max(0, -lead)).then(second),
    ]);
    await assertConsistent(books);
    return answers;
  }

  async function offeredTrip() {
    await driver.ping();
    const trip = await one.book(rider);
    const offer = await eventually(driver.offer);
    return {
      trip,
      offer,
      url: `/trips/${trip.id}`,
      accept: () => onTwo(driver).try('POST', `/offers/${offer.id}/accept`),
    };
  }

  async function clearBoard() {
    for (const { id } of (await operator.get('/board')).trips)
      await operator.try('POST', `/trips/${id}/cancel`);
  }

  const inRounds = (name, play) =>
    test(name, async () => {
      for (let round = 0; round < ROUNDS; round += 1) {
        await play(round);
        await clearBoard();
      }
    });

  before(async () => {
    database = await createTestDatabase();
    [one, two] = await Promise.all([start(), start()]);
    books = { ...(await openDatabase({ url: database.url, log: console })), clock: createClock() };
    [operator, rider] = [await one.operator(), await one.rider()];
    [driver, spare] = [await one.driver({ at: COMBLOUX }), await one.driver()];
  });
  afterEach(() => eventually(() => assertSettled(books).then(() => true)));
  after(async () => {
    await Promise.all([one.stop(), two.stop(), books.close()]);
    await database.drop();
  });

  inRounds('two bookings for the only car: the plan gives it to one', async (round) => {
    const hourOfRound = (hour) => new Date(Date.now() + (24 * (round + 1) + hour) * 3_600_000);
    await spare.post('/shifts', { from: hourOfRound(0), to: hourOfRound(4), base: COMBLOUX });
    const options = { scheduledFor: hourOfRound(1) };
    const bodies = [await one.bookingFor(rider, options), await one.bookingFor(rider, options)];
    const answers = await race(
      round,
      () => rider.post('/trips', bodies[0]),
      () => onTwo(rider).post('/trips', bodies[1]),
    );
    const standings = async () =>
      (await Promise.all(answers.map((trip) => reread(rider, trip)))).map(
        ({ standing }) => standing,
      );
    await eventually(async () => (await standings()).includes('planned'));
    assert.deepEqual((await standings()).sort(), ['no_car', 'planned']);
  });

  inRounds(
    'accept against cancel: the trip ends cancelled, and a late driver is told',
    async (round) => {
      const { trip, url, accept } = await offeredTrip();
      const [accepted, cancelled] = await race(round, accept, () =>
        rider.try('POST', `${url}/cancel`),
      );
      const ended = await reread(rider, trip);
      assert.deepEqual([outcome(cancelled), ended.status, ended.cancelFee], ['ok', 'cancelled', 0]);
      assert.equal(outcome(accepted), ended.driverId ? 'ok' : 'offer_gone');
    },
  );

  inRounds(
    'accept against expiry: the driver has the trip exactly when they were told so',
    async (round) => {
      const { trip, offer, accept } = await offeredTrip();
      const due = new Date(Date.now() + 20).toISOString();
      // Without a new stamp, a run of the job that is still ending would put the old deadline back.
      await books.db.execute(sql`
        with due as (
          update jobs set run_at = ${due}, stamp = gen_random_uuid()
          where subject = ${trip.id} and kind = 'dispatch')
        update trip_offers set expires_at = ${due} where id = ${offer.id}`);
      await sleep(round * 3);
      const accepted = await accept();
      const { status, offers } = await eventually(async () => {
        const file = await operator.get(`/board/${trip.id}`);
        return file.offers[0].response !== 'pending' && file;
      });
      const won = outcome(accepted) === 'ok';
      assert.deepEqual(
        [outcome(accepted), status, offers[0].response],
        won ? ['ok', 'accepted', 'accepted'] : ['offer_gone', 'searching', 'expired'],
      );
    },
  );

  inRounds(
    'accept against manual assignment: one wins, and the other is refused',
    async (round) => {
      const { trip, url, accept } = await offeredTrip();
      const answers = await race(round, accept, () =>
        operator.try('POST', `${url}/assign`, { driverId: spare.id, currentDriverId: null }),
      );
      const { driverId } = await reread(rider, trip);
      assert.deepEqual(
        answers.map(outcome),
        driverId === driver.id ? ['ok', 'already_assigned'] : ['offer_gone', 'ok'],
      );
    },
  );

  inRounds('rider and driver cancelling together: one of them did it', async (round) => {
    const { trip, url, accept } = await offeredTrip();
    await accept();
    const answers = await race(
      round,
      () => rider.try('POST', `${url}/cancel`),
      () => onTwo(driver).try('POST', `${url}/cancel`),
    );
    const { cancelledBy } = await reread(rider, trip);
    assert.deepEqual(
      answers.map(outcome),
      cancelledBy === 'rider' ? ['ok', 'trip_cancelled'] : ['trip_cancelled', 'ok'],
    );
    // A driver who gave this trip up would not be offered the same rider's next.
    rider = await one.rider();
  });

  inRounds(
    'two bookings wanting one driver: the driver gets one offer and one trip',
    async (round) => {
      const other = await one.rider();
      await driver.ping(MEGEVE);
      const [hers, his] = [await one.bookingFor(rider), await one.bookingFor(other)];
      const booked = await race(
        round,
        () => rider.post('/trips', hers),
        () => onTwo(other).post('/trips', his),
      );
      await eventually(driver.offer);
      assert.equal((await driver.get('/offers')).offers.length, 1);
      const assigned = await race(
        round,
        ...[operator, onTwo(operator)].map(
          (desk, index) => () =>
            desk.try('POST', `/trips/${booked[index].id}/assign`, { driverId: driver.id }),
        ),
      );
      assert.deepEqual(assigned.map(outcome).sort(), ['driver_busy', 'ok']);
    },
  );

  inRounds('a double tap on Book: one trip and one hold', async (round) => {
    const body = await one.bookingFor(rider);
    const taps = await race(
      round,
      ...[rider, onTwo(rider)].map(
        (phone) => () => phone.post('/trips', body, { 'idempotency-key': body.quoteId }),
      ),
    );
    assert.equal(taps[0].id, taps[1].id);
    assert.deepEqual(
      (await operator.get(`/board/${taps[0].id}`)).ledger.map(({ kind }) => kind),
      ['hold'],
    );
  });

  test('killing every process in mid-search loses no deadline', async () => {
    const { trip } = await offeredTrip();
    await Promise.all([one.stop('SIGKILL'), two.stop('SIGKILL')]);
    // Five minutes pass while nothing runs.
    await books.db
      .execute(sql`with earlier as (update jobs set run_at = run_at - interval '5 minutes')
      update trips set search_ends_at = search_ends_at - interval '5 minutes' where id = ${trip.id}`);
    two = await start();
    await eventually(async () => (await reread(onTwo(rider), trip)).payment.held === 0);
    // That answer may have read the trip just before it ended, and its payment just after.
    assert.equal((await reread(onTwo(rider), trip)).status, 'no_driver');
  });
});
