import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category } from '../lib/categories';
import { joinCaption } from '../lib/format';
import type { Position } from '../lib/geo';
import { createStyles } from '../theme';
import { DistanceText } from './DistanceText';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { MediaImage } from './MediaImage';

const THUMBNAIL_SIZE = 64;

interface RowFramie extends Position {
  title: string;
  category: Category;
  matchCount: number;
  coverPath: string | null;
  /** A cover on the device that is not uploaded yet. */
  localUri?: string | null;
  isMatched?: boolean;
}

interface FramieRowProps extends Omit<ListRowProps, 'title' | 'icon' | 'leading' | 'value'> {
  framie: RowFramie;
}

/** `caption` defaults to the category and match count, and `trailing` to the live distance. */
export function FramieRow({ framie, caption, trailing, ...rowProps }: FramieRowProps) {
  const { t } = useTranslation(['framie', 'common']);
  const styles = useStyles();
  const defaultCaption = joinCaption(
    t(`common:category.${framie.category}`).toLowerCase(),
    t('matchCount', { count: framie.matchCount }),
  );
  return (
    <ListRow
      {...rowProps}
      title={framie.title}
      caption={caption ?? defaultCaption}
      value={trailing === undefined && <DistanceText position={framie} />}
      trailing={trailing}
      leading={
        <View>
          <MediaImage
            path={framie.coverPath}
            localUri={framie.localUri}
            size="pin"
            style={styles.thumbnail}
          />
          {framie.isMatched && (
            <View accessible role="img" aria-label={t('matched')} style={styles.matchedBadge}>
              <Icon icon={Check} size={13} strokeWidth={3} color="onPrimary" />
            </View>
          )}
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.md },
  matchedBadge: {
    position: 'absolute',
    top: -5,
    right: -6,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
