import assert from 'node:assert/strict';
import { test } from 'node:test';
import { valueOf } from './support/booking.js';
import { fill, openFromMenu, see, tap } from './support/browser.js';
import { inHours } from './support/trips.js';
import { useWorld } from './support/world.js';

const world = useWorld();

test('acceptance 10: an operator answers a support message, and the rider gets a push and the reply', async () => {
  const rider = await world.rider();
  const trip = await world.book(rider, { scheduledFor: await inHours(world, 30) });
  const desk = await world.open(await world.operator(), { width: 1280, path: '/app/inbox' });
  await see(desk, 'No conversations');

  const page = await world.open(rider);
  await openFromMenu(page, 'Support');
  await tap(page, 'New message');
  await fill(page, 'Subject', 'Child seat');
  await tap(page, /Which trip/);
  await tap(page, /^Chamonix/);
  await fill(page, 'Message', 'Can the driver bring one?');
  await tap(page, 'Send');
  await page.getByRole('log').getByText('Can the driver bring one?').waitFor();
  await tap(page, 'Back');
  await see(page, 'Awaiting reply');

  await tap(desk, /Child seat/);
  await fill(desk, 'Message', 'Yes, at no charge.');
  await tap(desk, 'Send');

  await tap(page, /Support has replied/);
  await page.getByRole('log').getByText('Yes, at no charge.').waitFor();
  const [{ type }] = (await rider.get('/notifications')).notifications;
  assert.equal(type, 'support_reply');
  assert.equal((await rider.get('/threads')).threads[0].tripId, trip.id);

  await tap(desk, 'Close the conversation');
  await see(desk, 'No conversations');
  await see(page, 'Write again to reopen it');
});

test('with no socket, a reply still raises the banner, and a failed message is kept', async () => {
  const rider = await world.rider();
  const thread = await rider.post('/threads', { subject: 'Gloves', body: 'Left on the seat' });
  const page = await world.open(rider, { path: `/app/support/${thread.id}` });
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  // What is sent before the first read is history. With no socket, that read is repeated.
  await page.waitForResponse(/\/notifications$/);

  await (await world.operator()).post(`/threads/${thread.id}/messages`, { body: 'We have them.' });
  await see(page, 'Support has replied');
  await see(page, 'We have them.');

  await world.faults({ refuse: true });
  await fill(page, 'Message', 'Thank you');
  await tap(page, 'Send');
  await see(page, 'The server refused this request.');
  assert.equal(await page.getByRole('textbox', { name: 'Message' }).inputValue(), 'Thank you');
});

test('an unsent message waits in its own conversation', async () => {
  const rider = await world.rider();
  for (const subject of ['Gloves', 'Invoice'])
    await rider.post('/threads', { subject, body: 'Hello' });
  const page = await world.open(rider, { path: '/app/support' });
  await tap(page, /^Gloves/);
  await fill(page, 'Message', 'They are red');
  await tap(page, 'Back');
  await tap(page, /^Invoice/);
  assert.equal(await valueOf(page, 'Message'), '');
  await tap(page, 'Back');
  await tap(page, /^Gloves/);
  assert.equal(await valueOf(page, 'Message'), 'They are red');
});
