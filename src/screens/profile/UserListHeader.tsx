import type { ReactNode } from 'react';

import { useUserProfile } from '../../api/users';
import { ScreenHeader } from '../../components/ScreenHeader';
import { formatHandle } from '../../lib/format';

interface UserListHeaderProps {
  userId: string;
  title: string;
  trailing?: ReactNode;
}

/** Names the user whose list the screen shows. */
export function UserListHeader({ userId, ...props }: UserListHeaderProps) {
  const profile = useUserProfile(userId).data;
  return <ScreenHeader {...props} caption={profile && formatHandle(profile)} />;
}
