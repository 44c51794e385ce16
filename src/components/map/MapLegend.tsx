import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { formatDistance } from '../../lib/format';
import { computeScaleBar } from '../../lib/mapScale';
import { usePreference } from '../../preferences/preferencesStore';
import type { MapRegion } from '../../services/map';
import { createStyles } from '../../theme';
import { Text } from '../Text';

/** These labels share a small map with its content. */
const MAX_FONT_SCALE = 1.3;

function ScaleBar({ region }: { region: MapRegion }) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const units = usePreference('distanceUnits');
  const { distanceM, width } = computeScaleBar(region, units);
  const distance = formatDistance(distanceM, units);
  return (
    <View accessible role="img" aria-label={t('scale', { distance })}>
      <Text
        variant="caption"
        color="text"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.legendText}
      >
        {distance}
      </Text>
      <View style={[styles.scaleLine, { width }]} />
    </View>
  );
}

interface MapLegendProps {
  /** Null hides the scale bar. */
  scaleRegion: MapRegion | null;
  isDetailMissing: boolean;
  style?: StyleProp<ViewStyle>;
}

export function MapLegend({ scaleRegion, isDetailMissing, style }: MapLegendProps) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  return (
    <View style={[styles.legend, style]}>
      {scaleRegion && <ScaleBar region={scaleRegion} />}
      {isDetailMissing && (
        <View style={styles.notice}>
          <Text
            variant="tag"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.legendText}
          >
            {t('noStreetDetail')}
          </Text>
        </View>
      )}
    </View>
  );
}

export function MapAttribution({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  return (
    <View style={[styles.attribution, style]}>
      <View style={styles.attributionPlate}>
        <Text variant="caption" allowFontScaling={false} style={styles.attributionText}>
          {t('attribution')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  legend: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.xs,
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  legendText: { fontSize: 11, lineHeight: 14 },
  scaleLine: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSecondary },
  // Low enough to stay under the stops of a fitted route.
  notice: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  attribution: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.xs,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  attributionPlate: {
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.surface,
    opacity: 0.9,
  },
  attributionText: { fontSize: 9, lineHeight: 13 },
}));
