import { Readable } from 'node:stream';
import { grossPriceOf } from '#rules/payments.js';
import { after, MINUTE } from '#rules/time.js';
import { users } from '../accounts/tables.js';
import { rowsWith } from '../db/rows.js';
import { schedule } from '../jobs/queue.js';
import { isBadAddress } from '../mail/mailer.js';
import { payments } from '../payments/tables.js';
import { findTrip } from '../trips/access.js';
import { saleOf } from './issue.js';
import { printInvoice } from './pdf/printer.js';
import { receiptLetter } from './receiptLetter.js';
import { fileNameOf, listInvoices } from './records.js';
import { invoices } from './tables.js';

/** How long a receipt waits for the bank, so that it can carry the invoice. */
const WAIT_FOR_CHARGE = 5 * MINUTE;

/** The PDF is drawn only if the mailer reads it. */
function attachmentOf(invoice) {
  async function* bytes() {
    yield await printInvoice(invoice);
  }
  const content = Readable.from(bytes(), { objectMode: false });
  return { filename: fileNameOf(invoice), contentType: 'application/pdf', content };
}

async function mailReceipt(service, tripId, invoice) {
  const trip = await findTrip(service, tripId);
  const [{ email, language, simulated }] = await rowsWith(service, users.id, trip.riderId);
  if (!email || simulated) return;
  const [payment] = await rowsWith(service, payments.tripId, tripId);
  const sale = saleOf(service.region, trip, language);
  const company = trip.company ?? service.settings.company;
  try {
    await service.mailer.send({
      to: email,
      ...receiptLetter({ trip, sale, payment, company, invoice }, language),
      attachments: invoice ? [attachmentOf(invoice)] : [],
    });
  } catch (error) {
    if (!isBadAddress(error)) throw error;
  }
}

/** The `invoice_mail` job: a receipt with its invoice, or a refund with its credit note. */
export async function mailInvoice(service, id) {
  const [invoice] = await rowsWith(service, invoices.id, id);
  await mailReceipt(service, invoice.tripId, invoice);
}

/** A reaction to a trip's end, so that it gets its receipt even if the bank pays nothing. */
export async function promiseReceipt(tx, trip) {
  if (grossPriceOf(trip) > 0)
    await schedule(tx, 'unpaid_receipt', trip.id, after(tx.clock.now(), WAIT_FOR_CHARGE));
}

export async function mailUnpaidReceipt(service, tripId) {
  if ((await listInvoices(service, [tripId])).length === 0) await mailReceipt(service, tripId);
}
