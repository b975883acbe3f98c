import axios from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { jwtDecode } from 'jwt-decode';
import { Refusal } from '../../rules/refusal';
import { serverAddress } from '../device/serverAddress';

/** `status` and `code` are the server's; both are undefined when `offline`. */
class ApiError extends Refusal {
  constructor(response, config) {
    super(
      response
        ? (response.data?.message ??
            'The server had a problem. Try again soon.')
        : "You're offline",
    );
    this.offline = !response;
    this.status = response?.status;
    this.code = response?.data?.error;
    this.body = response?.data;
    // For axios-retry. It holds the token, so it is hidden from anything that prints errors.
    Object.defineProperty(this, 'config', { value: config });
  }
}

const NO_SERVER = {
  data: {
    error: 'no_server',
    message:
      'This copy of the app has no secure server to connect to. Your record on this device still works.',
  },
};

const SIGNED_OUT = {
  status: 401,
  data: { error: 'signed_out', message: 'Please sign in again.' },
};

/**
 * Calls resolve to the reply's body and reject with an ApiError. A call keeps
 * the token that was in use when it was made. Work that awaits anything before
 * its call names its account in the config, as { owner }.
 */
export const server = axios.create({
  baseURL: `${serverAddress}/api`,
  timeout: 15000,
  token: null,
  owner: null,
});

export const setToken = token =>
  Object.assign(server.defaults, {
    token,
    owner: token && jwtDecode(token).sub,
  });

/** The config of a call that is made with this token, or none, whoever is signed in. */
export const withToken = token => ({ token, owner: null });

/** Refuses to go on with work for an account that is no longer signed in. */
export const checkSignedIn = ({ owner }) => {
  if (owner && owner !== server.defaults.owner) {
    throw new ApiError(SIGNED_OUT);
  }
};

const watchers = new Set();

/** Calls back with { token, deleted } when the server turns a token down. Returns a way to stop. */
export const watchRefusedTokens = watcher => {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
};

server.interceptors.request.use(config => {
  if (!serverAddress) {
    throw new ApiError(NO_SERVER);
  }
  checkSignedIn(config);
  if (config.token) {
    config.headers.setAuthorization(`Bearer ${config.token}`);
  }
  return config;
});

server.interceptors.response.use(
  ({ config, data }) => {
    // One person's reply must not reach the next one's screen.
    checkSignedIn(config);
    return data;
  },
  failure => {
    if (failure instanceof ApiError) {
      throw failure;
    }
    const error = new ApiError(failure.response, failure.config);
    const token = failure.config?.token;
    const deleted = error.code === 'account_deleted';
    if (token && (deleted || error.status === 401)) {
      watchers.forEach(watcher => watcher({ token, deleted }));
    }
    throw error;
  },
);

// Added last, because a retry passes through the interceptors above by itself.
axiosRetry(server, {
  retries: 3,
  retryCondition: ({ status }) => status >= 500,
  retryDelay: (count, error) => exponentialDelay(count, error, 200),
  shouldResetTimeout: true,
});
