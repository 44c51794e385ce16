import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/me';
import { useFollowList } from '../../api/users';
import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import { useProfileLink } from './useProfileLink';
import { UserListHeader } from './UserListHeader';
import { FollowableUserRow } from './UserRow';

export function FollowListScreen({ navigation, route }: RootScreenProps<'FollowList'>) {
  const { t } = useTranslation('profile');
  const { userId, kind } = route.params;
  const me = useMe();
  const { shareLink } = useProfileLink(me);
  const isOwner = me.id === userId;

  function getEmptyAction(): ButtonProps {
    if (!isOwner) {
      return { label: t('backToProfile'), variant: 'outline', onPress: navigation.goBack };
    }
    if (kind === 'followers') {
      return { label: t('share'), onPress: shareLink };
    }
    return {
      label: t('followList.findPeople'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
    };
  }

  return (
    <Screen>
      <UserListHeader userId={userId} title={t(`followList.${kind}.title`)} />
      <PagedList
        query={useFollowList(userId, kind)}
        renderItem={(user) => <FollowableUserRow user={user} />}
        skeleton={<SkeletonRows leading="avatar" />}
        emptyState={
          <EmptyState
            icon={Users}
            sideIcons={[Compass, Camera]}
            title={t(`followList.${kind}.emptyTitle`)}
            message={t(`followList.${kind}.${isOwner ? 'ownEmptyMessage' : 'emptyMessage'}`)}
            action={getEmptyAction()}
          />
        }
      />
    </Screen>
  );
}
