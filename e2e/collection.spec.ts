import type { Locator, Page } from '@playwright/test';

import { getCollection, listCollections } from '../src/api/generated';
import { API_URL, expect, getButton, test, TestUser } from './support';
import { createFilledCollection, openCollectionEditor } from './support/collections';
import { waitUntilDraggable, waitUntilTouchable } from './support/gestures';
import { signIn } from './support/steps';

const JPEG_SIGNATURE = 'ffd8ff';

async function getWidth(locator: Locator) {
  return (await locator.boundingBox())!.width;
}

test('a shared link opens the collection after sign-in', async ({ device, origin, page }) => {
  const collection = await createFilledCollection(await TestUser.create(), origin, 'public');
  const { credentials } = await TestUser.create();
  await device.launchApp(`framewalk://c/${collection.shareSlug}`);

  await signIn(page, credentials);

  await expect(page.getByRole('heading', { name: collection.title })).toBeVisible();
});

test('the link of a private collection shows another user nothing', async ({
  device,
  origin,
  page,
  user: _user,
}) => {
  const collection = await createFilledCollection(await TestUser.create(), origin, 'private');

  await device.launchApp(`framewalk://c/${collection.shareSlug}`);

  await expect(page.getByText('This collection was removed or is private.')).toBeVisible();
});

test('Share publishes a private collection and shares a link that works', async ({
  device,
  origin,
  page,
  request,
  user,
}) => {
  const collection = await createFilledCollection(user, origin, 'private');
  await device.launchApp(`framewalk://c/${collection.shareSlug}`);

  await getButton(page, 'Share').click();
  await getButton(page, 'Make public').click();

  await expect(page.getByRole('status')).toContainText('+15');
  const { sharedItems } = await device.getActivity();
  expect(sharedItems).toEqual([{ title: collection.title, url: collection.shareUrl }]);
  await expect(await request.get(collection.shareUrl)).toBeOK();
});

test('a collection is shared as a JPEG poster', async ({ device, origin, page, user }) => {
  const collection = await createFilledCollection(user, origin, 'public');
  await device.launchApp(`framewalk://c/${collection.shareSlug}`);

  await getButton(page, 'More options').click();
  await page.getByRole('button', { name: 'Share as a poster' }).click();

  await expect.poll(async () => (await device.getActivity()).sharedItems).toHaveLength(1);
  const [poster] = (await device.getActivity()).sharedItems;
  expect((await device.readFile(poster.url)).toString('hex', 0, 3)).toBe(JPEG_SIGNATURE);
});

test('a completed album leads to the collection made from it', async ({
  device,
  origin,
  page,
  user,
}) => {
  await openCollectionEditor(device, user, origin);
  await page.getByLabel('Title').fill('Old stones');
  await getButton(page, 'Save collection').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'View collection').click();

  await expect(page.getByRole('heading', { name: 'Old stones' })).toBeVisible();
});

test('dragging a photo changes the saved order', async ({ device, origin, page, user }) => {
  const collection = await createFilledCollection(user, origin, 'private');
  await device.launchApp(`framewalk://c/${collection.shareSlug}`);
  await getButton(page, 'Edit collection').click();
  const target = getButton(page, 'Stone bridge, photo 1 of 3');
  const source = getButton(page, 'Roman arena, photo 3 of 3');
  await waitUntilDraggable(source);
  await source.hover();
  const { x, y, width, height } = (await target.boundingBox())!;

  await page.mouse.down();
  // The photo grows once the long press has lifted it.
  await expect.poll(() => getWidth(source)).toBeGreaterThan(width + 1);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 12 });
  await expect.poll(async () => (await target.boundingBox())!.x).toBeGreaterThan(x + width / 2);
  await page.mouse.up();
  await getButton(page, 'Roman arena, photo 1 of 3').waitFor();
  await getButton(page, 'Save collection').click();

  await expect(page.getByRole('status')).toContainText('Collection saved');
  const { data } = await getCollection({
    client: user.client,
    path: { collection_id: collection.id },
  });
  expect(data.items.map(({ framieTitle }) => framieTitle)).toEqual([
    'Roman arena',
    'Stone bridge',
    'Cliff village',
  ]);
});

test('saving again after a lost response creates one collection with the latest edits', async ({
  device,
  origin,
  page,
  user,
}) => {
  await openCollectionEditor(device, user, origin);
  await page.getByRole('switch', { name: 'Public' }).click();
  await page.route(
    `${API_URL}/collections`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Save collection').click();
  await getButton(page, 'Retry').waitFor();

  await page.getByRole('switch', { name: 'Public' }).click();
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('status')).toContainText('Collection saved');
  const { data } = await listCollections({ client: user.client });
  expect(data.items).toMatchObject([{ visibility: 'private' }]);
});

test.describe('photo viewer', () => {
  const CENTER = { x: 195, y: 420 };

  test.beforeEach(async ({ device, origin, page, user }) => {
    const collection = await createFilledCollection(user, origin, 'private');
    await device.launchApp(`framewalk://c/${collection.shareSlug}`);
    await page.getByRole('button', { name: 'Stone bridge' }).click();
    await page.getByRole('img', { name: 'Stone bridge' }).locator('img').waitFor();
    await waitUntilTouchable(page);
  });

  /**
   * The gallery picks a drag's axis from its initial velocity. `page.mouse` sends events too far
   * apart in time to have one, so these carry the timestamps of a finger's.
   */
  async function dragPointer(page: Page, from: typeof CENTER, to: typeof CENTER) {
    const stepCount = 75;
    const stepDurationSeconds = 0.008;
    const startTimeSeconds = Date.now() / 1000;
    const session = await page.context().newCDPSession(page);
    const sendEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', step: number) =>
      session.send('Input.dispatchMouseEvent', {
        type,
        button: 'left',
        x: from.x + ((to.x - from.x) * step) / stepCount,
        y: from.y + ((to.y - from.y) * step) / stepCount,
        timestamp: startTimeSeconds + step * stepDurationSeconds,
      });
    await sendEvent('mousePressed', 0);
    for (let step = 1; step <= stepCount; step++) {
      await sendEvent('mouseMoved', step);
    }
    await sendEvent('mouseReleased', stepCount);
  }

  test('a swipe shows the next photo', async ({ page }) => {
    await dragPointer(page, { ...CENTER, x: 370 }, { ...CENTER, x: 20 });

    await expect(page.getByText('2 of 3')).toBeVisible();
  });

  test('a screen reader finds only the current photo', async ({ page }) => {
    await getButton(page, 'Next photo').click();

    await expect(page.getByRole('img', { name: 'Cliff village' })).toBeVisible();
    await expect(page.getByRole('img', { name: /Stone bridge|Roman arena/ })).toHaveCount(0);
  });

  test('a double tap zooms in', async ({ page }) => {
    const photo = page.getByRole('img', { name: 'Stone bridge' });
    const initialWidth = await getWidth(photo);

    await page.mouse.dblclick(CENTER.x, CENTER.y);

    await expect.poll(() => getWidth(photo)).toBeGreaterThan(2 * initialWidth);
  });

  test('pulling the photo down closes the viewer', async ({ page }) => {
    await dragPointer(page, CENTER, { ...CENTER, y: 720 });

    await expect(getButton(page, 'Copy link')).toBeVisible();
  });
});
