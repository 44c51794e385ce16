import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { categoryIcons } from '../../../components/categoryIcons';
import { Chip } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { CATEGORIES, type Category } from '../../../lib/categories';
import { formatDuration } from '../../../lib/format';
import { createStyles } from '../../../theme';
import { WALK_DURATIONS_MINUTES, type WalkOptions } from './useWalkPlan';

interface WalkOptionFieldsProps {
  options: WalkOptions;
  onChange(options: WalkOptions): void;
}

export function WalkOptionFields({ options, onChange }: WalkOptionFieldsProps) {
  const { t } = useTranslation(['adventure', 'common']);
  const styles = useStyles();
  const { durationMinutes, categories } = options;

  function toggleCategory(category: Category) {
    const nextCategories = categories.includes(category)
      ? categories.filter((other) => other !== category)
      : [...categories, category];
    onChange({ ...options, categories: nextCategories });
  }

  return (
    <View style={styles.fields}>
      <SegmentedControl
        accessibilityLabel={t('plan.durationLabel')}
        options={WALK_DURATIONS_MINUTES.map((minutes) => ({
          value: String(minutes),
          label: formatDuration(minutes),
        }))}
        value={String(durationMinutes)}
        onChange={(value) => onChange({ ...options, durationMinutes: Number(value) })}
      />
      <ScrollView
        horizontal
        role="group"
        aria-label={t('common:categoryLabel')}
        showsHorizontalScrollIndicator={false}
        style={styles.chipScrollView}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="checkbox"
          label={t('common:allCategories')}
          isSelected={categories.length === 0}
          onPress={() => onChange({ ...options, categories: [] })}
        />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={t(`common:categoryFilter.${category}`)}
            icon={categoryIcons[category]}
            isSelected={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fields: { gap: 6 },
  chipScrollView: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
