import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { io } from 'socket.io-client';
import { decodePath } from '#rules/path.js';
import { createTestDatabase, skipWithoutPostgres } from '../../support/database.js';
import { fixesAlong, tripUnderWay } from '../../support/drives.js';
import { eventually } from '../../support/eventually.js';
import { startInstance } from '../../support/instance.js';
import { createClient } from '../../support/people.js';
import { COMBLOUX } from '../../support/spots.js';

test(
  'posts that race through two instances make one course and one trace, and events cross between them',
  { skip: skipWithoutPostgres },
  async (t) => {
    const database = await createTestDatabase();
    const instances = await Promise.all(
      [1, 2].map(() => startInstance({ DATABASE_URL: database.url })),
    );
    t.after(async () => {
      await Promise.all(instances.map((instance) => instance.stop()));
      await database.drop();
    });
    const [one, two] = instances;
    const { rider, driver, trip, car } = await tripUnderWay(one, { at: COMBLOUX });
    const socket = io(two.url, { auth: { token: rider.token }, transports: ['websocket'] });
    t.after(() => socket.close());
    const heard = [];
    socket.on('position', (position) => heard.push(position));
    await once(socket, 'connect');

    const { routeId, routePolyline } = await car();
    const fixes = fixesAlong(decodePath(routePolyline), { speed: 5 }).slice(0, 20);
    const phones = instances.map(({ send }) => createClient(send, driver.token));
    for (const [i, fix] of fixes.entries()) {
      const body = { online: true, ...fix, at: new Date() };
      // The first half goes to the instance that the rider is not on, and the rest to both at once.
      await Promise.all(
        phones.slice(0, i < 10 ? 1 : 2).map((phone) => phone.post('/presence', body)),
      );
    }

    await eventually(() =>
      fixes.every(({ lat }) => heard.some((position) => position.lat === lat)),
    );
    assert.ok(heard.every((position) => position.routeId === routeId));
    assert.ok(Math.abs((await car()).alongM - 500) < 15);
    const { polyline } = await (await one.operator()).get(`/trips/${trip.id}/trace`);
    assert.equal(decodePath(polyline).points.length, fixes.length);

    const [[message]] = await Promise.all([
      once(socket, 'message'),
      driver.post(`/trips/${trip.id}/messages`, { body: 'Hello' }),
    ]);
    assert.deepEqual(message, { tripId: trip.id });
    await Promise.all([once(socket, 'disconnect'), rider.post('/auth/sign-out')]);
  },
);
