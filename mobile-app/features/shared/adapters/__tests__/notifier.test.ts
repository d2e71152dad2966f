import notifee, { AndroidImportance, AuthorizationStatus } from '@notifee/react-native';
import { notifier } from '../notifier';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const longStop = { type: 'longStop', title: 'Long stop', message: 'No movement for 10 min' };

beforeEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['an unanswered prompt is no permission', 'NOT_DETERMINED', false],
  ['a refusal is no permission', 'DENIED', false],
  ['consent is permission', 'AUTHORIZED', true],
  ['iOS’s quiet delivery is permission', 'PROVISIONAL', true],
])('%s', async (_reason, status, isAllowed) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await notifier.isAllowed()).toBe(isAllowed);
});

it('notices that Android’s channel alone is blocked', async () => {
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await notifier.isAllowed()).toBe(false);
});

it('shows an alert under its type, so that it replaces the one before', async () => {
  await notifier.notify(longStop);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'longStop', title: 'Long stop', body: 'No movement for 10 min' }),
  );
});

it('makes an alert audible, which neither platform does by default', async () => {
  await notifier.notify(longStop);

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(channel).toMatchObject({ importance: AndroidImportance.HIGH, sound: 'default' });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    android: { channelId: channel.id },
    ios: { sound: 'default' },
  });
});

it('shows nothing when notifications are refused', async () => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  await notifier.notify(longStop);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
