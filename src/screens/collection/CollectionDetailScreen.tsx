import type { UseQueryResult } from '@tanstack/react-query';

import { useCollection, useCollectionBySlug } from '../../api/collections';
import type { CollectionDetail } from '../../api/generated';
import { hasQueryData, QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import type { RootScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme';
import { CollectionView } from './CollectionView';
import { MosaicSkeleton } from './Mosaic';

export function CollectionDetailScreen({ route: { params } }: RootScreenProps<'CollectionDetail'>) {
  return 'shareSlug' in params ? <CollectionBySlug {...params} /> : <CollectionById {...params} />;
}

function CollectionById({ collectionId }: { collectionId: string }) {
  return <CollectionContent query={useCollection(collectionId)} />;
}

function CollectionBySlug({ shareSlug }: { shareSlug: string }) {
  return <CollectionContent query={useCollectionBySlug(shareSlug)} />;
}

function CollectionContent({ query }: { query: UseQueryResult<CollectionDetail, unknown> }) {
  const styles = useStyles();
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="55%" height={12} />
      <Skeleton width="85%" height={30} />
      <Skeleton width="45%" height={22} />
      <MosaicSkeleton />
    </SkeletonGroup>
  );
  return (
    <Screen>
      {!hasQueryData(query) && <ScreenHeader />}
      <QueryState query={query} skeleton={skeleton}>
        {(collection) => (
          <CollectionView
            key={collection.id}
            collection={collection}
            refetch={() => query.refetch({ throwOnError: true })}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.gutter },
}));
