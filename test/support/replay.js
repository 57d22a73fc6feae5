import { bisector } from 'd3-array';
import Flatbush from 'flatbush';
import { METRES_PER_DEGREE, metresBetween } from '#rules/geo.js';
import { planGlide, poseAt } from '#rules/glide.js';
import { FIX_INTERVAL } from '#rules/limits.js';
import { followFixes } from './followFixes.js';
import { driveAlong, fixesOf, GAP_MS } from './mountainDrive.js';
import { seededRandom } from './random.js';

const FRAME_MS = 33;
/** The drawing is looked at this often, and frame by frame wherever it may have hopped. */
const LOOK_MS = 15 * FRAME_MS;
/** Between two frames, a hop skips this much more road than the car moves on the map. */
const HOP_M = 40;
/** A car drawn this far beyond the true one is on a hairpin that it has not reached, hop or no hop. */
const AHEAD_M = 100;

/** Gives a point's nearest place on a path. Where a street is driven twice, the pass nearer `nearM`. */
function locator({ points, metres }) {
  const eastScale = METRES_PER_DEGREE * Math.cos((points[0].lat * Math.PI) / 180);
  const flat = ({ lat, lng }) => [lng * eastScale, lat * METRES_PER_DEGREE];
  const ends = points.map(flat);
  const index = new Flatbush(ends.length - 1);
  ends.slice(1).forEach(([x, y], i) => {
    const [x0, y0] = ends[i];
    index.add(Math.min(x0, x), Math.min(y0, y), Math.max(x0, x), Math.max(y0, y));
  });
  index.finish();
  return (point, nearM) => {
    const [x, y] = flat(point);
    const places = index.neighbors(x, y, 6).map((i) => {
      const [dx, dy] = [ends[i + 1][0] - ends[i][0], ends[i + 1][1] - ends[i][1]];
      const [px, py] = [x - ends[i][0], y - ends[i][1]];
      const share = Math.max(0, Math.min(1, (px * dx + py * dy) / (dx * dx + dy * dy || 1)));
      const alongM = metres[i] + share * (metres[i + 1] - metres[i]);
      return { offM: Math.hypot(px - share * dx, py - share * dy), alongM };
    });
    const cost = ({ offM, alongM }) => offM + Math.abs(alongM - nearM) * 1e-6;
    return places.reduce((best, place) => (cost(place) < cost(best) ? place : best));
  };
}

/** The app's way of drawing the car. Any other has the same two functions. */
export const GLIDE = {
  plan: (glide, share, { position, path }) => planGlide(glide, share, position, path),
  pose: poseAt,
};

/** Gives where a drawer has the car at any time from the first news on. */
function filmOf({ plan, pose }, news) {
  const scenes = [];
  const shareOf = ({ move, since }, ms) => Math.min(1, (ms - since) / move.duration);
  for (const item of news) {
    const last = scenes.at(-1);
    const move = plan(last?.move, last ? shareOf(last, item.heardAt) : 0, item);
    scenes.push({ move, since: item.heardAt });
  }
  const { right } = bisector(({ since }) => since);
  return (ms) => {
    const scene = scenes[right(scenes, ms) - 1];
    return pose(scene.move, shareOf(scene, ms));
  };
}

const isHop = (from, to) =>
  Math.abs(to.alongM - from.alongM) > metresBetween(from.drawn, to.drawn) + HOP_M;

function watch(drawnAt, { fromMs, drive, gapAt, locate }) {
  function frameAt(ms, nearM) {
    const drawn = drawnAt(ms);
    const { offM, alongM } = locate(drawn, nearM);
    return { ms, drawn, offM, alongM };
  }
  function hopsBetween(from, to) {
    let hops = 0;
    for (let frame = from; frame.ms + FRAME_MS / 2 < to.ms;) {
      const next = frameAt(frame.ms + FRAME_MS, frame.alongM);
      if (isHop(frame, next)) hops += 1;
      frame = next;
    }
    return hops;
  }

  const seen = { off: [], lag: [], hops: 0, isEverAhead: false };
  for (let frame = frameAt(fromMs, drive.alongAt(fromMs)); frame.ms + LOOK_MS < drive.durationMs;) {
    const next = frameAt(frame.ms + LOOK_MS, frame.alongM);
    if (isHop(frame, next)) seen.hops += hopsBetween(frame, next);
    const aheadM = next.alongM - drive.alongAt(next.ms);
    seen.isEverAhead ||= aheadM > AHEAD_M;
    seen.off.push(next.offM);
    // In the silence nobody can know where the car is, so that time is left out of the lag alone.
    const isSilent = next.ms >= gapAt && next.ms <= gapAt + GAP_MS + 2 * FIX_INTERVAL;
    if (!isSilent) seen.lag.push(Math.abs(aheadM));
    frame = next;
  }
  return seen;
}

/**
 * Gives the replay of a seeded drive along a path, with a heading for even seeds only. Its
 * `drawnBy(drawer)` answers the metres `off` the road and of `lag` behind the true car at each look,
 * the number of `hops`, and whether the car `isEverAhead`. With `joinsMidway`, the trip begins
 * while the car is already on its way.
 */
export function replayer(roads, path) {
  const locate = locator(path);
  return (seed, { joinsMidway } = {}) => {
    const random = seededRandom(seed);
    const drive = driveAlong(path, random);
    const { fixes, gapAt } = fixesOf(path, drive, random, { withHeading: seed % 2 === 0 });
    const joinsAt = joinsMidway ? Math.floor(random.between(1, 0.8 * fixes.length)) : 0;
    const posted = joinsMidway ? fixes.slice(joinsAt - 1) : [fixes[0], ...fixes];
    const news = followFixes(roads, path, posted).map((item) => ({
      ...item,
      heardAt: item.ms + random.between(100, 800),
    }));
    return {
      reroutes: new Set(news.map(({ position }) => position.routeId)).size - 1,
      drawnBy: (drawer) =>
        watch(filmOf(drawer, news), { fromMs: news[0].heardAt, drive, gapAt, locate }),
    };
  };
}
