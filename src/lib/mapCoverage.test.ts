import { isMissingStreetDetail } from './mapCoverage';

const MONACO = { lat: 43.736, lng: 7.422 };
const PARIS = { lat: 48.858, lng: 2.294 };

test('reports missing detail at street zoom outside every tile set', () => {
  expect(isMissingStreetDetail({ center: PARIS, zoom: 15 }, null)).toBe(true);
});

test('needs no street tiles at country zoom', () => {
  expect(isMissingStreetDetail({ center: PARIS, zoom: 6 }, null)).toBe(false);
});

test('has detail in Monaco without the server', () => {
  expect(isMissingStreetDetail({ center: MONACO, zoom: 15 }, null)).toBe(false);
});

test("has detail within the server's tiles", () => {
  expect(isMissingStreetDetail({ center: PARIS, zoom: 15 }, { bounds: [2, 48, 3, 49] })).toBe(
    false,
  );
});
