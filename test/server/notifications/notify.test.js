import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pushLog } from '#server/notifications/tables.js';
import { reread, useWorld } from '../../support/sharedWorld.js';

const world = useWorld();

test('a push goes to the log table in the receiver’s language', async () => {
  const rider = await world.rider({ language: 'fr' });
  const trip = await world.book(rider);
  await world.advance(300);
  const [{ userId, title, data }] = await world.service.db.select().from(pushLog);
  assert.deepEqual(
    [userId, title, data.type, data.tripId],
    [rider.id, 'Aucun chauffeur trouvé', 'no_driver', trip.id],
  );
});

test('a failed send is retried three times, and the trip is unaffected', async (t) => {
  t.mock.method(world.service.log, 'error', () => {});
  const send = t.mock.method(world.service.pushSender, 'send', () =>
    Promise.reject(new Error('down')),
  );
  const rider = await world.rider({ pushToken: 'device' });
  const trip = await world.book(rider);
  await world.advance(86_400);
  assert.deepEqual(
    send.mock.calls.map((call) => call.arguments[4]),
    Array(4).fill('device'),
  );
  assert.equal((await reread(rider, trip)).status, 'no_driver');
});

test('a token belongs to one account at a time, and saving it never waits for the sender', async (t) => {
  const register = t.mock.method(world.service.pushSender, 'register', () => new Promise(() => {}));
  const [ana, ben] = [
    await world.rider({ pushToken: 'device' }),
    await world.rider({ pushToken: 'device' }),
  ];
  assert.deepEqual(
    [(await ana.get('/me')).pushToken, (await ben.get('/me')).pushToken],
    [null, 'device'],
  );
  assert.equal(register.mock.callCount(), 2);
});
