import { forgetOldRequests } from '../idempotency/requests.js';
import { forgetOldSessions } from '../accounts/sessions.js';
import { forgetOldCodes } from '../accounts/signIn.js';
import { escalateAlert } from '../alerts/alerts.js';
import { offerEarlyTrips } from '../dispatch/earlyOffers.js';
import { vacuumEmbedded } from '../db/vacuum.js';
import { dispatchStep } from '../dispatch/search.js';
import { deliverNotification } from '../notifications/push.js';
import { forgetOldNotifications } from '../notifications/notify.js';
import { watchPapers } from '../people/papers.js';
import { reviewDate } from '../plan/review.js';
import { extendRota } from '../plan/shifts.js';
import { watchThread } from '../support/threads.js';
import { mailUnseenNews } from '../notifications/unseenMail.js';
import { roadsStep } from '../incidents/closedRoads.js';
import { waitingStep } from '../incidents/waiting.js';
import { clearInvoiceBacklog } from '../invoices/backlog.js';
import { mailInvoice, mailUnpaidReceipt } from '../invoices/receipts.js';
import { keepHold } from '../payments/renewal.js';
import { settle } from '../payments/settle.js';
import { forgetOldTraces } from '../tracking/traces.js';
import { sendConfirmations } from '../booking/confirmations.js';
import { forgetOldQuotes } from '../booking/quotes.js';
import { scheduledStep } from '../booking/scheduled.js';

/**
 * Each takes the service and the job's subject, and answers when to run again, or nothing once it
 * is done. One that throws is retried. No request waits for a `background` one.
 */
export const HANDLERS = {
  dispatch: { run: dispatchStep },
  early_offers: { run: offerEarlyTrips },
  plan: { run: reviewDate },
  rota: { run: extendRota },
  scheduled: { run: scheduledStep },
  settle: { run: settle },
  hold: { run: keepHold },
  invoice_mail: { run: mailInvoice, background: true },
  unpaid_receipt: { run: mailUnpaidReceipt, background: true },
  invoice_backlog: { run: clearInvoiceBacklog, background: true },
  alert: { run: escalateAlert },
  thread: { run: watchThread },
  papers: { run: watchPapers },
  roads: { run: roadsStep },
  waiting: { run: waitingStep },
  unseenMail: { run: mailUnseenNews, background: true },
  confirmation: { run: sendConfirmations, background: true },
  push: { run: deliverNotification, background: true },
};

/** Clean-ups that any instance may repeat. */
export const CHORES = [
  vacuumEmbedded,
  forgetOldTraces,
  forgetOldCodes,
  forgetOldSessions,
  forgetOldQuotes,
  forgetOldRequests,
  forgetOldNotifications,
];
