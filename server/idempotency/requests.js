import { createHash, createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { Refusal } from '../base/refusal.js';
import { seal, unseal } from './seal.js';
import { requests } from './tables.js';

/** @typedef {{ userId: string, key: string }} Call A user's call, known by its Idempotency-Key. */

const POLL_MS = 50;
/** A repeat waits this long for the first run, and then takes its instance for dead. */
const leaseEnd = sql`now() + interval '12 seconds'`;
const isRunning = sql`coalesce(${requests.runningUntil} > now(), false)`;

const hashOf = (key) => createHash('sha256').update(key).digest('hex');
const isCall = ({ userId, key }) =>
  and(eq(requests.userId, userId), eq(requests.keyHash, hashOf(key)));

/** What is known of a call: `running`, and once it has succeeded, the text of its `answer`. */
export async function findRequest({ db }, call) {
  const [row] = await db
    .select({ ...getTableColumns(requests), running: isRunning })
    .from(requests)
    .where(isCall(call));
  return { ...row, answer: row?.sealedAnswer ? unseal(row.sealedAnswer, call.key) : undefined };
}

/**
 * Answers `{ recordId }` to the caller who is to do the work, and `{ answer }` to a repeat.
 * `content` is what the call asks for.
 */
export async function beginRequest(service, call, content) {
  const fingerprint = createHmac('sha256', call.key).update(JSON.stringify(content)).digest('hex');
  const lease = { fingerprint, runningUntil: leaseEnd };
  for (;;) {
    const [begun] = await service.db
      .insert(requests)
      .values({ userId: call.userId, keyHash: hashOf(call.key), ...lease })
      .onConflictDoUpdate({
        target: [requests.userId, requests.keyHash],
        set: lease,
        setWhere: sql`${requests.sealedAnswer} is null and not ${isRunning}
          and coalesce(${requests.fingerprint} = ${fingerprint}, true)`,
      })
      .returning({ recordId: requests.recordId });
    if (begun) return begun;

    const first = await findRequest(service, call);
    if (first.fingerprint && first.fingerprint !== fingerprint)
      throw new Refusal('idempotency_key_reused');
    if (first.answer !== undefined) return { answer: first.answer };
    await sleep(POLL_MS);
  }
}

/** Only a success is kept. After a refusal or a failure, the same key runs the call again. */
export const endRequest = ({ db }, call, { status, answer }) =>
  db
    .update(requests)
    .set({
      runningUntil: null,
      ...(status < 400 && { sealedAnswer: seal(answer, call.key) }),
      ...(status >= 400 && status < 500 && { fingerprint: null }),
    })
    .where(and(isCall(call), sql`${requests.sealedAnswer} is null`));

export const forgetOldRequests = ({ db }) =>
  db.delete(requests).where(sql`${requests.createdAt} < now() - interval '30 days'`);
