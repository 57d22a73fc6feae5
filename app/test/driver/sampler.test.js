import { createSampler } from '../../src/lib/duty/sampler';

const reading = (second, speed = 0) => ({ lat: 45.9, lng: 6.6, speed, time: second * 1000 });
const secondsOf = (readings) => readings.map(({ time }) => time / 1000);

test('a reading every second, as an iPhone gives, becomes one every 5 s', () => {
  const sampler = createSampler(60_000);
  const readings = Array.from({ length: 16 }, (_, second) => reading(second, 20));
  expect(secondsOf(readings.flatMap((one) => sampler.take([one])))).toEqual([0, 5, 10, 15]);
});

test('readings that come a little early, or in a batch, all count', () => {
  const times = [0, 4.8, 9.7, 15.1];
  expect(secondsOf(createSampler(0).take(times.map((at) => reading(at))))).toEqual(times);
});

test('a clock that is set back does not silence the car', () => {
  expect(secondsOf(createSampler(0).take([reading(3600), reading(5)]))).toEqual([3600, 5]);
});

test('a parked car is repeated for a while, and one that enters a tunnel is not', () => {
  const sampler = createSampler(60_000);
  sampler.take([reading(0)]);
  const repeated = [2, 5, 60, 65].flatMap((second) => sampler.repeat(second * 1000));
  expect(secondsOf(repeated)).toEqual([5, 60]);

  sampler.take([reading(70, 22)]);
  expect(sampler.repeat(75_000)).toEqual([]);
});
