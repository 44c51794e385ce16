import type { CurrentUser } from '../../src/api/generated';

export const TEST_TOKEN = 'test-token';

export function createMe(overrides: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'wanderer@example.com',
    handle: 'wanderer',
    displayName: 'Wanderer',
    avatarPath: null,
    role: 'traveller',
    hasPassword: true,
    requiresCurrentPassword: true,
    pointsTotal: 0,
    pointsWeek: 0,
    followerCount: 0,
    followingCount: 0,
    createdAt: '2026-03-02T08:00:00Z',
    ...overrides,
  };
}
