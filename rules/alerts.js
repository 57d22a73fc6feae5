import { HOUR, MINUTE, msBetween } from './time.js';

/** Most urgent first. */
export const URGENCIES = ['urgent', 'soon', 'later'];

/** Until its time is this near, even an urgent kind can wait for the morning. */
export const URGENT_WITHIN = 12 * HOUR;

export const REPLY_WITHIN = 15 * MINUTE;
export const MAX_LOW_RATING = 2;

const [urgent, soon, later] = URGENCIES.map((urgency) => (en, fr) => ({ urgency, en, fr }));

/** Everything that needs a person: how urgently, and its title in the list and in a notification. */
export const ALERT_KINDS = {
  // The plan
  no_driver: urgent('No driver for a trip', 'Course sans chauffeur'),
  driver_not_up: urgent('Driver not online', 'Chauffeur pas en ligne'),
  driver_not_moving: urgent('Driver not moving', 'Chauffeur à l’arrêt'),
  late_pickup: urgent('Pickup running late', 'Prise en charge en retard'),
  search_failed: urgent('Search found nobody', 'Recherche sans résultat'),
  missed_in_outage: urgent('Trip missed in an outage', 'Course manquée pendant une panne'),

  // On the road
  closed_road: urgent('Road closed', 'Route fermée'),
  flight_delayed: urgent('Flight reported late', 'Vol signalé en retard'),
  distant_tap: soon('Tap far from the pickup', 'Étape validée loin du départ'),
  trace_contradicts: soon('Trace contradicts the ride', 'La trace contredit la course'),
  unrecorded_ride: soon('Driven but not recorded', 'Course faite, non enregistrée'),

  // Money
  needs_card: soon('Card needed', 'Carte requise'),
  renewal_stuck: soon('Hold not renewed', 'Empreinte non renouvelée'),
  capture_stuck: soon('Charge stuck', 'Débit bloqué'),
  release_stuck: soon('Hold not released', 'Empreinte non libérée'),
  refund_stuck: soon('Refund stuck', 'Remboursement bloqué'),
  refund_failed: soon('Refund failed', 'Remboursement échoué'),
  owed: later('Payment owed', 'Somme due'),

  // People
  thread_waiting: soon('Message awaiting a reply', 'Message sans réponse'),
  low_rating: later('Low rating', 'Mauvaise note'),
  papers_expired: soon('Papers expired', 'Document expiré'),
  papers_expiring: later('Papers expiring', 'Document bientôt expiré'),
  papers_to_check: later('Papers to check', 'Documents à vérifier'),

  // The server
  job_failing: urgent('Server task failing', 'Tâche du serveur en échec'),
};

/** An app may meet a kind that is newer than it is. */
export const alertTitle = (kind, language) =>
  (ALERT_KINDS[kind] ?? later('Alert', 'Alerte'))[language];

export function urgencyOf({ kind, dueAt }, now) {
  const { urgency } = ALERT_KINDS[kind];
  return urgency === 'urgent' && msBetween(now, dueAt) > URGENT_WITHIN ? 'soon' : urgency;
}
