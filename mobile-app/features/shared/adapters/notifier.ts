import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
} from '@notifee/react-native';
import type { Notifier } from '@/features/shared/device';

// Android fixes a channel's importance and sound once it exists. Changing them needs a new id.
const CHANNEL = {
  id: 'safety-alerts',
  name: 'Safety alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// expo-location's config plugin makes this drawable from assets/notification-icon.png.
const SMALL_ICON = 'location_foreground_service_icon';

// A tap only opens the app, but Notifee warns of every background event that has no handler.
notifee.onBackgroundEvent(() => Promise.resolve());

export const notifier: Notifier = {
  async requestPermission() {
    await notifee.requestPermission({ badge: false, carPlay: false });
    return notifier.isAllowed();
  },

  async isAllowed() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    // Android lets the user block the channel while the app as a whole stays allowed.
    const isChannelBlocked = await notifee.isChannelBlocked(CHANNEL.id);
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED && !isChannelBlocked;
  },

  async notify({ type, title, message }) {
    if (!(await notifier.isAllowed())) return;

    await notifee.createChannel(CHANNEL);
    await notifee.displayNotification({
      id: type,
      title,
      body: message,
      android: {
        channelId: CHANNEL.id,
        smallIcon: SMALL_ICON,
        pressAction: { id: 'default' },
        // Without it, Android cuts the message at one line.
        style: { type: AndroidStyle.BIGTEXT, text: message },
      },
      // Focus holds back whatever is not time-sensitive.
      ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
    });
  },
};
