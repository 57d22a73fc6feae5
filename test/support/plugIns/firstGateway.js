import { randomUUID } from 'node:crypto';

const WEEK = 7 * 86_400_000;
const refuse = (reason) => ({ ok: false, reason });

/** An owner's gateway with the five basic methods alone: it says yes or no, and forgets no key. */
class Gateway {
  answers = new Map();
  holds = new Map();

  once(key, act) {
    if (!this.answers.has(key)) this.answers.set(key, act());
    return this.answers.get(key);
  }

  saveCard({ number }) {
    return { ok: true, token: number.endsWith('0002') ? 'poor' : 'good', brand: 'visa' };
  }

  authorise({ key, amount, cardToken }) {
    return this.once(key, () => {
      if (cardToken === 'poor') return refuse('Insufficient funds');
      const id = randomUUID();
      this.holds.set(id, { held: amount, charged: 0 });
      return { ok: true, id, lapsesAt: new Date(Date.now() + WEEK) };
    });
  }

  capture({ key, amount, holdId }) {
    return this.once(key, () => {
      if (amount > this.holds.get(holdId).held) return refuse('More than is held');
      this.holds.set(holdId, { held: 0, charged: amount });
      return { ok: true, id: holdId };
    });
  }

  release({ holdId }) {
    this.holds.get(holdId).held = 0;
    return { ok: true };
  }

  refund({ key, amount, chargeId }) {
    return this.once(key, () => {
      if (amount > this.holds.get(chargeId).charged) return refuse('More than was charged');
      this.holds.get(chargeId).charged -= amount;
      return { ok: true };
    });
  }
}

export default () => new Gateway();
