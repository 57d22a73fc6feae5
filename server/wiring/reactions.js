import { alertOnLowRating } from '../alerts/reactions.js';
import { watchDeadlines } from '../booking/scheduled.js';
import { offerDriverMore, search, withdrawOffer } from '../dispatch/reactions.js';
import {
  tellDriver,
  tellFormerDriver,
  tellOfferedDriver,
  tellRider,
} from '../notifications/reactions.js';
import { settleUp } from '../payments/settle.js';

/**
 * Every event of a trip, and what it causes, in order and in the same transaction. A reaction takes
 * `(tx, trip, event)`. What is slow, or calls outside, it leaves to a job.
 */
export const REACTIONS = {
  // Moves, named after the status that they lead to
  scheduled: [watchDeadlines],
  searching: [search],
  accepted: [withdrawOffer, tellRider('driver_assigned')],
  driver_en_route: [],
  arrived: [tellRider('driver_arrived')],
  in_progress: [],
  completed: [settleUp, tellRider('trip_completed'), offerDriverMore],
  cancelled: [
    withdrawOffer,
    settleUp,
    tellRider('trip_cancelled'),
    tellDriver('trip_cancelled'),
    offerDriverMore,
  ],
  no_driver: [withdrawOffer, settleUp, tellRider('no_driver')],

  // Who drives
  offered: [tellOfferedDriver('offer')],
  offer_declined: [search],
  offer_lapsed: [],
  offer_withdrawn: [search],
  reserved: [],
  driver_given: [tellDriver('assignment')],
  driver_removed: [tellFormerDriver('unassigned'), offerDriverMore],

  // The booking
  changed: [watchDeadlines, tellDriver('trip_changed')],
  reminded: [tellRider('reminder')],
  rated: [alertOnLowRating],

  // Money
  bank_answered: [],
  card_needed: [tellRider('renewal_declined')],
  hold_renewed: [],

  // What went wrong
  tap_after_end: [],
};
