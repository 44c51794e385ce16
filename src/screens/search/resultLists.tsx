import type { ReactElement } from 'react';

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
}

export function UserResults({ text, emptyState }: ResultListProps) {
  return (
    <PagedList
      query={useUserSearch(text)}
      renderItem={(user) => <FollowableUserRow user={user} />}
      skeleton={<SkeletonRows leading="avatar" />}
      emptyState={emptyState}
    />
  );
}

export function AdventureResults({ text, emptyState }: ResultListProps) {
  return (
    <PagedList
      query={useAdventureSearch(text)}
      renderItem={(adventure) => <PublicAdventureCard adventure={adventure} />}
      skeleton={<AdventureListSkeleton />}
      emptyState={emptyState}
      hasGaps
    />
  );
}

export function CollectionResults({ text, emptyState }: ResultListProps) {
  return (
    <PagedList
      query={useCollectionSearch(text)}
      renderItem={(collection) => <CollectionCard collection={collection} />}
      skeleton={<CollectionListSkeleton />}
      emptyState={emptyState}
      hasGaps
    />
  );
}
