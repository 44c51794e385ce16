import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A caption after the title, such as "3 of 6". */
  detail?: string | number;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, trailing, style }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
}));
