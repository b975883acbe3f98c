import * as oidc from 'openid-client';

export const CALLBACK_PATH = '/api/id/callback';

/** The server's side of OpenID Connect's code flow. */
export const idClient = ({
  issuer,
  realm,
  clientId,
  clientSecret,
  origins,
}) => {
  const redirectUri = origins[0] + CALLBACK_PATH;
  // The settings allow plain HTTP only on loopback.
  const overHttp = issuer.startsWith('http:')
    ? [oidc.allowInsecureRequests]
    : [];
  let discovered;
  // Asked for at first use, so that the server starts while the service is down.
  const configuration = async () =>
    (discovered ??= await oidc.discovery(
      new URL(issuer),
      clientId,
      undefined,
      oidc.ClientSecretBasic(clientSecret),
      { timeout: 10, execute: [oidc.enableNonRepudiationChecks, ...overHttp] },
    ));

  return {
    signInUrl: async ({ state, nonce, verifier }) =>
      oidc.buildAuthorizationUrl(await configuration(), {
        redirect_uri: redirectUri,
        scope: 'openid',
        // On a shared phone, the last person's ID must not sign in unasked.
        prompt: 'login',
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      }).href,

    /** Who signed in. A subject means nothing apart from its issuer. */
    authSubjectOf: async (callbackUrl, { state, nonce, verifier }) => {
      const { search } = new URL(callbackUrl, redirectUri);
      const tokens = await oidc.authorizationCodeGrant(
        await configuration(),
        new URL(redirectUri + search),
        {
          expectedState: state,
          expectedNonce: nonce,
          pkceCodeVerifier: verifier,
        },
      );
      const { iss, sub } = tokens.claims();
      return `${realm ?? iss} ${sub}`;
    },
  };
};
