import { type AdventureDetail, useAdventure } from '../../../api/adventures';
import { hasQueryData, QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useLocationTracking } from '../../../hooks/useLocation';
import type { RootScreenProps } from '../../../navigation/types';
import { AlbumView } from '../album/AlbumView';
import { DraftView } from '../draft/DraftView';
import { RouteSkeleton } from '../route/RouteSkeleton';
import { AdventureActions } from './AdventureActions';
import { PublicView } from './PublicView';

export function AdventureDetailScreen({ route }: RootScreenProps<'AdventureDetail'>) {
  const { adventureId } = route.params;
  const query = useAdventure(adventureId);
  useLocationTracking();
  // A link can change `adventureId` while the screen is open; the key then resets its state.
  return (
    <Screen key={adventureId}>
      <ScreenHeader trailing={hasQueryData(query) && <AdventureActions adventure={query.data} />} />
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {(adventure) => <AdventureView adventure={adventure} />}
      </QueryState>
    </Screen>
  );
}

function AdventureView({ adventure }: { adventure: AdventureDetail }) {
  if (adventure.view === 'public') {
    return <PublicView adventure={adventure} />;
  }
  if (adventure.status === 'draft') {
    return <DraftView adventure={adventure} />;
  }
  return <AlbumView adventure={adventure} />;
}

function DetailSkeleton() {
  return (
    <ScreenScrollView scrollEnabled={false}>
      <SkeletonGroup>
        <Skeleton width={64} height={24} />
        <Skeleton width="70%" height={32} />
        <RouteSkeleton />
      </SkeletonGroup>
    </ScreenScrollView>
  );
}
