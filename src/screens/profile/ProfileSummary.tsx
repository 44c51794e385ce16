import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserProfile, UserSummary } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { Headline } from '../../components/Headline';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { formatDate } from '../../lib/dates';
import { formatNumber, joinCaption } from '../../lib/format';
import { createStyles } from '../../theme';
import { formatHandle } from './formatHandle';

export const PROFILE_AVATAR_SIZE = 64;

interface ProfileIdentityProps {
  user: UserSummary & Pick<UserProfile, 'createdAt'>;
  trailing?: ReactNode;
}

export function ProfileIdentity({ user, trailing }: ProfileIdentityProps) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  // Non-breaking spaces move the whole phrase to the next line when the handle is long.
  const since = t('since', { date: formatDate(user.createdAt, 'shortMonthYear') }).replaceAll(
    ' ',
    '\u00a0',
  );
  return (
    <View style={styles.identity}>
      <Avatar user={user} size={PROFILE_AVATAR_SIZE} />
      <View style={styles.texts}>
        <Headline numberOfLines={3}>{user.displayName ?? formatHandle(user)}</Headline>
        <Text variant="caption" maxFontSizeMultiplier={1.5}>
          {joinCaption(formatHandle(user), since)}
        </Text>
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
}));
