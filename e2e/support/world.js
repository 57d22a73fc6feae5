import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';
import { startInstance } from '../../test/support/instance.js';
import { createPeople } from '../../test/support/people.js';
import { launchBrowser, openPhone } from './browser.js';

/** Names a running Metro, to try the source instead of the exported app that the server serves. */
const { WEB_URL, REGION_DIR } = process.env;

async function storageFor(person, apiUrl, language) {
  const entries = { apiUrl };
  if (person) {
    entries.sessionToken = person.token;
    entries.user = JSON.stringify(await person.patch('/me', { language }));
  }
  return {
    origin: WEB_URL ?? apiUrl,
    localStorage: Object.entries(entries).map(([name, value]) => ({ name, value })),
  };
}

/** Errors and rejections that nothing caught, in any tab, and those that an error boundary reported. */
function noteCrashes(context, crashes) {
  context.on('weberror', (crash) => crashes.push(crash.error().stack || crash.error().message));
  context.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/crashes'))
      crashes.push(request.postData());
  });
}

/**
 * A stand-in server and a browser for one test file, with the people of test/support/people.js.
 * After each test its pages close, its drivers go offline, and any of its `crashes` fails it.
 */
export function useWorld(env) {
  const [contexts, drivers, crashes] = [[], [], []];
  const world = { crashes };
  let server;
  let browser;

  before(async () => {
    [server, browser] = await Promise.all([
      startInstance({ REGION_DIR, ...env }, ['stand-in']),
      launchBrowser(),
    ]);
    const people = createPeople(server.send);
    const api = people.guest;
    Object.assign(world, people, {
      url: server.url,
      webUrl: WEB_URL ?? server.url,
      api,
      advance: (advanceSeconds) => api.post('/stand-in/clock', { advanceSeconds }),
      setClock: (set) => api.post('/stand-in/clock', { set }),
      faults: (switches) => api.post('/stand-in/faults', switches),
      async driver(options) {
        const driver = await people.driver(options);
        drivers.push(driver);
        return driver;
      },
    });
  });

  /** Opens the app, signed in as `person` unless that is null. For `options`, see `openPhone`. */
  world.open = async (person, { path = '/', ...options } = {}) => {
    const storage = await storageFor(person, world.url, options.language ?? 'en');
    const context = await openPhone(browser, storage, options);
    contexts.push(context);
    noteCrashes(context, crashes);
    // Metro would reload the page whenever a file is saved.
    if (WEB_URL) await context.routeWebSocket(/\/(hot|message)$/, () => {});
    const page = await context.newPage();
    page.on('console', (line) => {
      const ours = line.type() === 'error' && !/Failed to load|WebSocket/.test(line.text());
      if (ours) console.error(line.text().slice(0, 500));
    });
    await page.goto(world.webUrl + path);
    return page;
  };

  afterEach(async () => {
    for (const context of contexts.splice(0)) {
      // A request that a test is intercepting may still be on its way.
      for (const page of context.pages()) await page.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    await world.faults({});
    for (const driver of drivers.splice(0))
      await driver.try('POST', '/presence', { online: false });
    assert.deepEqual(crashes.splice(0), []);
  });

  after(() => Promise.all([browser?.close(), server?.stop()]));
  return world;
}
