import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { MediaImage } from '../../components/MediaImage';
import { ProgressBar } from '../../components/ProgressBar';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDate, formatRecentDate } from '../../lib/dates';
import { joinCaption } from '../../lib/format';
import { retryUploads } from '../../offline/uploads/enqueue';
import { findPrerequisite, MAX_ATTEMPTS } from '../../offline/uploads/retryPolicy';
import type { Upload } from '../../offline/uploads/types';
import { getUploadErrorMessage } from '../../offline/uploads/UploadFeedback';
import { useUploadStore } from '../../offline/uploads/uploadStore';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme';

function useUploadState(upload: Upload) {
  return useUploadStore(({ activeUpload, pauseReason, uploads }) => {
    if (upload.status === 'failed') {
      return 'failed';
    }
    if (activeUpload?.id === upload.id) {
      return 'uploading';
    }
    if (findPrerequisite(upload, uploads)) {
      return pauseReason ?? 'prerequisite';
    }
    return pauseReason ?? (upload.errorCode ? 'retrying' : 'queued');
  });
}

function StateTag({ state }: { state: ReturnType<typeof useUploadState> }) {
  const { t } = useTranslation('uploads');
  const label = t(`state.${state}`);
  if (state === 'failed') {
    return <Tag label={label} tone="danger" icon={CircleAlert} />;
  }
  if (state === 'uploading') {
    return <Tag label={label} tone="primary" icon={CloudUpload} />;
  }
  return <Tag label={label} tone="reward" icon={Clock} />;
}

function UploadProgress({ title }: { title: string }) {
  const { t } = useTranslation('uploads');
  const progress = useUploadStore(({ activeUpload }) => activeUpload?.progress ?? 0);
  return <ProgressBar value={progress} max={1} label={t('progress', { title })} />;
}

function RecoveryActions({ upload }: { upload: Upload }) {
  const { t } = useTranslation(['uploads', 'common']);
  const styles = useStyles();
  const { share } = useServices();
  const { id, title, localUri } = upload;

  function savePhoto() {
    share
      .shareFile({ uri: localUri, mimeType: 'image/jpeg', title })
      .catch(() => showToast({ message: t('saveFailed'), kind: 'error' }));
  }

  return (
    <View style={styles.actions}>
      <Button
        label={t('savePhoto')}
        accessibilityLabel={t('savePhotoLabel', { title })}
        variant="outline"
        size="small"
        onPress={savePhoto}
        style={styles.action}
      />
      <Button
        label={t('common:actions.retry')}
        accessibilityLabel={t('retryLabel', { title })}
        variant="soft"
        size="small"
        onPress={() => retryUploads([id])}
        style={styles.action}
      />
    </View>
  );
}

export function UploadCard({ upload, onDiscard }: { upload: Upload; onDiscard(): void }) {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const state = useUploadState(upload);
  const { attempts, errorCode, kind, title } = upload;
  const createdAt = new Date(upload.createdAtMs);
  const createdAtText = `${formatRecentDate(createdAt)} ${formatDate(createdAt, 'time')}`;
  const attemptsText = t('attempts', { attempts, maxAttempts: MAX_ATTEMPTS });

  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.column : styles.row}>
        <MediaImage localUri={upload.localUri} style={styles.photo} />
        <View style={[styles.texts, !isLargeText && styles.fill]}>
          <View style={styles.row}>
            <Text variant="subheading" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon={Trash}
              label={t('discard.label', { title })}
              variant="plain"
              onPress={onDiscard}
              style={styles.discard}
            />
          </View>
          <Text variant="caption">{joinCaption(t(`kind.${kind}`), createdAtText)}</Text>
          <StateTag state={state} />
        </View>
      </View>
      {state === 'uploading' && <UploadProgress title={title} />}
      {state !== 'uploading' && errorCode && (
        <Text variant="small" color={state === 'failed' ? 'danger' : 'textSecondary'}>
          {getUploadErrorMessage(errorCode)}
          {state !== 'failed' && ` ${attemptsText}`}
        </Text>
      )}
      {state === 'failed' && errorCode !== 'photo_missing' && <RecoveryActions upload={upload} />}
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { gap: spacing.md, marginBottom: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.md },
  photo: { width: 76, height: 76, borderRadius: radii.md },
  texts: { gap: spacing.xs },
  fill: { flex: 1 },
  discard: { marginVertical: -spacing.md, marginHorizontal: -spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));
