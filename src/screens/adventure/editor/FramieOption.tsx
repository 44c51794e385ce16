import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FramieSummary } from '../../../api/generated';
import { FramieRow } from '../../../components/FramieRow';
import { Icon } from '../../../components/Icon';
import { createStyles } from '../../../theme';

interface FramieOptionProps {
  framie: FramieSummary;
  /** The adventure already has this framie. */
  isStop: boolean;
  isSelected: boolean;
  /** For search results, which can be anywhere. */
  hasPlaceLabel: boolean;
  onPress(): void;
}

export function FramieOption({
  framie,
  isStop,
  isSelected,
  hasPlaceLabel,
  onPress,
}: FramieOptionProps) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const placeLabel = hasPlaceLabel ? framie.placeLabel : null;
  const uncheckedColor = isStop ? 'textSecondary' : 'primaryText';
  return (
    <FramieRow
      framie={framie}
      role="checkbox"
      aria-checked={isStop || isSelected}
      caption={isStop ? t('addStops.alreadyAdded') : (placeLabel ?? undefined)}
      isDisabled={isStop}
      onPress={onPress}
      trailing={
        <View
          style={[styles.mark, isStop && styles.disabledMark, isSelected && styles.selectedMark]}
        >
          <Icon
            icon={isStop || isSelected ? Check : Plus}
            size={18}
            strokeWidth={2.4}
            color={isSelected ? 'onPrimary' : uncheckedColor}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  mark: { padding: 7, borderRadius: radii.pill, backgroundColor: colors.surface },
  disabledMark: { backgroundColor: colors.surfaceMuted },
  selectedMark: { backgroundColor: colors.primary },
}));
