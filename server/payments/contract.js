import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

const AMOUNT = 5000;

/** What the server relies on in a PaymentGateway, as named checks. They make real calls. */
export function gatewayContract(gateway, { goodNumber, decliningNumber }) {
  const key = randomUUID;
  const save = (number) =>
    gateway.saveCard({ number, expMonth: 12, expYear: new Date().getFullYear() + 2, cvc: '123' });
  const succeeded = (answer) => {
    assert.equal(answer?.ok, true, `refused: ${answer?.reason}`);
    return answer;
  };
  const assertRefused = (answer) => {
    assert.equal(answer?.ok, false, 'it was accepted');
    assert.ok(typeof answer.reason === 'string' && answer.reason, 'the refusal has no reason');
  };
  const holdRequest = async () => ({
    key: key(),
    amount: AMOUNT,
    cardToken: succeeded(await save(goodNumber)).token,
  });
  const hold = async () => succeeded(await gateway.authorise(await holdRequest())).id;
  const capture = (holdId, amount, repeat = key()) =>
    gateway.capture({ key: repeat, holdId, amount });
  const refund = (chargeId, amount, repeat = key()) =>
    gateway.refund({ key: repeat, chargeId, amount });

  return {
    async 'a saved card has a brand, and a token that does not hold its number'() {
      const { token, brand } = succeeded(await save(goodNumber));
      assert.ok(
        typeof brand === 'string' && typeof token === 'string' && !token.includes(goodNumber),
      );
    },
    async 'a hold has an id, and lasts more than three days'() {
      const { id, lapsesAt } = succeeded(await gateway.authorise(await holdRequest()));
      assert.equal(typeof id, 'string');
      assert.ok(new Date(lapsesAt) - Date.now() > 3 * 86_400_000, `it lapses at ${lapsesAt}`);
      succeeded(await gateway.release({ key: key(), holdId: id }));
    },
    async 'a declined card is refused with a reason, and does not throw'() {
      const saved = await save(decliningNumber);
      assertRefused(
        saved.ok
          ? await gateway.authorise({ key: key(), amount: AMOUNT, cardToken: saved.token })
          : saved,
      );
    },
    async 'the same key makes one hold, even when sent twice at once'() {
      const request = await holdRequest();
      const [first, second] = await Promise.all([
        gateway.authorise(request),
        gateway.authorise(request),
      ]);
      assert.equal(succeeded(first).id, succeeded(second).id);
      succeeded(await gateway.release({ key: key(), holdId: first.id }));
    },
    async 'no more can be captured than was held, and the hold can then still be released'() {
      const holdId = await hold();
      assertRefused(await capture(holdId, AMOUNT + 1));
      succeeded(await gateway.release({ key: key(), holdId }));
    },
    async 'a hold is captured once, in part or whole, and the same key gives the same charge'() {
      const [holdId, repeat] = [await hold(), key()];
      const { id } = succeeded(await capture(holdId, 1000, repeat));
      assert.equal(succeeded(await capture(holdId, 1000, repeat)).id, id);
      assertRefused(await capture(holdId, 1000));
    },
    async 'a released hold cannot be captured, and releasing it again is harmless'() {
      const release = { key: key(), holdId: await hold() };
      succeeded(await gateway.release(release));
      succeeded(await gateway.release(release));
      assertRefused(await capture(release.holdId, AMOUNT));
    },
    async 'refunds add up to the charge and no more, and the same key refunds once'() {
      const [{ id }, repeat] = [succeeded(await capture(await hold(), AMOUNT)), key()];
      succeeded(await refund(id, 2000, repeat));
      succeeded(await refund(id, 2000, repeat));
      succeeded(await refund(id, AMOUNT - 2000));
      assertRefused(await refund(id, 1));
    },
  };
}
