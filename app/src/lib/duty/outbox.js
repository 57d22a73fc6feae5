import { MAX_EARLIER_FIXES } from '#rules/limits.js';

const KEY_DIGITS = 16;

/** What goes in one request: a run of fixes, or any other entry alone. */
function nextBatch(rows) {
  const run = rows.slice(0, MAX_EARLIER_FIXES);
  const firstOther = run.findIndex(({ entry }) => entry.kind !== 'fix');
  return firstOther === -1 ? run : run.slice(0, Math.max(1, firstOther));
}

/**
 * One account's queue of what the server must hear, in order. An entry is saved before it is sent,
 * and removed only once `deliver(entries)` resolves, so a kill can repeat a request but lose none.
 * Each has a key of its own: a backlog of hours is never rewritten, and no write undoes another.
 */
export async function openOutbox({ accountId, storage, deliver, onChange }) {
  const prefix = `outbox:${accountId}:`;
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
  const saved = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
  // Another browser tab may have sent an entry since the keys were listed.
  let rows = keys
    .filter((key) => saved.get(key))
    .map((key) => ({ key, entry: JSON.parse(saved.get(key)) }));
  let serial = Number(keys.at(-1)?.slice(prefix.length) ?? 0);
  let saving = Promise.resolve();
  let sending = null;
  let closed = false;

  const entries = () => rows.map(({ entry }) => entry);

  async function remove(batch) {
    await storage.multiRemove(batch.map(({ key }) => key));
    rows = rows.slice(batch.length);
  }

  async function sendAll() {
    try {
      await saving;
      while (rows.length > 0 && !closed) {
        const batch = nextBatch(rows);
        await deliver(batch.map(({ entry }) => entry));
        await remove(batch);
        if (!closed) onChange(entries());
      }
    } catch {
      // The entry stays first in line for the next flush.
    } finally {
      sending = null;
    }
  }

  /** Sends what it can, one request at a time however many callers there are. Never rejects. */
  const flush = () => (sending ??= sendAll());

  /** Resolves once the entry is saved. */
  function add(entry) {
    if (closed) return saving;
    // The clock keeps the keys of two browser tabs apart. The count keeps order if it is set back.
    serial = Math.max(serial + 1, Date.now());
    const key = prefix + String(serial).padStart(KEY_DIGITS, '0');
    saving = saving.then(async () => {
      // On a full disk the entry can still be sent from memory.
      await storage.setItem(key, JSON.stringify(entry)).catch(() => {});
      rows.push({ key, entry });
      onChange(entries());
    });
    return saving;
  }

  /** Stops for good. What is left waits for the account's return if `keep(entries)`, else goes. */
  async function close(keep) {
    closed = true;
    await Promise.all([saving, sending]);
    if (rows.length > 0 && !keep(entries())) await remove(rows);
  }

  onChange(entries());
  return { add, flush, close };
}
