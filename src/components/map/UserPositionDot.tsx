import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Position } from '../../lib/geo';
import type { MapMarker } from '../../services/map';
import { createStyles } from '../../theme';

function UserPositionDot() {
  const styles = useStyles();
  const { t } = useTranslation('map');
  return <View accessible role="img" aria-label={t('userPosition')} style={styles.dot} />;
}

export function createUserPositionMarker(position: Position): MapMarker {
  return { id: 'user-position', position, anchor: 'center', element: <UserPositionDot /> };
}

const useStyles = createStyles(({ colors, radii }) => ({
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.photoBorder,
    backgroundColor: colors.userPosition,
  },
}));
