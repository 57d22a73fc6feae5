import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { io } from 'socket.io-client';
import { metresBetween } from '#rules/geo.js';
import { carAt, decodePath } from '#rules/path.js';
import { skipWithoutPostgres } from '../../support/database.js';
import { blurred, fixesAlong, moved, tripUnderWay } from '../../support/drives.js';
import { eventually } from '../../support/eventually.js';
import { seededRandom } from '../../support/random.js';
import { refused, useWorld } from '../../support/sharedWorld.js';
import {
  BONNEVAL,
  CHAMONIX,
  CLUSES,
  COMBLOUX,
  GENEVA_AIRPORT,
  MEGEVE,
  VAL_DISERE,
} from '../../support/spots.js';

const world = useWorld();
let listening;

/** A socket, with all that it has `heard`. */
async function connect(t, auth) {
  const socket = io(await (listening ??= world.listen()), {
    auth,
    transports: ['websocket'],
    forceNew: true,
  });
  t.after(() => socket.close());
  const heard = [];
  socket.onAny((event, payload) => heard.push({ event, ...payload }));
  const [refusal] = await Promise.race([once(socket, 'connect'), once(socket, 'connect_error')]);
  return {
    socket,
    refusal,
    heard,
    positions: () => heard.filter(({ event }) => event === 'position'),
  };
}

test('the line leads to the pickup and then to the drop-off, as soon as each leg begins', async () => {
  const { car, report, driver, trip } = await tripUnderWay(world, {
    at: COMBLOUX,
    status: 'accepted',
  });
  const goalOf = ({ routePolyline }) => decodePath(routePolyline).points.at(-1);
  const coming = await car();
  assert.deepEqual(
    [coming.leg, coming.stale, coming.name, coming.vehicle.plate],
    ['pickup', false, 'Test Driver', 'AB-123-CD'],
  );
  assert.ok(coming.etaMin > 2 && metresBetween(goalOf(coming), MEGEVE) < 100);
  await world.advance(600);
  await report(moved(MEGEVE, 300));
  await driver.driveTo(trip, 'arrived');
  assert.equal((await car()).etaMin, 0);
  await driver.driveTo(trip, 'in_progress');
  const riding = await car();
  assert.notEqual(riding.routeId, coming.routeId);
  assert.ok(riding.leg === 'drop' && metresBetween(goalOf(riding), CHAMONIX) < 100);
});

test('through noise and a stray fix the route holds, the ETA only falls and the progress only grows', async () => {
  const { car, report } = await tripUnderWay(world, { at: COMBLOUX });
  const random = seededRandom(3);
  let before = await car();
  for (const [i, fix] of fixesAlong(decodePath(before.routePolyline), { speed: 20 }).entries()) {
    await world.advance(5);
    await report(i === 10 ? moved(fix, -40, 80) : blurred(fix, random, 10));
    const now = await car();
    assert.equal(now.routeId, before.routeId);
    assert.ok(
      now.etaMin <= before.etaMin &&
        now.etaMin >= before.etaMin - 1 &&
        now.progress >= before.progress,
    );
    before = now;
  }
  assert.ok(before.progress > 0.99 && before.etaMin <= 1);
});

test('off its line the car gets a new route, and after a minute of silence it is stale', async () => {
  const { car, report } = await tripUnderWay(world, { at: COMBLOUX });
  const before = await car();
  await world.advance(60);
  assert.equal((await car()).stale, false);
  await world.advance(1);
  assert.equal((await car()).stale, true);
  await world.advance(1200);
  await report(CLUSES);
  const now = await car();
  assert.ok(now.routeId !== before.routeId && now.etaMin > before.etaMin + 10 && !now.stale);
  assert.ok(metresBetween(decodePath(now.routePolyline).points[0], CLUSES) < 100);
});

test('when the pass ahead is closed, the route and the navigation app go round it', async () => {
  await world.setClock('2027-07-20T09:00:00Z');
  const ends = { pickup: VAL_DISERE, drop: BONNEVAL };
  const { car, report, driver, trip } = await tripUnderWay(world, {
    at: VAL_DISERE,
    status: 'in_progress',
    ...ends,
  });
  const navigation = () => driver.get(`/trips/${trip.id}/navigation`);
  const overThePass = await car();
  assert.deepEqual(await navigation(), { destination: BONNEVAL, waypoints: [] });

  const order = {
    stretchId: 'iseran',
    state: 'closed',
    from: world.now(),
    until: world.in(86_400),
  };
  await (await world.operator()).post('/road-orders', order);
  await report(carAt(decodePath(overThePass.routePolyline), 10));
  assert.ok((await car()).etaMin > 2 * overThePass.etaMin);
  const { waypoints } = await navigation();
  assert.ok(waypoints.length > 0 && waypoints.length <= 3);
  const stops = [VAL_DISERE, ...waypoints, BONNEVAL];
  for (const [i, stop] of stops.slice(1).entries()) {
    assert.ok(
      !world.service.region.roads
        .route(stops[i], stop, { moving: 'both' })
        .stretches.includes('iseran'),
    );
  }
});

test('only the rider, the driver, operators and holders of the link can follow the car', async (t) => {
  const { rider, driver, trip, report, car } = await tripUnderWay(world, { at: COMBLOUX });
  const { token: shareToken } = await rider.post(`/trips/${trip.id}/share`);
  const [allowed, others] = [
    [rider, driver, await world.operator()],
    [await world.rider(), await world.driver()],
  ];
  const socketsOf = (people) => Promise.all(people.map(({ token }) => connect(t, { token })));
  const [followers, strangers] = [await socketsOf(allowed), await socketsOf(others)];
  followers.push(await connect(t, { shareToken }));

  const fix = moved(COMBLOUX, -30);
  await report(fix);
  for (const { positions } of followers)
    assert.equal((await eventually(() => positions()[0])).lat, fix.lat);
  for (const person of allowed)
    assert.equal((await person.get(`/trips/${trip.id}/driver`)).lat, fix.lat);
  for (const person of others) await refused(person.get(`/trips/${trip.id}/driver`), 'not_found');

  await driver.driveTo(trip);
  await report(moved(COMBLOUX, -60));
  await refused(car(), 'not_tracking');
  await eventually(() => followers.at(-1).heard.some(({ event }) => event === 'trip'));
  for (const { positions } of followers) assert.equal(positions().length, 1);
  for (const { heard } of strangers) assert.deepEqual(heard, []);
  assert.ok(!JSON.stringify(followers.at(-1).heard).includes(trip.id));
});

test('a link shows the car and nothing of the rider, and ends with the trip', async (t) => {
  const { rider, driver, trip } = await tripUnderWay(world, {
    at: COMBLOUX,
    note: 'Door code 4471',
  });
  const { token, path } = await rider.post(`/trips/${trip.id}/share`);
  assert.match(path, /^\/share\/[\w-]{32}$/);
  const shown = await world.guest.get(`/shared/${token}`);
  assert.deepEqual(
    [shown.status, shown.position.lat, shown.goal.lat],
    ['driver_en_route', COMBLOUX.lat, MEGEVE.lat],
  );
  for (const secret of [
    trip.id,
    rider.id,
    driver.id,
    rider.email,
    'Test Rider',
    'Door code',
    MEGEVE.address,
  ]) {
    assert.ok(!JSON.stringify(shown).includes(secret), secret);
  }
  await refused(world.guest.get(`/shared/${trip.id}`), 'not_found');

  await driver.driveTo(trip);
  await refused(world.guest.get(`/shared/${token}`), 'not_found');
  await refused(rider.post(`/trips/${trip.id}/share`), 'trip_ended');
  assert.ok((await connect(t, { shareToken: token })).refusal);
});

test('"Stop sharing" ends every link and those who watch, and no later link revives them', async (t) => {
  const { rider, trip, report } = await tripUnderWay(world, { at: COMBLOUX });
  const share = () => rider.post(`/trips/${trip.id}/share`);
  const links = [await share(), await share()];
  const former = await connect(t, { shareToken: links[0].token });
  for (let taps = 0; taps < 2; taps++)
    assert.equal((await rider.try('DELETE', `/trips/${trip.id}/share`)).status, 204);
  await eventually(() => former.socket.disconnected);

  const later = await connect(t, { shareToken: (await share()).token });
  await report(moved(COMBLOUX, -30));
  await eventually(() => later.positions()[0]);
  assert.deepEqual(former.positions(), []);
  for (const { token } of links) {
    await refused(world.guest.get(`/shared/${token}`), 'not_found');
    assert.ok((await connect(t, { shareToken: token })).refusal);
  }
});

test('ahead of the trip, a passenger’s link shows the time, the meeting point and the driver, but no car', async () => {
  const [rider, driver] = [await world.rider(), await world.driver({ at: COMBLOUX })];
  async function shareOf(booking) {
    const trip = await world.book(rider, { scheduledFor: world.in(86_400), ...booking });
    const { token } = await rider.post(`/trips/${trip.id}/share`);
    return { trip, read: () => world.guest.get(`/shared/${token}`) };
  }
  const passenger = { name: 'Anaïs Müller', phone: '06 11 22 33 44' };
  const { trip, read } = await shareOf({ passenger });
  await (await world.operator()).post(`/trips/${trip.id}/assign`, { driverId: driver.id });
  const shown = await read();
  assert.deepEqual(
    [shown.scheduledFor, shown.meetingPoint, shown.driver.vehicle.plate, shown.position],
    [trip.scheduledFor, { address: MEGEVE.address }, 'AB-123-CD', null],
  );
  assert.doesNotMatch(JSON.stringify(shown), new RegExp(`Müller|11223344|${driver.id}`));

  const landing = await (await shareOf({ passenger, pickup: GENEVA_AIRPORT })).read();
  assert.match(landing.meetingPoint.directions.en, /arrivals hall/);
  assert.equal((await (await shareOf({})).read()).meetingPoint, null);
});

test('a line that the caller holds is not sent again', async () => {
  const { rider, trip, car } = await tripUnderWay(world, { at: COMBLOUX });
  const { token } = await rider.post(`/trips/${trip.id}/share`);
  const { routeId, routePolyline } = await car();
  const linesFor = async (known) => [
    (await rider.get(`/trips/${trip.id}/driver?knownRoute=${known}`)).routePolyline,
    (await world.guest.get(`/shared/${token}?knownRoute=${known}`)).position.routePolyline,
  ];
  assert.deepEqual(await linesFor(routeId), [undefined, undefined]);
  assert.deepEqual(await linesFor('another'), [routePolyline, routePolyline]);
});

test(
  'events and sign-outs reach an instance’s own sockets without waiting for the relay',
  { skip: skipWithoutPostgres },
  async (t) => {
    const rider = await world.rider();
    const { socket, heard } = await connect(t, { token: rider.token });
    t.mock.method(world.service.live.io.of('/').adapter, 'doPublish', () => new Promise(() => {}));
    const { id } = await world.book(rider);
    await rider.post('/auth/sign-out');
    await eventually(() => socket.disconnected);
    assert.ok(heard.some(({ event, tripId }) => event === 'trip' && tripId === id));
  },
);
