import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnStop, PublicStop } from '../../../api/generated';
import { IconButton } from '../../../components/IconButton';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { createStyles } from '../../../theme';
import { LiveRouteMap } from './LiveRouteMap';
import { createRouteStops } from './routeStops';

export function useRouteMapHeight(): number {
  return useIsCompactWindow() ? 140 : 170;
}

/** Keeps the stops clear of the button and the attribution. */
const CAMERA_PADDING = { top: 24, right: 72, bottom: 36, left: 40 };

interface RouteMapCardProps {
  adventureId: string;
  stops: readonly (OwnStop | PublicStop)[];
  highlightedStopId?: string | null;
}

export function RouteMapCard({ adventureId, stops, highlightedStopId }: RouteMapCardProps) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const navigation = useNavigation();
  const minHeight = useRouteMapHeight();
  const routeStops = useMemo(() => createRouteStops(stops), [stops]);
  return (
    <LiveRouteMap
      stops={routeStops}
      highlightedStopId={highlightedStopId}
      cameraPadding={CAMERA_PADDING}
      style={[styles.map, { minHeight }]}
    >
      <IconButton
        icon={Maximize2}
        label={t('route.openMap')}
        onPress={() => navigation.navigate('AdventureMap', { adventureId })}
        style={styles.button}
      />
    </LiveRouteMap>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  // Takes the room that a short list of stops leaves.
  map: { flexGrow: 1, maxHeight: 320, borderRadius: radii.card },
  button: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
