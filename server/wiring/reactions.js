import { confirmByMail } from '../booking/confirmations.js';
import { alertOnLowRating, clearFailedSearches, clears } from '../alerts/reactions.js';
import { watchDeadlines } from '../booking/scheduled.js';
import {
  alertOnFailedSearch,
  offerDriverMore,
  protectReservation,
  releaseIfOverdue,
  search,
  watchRelease,
  withdrawOutdatedOffer,
  withdrawTripOffer,
} from '../dispatch/reactions.js';
import { tellOfClosure, watchRoads } from '../incidents/closedRoads.js';
import { tellOfLateness } from '../incidents/lateCars.js';
import { tellDriverOfDelay, watchFlight } from '../incidents/lateFlights.js';
import {
  alertsOfDriver,
  closeIncidents,
  tellDriverOfRecording,
  tellOfArrival,
  tellOfCancellation,
} from '../incidents/reactions.js';
import { warnWaitedRider, watchWaiting } from '../incidents/waiting.js';
import {
  retires,
  tellDriver,
  tellFormerDriver,
  tellNewDriver,
  tellOfferedDriver,
  tellRider,
} from '../notifications/reactions.js';
import { catchUpOnInvoices } from '../invoices/backlog.js';
import { issueAndMail } from '../invoices/issue.js';
import { promiseReceipt } from '../invoices/receipts.js';
import {
  alertOnFailedRefund,
  retireDebtNews,
  tellRiderAmount,
  tellRiderRefundFailed,
} from '../payments/reactions.js';
import { watchHold } from '../payments/renewal.js';
import { settleUp } from '../payments/settle.js';
import {
  enterPlan,
  forgetTrip,
  introduceDriver,
  leavePlan,
  noteArrival,
  noteFormerDriver,
  noteNewDriver,
  replan,
  replanChanged,
  watchCar,
} from '../plan/reactions.js';

/**
 * Every event of a trip, and what it causes, in order and in the same transaction. A reaction takes
 * `(tx, trip, event)`. What is slow, or calls outside, it leaves to a job.
 */
export const REACTIONS = {
  // Moves, named after the status that they lead to
  scheduled: [
    watchDeadlines,
    watchRelease,
    enterPlan,
    watchRoads,
    clears('distant_tap'),
    confirmByMail,
    watchHold,
  ],
  searching: [leavePlan, search, confirmByMail],
  accepted: [
    clearFailedSearches,
    withdrawTripOffer,
    watchCar,
    tellRider('driver_assigned'),
    watchRoads,
    clears('distant_tap'),
  ],
  driver_en_route: [watchCar],
  arrived: [noteArrival, tellOfArrival, watchWaiting],
  in_progress: [noteArrival, watchFlight, retires('car_late', 'waiting_ending')],
  completed: [
    forgetTrip,
    settleUp,
    tellRider('trip_completed'),
    offerDriverMore,
    closeIncidents,
    watchHold,
    promiseReceipt,
  ],
  cancelled: [
    withdrawTripOffer,
    forgetTrip,
    settleUp,
    tellOfCancellation,
    tellDriver('trip_cancelled'),
    offerDriverMore,
    closeIncidents,
    confirmByMail,
    watchHold,
    promiseReceipt,
  ],
  no_driver: [
    withdrawTripOffer,
    forgetTrip,
    alertOnFailedSearch,
    settleUp,
    tellRider('no_driver'),
    closeIncidents,
    confirmByMail,
    watchHold,
  ],

  // Who drives
  offered: [tellOfferedDriver('offer')],
  offer_declined: [search],
  offer_lapsed: [],
  offer_withdrawn: [search],
  reservation_proposed: [protectReservation],
  reserved: [withdrawTripOffer, protectReservation, introduceDriver, watchCar, releaseIfOverdue],
  reservation_ended: [retires('reservation_proposed')],
  no_driver_yet: [tellRider('no_driver_yet')],
  missed: [],
  driver_given: [noteNewDriver, tellNewDriver('assignment')],
  driver_removed: [noteFormerDriver, tellFormerDriver('unassigned'), offerDriverMore],

  // The booking
  changed: [
    tellRider('trip_changed.by_us'),
    watchDeadlines,
    watchRelease,
    withdrawOutdatedOffer,
    replanChanged,
    watchRoads,
    confirmByMail,
    watchHold,
  ],
  reminded: [tellRider('reminder')],
  paired: [],
  rated: [alertOnLowRating],

  // Money
  bank_answered: [],
  card_needed: [tellRider('renewal_declined')],
  confirmation_needed: [tellRider('renewal_challenged')],
  renewal_unanswered: [],
  hold_renewed: [watchHold],
  charged: [retireDebtNews, catchUpOnInvoices, issueAndMail('invoice')],
  charge_failed: [tellRiderAmount('payment_owed')],
  written_off: [retireDebtNews],
  refund_ordered: [clears('refund_failed')],
  refunded: [
    tellRiderAmount('refunded'),
    catchUpOnInvoices,
    issueAndMail('credit_note'),
    clears('trace_contradicts'),
  ],
  refund_failed: [alertOnFailedRefund, tellRiderRefundFailed],

  // What went wrong
  delayed: [
    watchDeadlines,
    watchRoads,
    watchWaiting,
    watchFlight,
    retires('car_late', 'waiting_ending', 'flight_delayed'),
    tellRider('flight_delayed'),
    tellDriverOfDelay,
    watchRelease,
    withdrawOutdatedOffer,
    replan,
    confirmByMail,
    watchHold,
  ],
  expected_time_changed: [tellOfLateness, watchRoads],
  lateness_told: [confirmByMail],
  road_closed: [
    retires('road_closed', 'road_reopened'),
    tellOfClosure,
    withdrawOutdatedOffer,
    replan,
    confirmByMail,
  ],
  road_reopened: [
    clears('closed_road'),
    retires('road_closed'),
    tellRider('road_reopened'),
    tellDriver('road_reopened'),
    replan,
    confirmByMail,
  ],
  waiting_ending: [warnWaitedRider, confirmByMail],

  // The driver's other taps
  stop_arrived: [],
  stop_left: [],
  distant_tap: [alertsOfDriver('distant_tap')],
  reached_pickup: [clears('distant_tap'), tellRider('driver_arrived')],
  contradicted: [alertsOfDriver('trace_contradicts')],
  tap_too_late: [],
  tap_after_end: [alertsOfDriver('unrecorded_ride')],
  recorded_as_driven: [
    withdrawTripOffer,
    clears('unrecorded_ride', 'search_failed', 'missed_in_outage'),
    retires('no_driver', 'trip_cancelled'),
    tellDriverOfRecording,
  ],
};
