import { MAX_EARLIER_FIXES } from '#rules/limits.js';
import { seededRandom } from '../../../test/support/random';
import { openOutbox } from '../../src/lib/duty/outbox';

const fix = (n) => ({ kind: 'fix', n });
const tap = (n) => ({ kind: 'tap', n });
const numbersOf = (entries) => entries.map(({ n }) => n);

/** AsyncStorage over a map. `pause` runs before and after each access, where a kill may strike. */
function storageOn(disk, pause = async () => {}) {
  const slow =
    (access) =>
    async (...given) => {
      await pause();
      const result = access(...given);
      await pause();
      return result;
    };
  return {
    getAllKeys: slow(() => [...disk.keys()].reverse()),
    multiGet: slow((keys) => keys.map((key) => [key, disk.get(key)]).reverse()),
    setItem: slow((key, value) => disk.set(key, value)),
    multiRemove: slow((keys) => keys.forEach((key) => disk.delete(key))),
  };
}

async function open(disk, { accountId = 'luc', storage = storageOn(disk), ...options } = {}) {
  const sent = [];
  const deliver = async (entries) => void sent.push(numbersOf(entries));
  const outbox = await openOutbox({ accountId, storage, deliver, onChange() {}, ...options });
  return { ...outbox, sent };
}

afterEach(() => jest.restoreAllMocks());

test('fixes travel together, but never past a tap or beyond what the server takes', async () => {
  const outbox = await open(new Map());
  [fix(0), fix(1), tap(2), tap(3)].forEach(outbox.add);
  for (let n = 0; n < MAX_EARLIER_FIXES + 5; n++) outbox.add(fix(4 + n));
  await outbox.flush();
  expect(outbox.sent.map((batch) => batch.length)).toEqual([2, 1, 1, MAX_EARLIER_FIXES, 5]);
});

test('a queue belongs to one account', async () => {
  const disk = new Map();
  const first = await open(disk);
  await first.add(tap(1));
  await first.close(() => true);

  const other = await open(disk, { accountId: 'anne' });
  await other.flush();
  const back = await open(disk);
  await back.flush();
  expect([first.sent, other.sent, back.sent]).toEqual([[], [], [[1]]]);
});

test('a closed queue takes and sends nothing more, and can leave nothing behind', async () => {
  const disk = new Map();
  const outbox = await open(disk);
  await outbox.add(fix(1));
  await outbox.close(() => false);
  await outbox.add(fix(2));
  await outbox.flush();
  expect([outbox.sent, disk.size]).toEqual([[], 0]);
});

test('a full disk does not stop a tap from being sent', async () => {
  const disk = new Map();
  const storage = { ...storageOn(disk), setItem: () => Promise.reject(new Error('full')) };
  const outbox = await open(disk, { storage });
  await outbox.add(tap(1));
  await outbox.flush();
  expect(outbox.sent).toEqual([[1]]);
});

/** Taps, fixes and flushes from callers that never wait for each other, on a phone in a gorge. */
async function play(seed, { mishaps }) {
  const random = seededRandom(seed);
  const disk = new Map();
  const [saved, received] = [[], []];
  let [next, clock, overlaps, stormy] = [0, 1e12, 0, true];
  jest.spyOn(Date, 'now').mockImplementation(() => clock);

  const dawdle = async (most) => {
    for (let turns = random.between(0, most); turns > 1; turns--) await null;
  };

  async function launch() {
    const app = { alive: true, requests: 0 };
    // A killed app never takes another step.
    const pause = async () => {
      await dawdle(6);
      if (!app.alive) await new Promise(() => {});
    };
    async function deliver(entries) {
      if (app.requests++ > 0) overlaps++;
      await pause();
      const arrives = !stormy || random.chance(0.6);
      if (arrives) received.push(...numbersOf(entries));
      await pause();
      app.requests--;
      if (!arrives || (stormy && mishaps && random.chance(0.3))) throw new Error('no answer');
    }
    return Object.assign(app, await open(disk, { storage: storageOn(disk, pause), deliver }));
  }

  let app = await launch();
  for (let step = 0; step < 80; step++) {
    const entry = random.pick([fix, fix, tap])(next++);
    app.add(entry).then(() => saved.push(entry.n));
    if (random.chance(0.5)) app.flush();
    if (random.chance(0.2)) clock += random.pick([-3_600_000, 5000]);
    await dawdle(40);
    if (mishaps && random.chance(0.1)) {
      app.alive = false;
      app = await launch();
    }
  }
  stormy = false;
  await app.add(tap(next));
  // The first may join a round that has already failed.
  await app.flush();
  await app.flush();
  return { saved: [...saved, next], received, overlaps, left: disk.size };
}

const SEEDS = Array.from({ length: 150 }, (_, seed) => seed + 1);

test('whatever the signal does, each entry arrives once, in order, one request at a time', async () => {
  for (const seed of SEEDS) {
    const { saved, ...outcome } = await play(seed, { mishaps: false });
    expect(saved).toHaveLength(81);
    expect({ seed, ...outcome }).toEqual({ seed, received: saved, overlaps: 0, left: 0 });
  }
});

test('kills, lost answers and a clock set back can repeat an entry, but never lose or reorder one', async () => {
  let repeats = 0;
  for (const seed of SEEDS) {
    const { saved, received, overlaps, left } = await play(seed, { mishaps: true });
    const heard = [...new Set(received)];
    repeats += received.length - heard.length;
    const lost = saved.filter((n) => !heard.includes(n));
    expect({ seed, lost, overlaps, left }).toEqual({ seed, lost: [], overlaps: 0, left: 0 });
    expect(heard).toEqual([...heard].sort((a, b) => a - b));
  }
  expect(repeats).toBeGreaterThan(0);
});
