import { randomUUID } from 'node:crypto';

/** What the server relies on in a PushSender, as named checks: each call must settle well, in time. */
export function pushContract(sender, { deviceToken }) {
  const send = (token, id = randomUUID()) =>
    sender.send(
      randomUUID(),
      'Mountain Ride',
      'Test: « Megève » <b> & ⛷',
      { id, type: 'reminder', tripId: null, threadId: null },
      token,
    );

  return {
    async 'a token can be registered more than once'() {
      await sender.register(deviceToken);
      await sender.register(deviceToken);
    },
    'a notification is sent, whatever its characters': () => send(deviceToken),
    'a user without a token is no error': () => send(null),
    async 'the same notification can be sent again'() {
      const id = randomUUID();
      await send(deviceToken, id);
      await send(deviceToken, id);
    },
  };
}
