import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MONACO_POSITION } from '../../../../dev/fakes/deviceState';
import { createErrorResponse } from '../../../../dev/testing/FakeApi';
import { createFramieDetail, createFramieSummary } from '../../../../dev/testing/framieFactories';
import { pressButton } from '../../../../dev/testing/interactions';
import {
  getCurrentRoute,
  renderApp,
  renderScreen,
  type TestOptions,
} from '../../../../dev/testing/render';
import { createMe } from '../../../../dev/testing/sessionFactories';
import type { FramieDetail } from '../../../api/generated';
import { navigationRef } from '../../../navigation/navigationRef';
import { readDraft, writeDraft } from '../../../offline/drafts/draftStorage';
import { getCoverFileName } from '../../../offline/drafts/framieDraft';
import { useUploadStore } from '../../../offline/uploads/uploadStore';
import type { Services } from '../../../services';
import { createInitialDraft, framieFormSchema } from './framieForm';
import { saveFramie } from './saveFramie';

const DRAFT_KEY = { userId: createMe().id };
const OFFLINE = { device: { connectivity: 'offline' } } as const;

function renderNewFramie(options?: TestOptions) {
  return renderScreen('FramieEditor', undefined, options);
}

function renderEditFramie(overrides: Partial<FramieDetail> = {}, api: TestOptions['api'] = {}) {
  const framie = createFramieDetail({ isOwner: true, ...overrides });
  return renderScreen(
    'FramieEditor',
    { framieId: framie.id },
    { api: { 'GET /framies/framie-1': framie, 'PATCH /framies/*': framie, ...api } },
  );
}

async function typeTitle(title: string) {
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
}

async function fillRequiredFields() {
  await typeTitle('Harbour steps');
  await pressButton('Library');
  await screen.findByRole('img', { name: 'Cover photo' });
}

async function saveAndGetUpload() {
  await pressButton('Save framie');
  await waitFor(() => expect(getCurrentRoute().name).toBe('FramieDetail'));
  return useUploadStore.getState().uploads[0];
}

function storeDraftTitle(services: Services, userId: string) {
  return writeDraft(services, { userId }, { ...createInitialDraft(null), title: 'Old steps' });
}

describe('a new framie', () => {
  test('opens its draft on Retry after storage failed', async () => {
    const { services } = await renderApp({
      prepare: (fakes) => storeDraftTitle(fakes, DRAFT_KEY.userId),
    });
    await screen.findByRole('button', { name: 'Show my location' });
    jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    await act(async () => navigationRef.navigate('FramieEditor'));

    await pressButton('Retry');

    expect(await screen.findByDisplayValue('Old steps')).toBeOnTheScreen();
  });

  test('is queued at the GPS position', async () => {
    await renderNewFramie(OFFLINE);
    await fillRequiredFields();
    await screen.findByRole('button', { name: 'Move pin' });

    const upload = await saveAndGetUpload();

    expect(upload?.payload).toMatchObject({ title: 'Harbour steps', ...MONACO_POSITION });
  });

  test('shows its coordinates while it has no place label', async () => {
    await renderNewFramie(OFFLINE);

    expect(await screen.findByText('43.7362, 7.4222')).toBeOnTheScreen();
  });

  test('is not saved without a cover', async () => {
    await renderNewFramie();
    await typeTitle('Harbour steps');

    await pressButton('Save framie');

    expect(await screen.findByText('Every framie needs a cover photo.')).toBeOnTheScreen();
  });

  test('takes a dropped pin when location is denied', async () => {
    const center = { lat: 45.76, lng: 4.83 };
    const { services } = await renderNewFramie({
      device: { connectivity: 'offline', permissions: { location: 'blocked' } },
    });
    await fillRequiredFields();
    await pressButton('Drop a pin');
    await screen.findByText('Zoom in to place the pin');
    await waitFor(() => expect(services.device.interactiveMaps.size).toBe(2));
    act(() => services.device.moveMap({ center, zoom: 16 }));
    await pressButton('Use this spot');

    const upload = await saveAndGetUpload();

    expect(upload?.payload).toMatchObject(center);
  });

  test('does not take an approximate fix as its position', async () => {
    await renderNewFramie({ device: { permissions: { location: 'approximate' } } });

    expect(await screen.findByText(/isn’t precise enough/)).toBeOnTheScreen();
  });

  test('warns about a nearby framie with a similar title', async () => {
    const items = [{ ...createFramieSummary(), distanceM: 12 }];
    await renderNewFramie({ api: { 'GET /framies/duplicates': { items } } });

    await typeTitle('Gallery stairs');

    expect(await screen.findByText(/“Gallery staircase” is 12 m away/)).toBeOnTheScreen();
  });

  test('promises no points once the daily quota is used', async () => {
    const quota = { nextPoints: 0, remainingCount: 0, resetsAt: '2026-03-02T00:00:00Z' };

    await renderNewFramie({ api: { 'GET /me/framie-quota': quota } });

    expect(await screen.findByText('no more points today')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  test('is restored', async () => {
    await renderNewFramie({ prepare: (services) => storeDraftTitle(services, DRAFT_KEY.userId) });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Old steps');
  });

  test('of another account is not restored', async () => {
    await renderNewFramie({ prepare: (services) => storeDraftTitle(services, 'other-user') });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('is deleted by Start over', async () => {
    const { services } = await renderNewFramie({
      prepare: (fakeServices) => storeDraftTitle(fakeServices, DRAFT_KEY.userId),
    });

    await pressButton('Start over');

    await waitFor(async () => expect(await readDraft(services, DRAFT_KEY)).toBeNull());
  });

  test('is deleted once the framie is queued', async () => {
    const { services } = await renderNewFramie(OFFLINE);
    await fillRequiredFields();
    await screen.findByRole('button', { name: 'Move pin' });

    await saveAndGetUpload();

    expect(await readDraft(services, DRAFT_KEY)).toBeNull();
  });

  test('that is saved twice queues one framie', async () => {
    const { services } = await renderNewFramie(OFFLINE);
    await fillRequiredFields();
    await screen.findByRole('button', { name: 'Move pin' });
    const values = framieFormSchema.parse(await readDraft(services, DRAFT_KEY));
    await act(() => saveFramie(services.files, null, values));

    await saveAndGetUpload();

    expect(useUploadStore.getState().uploads).toHaveLength(1);
  });

  test('keeps its photo when the queue cannot store it', async () => {
    const { services } = await renderNewFramie(OFFLINE);
    await fillRequiredFields();
    await screen.findByRole('button', { name: 'Move pin' });
    jest.spyOn(services.photos, 'resizePhoto').mockRejectedValue(new Error('disk full'));

    await pressButton('Save framie');

    await screen.findByText(/Something went wrong/);
    const draft = await readDraft(services, DRAFT_KEY);
    expect(services.files.hasFile(getCoverFileName(draft!)!)).toBe(true);
  });

  test('loses its photo file when it is discarded', async () => {
    const { services } = await renderNewFramie();
    await fillRequiredFields();
    const fileName = getCoverFileName((await readDraft(services, DRAFT_KEY))!)!;
    await pressButton('Close');

    await pressButton('Discard');

    await waitFor(() => expect(services.files.hasFile(fileName)).toBe(false));
  });

  test('does not exist for a GPS position alone', async () => {
    await renderNewFramie();
    await screen.findByRole('button', { name: 'Move pin' });

    await pressButton('Close');

    expect(getCurrentRoute().name).toBe('Explore');
  });
});

describe('an edit', () => {
  test('sends only the changed field, trimmed and without control characters', async () => {
    const { api } = await renderEditFramie();
    await typeTitle(' Spiral\u0007 stairs ');

    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(api.getRequests('PATCH /framies/*')[0]?.body).toEqual({ title: 'Spiral stairs' });
  });

  test('keeps the typed title after a failure', async () => {
    await renderEditFramie(
      {},
      { 'PATCH /framies/*': createErrorResponse(503, 'service_unavailable') },
    );
    await typeTitle('Spiral stairs');

    await pressButton('Save changes');

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spiral stairs');
  });

  test('queues a new cover', async () => {
    await renderEditFramie();
    await pressButton('Choose a cover photo');
    await act(async () => {});

    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(useUploadStore.getState().uploads).toMatchObject([{ kind: 'framieCover' }]);
  });

  test('explains a locked position', async () => {
    await renderEditFramie({ isPositionLocked: true });

    expect(await screen.findByText(/its pin can’t move/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Move pin' })).not.toBeOnTheScreen();
  });
});
