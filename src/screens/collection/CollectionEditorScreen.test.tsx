import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createCollectionDetail,
  createCollectionPhoto,
  createLogbookEntry,
  createSavedCollection,
} from '../../../dev/testing/collectionFactories';
import type { ApiStubs } from '../../../dev/testing/FakeApi';
import { pressButton } from '../../../dev/testing/interactions';
import { getCurrentRoute, renderScreen } from '../../../dev/testing/render';
import type { CollectionDetail } from '../../api/generated';

const LOGBOOK_PAGE = {
  items: [
    createLogbookEntry({ id: 'match-98', framieTitle: 'Arena' }),
    createLogbookEntry({ id: 'match-99', framieTitle: 'Bridge' }),
  ],
  nextCursor: null,
};

function renderNewEditor(api: ApiStubs = {}) {
  return renderScreen('CollectionEditor', undefined, {
    api: { 'GET /matches': LOGBOOK_PAGE, ...api },
  });
}

function renderExistingEditor(overrides: Partial<CollectionDetail> = {}) {
  const api = {
    'GET /collections/collection-1': createCollectionDetail(overrides),
    'PATCH /collections/collection-1': createSavedCollection(),
    'GET /matches': LOGBOOK_PAGE,
  };
  return renderScreen('CollectionEditor', { collectionId: 'collection-1' }, { api });
}

async function fillForm(title: string, photoTitles = ['Arena']) {
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await pressButton('Choose photos');
  for (const name of photoTitles) {
    fireEvent.press(await screen.findByRole('checkbox', { name }));
  }
  await pressButton('Done');
}

test('names a missing title and missing photos', async () => {
  await renderNewEditor();

  await pressButton('Save collection');

  expect(await screen.findByText('Use between 3 and 60 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one photo.')).toBeOnTheScreen();
});

test('saves a private collection with a trimmed title and the photos in the order chosen', async () => {
  const { api } = await renderNewEditor({ 'POST /collections': createSavedCollection() });
  await fillForm('  Old stones ', ['Bridge', 'Arena']);

  await pressButton('Save collection');

  await waitFor(() => expect(getCurrentRoute().name).toBe('CollectionDetail'));
  expect(api.getRequests('POST /collections')[0]?.body).toMatchObject({
    title: 'Old stones',
    matchIds: ['match-99', 'match-98'],
    visibility: 'private',
  });
});

test('applies edits made after a lost response to the same collection', async () => {
  const { api } = await renderNewEditor();
  await fillForm('Old stones');
  await pressButton('Save collection');
  await screen.findByRole('button', { name: 'Retry' });
  api.stub({
    'POST /collections': createSavedCollection({ points: 15 }),
    'PATCH /collections/*': createSavedCollection({ title: 'Older stones' }),
  });

  fireEvent.changeText(screen.getByLabelText('Title'), 'Older stones');
  await pressButton('Retry');

  expect(await screen.findByText('+15')).toBeOnTheScreen();
  const [firstId, secondId] = api
    .getRequests('POST /collections')
    .map(({ body }) => (body as { id: string }).id);
  expect(secondId).toBe(firstId);
  expect(api.getRequests(`PATCH /collections/${firstId}`)[0]?.body).toMatchObject({
    title: 'Older stones',
  });
});

test('reorders photos without dragging', async () => {
  await renderExistingEditor();

  await pressButton('Place 3, photo 3 of 3');
  await pressButton('Make it the cover');

  expect(await screen.findByRole('button', { name: 'Place 3, photo 1 of 3' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place 1, photo 2 of 3' })).toBeOnTheScreen();
});

test('announces the position of a moved photo without interrupting the screen reader', async () => {
  await renderExistingEditor();

  await pressButton('Place 1, photo 1 of 3');
  await pressButton('Move later');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Place 1 is now photo 2',
    { queue: true },
  );
});

test('saves an existing collection without a removed photo', async () => {
  const { api } = await renderExistingEditor();

  await pressButton('Remove Place 2');
  await pressButton('Save collection');

  await screen.findByText('Collection saved');
  expect(api.getRequests('PATCH /collections/*')[0]?.body).toEqual({
    title: 'Old stones',
    matchIds: ['match-1', 'match-3'],
    visibility: 'public',
  });
});

test('accepts no photo after the fiftieth', async () => {
  await renderExistingEditor({
    items: Array.from({ length: 49 }, (_, index) => createCollectionPhoto(index)),
  });
  await pressButton('Add photos');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Arena' }));

  expect(await screen.findByText('A collection holds up to 50 photos.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Bridge' })).toBeDisabled();
});

test('asks before discarding a change to the photos', async () => {
  await renderExistingEditor();
  await pressButton('Remove Place 2');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('closes without a question when nothing changed', async () => {
  await renderExistingEditor();
  await screen.findByLabelText('Title');

  await pressButton('Close');

  expect(getCurrentRoute().name).toBe('Explore');
});
