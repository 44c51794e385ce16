import type {
  CollectionDetail,
  CollectionPhoto,
  LogbookEntry,
  MatchDetail,
  SavedCollection,
} from '../../src/api/generated';
import { createPointEvent, createRewards } from './rewardFactories';
import { createMe } from './sessionFactories';

export function createLogbookEntry(overrides: Partial<LogbookEntry> = {}): LogbookEntry {
  return {
    id: 'match-1',
    photoPath: 'match-1.jpg',
    takenAt: '2027-01-10T14:30:00+01:00',
    takenUtcOffsetMinutes: 60,
    framieId: 'framie-1',
    framieTitle: 'Pont du Gard',
    isFramieVisible: true,
    category: 'landmark',
    placeLabel: 'Nîmes, France',
    countryCode: 'FR',
    lat: 43.947,
    lng: 4.535,
    takenLat: 43.947,
    takenLng: 4.535,
    distanceM: 42,
    createdAt: '2027-01-10T13:30:00Z',
    ...overrides,
  };
}

export function createMatchDetail(overrides: Partial<MatchDetail> = {}): MatchDetail {
  return {
    ...createLogbookEntry(),
    collections: [],
    deletionImpact: { points: 20, reopenedAdventures: [] },
    ...overrides,
  };
}

/** The photo of "Place `number`", whose match id is "match-`number`". */
export function createCollectionPhoto(number: number): CollectionPhoto {
  return {
    matchId: `match-${number}`,
    photoPath: `match-${number}.jpg`,
    framieId: `framie-${number}`,
    framieTitle: `Place ${number}`,
    placeLabel: 'Nîmes, France',
    countryCode: 'FR',
  };
}

/** A public collection of three photos, owned by the signed-in user. */
export function createCollectionDetail(
  overrides: Partial<CollectionDetail> = {},
): CollectionDetail {
  const { id, handle, displayName, avatarPath } = createMe();
  const { items = [1, 2, 3].map(createCollectionPhoto) } = overrides;
  return {
    id: 'collection-1',
    title: 'Old stones',
    visibility: 'public',
    status: 'visible',
    owner: { id, handle, displayName, avatarPath },
    photoCount: items.length,
    previewPhotoPaths: items.slice(0, 4).map(({ photoPath }) => photoPath),
    createdAt: '2027-01-10T13:30:00Z',
    adventureId: null,
    shareSlug: 'slug',
    shareUrl: 'https://framewalk.test/c/slug',
    posterUrl: 'https://framewalk.test/c/slug/poster.jpg',
    countryNames: ['France'],
    items,
    ...overrides,
  };
}

export function createSavedCollection({
  points = 0,
  ...overrides
}: Partial<CollectionDetail> & { points?: number } = {}): SavedCollection {
  const pointEvents = points === 0 ? [] : [createPointEvent({ kind: 'collection_shared', points })];
  return { ...createCollectionDetail(overrides), rewards: createRewards(pointEvents) };
}
