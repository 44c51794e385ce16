import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { showErrorToast } from '../../components/toast';
import { VirtualList } from '../../components/VirtualList';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { useItemDisclosure } from '../../hooks/useItemDisclosure';
import type { RootScreenProps } from '../../navigation/types';
import { discardUpload, retryUploads } from '../../offline/uploads/enqueue';
import type { Upload } from '../../offline/uploads/types';
import { useUploadStore } from '../../offline/uploads/uploadStore';
import { useUpdatePreferences } from '../../preferences/preferencesStore';
import { createStyles } from '../../theme';
import { UploadCard } from './UploadCard';

function PauseBanner() {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const updatePreferences = useUpdatePreferences();
  const pauseReason = useUploadStore((state) => state.pauseReason);
  if (!pauseReason) {
    return null;
  }
  const isWifiRequired = pauseReason === 'wifi_required';
  const allowMobileData = {
    label: t('allowMobileData'),
    onPress: () => updatePreferences({ isWifiOnlyUploads: false }).catch(showErrorToast),
  };
  return (
    <Banner
      icon={isWifiRequired ? Wifi : CloudOff}
      message={t(`pause.${pauseReason}`)}
      action={isWifiRequired ? allowMobileData : undefined}
      style={styles.banner}
    />
  );
}

function UploadList({ uploads }: { uploads: Upload[] }) {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const paddingBottom = useBottomClearance();
  const pauseReason = useUploadStore((state) => state.pauseReason);
  const sheet = useItemDisclosure<Upload>();
  const selectedUpload = sheet.item;
  const discard = useMutation({ mutationFn: discardUpload, onSuccess: sheet.close });
  const canRetry = pauseReason === 'unreachable' || uploads.some(({ errorCode }) => errorCode);

  function confirmDiscard(upload: Upload) {
    discard.reset();
    sheet.open(upload);
  }

  return (
    <>
      <VirtualList
        data={uploads}
        keyExtractor={({ id }) => id}
        renderItem={({ item: upload }) => (
          <UploadCard upload={upload} onDiscard={() => confirmDiscard(upload)} />
        )}
        ListHeaderComponent={PauseBanner}
        contentContainerStyle={[styles.list, !canRetry && { paddingBottom }]}
      />
      {canRetry && (
        <ScreenFooter>
          <Button
            label={t('retryAll')}
            icon={RefreshCw}
            onPress={() => retryUploads(uploads.map(({ id }) => id))}
          />
        </ScreenFooter>
      )}
      {selectedUpload && (
        <ConfirmSheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          onConfirm={() => discard.mutate(selectedUpload.id)}
          title={t('discard.title')}
          message={t(`discard.${selectedUpload.kind}`, { title: selectedUpload.title })}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          isDestructive
          isLoading={discard.isPending}
          error={discard.error}
        />
      )}
    </>
  );
}

export function UploadsScreen({ navigation }: RootScreenProps<'Uploads'>) {
  const { t } = useTranslation('uploads');
  const allUploads = useUploadStore((state) => state.uploads);
  const uploads = useMemo(
    () => allUploads.filter(({ status }) => status !== 'accepted'),
    [allUploads],
  );
  const count = uploads.length;

  return (
    <Screen>
      <ScreenHeader title={t('title')} caption={count > 0 ? t('caption', { count }) : undefined} />
      {count > 0 ? (
        <UploadList uploads={uploads} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={CloudCheck}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
            }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  banner: { marginBottom: spacing.md },
}));
