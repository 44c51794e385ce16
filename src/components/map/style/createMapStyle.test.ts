import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import type { StreetTiles } from '../../../api/generated';
import { createMapStyle } from './createMapStyle';

const BUNDLED_SOURCES = {
  worldUrl: 'pmtiles://file:///world.pmtiles',
  monacoUrl: 'pmtiles://file:///monaco.pmtiles',
  glyphsUrl: 'asset://glyphs/{fontstack}/{range}.pbf',
};

const STREET_TILES: StreetTiles = {
  tileUrl: 'https://api.framewalk.test/tiles/{z}/{x}/{y}',
  styleUrl: 'https://api.framewalk.test/tiles/style.json',
  bounds: [2, 48, 3, 49],
  minZoom: 0,
  maxZoom: 15,
};

test.each(['light', 'dark'] as const)('the %s style is valid', (scheme) => {
  expect(validateStyleMin(createMapStyle(scheme, BUNDLED_SOURCES, STREET_TILES))).toEqual([]);
});

test('uses only bundled sources when the server has no street tiles', () => {
  const { sources } = createMapStyle('light', BUNDLED_SOURCES, null);

  expect(Object.keys(sources)).toEqual(['world', 'monaco']);
});
