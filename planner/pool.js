import { Piscina } from 'piscina';
import { MINUTE } from '#rules/time.js';

/** Runs `solve` off the event loop. Workers start at first use, and never hold the process idle. */
export function createPlannerPool({ threads = 1 } = {}) {
  const workers = new Piscina({
    filename: new URL('solve.js', import.meta.url).href,
    name: 'solveTask',
    minThreads: 0,
    maxThreads: threads,
    // A worker that stays keeps its optimised code.
    idleTimeout: 10 * MINUTE,
    execArgv: [],
  });
  return {
    solve(problem, options) {
      // A copy is handed over, so that the caller's table stays usable.
      const minutes = new Float32Array(problem.minutes);
      const task = { problem: { ...problem, minutes }, options };
      return workers.run(task, { transferList: [minutes.buffer] });
    },
    /** Ends the workers at once. A search under way is rejected: a plan is only a proposal. */
    close: () => workers.destroy(),
  };
}
