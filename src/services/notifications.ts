import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface NotificationService {
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Removes the app's notifications from the notification centre. */
  cancelNotifications(): Promise<void>;
  /** The `url` of the notification whose tap launched the app. */
  getInitialUrl(): Promise<string | null>;
  subscribeToPresses(listener: (url: string) => void): Unsubscribe;
}
