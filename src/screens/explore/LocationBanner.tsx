import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { useLocationError } from '../../hooks/useLocation';
import type { Permission } from '../../hooks/usePermission';
import type { LocationErrorCode } from '../../services/location';
import { createStyles } from '../../theme';

type LocationProblem = 'denied' | 'approximate' | 'servicesDisabled';

function getLocationProblem(
  status: Permission['status'],
  errorCode: LocationErrorCode | null,
): LocationProblem | null {
  if (status === 'blocked' || status === 'requestable') {
    return 'denied';
  }
  if (errorCode === 'services_disabled') {
    return 'servicesDisabled';
  }
  return status === 'approximate' ? 'approximate' : null;
}

/** Says why the map cannot follow the user. Dismissing it lasts until the next launch. */
export function LocationBanner({ permission }: { permission: Permission }) {
  const { t } = useTranslation(['explore', 'common']);
  const styles = useStyles();
  const problem = getLocationProblem(permission.status, useLocationError());
  const [dismissedProblem, setDismissedProblem] = useState<LocationProblem | null>(null);
  if (problem === null || problem === dismissedProblem) {
    return null;
  }
  const canPrompt = permission.status === 'requestable';
  const actionLabel = canPrompt ? t('location.allow') : t('common:actions.openSettings');
  return (
    <View style={styles.banner}>
      <PressableScale
        onPress={() => (canPrompt ? permission.requestPermission() : permission.openSettings())}
        style={styles.action}
      >
        <Icon icon={MapPinOff} color="textSecondary" />
        <View style={styles.texts}>
          <Text variant="small" maxFontSizeMultiplier={1.5}>
            {t(`location.${problem}`)}
          </Text>
          <Text variant="label" color="primaryText" maxFontSizeMultiplier={1.5}>
            {actionLabel}
          </Text>
        </View>
      </PressableScale>
      <IconButton
        variant="plain"
        icon={X}
        label={t('location.dismiss')}
        onPress={() => setDismissedProblem(problem)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
}));
