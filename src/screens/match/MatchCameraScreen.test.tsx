import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';

import { MONACO_POSITION } from '../../../dev/fakes/deviceState';
import {
  ADVENTURE_ID,
  createOwnAdventure,
  createStop,
} from '../../../dev/testing/adventureFactories';
import { createErrorResponse } from '../../../dev/testing/FakeApi';
import { createFramieDetail, createFramieSummary } from '../../../dev/testing/framieFactories';
import { pressButton } from '../../../dev/testing/interactions';
import {
  getCurrentRoute,
  renderApp,
  renderScreen,
  type TestOptions,
} from '../../../dev/testing/render';
import { enqueueTestFramie, listUploads } from '../../../dev/testing/uploadHelpers';
import { navigationRef } from '../../navigation/navigationRef';
import { storeFramies } from '../../offline/framieCache';

const FRAMIE = createFramieDetail({ title: 'Old mill', ...MONACO_POSITION });
const FAR_POSITION = { ...MONACO_POSITION, lat: MONACO_POSITION.lat - 500 / 111_195 };

function renderCamera({ api, ...options }: TestOptions = {}) {
  return renderScreen(
    'MatchCamera',
    { framieId: FRAMIE.id },
    { ...options, api: { 'GET /framies/*': FRAMIE, ...api } },
  );
}

const getShutter = () => screen.getByRole('button', { name: 'Take photo' });

async function takePhoto() {
  await waitFor(() => expect(getShutter()).toBeEnabled());
  fireEvent.press(getShutter());
  await screen.findByRole('button', { name: 'Use photo' });
}

describe('gate', () => {
  test('disables capture 500 m away, with the distance and the direction', async () => {
    await renderCamera({ device: { position: FAR_POSITION } });

    expect(await screen.findByText('500 m')).toBeOnTheScreen();
    expect(screen.getByText('Head north. Get within 150 m to match.')).toBeOnTheScreen();
    expect(getShutter()).toBeDisabled();
  });

  test.each<[string, TestOptions['device']]>([
    ['Framewalk needs your camera', { permissions: { camera: 'requestable' } }],
    ['Camera access is off', { permissions: { camera: 'blocked' } }],
    ['No camera found', { permissions: { camera: 'unavailable' } }],
    ['The camera didn’t start', { isCameraAvailable: false }],
    [
      'Where are you standing?',
      { permissions: { location: 'requestable' }, promptResult: 'requestable' },
    ],
    ['Location access is off', { permissions: { location: 'blocked' } }],
    ['Turn on precise location', { permissions: { location: 'approximate' } }],
    ['Location is switched off', { gpsStatus: 'disabled' }],
    ['Finding your position', { gpsStatus: 'no_signal' }],
    ['Weak GPS signal', { accuracyM: 101 }],
  ])('disables capture and says "%s"', async (title, device) => {
    await renderCamera({ device });

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    expect(getShutter()).toBeDisabled();
  });

  test('enables capture on return from settings with the permission granted', async () => {
    const { services } = await renderCamera({ device: { permissions: { camera: 'blocked' } } });
    await pressButton('Open settings');

    act(() => focusManager.setFocused(false));
    act(() => services.device.configure({ permissions: { camera: 'granted' } }));
    await act(async () => focusManager.setFocused(true));

    await waitFor(() => expect(getShutter()).toBeEnabled());
  });

  test('plays a haptic on entering the radius', async () => {
    const { services } = await renderCamera({ device: { position: FAR_POSITION } });
    await screen.findByText('500 m');

    act(() => services.device.configure({ position: MONACO_POSITION }));

    expect(services.device.getActivity().haptics).toEqual(['tap']);
  });

  test('opens the framie in the maps app', async () => {
    const { services } = await renderCamera({ device: { position: FAR_POSITION } });

    await pressButton('Open in maps');

    expect(services.device.getActivity().openedUrls).toEqual(['geo:43.7362,7.4222?q=Old%20mill']);
  });

  test('stops the camera when another screen covers it', async () => {
    await renderCamera();
    await screen.findByTestId('camera-preview');

    await act(async () => navigationRef.navigate('Uploads'));

    expect(screen.queryByTestId('camera-preview', { includeHiddenElements: true })).toBeNull();
  });

  test('stops the GPS when another screen covers it', async () => {
    const { services } = await renderCamera();
    await waitFor(() => expect(getShutter()).toBeEnabled());

    await act(async () => navigationRef.navigate('Uploads'));

    expect(services.device.getActivity().locationWatcherCount).toBe(0);
  });

  test('says that a removed framie is gone', async () => {
    await renderCamera({ api: { 'GET /framies/*': createErrorResponse(404, 'framie_not_found') } });

    expect(await screen.findByText('This framie was removed.')).toBeOnTheScreen();
  });
});

describe('controls', () => {
  test('reports a failed capture beside the shutter', async () => {
    await renderCamera({
      prepare: (services) => {
        const { CameraView } = services;
        services.CameraView = function FailingCameraView({ ref, ...props }) {
          useImperativeHandle(ref, () => ({ capturePhoto: () => Promise.reject(new Error()) }));
          return <CameraView {...props} />;
        };
      },
    });
    await waitFor(() => expect(getShutter()).toBeEnabled());

    fireEvent.press(getShutter());

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t take that photo/);
  });

  test('steps the zoom', async () => {
    await renderCamera();

    await pressButton('Zoom, 1 times');

    expect(screen.getByTestId('camera-preview')).toHaveStyle({ transform: [{ scale: 2 }] });
  });

  test('lays the cover over the viewfinder', async () => {
    await renderCamera();

    fireEvent.press(await screen.findByRole('switch', { name: 'Show the cover as a guide' }));

    expect(screen.getByTestId('cover-guide')).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  test('queues the fix of the shutter press, with the UTC offset', async () => {
    const { services } = await renderCamera();
    await takePhoto();
    act(() => services.device.configure({ position: FAR_POSITION, accuracyM: 50 }));

    await pressButton('Use photo');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Explore'));
    expect(listUploads()[0]?.payload).toEqual({
      takenLat: MONACO_POSITION.lat,
      takenLng: MONACO_POSITION.lng,
      accuracyM: 10,
      takenAt: expect.stringMatching(/T[\d:.]+[+-]\d\d:\d\d$/),
    });
  });

  test('queues nothing on Retake', async () => {
    await renderCamera();
    await takePhoto();

    await pressButton('Retake');

    expect(getShutter()).toBeEnabled();
    expect(listUploads()).toEqual([]);
  });

  test('asks before leaving with an unsaved photo', async () => {
    await renderCamera();
    await takePhoto();

    await pressButton('Close');

    expect(await screen.findByText('Leave without this photo', { exact: false })).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('MatchCamera');
  });

  test('keeps the photo on screen when it cannot be stored', async () => {
    const { services } = await renderCamera();
    jest.spyOn(services.files, 'copyFile').mockRejectedValue(new Error('No space left'));
    await takePhoto();

    await pressButton('Use photo');

    expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use photo' })).toBeEnabled();
  });

  test('names the public collections that a replacement changes', async () => {
    const collections = [
      { title: 'Old stones', isPublic: true },
      { title: 'Drafts', isPublic: false },
    ];
    const api = {
      'GET /framies/*': { ...FRAMIE, viewerMatch: { id: 'match' } },
      'GET /matches/match': { collections },
    };
    await renderCamera({ api });

    await takePhoto();

    const message = /replaces your earlier photo.*public collection “Old stones”\.$/;
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

test('the caption leaves an unavailable stop out of the count', async () => {
  const stops = [
    createStop('Closed gate', 0, { isAvailable: false }),
    createStop('Pier', 100),
    createStop('Tower', 400),
  ];
  const api = { 'GET /adventures/*': createOwnAdventure({ stops }) };

  await renderScreen('MatchCamera', { framieId: 'Pier', adventureId: ADVENTURE_ID }, { api });

  expect(await screen.findByText('stop 1 of 2')).toBeOnTheScreen();
});

describe('offline', () => {
  test('names the stop from the adventure when the framie cannot be loaded', async () => {
    const api = { 'GET /adventures/*': createOwnAdventure() };

    await renderScreen('MatchCamera', { framieId: 'Tower', adventureId: ADVENTURE_ID }, { api });

    expect(await screen.findByText('stop 2 of 2')).toBeOnTheScreen();
  });

  test('matches a framie that only the map cache holds', async () => {
    await renderCamera({
      device: { connectivity: 'offline' },
      prepare: ({ database }) => storeFramies(database, [createFramieSummary()]),
    });
    await takePhoto();

    await pressButton('Use photo');

    expect(await screen.findByText(/will upload when you’re back online/)).toBeOnTheScreen();
  });

  test('matches a framie that is still queued', async () => {
    await renderApp({ device: { connectivity: 'offline' } });
    const { framieId } = await act(() => enqueueTestFramie());
    await act(async () => navigationRef.navigate('MatchCamera', { framieId }));
    await takePhoto();

    await pressButton('Use photo');

    await waitFor(() => expect(listUploads()[1]).toMatchObject({ kind: 'match', framieId }));
  });
});
