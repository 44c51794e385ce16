import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserProfile, UserSummary } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Headline } from '../../components/Headline';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatDate } from '../../lib/dates';
import { formatHandle, formatNumber } from '../../lib/format';
import { createStyles } from '../../theme';

export const PROFILE_AVATAR_SIZE = 64;

/** A longer name is set smaller, so that its words fit beside the avatar. */
const MAX_HEADLINE_NAME_LENGTH = 16;

interface ProfileIdentityProps {
  user: UserSummary & Pick<UserProfile, 'createdAt'>;
  trailing?: ReactNode;
}

export function ProfileIdentity({ user, trailing }: ProfileIdentityProps) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = user.displayName ?? formatHandle(user);
  const nameVariant = name.length > MAX_HEADLINE_NAME_LENGTH ? 'title' : 'headline';
  return (
    <View style={styles.identity}>
      {!isLargeText && <Avatar user={user} size={PROFILE_AVATAR_SIZE} />}
      <View style={styles.texts}>
        <Headline variant={nameVariant} numberOfLines={3}>
          {name}
        </Headline>
        <View style={styles.captions}>
          <Text variant="caption" color="text" maxFontSizeMultiplier={1.5}>
            {formatHandle(user)}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={1.5}>
            {t('since', { date: formatDate(user.createdAt, 'shortMonthYear') })}
          </Text>
        </View>
      </View>
      {trailing}
    </View>
  );
}

interface ProfileStatsProps {
  user: Pick<UserProfile, 'id' | 'pointsTotal' | 'followerCount' | 'followingCount'>;
  onPressPoints?(): void;
}

export function ProfileStats({ user, onPressPoints }: ProfileStatsProps) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { id: userId, pointsTotal, followerCount, followingCount } = user;
  return (
    <StatRow
      stats={[
        {
          value: formatNumber(pointsTotal),
          label: t('stats.points', { count: pointsTotal }),
          onPress: onPressPoints,
        },
        {
          value: formatNumber(followerCount),
          label: t('stats.followers', { count: followerCount }),
          onPress: () => navigation.navigate('FollowList', { userId, kind: 'followers' }),
        },
        {
          value: formatNumber(followingCount),
          label: t('stats.following'),
          onPress: () => navigation.navigate('FollowList', { userId, kind: 'following' }),
        },
      ]}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
