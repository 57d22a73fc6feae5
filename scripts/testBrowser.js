// Drives the exported web app in Chromium, on the street-level region where there is one.
import { availableParallelism } from 'node:os';
import { buildWebIfNeeded } from './buildWeb.js';
import { installIfNeeded, ROOT } from './install.js';
import { runNodeTests, testsIn } from './nodeTests.js';

installIfNeeded(ROOT);
buildWebIfNeeded();

// Built here, so that no test has to wait for it.
const { loadRegion } = await import('#server/commands/listen.js');
const { readSettings } = await import('#server/base/settings.js');
const { kind } = await loadRegion(readSettings('stand-in'));
console.log(
  `The browser tests run on the ${kind === 'streets' ? 'street-level' : 'starter'} region.`,
);

// A browser that draws its map in software, with its server, keeps about two cores busy.
runNodeTests(testsIn('e2e'), Math.ceil(availableParallelism() / 2));
