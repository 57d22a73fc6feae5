import { sendWithQuote } from '../../src/hooks/booking/useQuote';

const quote = (id, total, scheduledFor = null) => ({ id, scheduledFor, fares: { van: { total } } });

function expiring(renewed) {
  const query = { data: quote('old', 9000), refetch: async () => ({ data: renewed }) };
  const send = async ({ id }) => {
    if (id === 'old') throw Object.assign(new Error(), { code: 'quote_expired' });
    return `booked with ${id}`;
  };
  return sendWithQuote(query, 'van', send);
}

test('an expired quote is replaced by one on the same terms', async () => {
  expect(await expiring(quote('new', 9000))).toBe('booked with new');
});

test.each([
  ['a higher price', quote('new', 10800)],
  ['a lower price', quote('new', 7500)],
  ['another pickup time', quote('new', 9000, '2027-02-13T08:00:00.000Z')],
])('nothing is sent for %s', async (_, renewed) => {
  expect(await expiring(renewed)).toBeNull();
});

test('any other refusal reaches the rider, with no new quote', async () => {
  const query = { data: quote('old', 9000), refetch: jest.fn() };
  const declined = Object.assign(new Error('Declined'), { code: 'card_declined' });
  await expect(sendWithQuote(query, 'van', () => Promise.reject(declined))).rejects.toBe(declined);
  expect(query.refetch).not.toHaveBeenCalled();
});
