import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { DisplayedFramie } from './useDisplayedFramie';

/** Tells the owner why others cannot see the framie. */
export function FramieNotice({ framie }: { framie: DisplayedFramie }) {
  const { t } = useTranslation(['framie', 'common']);
  const navigation = useNavigation();
  const action = { label: t('common:actions.view'), onPress: () => navigation.navigate('Uploads') };
  if (framie.status === 'hidden') {
    return <Banner tone="danger" icon={EyeOff} message={t('detail.hidden')} />;
  }
  if (framie.uploadStatus === 'failed') {
    return (
      <Banner tone="danger" icon={CircleAlert} message={t('detail.queuedFailed')} action={action} />
    );
  }
  if (framie.uploadStatus === 'pending') {
    return <Banner tone="reward" icon={CloudUpload} message={t('detail.queued')} action={action} />;
  }
  return null;
}
