import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';

/** A hash that cannot be guessed without the secret, even of a RUT or a 6-digit code. */
export function keyedHash(
  secret: string,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', secret)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}

export function sameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(
    hash('sha256', given, 'buffer'),
    hash('sha256', expected, 'buffer'),
  );
}

function sealingKey(secret: string): Buffer {
  return Buffer.from(keyedHash(secret, 'seal', ''), 'base64url');
}

/** Encrypts text that must wait in the database without being readable there. */
export function seal(secret: string, text: string): string {
  const iv = randomBytes(12);
  const cipher = createCipheriv(CIPHER, sealingKey(secret), iv);
  const body = Buffer.concat([cipher.update(text), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), body]).toString('base64');
}

export function unseal(secret: string, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(
    CIPHER,
    sealingKey(secret),
    bytes.subarray(0, 12),
  );
  decipher.setAuthTag(bytes.subarray(12, 28));
  return Buffer.concat([
    decipher.update(bytes.subarray(28)),
    decipher.final(),
  ]).toString();
}
