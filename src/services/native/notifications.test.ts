import notifee, { type Event, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const library = jest.mocked(notifee);
const url = 'framewalk://a/1';
const notification = { id: 'n1', title: 'Fish & <b>chips', body: 'Matched', url };

function createEvent(type: EventType): Event {
  return { type, detail: { notification: { data: { url } } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getInitialNotification.mockResolvedValue(null);
});

test('displays a pressable notification in the activity channel', async () => {
  await createNotifications().displayNotification(notification);

  expect(library.displayNotification.mock.lastCall![0]).toMatchObject({
    id: 'n1',
    data: { url },
    android: { channelId: 'activity', pressAction: { id: 'default' } },
  });
});

test.each([
  ['android', 'Fish &amp; &lt;b>chips'],
  ['ios', 'Fish & <b>chips'],
] as const)('keeps markup characters literal on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNotifications().displayNotification(notification);

  expect(library.displayNotification.mock.lastCall![0].title).toBe(expected);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  async (method) => {
    const listener = jest.fn();
    createNotifications().subscribeToPresses(listener);

    await library[method].mock.lastCall![0](createEvent(EventType.PRESS));

    expect(listener).toHaveBeenCalledWith(url);
  },
);

test('ignores a dismissal', () => {
  const listener = jest.fn();
  createNotifications().subscribeToPresses(listener);

  library.onForegroundEvent.mock.lastCall![0](createEvent(EventType.DISMISSED));

  expect(listener).not.toHaveBeenCalled();
});

test('returns the URL of the notification that launched the app', async () => {
  library.getInitialNotification.mockResolvedValue({
    notification: { data: { url } },
    pressAction: { id: 'default' },
  });

  expect(await createNotifications().getInitialUrl()).toBe(url);
});

test('returns a press that had no listener as the initial URL, once', async () => {
  const notifications = createNotifications();

  await library.onBackgroundEvent.mock.lastCall![0](createEvent(EventType.PRESS));

  expect(await notifications.getInitialUrl()).toBe(url);
  expect(await notifications.getInitialUrl()).toBeNull();
});
