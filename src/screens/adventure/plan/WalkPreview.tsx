import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FramieSummary } from '../../../api/generated';
import type { Position } from '../../../lib/geo';
import { computeLegsM, computeRouteLengthM } from '../../../lib/routing';
import { estimateTotalMinutes, MINUTES_PER_STOP } from '../../../lib/walkPlanning';
import { createStyles } from '../../../theme';
import { Footnote } from '../route/Footnote';
import { LiveRouteMap } from '../route/LiveRouteMap';
import { RouteSummary } from '../route/RouteSummary';
import { StopCard } from '../route/StopCard';

export function WalkPreview({ origin, stops }: { origin: Position; stops: FramieSummary[] }) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const navigation = useNavigation();
  const positions = [origin, ...stops];
  const legsM = computeLegsM(positions);
  return (
    <>
      <LiveRouteMap stops={stops} style={styles.map} />
      <RouteSummary
        stopCount={stops.length}
        lengthM={computeRouteLengthM(positions)}
        durationMinutes={estimateTotalMinutes(origin, stops)}
      />
      <View style={styles.stops}>
        {stops.map((stop, index) => (
          <StopCard
            key={stop.id}
            stop={stop}
            number={index + 1}
            legM={legsM[index]}
            onPress={() => navigation.navigate('FramieDetail', { framieId: stop.id })}
          />
        ))}
      </View>
      <Footnote>{t('plan.timeNote', { minutes: MINUTES_PER_STOP })}</Footnote>
    </>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  map: { height: 210, borderRadius: radii.card },
  stops: { gap: spacing.sm },
}));
