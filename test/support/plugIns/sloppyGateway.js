import { randomUUID } from 'node:crypto';

const agree = async () => ({
  ok: true,
  id: randomUUID(),
  token: 'token',
  brand: 'visa',
  lapsesAt: '2999-01-01',
});

/** Ignores idempotency keys and limits. */
export default () => ({
  saveCard: agree,
  authorise: agree,
  capture: agree,
  release: agree,
  refund: agree,
});
