import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PublicAdventureSummary } from '../../api/generated';
import { Card } from '../../components/Card';
import { MediaImage } from '../../components/MediaImage';
import { OwnerLabel } from '../../components/OwnerLabel';
import { Text } from '../../components/Text';
import { useFormatDistance } from '../../hooks/useFormatDistance';
import { joinCaption } from '../../lib/format';
import { createStyles } from '../../theme';
import { PhotoStrip } from './PhotoStrip';

interface PublicAdventureCardProps {
  adventure: PublicAdventureSummary;
  /** For the owner's own profile. */
  isOwnerHidden?: boolean;
}

export function PublicAdventureCard({ adventure, isOwnerHidden }: PublicAdventureCardProps) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const navigation = useNavigation();
  const formatDistance = useFormatDistance();
  const { id, title, owner, coverPaths, stopCount, routeLengthM, placeLabel } = adventure;
  return (
    <Card
      onPress={() => navigation.navigate('AdventureDetail', { adventureId: id })}
      style={styles.card}
    >
      {coverPaths.length > 0 && (
        <PhotoStrip
          items={coverPaths}
          renderPhoto={(path, style) => <MediaImage path={path} style={style} />}
        />
      )}
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {joinCaption(
            t('stopCount', { count: stopCount }),
            stopCount > 1 && formatDistance(routeLengthM),
            placeLabel,
          )}
        </Text>
      </View>
      {!isOwnerHidden && <OwnerLabel owner={owner} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 10 },
  texts: { gap: spacing.xs },
}));
