// Two instances on one PostgreSQL take bookings on loopback while they are killed, the database is
// restarted and its connections go silent.
// Afterwards nothing may be lost, stuck, doubled or out by a cent.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import { io } from 'socket.io-client';
import { createClock } from '#server/base/clock.js';
import { openDatabase } from '#server/db/open.js';
import { eventually } from '../test/support/eventually.js';
import { startFlakyLink } from '../test/support/flakyLink.js';
import { startInstance } from '../test/support/instance.js';
import { assertConsistent, assertSettled } from '../test/support/invariants.js';
import { createClient } from '../test/support/people.js';
import { startPostgres } from '../test/support/postgresCluster.js';
import { seededRandom } from '../test/support/random.js';
import { MEGEVE } from '../test/support/spots.js';
import { startTraffic } from '../test/support/traffic.js';

const [KILLS, DATABASE_RESTARTS] = [50, 25];
/** Longer than a search, which is the longest that a trip waits by itself. */
const SETTLE_WITHIN_S = 400;

const RECOVER_WITHIN_S = 15;

const random = seededRandom(8);
const postgres = await startPostgres();
const link = await startFlakyLink(postgres.url);
const start = () => startInstance({ DATABASE_URL: link.url });
const instances = await Promise.all([start(), start()]);
const books = {
  ...(await openDatabase({ url: postgres.url, log: { warn() {} } })),
  clock: createClock(),
};
const rows = async (query) => (await books.db.execute(query)).rows;

async function assertRiderSeesDriverElsewhere() {
  const [one, two] = instances;
  const [rider, driver] = [
    await one.rider(),
    await one.driver({ at: MEGEVE, vehicle: { class: 'van' } }),
  ];
  await one.book(rider, { vehicleClass: 'van' });
  const trip = await driver.accept();
  const socket = io(two.url, { auth: { token: rider.token }, transports: ['websocket'] });
  let seen;
  socket.on('position', (position) => (seen = position));
  await once(socket, 'connect');
  await eventually(() =>
    sleep(500)
      .then(() => driver.ping())
      .then(() => seen),
  ).finally(() => socket.close());
  assert.equal(seen.tripId, trip.id);
  await createClient(two.send, rider.token).post(`/trips/${trip.id}/cancel`);
}

/** Both instances must answer a signed-in user within a second, and go on doing so for 4 s. */
async function assertRecovers(fault, token) {
  const startedAt = performance.now();
  const seconds = () => (performance.now() - startedAt) / 1000;
  let failedUntil = 0;
  while (seconds() < failedUntil + 4) {
    const calls = instances.map(({ send }) => createClient(send, token).get('/me'));
    await pTimeout(Promise.all(calls), { milliseconds: 1000 }).catch(
      () => (failedUntil = seconds()),
    );
    assert.ok(failedUntil < RECOVER_WITHIN_S, `no recovery from ${fault}`);
    await sleep(250);
  }
  console.log(`${fault}: answering again after ${failedUntil.toFixed(1)} s`);
}

try {
  const traffic = await startTraffic(instances, random);
  for (let kill = 1; kill <= KILLS; kill += 1) {
    await sleep(random.between(300, 2000));
    const victim = random.pick([0, 1]);
    await instances[victim].stop('SIGKILL');
    instances[victim] = await start();
    await eventually(() => assertConsistent(books).then(() => true), 10);
    console.log(`kill ${kill}: ${traffic.confirmed.size} bookings confirmed`);
  }

  // From here on the same two processes must last.
  const { token } = await instances[0].signIn();
  for (let restart = 1; restart <= DATABASE_RESTARTS; restart += 1) {
    await postgres.restart(random.pick(['fast', 'immediate']));
    await assertRecovers(`restart ${restart}`, token);
  }
  link.silence(1);
  await assertRecovers('one silent connection', token);
  link.silence();
  await assertRecovers('a failover', token);

  await traffic.stopBooking();
  const open = sql`select id from trips where ended_at is null`;
  await eventually(async () => (await rows(open)).length === 0, SETTLE_WITHIN_S);
  await traffic.stop();
  await assertRiderSeesDriverElsewhere();
  await eventually(() => assertSettled(books).then(() => true), SETTLE_WITHIN_S);
  // A leaked connection would keep an instance from stopping by itself.
  assert.deepEqual(await Promise.all(instances.map((instance) => instance.stop())), [0, 0]);

  const stored = await rows(sql`select id, status from trips where vehicle_class = 'sedan'`);
  assert.deepEqual(new Set(stored.map(({ id }) => id)), traffic.confirmed);
  console.table(
    await rows(
      sql`select status, count(*)::int as trips, sum(charged)::int as cents from trips join payments on trip_id = id group by 1`,
    ),
  );
  console.log(
    `${traffic.retries()} calls had to be repeated. No booking was lost or doubled, no trip is stuck, and the ledger agrees with the gateway.`,
  );
} finally {
  await Promise.all([...instances.map((instance) => instance.stop('SIGKILL')), books.close()]);
  link.close();
  await postgres.stop();
}
