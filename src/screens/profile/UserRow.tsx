import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { UserListItem, UserSummary } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { formatHandle } from '../../lib/format';
import { useSessionStore } from '../../session/sessionStore';
import { createStyles } from '../../theme';
import { FollowButton } from './FollowButton';

/** A name and a button need this width to share a line at the default text size. */
const MIN_INLINE_ACTION_WIDTH = 260;

interface UserRowProps {
  user: UserSummary;
  /** A control beside the row. */
  action?: ReactNode;
}

/** Opens the user's profile. */
export function UserRow({ user, action }: UserRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isActionInline = width / fontScale >= MIN_INLINE_ACTION_WIDTH;
  return (
    <View style={styles.row}>
      <ListRow
        title={user.displayName ?? ''}
        caption={formatHandle(user)}
        leading={<Avatar user={user} />}
        action={isActionInline && action}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
      />
      {!isActionInline && action}
    </View>
  );
}

export function FollowableUserRow({ user }: { user: UserListItem }) {
  const isViewer = useSessionStore((state) => state.session?.user.id === user.id);
  return <UserRow user={user} action={!isViewer && <FollowButton user={user} size="small" />} />;
}

const useStyles = createStyles(() => ({ row: { paddingVertical: 2 } }));
