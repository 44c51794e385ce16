import Ban from 'lucide-react-native/icons/ban';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { UserSummary } from '../../api/generated';
import { useBlockedUsers, useSetBlockState } from '../../api/users';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { formatHandle } from '../../lib/format';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { UserRow } from '../profile/UserRow';

export function BlockedUsersScreen({ navigation }: RootScreenProps<'BlockedUsers'>) {
  const { t } = useTranslation('settings');
  const query = useBlockedUsers();
  return (
    <Screen>
      <ScreenHeader title={t('blocked.title')} />
      <PagedList
        query={query}
        // The key keeps a recycled cell from inheriting another user's request.
        renderItem={(user) => (
          <UserRow user={user} action={<UnblockButton key={user.id} user={user} />} />
        )}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.message}>
            {t('blocked.message')}
          </Text>
        }
        skeleton={<SkeletonRows leading="avatar" rowCount={4} />}
        emptyState={
          <EmptyState
            icon={Ban}
            sideIcons={[User, Users]}
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
            action={{
              label: t('blocked.emptyAction'),
              variant: 'outline',
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </Screen>
  );
}

function UnblockButton({ user }: { user: UserSummary }) {
  const { t } = useTranslation('settings');
  const setBlockState = useSetBlockState();
  const handle = formatHandle(user);

  function unblockUser() {
    setBlockState
      .mutateAsync({ userId: user.id, isBlocked: false })
      .then(() => showToast({ message: t('blocked.unblocked', { handle }) }), showErrorToast);
  }

  return (
    <Button
      size="small"
      variant="outline"
      label={t('blocked.unblock')}
      accessibilityLabel={t('blocked.unblockLabel', { handle })}
      isLoading={setBlockState.isPending}
      onPress={unblockUser}
    />
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.md } });
