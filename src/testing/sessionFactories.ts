import type { SessionUser } from '../session/sessionStore';

export const TEST_TOKEN = 'test-token';

export function createMe(overrides: Partial<SessionUser> = {}): SessionUser {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    handle: 'wanderer',
    ...overrides,
  };
}
