import { WORLD_CAMERA } from '../../lib/mapCamera';
import type { MapRegion } from '../../services/map';
import { chooseInitialCamera, createFixCamera, hasCameraMoved, TOWN_ZOOM } from './cameraRules';

const lastCamera = { center: { lat: 43.7, lng: 7.4 }, zoom: 15 };
const lastPlace = {
  name: 'Lyon',
  region: null,
  country: 'France',
  countryCode: 'FR',
  lat: 45.75,
  lng: 4.85,
};
const history = { lastCamera, lastPlace };

test('starts at the last viewed area with location access', () => {
  const camera = chooseInitialCamera(history, { hasLocationAccess: true, isOnline: true });

  expect(camera).toEqual(lastCamera);
});

test('starts at the last searched place without location access', () => {
  const camera = chooseInitialCamera(history, { hasLocationAccess: false, isOnline: true });

  expect(camera).toEqual({ center: { lat: 45.75, lng: 4.85 }, zoom: TOWN_ZOOM });
});

test('starts at the last viewed area offline', () => {
  const camera = chooseInitialCamera(history, { hasLocationAccess: false, isOnline: false });

  expect(camera).toEqual(lastCamera);
});

test('starts at the world view without a history', () => {
  const camera = chooseInitialCamera(
    { lastCamera: null, lastPlace: null },
    { hasLocationAccess: false, isOnline: true },
  );

  expect(camera).toEqual(WORLD_CAMERA);
});

test('an approximate fix shows its town rather than a street', () => {
  const camera = createFixCamera({
    lat: 45,
    lng: 5,
    accuracyM: 2000,
    timestampMs: 0,
    monotonicTimeMs: 0,
  });

  expect(camera).toEqual({ center: { lat: 45, lng: 5 }, zoom: TOWN_ZOOM });
});

test('a resize is not a camera movement', () => {
  const region: MapRegion = { ...lastCamera, bounds: [7, 43, 8, 44] };

  expect(hasCameraMoved(region, { ...region, bounds: [7, 42, 8, 45] })).toBe(false);
});
