import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { chromium } from 'playwright-core';

const SHOTS = fileURLToPath(new URL('../shots/', import.meta.url));
/** The whole browser also draws its own window for each phone, which costs seconds. */
const BROWSERS = ['/usr/bin/chromium-headless-shell', '/usr/bin/chromium'];
const PATIENCE_MS = 30_000;

export const launchBrowser = () =>
  chromium.launch({
    executablePath: process.env.CHROMIUM ?? BROWSERS.find(existsSync),
    // The map needs WebGL, which a machine with no graphics card draws in software. Phones hint no fonts.
    args: ['--enable-unsafe-swiftshader', '--font-render-hinting=none'],
  });

/** A phone with its own storage. Without a `position`, location is denied. */
export async function openPhone(browser, storage, options) {
  const { language = 'en', width = 390, height = 780, timezone = 'Europe/Paris' } = options;
  const { position, largeText, motion, scale = 1 } = options;
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: scale,
    locale: language === 'fr' ? 'fr-FR' : 'en-GB',
    timezoneId: timezone,
    reducedMotion: motion ? 'no-preference' : 'reduce',
    storageState: { cookies: [], origins: [storage] },
    ...(position && {
      permissions: ['geolocation'],
      geolocation: { latitude: position.lat, longitude: position.lng },
    }),
  });
  context.setDefaultTimeout(PATIENCE_MS);
  context.setDefaultNavigationTimeout(4 * PATIENCE_MS);
  if (largeText) {
    await context.addInitScript(() =>
      addEventListener(
        'DOMContentLoaded',
        () => (document.documentElement.style.fontSize = '130%'),
      ),
    );
  }
  return context;
}

/** From the next load on. */
export const loseWebGl = (page) =>
  page.addInitScript(() => (globalThis.HTMLCanvasElement.prototype.getContext = () => null));

/** Screens further down the stack stay in the page, so only what is on show counts. */
export const textOn = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const see = (page, text) => textOn(page, text).waitFor();

/** Taps a control by its name: the whole name when given as a string. */
export const tap = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).last().click();

export const fill = (page, name, value) =>
  page.getByRole('textbox', { name, exact: true }).last().fill(value);

/** A dialog closes on the server's answer, whereas the socket may redraw the page before that. */
export const dialogClosed = (page) => page.getByRole('dialog').waitFor({ state: 'hidden' });

/** Keeps the requests to `url` waiting. Answers the way to let them go. */
export async function holdBack(page, url) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.fallback()));
  return release;
}

export async function openFromMenu(page, name) {
  await tap(page, 'Menu');
  await page.getByRole('navigation').getByRole('button', { name, exact: true }).click();
}

export const shot = (page, name) =>
  page.screenshot({ path: `${SHOTS}${name}.png`, animations: 'disabled' });

export async function assertAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  assert.deepEqual(serious, []);
}

/** Signs in through the English screens. A new account answers the role question with `role`. */
export async function signIn(page, world, email, { role = 'Book rides' } = {}) {
  await fill(page, 'E-mail address', email);
  await tap(page, 'Continue');
  await see(page, 'Enter your code');
  const { code } = await world.api.get(`/stand-in/code?email=${encodeURIComponent(email)}`);
  const answer = page.waitForResponse((response) => response.url().endsWith('/auth/verify'));
  await fill(page, 'Sign-in code', code);
  const session = await (await answer).json();
  if (session.isNew) {
    await tap(page, new RegExp(role), 'radio');
    await tap(page, 'Continue');
  }
  return session;
}

/** Every control on show is large enough for a thumb, and no text runs off the side. */
export async function assertFits(page) {
  const faults = await page.evaluate(() => {
    const shown = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (node) => node.checkVisibility() && !node.closest('[aria-hidden=true], [data-testid=map]'),
      );
    const scrollsSideways = (node) =>
      node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    const small = shown(
      'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    )
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map((node) => `too small: ${node.ariaLabel ?? node.textContent}`);
    const cut = shown('[dir=auto]')
      .filter(
        (node) => node.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(node),
      )
      .map((node) => `off the side: ${node.textContent}`);
    return [...small, ...cut];
  });
  assert.deepEqual(faults, []);
}

/** Drags the map on top 80 px down, which moves its centre north, and waits for the address there. */
export async function dragMapNorth(page) {
  const described = page.waitForResponse(/addresses\/reverse/);
  const canvas = page.getByTestId('map').last().locator('canvas');
  await canvas.hover();
  const { x, y, width, height } = await canvas.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + 80, { steps: 4 });
  await page.mouse.up();
  await described;
}
