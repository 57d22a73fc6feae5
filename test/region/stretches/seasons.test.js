import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closedInSeason, STRETCHES } from '#region/stretches/index.js';
import { CROSSINGS } from '../../support/crossings.js';

const isClosed = (id, date) => closedInSeason(date).includes(id);

test('a season includes its first and last day, and runs over the new year', () => {
  const days = [
    '2026-10-31',
    '2026-11-01',
    '2026-12-31',
    '2027-01-01',
    '2028-02-29',
    '2027-06-12',
    '2027-06-13',
  ];
  assert.deepEqual(
    days.map((day) => isClosed('iseran', day)),
    [false, true, true, true, true, true, false],
  );
});

test('in July only the roads that are never driven are closed', () => {
  assert.deepEqual(closedInSeason('2027-07-15').sort(), ['loze', 'parpaillon', 'sarenne']);
});

test('in January 30 passes are closed, and no tunnel, resort road or cleared pass', () => {
  const closed = STRETCHES.filter(({ id }) => isClosed(id, '2027-01-15'));
  assert.equal(closed.length, 30);
  assert.ok(closed.every(({ kind }) => kind === 'pass'));
  assert.ok(isClosed('ramaz', '2027-01-15'));
  assert.ok(!isClosed('lautaret', '2027-01-15'));
});

test('every row of the table is well formed', () => {
  assert.equal(new Set(STRETCHES.map(({ id }) => id)).size, STRETCHES.length);
  for (const { id, kind, season, gates, serves } of STRETCHES) {
    assert.ok(serves.length > 0, id);
    assert.match(kind, /^(pass|tunnel|access)$/, id);
    assert.ok(gates.length >= 2, id);
    assert.ok(
      gates.every(({ lat, lng }) => lat > 43 && lat < 47 && lng > 4 && lng < 8),
      id,
    );
    if (!season?.from) continue;
    assert.match(`${season.from} ${season.to}`, /^\d\d-\d\d \d\d-\d\d$/, id);
    assert.ok(season.from > season.to, `${id}: a season must run over the new year`);
  }
});

test('every stretch that has a road is tried between two places', () => {
  const untried = STRETCHES.filter(({ id }) => !CROSSINGS[id]).map(({ id }) => id);
  assert.deepEqual(untried, ['parpaillon']);
});
