import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../api/generated';
import { formatHandle } from '../lib/format';
import { spacing } from '../theme';
import { Avatar } from './Avatar';
import { Text } from './Text';

/** A small avatar and the handle, for a card. */
export function OwnerLabel({ owner }: { owner: UserSummary }) {
  return (
    <View style={styles.row}>
      <Avatar user={owner} size={24} />
      <Text variant="label" numberOfLines={1} style={styles.handle}>
        {formatHandle(owner)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  handle: { flexShrink: 1 },
});
