import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FramieRow } from '../../components/FramieRow';
import { Tag } from '../../components/Tag';
import type { ListedFramie } from './listedFramie';
import { UploadTag } from './UploadTag';

/** A row that shows, in place of the distance, why others cannot see the framie. */
export function ListedFramieRow({ framie, onPress }: { framie: ListedFramie; onPress(): void }) {
  const { t } = useTranslation(['common', 'framie']);
  if (framie.uploadStatus) {
    return (
      <FramieRow
        framie={framie}
        caption={t(`category.${framie.category}`).toLowerCase()}
        trailing={<UploadTag status={framie.uploadStatus} />}
        onPress={onPress}
      />
    );
  }
  if (framie.status === 'hidden') {
    return (
      <FramieRow
        framie={framie}
        caption={t('hiddenByModerator').toLowerCase()}
        trailing={
          <View>
            <Tag tone="danger" icon={EyeOff} label={t('framie:mine.hidden')} />
          </View>
        }
        onPress={onPress}
      />
    );
  }
  return <FramieRow framie={framie} onPress={onPress} />;
}
