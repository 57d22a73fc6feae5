import { riderCancellationFee } from '#rules/cancellation.js';
import { canMove } from '#rules/tripStates.js';
import { inTransaction } from '../db/transaction.js';
import { Refusal } from '../base/refusal.js';
import { moneyText } from '../base/wording.js';
import { lockTrip } from '../trips/access.js';
import { moveTrip, refusalFor } from '../trips/move.js';

const FREE = { amount: 0, reason: null };

/** Only the rider's own cancellation can cost anything, and never more than `acceptedFee`. */
export const cancelTrip = (service, user, id, { acceptedFee, reason }) =>
  inTransaction(service, async (tx) => {
    const trip = await lockTrip(tx, id, user);
    if (!canMove(trip.status, 'cancelled')) throw refusalFor(trip);
    const fee = user.role === 'rider' ? riderCancellationFee(trip, tx.clock.now()) : FREE;
    if (fee.amount > (acceptedFee ?? Infinity)) {
      throw new Refusal('fee_changed', (language) => ({ fee: moneyText(fee.amount, language) }), {
        fee: fee.amount,
      });
    }
    return moveTrip(tx, trip, 'cancelled', {
      by: user,
      cancelledBy: user.role,
      cancelFee: fee.amount,
      cancelFeeReason: fee.reason,
      cancelReason: reason,
    });
  });
