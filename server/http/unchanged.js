import { hash } from 'node:crypto';

/** An `onSend` hook. An app without its socket polls, and is not sent again what it already has. */
export function skipUnchanged(request, reply, payload, done) {
  const isRead = request.user && request.method === 'GET' && reply.statusCode === 200;
  if (!isRead || typeof payload !== 'string') return done();
  const etag = `"${hash('sha1', payload, 'base64url')}"`;
  reply.header('etag', etag);
  // A proxy that compresses marks the tag as weak.
  if (!request.headers['if-none-match']?.endsWith(etag)) return done();
  reply.code(304);
  done(null, null);
}
