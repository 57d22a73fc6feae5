import { CHAMONIX, MEGEVE } from '../../test/support/spots.js';
import { fill, see, tap } from './browser.js';

/** A Wednesday in the ski season, by day. */
export const MORNING = '2027-02-10T10:00:00+01:00';
export const GENEVA_TILE = /GVA$/;
export const BOOK = /^(Book|Réserver) · /;

export const euros = (cents) => `€${cents / 100}`;

/** A rider in Megève with a card and a saved "Chalet" in Chamonix, looking at Home. */
export async function openHome(world, { at = MORNING, profile, ...phone } = {}) {
  await world.setClock(at);
  const rider = await world.rider({ name: 'Alice Martin', ...profile });
  await rider.post('/places', { label: 'Chalet', ...CHAMONIX });
  const page = await world.open(rider, { position: MEGEVE, ...phone });
  await see(page, 'Chalet');
  // The town's name alone could be a resort's chip, which shows before the rider is located.
  await button(page, new RegExp(`^Pickup .*${(phone.position ?? MEGEVE).address}`, 'i')).waitFor();
  return { rider, page };
}

export const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

export const fareCard = (page, name) =>
  page.getByRole('radio', { name: new RegExp(`^${name},.*€`) });

export const seeFares = (page) => fareCard(page, 'Van').waitFor();

export async function chooseChalet(page) {
  await tap(page, 'Chalet');
  await seeFares(page);
}

export async function goToConfirm(page) {
  await chooseChalet(page);
  await tap(page, 'Continue');
  await see(page, '4242');
}

/** Types in one end of the search and taps the first suggestion that matches. */
export async function searchFor(page, field, typed, suggestion) {
  await fill(page, field, typed);
  await page.locator('[aria-busy=false]').getByRole('button', { name: suggestion }).first().click();
}

export async function setClockField(page, label, { day, time }) {
  if (day) await page.getByLabel(`${label}: day`).last().fill(day);
  if (time) await page.getByLabel(`${label}: time`).last().fill(time);
}

export async function typeCard(page, number) {
  await fill(page, 'Card number', number);
  await fill(page, 'Expiry', '1240');
  await fill(page, 'CVC', '123');
}

export const upcomingOf = async (rider) => (await rider.get('/trips?when=upcoming')).trips;

export const valueOf = (page, name) =>
  page.getByRole('textbox', { name, exact: true }).last().inputValue();
