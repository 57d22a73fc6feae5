import path from 'node:path';
import { kerbside } from './kerbside.js';
import { openPart } from './pack/openPart.js';
import { findSources } from './sources.js';
import { DETAIL_ZOOM, detailTile } from './tiles/detail.js';

export { RegionError } from './pack/regionError.js';

const PARTS = ['roads', 'places', 'tiles'];

/**
 * @typedef {object} Region
 * @property {'starter' | 'streets'} kind
 * @property {object} area Whether a point is served, and at which airport: area/area.js.
 * @property {object} places Search, and the address of a position: places/places.js.
 * @property {object} roads The router: roads/router.js.
 * @property {object} tiles The base map's style, glyphs and ready-cut tiles: tiles/part.js.
 * @property {(point: object) => object} kerbside Moves an end or a stop to where the car stops.
 * @property {(z: number, x: number, y: number) => Buffer | null} tile Any tile of the style, gzipped.
 */

/**
 * Opens the region in `sourceDir`, or the starter without one. Stale parts are built first, side
 * by side, and only then is `onProgress({ step, fraction })` called: `step` is the part that has
 * furthest to go, and `fraction` the share of the whole build that is done. An `aside` is what the
 * owner must be told, such as rows that were left out.
 *
 * `parts` limits the work to some of `roads`, `places` (which brings `area`) and `tiles`.
 */
export async function openRegion({ sourceDir, cacheDir, onProgress, parts = PARTS }) {
  const sources = await findSources(sourceDir);
  const folder = path.join(cacheDir, sources.kind);
  const region = {
    kind: sources.kind,
    kerbside: (point) => kerbside(region.roads, point),
    tile: (z, x, y) =>
      z === DETAIL_ZOOM ? detailTile(region.places, x, y) : region.tiles.get(z, x, y),
  };

  const done = new Map();
  const report = (name, fraction, aside) => {
    done.set(name, fraction);
    const [[step]] = [...done].sort((a, b) => a[1] - b[1]);
    onProgress?.({ step, aside, fraction: [...done.values()].reduce((a, b) => a + b) / done.size });
  };

  // Waiting for every part, even after a failure, leaves no build running behind the caller.
  const outcomes = await Promise.allSettled(
    parts.map(async (name) => {
      const loaded = await openPart({
        name,
        moduleUrl: new URL(`./${name}/part.js`, import.meta.url).href,
        sources,
        folder,
        onProgress: (fraction, aside) => report(name, fraction, aside),
      });
      Object.assign(region, name === 'places' ? loaded : { [name]: loaded });
    }),
  );
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
  return region;
}
