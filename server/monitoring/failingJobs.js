import { clearAlerts, raiseAlert } from '../alerts/alerts.js';

/** With the waits between retries, that is about half a minute of failing. */
const FAILURES_TOLERATED = 5;

/** Hears the outcome of each run of a job: `failures` in a row, which is 0 after a success. */
export async function watchFailures(service, job, { failures }) {
  const key = `${job.kind} ${job.subject}`;
  if (failures > FAILURES_TOLERATED)
    await raiseAlert(service, 'job_failing', { key, data: { job: job.kind, failures } });
  else if (job.failures > FAILURES_TOLERATED) await clearAlerts(service, 'job_failing', { key });
}
