import { Platform, Share } from 'react-native';
import { messaging } from '../messaging';

jest.mock('expo-sms', () => ({}));

afterEach(() => jest.restoreAllMocks());

it('does not wait on iOS, which never answers if the user cancels inside the chosen app', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const share = jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));

  await messaging.openShareSheet('Help');

  expect(share).toHaveBeenCalledWith({ message: 'Help' });
});

it('passes on Android’s failure to open the sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));

  await expect(messaging.openShareSheet('Help')).rejects.toThrow('No activity');
});
