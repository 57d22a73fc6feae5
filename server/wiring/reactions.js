import { alertOnLowRating, clears } from '../alerts/reactions.js';
import { watchDeadlines } from '../booking/scheduled.js';
import { offerDriverMore, search, withdrawOffer } from '../dispatch/reactions.js';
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
import { settleUp } from '../payments/settle.js';

/**
 * Every event of a trip, and what it causes, in order and in the same transaction. A reaction takes
 * `(tx, trip, event)`. What is slow, or calls outside, it leaves to a job.
 */
export const REACTIONS = {
  // Moves, named after the status that they lead to
  scheduled: [watchDeadlines, clears('distant_tap')],
  searching: [search],
  accepted: [withdrawOffer, tellRider('driver_assigned'), clears('distant_tap')],
  driver_en_route: [],
  arrived: [tellOfArrival, watchWaiting],
  in_progress: [watchFlight, retires('car_late', 'waiting_ending')],
  completed: [settleUp, tellRider('trip_completed'), offerDriverMore, closeIncidents],
  cancelled: [
    withdrawOffer,
    settleUp,
    tellOfCancellation,
    tellDriver('trip_cancelled'),
    offerDriverMore,
    closeIncidents,
  ],
  no_driver: [withdrawOffer, settleUp, tellRider('no_driver'), closeIncidents],

  // Who drives
  offered: [tellOfferedDriver('offer')],
  offer_declined: [search],
  offer_lapsed: [],
  offer_withdrawn: [search],
  reserved: [],
  driver_given: [tellNewDriver('assignment')],
  driver_removed: [tellFormerDriver('unassigned'), offerDriverMore],

  // The booking
  changed: [watchDeadlines, tellDriver('trip_changed'), watchRoads],
  reminded: [tellRider('reminder')],
  rated: [alertOnLowRating],

  // Money
  bank_answered: [],
  card_needed: [tellRider('renewal_declined')],
  hold_renewed: [],
  refunded: [clears('trace_contradicts')],

  // What went wrong
  delayed: [
    watchDeadlines,
    watchRoads,
    watchWaiting,
    watchFlight,
    retires('car_late', 'waiting_ending', 'flight_delayed'),
    tellRider('flight_delayed'),
    tellDriverOfDelay,
  ],
  expected_time_changed: [tellOfLateness, watchRoads],
  lateness_told: [],
  road_closed: [retires('road_closed', 'road_reopened'), tellOfClosure],
  road_reopened: [
    clears('closed_road'),
    retires('road_closed'),
    tellRider('road_reopened'),
    tellDriver('road_reopened'),
  ],
  waiting_ending: [warnWaitedRider],

  // The driver's other taps
  stop_arrived: [],
  stop_left: [],
  distant_tap: [alertsOfDriver('distant_tap')],
  reached_pickup: [clears('distant_tap'), tellRider('driver_arrived')],
  contradicted: [alertsOfDriver('trace_contradicts')],
  tap_too_late: [],
  tap_after_end: [alertsOfDriver('unrecorded_ride')],
  recorded_as_driven: [withdrawOffer, clears('unrecorded_ride'), tellDriverOfRecording],
};
