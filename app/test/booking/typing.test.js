import { cardForm, groupCardNumber, groupExpiry } from '../../src/utils/cardInput';
import { flightOf } from '../../src/utils/draft';
import { flightProblem } from '../../src/utils/tripDetails';

test.each(['LX1234', 'u2 1234', 'ba-7', 'EZY8467'])(
  '%s raises no complaint at any letter',
  (flight) => {
    for (let length = 0; length <= flight.length; length++)
      expect(flightProblem(flight.slice(0, length), { finished: false })).toBeNull();
    expect(flightProblem(flight, { finished: true })).toBeNull();
  },
);

test.each([
  ['ABC', false, 'invalid_flight_number'],
  ['LX12345', false, 'invalid_flight_number'],
  ['XYZ1', false, 'invalid_flight_number.three_letters'],
  ['LX', true, 'invalid_flight_number'],
  [' ', true, 'invalid_flight_number.missing'],
])('the flight "%s" (finished: %s) is %s', (typed, finished, problem) => {
  expect(flightProblem(typed, { finished })).toBe(problem);
});

test('a flight number stays out of a trip with no airport', () => {
  expect(flightOf({ flightNumber: 'ABCDE' }, null)).toEqual({});
});

test('a pasted card number is grouped in fours', () => {
  expect(groupCardNumber(' 4242-4242 42424242\n')).toBe('4242 4242 4242 4242');
});

test.each([
  ['0440', '04/40'],
  ['4', '04'],
  ['1/40', '01/40'],
  ['12 / 2040', '12/2040'],
  ['04/', '04'],
])('the expiry "%s" reads %s', (typed, shown) => {
  expect(groupExpiry(typed)).toBe(shown);
});

test("the card form gives the server's card, or names the field that is wrong", () => {
  const typed = { number: '4242 4242 4242 4242', expiry: '04/60', cvc: '123' };
  expect(cardForm.parse(typed)).toEqual({
    number: '4242424242424242',
    expMonth: 4,
    expYear: 2060,
    cvc: '123',
  });
  const problem = (expiry) => cardForm.safeParse({ ...typed, expiry }).error.issues[0];
  expect(problem('13/60')).toMatchObject({ path: ['expiry'], message: 'invalid_expiry' });
  expect(problem('04')).toMatchObject({ message: 'invalid_expiry' });
  expect(problem('04/20')).toMatchObject({ message: 'card_expired' });
});
