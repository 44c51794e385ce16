import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useProfileCollections } from '../../api/collections';
import { useMe } from '../../api/me';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { CollectionCard } from '../collection/CollectionCard';
import { CollectionListSkeleton } from './cardSkeletons';
import { UserListHeader } from './UserListHeader';

export function UserCollectionsScreen({ navigation, route }: RootScreenProps<'UserCollections'>) {
  const { t } = useTranslation('profile');
  const { userId } = route.params;
  const isOwner = useMe().id === userId;
  return (
    <Screen>
      <UserListHeader
        userId={userId}
        title={t('collections.title')}
        trailing={
          isOwner && (
            <IconButton
              variant="primary"
              icon={Plus}
              label={t('collections.create')}
              onPress={() => navigation.navigate('CollectionEditor')}
            />
          )
        }
      />
      <PagedList
        query={useProfileCollections(userId, isOwner)}
        renderItem={(collection) => <CollectionCard collection={collection} isOwnerHidden />}
        skeleton={<CollectionListSkeleton />}
        emptyState={
          <EmptyState
            icon={Images}
            title={t('collections.emptyTitle')}
            action={{ label: t('backToProfile'), variant: 'outline', onPress: navigation.goBack }}
          />
        }
        hasGaps
      />
    </Screen>
  );
}
