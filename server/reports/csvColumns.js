import { grossPriceOf } from '#rules/payments.js';
import { inAlps } from '#rules/time.js';
import { tripFacts } from '#rules/tripFacts.js';
import { numberOf } from '../invoices/records.js';
import { TEXTS } from '../invoices/texts.js';

const STATUSES = {
  en: { completed: 'Completed', cancelled: 'Cancelled', no_driver: 'No driver' },
  fr: { completed: 'Terminée', cancelled: 'Annulée', no_driver: 'Sans chauffeur' },
};

const FRENCH_TIME = new Intl.DateTimeFormat('fr-FR', {
  dateStyle: 'short',
  timeStyle: 'short',
  timeZone: inAlps(0).zoneName,
});
const time = (instant) => FRENCH_TIME.format(new Date(instant));
const decimal = (value, digits) => value?.toFixed(digits).replace('.', ',');
const euros = (cents) => decimal(cents / 100, 2);

/** A spreadsheet would run the first as a formula, and turn the second into a number or a date. */
const NOT_READ_AS_TEXT = /^\s*[=+\-@＝＋－＠]|^\d[\d\s.,/:%€eE+-]*$/;
const text = (value) => (value && NOT_READ_AS_TEXT.test(value) ? `'${value}` : value);

const numbers =
  (kind) =>
  ({ papers }) =>
    papers
      ?.filter((paper) => paper.kind === kind)
      .map(numberOf)
      .join(' ');

/** Each column's English and French heading, and its cell as a French spreadsheet reads it. */
export const COLUMNS = [
  ['Reference', 'Référence', (trip) => trip.id],
  ['Pickup', 'Prise en charge', (trip) => time(tripFacts(trip).at)],
  ['End', 'Fin', (trip) => time(trip.endedAt)],
  ['Status', 'Statut', (trip, language) => STATUSES[language][trip.status]],
  ['Rider', 'Client', (trip) => text(trip.riderName)],
  ['Driver', 'Chauffeur', (trip) => text(trip.driverName)],
  ['Plate', 'Immatriculation', (trip) => text(trip.plate)],
  ['Class', 'Catégorie', (trip, language) => TEXTS[language][trip.vehicleClass]],
  ['From', 'Départ', (trip) => text(trip.pickupAddress)],
  ['To', 'Arrivée', (trip) => text(trip.dropAddress)],
  ['Distance (km)', 'Distance (km)', (trip) => decimal(tripFacts(trip).distanceKm, 1)],
  ['Late (min)', 'Retard (min)', (trip) => trip.minutesLate && Math.max(0, trip.minutesLate)],
  ['Price', 'Prix TTC', (trip) => euros(grossPriceOf(trip))],
  ['Charged', 'Encaissé', (trip) => euros(trip.charged)],
  ['Refunded', 'Remboursé', (trip) => euros(trip.refunded)],
  ['Net with VAT', 'Net TTC', (trip) => euros(trip.charged - trip.refunded)],
  ['VAT', 'TVA', (trip) => euros(trip.vat)],
  ['Net before VAT', 'Net HT', (trip) => euros(trip.charged - trip.refunded - trip.vat)],
  ['Owed', 'Reste dû', (trip) => euros(trip.owed)],
  ['Written off', 'Passé en perte', (trip) => euros(trip.writtenOff)],
  ['Invoices', 'Factures', numbers('invoice')],
  ['Credit notes', 'Avoirs', numbers('credit_note')],
].map(([en, fr, cell]) => ({ heading: { en, fr }, cell }));
