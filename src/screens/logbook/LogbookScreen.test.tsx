import { act, fireEvent, screen } from '@testing-library/react-native';

import { createLogbookEntry } from '../../../dev/testing/collectionFactories';
import {
  type ApiStubs,
  createErrorResponse,
  createPage,
  type RecordedRequest,
} from '../../../dev/testing/FakeApi';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../dev/testing/render';
import { enqueueMatch } from '../../offline/uploads/enqueue';

const BRIDGE = createLogbookEntry();
const TEMPLE = createLogbookEntry({
  id: 'match-2',
  framieTitle: 'Sensō-ji',
  placeLabel: 'Tokyo, Japan',
  countryCode: 'JP',
});
const SUMMARY = {
  matchCount: 2,
  countries: [
    { code: 'FR', name: 'France', matchCount: 1 },
    { code: 'JP', name: 'Japan', matchCount: 1 },
  ],
};

function renderLogbook(api: ApiStubs) {
  return renderScreen('Logbook', undefined, { api: { 'GET /matches/summary': SUMMARY, ...api } });
}

test('invites a first match when the logbook is empty', async () => {
  await renderLogbook({
    'GET /matches': createPage([]),
    'GET /matches/summary': { matchCount: 0, countries: [] },
  });

  expect(await screen.findByText('Your first match will appear here')).toBeOnTheScreen();
});

test('counts places and countries', async () => {
  await renderLogbook({ 'GET /matches': createPage([BRIDGE, TEMPLE]) });

  expect(await screen.findByText('2 places · 2 countries')).toBeOnTheScreen();
});

test('filters the timeline by a country stamp', async () => {
  await renderLogbook({
    'GET /matches': ({ query }: RecordedRequest) =>
      createPage(query.countryCode === 'JP' ? [TEMPLE] : [BRIDGE]),
  });

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Japan, 1 place' }));

  expect(await screen.findByText('Sensō-ji')).toBeOnTheScreen();
  expect(screen.queryByText('Pont du Gard')).toBeNull();
});

test('loads the next page at the end of the timeline', async () => {
  await renderLogbook({
    'GET /matches': ({ query }: RecordedRequest) =>
      query.cursor ? createPage([TEMPLE]) : createPage([BRIDGE], 'next'),
  });

  expect(await screen.findByText('Sensō-ji')).toBeOnTheScreen();
});

test('keeps the loaded matches when the next page fails', async () => {
  await renderLogbook({
    'GET /matches': ({ query }: RecordedRequest) =>
      query.cursor ? createErrorResponse(503, 'service_unavailable') : createPage([BRIDGE], 'next'),
  });

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText('Pont du Gard')).toBeOnTheScreen();
});

test('lists a queued match as pending while offline with nothing cached', async () => {
  await renderScreen('Logbook', undefined, { device: { connectivity: 'offline' } });
  const capture = { takenLat: 1, takenLng: 2, accuracyM: 5, takenAt: '2027-01-11T09:00:00+01:00' };

  await act(() =>
    enqueueMatch({
      framieId: 'framie-9',
      title: 'Old mill',
      photoUri: 'file:///photo.jpg',
      capture,
    }),
  );

  expect(
    await screen.findByRole('button', { name: 'Old mill · Pending · 11 January 2027' }),
  ).toBeOnTheScreen();
});

test('opens a match from its pin', async () => {
  await renderLogbook({
    'GET /matches': createPage([]),
    'GET /matches/pins': { items: [BRIDGE], isTruncated: false },
  });

  fireEvent.press(screen.getByRole('tab', { name: 'Map' }));
  await pressButton('Pont du Gard');

  expect(getCurrentRoute()).toEqual({ name: 'MatchDetail', params: { matchId: 'match-1' } });
});

test('mounts only the first rows of 5,000 matches', async () => {
  const matches = Array.from({ length: 5000 }, (_, index) => ({ ...BRIDGE, id: `match-${index}` }));

  await renderLogbook({ 'GET /matches': createPage(matches) });

  expect((await screen.findAllByText('Pont du Gard')).length).toBeLessThan(30);
});
