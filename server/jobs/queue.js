import { and, eq, lte, min, ne, sql } from 'drizzle-orm';
import { after, SECOND } from '#rules/time.js';
import { jobs } from './tables.js';

/** A claimed job comes due again after this, in case its instance dies. */
const LEASE = 15 * SECOND;

const newStamp = sql`gen_random_uuid()`;
const isJob = ({ kind, subject }) => and(eq(jobs.kind, kind), eq(jobs.subject, subject));
const noLaterThan = (at) => sql`least(${jobs.runAt}, ${at.toISOString()}::timestamptz)`;

/**
 * Has the `kind` job look at `subject` no later than `at`. Handlers read the current state and say
 * when they want to run again, so an early or repeated run is harmless.
 *
 * Work that is due at once starts as soon as the transaction commits. It is written already claimed:
 * if a sweep took it first, the request would be answered before the work that it caused.
 */
export async function schedule(tx, kind, subject, at = tx.clock.now()) {
  const now = tx.clock.now();
  const claimed = tx.jobs && at <= now;
  const runAt = claimed ? after(now, LEASE) : at;
  const [job] = await tx.db
    .insert(jobs)
    .values({ kind, subject, runAt })
    .onConflictDoUpdate({
      target: [jobs.kind, jobs.subject],
      set: { runAt: claimed ? runAt : noLaterThan(runAt), stamp: newStamp },
    })
    .returning();
  if (claimed) tx.afterCommit(() => tx.jobs.runNow(job));
}

/**
 * Takes due jobs, leaving those that another instance is taking. Searches go first, so that a
 * backlog behind a slow gateway or push sender does not hold them up.
 */
export function claimDue({ db, clock }, limit) {
  const now = clock.now();
  const due = db
    .select({ kind: jobs.kind, subject: jobs.subject })
    .from(jobs)
    .where(lte(jobs.runAt, now))
    .orderBy(ne(jobs.kind, 'dispatch'), jobs.runAt)
    .limit(limit)
    .for('update', { skipLocked: true });
  return db
    .update(jobs)
    .set({ runAt: after(now, LEASE), stamp: newStamp })
    .where(sql`(${jobs.kind}, ${jobs.subject}) in ${due}`)
    .returning();
}

/** Ends a run. If the job was scheduled anew meanwhile, the sooner of the two wishes stands. */
export async function finish({ db }, job, { againAt, ...failing }) {
  const untouched = eq(jobs.stamp, job.stamp);
  if (!againAt) return void (await db.delete(jobs).where(and(isJob(job), untouched)));
  const runAt = sql`case when ${untouched} then ${againAt.toISOString()}::timestamptz else ${noLaterThan(againAt)} end`;
  await db
    .insert(jobs)
    .values({ kind: job.kind, subject: job.subject, runAt: againAt, ...failing })
    .onConflictDoUpdate({
      target: [jobs.kind, jobs.subject],
      set: { runAt, ...failing, stamp: newStamp },
    });
}

export async function nextDeadline({ db }) {
  const [{ at }] = await db.select({ at: min(jobs.runAt) }).from(jobs);
  return at;
}
