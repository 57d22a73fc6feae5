import assert from 'node:assert/strict';
import { test } from 'node:test';
import { carAt, measurePath } from '#rules/path.js';
import { followLine, startTrack } from '#server/tracking/follow.js';
import { blurred, moved } from '../../support/drives.js';
import { seededRandom } from '../../support/random.js';

const FOOT = { lat: 45.06, lng: 6.04 };
const [LEG_M, APART_M] = [300, 30];

/** Twenty hairpins, whose legs lie only three times the noise apart. */
const climb = measurePath(
  Array.from({ length: 20 }, (_, leg) =>
    [leg % 2, 1 - (leg % 2)].map((side) => moved(FOOT, leg * APART_M, side * LEG_M)),
  ).flat(),
);

/** How far ahead of the truth each fix is placed, on a climb with 10 m of noise and a 90 s gap. */
function errorsOf(seed, { withHeading }) {
  const random = seededRandom(seed);
  const gapAt = random.between(60, 300);
  const errors = [];
  let [track, alongM, speed] = [startTrack(0), 0, 10];
  for (let seconds = 5; alongM < climb.lengthM - 100; seconds += 5) {
    speed = Math.min(16, Math.max(5, speed + 1.5 * random.gaussian()));
    alongM += 5 * speed;
    if (seconds > gapAt && seconds < gapAt + 90) continue;
    const { heading, ...point } = blurred(carAt(climb, alongM), random, 10);
    const seen = withHeading ? (heading + 10 * random.gaussian() + 360) % 360 : null;
    const next = followLine(climb, track, { ...point, heading: seen, at: seconds * 1000 });
    if (next) assert.ok(next.alongM >= track.alongM, 'the car went backwards');
    track = next ?? track;
    errors.push(track.alongM - alongM);
  }
  return errors;
}

const overSeeds = (options) =>
  Array.from({ length: 40 }, (_, seed) => errorsOf(seed, options)).flat();

test('a noisy fix never lifts the car to the hairpin above, and doubt holds it back one fix at most', () => {
  const errors = overSeeds({ withHeading: true });
  assert.ok(Math.max(...errors) < 80);
  const heldBack = errors.flatMap((error, i) => (error < -80 ? [i] : []));
  assert.ok(heldBack.length / errors.length < 0.002, `${heldBack} of ${errors.length}`);
  assert.ok(
    heldBack.every((i) => errors[i + 1] >= -80),
    `${heldBack}`,
  );
});

test('with no heading to go by, the car is seldom on a wrong hairpin, and finds its way back', () => {
  const errors = overSeeds({ withHeading: false });
  const wrong = errors.filter((error) => Math.abs(error) > 80);
  assert.ok(wrong.length / errors.length < 0.02, `${wrong.length} of ${errors.length}`);
});

test('a fix away from the line is not on it, nor is one on a hairpin out of reach', () => {
  assert.equal(followLine(climb, startTrack(0), { ...moved(FOOT, -80), at: 5000 }), null);
  assert.equal(followLine(climb, startTrack(0), { ...moved(FOOT, 4 * APART_M), at: 1000 }), null);
});

test('a car that turns up far along the line is found there', () => {
  const { alongM } = followLine(climb, startTrack(0), { ...carAt(climb, 5100), at: 0 });
  assert.ok(Math.abs(alongM - 5100) < 30, `${alongM}`);
});
