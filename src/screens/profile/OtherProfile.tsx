import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserProfile } from '../../api/generated';
import {
  applyFollowState,
  refetchProfile,
  useIsFollowing,
  useSetBlockState,
} from '../../api/users';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { showToast } from '../../components/toast';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { formatHandle } from '../../lib/format';
import { SyncBanner } from '../uploads/SyncBanner';
import { FollowButton } from './FollowButton';
import { MedalGrid } from './MedalGrid';
import { AdventureSection, CollectionSection } from './profileSections';
import { ProfileIdentity, ProfileStats } from './ProfileSummary';
import { useProfileLink } from './useProfileLink';

type BlockAction = 'block' | 'unblock';

export function OtherProfile({ storedProfile }: { storedProfile: UserProfile }) {
  const { t } = useTranslation(['profile', 'common']);
  const profile = applyFollowState(storedProfile, useIsFollowing(storedProfile));
  const refreshControl = useRefreshControl(refetchProfile);
  const { shareLink, copyLink } = useProfileLink(profile);
  const menu = useDisclosure();
  const confirmation = useDisclosure();
  const setBlockState = useSetBlockState();
  // Fixed when the sheet opens, so that its text does not change while it closes.
  const [confirmedAction, setConfirmedAction] = useState<BlockAction>('block');
  const availableAction: BlockAction = profile.isBlocked ? 'unblock' : 'block';
  const handle = formatHandle(profile);

  function openConfirmation() {
    setBlockState.reset();
    setConfirmedAction(availableAction);
    confirmation.open();
  }

  function saveBlockState() {
    setBlockState.mutate(
      { userId: profile.id, isBlocked: confirmedAction === 'block' },
      {
        onSuccess: () => {
          confirmation.close();
          showToast({ message: t(`${confirmedAction}.done`, { handle }) });
        },
      },
    );
  }

  return (
    <>
      <ScreenHeader
        trailing={
          <>
            <IconButton icon={Share2} label={t('share')} onPress={shareLink} />
            <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={menu.open} />
          </>
        }
      />
      <ScreenScrollView refreshControl={refreshControl}>
        <ProfileIdentity user={profile} />
        <SyncBanner />
        {profile.isBlocked ? (
          <EmptyState
            icon={Ban}
            tone="neutral"
            title={t('blocked.title', { handle })}
            message={t('blocked.message')}
            action={{ label: t('unblock.action'), variant: 'outline', onPress: openConfirmation }}
          />
        ) : (
          <>
            <ProfileStats user={profile} />
            <FollowButton user={profile} />
            <MedalGrid medals={profile.medals} />
            <CollectionSection profile={profile} isOwner={false} />
            <AdventureSection profile={profile} isOwner={false} />
          </>
        )}
      </ScreenScrollView>
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={handle}
        actions={[
          { label: t('copyLink'), icon: Link, onPress: copyLink },
          {
            label: t(`${availableAction}.action`),
            icon: profile.isBlocked ? UserCheck : Ban,
            isDestructive: !profile.isBlocked,
            onPress: openConfirmation,
          },
        ]}
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        onConfirm={saveBlockState}
        title={t(`${confirmedAction}.title`, { handle })}
        message={t(`${confirmedAction}.message`)}
        confirmLabel={t(`${confirmedAction}.action`)}
        isDestructive={confirmedAction === 'block'}
        isLoading={setBlockState.isPending}
        error={setBlockState.error}
      />
    </>
  );
}
