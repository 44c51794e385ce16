import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CollectionDetail } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Headline } from '../../components/Headline';
import { PressableScale } from '../../components/PressableScale';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatDate } from '../../lib/dates';
import { formatHandle, joinCaption } from '../../lib/format';
import { createStyles } from '../../theme';

const MAX_NAMED_COUNTRY_COUNT = 2;

interface CollectionHeadingProps {
  collection: CollectionDetail;
  isOwner: boolean;
}

export function CollectionHeading({ collection, isOwner }: CollectionHeadingProps) {
  const { t } = useTranslation(['collection', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, owner, visibility, status, photoCount, countryNames, createdAt } = collection;
  const kind = status === 'hidden' ? status : visibility;
  const countries =
    countryNames.length > MAX_NAMED_COUNTRY_COUNT
      ? t('detail.countryCount', { count: countryNames.length })
      : countryNames.join(', ');
  return (
    <View style={styles.heading}>
      <Text variant="caption" color="primaryText">
        {joinCaption(t(`detail.kind.${kind}`), t('photoCount', { count: photoCount }))}
      </Text>
      <Headline variant="display">{title}</Headline>
      <View style={styles.byline}>
        <PressableScale
          aria-label={t('detail.openProfile', { handle: owner.handle ?? '' })}
          onPress={() => navigation.navigate('UserProfile', { userId: owner.id })}
          style={styles.owner}
        >
          <Avatar user={owner} size={28} />
          <Text variant="bodyStrong" numberOfLines={1} style={styles.handle}>
            {formatHandle(owner)}
          </Text>
        </PressableScale>
        <Text variant="caption" style={styles.facts}>
          {joinCaption(countries, formatDate(createdAt, 'shortMonthYear'))}
        </Text>
      </View>
      {status === 'hidden' && (
        <View style={styles.notice}>
          <Tag label={t('common:hiddenByModerator')} icon={EyeOff} tone="danger" />
          {isOwner && (
            <Text variant="small" color="textSecondary">
              {t('detail.hiddenMessage')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  heading: { gap: 2, paddingBottom: spacing.xs },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  owner: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  handle: { flexShrink: 1 },
  facts: { flexShrink: 1, paddingVertical: spacing.xs },
  notice: { gap: spacing.xs, paddingBottom: spacing.sm },
}));
