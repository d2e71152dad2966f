import * as Sms from 'expo-sms';
import { Linking, Share } from 'react-native';
import type { Messaging } from '@/features/shared/device';

export const messaging: Messaging = {
  // On Android this only vouches for the hardware, so opening the composer can still reject.
  canSendSms: () => Sms.isAvailableAsync(),

  async openSmsComposer(phones, text) {
    await Sms.sendSMSAsync(phones, text);
  },

  async openShareSheet(text) {
    await Share.share({ message: text });
  },

  async openDialler(phone) {
    await Linking.openURL(`tel:${phone}`);
  },
};
