// An OpenID Connect provider that signs in anyone, for trying out and testing.
import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import express from 'express';
import { foldName } from '../../rules/text.js';
import { randomSecret } from '../secrets.js';
import { CALLBACK_PATH } from '../thirdPartyId/client.js';

const PATH = '/sample-id';
const PAGE = readFileSync(new URL('signIn.html', import.meta.url), 'utf8');
const EXPIRED = 'This sign-in has expired. Go back to the app and start again.';
const LIFETIMES = Object.fromEntries(
  ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(name => [
    name,
    1800,
  ]),
);

const createProvider = async ({ issuer, clientId, clientSecret, origins }) => {
  const { default: Provider } = await import('oidc-provider');
  const { default: InMemory } =
    await import('oidc-provider/lib/adapters/memory_adapter.js');
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(issuer, {
    // Nothing here has to outlive the process, so memory is the chosen store.
    adapter: class SampleStore extends InMemory {},
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uris: [origins[0] + CALLBACK_PATH],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    // The session cookie is never sent back, so each visit can be someone else.
    cookies: { keys: [randomSecret()], long: { path: `${PATH}/unused` } },
    ttl: LIFETIMES,
    features: {
      devInteractions: { enabled: false },
      rpInitiatedLogout: { enabled: false },
    },
    interactions: { url: (ctx, { uid }) => `${PATH}/sign-in/${uid}` },
    findAccount: (ctx, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
    renderError: ctx => {
      ctx.body = EXPIRED;
    },
  });
};

const providerApp = async thirdPartyId => {
  const provider = await createProvider(thirdPartyId);

  const resultOf = async ({ name = '', cancel } = {}) => {
    const accountId = foldName(name);
    if (cancel || !accountId) {
      return { error: 'access_denied' };
    }
    const grant = new provider.Grant({
      accountId,
      clientId: thirdPartyId.clientId,
    });
    grant.addOIDCScope('openid');
    return { login: { accountId }, consent: { grantId: await grant.save() } };
  };

  return express()
    .get(`${PATH}/sign-in/:uid`, (req, res) => res.send(PAGE))
    .post(`${PATH}/sign-in/:uid`, express.urlencoded(), async (req, res) =>
      provider.interactionFinished(req, res, await resultOf(req.body)),
    )
    .use(PATH, provider.callback())
    .use((_error, req, res, _next) => res.status(400).send(EXPIRED));
};

/**
 * A provider that shares the app's loopback address. Add `settings` to the
 * app's, and serve `beside(app)`.
 */
export const localIdProvider = url => {
  const thirdPartyId = {
    issuer: url + PATH,
    // Stored in place of the issuer, so that links outlive a change of port.
    realm: 'local',
    clientId: 'medicine-history-tracker',
    clientSecret: randomSecret(),
    origins: [url, url.replace('127.0.0.1', 'localhost')],
  };
  let started;
  return {
    settings: { thirdPartyId },
    beside: app => async (req, res) => {
      const handler = req.url.startsWith(`${PATH}/`)
        ? await (started ??= providerApp(thirdPartyId))
        : app;
      handler(req, res);
    },
  };
};
