import assert from 'node:assert/strict';
import { test } from 'node:test';
import { plugIn, runCommand } from '../../support/instance.js';

test('the local gateway, and a sender that behaves, meet their contracts', async () => {
  const { stdout } = await runCommand(['check-plug-ins'], {
    PAYMENT_GATEWAY: plugIn('gateway'),
    PUSH_SENDER: plugIn('sender'),
  });
  assert.match(stdout, /^12 passed, 0 failed$/m);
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
