import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAdventureSearch, useCollectionSearch, useUserSearch } from '../../api/search';
import { PagedList } from '../../components/PagedList';
import { SkeletonRows } from '../../components/Skeleton';
import { PublicAdventureCard } from '../adventure/PublicAdventureCard';
import { CollectionCard } from '../collection/CollectionCard';
import { AdventureListSkeleton, CollectionListSkeleton } from '../profile/cardSkeletons';
import { FollowableUserRow } from '../profile/UserRow';

interface ResultListProps {
  text: string;
  emptyState: ReactElement;
  stateStyle: StyleProp<ViewStyle>;
}

export function UserResults({ text, ...stateProps }: ResultListProps) {
  return (
    <PagedList
      query={useUserSearch(text)}
      renderItem={(user) => <FollowableUserRow user={user} />}
      skeleton={<SkeletonRows leading="avatar" />}
      {...stateProps}
    />
  );
}

export function AdventureResults({ text, ...stateProps }: ResultListProps) {
  return (
    <PagedList
      query={useAdventureSearch(text)}
      renderItem={(adventure) => <PublicAdventureCard adventure={adventure} />}
      skeleton={<AdventureListSkeleton />}
      {...stateProps}
      hasGaps
    />
  );
}

export function CollectionResults({ text, ...stateProps }: ResultListProps) {
  return (
    <PagedList
      query={useCollectionSearch(text)}
      renderItem={(collection) => <CollectionCard collection={collection} />}
      skeleton={<CollectionListSkeleton />}
      {...stateProps}
      hasGaps
    />
  );
}
