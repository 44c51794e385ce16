import { computeDistanceM, type Position } from './geo';
import { separateMarkers } from './mapMarkers';
import { computeMetresPerPoint } from './mapScale';

const CASINO = { lat: 43.7392, lng: 7.4281 };
const PALACE = { lat: 43.7311, lng: 7.4203 };
const DIAMETER = 26;

function computeScreenDistance(from: Position, to: Position, zoom: number) {
  return computeDistanceM(from, to) / computeMetresPerPoint({ center: from, zoom });
}

test('leaves markers that do not overlap in place', () => {
  expect(separateMarkers([CASINO, PALACE], 15, DIAMETER)).toEqual([CASINO, PALACE]);
});

test.each([
  ['overlapping markers', CASINO, PALACE],
  ['markers at one position', CASINO, CASINO],
  ['markers across the antimeridian', { lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 }],
])('moves %s one diameter apart', (_name, first, second) => {
  const [movedFirst, movedSecond] = separateMarkers([first, second], 9, DIAMETER);

  expect(computeScreenDistance(movedFirst!, movedSecond!, 9)).toBeCloseTo(DIAMETER, 0);
});

test('moves no marker of a dense group further than one diameter', () => {
  const positions = separateMarkers(Array(30).fill(CASINO), 9, DIAMETER);

  const offsets = positions.map((position) => computeScreenDistance(CASINO, position, 9));
  expect(Math.max(...offsets)).toBeCloseTo(DIAMETER, 0);
});
