const { AndroidImportance, AndroidStyle, AuthorizationStatus } = jest.requireActual(
  '@notifee/react-native/jest-mock',
);

/** A notification that the phone holds back is accepted all the same, with no error. */
export function notificationLibraries(phone) {
  const channelIds = new Set();
  let authorizationStatus = AuthorizationStatus.NOT_DETERMINED;

  function getsThrough({ android, ios }) {
    if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) return false;
    if (phone.os === 'ios') return !phone.isFocusOn || ios.interruptionLevel === 'timeSensitive';
    return channelIds.has(android.channelId) && !phone.isChannelBlocked;
  }

  const notifee = {
    onBackgroundEvent() {},
    async requestPermission() {
      const isAllowed = phone.prompt('notifications') === 'allow';
      authorizationStatus = isAllowed ? AuthorizationStatus.AUTHORIZED : AuthorizationStatus.DENIED;
    },
    getNotificationSettings: async () => ({ authorizationStatus }),
    createChannel: async ({ id }) => channelIds.add(id),
    isChannelBlocked: async () => phone.isChannelBlocked,
    async displayNotification(notification) {
      if (getsThrough(notification)) phone.notifications.push(notification);
    },
  };

  return {
    '@notifee/react-native': {
      __esModule: true,
      default: notifee,
      AndroidImportance,
      AndroidStyle,
      AuthorizationStatus,
    },
  };
}
