import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../../App';
import { killApp, setClock, settle } from '../../../__tests__/support/phone';
import { announce } from '../../device/notifications';
import {
  add,
  begin,
  displayed,
  phone,
  press,
  reopen,
  tapDose,
  travelTo,
  waitUntil,
} from './support/alarms';

const find = (name, role = 'button') => screen.findByRole(role, { name });
const pressOnScreen = async name => userEvent.press(await find(name));
const callsTo = wanted => phone.calls.filter(([name]) => name === wanted);

const showApp = async () => {
  killApp();
  render(<App />);
  await act(settle);
};

describe.each(['ios', 'android'])('on %s', os => {
  test('permission is asked once, when the first schedule is saved', async () => {
    await begin(os, '2027-02-10 07:00', { allowed: null });
    expect(callsTo('requestPermission')).toEqual([]);
    await add();
    await waitUntil('2027-02-10 08:00');
    expect(phone.rung).toHaveLength(1);

    await reopen();
    await add({ name: 'B' });
    expect(callsTo('requestPermission')).toHaveLength(1);
  });

  test("a tap from a cold start opens the notification's own day, and only that once", async () => {
    await begin(os, '2027-02-10 07:00');
    await add({ slots: ['evening'] });
    killApp();
    await waitUntil('2027-02-11 09:00');
    await press();
    await showApp();
    expect(await find('Yesterday', 'heading')).toBeOnTheScreen();

    screen.unmount();
    await showApp();
    expect(await find('Today', 'heading')).toBeOnTheScreen();
  });

  test('after the phone was off from 07:50 to 13:00, both doses are overdue and opening the app rings nothing', async () => {
    await begin(os, '2027-02-10 07:50');
    await add({ slots: ['morning', 'noon'] });
    killApp();
    setClock('2027-02-10 13:00');
    await phone.boot();
    expect(displayed()).toEqual(
      os === 'ios' ? [] : ['Noon, 12:00: 1 medicine for Wed 10 Feb'],
    );

    phone.rung = [];
    await showApp();
    expect(screen.getAllByText('Overdue')).toHaveLength(2);
    await waitUntil('2027-02-11 07:00');
    expect(phone.rung).toEqual([]);
  });

  test('after a flight from Tokyo to Los Angeles the mark stays, and a notice gives the hours since', async () => {
    await begin(os, '2027-02-10 08:05');
    await tapDose(await add(), '2027-02-10');
    await waitUntil('2027-02-10 22:30');
    travelTo('America/Los_Angeles');
    await showApp();

    expect(await find('Aspirin, 1 tablet, Morning, taken')).toBeOnTheScreen();
    expect(screen.getByText(/last dose was 14 hours ago/)).toBeOnTheScreen();
    await pressOnScreen('Got it');
    expect(screen.queryByText(/last dose was/)).toBeNull();
  });
});

test('a tap on news opens its tab, from behind another screen', async () => {
  await begin('ios', '2027-02-10 07:00');
  await showApp();
  await pressOnScreen('Reminders');
  await announce({ id: 'a', title: 'News', body: 'Look.', opens: 'Medicines' });
  await act(press);
  expect(await find('Medicines', 'heading')).toBeOnTheScreen();
});

const withImportance = importance => ({
  channels: new Map([['reminders', { importance }]]),
});

test.each([
  [
    'Notifications are off',
    { allowed: false },
    ['openNotificationSettings', undefined],
  ],
  [
    'Medicine reminders are off',
    withImportance(0),
    ['openNotificationSettings', 'reminders'],
  ],
  [
    'Reminders are silent',
    withImportance(2),
    ['openNotificationSettings', 'reminders'],
  ],
  [
    'Reminders may ring late',
    { exactAlarms: false },
    ['openAlarmPermissionSettings'],
  ],
])(
  'on Android, "%s" shows on Today and Reminders, and opens its setting',
  async (title, settings, call) => {
    await begin('android', '2027-02-10 07:00', settings);
    await add();
    await showApp();
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressOnScreen('Reminders');
    expect(screen.getByText(title)).toBeOnTheScreen();
    await pressOnScreen(/^Open (alarm )?settings/);
    expect(phone.calls).toContainEqual(call);
  },
);

test.each([
  ['Notifications are off', { allowed: null, answer: false }],
  ['Reminders are silent', { sound: false }],
])('on iOS, "%s" opens the app\'s settings', async (title, settings) => {
  Linking.openSettings.mockClear();
  await begin('ios', '2027-02-10 07:00', settings);
  await add();
  await showApp();

  expect(screen.getByText(title)).toBeOnTheScreen();
  await pressOnScreen('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("Reminders offers Android's battery settings, and the maker's where there are any", async () => {
  await begin('android', '2027-02-10 07:00', { vendorSaver: 'PowerKeeper' });
  await showApp();
  await pressOnScreen('Reminders');
  await pressOnScreen('Open battery settings');
  await pressOnScreen("Open the phone maker's settings");
  expect(phone.calls.slice(-2)).toEqual([
    ['openBatteryOptimizationSettings'],
    ['openPowerManagerSettings'],
  ]);
});
