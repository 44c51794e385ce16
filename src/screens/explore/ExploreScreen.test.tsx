import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MONACO_POSITION, SYSTEM_SETTINGS_URL } from '../../../dev/fakes/deviceState';
import { createErrorResponse, createPage, neverRespond } from '../../../dev/testing/FakeApi';
import { createFramieSummary } from '../../../dev/testing/framieFactories';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderApp, type TestContext } from '../../../dev/testing/render';
import { enqueueTestMatch, listUploads } from '../../../dev/testing/uploadHelpers';
import type { FramieSummary } from '../../api/generated';
import { loadViewedArea, saveViewedArea, storeViewportFramies } from '../../offline/framieCache';
import { readLastSearchedPlace, saveLastSearchedPlace } from '../../preferences/lastSearchedPlace';

const STAIRCASE = createFramieSummary();
const STALL = createFramieSummary({
  id: 'framie-2',
  title: 'Citrus stall',
  category: 'food',
  lat: MONACO_POSITION.lat + 0.003,
});
const LYON = { name: 'Lyon', region: null, country: 'France', countryCode: 'FR', lat: 45, lng: 4 };

function stubViewport(items: FramieSummary[], isTruncated = false) {
  return { 'GET /framies': { items, isTruncated } };
}

function getMapCenter({ services }: TestContext) {
  return loadViewedArea(services.database)?.center;
}

async function typeSearchText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Search places and framies'), text);
}

describe('pins', () => {
  test('a pin opens its framie', async () => {
    await renderApp({ api: stubViewport([STAIRCASE]) });

    await pressButton('Gallery staircase');

    expect(getCurrentRoute()).toEqual({ name: 'FramieDetail', params: { framieId: 'framie-1' } });
  });

  test('a pin is not marked as matched after the server refuses the photo', async () => {
    await renderApp({
      api: {
        ...stubViewport([STAIRCASE]),
        'POST /media': createErrorResponse(422, 'image_corrupt'),
      },
    });

    await act(() => enqueueTestMatch(STAIRCASE.title, STAIRCASE.id));

    await waitFor(() => expect(listUploads()).toMatchObject([{ status: 'failed' }]));
    expect(await screen.findByRole('button', { name: 'Gallery staircase' })).toBeOnTheScreen();
  });

  test('the first launch requests only the area around the user', async () => {
    const { api } = await renderApp({ api: stubViewport([STAIRCASE]) });

    await screen.findByRole('button', { name: '1 framie here' });

    expect(api.getRequests('GET /framies').map(({ query }) => query.bbox)).toEqual([
      expect.stringMatching(/^7\.41/),
    ]);
  });

  test('pins stay while the next viewport loads', async () => {
    const { api, services } = await renderApp({ api: stubViewport([STAIRCASE]) });
    await screen.findByRole('button', { name: 'Gallery staircase' });
    api.stub({ 'GET /framies': neverRespond });

    act(() => services.device.moveMap({ center: STALL, zoom: 15 }));

    expect(screen.getByRole('button', { name: 'Gallery staircase' })).toBeOnTheScreen();
  });

  test('a failed request keeps cached pins', async () => {
    const { api, services } = await renderApp({ api: stubViewport([STAIRCASE]) });
    await screen.findByRole('button', { name: 'Gallery staircase' });
    api.stub({ 'GET /framies': createErrorResponse(500, 'internal_error') });

    act(() => services.device.moveMap({ center: STALL, zoom: 15 }));

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByRole('button', { name: 'Gallery staircase' })).toBeOnTheScreen();
  });

  test('Retry loads an area that failed', async () => {
    const { api } = await renderApp({
      api: { 'GET /framies': createErrorResponse(500, 'internal_error') },
    });
    await screen.findByText('That didn’t load');
    api.stub(stubViewport([STAIRCASE]));

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Gallery staircase' })).toBeOnTheScreen();
  });

  test('an empty category offers every category', async () => {
    await renderApp({
      api: {
        'GET /framies': ({ query }) => ({
          items: query.category ? [] : [STAIRCASE],
          isTruncated: false,
        }),
      },
    });
    fireEvent.press(await screen.findByRole('radio', { name: 'Nature' }));

    await pressButton('Show all framies');

    expect(await screen.findByRole('button', { name: 'Gallery staircase' })).toBeOnTheScreen();
  });

  test('an offline launch shows the last viewed area, not the user’s', async () => {
    const framie = createFramieSummary({ lat: LYON.lat, lng: LYON.lng });

    await renderApp({
      device: { connectivity: 'offline' },
      prepare: ({ database }) => {
        saveViewedArea(database, { center: LYON, zoom: 15 });
        storeViewportFramies(database, {
          bounds: [3, 44, 5, 46],
          items: [framie],
          isTruncated: false,
        });
      },
    });
    await screen.findByLabelText('Your position');

    expect(screen.getByRole('button', { name: 'Gallery staircase' })).toBeOnTheScreen();
  });
});

describe('list', () => {
  test('puts the nearest framie first', async () => {
    await renderApp({ api: stubViewport([STALL, STAIRCASE]) });

    await pressButton('2 framies here');

    const [firstTitle] = await screen.findAllByText(/Citrus stall|Gallery staircase/);
    expect(firstTitle).toHaveTextContent('Gallery staircase');
  });

  test('says when the result is truncated', async () => {
    await renderApp({ api: stubViewport([STALL, STAIRCASE], true) });

    await pressButton('2+ framies here');

    expect(await screen.findByText(/Zoom in to see the rest/)).toBeOnTheScreen();
  });

  test('shows only the members of a cluster that cannot split', async () => {
    const colocatedFramie = createFramieSummary({ id: 'framie-3', title: 'Gallery ceiling' });
    await renderApp({ api: stubViewport([STAIRCASE, colocatedFramie, STALL]) });

    await pressButton('Gallery staircase and 1 more');

    expect(await screen.findByText('Gallery ceiling')).toBeOnTheScreen();
    expect(screen.queryByText('Citrus stall')).not.toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('a late first fix does not move a map that the user has moved', async () => {
    const context = await renderApp({ device: { gpsStatus: 'no_signal' } });
    await screen.findByRole('button', { name: 'Finding you' });
    act(() => context.services.device.moveMap({ center: LYON, zoom: 12 }));

    act(() => context.services.device.configure({ gpsStatus: 'available' }));

    await screen.findByLabelText('Your position');
    expect(getMapCenter(context)).toEqual({ lat: LYON.lat, lng: LYON.lng });
  });

  test('the locate button returns to the user', async () => {
    const context = await renderApp();
    await screen.findByLabelText('Your position');
    act(() => context.services.device.moveMap({ center: LYON, zoom: 12 }));

    await pressButton('Show my location');

    expect(getMapCenter(context)).toEqual(MONACO_POSITION);
  });

  test('Create passes a browsed area that the user is not in', async () => {
    const { services } = await renderApp({ api: stubViewport([]) });
    await screen.findByLabelText('Your position');
    act(() => services.device.moveMap({ center: LYON, zoom: 12 }));

    await pressButton('Create a framie');

    expect(getCurrentRoute().params).toEqual({ position: { lat: LYON.lat, lng: LYON.lng } });
  });
});

describe('location permission', () => {
  test('is requested on the first launch', async () => {
    await renderApp({ device: { permissions: { location: 'requestable' } } });

    expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
  });

  test('is not requested again on a later launch', async () => {
    await renderApp({
      device: { permissions: { location: 'requestable' } },
      prepare: ({ keyValueStorage }) => keyValueStorage.setItem('hasPromptedForLocation', 'true'),
    });

    expect(await screen.findByText('Turn on')).toBeOnTheScreen();
  });

  test('a denial centres the map on the last searched place', async () => {
    const context = await renderApp({
      device: { permissions: { location: 'blocked' } },
      prepare: ({ keyValueStorage }) => saveLastSearchedPlace(keyValueStorage, LYON),
    });

    await waitFor(() => expect(getMapCenter(context)).toEqual({ lat: LYON.lat, lng: LYON.lng }));
  });

  test('the map opens when the last searched place cannot be read', async () => {
    await renderApp({
      prepare({ keyValueStorage }) {
        const { getItem } = keyValueStorage;
        keyValueStorage.getItem = (key) =>
          key === 'lastSearchedPlace' ? Promise.reject(new Error('I/O error')) : getItem(key);
      },
    });

    expect(await screen.findByRole('button', { name: 'Show my location' })).toBeOnTheScreen();
  });

  test('a denial offers system settings', async () => {
    const { services } = await renderApp({ device: { permissions: { location: 'blocked' } } });

    await pressButton(/Open settings/);

    expect(services.device.getActivity().openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });
});

describe('search', () => {
  const api = {
    'GET /search/places': { items: [LYON] },
    'GET /search/framies': createPage([STALL]),
  };

  test('a chosen place is stored as the last searched place', async () => {
    const { services } = await renderApp({ api });
    await typeSearchText('lyon');

    await pressButton(/Lyon/);

    expect(await readLastSearchedPlace(services.keyValueStorage)).toEqual(LYON);
  });

  test('a chosen framie opens', async () => {
    await renderApp({ api });
    await typeSearchText('citrus');

    await pressButton(/Citrus stall/);

    expect(getCurrentRoute()).toEqual({ name: 'FramieDetail', params: { framieId: 'framie-2' } });
  });

  test('sends one trimmed request for a burst of typing', async () => {
    const context = await renderApp({ api });
    const field = await screen.findByLabelText('Search places and framies');

    ['', 'l', 'ly', 'lyon '].forEach((text) => fireEvent.changeText(field, text));

    await screen.findByRole('button', { name: /Lyon/ });
    expect(context.api.getRequests('GET /search/places').map(({ query }) => query.q)).toEqual([
      'lyon',
    ]);
  });

  test('explains that it needs a connection', async () => {
    await renderApp({ device: { connectivity: 'offline' } });

    await typeSearchText('lyon');

    expect(await screen.findByText(/search has to wait/)).toBeOnTheScreen();
  });
});
