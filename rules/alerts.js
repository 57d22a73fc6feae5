import { HOUR, MINUTE, msBetween } from './time.js';

/** Most urgent first. */
export const URGENCIES = ['urgent', 'soon', 'later'];

/** Until its time is this near, even an urgent kind can wait for the morning. */
export const URGENT_WITHIN = 12 * HOUR;

export const REPLY_WITHIN = 15 * MINUTE;
export const MAX_LOW_RATING = 2;

/** Everything that needs a person, and how urgently. */
export const ALERT_KINDS = {
  // The plan
  no_driver: 'urgent',
  driver_not_up: 'urgent',
  driver_not_moving: 'urgent',
  late_pickup: 'urgent',
  search_failed: 'urgent',
  missed_in_outage: 'urgent',

  // On the road
  closed_road: 'urgent',
  flight_delayed: 'urgent',
  distant_tap: 'soon',
  trace_contradicts: 'soon',
  unrecorded_ride: 'soon',

  // Money
  needs_card: 'soon',
  renewal_stuck: 'soon',
  capture_stuck: 'soon',
  release_stuck: 'soon',
  refund_stuck: 'soon',
  refund_failed: 'soon',
  owed: 'later',

  // People
  thread_waiting: 'soon',
  low_rating: 'later',
  papers_expired: 'soon',
  papers_expiring: 'later',

  // The server
  job_failing: 'urgent',
};

export function urgencyOf({ kind, dueAt }, now) {
  const urgency = ALERT_KINDS[kind];
  return urgency === 'urgent' && msBetween(now, dueAt) > URGENT_WITHIN ? 'soon' : urgency;
}
