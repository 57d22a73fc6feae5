import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { CHAMONIX, COMBLOUX, MEGEVE } from '../test/support/spots.js';
import { BOOK, GENEVA_TILE, MORNING, seeFares } from './support/booking.js';
import { assertAccessible, assertFits, fill, see, shot, tap, textOn } from './support/browser.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const WIDTH = 360;

const textsIn = (language) =>
  JSON.parse(readFileSync(new URL(`../app/src/i18n/${language}.json`, import.meta.url)));

for (const language of ['en', 'fr']) {
  test(`every booking screen fits ${WIDTH} px with large text, and is accessible (${language})`, async () => {
    const t = textsIn(language);
    await world.setClock(MORNING);
    const rider = await world.signIn();
    await rider.post('/places', { label: 'Chalet', ...CHAMONIX });
    const driver = await world.driver({ at: COMBLOUX });
    const page = await world.open(rider, {
      language,
      largeText: true,
      width: WIDTH,
      height: 740,
      position: MEGEVE,
    });
    const faults = [];
    async function check(name) {
      await assertAccessible(page).catch((error) => faults.push(name, error.actual));
      await assertFits(page).catch((error) => faults.push(name, error.actual));
      await shot(page, `booking-${language}-${name}`);
    }

    await see(page, /Megève/);
    await see(page, 'Chalet');
    await check('home');
    await tap(page, t.search.dropPrompt);
    await fill(page, t.search.drop, 'morz');
    await see(page, /^Morzine/);
    await check('search');
    await tap(page, t.search.onMap);
    await see(page, t.pin.drop);
    await check('pin');
    await tap(page, t.controls.back);
    await tap(page, t.controls.close);

    await tap(page, GENEVA_TILE);
    await seeFares(page);
    await check('options');
    await fill(page, t.options.flight, 'LX1234');
    await tap(page, t.when.schedule, 'tab');
    await tap(page, new RegExp(t.when.byFlight), 'switch');
    await see(page, t.when.marginIsFree);
    await check('schedule');
    await textOn(page, t.options.note).scrollIntoViewIfNeeded();
    await check('party');
    await tap(page, t.controls.continue);
    await see(page, t.card.number);
    await check('confirm');
    await fill(page, t.profile.nameLabel, 'Marie-Charlotte de la Villardière');
    await fill(page, t.profile.phoneLabel, '+44 7400 123456');
    await fill(page, t.card.number, '4242424242424242');
    await fill(page, t.card.expiry, '1240');
    // About what is left of the screen above a keyboard.
    await page.setViewportSize({ width: WIDTH, height: 420 });
    await fill(page, t.card.cvc, '123');
    await page.getByRole('textbox', { name: t.card.cvc }).click();
    await check('keyboard');
    await page.setViewportSize({ width: WIDTH, height: 740 });
    await tap(page, BOOK);
    await see(page, t.booked.title);
    await check('booked');
    await tap(page, new RegExp(`^${t.change.title}`));
    await page.locator('input[type=time]').last().fill('15:00');
    await see(page, t.change.sameFare);
    await check('change');
    await tap(page, t.controls.save);
    await tap(page, t.controls.done);
    await see(page, t.search.lastPlaces);
    await page.getByText(t.change.saved).waitFor({ state: 'hidden' });
    await check('home-returning');

    await driver.ping();
    await tap(page, 'Chalet');
    await seeFares(page);
    await tap(page, t.controls.continue);
    await see(page, '4242');
    await check('confirm-returning');
    await tap(page, BOOK);
    await see(page, t.status.searching);
    await check('waiting');
    await world.advance(300);
    await see(page, t.waiting.noDriver.body);
    await check('no-driver');
    assert.deepEqual(faults, []);
  });
}
