import type { NotificationKind, PendingNotification } from '../api/generated';
import { i18n } from '../i18n';
import { formatHandle } from '../lib/format';
import { APP_LINK_PREFIX, linkPaths } from '../navigation/links';
import type { LocalNotification } from '../services/notifications';

/** More messages of one kind become a single summary notification. */
const MAX_SEPARATE_COUNT = 3;

const SUBJECT_PATHS: Record<NotificationKind, (subjectId: string) => string> = {
  new_follower: linkPaths.user,
  framie_matched: linkPaths.framie,
  adventure_copied: linkPaths.adventure,
};

const t = i18n.getFixedT(null, 'notifications');

/** `count` is the number of messages that the notification stands for. */
function createLocalNotification(message: PendingNotification, count: number): LocalNotification {
  const { id, kind, subjectId, actorHandle, subjectTitle } = message;
  const actor = actorHandle ? formatHandle({ handle: actorHandle }) : t('unnamedActor');
  return {
    id,
    title: t(`${kind}.title`, { count }),
    body: t(`${kind}.body`, { count, actor, subject: subjectTitle ?? '' }),
    url: APP_LINK_PREFIX + SUBJECT_PATHS[kind](subjectId),
  };
}

/** Takes and returns the newest first. Skips a kind that this release does not know. */
export function createLocalNotifications(messages: PendingNotification[]): LocalNotification[] {
  return messages
    .filter(({ kind }) => kind in SUBJECT_PATHS)
    .flatMap((message) => {
      const sameKindMessages = messages.filter(({ kind }) => kind === message.kind);
      if (sameKindMessages.length <= MAX_SEPARATE_COUNT) {
        return createLocalNotification(message, 1);
      }
      const isNewest = message === sameKindMessages[0];
      return isNewest ? createLocalNotification(message, sameKindMessages.length) : [];
    });
}
