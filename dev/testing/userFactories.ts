import type {
  ProfileMedal,
  RankingEntry,
  UserListItem,
  UserProfile,
} from '../../src/api/generated';

/** The id is the handle, so that stubbed routes read as "GET /users/atlas". */
export function createUser(handle: string, overrides: Partial<UserListItem> = {}): UserListItem {
  return {
    id: handle,
    handle,
    displayName: `Traveller ${handle}`,
    avatarPath: null,
    pointsTotal: 0,
    isFollowing: false,
    ...overrides,
  };
}

export function createMedal(overrides: Partial<ProfileMedal> = {}): ProfileMedal {
  return {
    code: 'explorer_10',
    isAwarded: false,
    target: 10,
    progress: null,
    awardedAt: null,
    ...overrides,
  };
}

export function createProfile(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    ...createUser('atlas'),
    pointsWeek: 0,
    followerCount: 0,
    followingCount: 0,
    adventureCount: 0,
    collectionCount: 0,
    isBlocked: false,
    createdAt: '2026-03-15T08:00:00Z',
    medals: [createMedal()],
    ...overrides,
  };
}

export function createRankingEntry(handle: string, rank: number, points: number): RankingEntry {
  return { rank, points, user: createUser(handle) };
}
