import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';

import { useUserAdventures } from '../../api/adventures';
import { useProfileCollections } from '../../api/collections';
import type { UserProfile } from '../../api/generated';
import { Button } from '../../components/Button';
import { PublicAdventureCard } from '../adventure/PublicAdventureCard';
import { CollectionCard } from '../collection/CollectionCard';
import { AdventureListSkeleton, CollectionListSkeleton } from './cardSkeletons';
import { PreviewSection } from './PreviewSection';

interface SectionProps {
  profile: UserProfile;
  isOwner: boolean;
}

export function CollectionSection({ profile, isOwner }: SectionProps) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <PreviewSection
      title={t('collections.title')}
      query={useProfileCollections(profile.id, isOwner)}
      totalCount={profile.collectionCount}
      renderItem={(collection) => <CollectionCard collection={collection} isOwnerHidden />}
      skeleton={<CollectionListSkeleton />}
      emptyIcon={Images}
      emptyMessage={t(isOwner ? 'collections.ownEmptyMessage' : 'collections.emptyMessage')}
      seeAllLabel={t('collections.seeAllLabel')}
      onSeeAll={() => navigation.navigate('UserCollections', { userId: profile.id })}
      action={
        isOwner && (
          <Button
            label={t('collections.create')}
            icon={Plus}
            variant="outline"
            onPress={() => navigation.navigate('CollectionEditor')}
          />
        )
      }
    />
  );
}

export function AdventureSection({ profile, isOwner }: SectionProps) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <PreviewSection
      title={t('adventures.title')}
      query={useUserAdventures(profile.id)}
      totalCount={profile.adventureCount}
      renderItem={(adventure) => <PublicAdventureCard adventure={adventure} isOwnerHidden />}
      skeleton={<AdventureListSkeleton />}
      emptyIcon={Route}
      emptyMessage={t(isOwner ? 'adventures.ownEmptyMessage' : 'adventures.emptyMessage')}
      seeAllLabel={t('adventures.seeAllLabel')}
      onSeeAll={() => navigation.navigate('UserAdventures', { userId: profile.id })}
    />
  );
}
