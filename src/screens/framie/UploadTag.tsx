import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '../../components/Tag';
import type { UnsentStatus } from './listedFramie';

export function UploadTag({ status }: { status: UnsentStatus }) {
  const { t } = useTranslation('framie');
  return (
    <View>
      {status === 'failed' ? (
        <Tag tone="danger" icon={CircleAlert} label={t('notUploaded')} />
      ) : (
        <Tag tone="reward" icon={CloudUpload} label={t('pending')} />
      )}
    </View>
  );
}
