import { SkeletonGroup } from '../../components/Skeleton';
import { AdventureCardSkeleton } from '../adventure/AdventureCardSkeleton';
import { CollectionCardSkeleton } from '../collection/CollectionCard';

export function AdventureListSkeleton() {
  return (
    <SkeletonGroup>
      <AdventureCardSkeleton />
      <AdventureCardSkeleton />
    </SkeletonGroup>
  );
}

export function CollectionListSkeleton() {
  return (
    <SkeletonGroup>
      <CollectionCardSkeleton />
      <CollectionCardSkeleton />
    </SkeletonGroup>
  );
}
