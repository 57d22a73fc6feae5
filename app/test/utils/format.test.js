import { i18n } from '../../src/i18n';
import { noteServerTime } from '../../src/lib/serverClock';
import {
  formatCountdown,
  formatDay,
  formatMinutes,
  formatMoney,
  formatClock,
} from '../../src/utils/format';
import { parseAmount } from '../../src/utils/typedAmount';

const plain = (text) => text.replace(/\s/g, ' ');

beforeEach(() => i18n.changeLanguage('en'));

test('money follows the language, and drops its cents only when there are none', async () => {
  expect([22100, 1250].map((cents) => formatMoney(cents))).toEqual(['€221', '€12.50']);
  expect(formatMoney(22100, { exact: true })).toBe('€221.00');
  await i18n.changeLanguage('fr');
  expect(plain(formatMoney(123450))).toBe('1 234,50 €');
});

test('times are Alpine in winter and in summer', () => {
  expect(formatClock('2027-01-15T21:30:00Z')).toBe('22:30');
  expect(formatClock('2027-07-15T21:30:00Z')).toBe('23:30');
});

test("days are counted on the server's clock, in the Alps, also over a clock change", () => {
  noteServerTime(Date.parse('2027-03-27T23:30:00Z'));
  expect(formatDay('2027-03-27T22:59:00Z')).toBe('Yesterday');
  expect(formatDay('2027-03-28T21:59:00Z')).toBe('Today');
  expect(formatDay('2027-03-28T22:00:00Z')).toBe('Tomorrow');
  expect(formatDay('2026-12-31T12:00:00Z')).toMatch(/31 Dec 2026/);
});

test('durations and countdowns', () => {
  expect([59, 59.6, 65].map(formatMinutes).map(plain)).toEqual(['59 min', '1 h', '1 h 05']);
  expect([-3, 0.2, 65].map(formatCountdown)).toEqual(['0:00', '0:01', '1:05']);
});

test('a typed sum is read to the cent, or not at all', () => {
  expect(['12', '12,5', '€ 12.50', '1 200,05 €', '19.99'].map(parseAmount)).toEqual([
    1200, 1250, 1250, 120005, 1999,
  ]);
  for (const unclear of ['', '1,234', '1.234,50', '-5', '1e3', 'ten']) {
    expect(parseAmount(unclear)).toBeNull();
  }
});
