import { raiseAlert } from '../alerts/alerts.js';
import { moneyText } from '../base/wording.js';
import { rowsWith } from '../db/rows.js';
import { notify } from '../notifications/notify.js';
import { markTripNewsSeen } from '../notifications/seen.js';
import { refunds } from './tables.js';

/** Makes a reaction that tells the rider of the event's amount. */
export const tellRiderAmount =
  (type) =>
  (tx, trip, { data }) =>
    notify(tx, trip.riderId, type, {
      trip,
      details: (language) => ({ amount: moneyText(data.amount, language) }),
    });

/** It stands until the next refund is ordered. */
export const alertOnFailedRefund = (tx, trip, { data: { amount } }) =>
  raiseAlert(tx, 'refund_failed', { tripId: trip.id, data: { amount } });

/** A refund that fails on the spot is the operator's news alone. */
export async function tellRiderRefundFailed(tx, trip, event) {
  const [{ awaited }] = await rowsWith(tx, refunds.id, event.data.refundId);
  if (awaited) await tellRiderAmount('refund_failed')(tx, trip, event);
}

export const retireDebtNews = (tx, trip) => markTripNewsSeen(tx, trip.id, ['payment_owed']);
