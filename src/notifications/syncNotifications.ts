import { focusManager } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';
import {
  acknowledgeNotifications,
  listNotifications,
  type PendingNotification,
  registerPushToken,
} from '../api/generated';
import { showToast } from '../components/toast';
import { i18n } from '../i18n';
import { openUrl } from '../navigation/useLinks';
import { createSerialRunner } from '../offline/createSerialRunner';
import type { Services } from '../services';
import { getSession } from '../session/sessionStore';
import { createLocalNotifications } from './createLocalNotifications';
import { readNotificationState, updateNotificationState } from './notificationState';

const PAGE_SIZE = 100;

const runnersByServices = new WeakMap<Services, () => Promise<void>>();

async function hasPermission({ permissions }: Services): Promise<boolean> {
  return (await permissions.checkPermission('notifications')) === 'granted';
}

/** Without the permission, the newest message becomes a toast. False when neither can be shown. */
async function displayMessages(services: Services, messages: PendingNotification[]) {
  const notifications = createLocalNotifications(messages);
  if (await hasPermission(services)) {
    for (const notification of [...notifications].reverse()) {
      await services.notifications.displayNotification(notification);
    }
    return true;
  }
  const [newest] = notifications;
  if (newest && focusManager.isFocused()) {
    const onPress = () => openUrl(newest.url, services.apiUrl);
    showToast({
      message: newest.body,
      kind: 'info',
      action: { label: i18n.t('actions.view'), onPress },
    });
  }
  return focusManager.isFocused();
}

/** Returns true when the server has more messages. */
async function deliverPage(services: Services, token: string): Promise<boolean> {
  const { data } = await listNotifications({ auth: token, query: { limit: PAGE_SIZE } });
  const { displayedIds } = await readNotificationState(services.keyValueStorage);
  if (data.items.length === 0 || getSession()?.token !== token) {
    return false;
  }
  const newMessages = data.items.filter(({ id }) => !displayedIds.includes(id));
  if (!(await displayMessages(services, newMessages))) {
    return false;
  }
  const ids = data.items.map(({ id }) => id);
  await updateNotificationState(services.keyValueStorage, { displayedIds: ids });
  await acknowledgeNotifications({ auth: token, body: { ids } });
  return data.nextCursor !== null;
}

/** No push vendor issues a token, so each sign-in generates one. */
async function registerTokenOnce({ createUuid, keyValueStorage }: Services, token: string) {
  const { isTokenRegistered } = await readNotificationState(keyValueStorage);
  if (!isTokenRegistered) {
    await registerPushToken({ auth: token, body: { token: createUuid() } });
    await updateNotificationState(keyValueStorage, { isTokenRegistered: true });
  }
}

async function runSync(services: Services): Promise<void> {
  const token = getSession()?.token;
  if (!token || !(focusManager.isFocused() || (await hasPermission(services)))) {
    return;
  }
  try {
    let hasNextPage = true;
    while (hasNextPage) {
      hasNextPage = await deliverPage(services, token);
    }
    await registerTokenOnce(services, token);
  } catch (error) {
    // After a failed request the messages stay on the server for the next run.
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}

/** Displays and acknowledges the waiting messages. Runs never overlap, and it never rejects. */
export function syncNotifications(services: Services): Promise<void> {
  const runSerially =
    runnersByServices.get(services) ?? createSerialRunner(() => runSync(services));
  runnersByServices.set(services, runSerially);
  return runSerially();
}
