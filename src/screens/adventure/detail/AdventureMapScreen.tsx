import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdventure } from '../../../api/adventures';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useLocationTracking } from '../../../hooks/useLocation';
import type { RootScreenProps } from '../../../navigation/types';
import { createStyles, radii } from '../../../theme';
import { LiveRouteMap } from '../route/LiveRouteMap';
import { createRouteStops } from '../route/routeStops';

const CAMERA_PADDING = { top: 48, right: 40, bottom: 96, left: 40 };

/** The route on a full, interactive map. A stop opens its framie. */
export function AdventureMapScreen({ navigation, route }: RootScreenProps<'AdventureMap'>) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const query = useAdventure(route.params.adventureId);
  const stops = query.data?.stops;
  const routeStops = useMemo(() => createRouteStops(stops ?? []), [stops]);
  useLocationTracking();
  return (
    <Screen>
      <ScreenHeader title={query.data?.title} caption={t('route.mapHint')} />
      <QueryState
        query={query}
        skeleton={
          <SkeletonGroup style={styles.map}>
            <Skeleton height="100%" radius={radii.sheet} />
          </SkeletonGroup>
        }
      >
        {() => (
          <LiveRouteMap
            stops={routeStops}
            isInteractive
            hasScaleBar
            cameraPadding={CAMERA_PADDING}
            onStopPress={({ id }) => navigation.navigate('FramieDetail', { framieId: id })}
            legendStyle={{ marginBottom: insets.bottom }}
            attributionStyle={{ marginBottom: insets.bottom }}
            style={styles.map}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  map: {
    flex: 1,
    marginTop: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
}));
