import { scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { randomSecret } from '../secrets.js';

// scrypt's N, as a power of two. Each hash records its own, so it can be raised.
const COST = 15;

// Normalised, because a Japanese keyboard may type the same password full width.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, 32, {
    N: 2 ** cost,
    r: 8,
    p: 3,
    maxmem: 2 ** 28,
  });

export const hashPassword = async (password, cost = COST) => {
  const salt = randomSecret(16);
  const key = await derive(password, salt, cost);
  return ['scrypt', cost, salt, key.toString('base64url')].join(':');
};

/** Takes as long with no hash, so that timing does not reveal who has an account. */
export const matchesPassword = async (password, hash, costIfNone) => {
  if (!hash) {
    await hashPassword(password, costIfNone);
    return false;
  }
  const [, cost, salt, key] = hash.split(':');
  return timingSafeEqual(
    await derive(password, salt, Number(cost)),
    Buffer.from(key, 'base64url'),
  );
};
