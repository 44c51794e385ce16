import { createMosaicRows } from './mosaicRows';

test('opens with a wide photo and repeats it after two pairs', () => {
  expect(createMosaicRows(8)).toEqual([[0], [1, 2], [3, 4], [5], [6, 7]]);
});

test('gives a last photo without a neighbour its own row', () => {
  expect(createMosaicRows(4)).toEqual([[0], [1, 2], [3]]);
});

test('has no rows without photos', () => {
  expect(createMosaicRows(0)).toEqual([]);
});
