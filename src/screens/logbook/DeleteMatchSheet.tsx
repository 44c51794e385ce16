import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchCollection, MatchDetail } from '../../api/generated';
import { useDeleteMatch } from '../../api/matches';
import { DeletionSheet } from '../../components/DeletionSheet';
import { Icon, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme';

interface DeleteMatchSheetProps {
  match: MatchDetail;
  isOpen: boolean;
  onClose(): void;
}

function getCollectionEffect({ itemCount, isPublic }: MatchCollection) {
  if (itemCount > 1) {
    return 'changedCollection';
  }
  return isPublic ? 'unpublishedCollection' : 'emptiedCollection';
}

export function DeleteMatchSheet({ match, isOpen, onClose }: DeleteMatchSheetProps) {
  const { t } = useTranslation('logbook');
  const styles = useStyles();
  const deletion = useDeleteMatch(match.id);
  const { points, reopenedAdventures } = match.deletionImpact;

  return (
    <DeletionSheet
      isOpen={isOpen}
      onClose={onClose}
      mutation={deletion}
      title={t('delete.title')}
      message={t('delete.message', { title: match.framieTitle })}
      successMessage={t('delete.done')}
    >
      <View style={styles.consequences}>
        <Consequence icon={Star} text={t('delete.points', { count: points })} />
        {reopenedAdventures.map(({ id, title }) => (
          <Consequence key={id} icon={BookOpen} text={t('delete.reopenedAdventure', { title })} />
        ))}
        {match.collections.map((collection) => (
          <Consequence
            key={collection.id}
            icon={Images}
            text={t(`delete.${getCollectionEffect(collection)}`, { title: collection.title })}
          />
        ))}
      </View>
    </DeletionSheet>
  );
}

function Consequence({ icon, text }: { icon: IconComponent; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.consequence}>
      <Icon icon={icon} size={18} color="danger" />
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  consequences: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.md,
    backgroundColor: colors.dangerSoft,
  },
  consequence: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
}));
