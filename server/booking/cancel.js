import { ourFailure, riderCancellationFee } from '#rules/cancellation.js';
import { reasonCode } from '#rules/reasons.js';
import { canMove } from '#rules/tripStates.js';
import { Refusal } from '../base/refusal.js';
import { moneyText } from '../base/wording.js';
import { inTransaction } from '../db/transaction.js';
import { giveUpTrip } from '../dispatch/handBack.js';
import { refreshExpectedAt } from '../plan/expected.js';
import { lockTrip } from '../trips/access.js';
import { moveTrip, refusalFor } from '../trips/move.js';

/**
 * The columns of a cancellation asked for by this role. Only the rider's can cost anything. While we
 * are failing them, any is the system's.
 */
export function cancellationBy(role, trip, now, reason) {
  const failure = ourFailure(trip, now);
  const cancelledBy = failure ? 'system' : role;
  const fee = cancelledBy === 'rider' ? riderCancellationFee(trip, now) : { amount: 0 };
  return {
    cancelledBy,
    cancelFee: fee.amount,
    cancelFeeReason: fee.reason,
    cancelReason: reasonCode(reason) ?? reason ?? failure,
  };
}

/** The rider never pays more than `acceptedFee`. */
export const cancelTrip = (service, user, id, { acceptedFee, reason }) =>
  inTransaction(service, async (tx) => {
    let trip = await lockTrip(tx, id, user);
    if (!canMove(trip.status, 'cancelled')) throw refusalFor(trip);
    if (user.role === 'driver' && trip.scheduledFor)
      return giveUpTrip(tx, trip, user, reasonCode(reason));
    const now = tx.clock.now();
    // The car may have fallen behind since it was last looked at.
    if (riderCancellationFee(trip, now).amount > 0) trip = await refreshExpectedAt(tx, trip);
    const cancellation = cancellationBy(user.role, trip, now, reason);
    const fee = cancellation.cancelFee;
    if (fee > (acceptedFee ?? Infinity))
      throw new Refusal('fee_changed', (language) => ({ fee: moneyText(fee, language) }), { fee });
    return moveTrip(tx, trip, 'cancelled', { by: user, ...cancellation });
  });
