import { phoneNotifications as phone } from '@notifee/react-native';
import { announce, askPermission } from '../notifications';

const READY = { id: 'a', title: 'Ready', body: 'Come by.', opens: 'Today' };

describe.each(['ios', 'android'])('on %s', os => {
  test('news sounds once it is allowed, and the same id replaces', async () => {
    phone.reset(os, { allowed: null });
    await askPermission();
    await announce(READY);
    await announce({ ...READY, title: 'Rejected' });

    expect(phone.rung.map(({ title }) => title)).toEqual(['Ready', 'Rejected']);
    expect([...phone.displayed.values()]).toMatchObject([
      { title: 'Rejected', android: { channelId: 'updates' } },
    ]);
  });
});

test.each([
  ['ios', '<b>A & B</b>\nC'],
  ['android', '&#60;b&#62;A &#38; B&#60;/b&#62;<br>C'],
])('text that looks like HTML stays text on %s', async (os, sent) => {
  phone.reset(os);
  const typed = '<b>A & B</b>\nC';
  await announce({ ...READY, title: typed, body: typed });

  expect(phone.rung).toMatchObject([{ title: sent, body: sent }]);
});
