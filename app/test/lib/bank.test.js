import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { api } from '../../src/lib/api';
import { throughBank } from '../../src/lib/bank';
import { holdOutcome } from '../../src/utils/money';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  dismissAuthSession: jest.fn(),
}));

const CHALLENGE = {
  code: 'authentication_required',
  status: 402,
  body: { actionUrl: 'https://bank.example/3ds', visitId: 'v' },
};
const STAYS_OPEN = new Promise(() => {});

/** Books with a challenged card. The browser ends with `session`, and the server gives `answers`. */
async function book(session, answers) {
  openAuthSessionAsync.mockResolvedValue(session);
  jest.spyOn(api, 'get').mockImplementation(async () => {
    const answer = answers.shift();
    if (answer instanceof Error) throw answer;
    return { done: answer };
  });
  const call = jest.fn().mockRejectedValueOnce(CHALLENGE).mockResolvedValue('booked');
  const outcome = throughBank(call).catch(({ code }) => code);
  await jest.advanceTimersByTimeAsync(10_000);
  return [await outcome, call.mock.calls.length];
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

test('the page closes by itself once the bank has decided, even after a gap in the signal', async () => {
  expect(await book(STAYS_OPEN, [false, new Error('offline'), true])).toEqual(['booked', 2]);
  expect(openAuthSessionAsync.mock.calls[0].slice(0, 2)).toEqual([
    'https://bank.example/3ds',
    'mountainride://bank-return',
  ]);
  expect(dismissAuthSession).toHaveBeenCalled();
});

test.each([
  ['sent back before the verdict waits for it', 'success', [false, true], ['booked', 2]],
  ['who closes the page after approving elsewhere is booked', 'cancel', [true], ['booked', 2]],
  ['who closes the page books nothing', 'dismiss', [false], ['bank_abandoned', 1]],
])('a rider %s', async (name, type, answers, expected) => {
  expect(await book({ type }, answers)).toEqual(expected);
});

test('a hold is said to be released only once it is', () => {
  expect(holdOutcome({ payment: { held: 0 } })).toMatch(/is released/);
  expect(holdOutcome({ payment: { held: 9400 } })).toMatch(/asked the bank to release the €94/);
});
