import { requireNativeModule } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoNotificationScheduler } from './expo-notification-scheduler';

jest.mock('expo', () => jest.requireActual('../../test/setup/expo-module-mock'));
// Scheduling runs the library's own JavaScript, down to jest-expo's mock of the native module.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const nativeScheduler = requireNativeModule('ExpoNotificationScheduler');

const REQUEST = {
  id: 'reminder:1',
  kind: 'REMINDER',
  fireAt: '2027-05-11T03:30:00.000Z',
  title: 'Collect bills',
  body: 'Ajanta Hardware',
  reminderId: '1',
  taskId: null,
};

/** Returns the request as the native module receives it. */
async function scheduleRequest(overrides = {}) {
  await expoNotificationScheduler.scheduleRequest({ ...REQUEST, ...overrides });
  const [identifier, content, trigger] = nativeScheduler.scheduleNotificationAsync.mock.lastCall;
  return { identifier, content, trigger };
}

describe('scheduleRequest', () => {
  it.each([
    ['REMINDER', 'REMINDERS'],
    ['BRIEFING', 'BRIEFINGS'],
  ])('gives a %s a date trigger on the %s channel', async (kind, channelId) => {
    const { trigger } = await scheduleRequest({ kind });

    expect(trigger).toEqual({ type: 'date', timestamp: Date.UTC(2027, 4, 11, 3, 30), channelId });
  });

  it('passes the text under the id of the request', async () => {
    expect(await scheduleRequest()).toMatchObject({
      identifier: 'reminder:1',
      content: { title: 'Collect bills', body: 'Ajanta Hardware' },
    });
  });

  it('creates the channels only on Android', async () => {
    await scheduleRequest();

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual({ android: ['BRIEFINGS', 'REMINDERS'], ios: [] }[Platform.OS]);
  });

  it('succeeds after an earlier call failed to create the categories', async () => {
    await jest.isolateModulesAsync(async () => {
      const { setNotificationCategoryAsync } = jest.requireMock('expo-notifications');
      const scheduler = jest.requireActual(
        './expo-notification-scheduler',
      ).expoNotificationScheduler;
      setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Service unavailable'));
      await expect(scheduler.scheduleRequest(REQUEST)).rejects.toThrow('Service unavailable');

      await expect(scheduler.scheduleRequest(REQUEST)).resolves.toBeUndefined();
    });
  });

  it.each([
    [null, ['Snooze 1 hour']],
    [7, ['Snooze 1 hour', 'Mark done']],
  ])('gives a reminder with taskId %s the buttons %j', async (taskId, expectedTitles) => {
    const { content } = await scheduleRequest({ taskId });

    const buttonsByCategory = new Map(Notifications.setNotificationCategoryAsync.mock.calls);
    expect(buttonsByCategory.get(content.categoryIdentifier)).toMatchObject(
      expectedTitles.map((buttonTitle) => ({
        buttonTitle,
        options: { opensAppToForeground: true },
      })),
    );
  });
});

describe('listRequests', () => {
  it('returns only the requests that it scheduled', async () => {
    nativeScheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
      await scheduleRequest(),
      { identifier: 'other', content: {} },
    ]);

    expect(await expoNotificationScheduler.listRequests()).toEqual([REQUEST]);
  });
});

describe('clearNotifications', () => {
  it.each([
    ['cancels pending requests', nativeScheduler.cancelAllScheduledNotificationsAsync],
    ['dismisses delivered notifications', Notifications.dismissAllNotificationsAsync],
  ])('%s', async (_description, expectedFunction) => {
    await expoNotificationScheduler.clearNotifications();

    expect(expectedFunction).toHaveBeenCalled();
  });
});

describe('subscribeToResponses', () => {
  async function launchWithResponse(actionIdentifier) {
    const response = {
      actionIdentifier,
      notification: { date: 1, request: await scheduleRequest() },
    };
    const listener = jest.fn();
    Notifications.dismissNotificationAsync.mockClear();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
    expoNotificationScheduler.subscribeToResponses(listener);
    return { response, listener };
  }

  it.each([
    [Notifications.DEFAULT_ACTION_IDENTIFIER, 'OPEN'],
    ['SNOOZE', 'SNOOZE'],
    ['COMPLETE_TASK', 'COMPLETE_TASK'],
  ])('reports the launch response %s as %s', async (actionIdentifier, action) => {
    const { listener } = await launchWithResponse(actionIdentifier);

    expect(listener.mock.calls).toEqual([[{ request: REQUEST, action }]]);
  });

  it('ignores an event that repeats the launch response', async () => {
    const { response, listener } = await launchWithResponse('SNOOZE');
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(response);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('dismisses the notification after a button press', async () => {
    await launchWithResponse('SNOOZE');

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('reminder:1');
  });
});
