import { Fragment } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme';
import { Card } from './Card';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** Three cells share a small phone's width. */
const MAX_FONT_SCALE = 1.3;

export interface Stat {
  value: string;
  label: string;
  onPress?(): void;
}

function StatCell({ value, label, onPress }: Stat) {
  const styles = useStyles();
  const cellProps = { accessible: true, 'aria-label': `${value} ${label}`, style: styles.cell };
  const content = (
    <>
      <Text
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Text>
      <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </>
  );
  if (onPress) {
    return (
      <PressableScale {...cellProps} onPress={() => onPress()}>
        {content}
      </PressableScale>
    );
  }
  return (
    <View {...cellProps} role="group">
      {content}
    </View>
  );
}

export function StatRow({ stats, style }: { stats: Stat[]; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <Card isFlush style={[styles.row, style]}>
      {stats.map((stat, index) => (
        <Fragment key={stat.label}>
          {index > 0 && <View style={styles.separator} />}
          <StatCell {...stat} />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  row: { flexDirection: 'row' },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  // iOS cannot shrink a fixed line height, so a frame that rounds below it gives the minimum font.
  value: { lineHeight: undefined, minHeight: typography.title.lineHeight },
  separator: { width: 1, marginVertical: spacing.md, backgroundColor: colors.border },
}));
