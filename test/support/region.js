import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { openRegion } from '#region/index.js';

const fromRoot = (relative) => fileURLToPath(new URL(`../../${relative}`, import.meta.url));

export const CACHE_DIR = fromRoot('.cache/region');
export const STREETS_DIR = fromRoot('../shared/region');

/** For node:test's `skip` option: the reason when the street-level region is absent, else false. */
export const skipWithoutStreets = !existsSync(STREETS_DIR) && 'needs the street-level region';

const opened = new Map();

function openOnce(sourceDir, parts) {
  const key = `${sourceDir} ${parts}`;
  if (!opened.has(key)) opened.set(key, openRegion({ sourceDir, cacheDir: CACHE_DIR, parts }));
  return opened.get(key);
}

/** Each takes the parts that the test needs, such as `['places']`; all of them by default. */
export const openStarter = (parts) => openOnce(null, parts);
export const openStreets = (parts) => openOnce(STREETS_DIR, parts);
export const openBestRegion = (parts) => (skipWithoutStreets ? openStarter : openStreets)(parts);
