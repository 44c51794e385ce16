import notifee, {
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { i18n } from '../../i18n';
import type { NotificationService } from '../notifications';

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

/** On Android, notifee parses a title and a body as HTML, and both contain user input. */
function escapeAndroidHtml(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Call once, outside React: a press can arrive before any component has mounted. */
export function createNotifications(): NotificationService {
  const listeners = new Set<(url: string) => void>();
  let undeliveredUrl: string | null = null;

  function handleEvent({ type, detail }: Event) {
    const url = getUrl(detail.notification);
    if (type !== EventType.PRESS || url === null) {
      return;
    }
    undeliveredUrl = listeners.size === 0 ? url : null;
    listeners.forEach((listener) => listener(url));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    async displayNotification({ id, title, body, url }) {
      const channelId = await notifee.createChannel({
        id: 'activity',
        name: i18n.t('notifications:channelName'),
        importance: AndroidImportance.DEFAULT,
      });
      await notifee.displayNotification({
        id,
        title: escapeAndroidHtml(title),
        body: escapeAndroidHtml(body),
        data: { url },
        android: {
          channelId,
          smallIcon: 'ic_notification',
          // Without a press action, a tap does not open the app.
          pressAction: { id: 'default' },
        },
      });
    },

    cancelNotifications: () => notifee.cancelDisplayedNotifications(),

    async getInitialUrl() {
      const initialNotification = await notifee.getInitialNotification();
      const url = getUrl(initialNotification?.notification) ?? undeliveredUrl;
      undeliveredUrl = null;
      return url;
    },

    subscribeToPresses(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
