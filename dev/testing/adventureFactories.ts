import type {
  MatchPhoto,
  OwnAdventure,
  OwnAdventurePage,
  OwnAdventureSummary,
  OwnStop,
  Rewards,
} from '../../src/api/generated';
import type { Position } from '../../src/lib/geo';
import { MONACO_POSITION } from '../fakes/deviceState';
import type { RecordedRequest } from './FakeApi';
import { createRewards } from './rewardFactories';

const METRES_PER_DEGREE = 111_195;

export const ADVENTURE_ID = 'adventure-1';

/** Relative to the fake device's default position. */
export function createPosition({ northM = 0, eastM = 0 }): Position {
  const { lat, lng } = MONACO_POSITION;
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lng: lng + eastM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}

export function createMatchPhoto(overrides: Partial<MatchPhoto> = {}): MatchPhoto {
  return {
    id: 'match-1',
    photoPath: 'photo.jpg',
    takenAt: '2026-03-01T10:00:00+01:00',
    takenUtcOffsetMinutes: 60,
    ...overrides,
  };
}

/** The stop's `framieId` is its title. */
export function createStop(
  title: string,
  northM: number,
  overrides: Partial<OwnStop> = {},
): OwnStop {
  return {
    framieId: title,
    title,
    category: 'landmark',
    ...createPosition({ northM }),
    placeLabel: null,
    coverPath: 'cover.jpg',
    isAvailable: true,
    isFramieVisible: true,
    match: null,
    ...overrides,
  };
}

/** Derives the counts from `stops`. */
export function createOwnAdventure(overrides: Partial<OwnAdventure> = {}): OwnAdventure {
  const { stops = [createStop('Pier', 100), createStop('Tower', 400)] } = overrides;
  const availableStops = stops.filter(({ isAvailable }) => isAvailable);
  return {
    id: ADVENTURE_ID,
    view: 'owner',
    title: 'Harbour morning',
    status: 'draft',
    visibility: 'private',
    copiedFromId: null,
    collectionId: null,
    stops,
    stopCount: availableStops.length,
    matchedCount: availableStops.filter(({ match }) => match).length,
    routeLengthM: 300,
    completionPoints: null,
    startedAt: null,
    completedAt: null,
    createdAt: '2026-03-01T09:00:00Z',
    ...overrides,
  };
}

export function createAdventureSummary(
  overrides: Partial<OwnAdventureSummary> = {},
): OwnAdventureSummary {
  const { stops, ...fields } = createOwnAdventure();
  const id = overrides.title ?? ADVENTURE_ID;
  return {
    ...fields,
    id,
    previewStops: stops,
    nextStop: stops[0]!,
    containsFramie: false,
    ...overrides,
  };
}

/** A stub for `GET /adventures` that filters by status and paginates. */
export function createAdventureListStub(adventures: OwnAdventureSummary[], pageSize = 30) {
  const selectItems = (status?: string) => adventures.filter((item) => item.status === status);
  return ({ query }: RecordedRequest): OwnAdventurePage => {
    const items = selectItems(query.status);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + pageSize;
    return {
      items: items.slice(startIndex, endIndex),
      nextCursor: endIndex < items.length ? String(endIndex) : null,
      statusCounts: {
        active: selectItems('active').length,
        draft: selectItems('draft').length,
        completed: selectItems('completed').length,
      },
    };
  };
}

/** The rewards for completing `createOwnAdventure()`. */
export function createCompletionRewards(overrides: Partial<Rewards> = {}): Rewards {
  return {
    ...createRewards(),
    completedAdventures: [{ id: ADVENTURE_ID, title: 'Harbour morning', stopCount: 2, points: 60 }],
    ...overrides,
  };
}
