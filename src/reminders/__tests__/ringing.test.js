import { killApp } from '../../../__tests__/support/phone';
import { addDays, datesBetween } from '../../../rules/dates';
import { deleteMedicine, stopMedicine } from '../../../rules/medicineChanges';
import { hidingRecord, reminderRecord } from '../../../rules/records';
import { setConnected } from '@react-native-community/netinfo';
import { selectMedicine } from '../../redux/slices/notebookSlice';
import { selectReminders } from '../../redux/slices/remindersSlice';
import { undoMarks } from '../../redux/thunks/doses';
import { saveRecords } from '../../redux/thunks/notebook';
import {
  changePreferences,
  sendTestReminder,
  switchSlot,
} from '../../redux/thunks/reminders';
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
  slotNamed,
  storedMarks,
  tapDose,
  timesADay,
  travelTo,
  waitUntil,
} from './support/alarms';

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => begin(os, '2027-02-10 07:00'));

  test('Acceptance check 6: Reminder', async () => {
    await add();
    await add({ name: 'Metformin' });
    setConnected(false);
    killApp();
    await waitUntil('2027-02-10 08:00');

    expect(ringTimes()).toEqual(['02-10 08:00']);
    expect(displayed()).toEqual(['Morning, 08:00: 2 medicines for Wed 10 Feb']);
    expect(phone.buttonsOf(phone.rung[0]).map(({ title }) => title)).toEqual([
      'Taken',
      'Skip',
      'Snooze',
    ]);
  });

  test('Acceptance check 12: Delete', async () => {
    const id = await add({ slots: ['morning', 'evening'] });
    await waitUntil('2027-02-10 08:05');
    await inApp(
      saveRecords([deleteMedicine(select(selectMedicine, id), '2027-02-10')]),
    );

    expect(ringTimes()).toEqual(['02-10 08:00']);
    expect([...phone.pending, ...phone.displayed]).toEqual([]);
  });

  test.each([
    ['stopped', medicine => stopMedicine(medicine, '2027-02-10')],
    ['hidden', ({ id }) => hidingRecord(id, '2027-02-10')],
    ['switched off', ({ id }) => reminderRecord(id, false)],
  ])('a medicine that is %s has no alarms', async (_, change) => {
    const id = await add();
    await inApp(saveRecords([change(select(selectMedicine, id))]));
    expect(phone.pending.size).toBe(0);
  });

  test('a slot that is off and a medicine taken as needed never ring', async () => {
    await add({ slots: ['morning', 'asNeeded'] });
    await inApp(switchSlot(slotNamed('morning'), false));
    expect(phone.pending.size).toBe(0);
  });

  test('names reach a notification only while the user allows them', async () => {
    const onPhone = () =>
      JSON.stringify([...phone.pending, ...phone.displayed]);
    await add({ strength: '100 mg', dose: '2' });
    expect(onPhone()).not.toMatch(/Aspirin|tablet/);

    await inApp(changePreferences({ showNames: true }));
    await waitUntil('2027-02-10 08:00');
    expect(displayed()).toEqual([
      'Morning, 08:00: 1 medicine for Wed 10 Feb\nAspirin 100 mg: 2 tablets',
    ]);

    await inApp(changePreferences({ showNames: false }));
    expect(onPhone()).not.toMatch(/Aspirin|tablet/);
    expect(ringTimes()).toEqual(['02-10 08:00']);
  });

  test.each([
    ['2027-03-27', ['03-27 02:30', '03-28 03:30', '03-29 02:30']],
    ['2027-10-30', ['10-30 02:30', '10-31 02:30', '11-01 02:30']],
  ])(
    "across Berlin's clock change after %s, each slot rings once a day",
    async (first, nights) => {
      await begin(os, `${first} 00:10`, { zone: 'Europe/Berlin' });
      await moveSlot('noon', '02:30');
      await add({ slots: ['noon', 'morning'], days: '3' });
      killApp();
      await waitUntil(`${addDays(first, 5)} 00:00`);

      expect(ringTimes()).toEqual(
        nights.flatMap(night => [night, `${night.slice(0, 5)} 08:00`]),
      );
    },
  );

  test('a bedtime of 01:00 rings on the next date, for the doses of the date before', async () => {
    await moveSlot('bedtime', '01:00');
    await add({ slots: ['bedtime'], days: '3' });
    killApp();
    await waitUntil('2027-02-20 00:00');

    expect(ringTimes()).toEqual(['02-11 01:00', '02-12 01:00', '02-13 01:00']);
    expect(phone.rung.map(({ body }) => body.slice(-6))).toEqual([
      '10 Feb',
      '11 Feb',
      '12 Feb',
    ]);
  });

  test('a bedtime that a later morning turns into the night after still rings that night', async () => {
    await moveSlot('morning', '01:00');
    await moveSlot('bedtime', '09:00');
    await add({ slots: ['bedtime'] });
    await waitUntil('2027-02-10 10:00');
    await moveSlot('morning', '17:00');
    await waitUntil('2027-02-11 10:00');
    expect(ringTimes()).toEqual(['02-10 09:00', '02-11 09:00']);
  });

  test('a 16:00 slot moved at 15:00 to 17:50 rings once, at 17:50', async () => {
    await moveSlot('noon', '16:00');
    await add({ slots: ['noon'] });
    await waitUntil('2027-02-10 15:00');
    await moveSlot('noon', '17:50');
    await waitUntil('2027-02-11 00:00');
    expect(ringTimes()).toEqual(['02-10 17:50']);
  });

  test("marking the only 08:00 dose at 07:55 drops today's alarm and keeps tomorrow's", async () => {
    const id = await add();
    await waitUntil('2027-02-10 07:55');
    await tapDose(id, '2027-02-10');
    await waitUntil('2027-02-11 09:00');
    expect(ringTimes()).toEqual(['02-11 08:00']);
  });

  test('Undo brings a future alarm back', async () => {
    await inApp(undoMarks(await tapDose(await add(), '2027-02-10')));
    await waitUntil('2027-02-10 09:00');
    expect(ringTimes()).toEqual(['02-10 08:00']);
  });

  test('a test reminder rings as a real alarm, with nothing to mark', async () => {
    await inApp(sendTestReminder());
    await waitUntil('2027-02-10 07:01');
    expect(phone.rung).toMatchObject([
      { title: 'Test reminder', android: { channelId: 'reminders' } },
    ]);
    expect(phone.buttonsOf(phone.rung[0])).toEqual([]);
  });

  test.each([1, 4, 5, 8])(
    '%i times a day ring for 14 days with the app closed',
    async times => {
      await inApp(changePreferences({ followUp: true }));
      await add({ slots: await timesADay(times) });
      expect(phone.pending.size).toBe(os === 'ios' ? 64 : 120);
      killApp();
      await waitUntil('2027-02-24 07:00');

      const alarms = ringTimes().filter(time => time.endsWith(':00'));
      expect([alarms.length, new Set(alarms).size]).toEqual([
        14 * times,
        14 * times,
      ]);
    },
  );

  test('a course that is covered whole ends with its last dose', async () => {
    await add({ days: '30' });
    expect(select(selectReminders).cover.isWhole).toBe(true);
    killApp();
    await waitUntil('2027-05-01 00:00');
    expect(ringTimes()).toEqual(
      datesBetween('2027-02-10', '2027-03-11').map(
        date => `${date.slice(5)} 08:00`,
      ),
    );
  });
});

test('Android sets more at each delivery, so its alarms outlast the budget', async () => {
  await begin('android', '2027-02-10 07:00');
  await add({ slots: await timesADay(8) });
  killApp();
  await waitUntil('2027-02-26 07:00');
  expect(phone.rung.filter(({ data }) => data.kind === 'alarm')).toHaveLength(
    128,
  );
});

describe('within the 64 requests of iOS', () => {
  beforeEach(() => begin('ios', '2027-02-10 07:00'));

  test.each([
    ['daily', {}, 62],
    ['rare', { repeat: 'weekdays', weekdays: [1] }, 52],
  ])(
    'a %s course that outlasts its alarms ends by asking to open the app',
    async (_, typed, alarms) => {
      await add(typed);
      killApp();
      await waitUntil('2028-06-01 00:00');

      expect(phone.rung.slice(alarms - 1).map(({ title }) => title)).toEqual([
        'Morning, 08:00',
        'Open the app to keep your reminders',
        'Open the app to keep your reminders',
      ]);
    },
  );

  test('the nearest alarms stay dated, and a repeat says nothing that could be out of date', async () => {
    await inApp(changePreferences({ showNames: true }));
    await add({ slots: await timesADay(5) });
    killApp();
    await waitUntil('2027-02-17 07:00');

    const first = phone.rung.findIndex(({ data }) => data.kind === 'repeat');
    expect(ringTimes()[first]).toBe('02-15 12:00');
    expect(phone.rung[first]).toMatchObject({
      title: "Check today's medicines",
      body: 'Noon, 12:00. Open the app to see what is due.',
    });
    expect(phone.buttonsOf(phone.rung[first])).toMatchObject([
      { title: 'Snooze' },
    ]);
  });

  test('no repeat stands for a time that is marked, or whose second match is past the course', async () => {
    const id = await add({ slots: await timesADay(8), days: '12' });
    await tapDose(id, '2027-02-10');
    await tapDose(id, '2027-02-18');
    killApp();
    await waitUntil('2027-02-24 07:00');

    expect(ringTimes()).toHaveLength(12 * 8 - 2);
    expect(
      ringTimes().filter(time => /^02-(1[08] 08|2[234])/.test(time)),
    ).toEqual([]);
  });

  test('once the app runs, a repeat on show quietly becomes dated, and does not ring beside its successor', async () => {
    await add({ slots: await timesADay(8) });
    killApp();
    await waitUntil('2027-02-12 08:30');
    await reopen();
    expect(displayed()).toEqual(['Morning, 08:00: 1 medicine for Fri 12 Feb']);

    killApp();
    await waitUntil('2027-02-20 07:00');
    expect(ringTimes()).toHaveLength(10 * 8);
  });

  describe('a repeat that is snoozed while its slot is ahead', () => {
    const repeatAt = async time => {
      await add({ slots: await timesADay(8) });
      killApp();
      await waitUntil(time);
      return phone.rung.at(-1).id;
    };

    const morningsAfterSnoozing = async (id, until) => {
      phone.rung = [];
      await phone.press(id, 'Snooze');
      await waitUntil(until);
      phone.rung = phone.rung.filter(({ data }) => data.slot === 'morning');
      return ringTimes();
    };

    test('rings once more after a flight west, as a dated alarm does', async () => {
      const id = await repeatAt('2027-02-13 08:00');
      await waitUntil('2027-02-13 18:30');
      travelTo('America/Los_Angeles');
      expect(await morningsAfterSnoozing(id, '2027-02-14 09:00')).toEqual([
        '02-13 01:40',
        '02-14 08:00',
      ]);
    });

    test("does not take the place of tomorrow's alarm when it is six days old", async () => {
      const id = await repeatAt('2027-02-14 08:00');
      await waitUntil('2027-02-20 09:00');
      expect(await morningsAfterSnoozing(id, '2027-02-21 09:00')).toEqual([
        '02-21 08:00',
      ]);
    });
  });

  test("snoozing a repeat in its second week gives a dated reminder for that week's dose", async () => {
    const id = await add({ slots: await timesADay(8) });
    killApp();
    await waitUntil('2027-02-19 07:59');
    phone.displayed.clear();
    await waitUntil('2027-02-19 08:00');
    await press('Snooze');
    await waitUntil('2027-02-19 08:10');
    await press('Taken');
    expect(await storedMarks()).toEqual({
      [`${id}/2027-02-19/morning`]: 'taken',
    });
  });
});
