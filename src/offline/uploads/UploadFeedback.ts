import { focusManager } from '@tanstack/react-query';

import { getErrorCodeMessage } from '../../api/errorMessages';
import type { Rewards } from '../../api/generated';
import { showToast } from '../../components/toast';
import { i18n } from '../../i18n';
import { sumRewardPoints } from '../../lib/points';
import { APP_LINK_PREFIX, linkPaths } from '../../navigation/links';
import { navigationRef } from '../../navigation/navigationRef';
import { usePreferencesStore } from '../../preferences/preferencesStore';
import type { Services } from '../../services';
import type { LocalNotification } from '../../services/notifications';
import { getSession } from '../../session/sessionStore';
import type { PendingUpload, UploadErrorCode } from './types';
import { useUploadStore } from './uploadStore';

export function getUploadErrorMessage(errorCode: UploadErrorCode): string {
  switch (errorCode) {
    case 'photo_missing':
      return i18n.t('uploads:photoMissing');
    case 'photo_not_stored':
      return i18n.t('uploads:photoNotStored');
    default:
      return getErrorCodeMessage(errorCode);
  }
}

function isOwnerSignedIn({ userId }: PendingUpload): boolean {
  return userId === getSession()?.user.id;
}

function showRewardToast({ kind, title }: PendingUpload, rewards: Rewards): void {
  const points = sumRewardPoints(rewards);
  const messageKey = kind === 'match' && points === 0 ? 'replacement' : kind;
  const message = i18n.t(`uploads:accepted.${messageKey}`, { title });
  const medals = rewards.newMedals.map((code) => i18n.t(`medals.${code}.name`));
  const medalMessage = i18n.t('uploads:newMedals', {
    count: medals.length,
    names: medals.join(', '),
  });
  showToast({ message: medals.length > 0 ? `${message} ${medalMessage}` : message, points });
}

function showFailureToast({ title }: PendingUpload): void {
  showToast({
    message: i18n.t('uploads:failed', { title }),
    kind: 'error',
    action: { label: i18n.t('actions.view'), onPress: () => navigationRef.navigate('Uploads') },
  });
}

/** Tells the user what became of each upload: a toast, and a notification if the photo waited. */
export class UploadFeedback {
  /** Uploads that were enqueued since the queue was last idle. */
  private readonly newUploadIds = new Set<string>();
  private acceptedDeferredUploads: PendingUpload[] = [];

  constructor(private readonly services: Services) {}

  trackNewUpload(uploadId: string): void {
    this.newUploadIds.add(uploadId);
  }

  reportAccepted(upload: PendingUpload, rewards: Rewards): void {
    if (!isOwnerSignedIn(upload)) {
      return;
    }
    if (this.wasDeferred(upload)) {
      this.acceptedDeferredUploads.push(upload);
    }
    // The Completion screen lists the rewards of the match that completes an adventure.
    if (focusManager.isFocused() && rewards.completedAdventures.length === 0) {
      showRewardToast(upload, rewards);
    }
  }

  reportFailed(upload: PendingUpload, errorCode: UploadErrorCode): void {
    if (!isOwnerSignedIn(upload)) {
      return;
    }
    if (focusManager.isFocused()) {
      showFailureToast(upload);
    }
    if (this.wasDeferred(upload) && usePreferencesStore.getState().isUploadFailedNotificationOn) {
      void this.displayNotification({
        id: 'upload-failed',
        title: i18n.t('uploads:failed', { title: upload.title }),
        body: getUploadErrorMessage(errorCode),
        url: APP_LINK_PREFIX + linkPaths.uploads(),
      });
    }
  }

  /** One notification covers a whole batch, so thirty photos do not ring thirty times. */
  async reportIdle(): Promise<void> {
    const uploads = this.acceptedDeferredUploads.filter(isOwnerSignedIn);
    this.acceptedDeferredUploads = [];
    // An upload that is still being stored is not listed, and stays new.
    useUploadStore.getState().uploads.forEach(({ id }) => this.newUploadIds.delete(id));
    const lastUpload = uploads.at(-1);
    if (lastUpload && usePreferencesStore.getState().isUploadAcceptedNotificationOn) {
      await this.displayNotification({
        id: 'upload-accepted',
        title: i18n.t('uploads:acceptedNotification', { count: uploads.length }),
        body: uploads.map(({ title }) => title).join(', '),
        url: APP_LINK_PREFIX + linkPaths.framie(lastUpload.framieId),
      });
    }
  }

  private wasDeferred(upload: PendingUpload): boolean {
    return !this.newUploadIds.has(upload.id) || !focusManager.isFocused();
  }

  private async displayNotification(notification: LocalNotification): Promise<void> {
    const { notifications, permissions } = this.services;
    try {
      if ((await permissions.checkPermission('notifications')) === 'granted') {
        await notifications.displayNotification(notification);
      }
    } catch (error) {
      console.warn(`Cannot display the notification id=${notification.id}`, error);
    }
  }
}
