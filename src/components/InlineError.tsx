import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Renders nothing without a `message`. */
export function InlineError({ message }: { message: string | null | undefined }) {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} size={16} color="danger" />
      </View>
      <Text variant="small" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
}));
