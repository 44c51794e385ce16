import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ModerationItem } from '../../api/generated';
import { MediaImage } from '../../components/MediaImage';
import { PressableScale } from '../../components/PressableScale';
import { Tag } from '../../components/Tag';
import { createStyles } from '../../theme';

export const PHOTO_HEIGHT = 148;

interface TargetPhotosProps {
  item: ModerationItem;
  isHidden: boolean;
}

/** A framie's cover or a collection's first photos. A tap shows them uncropped. */
export function TargetPhotos({ item: { preview, reportCount }, isHidden }: TargetPhotosProps) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, photoPaths } = preview;
  const photos = photoPaths.map((path) => ({ path, title }));
  return (
    <View>
      <PressableScale
        aria-label={t('card.viewPhotos', { title })}
        disabled={photos.length === 0}
        onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: 0 })}
        style={styles.photos}
      >
        {photoPaths.map((path) => (
          <MediaImage key={path} path={path} style={styles.photo} />
        ))}
        {photos.length === 0 && <MediaImage style={styles.photo} />}
      </PressableScale>
      <Tag
        icon={isHidden ? EyeOff : Flag}
        tone={isHidden ? 'inverse' : 'danger'}
        label={isHidden ? t('card.hidden') : t('card.reportCount', { count: reportCount })}
        style={styles.tag}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  photos: { height: PHOTO_HEIGHT, flexDirection: 'row', gap: 2 },
  photo: { flex: 1 },
  tag: { position: 'absolute', top: spacing.md, left: spacing.md, pointerEvents: 'none' },
}));
