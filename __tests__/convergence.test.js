// Three phones, each with its own copy of the app's modules and storage.
import fc from 'fast-check';
import { DAY, HOUR } from '../rules/dates';
import { supersedes } from '../rules/merge';
import { noteRecord } from '../rules/records';
import { aMark } from '../server/__tests__/support/records';
import { inCloud, recordsIn } from './support/accounts';
import { connect } from './support/network';
import { settle } from './support/phone';
import { makePatient, startServer } from './support/signedIn';

const loadApp = () => {
  let app;
  jest.isolateModules(() => {
    app = {
      ...require('@react-native-async-storage/async-storage'),
      ...require('../src/api/client'),
      ...require('../src/redux/launch'),
      ...require('../src/redux/thunks/account'),
      ...require('../src/redux/thunks/doses'),
      ...require('../src/redux/thunks/notebook'),
      ...require('../src/redux/thunks/sync'),
      ...require('../src/storage/notebook'),
    };
  });
  return app;
};

const APPS = [loadApp(), loadApp(), loadApp()];

const newPhone = async (app, skew, { standIn, patient, written }) => {
  let online = true;
  let store;
  let stop;
  const restart = async () => {
    stop?.();
    const prepared = app.prepareStore();
    store = prepared.store;
    stop = prepared.launch();
    await settle();
  };
  const sync = () => store.dispatch(app.syncNow());
  const trySync = () => sync().catch(() => {});
  const notebook = app.openNotebook(patient.id);
  const write = async (thunk, record) => {
    const now = jest
      .spyOn(Date, 'now')
      .mockReturnValue(standIn.clock.now() + skew);
    await store.dispatch(thunk);
    now.mockRestore();
    written.push(await notebook.find(record));
  };
  const mark = dose => write(app.cycleDose(aMark(dose)), aMark(dose));

  app.phoneStorage.reset();
  connect(app.server, standIn, () => online);
  await restart();
  await store.dispatch(app.signIn(patient));
  await sync();

  return {
    mark,
    note: ({ date, slot }) => {
      const note = noteRecord(date, `Dizzy, ${slot}`);
      return write(app.saveRecords([note]), note);
    },
    sync: trySync,
    correctInFlight: async dose => {
      await mark(dose);
      await Promise.all([trySync(), settle().then(() => mark(dose))]);
    },
    loseReply: async () => {
      standIn.loseNextReply(/POST \/api\/sync/);
      await trySync();
      standIn.loseNextReply(null);
    },
    switchConnection: () => (online = !online),
    restart,
    dieDuringSync: async (_, nth) => {
      app.phoneStorage.fail('write', nth, Infinity);
      await trySync();
      app.phoneStorage.heal();
      await restart();
    },
    catchUp: () => {
      online = true;
      return sync();
    },
    records: () => recordsIn(notebook),
    stop: () => stop(),
  };
};

const STEPS = fc.array(
  fc.record({
    phone: fc.nat(2),
    does: fc.constantFrom(
      ...['mark', 'mark', 'mark', 'note', 'sync', 'sync', 'correctInFlight'],
      ...['loseReply', 'switchConnection', 'restart', 'dieDuringSync'],
    ),
    dose: fc.record({
      date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02'),
      slot: fc.constantFrom('morning', 'noon', 'evening'),
    }),
    nth: fc.integer({ min: 1, max: 4 }),
  }),
  { minLength: 60, maxLength: 80 },
);

/** Plays the steps, checks that all copies agree, and gives the cloud's with all that was written. */
const play = async (standIn, skews, steps) => {
  const world = { standIn, patient: await makePatient(standIn), written: [] };
  const phones = [];
  for (const [n, app] of APPS.entries()) {
    phones.push(await newPhone(app, skews[n], world));
  }
  try {
    for (const { phone, does, dose, nth } of steps) {
      standIn.clock.advance(HOUR / 4);
      await phones[phone][does](dose, nth);
    }
    for (const phone of [...phones, ...phones]) {
      await phone.catchUp();
    }
    const cloud = await inCloud(world.patient);
    for (const phone of phones) {
      expect(await phone.records()).toEqual(cloud);
    }
    return { cloud, written: world.written };
  } finally {
    phones.forEach(phone => phone.stop());
  }
};

const check = async (skews, expectation) => {
  const standIn = await startServer({ now: Date.now() });
  await fc.assert(
    fc.asyncProperty(STEPS, async steps => {
      expectation(await play(standIn, skews, steps));
    }),
    { seed: 20270210, numRuns: 4, endOnFailure: true },
  );
};

const idsOf = records => new Set(records.map(({ id }) => id));

test('three phones with skewed clocks converge on the last write of every mark', () =>
  check([0, HOUR, -3 * HOUR], ({ cloud, written }) => {
    const latest = new Map();
    for (const record of written) {
      if (supersedes(record, latest.get(record.id))) {
        latest.set(record.id, { ...record, unsent: false });
      }
    }
    expect(new Map(cloud.map(record => [record.id, record]))).toEqual(latest);
  }));

test('with clocks a year wrong they still converge, and no mark is lost', () =>
  check([0, 365 * DAY, -365 * DAY], ({ cloud, written }) => {
    expect(idsOf(cloud)).toEqual(idsOf(written));
    const unstamped = record => ({ ...record, updatedAt: 0, unsent: false });
    expect(written.map(unstamped)).toEqual(
      expect.arrayContaining(cloud.map(unstamped)),
    );
  }));
