import { ALERT_KINDS } from '#rules/alerts.js';
import { someTypedPapers, typedPapers, typePapers } from '../../src/components/account/PaperFields';
import { ALERT_LOOKS, lookOf } from '../../src/components/alerts/kinds';
import { i18n } from '../../src/i18n';
import { authorOf } from '../../src/utils/chat';
import { lanesOf, linkOf, spanOf, totalsOf } from '../../src/utils/timeline';

beforeAll(() => i18n.changeLanguage('en'));

const at = (time) => `2027-02-13T${time}:00+01:00`;
const trip = (id, from, to) => ({ id, pickupAt: at(from), freeAt: at(to) });
const hasText = (key) => Boolean(i18n.getResource('en', 'translation', key));

test('trips with no driver share a line unless they overlap', () => {
  const lanes = lanesOf([
    trip('c', '10:00', '11:00'),
    trip('a', '08:00', '10:00'),
    trip('b', '09:00', '09:30'),
  ]);
  expect(lanes.map((legs) => legs.map(({ tripId }) => tripId))).toEqual([['a', 'c'], ['b']]);
});

test('a day spans its first empty drive and its last ride, and counts what is late or tight', () => {
  const legs = [
    { ...trip('a', '05:10', '06:30'), status: 'done', emptyMin: 40, lateMin: 20 },
    { ...trip('b', '12:00', '13:00'), status: 'confirmed', lateMin: 5 },
    { ...trip('c', '21:00', '22:15'), status: 'confirmed', lateMin: 6 },
  ];
  const day = {
    from: at('00:00'),
    to: at('24:00'),
    unplanned: [],
    drivers: [{ shifts: [], legs }],
  };
  expect(spanOf(day)).toEqual({ from: Date.parse(at('04:00')), to: Date.parse(at('23:00')) });
  expect(legs.map(linkOf)).toEqual([null, 'tight', 'late']);
  expect(totalsOf(day)).toEqual({ trips: 3, drivers: 1, unplanned: 0, late: 1, tight: 1 });
});

test('every kind of alert has its advice and its remedies, and an unknown one is still drawn', () => {
  expect(Object.keys(ALERT_LOOKS).sort()).toEqual(Object.keys(ALERT_KINDS).sort());
  const keys = Object.keys(ALERT_KINDS).flatMap((kind) => [
    `alerts.advice.${kind}`,
    ...lookOf(kind).remedies.map((name) => `operate.${name}`),
  ]);
  expect(keys.filter((key) => !hasText(key))).toEqual([]);
  expect(lookOf('from_the_future').remedies).toEqual([]);
  expect(i18n.t(`event.${'from_the_future'}`)).toBe('Another event');
});

test.each(['31/03/2031', ' 31.3.2031 ', '31-03-31', '31032031', '310331', '2031-03-31'])(
  'a paper’s date is read from %s',
  (licence) => {
    expect(someTypedPapers.parse({ ...typePapers({}), licence })).toEqual({
      licence: '2031-03-31',
    });
  },
);

test('a date that does not exist, or one that is missing, is refused', () => {
  const { error } = typedPapers.safeParse({
    licence: '31/02/2031',
    professionalCard: '',
    insurance: '03/31/2031',
  });
  expect(error.issues.map(({ path }) => path[0])).toEqual(
    expect.arrayContaining(['licence', 'professionalCard', 'insurance']),
  );
});

test('the chat names a former driver as such, and an operator as support', () => {
  const authors = [
    { senderId: 'luc', senderRole: 'driver', senderName: 'Luc' },
    { senderId: 'ines', senderRole: 'driver', senderName: 'Inès' },
    { senderId: 'odile', senderRole: 'operator', senderName: '' },
  ].map((message) => authorOf(message, { driverId: 'ines' }));
  expect(authors).toEqual(['Luc (former driver)', 'Inès', 'Support']);
});
