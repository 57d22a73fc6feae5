import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { refusalText } from '#rules/refusals/index.js';
import { phone } from '#rules/schemas/account.js';
import { newCard } from '#rules/schemas/card.js';
import { instant } from '#rules/schemas/fields.js';
import { codeCheck } from '#rules/schemas/signIn.js';
import { flightNumber, note } from '#rules/schemas/trip.js';

const problem = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test('case, spaces and hyphens do not matter in a flight number', () => {
  for (const typed of ['LX1234', 'lx 1234', ' Lx-1234 ', 'LX\u00a01234'])
    assert.equal(flightNumber.parse(typed), 'LX1234');
  assert.equal(flightNumber.parse('u2 7'), 'U27');
});

test('a wrong flight number is refused, and a three-letter one is shown the right form', () => {
  for (const typed of ['ABCDE', 'LX', 'LX12345'])
    assert.equal(problem(flightNumber, typed), 'invalid_flight_number');
  assert.match(refusalText(problem(flightNumber, 'xyz 1234'), 'en'), /LX1234 for SWR1234/);
});

test('phone numbers are read as typed, French by default', () => {
  for (const typed of ['06 12 34 56 78', '06.12.34.56.78', '+33 (0)6 12-34-56-78', '0033612345678'])
    assert.equal(phone.parse(typed), '+33612345678');
  assert.equal(phone.parse('+44 7700 900123'), '+447700900123');
  assert.equal(problem(phone, '06 12'), 'invalid_phone');
});

test('e-mails, codes and cards may be pasted loosely', () => {
  assert.deepEqual(codeCheck.parse({ email: ' Ana@Example.COM\n', code: '012 345' }), {
    email: 'ana@example.com',
    code: '012345',
  });
  assert.deepEqual(
    newCard.parse({ number: '4242 4242-4242 4242', expMonth: '03', expYear: 31, cvc: ' 123' }),
    {
      number: '4242424242424242',
      expMonth: 3,
      expYear: 2031,
      cvc: '123',
    },
  );
});

test('a note takes 300 characters of any script, but nothing that cannot be stored', () => {
  assert.equal(note.parse('é'.repeat(300)).length, 300);
  assert.equal(note.parse('⛷️ 🎿'), '⛷️ 🎿');
  assert.deepEqual(
    ['é'.repeat(301), 'a\0b', '\ud800'].map((text) => problem(note, text)),
    ['note_too_long', 'unreadable_text', 'unreadable_text'],
  );
});

test('every refusal is worded once, in both languages', async () => {
  const files = readdirSync(new URL('../../rules/refusals', import.meta.url));
  const subjects = await Promise.all(files.map((file) => import(`#rules/refusals/${file}`)));
  const refusals = subjects.flatMap((subject) => Object.entries(subject.default ?? {}));
  assert.equal(new Map(refusals).size, refusals.length);
  for (const [key, { en, fr }] of refusals) assert.ok(en && fr, key);
});

test('an instant may leave out its seconds or its offset’s colon, but not its offset', () => {
  for (const written of ['10:00+01:00', '10:00:00+0100', '09:00Z', '08:00:00.000-0100'])
    assert.equal(instant.parse(`2027-01-16T${written}`).toISOString(), '2027-01-16T09:00:00.000Z');
  for (const written of ['2027-01-16T10:00', '2027-02-30T10:00Z', 1800000000000, ['10:00']])
    assert.equal(problem(instant, written), 'invalid_time');
});
