import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import type { TabScreenProps } from '../../navigation/types';
import { radii, sizes, spacing } from '../../theme';
import { ExploreView } from './ExploreView';
import { useExploreStartup } from './useExploreStartup';

export function ExploreScreen(props: TabScreenProps<'Explore'>) {
  const { permission, history } = useExploreStartup();
  return (
    <Screen isFullBleed>
      {history ? (
        <ExploreView {...props} history={history} permission={permission} />
      ) : (
        <ExploreSkeleton />
      )}
    </Screen>
  );
}

function ExploreSkeleton() {
  const insets = useSafeAreaInsets();
  return (
    <SkeletonGroup
      style={{ paddingTop: insets.top + spacing.sm, paddingHorizontal: spacing.gutter }}
    >
      <Skeleton height={sizes.control} radius={radii.pill} />
      <Skeleton width="75%" height={36} radius={radii.pill} />
    </SkeletonGroup>
  );
}
