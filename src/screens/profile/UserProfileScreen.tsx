import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/ApiError';
import { useMe } from '../../api/me';
import { useUserProfile } from '../../api/users';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import { createStyles, radii, sizes } from '../../theme';
import { MedalGridSkeleton } from './MedalGrid';
import { OtherProfile } from './OtherProfile';
import { OwnProfile } from './OwnProfile';
import { PROFILE_AVATAR_SIZE } from './ProfileSummary';

function ProfileSkeleton() {
  const styles = useStyles();
  return (
    <>
      <SkeletonGroup>
        <View style={styles.identity}>
          <Skeleton width={PROFILE_AVATAR_SIZE} height={PROFILE_AVATAR_SIZE} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={24} />
            <Skeleton width="75%" height={12} />
          </View>
        </View>
        <Skeleton height={66} radius={radii.card} />
        <Skeleton height={sizes.control} radius={radii.pill} />
      </SkeletonGroup>
      <MedalGridSkeleton />
    </>
  );
}

function OtherProfileLoader({ userId, onBack }: { userId: string; onBack(): void }) {
  const { t } = useTranslation('profile');
  const query = useUserProfile(userId);
  // The server refuses the malformed id of a truncated link as an invalid request.
  const isNotFound = hasErrorCode(query.error, 'user_not_found', 'invalid_request');
  if (query.data && !isNotFound) {
    return <OtherProfile storedProfile={query.data} />;
  }
  return (
    <>
      <ScreenHeader />
      <ScreenScrollView>
        {isNotFound ? (
          <EmptyState
            icon={UserX}
            tone="neutral"
            title={t('notFound.title')}
            message={t('notFound.message')}
            action={{ label: t('notFound.action'), variant: 'outline', onPress: onBack }}
          />
        ) : (
          <QueryState query={query} skeleton={<ProfileSkeleton />}>
            {() => null}
          </QueryState>
        )}
      </ScreenScrollView>
    </>
  );
}

export function UserProfileScreen({ navigation, route }: RootScreenProps<'UserProfile'>) {
  const { userId } = route.params;
  if (useMe().id === userId) {
    return (
      <Screen>
        <ScreenHeader />
        <OwnProfile />
      </Screen>
    );
  }
  return (
    <Screen>
      <OtherProfileLoader key={userId} userId={userId} onBack={navigation.goBack} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
