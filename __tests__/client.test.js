import { resumeAccount } from '../src/api/account';
import { server, setToken } from '../src/api/client';
import { onTheWire } from './support/accounts';
import { makePatient, rememberSignIn, startServer } from './support/signedIn';

const SIGNED_OUT = { status: 401, code: 'signed_out' };

let standIn;
let first;
let second;

beforeEach(async () => {
  standIn = await startServer();
  first = await makePatient(standIn);
  second = await makePatient(standIn);
  setToken(first.token);
});

/** Notes when each call went out and with what, and then runs `meanwhile`. */
const watchCalls = meanwhile => {
  const calls = [];
  onTheWire((config, send) => {
    calls.push({ at: Date.now(), bearer: config.headers.Authorization });
    return send().finally(meanwhile);
  });
  return calls;
};

test('a 5xx is tried three more times, with growing pauses', async () => {
  const calls = watchCalls();
  standIn.setRefusing(true);
  await expect(server.get('/me')).rejects.toMatchObject({ status: 503 });
  const pauses = calls.slice(1).map((call, n) => call.at - calls[n].at);
  expect(pauses.map((pause, n) => pause >= 400 * 2 ** n)).toEqual([
    true,
    true,
    true,
  ]);
});

test('a retry that succeeds gives the reply as any call does', async () => {
  watchCalls(() => standIn.setRefusing(false));
  standIn.setRefusing(true);
  expect(await server.get('/me')).toEqual({ profile: first.profile });
});

test('a call is not retried once the account has changed, and its reply is dropped', async () => {
  const calls = watchCalls(() => setToken(second.token));
  for (const refusing of [true, false]) {
    setToken(first.token);
    standIn.setRefusing(refusing);
    await expect(server.get('/me')).rejects.toMatchObject(SIGNED_OUT);
  }
  expect(calls.map(call => call.bearer)).toEqual(
    Array(2).fill(`Bearer ${first.token}`),
  );
});

test("one account's call never goes out as another's", async () => {
  const calls = watchCalls();
  const begun = server.get('/me');
  setToken(second.token);
  await expect(begun).rejects.toMatchObject(SIGNED_OUT);
  await expect(server.get('/me', { owner: first.id })).rejects.toMatchObject(
    SIGNED_OUT,
  );
  expect(calls).toEqual([]);
});

test('an error does not carry the token into whatever prints it', async () => {
  const error = await server.get('/nothing').catch(failure => failure);
  expect(error.status).toBe(404);
  expect(JSON.stringify(error)).not.toContain(first.token);
});

test('a background task makes signed-in calls with no store', async () => {
  setToken(null);
  expect(await resumeAccount()).toBeNull();
  await rememberSignIn(second);
  const { id } = await resumeAccount();
  expect(await server.get('/me', { owner: id })).toEqual({
    profile: second.profile,
  });
});

test('a release build with no HTTPS server says so', async () => {
  let client;
  jest.doMock('../src/device/serverAddress', () => ({ serverAddress: null }));
  jest.isolateModules(() => (client = require('../src/api/client')));
  await expect(client.server.get('/health')).rejects.toMatchObject({
    code: 'no_server',
    offline: false,
  });
});
