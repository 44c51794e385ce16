import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { useFormatDistance } from '../../../hooks/useFormatDistance';
import { formatDuration, joinCaption } from '../../../lib/format';
import { estimateWalkingMinutes } from '../../../lib/routing';
import { createStyles } from '../../../theme';

const ROUNDING_MINUTES = 5;
/** A longer route is a trip rather than a walk, so its walking time is left out. */
const MAX_WALK_MINUTES = 12 * 60;

interface RouteSummaryProps {
  stopCount: number;
  lengthM: number;
  /** Defaults to the time to walk `lengthM`. */
  durationMinutes?: number;
  action?: ReactNode;
}

export function RouteSummary({
  stopCount,
  lengthM,
  durationMinutes = estimateWalkingMinutes(lengthM),
  action,
}: RouteSummaryProps) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const formatDistance = useFormatDistance();
  const roundedMinutes =
    Math.max(Math.round(durationMinutes / ROUNDING_MINUTES), 1) * ROUNDING_MINUTES;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {t('stopCount', { count: stopCount })}
        </Text>
        {stopCount > 1 && (
          <Text variant="caption">
            {joinCaption(
              formatDistance(lengthM),
              roundedMinutes <= MAX_WALK_MINUTES &&
                t('route.walkingTime', { duration: formatDuration(roundedMinutes) }),
            )}
          </Text>
        )}
        {stopCount > 1 && <Text variant="caption">{t('route.estimateLabel')}</Text>}
      </View>
      {Boolean(action) && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The action keeps its own width beside the texts, and fills the row when it wraps.
  texts: { flexGrow: 100, flexBasis: 170, gap: 2 },
  action: { flexGrow: 1 },
}));
