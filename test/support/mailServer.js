import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * An SMTP server on loopback, with no STARTTLS, for the length of a test. It answers each recipient
 * with the next of `replies` (a status, or 'hang'), and accepts once they are used up.
 */
export async function startMailServer(t, replies = []) {
  const letters = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo(address, session, done) {
      const reply = replies.shift();
      if (reply !== 'hang') done(reply && Object.assign(new Error('No'), { responseCode: reply }));
    },
    async onData(stream, { envelope }, done) {
      letters.push({ to: envelope.rcptTo[0].address, content: await text(stream) });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const codeFor = (email) =>
    /sign-in code is (\d{6})/.exec(
      letters.findLast(({ to, content }) => to === email && content.includes('sign-in code'))
        .content,
    )[1];
  return { url: `smtp://127.0.0.1:${server.server.address().port}`, letters, codeFor };
}
