import {
  createMatchPhoto,
  createPosition,
  createStop,
} from '../../../../dev/testing/adventureFactories';
import type { OwnStop } from '../../../api/generated';
import type { Upload } from '../../../offline/uploads/types';
import { countMatchedSlots, createSlots, findNearestOpenStop } from './slots';

const match = createMatchPhoto();

/** `status` is that of the first stop's upload. */
function createSlotsWithUpload(stops: OwnStop[], status?: Upload['status']) {
  const upload = { status } as Upload<'match'>;
  return createSlots(stops, new Map(status ? [[stops[0]!.framieId, upload]] : []));
}

test.each([
  { stop: {}, status: undefined, expected: 'empty' },
  { stop: { match }, status: undefined, expected: 'matched' },
  { stop: { isAvailable: false }, status: undefined, expected: 'unavailable' },
  { stop: {}, status: 'pending', expected: 'pending' },
  { stop: {}, status: 'accepted', expected: 'matched' },
  { stop: { match }, status: 'failed', expected: 'failed' },
] as const)('a slot is $expected for upload status $status', ({ stop, status, expected }) => {
  const [slot] = createSlotsWithUpload([createStop('Pier', 0, stop)], status);

  expect(slot?.state).toBe(expected);
});

test('numbering skips unavailable stops', () => {
  const stops = [createStop('Mural', 0, { isAvailable: false }), createStop('Pier', 0)];

  expect(createSlotsWithUpload(stops).map(({ number }) => number)).toEqual([null, 1]);
});

test('a pending photo does not count as matched', () => {
  expect(countMatchedSlots(createSlotsWithUpload([createStop('Pier', 0)], 'pending'))).toBe(0);
});

test('the match of an unavailable stop does not count', () => {
  const stops = [createStop('Mural', 0, { isAvailable: false, match })];

  expect(countMatchedSlots(createSlotsWithUpload(stops))).toBe(0);
});

test('the nearest open stop is never one with a pending photo', () => {
  const stops = [createStop('Pier', 0), createStop('Tower', 900), createStop('Market', 300)];

  const stop = findNearestOpenStop(createSlotsWithUpload(stops, 'pending'), createPosition({}));

  expect(stop?.title).toBe('Market');
});

test('without a position, the first open stop is next', () => {
  const stops = [
    createStop('Pier', 0, { match }),
    createStop('Tower', 900),
    createStop('Market', 300),
  ];

  expect(findNearestOpenStop(createSlotsWithUpload(stops), null)?.title).toBe('Tower');
});
