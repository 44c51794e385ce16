import { createAdventureSummary, createStop } from '../../../../dev/testing/adventureFactories';
import { selectPreviewStops } from './previewStops';

const PIER = createStop('Pier', 100);
const TOWER = createStop('Tower', 200);
const GARDEN = createStop('Garden', 300);

test('keeps a preview that contains the next stop', () => {
  const adventure = createAdventureSummary({ previewStops: [PIER, TOWER], nextStop: PIER });

  expect(selectPreviewStops(adventure)).toEqual([PIER, TOWER]);
});

test('ends the preview with a next stop that lies beyond it', () => {
  const adventure = createAdventureSummary({ previewStops: [PIER, TOWER], nextStop: GARDEN });

  expect(selectPreviewStops(adventure)).toEqual([PIER, GARDEN]);
});
