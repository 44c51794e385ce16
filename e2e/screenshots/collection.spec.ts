import {
  deleteMatch,
  getCollection,
  listCollections,
  updateCollection,
} from '../../src/api/generated';
import { API_URL, getButton, type TestUser } from '../support';
import { createFilledCollection } from '../support/collections';
import { test } from '../support/screenshots';

const LONG_TITLE = 'Three unhurried afternoons among the very old stones of town';

async function fetchLargestCollection({ client }: TestUser) {
  const { data: page } = await listCollections({ client });
  const [largest] = page.items
    .filter(({ visibility }) => visibility === 'public')
    .sort((a, b) => b.photoCount - a.photoCount);
  const { data } = await getCollection({ client, path: { collection_id: largest.id } });
  return data;
}

test('own collection, viewer and editor', async ({ captureScreen, device, page, signInAs }) => {
  const collection = await fetchLargestCollection(await signInAs());
  await device.launchApp(`framewalk://c/${collection.shareSlug}`);
  await getButton(page, 'Copy link').waitFor();
  await captureScreen('collection-detail');

  await page.getByRole('button', { name: `${collection.items[0].framieTitle} · ` }).click();
  await getButton(page, 'Next photo').waitFor();
  await captureScreen('collection-viewer');
  await getButton(page, 'Close').click();

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete collection').waitFor();
  await captureScreen('collection-menu');
  await getButton(page, 'Delete collection').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen('collection-delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Edit collection').click();
  await getButton(page, 'Save collection').waitFor();
  await captureScreen('collection-editor');
  await getButton(page, /photo 2 of/).click();
  await getButton(page, 'Move earlier').waitFor();
  await captureScreen('collection-editor-move');
  await getButton(page, 'Move earlier').click();

  await getButton(page, 'Add photos').click();
  await page.getByRole('checkbox', { name: collection.items[0].framieTitle! }).waitFor();
  await captureScreen('collection-picker');
  await getButton(page, 'Done').click();

  await device.configure({ connectivity: 'offline' });
  await getButton(page, 'Save collection').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen('collection-editor-offline');
});

test('private, long title and emptied', async ({ captureScreen, device, origin, page, user }) => {
  const { client } = user;
  const collection = await createFilledCollection(
    user,
    { ...origin, lng: origin.lng - 2 },
    'private',
  );
  await updateCollection({
    client,
    path: { collection_id: collection.id },
    body: { title: LONG_TITLE },
  });
  await device.launchApp(`framewalk://c/${collection.shareSlug}`);
  await getButton(page, 'Share').waitFor();
  await captureScreen('collection-long-title');
  await getButton(page, 'Share').click();
  await getButton(page, 'Make public').waitFor();
  await captureScreen('collection-publish');

  for (const { matchId } of collection.items) {
    await deleteMatch({ client, path: { match_id: matchId } });
  }
  await device.launchApp(`framewalk://c/${collection.shareSlug}`);
  await getButton(page, 'Add photos').waitFor();
  await captureScreen('collection-empty');

  await getButton(page, 'Add photos').click();
  await getButton(page, 'Save collection').click();
  await page.getByRole('alert').waitFor();
  await captureScreen('collection-editor-empty');
  await getButton(page, 'Choose photos').click();
  await page.getByRole('heading', { name: 'No photos yet' }).waitFor();
  await captureScreen('collection-picker-empty');
});

test('hidden by a moderator', async ({ captureScreen, device, page, signInAs }) => {
  const collection = await fetchLargestCollection(await signInAs());
  await page.route(`${API_URL}/collections/by-slug/*`, (route) =>
    route.fulfill({ json: { ...collection, status: 'hidden' } }),
  );
  await device.launchApp(`framewalk://c/${collection.shareSlug}`);
  await page.getByText('Hidden by moderator').waitFor();
  await captureScreen('collection-hidden');
});

test('not found and loading', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await device.launchApp('framewalk://c/missing');
  await page.getByText('This collection was removed or is private.').waitFor();
  await captureScreen('collection-not-found');

  await page.route(`${API_URL}/collections/by-slug/*`, () => {});
  await device.openLink('framewalk://c/slow');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen('collection-loading');
});
