import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { io } from 'socket.io-client';
import { raiseAlert } from '#server/alerts/alerts.js';
import { eventually } from '../../support/eventually.js';
import { recordRoutes, ROUTE_TABLE, sampleCall } from '../../support/routeTable.js';
import { stageScene } from '../../support/scene.js';
import { useWorld } from '../../support/sharedWorld.js';
import { COMBLOUX } from '../../support/spots.js';

const { routes, options } = recordRoutes();
const world = useWorld(options);

const ROLE_MATES = { otherRider: 'rider', otherDriver: 'driver' };
/** Drivers may call these too, for their own threads and the trips that they once took as riders. */
const FOR_DRIVERS_TOO = [
  'GET /trips/:id/invoice',
  'GET /invoices/:id',
  'POST /trips/:id/rating',
  'GET /threads/:id',
  'POST /threads/:id/messages',
];
const SHUT_OUT = ['signed_out', 'forbidden', 'not_found'];

test('every route is in the table', () => {
  assert.deepEqual([...routes.keys()].sort(), Object.keys(ROUTE_TABLE).sort());
});

for (const name of Object.keys(ROUTE_TABLE)) {
  test(`${name} admits only those that it should`, async () => {
    const scene = await stageScene(world);
    const { allowed, send } = await sampleCall(name, scene);
    for (const who of Object.keys(scene.people).filter((person) => !allowed.includes(person))) {
      // Somebody else's record answers as one that does not exist.
      const hasRole =
        allowed.includes(ROLE_MATES[who]) || (who !== 'operator' && FOR_DRIVERS_TOO.includes(name));
      const expected = who === 'guest' ? 401 : hasRole ? 404 : 403;
      assert.equal((await send(scene.people[who])).status, expected, who);
    }
    for (const who of allowed) {
      // Each caller needs a record of their own to delete.
      const call =
        name.startsWith('DELETE') && who !== allowed[0] ? await sampleCall(name, scene) : { send };
      const { status, body } = await call.send(scene.people[who]);
      assert.ok(status < 500 && !SHUT_OUT.includes(body?.code), `${who}: ${status} ${body?.code}`);
    }
  });
}

test('a read that has not changed is not sent again, and its tag opens nothing', async () => {
  const { people, ids } = await stageScene(world);
  const read = ({ token }, etag = '') =>
    world.app.inject({
      url: `/trips/${ids.trips}`,
      headers: { authorization: `Bearer ${token}`, 'if-none-match': etag },
    });
  const { etag } = (await read(people.rider)).headers;
  const again = await read(people.rider, etag);
  assert.deepEqual([again.statusCode, again.body], [304, '']);
  assert.equal((await read(people.otherRider, etag)).statusCode, 404);
  await people.driver.post(`/trips/${ids.trips}/status`, { status: 'driver_en_route' });
  assert.equal((await read(people.rider, etag)).json().status, 'driver_en_route');
});

/** Every socket event: what causes it in the scene, and who hears it. `link` holds the shared link. */
const EVENT_TABLE = {
  position: [
    ['rider', 'driver', 'operator', 'link'],
    async ({ driver }) => {
      await world.advance(5);
      await driver.ping({ lat: COMBLOUX.lat - 0.0003, lng: COMBLOUX.lng });
    },
  ],
  message: [
    ['rider', 'driver', 'operator'],
    ({ rider }, ids) => rider.post(`/trips/${ids.trips}/messages`, { body: 'Hello' }),
  ],
  trip: [
    ['rider', 'driver', 'operator', 'link'],
    ({ driver }, ids) => driver.post(`/trips/${ids.trips}/status`, { status: 'driver_en_route' }),
  ],
  notification: [
    ['rider'],
    ({ operator }, ids) => operator.post(`/threads/${ids.threads}/messages`, { body: 'Hello' }),
  ],
  notifications: [
    ['rider'],
    async ({ rider }) => {
      const { notifications } = await rider.get('/notifications');
      await rider.post('/notifications/seen', { ids: notifications.map(({ id }) => id) });
    },
  ],
  thread: [
    ['rider', 'operator'],
    ({ operator }, ids) => operator.post(`/threads/${ids.threads}/close`),
  ],
  roads: [
    ['operator'],
    ({ operator }, ids) => operator.delete(`/road-orders/${ids['road-orders']}`),
  ],
  account: [
    ['otherDriver', 'operator'],
    async ({ operator }, ids) => {
      for (const approved of [false, true])
        await operator.post(`/drivers/${ids.drivers}/approval`, { approved });
    },
  ],
  alerts: [
    ['operator'],
    (people, ids) => raiseAlert(world.service, 'low_rating', { tripId: ids.trips }),
  ],
  plan: [
    ['driver', 'operator'],
    ({ driver }) =>
      driver.post('/shifts', { from: world.in(86_400), to: world.in(90_000), base: COMBLOUX }),
  ],
  offers: [
    ['otherDriver'],
    async ({ otherDriver, otherRider }) => {
      await otherDriver.ping(COMBLOUX);
      await world.book(otherRider);
    },
  ],
};

test('every socket event is in the table', () => {
  const folder = new URL('../../../server/', import.meta.url);
  const source = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(new URL(file, folder), 'utf8'))
    .join('\n');
  const emitted = [...source.matchAll(/(?:live\.to\w*|(?<!this)\.emit)\([^']*'(\w+)'/g)].map(
    ([, event]) => event,
  );
  assert.deepEqual([...new Set(emitted)].sort(), Object.keys(EVENT_TABLE).sort());
});

test('each socket event reaches only those that it should, and only while they are signed in', async (t) => {
  const url = await world.listen();
  const { people, ids } = await stageScene(world);
  const connect = (auth) => {
    const socket = io(url, {
      auth,
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    t.after(() => socket.close());
    return socket;
  };
  for (const auth of [
    {},
    { token: 'made-up' },
    { token: { $ne: null } },
    { shareToken: 'made-up' },
  ])
    await once(connect(auth), 'connect_error');

  const { guest, ...signedIn } = people;
  const sockets = { link: connect({ shareToken: ids.shared }) };
  for (const [who, { token }] of Object.entries(signedIn)) sockets[who] = connect({ token });
  await Promise.all(Object.values(sockets).map((socket) => once(socket, 'connect')));

  for (const [event, [audience, cause]] of Object.entries(EVENT_TABLE)) {
    const heard = new Set();
    for (const [who, socket] of Object.entries(sockets)) socket.on(event, () => heard.add(who));
    await cause(people, ids);
    await eventually(() =>
      audience.every((who) => heard.has(who) || assert.fail(`${who} missed ${event}`)),
    );
    // Events keep their order, so after this one nothing is still on its way.
    const flushed = Promise.all(Object.values(sockets).map((socket) => once(socket, 'flush')));
    world.service.live.io.emit('flush');
    await flushed;
    assert.deepEqual([...heard].sort(), audience.toSorted(), event);
  }

  await Promise.all([once(sockets.rider, 'disconnect'), people.rider.post('/auth/sign-out')]);
});
