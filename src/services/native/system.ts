import Clipboard from '@react-native-clipboard/clipboard';
import * as Haptics from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';

import type { ClipboardService, HapticsService, LinkingService, ShareService } from '../system';

export const clipboard: ClipboardService = {
  copyText: (text) => Clipboard.setString(text),
};

export const haptics: HapticsService = {
  playFeedback(kind) {
    if (kind === 'success') {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    } else {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    }
  },
};

/** Parentheses delimit the label in a `geo:` URI, and `encodeURIComponent` leaves them as they are. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
}

export const linking: LinkingService = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openMaps({ lat, lng }, label) {
    const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${coordinates}&q=${encodeLabel(label)}`
        : `geo:${coordinates}?q=${coordinates}(${encodeLabel(label)})`,
    );
  },
};

export const share: ShareService = {
  async shareLink({ title, url }) {
    // Android ignores `url` and shares only `message`.
    const content = Platform.OS === 'ios' ? { url } : { title, message: url };
    await Share.share(content, { dialogTitle: title, subject: title });
  },
  shareFile: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
