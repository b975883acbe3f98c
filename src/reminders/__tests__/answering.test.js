import { phoneStorage } from '@react-native-async-storage/async-storage';
import { killApp } from '../../../__tests__/support/phone';
import { deleteMedicine } from '../../../rules/medicineChanges';
import { selectMedicine } from '../../redux/slices/notebookSlice';
import { saveRecords } from '../../redux/thunks/notebook';
import { saveNote } from '../../redux/thunks/notes';
import { changePreferences } from '../../redux/thunks/reminders';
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
  waitUntil,
} from './support/alarms';

const morning = id => `${id}/2027-02-10/morning`;

const remove = id =>
  inApp(
    saveRecords([deleteMedicine(select(selectMedicine, id), '2027-02-10')]),
  );

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => begin(os, '2027-02-10 07:00'));

  test('Taken pressed at 00:20 marks the 23:00 dose of the day before, and the next alarm stands', async () => {
    await moveSlot('bedtime', '23:00');
    const id = await add({ slots: ['bedtime'] });
    killApp();
    await waitUntil('2027-02-11 00:20');
    await press('Taken');
    await waitUntil('2027-02-12 00:00');

    expect(await storedMarks()).toEqual({
      [`${id}/2027-02-10/bedtime`]: 'taken',
    });
    expect(ringTimes()).toEqual(['02-10 23:00', '02-11 23:00']);
  });

  test.each([
    ['Taken', 'taken'],
    ['Skip', 'skipped'],
  ])(
    '%s pressed at 11:19 marks 08:30, and 12:30 rings',
    async (button, status) => {
      await moveSlot('morning', '08:30');
      await moveSlot('noon', '12:30');
      const id = await add({ slots: ['morning', 'noon'] });
      await waitUntil('2027-02-10 11:19');
      await press(button);
      await waitUntil('2027-02-10 13:00');

      expect(await storedMarks()).toEqual({ [morning(id)]: status });
      expect(ringTimes()).toEqual(['02-10 08:30', '02-10 12:30']);
    },
  );

  test('Taken pressed with the app killed is saved, and older data is untouched', async () => {
    const id = await add({ startDate: '2027-01-01' });
    await tapDose(id, '2027-01-20');
    await tapDose(id, '2027-02-09');
    await inApp(saveNote('2027-02-10', 'Slept well'));
    const before = await storedRecords();
    killApp();
    await waitUntil('2027-02-10 08:03');
    await press('Taken');

    expect(await storedRecords()).toEqual([
      ...before,
      expect.objectContaining({
        id: morning(id),
        status: 'taken',
        markedAt: Date.now(),
        amount: 1,
        unit: 'tablet',
        unsent: true,
      }),
    ]);
  });

  test('Taken leaves a dose that was skipped in the app', async () => {
    const [a, b] = [await add(), await add({ name: 'B' })];
    await waitUntil('2027-02-10 08:01');
    const asItRang = new Map(phone.displayed);
    await tapDose(a, '2027-02-10');
    await tapDose(a, '2027-02-10');
    expect(displayed()).toEqual(['Morning, 08:00: 1 medicine for Wed 10 Feb']);

    phone.displayed = asItRang;
    await press('Taken');
    expect(await storedMarks()).toEqual({
      [morning(a)]: 'skipped',
      [morning(b)]: 'taken',
    });
  });

  test('Taken does not mark a medicine that the notification did not count', async () => {
    const id = await add();
    await waitUntil('2027-02-10 08:10');
    await add({ name: 'Added since' });
    await press('Taken');
    expect(await storedMarks()).toEqual({ [morning(id)]: 'taken' });
  });

  test.each([
    ['Taken', 'Your answer was not saved'],
    ['Snooze', 'Your snooze may not ring'],
  ])('%s that cannot be stored says so', async (button, title) => {
    await add();
    killApp();
    await waitUntil('2027-02-10 08:00');
    phoneStorage.fail('write', 1, Infinity);
    await press(button);
    expect([...phone.displayed.values()]).toMatchObject([{ title }]);
  });

  test.each([
    [5, '08:07'],
    [10, '08:12'],
    [15, '08:17'],
  ])(
    'a snooze of %i minutes rings once, across a restart',
    async (snoozeMin, time) => {
      await inApp(changePreferences({ snoozeMin }));
      await add();
      killApp();
      await waitUntil('2027-02-10 08:02');
      await press('Snooze');
      await waitUntil('2027-02-10 08:04');
      await reopen();
      await waitUntil('2027-02-10 11:00');
      expect(ringTimes()).toEqual(['02-10 08:00', `02-10 ${time}`]);
    },
  );

  test('a snooze is set for a whole second, as iOS keeps no more', async () => {
    await add({ days: '1' });
    await waitUntil('2027-02-10 08:00');
    const rangAt = Date.now();
    jest.setSystemTime(rangAt + 999);
    await press('Snooze');
    expect(phone.nextAlarmAt()).toBe(rangAt + 600000);
  });

  test('a snooze stands while one of its medicines is unmarked, and then goes', async () => {
    const snoozes = () =>
      [...phone.pending.values()]
        .map(({ notification }) => notification)
        .filter(({ data }) => data.kind === 'snooze');
    const [a, b] = [await add(), await add({ name: 'B' })];
    await waitUntil('2027-02-10 08:00');
    await press('Snooze');

    await tapDose(a, '2027-02-10');
    expect(snoozes()).toMatchObject([
      { body: '1 medicine for Wed 10 Feb', data: { medicineIds: b } },
    ]);
    await tapDose(b, '2027-02-10');
    expect(snoozes()).toEqual([]);
  });

  test.each(['08:05', '08:15'])(
    'a snoozed medicine deleted at %s leaves nothing pending or displayed',
    async time => {
      const id = await add();
      await waitUntil('2027-02-10 08:00');
      await press('Snooze');
      await waitUntil(`2027-02-10 ${time}`);
      await remove(id);
      expect([...phone.pending, ...phone.displayed]).toEqual([]);
    },
  );

  test('a reminder from days ago is not snoozed, and says so', async () => {
    await add({ days: '1' });
    killApp();
    await waitUntil('2027-02-12 09:00');
    await press('Snooze');
    expect(phone.pending.size).toBe(0);
    expect(displayed()).toEqual([expect.stringMatching(/too old to snooze/)]);
  });

  describe('with the follow-up on', () => {
    beforeEach(() => inApp(changePreferences({ followUp: true })));

    test("the next two alarms have one, which takes the alarm's place and goes once the dose is marked", async () => {
      await add({ slots: ['morning', 'noon', 'evening'] });
      expect(
        [...phone.pending.keys()].filter(id => id.includes('followUp')),
      ).toHaveLength(2);

      await waitUntil('2027-02-10 08:30');
      expect(displayed()).toEqual([
        'Not marked yet: Morning, 08:00: 1 medicine for Wed 10 Feb',
      ]);
      await waitUntil('2027-02-10 12:29');
      await press('Taken');
      await waitUntil('2027-02-10 17:00');
      expect(ringTimes()).toEqual([
        '02-10 08:00',
        '02-10 08:30',
        '02-10 12:00',
      ]);
    });

    test('it does not cut into a snooze', async () => {
      await add();
      await waitUntil('2027-02-10 08:25');
      await press('Snooze');
      await waitUntil('2027-02-10 11:00');
      expect(ringTimes()).toEqual(['02-10 08:00', '02-10 08:35']);
    });

    test('a slot that passed before the medicine was added has none', async () => {
      await waitUntil('2027-02-10 08:10');
      await add();
      await waitUntil('2027-02-10 11:00');
      expect(ringTimes()).toEqual([]);
    });
  });
});
