import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { sum } from 'd3-array';
import { sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { readSettings } from '#server/base/settings.js';
import { inTransaction } from '#server/db/transaction.js';
import { issue } from '#server/invoices/issue.js';
import { findTrip } from '#server/trips/access.js';
import { failCalls, startedTrip } from '../../support/paidTrips.js';
import { dumpDatabase, refused, useWorld } from '../../support/sharedWorld.js';

const { company } = readSettings('stand-in', {
  COMPANY_NAME: 'Alpes Chauffeurs',
  COMPANY_SIREN: '123 456 824',
  COMPANY_ADDRESS: '4 quai des Allobroges, 73200 Albertville',
});
const world = useWorld({ settings: { company } });

const download = ({ token }, url) =>
  world.app.inject({ url, headers: { authorization: `Bearer ${token}` } });
const pdfAt = async (client, url) => (await download(client, url)).rawPayload;
const textOf = async (pdf) =>
  (await extractText(new Uint8Array(pdf))).text.join(' ').replace(/\s+/g, ' ');
const assertSays = (text, ...parts) =>
  assert.deepEqual(
    parts.filter((part) => !text.includes(part)),
    [],
    text,
  );
const lettersAbout = (rider, subject) =>
  world.service.mailer.sent.filter(
    (letter) => letter.to === rider.email && subject.test(letter.subject),
  );

/** A completed trip of €220. */
async function paidTrip(profile, prepare) {
  const started = await startedTrip(world, profile);
  await prepare?.(started);
  await started.complete(22_000 - started.fare);
  return { ...started, invoiceUrl: `/trips/${started.trip.id}/invoice` };
}

const billCompany = ({ rider }) =>
  rider.try('PUT', '/me/billing', {
    company: 'Dvořák & Fils',
    address: '12 rue Royale\n74000 Annecy',
    vatNumber: 'fr 83 404833048',
    siren: '404 833 048 00022',
  });

test('a fare taken in two captures has one invoice, with what French law asks', async () => {
  const { rider, invoiceUrl, view } = await paidTrip({ language: 'fr' }, billCompany);
  assert.equal((await view()).invoices.length, 1);
  assertSays(
    await textOf(await pdfAt(rider, invoiceUrl)),
    ...['Facture F-000001', '13/01/2027', 'Megève', 'AB-123-CD', '40 €'],
    ...['Alpes Chauffeurs', '73200 Albertville', 'SIREN 123 456 824', 'FR40123456824'],
    ...['Dvořák & Fils', '74000 Annecy', 'SIREN 404833048', 'FR83404833048'],
    ...['Total HT 200,00 €', 'TVA 10 % 20,00 €', 'Total TTC 220,00 €'],
  );
});

test('any name is printed in its own letters', async () => {
  const names = [
    'Łukasz',
    'Nguyễn',
    'Şükrü',
    'Жанна',
    'Σοφία',
    '王小明',
    '김민준',
    'さくら',
    'สมชาย',
  ];
  const { rider, invoiceUrl } = await paidTrip({ name: names.join(' ') });
  assertSays(await textOf(await pdfAt(rider, invoiceUrl)), ...names);
});

test('an invoice never changes, except that deleting the account removes the buyer', async (t) => {
  const { rider, operator, invoiceUrl, refund, view } = await paidTrip(
    { name: 'Anaïs Roux' },
    billCompany,
  );
  const issued = await pdfAt(rider, invoiceUrl);
  await rider.patch('/me', { name: 'Other Name', language: 'fr' });
  await rider.delete('/me/billing');
  world.service.settings.company = { ...company, name: 'New Owner' };
  t.after(() => (world.service.settings.company = company));
  await refund(1100);
  assert.ok(issued.equals(await pdfAt(rider, invoiceUrl)));
  assert.equal((await view()).company.name, 'Alpes Chauffeurs');

  await billCompany({ rider });
  await rider.delete('/me');
  const text = await textOf(await pdfAt(operator, invoiceUrl));
  assertSays(text, 'F-000001', '220,00 €', 'Alpes Chauffeurs', 'Account deleted');
  assert.doesNotMatch(text + (await dumpDatabase(world)), /Roux|Dvořák|Other Name|Royale/);
});

test('the receipt is mailed with its invoice, and a refund with its credit note', async () => {
  const { rider, invoiceUrl, refund, view } = await paidTrip();
  await world.advance(600);
  await refund(1100);
  await world.advance(600);
  const [receipt, ...more] = lettersAbout(rider, /receipt/);
  assert.deepEqual(more, []);
  assertSays(receipt.text, '€220.00', 'Test Driver, AB-123-CD', 'F-000001');
  assert.ok((await buffer(receipt.attachments[0].content)).equals(await pdfAt(rider, invoiceUrl)));

  assertSays(lettersAbout(rider, /refund/)[0].text, 'Refunded: €11.00', '€209.00', '€19.00');
  const creditNote = await pdfAt(rider, `/invoices/${(await view()).invoices[1].id}`);
  assertSays(await textOf(creditNote), 'Avoir', 'A-000001', 'F-000001', '10,00 €', '11,00 €');
});

test('a trip that the bank does not pay has no invoice, and its receipt says what is owed', async () => {
  const { rider, invoiceUrl } = await paidTrip({}, () =>
    failCalls(world, 'capture authorise', 'decline'),
  );
  await world.advance(600);
  await refused(rider.get(invoiceUrl), 'no_invoice');
  assertSays(lettersAbout(rider, /receipt/)[0].text, 'Still to pay: €220.00');
});

test('numbers have no gap, after a transaction that dies and among charges made at once', async () => {
  const { rider, trip } = await paidTrip();
  const dying = inTransaction(world.service, async (tx) => {
    await issue(tx, await findTrip(tx, trip.id), { kind: 'invoice', amount: 100 });
    throw new Error('killed');
  });
  await assert.rejects(dying, /killed/);
  const booked = [];
  while (booked.length < 5) booked.push(await world.book(rider, { scheduledFor: world.in(3600) }));
  await Promise.all(booked.map(({ id }) => rider.post(`/trips/${id}/cancel`)));
  await world.advance(1);
  const { trips } = await rider.get('/trips?when=past');
  assert.deepEqual(
    trips.flatMap(({ invoices }) => invoices.map(({ number }) => number)).sort(),
    [1, 2, 3, 4, 5, 6].map((serial) => `F-00000${serial}`),
  );
});

async function csvOf(operator, from, to) {
  const { body } = await download(operator, `/reports/trips.csv?from=${from}&to=${to}`);
  assert.ok(body.startsWith('\uFEFF'));
  return Papa.parse(body, { delimiter: ';', header: true, skipEmptyLines: true }).data;
}

test('a period’s totals agree with the ledger, the papers and the CSV to the cent', async () => {
  const { operator, refund } = await paidTrip();
  for (const amount of [1005, 333]) await refund(amount);
  const { rider, fare } = await paidTrip({}, () => failCalls(world, 'authorise', 'decline'));
  world.service.gateway.injectFaults();
  const other = await world.rider();
  const { id } = await world.book(other, { scheduledFor: world.in(3600) });
  await other.post(`/trips/${id}/cancel`);

  const totals = await operator.get('/reports/totals?from=2027-01-01&to=2027-01-31');
  const { rows } = await world.service.db.execute(
    sql`select kind, sum(amount)::int as amount from ledger where status = 'succeeded' group by kind`,
  );
  const inLedger = (name) => rows.find(({ kind }) => kind === name).amount;
  const csv = await csvOf(operator, '2027-01-01', '2027-01-31');
  const inCsv = (column) => sum(csv, (row) => Number(row[column].replace(',', '')));
  const { charged, refunded, vat, owed, invoices, creditNotes } = totals;
  assert.deepEqual([totals.trips, totals.completed, totals.cancelled, csv.length], [3, 2, 1, 3]);
  assert.deepEqual([charged, refunded], [inLedger('capture'), inLedger('refund')]);
  assert.deepEqual(
    [charged, refunded, vat],
    [invoices.amount, creditNotes.amount, invoices.vat - creditNotes.vat],
  );
  assert.deepEqual(
    [charged, refunded, vat, owed],
    ['Charged', 'Refunded', 'VAT', 'Owed'].map(inCsv),
  );
  assert.deepEqual([owed, (await rider.get('/me/debt')).owed], [22_000 - fare, 22_000 - fare]);
  assert.deepEqual(
    totals.drivers.map(({ fares }) => fares),
    [22_000, 22_000],
  );
});

test('a fare that is refunded in parts leaves no cent of VAT', async () => {
  const { operator, refund, view } = await paidTrip();
  for (const amount of [500, 500, 500, 20_500]) await refund(amount);
  const totals = await operator.get('/reports/totals?from=2027-01-01&to=2027-01-31');
  assert.deepEqual(
    [(await view()).vat, totals.vat, totals.invoices.vat, totals.creditNotes.vat],
    [0, 0, 2000, 2000],
  );
});

test('a long CSV has each trip once, although they all ended at the same instant', async () => {
  const { operator, trip } = await paidTrip();
  await world.service.db.execute(sql`
    with copies as (
      insert into trips select copy.* from trips t,
        (select gen_random_uuid() as id from generate_series(1, 1050)) ids,
        jsonb_populate_record(t, jsonb_build_object('id', ids.id)) copy
      where t.id = ${trip.id} returning id, rider_id)
    insert into payments (trip_id, rider_id) select * from copies`);
  const references = (await csvOf(operator, '2027-01-01', '2027-01-31')).map(
    (row) => row.Reference,
  );
  assert.deepEqual([references.length, new Set(references).size], [1051, 1051]);
});

test('a pickup is on time up to five minutes late', async () => {
  const [first, second] = [await paidTrip(), await paidTrip()];
  for (const [{ trip }, late] of [
    [first, '300 s'],
    [second, '301 s'],
  ]) {
    await world.service.db.execute(
      sql`update trips set promised_at = arrived_at - ${late}::interval where id = ${trip.id}`,
    );
  }
  const { timedPickups, onTime } = await first.operator.get(
    '/reports/totals?from=2027-01-13&to=2027-01-13',
  );
  assert.deepEqual([timedPickups, onTime], [2, 1]);
});

test('the CSV keeps to Alpine days, and users’ text stays text', async () => {
  await world.setClock('2027-01-31T23:59:00+01:00');
  const { operator } = await paidTrip({ name: '=HYPERLINK("x";"é")' });
  await world.advance(120);
  await paidTrip({ name: '007' });
  await operator.patch('/me', { language: 'fr' });
  const cells = async (from, to) =>
    (await csvOf(operator, from, to)).map((row) => [row.Fin, row.Client, row['Net TTC']]);
  assert.deepEqual(await cells('2027-01-01', '2027-01-31'), [
    ['31/01/2027 23:59', `'=HYPERLINK("x";"é")`, '220,00'],
  ]);
  assert.deepEqual(await cells('2027-02-01', '2027-02-01'), [
    ['01/02/2027 00:01', "'007", '220,00'],
  ]);
  await refused(operator.get('/reports/totals?from=2027-02-02&to=2027-02-01'), 'invalid_period');
  await refused(operator.get('/reports/trips.csv?from=2027-02-30&to=2027-03-01'), 'invalid_period');
});
