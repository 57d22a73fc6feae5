import assert from 'node:assert/strict';
import { test } from 'node:test';
import { METRES_PER_DEGREE, metresBetween } from '#rules/geo.js';
import { planGlide, poseAt, stretchOf } from '#rules/glide.js';
import { measurePath, pointAt } from '#rules/path.js';
import { seededRandom } from '../support/random.js';

const at = (east, north) => ({ lat: north / METRES_PER_DEGREE, lng: east / METRES_PER_DEGREE });
/** 200 m east, a hairpin, 200 m back on the ramp 20 m above, then a long straight north. */
const HAIRPIN = measurePath([at(0, 0), at(200, 0), at(200, 20), at(0, 20), at(0, 9000)]);

const fix = (alongM, second, path = HAIRPIN) => ({
  ...pointAt(path, alongM),
  alongM,
  updatedAt: new Date(second * 1000).toISOString(),
});
const follow = (...fixes) =>
  fixes.reduce((glide, position) => planGlide(glide, 1, position, HAIRPIN), null);
const near = (actual, expected) => assert.ok(Math.abs(actual - expected) < 0.5, `${actual}`);

test('the first position is drawn where it is, facing along the road', () => {
  const { alongM, heading } = poseAt(follow(fix(100, 0)), 0);
  assert.equal(alongM, 100);
  near(heading, 90);
});

test('the car goes round a hairpin, turning with it, and never cuts across', () => {
  const glide = follow(fix(170, 0), fix(250, 20));
  const [entering, apex, leaving] = [0, 0.5, 1].map((share) => poseAt(glide, share));
  assert.ok(metresBetween(apex, at(200, 10)) < 0.5);
  near(entering.heading, 90);
  near(apex.heading % 360, 0);
  near(leaving.heading, 270);
});

test('a moving car is drawn ahead of its fix by its braking distance, and a parked one is not', () => {
  near(follow(fix(500, 0), fix(550, 5)).toM, 575);
  near(follow(fix(500, 0), fix(530, 1)).toM, 560);
  near(follow(fix(500, 0), { ...fix(700, 5), speed: 4 }).toM, 704);
  near(follow(fix(500, 0), fix(500, 5)).toM, 500);
  assert.equal(follow(fix(9300, 0), fix(9390, 5)).toM, HAIRPIN.lengthM);
});

test('noise does not make the car reverse, but a real correction does', () => {
  assert.equal(follow(fix(500, 0), fix(480, 5)).toM, 500);
  assert.equal(follow(fix(500, 0), fix(300, 5)).toM, 300);
});

test('after a silence the car catches up along the road, unless it is far away', () => {
  const caught = follow(fix(0, 0), fix(1000, 90));
  assert.deepEqual([caught.fromM, caught.toM, caught.duration], [0, 1000, 2000]);
  assert.equal(follow(fix(0, 0), fix(8000, 600)).fromM, 8000);
});

test('a new route starts the car at its place on that route', () => {
  const detour = measurePath([at(100, 0), at(100, -500)]);
  const glide = planGlide(follow(fix(100, 0)), 1, fix(10, 5, detour), detour);
  assert.deepEqual([glide.fromM, glide.toM], [10, 10]);
});

test('away from the line the car slides to its true place, turning the short way', () => {
  const parked = follow({ ...at(100, -80), alongM: null, heading: 350 });
  const glide = planGlide(parked, 1, { ...at(140, -80), alongM: null, heading: 30 }, HAIRPIN);
  const halfway = poseAt(glide, 0.5);
  assert.ok(metresBetween(halfway, at(120, -80)) < 0.5);
  near(halfway.heading, 10);
});

test('the line that is left starts at the car and keeps the bends ahead', () => {
  const left = stretchOf(HAIRPIN, 210);
  assert.ok(metresBetween(left[0], at(200, 10)) < 0.5);
  near(measurePath(left).lengthM, HAIRPIN.lengthM - 210);
});

test('whenever a fix interrupts a glide, the next starts from where the car is drawn', () => {
  const random = seededRandom(5);
  let [glide, alongM, second] = [follow(fix(0, 0)), 0, 0];
  for (let step = 0; step < 200; step++) {
    alongM = Math.max(0, alongM + random.between(-30, 90));
    second += random.between(0, 20);
    const share = random.next();
    const next = planGlide(glide, share, fix(alongM, second), HAIRPIN);
    assert.ok(metresBetween(poseAt(glide, share), poseAt(next, 0)) < 0.01);
    glide = next;
  }
});
