import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { leaveForIdService } from '../src/redux/thunks/thirdPartyId';
import { onTheWire, sessionOf } from './support/accounts';
import { openApp } from './support/phone';
import {
  eventually,
  makePatient,
  openSignedIn,
  startServer,
} from './support/signedIn';

// Loaded by Node, because it needs Node's own URL and fetch.
const { visitIdService } = process
  .getBuiltinModule('node:module')
  .createRequire(__filename)('../server/__tests__/support/thirdPartyId.js');

let standIn;
let returnLink;

const openLink = url => Linking.addEventListener.mock.lastCall[1]({ url });

/** The user confirms in the browser, which then gives what `report` makes of the return link. */
const confirmInBrowser = report =>
  openAuthSessionAsync.mockImplementationOnce(async url => {
    returnLink = String(await visitIdService(url, { name: 'someone' }));
    return report(returnLink);
  });

const DISMISSED = { type: 'dismiss' };

const expectLinked = store =>
  eventually(() =>
    expect(sessionOf(store)).toMatchObject({
      account: { idLinked: true },
      idVisit: { busy: false, error: null },
    }),
  );

beforeEach(async () => {
  standIn = await startServer({ idProvider: true });
});

test('a return link that arrives both ways is exchanged once', async () => {
  const store = await openApp();
  const urls = [];
  onTheWire(({ url }, send) => urls.push(url) && send());
  confirmInBrowser(url => {
    openLink(url);
    return { type: 'success', url };
  });
  await store.dispatch(leaveForIdService('sign-in'));
  await expectLinked(store);
  expect(urls.filter(url => url.endsWith('/finish'))).toHaveLength(1);
});

test('Android may report a dismissal before the return link arrives', async () => {
  const store = await openApp();
  confirmInBrowser(() => DISMISSED);
  await store.dispatch(leaveForIdService('sign-in'));
  expect(sessionOf(store).idVisit.error).toBeNull();
  openLink(returnLink);
  await expectLinked(store);
});

test('linking finishes although the app was ended behind the browser', async () => {
  const store = await openSignedIn(await makePatient(standIn));
  confirmInBrowser(() => DISMISSED);
  await store.dispatch(leaveForIdService('link'));
  Linking.getInitialURL.mockResolvedValueOnce(returnLink);
  await expectLinked(await openApp());
});

test('a failure at the ID service is explained', async () => {
  const store = await openApp();
  confirmInBrowser(url => ({
    type: 'success',
    url: url.replace(/code=.*/, 'error=failed'),
  }));
  await store.dispatch(leaveForIdService('sign-in'));
  expect(sessionOf(store)).toMatchObject({
    account: null,
    idVisit: { error: expect.stringMatching('could not confirm you') },
  });
});
