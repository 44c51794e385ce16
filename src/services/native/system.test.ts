import Clipboard from '@react-native-clipboard/clipboard';
import * as Haptics from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';

import { clipboard, haptics, linking, share } from './system';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const link = { title: 'Monaco', url: 'https://example.com/c/slug' };

test('copies text', () => {
  clipboard.copyText(link.url);

  expect(Clipboard.setString).toHaveBeenCalledWith(link.url);
});

test('plays a light impact for a tap', () => {
  haptics.playFeedback('tap');

  expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Light);
});

test('plays the success notification for a success', () => {
  haptics.playFeedback('success');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

test('forwards an incoming URL', () => {
  const listener = jest.fn();
  linking.subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url: link.url });

  expect(listener).toHaveBeenCalledWith(link.url);
});

test.each([
  ['ios', 'https://maps.apple.com/?ll=43.700000,-7.400000&q=A%20%26%20B%20%28old%29'],
  ['android', 'geo:43.700000,-7.400000?q=43.700000,-7.400000(A%20%26%20B%20%28old%29)'],
] as const)('opens the maps app on %s with an encoded label', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await linking.openMaps({ lat: 43.7, lng: -7.4 }, 'A & B (old)');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});

test.each([
  ['ios', { url: link.url }],
  ['android', { title: link.title, message: link.url }],
] as const)('shares a link in the field that %s reads', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await share.shareLink(link);

  expect(shareSpy.mock.lastCall![0]).toEqual(expected);
});

test('shares a file with its type', async () => {
  await share.shareFile({ uri: 'file:///a.jpg', mimeType: 'image/jpeg', title: 'Save photo' });

  expect(shareAsync).toHaveBeenCalledWith('file:///a.jpg', {
    mimeType: 'image/jpeg',
    dialogTitle: 'Save photo',
  });
});
