import { createFittedCamera, WORLD_CAMERA } from './mapCamera';

test('shows the world without positions', () => {
  expect(createFittedCamera([])).toBe(WORLD_CAMERA);
});

test('shows the surroundings of a single position', () => {
  expect(createFittedCamera([{ lat: 0, lng: 0 }])).toMatchObject({
    bounds: [-0.0015, -0.0015, 0.0015, 0.0015],
  });
});
