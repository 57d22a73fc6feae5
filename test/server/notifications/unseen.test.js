import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMailer } from '#server/mail/mailer.js';
import { startMailServer } from '../../support/mailServer.js';
import { useWorld } from '../../support/sharedWorld.js';

const world = useWorld();

const lettersTo = ({ email }) =>
  world.service.mailer.sent.filter((letter) => letter.to === email && !letter.code);

async function cancelledTrip(rider, operator) {
  const { id } = await world.book(rider);
  await operator.post(`/trips/${id}/cancel`);
}

test('news stays unread until its own reader has seen it, and what is seen is not e-mailed', async () => {
  const [rider, operator] = [await world.rider(), await world.operator()];
  await cancelledTrip(rider, operator);
  const latest = async () => (await rider.get('/notifications')).notifications[0];
  const ids = [(await latest()).id];
  await operator.post('/notifications/seen', { ids });
  assert.equal((await latest()).seen, false);
  await rider.post('/notifications/seen', { ids });
  assert.equal((await latest()).seen, true);
  await world.advance(3600);
  assert.deepEqual(lettersTo(rider), []);
});

test('unseen urgent news is e-mailed in the reader’s language, in one letter every ten minutes', async () => {
  const [rider, operator] = [await world.rider({ language: 'fr' }), await world.operator()];
  const counts = [];
  for (let minute = 1; minute <= 12; minute++) {
    await cancelledTrip(rider, operator);
    await world.advance(60);
    counts.push(lettersTo(rider).length);
  }
  assert.deepEqual(counts, [0, ...Array(10).fill(1), 2]);
  await world.advance(86_400);
  assert.deepEqual(
    lettersTo(rider).map(({ subject }) => subject),
    ['Course annulée (et 1 de plus)', 'Course annulée (et 9 de plus)'],
  );
});

test('an urgent alert that no operator has seen is e-mailed too', async () => {
  const [rider, operator] = [await world.rider(), await world.operator()];
  await world.book(rider);
  await world.advance(7 * 60);
  assert.equal(lettersTo(rider)[0].subject, 'No driver found');
  assert.equal(lettersTo(operator).length, 1);
});

/** Has the service send through a mail server that answers each recipient with the next of `replies`. */
async function useMailServer(t, replies) {
  const { url: smtpUrl, letters } = await startMailServer(t, replies);
  const { send } = await createMailer({ smtpUrl, mailFrom: 'desk@example.com' });
  t.mock.method(world.service.mailer, 'send', send);
  return letters;
}

for (const [name, replies, letters] of [
  ['that hangs and then says "later" gets the letter once, when it recovers', ['hang', 451], 1],
  ['that knows no such address is not asked again', [550], 0],
]) {
  test(`a mail server ${name}`, async (t) => {
    const [rider, operator] = [await world.rider(), await world.operator()];
    const received = await useMailServer(t, replies);
    await cancelledTrip(rider, operator);
    await world.advance(3600);
    assert.deepEqual([replies, received.length], [[], letters]);
    for (const { content } of received) assert.match(content, /Subject: Trip cancelled/);
  });
}
