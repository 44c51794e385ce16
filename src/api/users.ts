import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
} from '@tanstack/react-query';

import {
  blockUser,
  followUser,
  type PageUserListItem,
  unblockUser,
  unfollowUser,
  type UserListItem,
  type UserProfile,
} from './generated';
import {
  getUserProfileOptions,
  getUserProfileQueryKey,
  listBlockedUsersInfiniteOptions,
  listFollowersInfiniteOptions,
  listFollowingInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { createOperationQueryKey, invalidateOperations, type OperationId } from './operations';
import { createPagedOptions } from './pagination';
import { queryClient } from './queryClient';

const USER_LIST_OPERATION_IDS: OperationId[] = ['listFollowers', 'listFollowing', 'searchUsers'];
const PROFILE_OPERATION_IDS: OperationId[] = [
  'getCurrentUser',
  'getLogbookSummary',
  'getUserProfile',
  'listCollections',
  'listMatches',
  'listUserAdventures',
  'listUserCollections',
];
const FOLLOW_MUTATION_KEY = ['setFollowState'];

export type FollowListKind = 'followers' | 'following';

interface FollowChange {
  userId: string;
  isFollowing: boolean;
}

function createPath(userId: string) {
  return { path: { user_id: userId } };
}

/** Refetches a stale profile whenever its screen regains focus. */
export function useUserProfile(userId: string) {
  return useQuery({ ...getUserProfileOptions(createPath(userId)), subscribed: useIsFocused() });
}

/** Refetches what the open profile shows, and rejects if a request fails. */
export function refetchProfile(): Promise<void> {
  return invalidateOperations(PROFILE_OPERATION_IDS, { throwOnError: true });
}

export function useFollowList(userId: string, kind: FollowListKind) {
  const createOptions =
    kind === 'followers' ? listFollowersInfiniteOptions : listFollowingInfiniteOptions;
  return useInfiniteQuery({
    ...createPagedOptions(createOptions(createPath(userId))),
    subscribed: useIsFocused(),
  });
}

export function useBlockedUsers() {
  return useInfiniteQuery(createPagedOptions(listBlockedUsersInfiniteOptions()));
}

/** `profile` as it is once the viewer's follow state is `isFollowing`. */
export function applyFollowState(profile: UserProfile, isFollowing: boolean): UserProfile {
  const countChange = Number(isFollowing) - Number(profile.isFollowing);
  return { ...profile, isFollowing, followerCount: profile.followerCount + countChange };
}

function updateProfile(userId: string, update: (profile: UserProfile) => UserProfile): void {
  queryClient.setQueryData<UserProfile>(
    getUserProfileQueryKey(createPath(userId)),
    (profile) => profile && update(profile),
  );
}

function storeFollowState(userId: string, isFollowing: boolean): void {
  const updatePage = (page: PageUserListItem) => ({
    ...page,
    items: page.items.map((item) => (item.id === userId ? { ...item, isFollowing } : item)),
  });
  for (const operationId of USER_LIST_OPERATION_IDS) {
    const queryKey = createOperationQueryKey(operationId);
    queryClient.setQueriesData<InfiniteData<PageUserListItem>>(
      { queryKey },
      (data) => data && { ...data, pages: data.pages.map(updatePage) },
    );
    // A read that started before the write would restore the old value, so it starts again.
    void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
    // An open list keeps an unfollowed row, so that a mistaken tap can be undone.
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }
  updateProfile(userId, (profile) => applyFollowState(profile, isFollowing));
  void invalidateOperations(['getCurrentUser', 'getRankings', 'getUserProfile']);
}

/** The newest requested state while a request is pending, and the stored state otherwise. */
export function useIsFollowing(user: Pick<UserListItem, 'id' | 'isFollowing'>): boolean {
  const pendingChanges = useMutationState({
    filters: { mutationKey: FOLLOW_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as FollowChange,
  });
  const latestChange = pendingChanges.filter(({ userId }) => userId === user.id).pop();
  return latestChange?.isFollowing ?? user.isFollowing;
}

/** The scope sends quick successive changes in order. */
export function useSetFollowState(onError: (error: unknown) => void) {
  return useMutation({
    mutationKey: FOLLOW_MUTATION_KEY,
    scope: { id: 'follow' },
    mutationFn: async ({ userId, isFollowing }: FollowChange) => {
      const sendRequest = isFollowing ? followUser : unfollowUser;
      await sendRequest(createPath(userId));
      storeFollowState(userId, isFollowing);
    },
    onError,
  });
}

export function useSetBlockState() {
  return useMutation({
    mutationFn: async ({ userId, isBlocked }: { userId: string; isBlocked: boolean }) => {
      const sendRequest = isBlocked ? blockUser : unblockUser;
      await sendRequest(createPath(userId));
      updateProfile(userId, (profile) => ({ ...applyFollowState(profile, false), isBlocked }));
      // A block filters most resources.
      void queryClient.invalidateQueries();
    },
  });
}
