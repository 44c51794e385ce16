import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { CollectionSummary } from '../../api/generated';
import { Card } from '../../components/Card';
import { MediaImage } from '../../components/MediaImage';
import { OwnerLabel } from '../../components/OwnerLabel';
import { Skeleton } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatDate } from '../../lib/dates';
import { joinCaption } from '../../lib/format';
import { createStyles, radii } from '../../theme';

const PREVIEW_HEIGHT = 150;

interface CollectionCardProps {
  collection: CollectionSummary;
  /** For the owner's own profile. */
  isOwnerHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CollectionCard({ collection, isOwnerHidden, style }: CollectionCardProps) {
  const { t } = useTranslation(['collection', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, title, owner, photoCount, previewPhotoPaths, createdAt, status } = collection;
  const [firstPath, ...otherPaths] = previewPhotoPaths.slice(0, 3);
  return (
    <Card
      isFlush
      onPress={() => navigation.navigate('CollectionDetail', { collectionId: id })}
      style={style}
    >
      <View style={styles.preview}>
        <MediaImage path={firstPath} style={styles.firstPhoto} />
        {otherPaths.length > 0 && (
          <View style={styles.otherPhotos}>
            {otherPaths.map((path) => (
              <MediaImage key={path} path={path} style={styles.otherPhoto} />
            ))}
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.facts}>
          {!isOwnerHidden && <OwnerLabel owner={owner} />}
          <Text variant="caption">
            {joinCaption(
              t('photoCount', { count: photoCount }),
              formatDate(createdAt, 'shortMonthYear'),
            )}
          </Text>
        </View>
      </View>
      <View style={styles.tags}>
        {collection.visibility === 'private' && (
          <Tag label={t('private')} icon={Lock} tone="onPhoto" />
        )}
        {status === 'hidden' && (
          <Tag label={t('common:hiddenByModerator')} icon={EyeOff} tone="danger" />
        )}
      </View>
    </Card>
  );
}

/** Goes in a `SkeletonGroup`. */
export function CollectionCardSkeleton() {
  return <Skeleton height={PREVIEW_HEIGHT + 68} radius={radii.card} />;
}

const useStyles = createStyles(({ spacing }) => ({
  preview: { height: PREVIEW_HEIGHT, flexDirection: 'row', gap: 3 },
  firstPhoto: { flex: 2 },
  otherPhotos: { flex: 1, gap: 3 },
  otherPhoto: { flex: 1 },
  tags: { position: 'absolute', top: 10, left: 10, right: 10, gap: spacing.xs },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
