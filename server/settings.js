import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { Refusal } from '../rules/refusal.js';

const SECRET =
  'must be a random text of at least 32 characters. Make one with: openssl rand -base64 32';
const ID_SETTINGS = ['OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET'];

const wholeNumber = (least, most) => {
  const message = `must be a whole number from ${least} to ${most}.`;
  return z.coerce
    .number(message)
    .int(message)
    .min(least, message)
    .max(most, message);
};

const secureUrl = z.string().refine(value => {
  const { protocol, hostname } = URL.parse(value) ?? {};
  const isLoopback = ['127.0.0.1', 'localhost'].includes(hostname);
  return protocol === 'https:' || (protocol === 'http:' && isLoopback);
}, 'must be an https:// address.');

const COMMON = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  LOOKUPS_PER_MINUTE: wholeNumber(1, 1e9).default(120),
  SIGN_INS_PER_MINUTE: wholeNumber(1, 1e9).default(60),
});

const PRODUCTION = z.object({
  TOKEN_SECRET: z.string(SECRET).min(32, SECRET),
  HOST: z.string().default('127.0.0.1'),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list addresses or subnets, such as 10.0.0.0/8.',
        ),
      ),
    )
    .default(['loopback']),
  PUBLIC_URL: secureUrl.optional(),
  OIDC_ISSUER: secureUrl.optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
});

const read = (schema, env) => {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Refusal(
      error.issues
        .map(({ path, message }) => `${path[0]} ${message}`)
        .join('\n'),
    );
  }
  return data;
};

const thirdPartyIdOf = values => {
  if (!ID_SETTINGS.some(name => values[name])) {
    return null;
  }
  const missing = [...ID_SETTINGS, 'PUBLIC_URL'].filter(name => !values[name]);
  if (missing.length) {
    throw new Refusal(`The third-party ID also needs ${missing.join(', ')}.`);
  }
  return {
    issuer: values.OIDC_ISSUER,
    clientId: values.OIDC_CLIENT_ID,
    clientSecret: values.OIDC_CLIENT_SECRET,
    origins: [new URL(values.PUBLIC_URL).origin],
  };
};

export const commonSettings = env => {
  const values = read(COMMON, env);
  return {
    port: values.PORT,
    lookupsPerMinute: values.LOOKUPS_PER_MINUTE,
    signInsPerMinute: values.SIGN_INS_PER_MINUTE,
  };
};

export const productionSettings = env => {
  const values = read(PRODUCTION, env);
  return {
    ...commonSettings(env),
    host: values.HOST,
    tokenSecret: values.TOKEN_SECRET,
    trustedProxies: values.TRUSTED_PROXIES,
    thirdPartyId: thirdPartyIdOf(values),
  };
};

/** The database's path. Its folder is made, for this user alone, if missing. */
export const databaseFile = env => {
  const folder = resolve(env.DATA_DIR || 'data');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return join(folder, 'server.sqlite');
};
