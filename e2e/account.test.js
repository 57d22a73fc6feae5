import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../test/support/eventually.js';
import { MEGEVE } from '../test/support/spots.js';
import {
  dialogClosed,
  dragMapNorth,
  fill,
  openFromMenu,
  see,
  signIn,
  tap,
  textOn,
} from './support/browser.js';
import { loseSignal } from './support/driving.js';
import { inHours, tripDrivenTo } from './support/trips.js';
import { useWorld } from './support/world.js';

const world = useWorld();

const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('a mistyped address and a wrong code are explained, and a pasted code signs in', async () => {
  const page = await world.open(null);
  await fill(page, 'E-mail address', 'camille@example');
  await tap(page, 'Continue');
  await see(page, 'Enter an e-mail address such as');
  await fill(page, 'E-mail address', ' Camille@Example.com ');
  await tap(page, 'Continue');
  await see(page, 'camille@example.com');

  const { code } = await world.api.get('/stand-in/code?email=camille@example.com');
  await fill(page, 'Sign-in code', code === '000000' ? '111111' : '000000');
  await see(page, 'That code is wrong or has expired');
  await fill(page, 'Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await see(page, 'How will you use the app?');
});

test('a new driver applies, and sees the approval without reloading', async () => {
  const page = await world.open(null);
  const { user } = await signIn(page, world, 'applicant@example.com', { role: 'Drive with us' });
  await tap(page, 'Send application');
  await see(page, 'Please fill this in.');
  await fill(page, 'Full name', 'New Driver');
  await fill(page, 'Phone number', '06.12.34.56.78');
  await fill(page, 'Licence number', '07421001234');
  for (const paper of ['Driving licence', 'Professional card', 'Insurance'])
    await fill(page, `${paper}: valid until`, '31/12/2040');
  await tap(page, 'Van', 'tab');
  await fill(page, 'Make', 'Mercedes');
  await fill(page, 'Model', 'V 250');
  await fill(page, 'Number plate', 'gh-456-jk');
  await tap(page, /Winter equipped/, 'switch');
  await tap(page, 'Send application');
  await see(page, 'Awaiting approval');

  const operator = await world.operator();
  const desk = await world.open(operator, { path: '/app/approvals' });
  await see(desk, 'GH-456-JK · Mercedes V 250 · 7 seats · Winter equipped');
  await tap(desk, 'Approve');
  await see(desk, 'No applications waiting');
  await textOn(page, 'Awaiting approval').waitFor({ state: 'hidden' });
  const { drivers } = await operator.get('/drivers?status=approved');
  assert.equal(drivers.find(({ id }) => id === user.id).phone, '+33612345678');
});

test('the profile saves a name, a phone and the language, and asks before losing typing', async () => {
  const rider = await world.rider();
  const page = await world.open(rider, { path: '/app/profile' });
  await fill(page, 'Full name', 'Renamed Rider');
  await fill(page, 'Phone number', '12');
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await see(page, 'Enter a phone number');
  await fill(page, 'Phone number', '+44 (0)7911 123456');
  await tap(page, 'Save');
  await see(page, 'Your details are saved.');
  await tap(page, 'Français', 'tab');
  await see(page, 'Supprimer mon compte');

  const { name, phone, language } = await rider.get('/me');
  assert.deepEqual([name, phone, language], ['Renamed Rider', '+447911123456', 'fr']);
});

test('signing out ends the session and leaves nothing of the account on the phone', async () => {
  const rider = await world.rider();
  await world.book(rider, { scheduledFor: await inHours(world, 30) });
  const page = await world.open(rider, { path: '/app/trips' });
  await see(page, 'Chamonix');
  await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes('Chamonix'));

  await tap(page, 'Close');
  await openFromMenu(page, 'Profile');
  await tap(page, 'Sign out');
  await tap(page, 'Sign out');
  await see(page, 'We e-mail you a code');
  // The cache is written at most once a second, so a late write would show by now.
  await page.waitForTimeout(1500);
  assert.doesNotMatch(await storedText(page), new RegExp(`Chamonix|${rider.id}|${rider.token}`));
  assert.equal((await rider.try('GET', '/me')).status, 401);
});

test('a sign-out with no signal reaches the server later, even after a restart', async () => {
  const rider = await world.rider();
  const page = await world.open(rider, { path: '/app/profile' });
  const regainSignal = await loseSignal(page);
  await page.reload();
  await see(page, 'No connection. Reconnecting');
  await tap(page, 'Sign out');
  await tap(page, 'Sign out');
  await see(page, 'We e-mail you a code');
  await page.goto(world.webUrl);
  await see(page, 'No connection. Reconnecting');
  assert.equal((await rider.try('GET', '/me')).status, 200);

  await regainSignal();
  await eventually(async () => !(await storedText(page)).includes(rider.token));
  assert.equal((await rider.try('GET', '/me')).status, 401);
});

test('a session that has ended elsewhere leads back to Welcome, and says why', async () => {
  const rider = await world.rider();
  const page = await world.open(rider, { path: '/app/profile' });
  await see(page, 'Delete my account');
  await rider.post('/auth/sign-out');
  await see(page, 'Your session has ended');
  await see(page, 'We e-mail you a code');
});

test('acceptance 12: deleting the account leads to Welcome, and signing in again starts empty', async () => {
  const rider = await world.rider();
  await rider.post('/places', { label: 'Chalet', ...MEGEVE });
  await tripDrivenTo(world, rider, 'completed');
  const upcoming = await world.book(rider, { scheduledFor: await inHours(world, 30) });
  const page = await world.open(rider);
  await openFromMenu(page, 'Profile');
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await see(page, /Your trip to Chamonix .* is still active/);

  await rider.post(`/trips/${upcoming.id}/cancel`, { acceptedFee: 0 });
  await tap(page, 'Delete for good');
  await see(page, 'We e-mail you a code');

  const { user } = await signIn(page, world, rider.email);
  assert.notEqual(user.id, rider.id);
  await openFromMenu(page, 'Trips');
  await see(page, 'No trips yet');
  await tap(page, 'Close');
  await openFromMenu(page, 'Saved places');
  await see(page, 'No saved places yet');
});

test('a saved place is added, renamed and deleted', async () => {
  const rider = await world.rider();
  const page = await world.open(rider, { path: '/app/places' });
  await tap(page, 'Add a place');
  await fill(page, 'Address, hotel or resort', 'morzine');
  await page
    .getByRole('button', { name: /^Morzine/ })
    .first()
    .click();
  await tap(page, 'Chalet');
  await tap(page, 'Save');
  await tap(page, 'Rename Chalet');
  await fill(page, 'Name', '<b>Le Refuge</b>');
  await tap(page, 'Save');
  await tap(page, 'Delete <b>Le Refuge</b>');
  assert.match((await rider.get('/places')).places[0].address, /Morzine/);
  await tap(page, 'Delete');
  await see(page, 'No saved places yet');
});

test('a house number that we cannot place is saved where its pin is put', async () => {
  const rider = await world.rider();
  const page = await world.open(rider, { path: '/app/places' });
  // The starter region has no house numbers.
  const house = { ...MEGEVE, address: '999 Route du Jaillet, Megève', confirmPin: true };
  await page.route(/addresses\?/, (route) => route.fulfill({ json: { results: [house] } }));
  await tap(page, 'Add a place');
  await fill(page, 'Address, hotel or resort', '999 route du jaillet');
  await tap(page, /^999 Route du Jaillet/);
  await see(page, 'We are not sure where this place is');
  await dragMapNorth(page);
  await tap(page, 'Confirm');
  await tap(page, 'Chalet');
  await tap(page, 'Save');
  await dialogClosed(page);

  const [{ address, lat }] = (await rider.get('/places')).places;
  assert.equal(address, house.address);
  assert.ok(lat > MEGEVE.lat, String(lat));
});
