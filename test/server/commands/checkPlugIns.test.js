import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHALLENGED_CARD } from '#server/payments/local/operations.js';
import { plugIn, runCommand } from '../../support/instance.js';

test('the local gateway, and a sender that behaves, meet their contracts', async () => {
  const { stdout } = await runCommand(['check-plug-ins', '--challenged-card', CHALLENGED_CARD], {
    PAYMENT_GATEWAY: plugIn('gateway'),
    PUSH_SENDER: plugIn('sender'),
  });
  assert.match(stdout, /^18 passed, 0 failed$/m);
});

test('a gateway with the five basic methods is checked for those', async () => {
  const { stdout } = await runCommand(['check-plug-ins'], {
    PAYMENT_GATEWAY: plugIn('firstGateway'),
  });
  assert.match(stdout, /^9 passed, 0 failed$/m);
});

test('a gateway that ignores keys and limits is told which promises it breaks', async () => {
  await assert.rejects(
    runCommand(['check-plug-ins'], { PAYMENT_GATEWAY: plugIn('sloppyGateway') }),
    {
      code: 1,
      stdout: /FAILED {2}the same key makes one hold[^]*FAILED {2}refunds add up/,
    },
  );
});
