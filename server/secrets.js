import { createHash, randomBytes } from 'node:crypto';

export const randomSecret = (bytes = 32) =>
  randomBytes(bytes).toString('base64url');

export const digestOf = text =>
  createHash('sha256').update(text).digest('base64url');
