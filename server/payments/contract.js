import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, MINUTE, SECOND } from '#rules/time.js';
import { RIDER_NEEDED } from './gateway.js';

const AMOUNT = 5000;
const LONGEST_VERDICT = MINUTE;

function succeeded(answer) {
  assert.equal(answer?.ok, true, `refused: ${answer?.reason}`);
  return answer;
}

function assertRefused(answer) {
  assert.equal(answer?.ok, false, 'it was accepted');
  assert.ok(typeof answer.reason === 'string' && answer.reason, 'the refusal has no reason');
}

function assertWaitsForRider(answer) {
  assert.equal(answer?.pending, true, 'it does not wait for the rider');
  assert.equal(typeof answer.actionUrl, 'string', 'it has no actionUrl');
}

/** The gateway's calls as the checks make them: with a fresh key, and waiting for a late verdict. */
function callsTo(gateway, { cards, returnUrl }) {
  async function verdict(operation, given) {
    const request = { key: randomUUID(), ...given };
    const deadline = Date.now() + LONGEST_VERDICT;
    const first = await gateway[operation](request);
    let answer = first;
    while (answer?.pending && !answer.actionUrl) {
      assert.ok(gateway.lookUp, 'a pending answer needs lookUp');
      assert.ok(Date.now() < deadline, 'no verdict came within a minute');
      await sleep(SECOND);
      answer = await gateway.lookUp({ operation, id: first.id ?? null, ...request });
    }
    return answer && { id: first.id, ...answer };
  }
  const expYear = new Date().getFullYear() + 2;
  // A gateway that takes no numbers is given its sandbox's tokens in their place.
  const save = async (number) =>
    gateway.saveCard?.({ number, expMonth: 12, expYear, cvc: '123' }) ?? {
      ok: true,
      token: number,
    };
  const holdOn = ({ token: cardToken }) => ({
    key: randomUUID(),
    amount: AMOUNT,
    cardToken,
    riderPresent: true,
    returnUrl,
  });
  const holdRequest = async (card = cards.good) => holdOn(succeeded(await save(card)));
  return {
    save,
    holdOn,
    holdRequest,
    authorise: (request) => verdict('authorise', request),
    hold: async () => succeeded(await verdict('authorise', await holdRequest())).id,
    capture: (holdId, amount, repeat) => verdict('capture', { holdId, amount, ...repeat }),
    release: (holdId, repeat) => verdict('release', { holdId, ...repeat }),
    refund: (chargeId, amount, repeat) => verdict('refund', { chargeId, amount, ...repeat }),
  };
}

const sameKey = () => ({ key: randomUUID() });

const moneyChecks = (
  { save, holdOn, holdRequest, authorise, hold, capture, release, refund },
  cards,
) => ({
  async 'a hold has an id, and lasts more than three days'() {
    const { id, lapsesAt } = succeeded(await authorise(await holdRequest()));
    assert.equal(typeof id, 'string');
    assert.ok(new Date(lapsesAt) - Date.now() > 3 * DAY, `it lapses at ${lapsesAt}`);
    succeeded(await release(id));
  },
  async 'a good card can be held in the rider’s absence'() {
    const { id } = succeeded(await authorise({ ...(await holdRequest()), riderPresent: false }));
    succeeded(await release(id));
  },
  async 'a declined card is refused with a reason, and does not throw'() {
    const saved = await save(cards.declining);
    assertRefused(saved.ok ? await authorise(holdOn(saved)) : saved);
  },
  async 'the same key makes one hold, even when sent twice at once'() {
    const request = await holdRequest();
    const [first, second] = await Promise.all([authorise(request), authorise(request)]);
    assert.equal(succeeded(first).id, succeeded(second).id);
    succeeded(await release(first.id));
  },
  async 'no more can be captured than was held, and the hold can then still be released'() {
    const holdId = await hold();
    assertRefused(await capture(holdId, AMOUNT + 1));
    succeeded(await release(holdId));
  },
  async 'a hold is captured once, in part or whole, and the same key gives the same charge'() {
    const [holdId, repeat] = [await hold(), sameKey()];
    const { id } = succeeded(await capture(holdId, 1000, repeat));
    assert.equal(succeeded(await capture(holdId, 1000, repeat)).id, id);
    assertRefused(await capture(holdId, 1000));
  },
  async 'a released hold cannot be captured, and releasing it again is harmless'() {
    const [holdId, repeat] = [await hold(), sameKey()];
    succeeded(await release(holdId, repeat));
    succeeded(await release(holdId, repeat));
    assertRefused(await capture(holdId, AMOUNT));
  },
  async 'refunds add up to the charge and no more, and the same key refunds once'() {
    const [{ id }, repeat] = [succeeded(await capture(await hold(), AMOUNT)), sameKey()];
    succeeded(await refund(id, 2000, repeat));
    succeeded(await refund(id, 2000, repeat));
    succeeded(await refund(id, AMOUNT - 2000));
    assertRefused(await refund(id, 1));
  },
});

const numberChecks = ({ save }, { good }) => ({
  async 'a saved card has a brand, and a token that does not hold its number'() {
    const { token, brand } = succeeded(await save(good));
    assert.ok(typeof brand === 'string' && typeof token === 'string' && !token.includes(good));
  },
});

const lookUpChecks = ({ hold, capture, holdRequest }, lookUp) => ({
  async 'lookUp knows nothing of a call that was never made'() {
    assert.equal((await lookUp('authorise', await holdRequest())) ?? null, null);
  },
  async 'lookUp finds a charge by its key alone'() {
    const [holdId, repeat] = [await hold(), sameKey()];
    const { id } = succeeded(await capture(holdId, AMOUNT, repeat));
    assert.equal(succeeded(await lookUp('capture', { ...repeat, holdId, amount: AMOUNT })).id, id);
  },
});

const challengeChecks = ({ holdRequest, authorise, release }, lookUp, { challenged }) => ({
  async 'a challenge gives the bank’s page, and waits for the rider'() {
    const request = await holdRequest(challenged);
    const answer = await authorise(request);
    assertWaitsForRider(answer);
    assertWaitsForRider(await lookUp('authorise', request, answer.id));
  },
  async 'in the rider’s absence, a card that needs them is held or refused as such'() {
    const answer = await authorise({ ...(await holdRequest(challenged)), riderPresent: false });
    if (answer.ok) succeeded(await release(answer.id));
    else assert.equal(answer.reason, RIDER_NEEDED);
  },
});

const cardPageChecks = (gateway, lookUp, returnUrl) => ({
  async 'a card page has an address, and waits for the rider'() {
    const request = { key: randomUUID(), returnUrl };
    const answer = await gateway.openCardPage(request);
    assertWaitsForRider(answer);
    assertWaitsForRider(await lookUp('openCardPage', request, answer.id));
  },
});

/**
 * What the server relies on in a PaymentGateway, as named checks for the methods that it has. They
 * make real calls. `cards` are `good`, `declining` and, for a gateway that challenges, `challenged`.
 */
export function gatewayContract(gateway, { cards, returnUrl }) {
  const calls = callsTo(gateway, { cards, returnUrl });
  const lookUp = (operation, request, id = null) => gateway.lookUp({ operation, id, ...request });
  return {
    ...(gateway.saveCard && numberChecks(calls, cards)),
    ...moneyChecks(calls, cards),
    ...(gateway.lookUp && lookUpChecks(calls, lookUp)),
    ...(gateway.lookUp && cards.challenged && challengeChecks(calls, lookUp, cards)),
    ...(gateway.openCardPage && cardPageChecks(gateway, lookUp, returnUrl)),
  };
}
