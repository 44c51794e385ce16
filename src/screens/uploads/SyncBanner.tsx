import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner, type BannerProps } from '../../components/Banner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePendingUploadCount, useUploadStore } from '../../offline/uploads/uploadStore';

type BannerContent = Pick<BannerProps, 'icon' | 'message' | 'tone'>;

function useBannerContent(): BannerContent | null {
  const { t } = useTranslation('uploads');
  const isOnline = useIsOnline();
  const count = usePendingUploadCount();
  const failedCount = useUploadStore(
    ({ uploads }) => uploads.filter(({ status }) => status === 'failed').length,
  );
  const isUploading = useUploadStore((state) => state.activeUpload !== null);
  const pauseReason = useUploadStore((state) => state.pauseReason);

  if (!isOnline) {
    const message = count > 0 ? t('banner.offlineWaiting', { count }) : t('banner.offline');
    return { icon: CloudOff, message };
  }
  if (count === 0) {
    return null;
  }
  if (failedCount > 0) {
    const message = t('banner.failed', { count: failedCount });
    return { icon: CircleAlert, tone: 'danger', message };
  }
  if (pauseReason === 'wifi_required') {
    return { icon: Wifi, message: t('banner.wifi', { count }) };
  }
  const message = t(isUploading ? 'banner.uploading' : 'banner.waiting', { count });
  return { icon: CloudUpload, message };
}

/** Reports being offline and photos that are not uploaded. Renders nothing otherwise. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = useBannerContent();
  const hasUploads = usePendingUploadCount() > 0;
  const action = { label: t('actions.view'), onPress: () => navigation.navigate('Uploads') };
  return content && <Banner {...content} action={hasUploads ? action : undefined} style={style} />;
}
