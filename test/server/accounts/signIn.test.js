import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dumpDatabase, refused, useWorld } from '../../support/sharedWorld.js';

const world = useWorld();
const email = 'ana@example.com';

async function askCode(address = email) {
  assert.deepEqual(await world.guest.try('POST', '/auth/code', { email: address }), {
    status: 204,
    body: undefined,
  });
  return (await world.guest.get(`/stand-in/code?email=${email}`)).code;
}
const verify = (code, headers) => world.guest.post('/auth/verify', { email, code }, headers);
const wrong = (code) => (code === '000000' ? '000001' : '000000');

test('first use creates a rider in the asked language, and a code works once', async () => {
  const code = await askCode(' Ana@Example.com ');
  const { user, isNew } = await verify(code, { 'accept-language': 'fr-CH,fr;q=0.9,en;q=0.5' });
  assert.deepEqual([user.email, user.role, user.language, isNew], [email, 'rider', 'fr', true]);
  await refused(verify(code), 'wrong_code');
  const again = await verify(await askCode());
  assert.deepEqual([again.user.id, again.isNew], [user.id, false]);
});

test('a code allows five tries and lasts ten minutes', async () => {
  for (const [misses, seconds, works] of [
    [4, 599, true],
    [5, 0, false],
    [0, 600, false],
  ]) {
    const code = await askCode();
    for (let n = 0; n < misses; n += 1) await refused(verify(wrong(code)), 'wrong_code');
    await world.advance(seconds);
    assert.equal(
      (await world.guest.try('POST', '/auth/verify', { email, code })).status,
      works ? 200 : 400,
    );
  }
});

test('an address gets ten codes an hour', async () => {
  for (let n = 0; n < 10; n += 1) await askCode();
  await refused(world.guest.post('/auth/code', { email }), 'rate_limited');
  await world.advance(3600);
  assert.ok((await verify(await askCode())).token);
});

test('neither codes nor tokens are stored as they are', async () => {
  const { token } = await world.signIn();
  const secrets = new RegExp(`[(,]${await askCode()}[,)]|${token}`);
  assert.deepEqual(
    (await dumpDatabase(world)).filter((row) => secrets.test(row)),
    [],
  );
});

test('signing out ends that session alone, and forgets the push token', async () => {
  const [phone, laptop] = [await world.signIn(email), await world.signIn(email)];
  await phone.patch('/me', { pushToken: 'device' });
  await phone.post('/auth/sign-out');
  await refused(phone.get('/me'), 'signed_out');
  assert.equal((await laptop.get('/me')).pushToken, null);
});

test('nobody can give themselves a role', async () => {
  const user = await (
    await world.signIn()
  ).patch('/me', { role: 'operator', driverStatus: 'approved' });
  assert.deepEqual([user.role, user.driverStatus], ['rider', null]);
});
