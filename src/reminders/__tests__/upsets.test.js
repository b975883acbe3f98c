// What phones, journeys and other people do to alarms.
import { phoneStorage } from '@react-native-async-storage/async-storage';
import { killApp, setClock, settle } from '../../../__tests__/support/phone';
import { markRecord } from '../../../rules/records';
import { appForegrounded, clockTicked } from '../../redux/slices/deviceSlice';
import { selectDays } from '../../redux/slices/notebookSlice';
import { selectReminders } from '../../redux/slices/remindersSlice';
import { sessionChanged } from '../../redux/slices/sessionSlice';
import { saveNote } from '../../redux/thunks/notes';
import { changePreferences } from '../../redux/thunks/reminders';
import { announce } from '../../device/notifications';
import { GUEST, writeOwner } from '../../storage/deviceState';
import { openNotebook } from '../../storage/notebook';
import {
  add,
  begin,
  displayed,
  inApp,
  moveSlot,
  phone,
  press,
  reopen,
  ringTimes,
  select,
  storedMarks,
  storedRecords,
  tapDose,
  timesADay,
  travelTo,
  waitUntil,
} from './support/alarms';

const handTo = async owner => {
  await writeOwner(owner);
  await inApp(sessionChanged({ owner }));
};

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => begin(os, '2027-02-10 07:00'));

  test.each([
    ['marked', id => tapDose(id, '2027-02-10')],
    ['left unmarked', () => {}],
  ])(
    'a morning that rang in Tokyo and was %s does not ring again in Los Angeles',
    async (_, act) => {
      const id = await add();
      await waitUntil('2027-02-10 18:00');
      await act(id);
      travelTo('America/Los_Angeles');
      await inApp(clockTicked());
      phone.rung = [];
      await waitUntil('2027-02-12 09:00');
      expect(ringTimes()).toEqual(['02-11 08:00', '02-12 08:00']);
    },
  );

  test('a clock put back a little rings nothing twice, but a wrong date put right silences nothing', async () => {
    const putBackTo = async time => {
      setClock(time);
      phone.clockChanged();
      await reopen();
    };
    await add();
    await waitUntil('2027-02-10 08:05');
    await putBackTo('2027-02-10 07:50');
    await waitUntil('2027-02-11 09:00');
    expect(ringTimes()).toEqual(['02-10 08:00', '02-11 08:00']);

    await putBackTo('2027-02-10 09:00');
    phone.rung = [];
    await waitUntil('2027-02-11 09:00');
    expect(ringTimes()).toEqual(['02-11 08:00']);
  });

  test('slots that are minutes apart both stay on show', async () => {
    await moveSlot('noon', '08:05');
    await add({ slots: ['morning', 'noon'] });
    await waitUntil('2027-02-10 08:06');
    expect(displayed()).toHaveLength(2);
  });

  test('a mark that arrives by sync drops its alarm', async () => {
    const dose = {
      medicineId: await add(),
      date: '2027-02-10',
      slot: 'morning',
    };
    const mark = markRecord({
      ...dose,
      status: 'taken',
      markedAt: 1,
      amount: 1,
      unit: 'tablet',
    });
    await inApp(() =>
      openNotebook(GUEST).merge(
        [{ ...mark, updatedAt: 1, deviceId: 'other' }],
        { unsent: false },
      ),
    );
    await waitUntil('2027-02-11 09:00');
    expect(ringTimes()).toEqual(['02-11 08:00']);
  });

  test('whichever read fails, alarms are left as they are, and the next minute tries again', async () => {
    await add();
    const before = [...phone.pending];
    for (const nth of [1, 2, 3, 4, 5, 6]) {
      phoneStorage.fail('read', nth, Infinity);
      await inApp(appForegrounded());
      expect(select(selectReminders).error).toMatch(/could not be read/);
      expect([...phone.pending]).toEqual(before);
      phoneStorage.heal();
      await inApp(clockTicked());
      expect(select(selectReminders).error).toBeNull();
    }
  });

  test("damage to the reminders' own log does not stop them", async () => {
    phoneStorage.values.set('device/reminders', '{"form');
    await add();
    await waitUntil('2027-02-10 09:00');
    expect(ringTimes()).toEqual(['02-10 08:00']);
  });

  test('one refused alarm does not stop the rest, is reported, and is set at the next try', async () => {
    phone.beforeCall = (name, notification) => {
      if (notification?.data?.date === '2027-02-11') {
        throw new Error('Refused');
      }
    };
    await add({ days: '3' });
    expect(phone.pending.size).toBe(2);
    expect(select(selectReminders).error).toMatch(/would not set/);

    phone.beforeCall = null;
    await inApp(clockTicked());
    expect(phone.pending.size).toBe(3);
  });

  test.each([3, 8])(
    'with %i times a day, a mark makes a handful of native calls and a note none',
    async times => {
      await inApp(changePreferences({ followUp: true }));
      const id = await add({ slots: await timesADay(times) });
      phone.calls = [];
      await inApp(saveNote('2027-02-10', 'Fine'));
      expect(phone.calls).toEqual([]);

      await tapDose(id, '2027-02-10');
      const changes = phone.calls.filter(([name]) => !name.startsWith('get'));
      expect(phone.calls.length - changes.length).toBe(4);
      expect(changes.length).toBeLessThanOrEqual(5);
    },
  );

  test('marks do not wait for a slow phone, and the alarms end up right', async () => {
    const id = await add({ days: '3' });
    let wake;
    const asleep = new Promise(resolve => (wake = resolve));
    phone.beforeCall = () => asleep;
    await tapDose(id, '2027-02-10');
    await tapDose(id, '2027-02-11');
    expect(Object.values(select(selectDays)['2027-02-11'])).toMatchObject([
      { status: 'taken' },
    ]);

    wake();
    await settle();
    await waitUntil('2027-02-14 00:00');
    expect(ringTimes()).toEqual(['02-12 08:00']);
  });

  describe('when the notebook changes hands', () => {
    beforeEach(async () => {
      await add({ slots: ['morning', 'noon'] });
      await waitUntil('2027-02-10 08:00');
    });

    test('with no owner, nothing is pending, displayed or remembered', async () => {
      await announce({
        id: 'ready',
        title: 'Ready',
        body: 'Come by.',
        opens: 'Prescriptions',
      });
      await handTo(null);
      expect([...phone.pending, ...phone.displayed]).toEqual([]);
      expect(phoneStorage.values.has('device/reminders')).toBe(false);
    });

    test("the next person hears only their own alarms, and no snooze of the last one's", async () => {
      await press('Snooze');
      await handTo('second');
      await add({ slots: ['morning', 'evening'] });
      await waitUntil('2027-02-11 00:00');
      expect(ringTimes()).toEqual(['02-10 08:00', '02-10 18:00']);
    });

    test.each(['Taken', 'Snooze'])(
      "%s on the last owner's notification does nothing, even to the same medicines",
      async button => {
        await openNotebook('joined').merge(await storedRecords(), {
          unsent: true,
        });
        killApp();
        await writeOwner('joined');
        await press(button);
        await waitUntil('2027-02-10 13:00');

        expect([await storedMarks(GUEST), await storedMarks('joined')]).toEqual(
          [{}, {}],
        );
        expect(
          phone.rung.map(({ data }) => `${data.owner} ${data.slot}`),
        ).toEqual(['guest morning', 'joined noon']);
      },
    );
  });
});

test('on iOS, an alarm that rang on a trip that the app never saw does not ring again at home', async () => {
  await begin('ios', '2027-02-10 07:00', { zone: 'America/Los_Angeles' });
  await add();
  killApp();
  travelTo('Asia/Tokyo');
  await waitUntil('2027-02-14 18:00');
  travelTo('America/Los_Angeles');
  await reopen();
  phone.rung = [];
  await waitUntil('2027-02-15 09:00');
  expect(ringTimes()).toEqual(['02-15 08:00']);
});

test('on iOS, alarms set after a flight west still end by asking to open the app', async () => {
  await begin('ios', '2027-02-10 07:00');
  await add();
  await waitUntil('2027-02-10 18:00');
  travelTo('America/Los_Angeles');
  await reopen();
  killApp();
  await waitUntil('2027-06-01 00:00');
  expect(phone.rung.at(-1).title).toBe('Open the app to keep your reminders');
});

describe('on Android only', () => {
  test('with exact alarms denied, alarms are still set, and become exact once allowed', async () => {
    await begin('android', '2027-02-10 07:00', { exactAlarms: false });
    await add();
    // Opening the app while the alarm is running late must not cancel it.
    await waitUntil('2027-02-10 08:04');
    await reopen();
    await waitUntil('2027-02-10 09:00');
    phone.exactAlarms = true;
    await inApp(appForegrounded());
    await waitUntil('2027-02-11 09:00');
    expect(ringTimes()).toEqual(['02-10 08:09', '02-11 08:00']);
  });

  test('alarms that a force-stop dropped are set again at launch, and none that is past', async () => {
    await begin('android', '2027-02-10 07:00');
    await add({ slots: ['morning', 'noon', 'evening'] });
    killApp();
    phone.forceStop();
    await waitUntil('2027-02-10 13:00');
    await reopen();
    await waitUntil('2027-02-11 00:00');
    expect(ringTimes()).toEqual(['02-10 18:00']);
  });

  test("after travel the first alarm keeps the old zone's time, explains itself, and puts the rest right", async () => {
    await begin('android', '2027-02-10 09:00');
    await add({ startDate: '2027-02-11' });
    killApp();
    travelTo('America/Los_Angeles');
    await waitUntil('2027-02-10 16:00');
    expect(ringTimes()[0]).toBe('02-10 15:00');
    expect(displayed()).toEqual([
      expect.stringMatching(/^Your time zone has changed/),
    ]);

    phone.rung = [];
    await waitUntil('2027-02-12 09:00');
    expect(ringTimes()).toEqual(['02-11 08:00', '02-12 08:00']);
  });
});
