import { setImmediate as yieldToRequests } from 'node:timers/promises';
import pTimeout from 'p-timeout';
import { after, HOUR, MINUTE, SECOND } from '#rules/time.js';
import { claimDue, finish } from './queue.js';

const SWEEP_EVERY = 250;
const CHORES_EVERY = 10 * MINUTE;
const MAX_RUNNING = 32;
/** A request waits this long for the work that it caused, so that its answer shows the outcome. */
const REQUEST_PATIENCE = 3 * SECOND;

const retryDelay = (failures) => Math.min(2 ** failures * SECOND, HOUR);

/** Runs the deadlines in the jobs table. Any number of instances may run one each. */
export function createJobRunner(service, { handlers, chores, onOutcome }) {
  const running = new Set();
  const timers = [];

  function track(promise) {
    const tracked = promise
      .catch((err) => service.log.error({ err }, 'background work failed'))
      .finally(() => running.delete(tracked));
    running.add(tracked);
    return tracked;
  }

  async function run(job) {
    const outcome = await handlers[job.kind].run(service, job.subject, job).then(
      (againAt) => ({ againAt, failures: 0, failingSince: null }),
      (err) => {
        service.log.warn({ err, job: job.kind, subject: job.subject }, 'job will be retried');
        const againAt = after(service.clock.now(), retryDelay(job.failures));
        return {
          againAt,
          failures: job.failures + 1,
          failingSince: job.failingSince ?? service.clock.now(),
        };
      },
    );
    await finish(service, job, outcome);
    await onOutcome(service, job, outcome);
  }

  /** Starts what is due without waiting for it, so that a slow gateway delays no other deadline. */
  async function sweep() {
    const limit = MAX_RUNNING - running.size;
    const claimed = limit > 0 ? await claimDue(service, limit) : [];
    for (const job of claimed) track(run(job));
    return claimed.length;
  }

  async function idle() {
    while (running.size > 0) await Promise.all(running);
  }

  async function runChores() {
    for (const chore of chores) await track(Promise.resolve(chore(service)));
  }

  return {
    runChores,

    async runNow(job) {
      const done = track(run(job));
      if (handlers[job.kind].background) return;
      await pTimeout(done, { milliseconds: REQUEST_PATIENCE, message: false });
    },

    /** Answers once everything that is due has been done. */
    async drain() {
      do {
        await idle();
        await yieldToRequests();
      } while ((await sweep()) > 0 || running.size > 0);
    },

    start() {
      timers.push(setInterval(() => track(sweep()), SWEEP_EVERY));
      timers.push(setInterval(runChores, CHORES_EVERY));
    },

    async stop() {
      timers.forEach(clearInterval);
      await idle();
    },
  };
}
