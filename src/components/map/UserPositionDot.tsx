import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../lib/geo';
import type { MapMarker } from '../../services/map';
import { createStyles } from '../../theme';

function UserPositionDot() {
  const styles = useStyles();
  const { t } = useTranslation('map');
  return (
    <View accessible role="img" aria-label={t('userPosition')} style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <View style={styles.dot} />
    </View>
  );
}

export function createUserPositionMarker(position: Position): MapMarker {
  return { id: 'user-position', position, anchor: 'center', element: <UserPositionDot /> };
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  frame: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.pill, backgroundColor: colors.userPosition, opacity: 0.2 },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.photoBorder,
    backgroundColor: colors.userPosition,
    boxShadow: shadows.control,
  },
}));
