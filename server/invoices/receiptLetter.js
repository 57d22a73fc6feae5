import { vatIncludedIn } from '#rules/fares.js';
import { inAlps } from '#rules/time.js';
import { moneyText } from '../base/wording.js';
import { numberOf } from './records.js';
import { TEXTS } from './texts.js';

const LETTERS = {
  en: {
    receipt: (day) => `Your receipt for the trip of ${day}`,
    refund: (day) => `Your refund for the trip of ${day}`,
    when: (day, time) => `${day}, ${time} (Alpine time)`,
    driver: (who) => `Driver: ${who}`,
    price: (amount) => `Price: ${amount}`,
    refunded: (amount) => `Refunded: ${amount}`,
    paid: (amount, vat) => `Total paid by card: ${amount}, including ${vat} of VAT`,
    charging: (amount) => `Not yet confirmed by your bank: ${amount}`,
    owed: (amount) => `Still to pay: ${amount}. You can pay it from the receipt in the app.`,
    attached: (paper) => `Attached: ${paper}`,
    reference: (id) => `Reference ${id}`,
  },
  fr: {
    receipt: (day) => `Votre reçu pour la course du ${day}`,
    refund: (day) => `Votre remboursement pour la course du ${day}`,
    when: (day, time) => `${day}, ${time} (heure des Alpes)`,
    driver: (who) => `Chauffeur : ${who}`,
    price: (amount) => `Prix : ${amount}`,
    refunded: (amount) => `Remboursé : ${amount}`,
    paid: (amount, vat) => `Total payé par carte : ${amount}, dont ${vat} de TVA`,
    charging: (amount) => `Pas encore confirmé par votre banque : ${amount}`,
    owed: (amount) =>
      `Reste à payer : ${amount}. Vous pouvez le régler depuis le reçu, dans l’application.`,
    attached: (paper) => `Pièce jointe : ${paper}`,
    reference: (id) => `Référence ${id}`,
  },
};

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

/** The subject and text of a receipt, as the trip's money stands, with its `invoice` if it has one. */
export function receiptLetter({ trip, sale, payment, company, invoice }, language) {
  const [say, words] = [LETTERS[language], TEXTS[language]];
  const money = (cents) => moneyText(cents, language);
  const at = inAlps(sale.at).setLocale(language);
  const day = at.toFormat('d LLLL yyyy');
  const { charged, refunded, charging, owed } = payment;
  const vat = vatIncludedIn(charged - refunded, trip.vatPercent);
  const ride = sale.nature === 'ride' && [
    `${words[sale.vehicleClass]}, ${sale.distanceKm.toLocaleString(language)} km, ${sale.durationMin} min`,
    say.driver(joined(', ', trip.driverName, sale.plate)),
  ];
  const paragraphs = [
    [
      words[sale.nature],
      say.when(day, at.toFormat('HH:mm')),
      sale.places.join(' → '),
      ...(ride || []),
    ],
    [
      say.price(money(sale.price)),
      refunded > 0 && say.refunded(money(refunded)),
      charged > 0 && say.paid(money(charged - refunded), money(vat)),
      charging > 0 ? say.charging(money(charging)) : owed > 0 && say.owed(money(owed)),
    ],
    [
      invoice && say.attached(`${words[invoice.kind]} ${numberOf(invoice)}`),
      say.reference(trip.id),
    ],
    [company.name, company.address, company.contact, `SIREN ${company.siren}`],
  ];
  return {
    subject: (invoice?.kind === 'credit_note' ? say.refund : say.receipt)(day),
    text: paragraphs.map((lines) => joined('\n', ...lines)).join('\n\n'),
  };
}
