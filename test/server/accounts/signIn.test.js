import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMailer } from '#server/mail/mailer.js';
import { startMailServer } from '../../support/mailServer.js';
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

/** The calls of somebody on the network of that address, behind our proxy. */
const from = (address) => {
  const call = (url, body) => world.guest.try('POST', url, body, { 'x-forwarded-for': address });
  return {
    ask: () => call('/auth/code', { email }),
    verify: (code) => call('/auth/verify', { email, code }),
  };
};
const lastLetter = () => world.service.mailer.sent.at(-1);

async function burnCodes(stranger, codes) {
  for (let n = 0; n < codes; n += 1) await stranger.ask();
  for (let n = 0; n < 5; n += 1) await stranger.verify(wrong(lastLetter().code));
}

test('past ten codes an hour the next waits five minutes, and the refusal says until when', async () => {
  for (let n = 0; n < 10; n += 1) await askCode();
  const { status, body } = await world.guest.try('POST', '/auth/code', { email });
  assert.deepEqual([status, body.retryAt], [429, world.in(300).toISOString()]);
  assert.match(body.message, /in 5 min/);
  await world.advance(300);
  assert.ok((await verify(await askCode())).token);
});

test('a stranger cannot spoil the owner’s code, nor keep them from asking for one', async () => {
  const [owner, stranger] = [from('203.0.113.1'), from('198.51.100.9')];
  for (const codes of [0, 10]) {
    await owner.ask();
    const { code } = lastLetter();
    await burnCodes(stranger, codes);
    assert.equal((await owner.verify(code)).status, 200);
  }
  // Not even from the owner's own network.
  await burnCodes(owner, 10);
  assert.equal((await owner.ask()).status, 204);
  assert.equal((await from('203.0.113.77').verify(lastLetter().code)).status, 200);
});

test('a crowd gets fifty guesses an hour in all, and the backup code still lets the owner in', async () => {
  for (let n = 0; n < 10; n += 1) await burnCodes(from(`198.51.100.${n}`), 1);
  const owner = from('203.0.113.1');
  await owner.ask();
  const { code, text } = lastLetter();
  const { status, body } = await owner.verify(code);
  assert.deepEqual([status, body.retryAt], [429, world.in(3600).toISOString()]);
  assert.equal((await owner.verify('1'.repeat(20))).status, 400);
  const [backupCode] = /(\d{5}-){3}\d{5}/.exec(text);
  assert.deepEqual(
    [(await owner.verify(backupCode)).status, (await owner.verify(backupCode)).status],
    [200, 400],
  );
});

test('a send that fails counts for nothing, and leaves the earlier code good', async (t) => {
  const code = await askCode();
  t.mock.method(world.service.log, 'error', () => {});
  const send = t.mock.method(world.service.mailer, 'send', () => Promise.reject(new Error('down')));
  for (let n = 0; n < 12; n += 1)
    await refused(world.guest.post('/auth/code', { email }), 'mail_unavailable');
  send.mock.restore();
  assert.ok((await verify(code)).token);
});

test('an address that the mail server does not know is to be checked, not tried again', async (t) => {
  const { url } = await startMailServer(t, [550, 451]);
  const { send } = await createMailer({ smtpUrl: url, mailFrom: 'desk@example.com' });
  t.mock.method(world.service.mailer, 'send', send);
  t.mock.method(world.service.log, 'error', () => {});
  await refused(world.guest.post('/auth/code', { email }), 'invalid_email');
  await refused(world.guest.post('/auth/code', { email }), 'mail_unavailable');
});

test('nothing goes in clear to a mail server that is not known to be on loopback', async (t) => {
  const { url, letters } = await startMailServer(t);
  // The same server, by a spelling that we do not take for loopback.
  const mailer = await createMailer({ smtpUrl: url.replace('127.0.0.1', '[::ffff:127.0.0.1]') });
  await assert.rejects(mailer.send({ to: email, subject: 'Code', text: '012345' }), {
    code: 'ETLS',
  });
  assert.deepEqual(letters, []);
});

test('an address is read as people paste it, and a name must show something', async () => {
  await askCode('\u202aAna@example.com\u200b\u202c');
  await world.guest.post('/auth/code', { email: 'ana@Mege\u0300ve.fr' });
  assert.equal(lastLetter().to, 'ana@xn--megve-6ra.fr');
  const rider = await world.signIn('ana@megève.fr');
  for (const name of ['\u200b', ' \u2060\u3164 '])
    await refused(rider.patch('/me', { name }), 'required');
});

test('neither codes nor tokens are stored as they are', async () => {
  const { token } = await world.signIn();
  const secrets = new RegExp(`[(,]${await askCode()}[,)]|${token}`);
  assert.deepEqual(
    (await dumpDatabase(world)).filter((row) => secrets.test(row)),
    [],
  );
});

test('signing out ends that session alone, and forgets only its own push token', async () => {
  const [phone, laptop, tablet] = [
    await world.signIn(email),
    await world.signIn(email),
    await world.signIn(email),
  ];
  await phone.patch('/me', { pushToken: 'device' });
  await tablet.post('/auth/sign-out');
  assert.equal((await phone.get('/me')).pushToken, 'device');
  await phone.post('/auth/sign-out');
  await refused(phone.get('/me'), 'signed_out');
  assert.equal((await laptop.get('/me')).pushToken, null);
});

test('each device gets a push with its platform, until the sender reports its token dead', async (t) => {
  const send = t.mock.method(world.service.pushSender, 'send', async (...args) => ({
    deadToken: args[4] === 'old',
  }));
  const rider = await world.rider({ email, pushToken: 'new', pushPlatform: 'ios' });
  await world.rider({ email, pushToken: 'old', pushPlatform: 'android' });
  const operator = await world.operator();
  for (let trips = 0; trips < 2; trips += 1) {
    await operator.post(`/trips/${(await world.book(rider)).id}/cancel`);
    await world.service.jobs.drain();
  }
  const sent = send.mock.calls.map(({ arguments: args }) => `${args[4]} ${args[5].platform}`);
  assert.deepEqual(sent.sort(), ['new ios', 'new ios', 'old android']);
});

test('nobody can give themselves a role', async () => {
  const user = await (
    await world.signIn()
  ).patch('/me', { role: 'operator', driverStatus: 'approved' });
  assert.deepEqual([user.role, user.driverStatus], ['rider', null]);
});
