import type { FramieDetail, FramieSummary } from '../../src/api/generated';
import { MONACO_POSITION } from '../fakes/deviceState';

export function createFramieSummary(overrides: Partial<FramieSummary> = {}): FramieSummary {
  return {
    id: 'framie-1',
    title: 'Gallery staircase',
    category: 'art',
    ...MONACO_POSITION,
    placeLabel: 'Monte-Carlo, Monaco',
    coverPath: 'cover.jpg',
    matchCount: 126,
    isMatched: false,
    ...overrides,
  };
}

export function createFramieDetail(overrides: Partial<FramieDetail> = {}): FramieDetail {
  return {
    ...createFramieSummary(),
    description: 'Look down from the top floor.',
    countryCode: 'MC',
    coverCredit: null,
    status: 'visible',
    creator: { id: 'user-atlas', handle: 'atlas', displayName: 'Atlas', avatarPath: null },
    isOwner: false,
    isPositionLocked: false,
    viewerMatch: null,
    createdAt: '2026-03-01T10:00:00Z',
    updatedAt: '2026-03-01T10:00:00Z',
    ...overrides,
  };
}
