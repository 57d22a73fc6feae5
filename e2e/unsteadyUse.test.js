import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { refusalText } from '#rules/refusals/index.js';
import { eventually } from '../test/support/eventually.js';
import {
  BOOK,
  button,
  chooseChalet,
  goToConfirm,
  openHome,
  upcomingOf,
} from './support/booking.js';
import {
  assertAccessible,
  assertFits,
  fill,
  openFromMenu,
  see,
  shot,
  signIn,
  tap,
} from './support/browser.js';
import { loseSignal, offerCard, openOnline } from './support/driving.js';
import { useWorld } from './support/world.js';

const world = useWorld();

async function tapTwice(page, control, gapMs) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const press = () => page.mouse.click(x + width / 2, y + height / 2);
  await Promise.all([press(), sleep(gapMs)]);
  await press();
}

/** The next POST to `url` reaches the server, and then the signal goes. Answers the way back. */
async function loseAnswerTo(page, url, act) {
  let regainSignal;
  await page.route(url, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    regainSignal = await loseSignal(page);
    await route.abort();
  });
  const lost = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await act();
  await lost;
  await page.unroute(url);
  await see(page, 'No connection');
  return regainSignal;
}

test('Continue tapped twice books nothing, and a lost answer to Book is found out', async () => {
  const { rider, page } = await openHome(world);
  await chooseChalet(page);
  await tapTwice(page, button(page, 'Continue'), 300);
  await see(page, '4242');
  assert.deepEqual(await upcomingOf(rider), []);

  const regainSignal = await loseAnswerTo(page, '**/trips', () => tap(page, BOOK));
  await tap(page, 'Back');
  await regainSignal();
  await see(page, 'It went through');
  const [booked, ...others] = await upcomingOf(rider);
  await page.waitForURL(new RegExp(booked.id));
  assert.deepEqual(others, []);
});

test("the day after a lost answer, the same place is booked anew, not yesterday's trip", async () => {
  const { rider, page } = await openHome(world);
  await goToConfirm(page);
  const regainSignal = await loseAnswerTo(page, '**/trips', () => tap(page, BOOK));
  const [yesterdays] = await upcomingOf(rider);
  await page.goto('about:blank');
  await world.advance(24 * 3600);
  await regainSignal();
  await page.goto(world.webUrl);
  await see(page, 'It went through');
  await goToConfirm(page);
  await tap(page, BOOK);
  await see(page, 'Finding a driver');
  const [todays] = await upcomingOf(rider);
  assert.notEqual(todays.id, yesterdays.id);
});

test('Decline tapped twice spares the next offer, and Accept does not set off', async () => {
  const { rider, page } = await openOnline(world);
  const first = await world.book(rider);
  const other = await world.rider();
  const second = await world.book(other);
  await tapTwice(page, button(offerCard(page), 'Decline'), 300);
  await rider.post(`/trips/${first.id}/cancel`, {});
  await world.advance(5);
  await tapTwice(page, button(offerCard(page), 'Accept'), 750);
  await button(page, 'On my way').click({ trial: true });
  assert.equal((await other.get(`/trips/${second.id}`)).status, 'accepted');
  await other.post(`/trips/${second.id}/cancel`, {});
});

test('news that came while the app was closed waits on Home, with a mark in the menu', async () => {
  const [rider, operator] = await Promise.all([world.rider(), world.operator()]);
  const trip = await world.book(rider);
  await operator.post(`/trips/${trip.id}/cancel`, {});
  const thread = await rider.post('/threads', { subject: 'Gloves', body: 'Left on the seat' });
  await operator.post(`/threads/${thread.id}/messages`, { body: 'We have them.' });

  const page = await world.open(rider);
  const mark = button(page, 'Menu').getByTestId('dot');
  await mark.waitFor();
  await assertFits(page);
  await shot(page, 'news-home');
  await tap(page, 'Menu');
  await page.getByRole('navigation').getByText('2', { exact: true }).waitFor();
  await shot(page, 'news-menu');
  await tap(page, 'Book a ride');
  await tap(page, /^Support has replied/);
  await see(page, 'We have them.');
  await tap(page, 'Back');
  await see(page, 'Trip cancelled');
  await tap(page, 'Mark as read');
  await mark.waitFor({ state: 'hidden' });
  await eventually(async () =>
    (await rider.get('/notifications')).notifications.every(({ seen }) => seen),
  );
});

test('a newcomer reads the privacy notice, saves a name alone and downloads their data', async () => {
  const page = await world.open(null);
  await tap(page, 'Privacy notice');
  await see(page, 'We never store its number');
  await assertAccessible(page);
  await shot(page, 'privacy');
  await tap(page, 'Back');
  await tap(page, 'Continue');
  await see(page, 'Enter an e-mail address');
  await tap(page, 'Français');
  await page.getByRole('alert').getByText('adresse e-mail').waitFor();
  await shot(page, 'welcome-error');
  await tap(page, 'English');

  await signIn(page, world, 'newcomer@example.com');
  await openFromMenu(page, 'Profile');
  await fill(page, 'Full name', 'Camille Roux');
  await fill(page, 'Phone number', '12');
  await tap(page, 'Save');
  await see(page, refusalText('invalid_phone', 'en'));
  await tap(page, 'Français', 'tab');
  await see(page, refusalText('invalid_phone', 'fr'));
  await fill(page, 'Téléphone', '');
  await tap(page, 'Enregistrer');
  await page
    .getByRole('status')
    .getByText(/enregistr/)
    .waitFor();
  await shot(page, 'profile-name-alone');

  const download = page.waitForEvent('download');
  await tap(page, 'Télécharger mes données');
  assert.match(readFileSync(await (await download).path(), 'utf8'), /Camille Roux/);
});

test('the backup code signs the owner in after a stranger has asked for every code', async () => {
  const email = 'owner@example.com';
  for (let round = 0; round < 12; round += 1) {
    await world.api.try('POST', '/auth/code', { email });
  }
  const page = await world.open(null);
  await fill(page, 'E-mail address', email);
  await tap(page, 'Continue');
  await see(page, 'Enter your code');
  const { text } = (await world.api.get(`/stand-in/mail?email=${email}`)).mail.at(-1);
  const [code, backupCode] = text.match(/\d[\d-]{5,}/g);
  await fill(page, 'Sign-in code', code === '000000' ? '111111' : '000000');
  await tap(page, 'Use the backup code');
  await fill(page, 'Backup code', backupCode.slice(0, 12));
  await shot(page, 'backup-code');
  await fill(page, 'Backup code', backupCode);
  await see(page, 'How will you use the app?');
});
