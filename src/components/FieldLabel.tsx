import { View } from 'react-native';

import { createStyles } from '../theme';
import { Text } from './Text';

interface FieldLabelProps {
  label: string;
  /** Right-aligned, such as a character count. */
  detail?: string;
}

export function FieldLabel({ label, detail }: FieldLabelProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      {detail !== undefined && <Text variant="caption">{detail}</Text>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1, textTransform: 'lowercase' },
}));
