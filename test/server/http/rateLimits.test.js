import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '#server/base/settings.js';
import { createWorld } from '../../support/world.js';

async function limitedWorld(t) {
  const world = await createWorld({
    settings: { mode: 'local', trustProxy: readSettings('local', {}).trustProxy },
  });
  world.service.mailer.send = async () => {};
  t.after(world.close);
  let guests = 0;
  return async (forwardedFor, remoteAddress) => {
    const payload = { email: `guest${(guests += 1)}@example.com` };
    const headers = { 'x-forwarded-for': forwardedFor };
    return (
      await world.app.inject({ method: 'POST', url: '/auth/code', payload, headers, remoteAddress })
    ).statusCode;
  };
}

test('behind a proxy, a hotel’s guests can all sign in, and a flood shuts out only its own address', async (t) => {
  const askCode = await limitedWorld(t);
  for (let n = 0; n < 300; n += 1) assert.equal(await askCode('203.0.113.1'), 204);
  // Only the entry that our own proxy added counts.
  assert.deepEqual(
    [
      await askCode('203.0.113.1'),
      await askCode('198.51.100.9, 203.0.113.1'),
      await askCode('203.0.113.2'),
    ],
    [429, 429, 204],
  );
});

test('with no proxy, a client cannot name its own address', async (t) => {
  const askCode = await limitedWorld(t);
  for (let n = 0; n < 300; n += 1) await askCode(`203.0.113.${n % 250}`, '192.168.1.20');
  assert.equal(await askCode('198.51.100.9', '192.168.1.20'), 429);
});
