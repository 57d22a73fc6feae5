import { inAlps } from '#rules/time.js';
import { moneyText } from '../../base/wording.js';
import { numberOf } from '../records.js';
import { TEXTS } from '../texts.js';

const MAX_ADDRESS_LINES = 5;

const money = (cents) => moneyText(cents, 'fr');
const day = (instant) => inAlps(instant).toFormat('dd/LL/yyyy');
const present = (...lines) => lines.filter(Boolean);

function addressLines(address) {
  const lines = present(...(address ?? '').split(/\s*\n\s*/));
  return lines.length > MAX_ADDRESS_LINES ? [lines.join(', ')] : lines;
}

const identifiers = ({ siren, vatNumber }, say) => [
  siren && `SIREN ${siren}`,
  vatNumber && `${say('vatNumber')} ${vatNumber}`,
];

const sellerLines = (seller, say) =>
  present(
    seller.name,
    seller.legalForm,
    ...addressLines(seller.address),
    seller.contact,
    ...identifiers(seller, say),
    `${say('register')} ${seller.registerNumber}`,
  );

const buyerLines = (buyer, say) =>
  present(
    buyer.company,
    buyer.name,
    ...addressLines(buyer.address),
    buyer.email,
    ...identifiers(buyer, say),
  );

function saleLines({ kind, amount, content: { sale } }, say) {
  const ride =
    sale.nature === 'ride' &&
    present(
      say(sale.vehicleClass),
      sale.plate,
      `${sale.distanceKm.toLocaleString('fr')} km`,
      `${sale.durationMin} min`,
    );
  return present(
    kind === 'credit_note' && say('refund'),
    say(sale.nature),
    sale.places.join(' → '),
    ride && ride.join(' · '),
    kind === 'invoice' && amount !== sale.price && `${say('partOf')} ${money(sale.price)}`,
  );
}

/** Every word of an invoice's page. The law wants French, so another language stands beside it. */
export function pageOf(invoice) {
  const { kind, amount, vat, buyer, issuedAt, tripId, content } = invoice;
  const { seller, sale, earlierInvoices, vatPercent, paidAt } = content;
  const inBoth = (key) => [...new Set([TEXTS.fr[key], TEXTS[content.language][key]])];
  const say = (key) => inBoth(key).join(' / ');
  const isInvoice = kind === 'invoice';
  return {
    title: `${say(kind)} ${numberOf(invoice)}`,
    author: seller.name,
    issuedAt,
    facts: present(
      [say('issuedOn'), day(issuedAt)],
      [say('servedOn'), `${day(sale.at)} ${inAlps(sale.at).toFormat('HH:mm')}`],
      earlierInvoices.length > 0 && [
        say(isInvoice ? 'follows' : 'corrects'),
        earlierInvoices.join(', '),
      ],
      [say('reference'), tripId],
    ),
    parties: [
      { heading: say('seller'), lines: sellerLines(seller, say) },
      { heading: say('buyer'), lines: buyer ? buyerLines(buyer, say) : [say('noBuyer')] },
    ],
    headings: ['description', 'quantity', 'unitPrice'].map(inBoth),
    item: [saleLines(invoice, say), ['1'], [money(amount - vat)]],
    totals: [
      [say('beforeVat'), money(amount - vat)],
      [`${say('vat')} ${vatPercent.toLocaleString('fr')} %`, money(vat)],
    ],
    total: [say('withVat'), money(amount)],
    payment: `${say(isInvoice ? 'paidOn' : 'refundedOn')} ${day(paidAt)}`,
    terms: isInvoice ? inBoth('terms') : [],
  };
}
