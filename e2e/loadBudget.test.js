import assert from 'node:assert/strict';
import { test } from 'node:test';
import { see } from './support/browser.js';
import { useWorld } from './support/world.js';

/** What a link of 400 kbit/s brings in under 9 s. */
const BUDGET_BYTES = 430_000;

const world = useWorld();

const scriptsLoadedBy = (page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => /\.m?js$/.test(new URL(name).pathname))
      .map(({ name, encodedBodySize }) => ({ name, bytes: encodedBodySize })),
  );

test(
  'the sign-in screen loads under 430 kB of compressed JavaScript, without the map',
  { skip: process.env.WEB_URL && 'Metro serves an unsplit development build' },
  async (t) => {
    const page = await world.open(null);
    await see(page, 'We e-mail you a code');
    const scripts = await scriptsLoadedBy(page);
    const total = scripts.reduce((sum, { bytes }) => sum + bytes, 0);
    t.diagnostic(`${Math.round(total / 1000)} kB in ${scripts.length} files`);

    assert.ok(total > 0 && total < BUDGET_BYTES, JSON.stringify(scripts));
    for (const { name } of scripts) {
      assert.ok(!(await (await fetch(name)).text()).includes('maplibregl-canvas'), name);
    }
  },
);
