import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

// An answer may hold a link's token, or the words of somebody who then deletes their account. It is
// stored under the caller's own key, of which we keep only a hash.

const CIPHER = 'aes-256-gcm';

const secretOf = (key) => createHmac('sha256', key).update('answer').digest();

export function seal(text, key) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, secretOf(key), nonce);
  const sealed = Buffer.concat([cipher.update(text), cipher.final()]);
  return [nonce, cipher.getAuthTag(), sealed].map((part) => part.toString('base64')).join(' ');
}

export function unseal(stored, key) {
  const [nonce, tag, sealed] = stored.split(' ').map((part) => Buffer.from(part, 'base64'));
  const decipher = createDecipheriv(CIPHER, secretOf(key), nonce).setAuthTag(tag);
  return Buffer.concat([decipher.update(sealed), decipher.final()]).toString();
}
