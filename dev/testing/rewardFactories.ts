import type { PointEventItem, Rewards } from '../../src/api/generated';

export function createPointEvent(overrides: Partial<PointEventItem> = {}): PointEventItem {
  return {
    id: 'event-1',
    kind: 'match',
    points: 20,
    refId: 'match-1',
    subjectTitle: 'Tower',
    createdAt: '2026-03-01T10:00:00Z',
    ...overrides,
  };
}

export function createRewards(pointEvents: PointEventItem[] = []): Rewards {
  return { pointEvents, newMedals: [], completedAdventures: [] };
}
