import * as Sms from 'expo-sms';
import { Platform, Share } from 'react-native';
import type { Messaging } from '@/features/shared/device';
import { log } from './log';

export const messaging: Messaging = {
  // On Android this only vouches for the hardware, so opening the composer can still reject.
  canSendSms: () => Sms.isAvailableAsync(),

  async openSmsComposer(phones, text) {
    await Sms.sendSMSAsync(phones, text);
  },

  async openShareSheet(text) {
    const sharing = Share.share({ message: text });
    // Android answers as the sheet opens. iOS never does if the user cancels in the chosen app.
    if (Platform.OS === 'android') await sharing;
    else sharing.catch((error: unknown) => log.error('Sharing failed', error));
  },
};
