import assert from 'node:assert/strict';
import { test } from 'node:test';
import { carAt, measurePath } from '#rules/path.js';
import { followLine, startTrack } from '#server/tracking/follow.js';
import { blurred, moved } from '../../support/drives.js';
import { driveAlong, fixesOf } from '../../support/mountainDrive.js';
import { seededRandom } from '../../support/random.js';

const FOOT = { lat: 45.06, lng: 6.04 };
const APART_M = 30;

const twentyHairpins = (legM, apartM) =>
  measurePath(
    Array.from({ length: 20 }, (_, leg) =>
      [leg % 2, 1 - (leg % 2)].map((side) => moved(FOOT, leg * apartM, side * legM)),
    ).flat(),
  );

/** Its legs lie only three times the noise apart. */
const climb = twentyHairpins(300, APART_M);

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

test('on legs twice the noise apart, the car is never put on a higher one, wherever the gap falls', () => {
  const lacets = twentyHairpins(120, 20);
  for (let seed = 0; seed < 300; seed++) {
    const random = seededRandom(seed);
    const drive = driveAlong(lacets, random);
    const { fixes } = fixesOf(lacets, drive, random, { withHeading: seed % 2 === 0 });
    let [track, aheadM] = [startTrack(0), 0];
    for (const { ms, ...fix } of fixes) {
      track = followLine(lacets, track, { ...fix, at: ms });
      aheadM = track.alongM - drive.alongAt(ms);
      assert.ok(aheadM < 80, `seed ${seed}: ${aheadM} m ahead at ${ms} ms`);
    }
    assert.ok(aheadM > -80, `seed ${seed}: the car never caught up`);
  }
});

test('a fix away from the line is not on it, nor is one on a hairpin out of reach', () => {
  assert.equal(followLine(climb, startTrack(0), { ...moved(FOOT, -80), at: 5000 }), null);
  assert.equal(followLine(climb, startTrack(0), { ...moved(FOOT, 4 * APART_M), at: 1000 }), null);
});

test('a car that turns up far along the line is found there', () => {
  const { alongM } = followLine(climb, startTrack(0), { ...carAt(climb, 5100), at: 0 });
  assert.ok(Math.abs(alongM - 5100) < 30, `${alongM}`);
});
