import { and, eq, gt, ne } from 'drizzle-orm';
import { clearAlerts, raiseAlert } from '../alerts/alerts.js';
import { jobs } from '../jobs/tables.js';

/** With the waits between retries, that is about half a minute of failing. */
const FAILURES_TOLERATED = 5;

const othersFailing = ({ db }, { kind, subject }) =>
  db.$count(
    jobs,
    and(eq(jobs.kind, kind), ne(jobs.subject, subject), gt(jobs.failures, FAILURES_TOLERATED)),
  );

/**
 * Hears the outcome of each run of a job: `failures` in a row, which is 0 after a success. An outage
 * fails many jobs of one kind, so they share an alert.
 */
export async function watchFailures(service, job, { failures }) {
  const key = job.kind;
  if (failures > FAILURES_TOLERATED)
    await raiseAlert(service, 'job_failing', { key, data: { failures } });
  else if (job.failures > FAILURES_TOLERATED && !(await othersFailing(service, job)))
    await clearAlerts(service, 'job_failing', { key });
}
