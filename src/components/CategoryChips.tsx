import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CATEGORIES, type Category } from '../lib/categories';
import { createStyles } from '../theme';
import { categoryIcons } from './categoryIcons';
import { Chip, type ChipProps } from './Chip';

interface CategoryChipsProps {
  value: Category;
  onChange(category: Category): void;
}

/** The categories as wrapping chips, for forms. */
export function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('categoryLabel')} style={styles.wrappingRow}>
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`category.${category}`)}
          icon={categoryIcons[category]}
          isSelected={value === category}
          onPress={() => onChange(category)}
        />
      ))}
    </View>
  );
}

interface CategoryFilterProps {
  /** Null selects "All". */
  value: Category | null;
  onChange(category: Category | null): void;
  variant?: ChipProps['variant'];
}

/** "All" and the categories in a row that scrolls from edge to edge. */
export function CategoryFilter({ value, onChange, variant }: CategoryFilterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('categoryLabel')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollingRow}
    >
      <Chip
        label={t('allCategories')}
        isSelected={value === null}
        onPress={() => onChange(null)}
        variant={variant}
      />
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={t(`categoryFilter.${category}`)}
          icon={categoryIcons[category]}
          isSelected={value === category}
          onPress={() => onChange(category)}
          variant={variant}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
