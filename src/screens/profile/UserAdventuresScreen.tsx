import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';

import { useUserAdventures } from '../../api/adventures';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { PublicAdventureCard } from '../adventure/PublicAdventureCard';
import { AdventureListSkeleton } from './cardSkeletons';
import { UserListHeader } from './UserListHeader';

export function UserAdventuresScreen({ navigation, route }: RootScreenProps<'UserAdventures'>) {
  const { t } = useTranslation('profile');
  const { userId } = route.params;
  return (
    <Screen>
      <UserListHeader userId={userId} title={t('adventures.title')} />
      <PagedList
        query={useUserAdventures(userId)}
        renderItem={(adventure) => <PublicAdventureCard adventure={adventure} isOwnerHidden />}
        skeleton={<AdventureListSkeleton />}
        emptyState={
          <EmptyState
            icon={Route}
            title={t('adventures.emptyTitle')}
            action={{ label: t('backToProfile'), variant: 'outline', onPress: navigation.goBack }}
          />
        }
        hasGaps
      />
    </Screen>
  );
}
