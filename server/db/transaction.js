const ATTEMPTS = 4;

export const isDeadlock = (error) => error.cause?.code === '40P01';

/**
 * Runs `work` with a service whose `db` is one transaction. What it hands to `afterCommit` happens
 * only once that has committed, and is given the outer service. Inside a transaction, it joins it.
 */
export async function inTransaction(service, work, attempt = 1) {
  if (service.afterCommit) return work(service);
  const effects = [];
  const afterCommit = (effect) => void effects.push(effect);
  let result;
  try {
    result = await service.db.transaction((db) => work({ ...service, db, afterCommit }));
  } catch (error) {
    if (!isDeadlock(error) || attempt === ATTEMPTS) throw error;
    return inTransaction(service, work, attempt + 1);
  }
  // The work is done whatever happens now, and the jobs table repeats what matters.
  for (const outcome of await Promise.allSettled(effects.map(async (effect) => effect(service)))) {
    if (outcome.reason) service.log.error({ err: outcome.reason }, 'failed after a commit');
  }
  return result;
}
