import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateCollection } from '../../api/collections';
import { POSTER_FILE_NAME } from '../../api/exportFile';
import type { CollectionDetail } from '../../api/generated';
import type { ConfirmSheetProps } from '../../components/ConfirmSheet';
import { hideToast, showErrorToast, showToast } from '../../components/toast';
import { sumRewardPoints } from '../../lib/points';
import { useServices } from '../../services/ServicesContext';

type ShareMethod = 'clipboard' | 'link' | 'poster';

interface CollectionSharing {
  /** Asks to make a private collection public first. */
  shareCollection(method: ShareMethod): void;
  makePrivate(): void;
  /** Spread on a `ConfirmSheet`. */
  publishSheetProps: ConfirmSheetProps;
}

export function useCollectionSharing(collection: CollectionDetail): CollectionSharing {
  const { t } = useTranslation(['collection', 'common']);
  const { clipboard, files, share } = useServices();
  const update = useUpdateCollection(collection.id);
  const [deferredMethod, setDeferredMethod] = useState<ShareMethod | null>(null);
  const { title, shareUrl, posterUrl } = collection;

  function showShareError() {
    showToast({ message: t('share.failed'), kind: 'error' });
  }

  async function sharePoster(points?: number) {
    showToast({ message: t('share.preparingPoster'), kind: 'info', points });
    try {
      await files.downloadFile(posterUrl, POSTER_FILE_NAME, {});
    } catch {
      showToast({ message: t('share.posterFailed'), kind: 'error' });
      return;
    }
    if (!points) {
      hideToast();
    }
    await share.shareFile({
      uri: files.getFileUri(POSTER_FILE_NAME),
      mimeType: 'image/jpeg',
      title,
    });
  }

  /** `points` were just earned by publishing, and stay on the toast that this step shows. */
  function sendCollection(method: ShareMethod, points?: number) {
    if (method === 'clipboard') {
      clipboard.copyText(shareUrl);
      showToast({ message: t('common:linkCopied'), points });
    } else if (method === 'poster') {
      sharePoster(points).catch(showShareError);
    } else {
      share.shareLink({ title, url: shareUrl }).catch(showShareError);
    }
  }

  function shareCollection(method: ShareMethod) {
    if (collection.visibility === 'public') {
      sendCollection(method);
    } else {
      update.reset();
      setDeferredMethod(method);
    }
  }

  function publishAndShare() {
    update.mutate(
      { visibility: 'public' },
      {
        onSuccess: ({ rewards }) => {
          const points = sumRewardPoints(rewards);
          setDeferredMethod(null);
          showToast({ message: t('share.published'), points });
          if (deferredMethod) {
            sendCollection(deferredMethod, points);
          }
        },
      },
    );
  }

  function makePrivate() {
    update.mutate(
      { visibility: 'private' },
      { onSuccess: () => showToast({ message: t('share.unpublished') }), onError: showErrorToast },
    );
  }

  return {
    shareCollection,
    makePrivate,
    publishSheetProps: {
      isOpen: deferredMethod !== null,
      onClose: () => setDeferredMethod(null),
      onConfirm: publishAndShare,
      title: t('share.publishTitle'),
      message: t('share.publishMessage', { title }),
      confirmLabel: t('share.publishConfirm'),
      cancelLabel: t('common:actions.notNow'),
      isLoading: update.isPending,
      error: update.error,
    },
  };
}
