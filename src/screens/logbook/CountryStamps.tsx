import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import type { LogbookCountry } from '../../api/generated';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme';

interface CountryStampsProps {
  countries: LogbookCountry[];
  selectedCode: string | undefined;
  /** Receives undefined when the selected stamp is pressed again. */
  onSelect(code: string | undefined): void;
  style?: StyleProp<ViewStyle>;
}

/** One passport stamp for each country. A stamp filters the list below it. */
export function CountryStamps({ countries, selectedCode, onSelect, style }: CountryStampsProps) {
  const { t } = useTranslation('logbook');
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.row}
    >
      {countries.map(({ code, name, matchCount }) => {
        const isSelected = code === selectedCode;
        return (
          <PressableScale
            key={code}
            role="checkbox"
            aria-label={`${name}, ${t('placeCount', { count: matchCount })}`}
            aria-checked={isSelected}
            onPress={() => onSelect(isSelected ? undefined : code)}
            style={[styles.stamp, isSelected && styles.selectedStamp]}
          >
            <View style={[styles.outline, isSelected && styles.selectedOutline]}>
              <Text
                variant="heading"
                color={isSelected ? 'onPrimary' : 'primaryText'}
                maxFontSizeMultiplier={1.4}
              >
                {code}
              </Text>
              <Text
                variant="caption"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {name}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  stamp: {
    flexGrow: 1,
    maxWidth: 160,
    padding: 5,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedStamp: { backgroundColor: colors.primary },
  outline: {
    minWidth: 72,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.sm,
  },
  selectedOutline: { borderColor: colors.onPrimary },
}));
