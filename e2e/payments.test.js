import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DECLINING_CARD } from '../test/support/people.js';
import { MEGEVE } from '../test/support/spots.js';
import {
  BOOK,
  chooseChalet,
  euros,
  MORNING,
  openHome,
  typeCard,
  upcomingOf,
} from './support/booking.js';
import {
  assertAccessible,
  assertFits,
  dialogClosed,
  fill,
  see,
  shot,
  tap,
  textOn,
} from './support/browser.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const CHALLENGED = '4000 0000 0000 3220';

/** Taps a button, and answers the tab that it opens. */
async function bankTabAfter(page, button) {
  const [tab] = await Promise.all([page.context().waitForEvent('page'), tap(page, button)]);
  return tab;
}

async function approve(bank) {
  await Promise.all([
    bank.waitForRequest(/bank\/return$/),
    bank.getByText('Approve').dispatchEvent('click'),
  ]);
}

async function downloadFrom(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  return readFile(await download.path(), 'utf8');
}

async function inspect(page, name) {
  await assertFits(page);
  await assertAccessible(page);
  await shot(page, name);
}

test('a declined card is set aside, and a challenged one books once the bank’s page is done', async () => {
  const { rider, page } = await openHome(world, { profile: { card: DECLINING_CARD } });
  await chooseChalet(page);
  await tap(page, 'Continue');
  await tap(page, BOOK);
  await page.getByRole('radio', { name: /0002.*Declined by the bank/, checked: false }).waitFor();
  await typeCard(page, CHALLENGED);
  await shot(page, 'card-declined');

  await (await bankTabAfter(page, BOOK)).close();
  await see(page, 'Continue with the bank');
  await inspect(page, 'bank-dialog');
  await tap(page, 'Cancel');
  await see(page, 'The bank’s page was not completed');
  assert.deepEqual(await upcomingOf(rider), []);
  await page.getByRole('button', { name: /^Remove.*3220/ }).waitFor();

  const bank = await bankTabAfter(page, BOOK);
  await see(bank, 'Let Mountain Ride hold');
  await inspect(bank, 'bank-page');
  await approve(bank);
  await page.waitForURL(/waiting/);
  const [trip] = await upcomingOf(rider);
  assert.deepEqual([trip.card.last4, trip.payment.held], ['3220', trip.quotedFare]);
  await rider.post(`/trips/${trip.id}/cancel`);
});

test('a renewal that is challenged asks the rider, who gives another card on the gateway’s page', async () => {
  await world.setClock(MORNING);
  const rider = await world.rider({ card: { ...DECLINING_CARD, number: CHALLENGED } });
  const booking = await world.bookingFor(rider, { scheduledFor: '2027-02-20T10:00:00+01:00' });
  await fetch((await rider.try('POST', '/trips', booking)).body.actionUrl, { method: 'POST' });
  const trip = await rider.post('/trips', booking);
  await world.setClock('2027-02-19T10:00:00+01:00');

  const page = await world.open(rider, { path: `/app/booked/${trip.id}` });
  // The stand-in's gateway takes numbers too. This is the answer of one that does not.
  await page.route('**/cards', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), cardPage: true } }),
  );
  await see(page, 'Your bank needs you to confirm');
  await shot(page, 'renewal-challenged');
  await tap(page, 'Confirm with my bank');
  await tap(page, 'Add a card');
  await see(page, 'You give it on the bank’s secure page');
  await inspect(page, 'card-page-choice');
  const bank = await bankTabAfter(page, `Hold ${euros(trip.quotedFare)}`);
  const card = {
    'Card number': '5555 5555 5555 4444',
    'Expiry month': '12',
    'Expiry year': '40',
    'Security code': '123',
  };
  for (const [name, value] of Object.entries(card)) await fill(bank, name, value);
  await bank.getByText('Save the card').dispatchEvent('click');
  await textOn(page, 'Your bank needs you to confirm').waitFor({ state: 'hidden' });
  const renewed = await rider.get(`/trips/${trip.id}`);
  assert.deepEqual([renewed.card.last4, renewed.payment.held], ['4444', trip.quotedFare]);
  await rider.post(`/trips/${trip.id}/cancel`);
});

test('a refunded trip shows its net total and papers, Done sends its stars, and the month adds up', async () => {
  await world.setClock('2027-03-10T10:00:00+01:00');
  const [rider, operator] = [await world.rider(), await world.operator()];
  const driver = await world.driver({ at: MEGEVE, name: 'Marc Favre' });
  const page = await world.open(rider, { path: '/app/profile' });
  await tap(page, 'Invoices for a company');
  await fill(page, 'Company name', 'Alp Conseil');
  await fill(page, 'Billing address', '1 rue du Lac, 74000 Annecy');
  await inspect(page, 'billing');
  await tap(page, 'Save');
  await dialogClosed(page);
  await see(page, 'Alp Conseil');

  await world.book(rider);
  const trip = await driver.driveTo(await driver.accept());
  await operator.post(`/trips/${trip.id}/refunds`, { amount: 1000, reason: 'Staff only' });
  const net = trip.finalFare - 1000;
  await page.goto(`${world.webUrl}/app/receipt/${trip.id}`);
  for (const text of [`${euros(net)}.00`, 'after €10.00 refunded', 'AB-123-CD'])
    await see(page, text);
  await inspect(page, 'receipt-refunded');
  assert.equal(await page.getByText('Staff only').count(), 0);
  assert.match(await downloadFrom(page, /^Credit note A-/), /^%PDF/);
  await shot(page, 'receipt-papers');
  await tap(page, '4 stars', 'radio');
  await tap(page, 'Done');
  await see(page, 'Where to?');
  assert.equal((await rider.get(`/trips/${trip.id}`)).rating.stars, 4);

  const desk = await world.open(operator, { path: '/app/takings', language: 'fr' });
  await see(desk, 'Marc Favre');
  await see(desk, `${net / 100},00`);
  await inspect(desk, 'takings-fr');
  assert.match(await downloadFrom(desk, /CSV/), new RegExp(`;Marc Favre;.*;${net / 100},00;`));
});
