import { min } from 'd3-array';
import { endOfDate, PAPER_WARNING_DAYS, PAPERS, paperState } from '#rules/papers.js';
import { users } from '../accounts/tables.js';
import { clearAlerts, raiseAlert } from '../alerts/alerts.js';
import { rowsWith } from '../db/rows.js';
import { inTransaction } from '../db/transaction.js';
import { schedule } from '../jobs/queue.js';
import { notify } from '../notifications/notify.js';
import { PAPER_NAMES } from '../notifications/texts/drivers.js';

const WARNINGS = { expiring: 'papers_expiring', expired: 'papers_expired' };

/** Warns the driver and the operators of each paper that needs it, and answers when to look again. */
async function checkPapers(tx, { id: driverId, driverStatus, papers }) {
  const now = tx.clock.now();
  const dates = driverStatus === 'approved' ? papers : {};
  for (const paper of PAPERS) {
    const date = dates[paper];
    const warning = WARNINGS[paperState(date, now)];
    const about = { driverId, key: paper };
    await clearAlerts(
      tx,
      Object.values(WARNINGS).filter((kind) => kind !== warning),
      about,
    );
    const isNews =
      warning &&
      (await raiseAlert(tx, warning, { ...about, dueAt: endOfDate(date), data: { date } }));
    const details = (language) => ({
      paper: PAPER_NAMES[paper][language],
      date: date.split('-').reverse().join('/'),
    });
    if (isNews) await notify(tx, driverId, warning, { details });
  }
  const changes = Object.values(dates).flatMap((date) => [
    endOfDate(date, PAPER_WARNING_DAYS + 1),
    endOfDate(date),
  ]);
  return min(changes.filter((at) => at > now));
}

export async function reviewPapers(tx, driver) {
  const againAt = await checkPapers(tx, driver);
  if (againAt) await schedule(tx, 'papers', driver.id, againAt);
}

/** The job that follows one driver's dates. */
export const watchPapers = (service, id) =>
  inTransaction(service, async (tx) => {
    const [driver] = await rowsWith(tx, users.id, id).for('no key update');
    return checkPapers(tx, driver);
  });
