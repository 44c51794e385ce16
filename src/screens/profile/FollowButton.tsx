import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { UserListItem } from '../../api/generated';
import { useIsFollowing, useSetFollowState } from '../../api/users';
import { Button, type ButtonProps } from '../../components/Button';
import { showErrorToast } from '../../components/toast';
import { formatHandle } from '../../lib/format';

interface FollowButtonProps extends Pick<ButtonProps, 'size'> {
  user: UserListItem;
}

/** Changes at once, and changes back with an error toast if the request fails. */
export function FollowButton({ user, size = 'regular' }: FollowButtonProps) {
  const { t } = useTranslation('profile');
  const isFollowing = useIsFollowing(user);
  const setFollowState = useSetFollowState(showErrorToast);
  const state = isFollowing ? 'following' : 'follow';
  const icon = isFollowing ? Check : UserPlus;
  return (
    <Button
      label={t(`follow.${state}`)}
      accessibilityLabel={t(`follow.${state}Label`, { handle: formatHandle(user) })}
      variant={isFollowing ? 'outline' : 'primary'}
      size={size}
      icon={size === 'regular' ? icon : undefined}
      onPress={() => setFollowState.mutate({ userId: user.id, isFollowing: !isFollowing })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Fits the longer label, so that a press does not resize the button.
  button: { minWidth: 100 },
});
