import type { Locator, Page } from '@playwright/test';

import { API_URL, expect, offsetPosition, test } from './support';

async function getCenterX(locator: Locator): Promise<number> {
  const box = await locator.boundingBox();
  return box!.x + box!.width / 2;
}

async function dragPointer(page: Page, from: Locator, { deltaX = 0, deltaY = 0 }): Promise<void> {
  const box = await from.boundingBox();
  const x = box!.x + box!.width / 2;
  const y = box!.y + box!.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 10 });
  await page.mouse.up();
}

test('centres on the area with approximate location', async ({ device, origin, page, user }) => {
  await user.createFramie({ ...offsetPosition(origin, { eastM: 1500 }), title: 'Old mill' });
  await device.configure({ permissions: { location: 'approximate' } });

  await device.launchApp();

  await expect(page.getByRole('button', { name: 'Old mill' })).toBeInViewport();
  await expect(page.getByText('Your location is approximate')).toBeVisible();
});

test.describe('offline', () => {
  test.beforeEach(async ({ device, origin, page, user }) => {
    const millPosition = offsetPosition(origin, { eastM: 100 });
    const stallPosition = offsetPosition(origin, { eastM: -100 });
    await user.createFramie({ ...millPosition, title: 'Old mill', category: 'landmark' });
    await user.createFramie({ ...stallPosition, title: 'Citrus stall', category: 'food' });
    await device.launchApp();
    await page.getByRole('button', { name: 'Old mill' }).waitFor();
    await device.configure({ connectivity: 'offline' });
    await page.getByText('You’re offline').waitFor();
  });

  test('a pan of 50 m keeps the cached pins', async ({ device, origin, page }) => {
    const pin = page.getByRole('button', { name: 'Old mill' });
    const initialX = await getCenterX(pin);

    await device.moveMap({ center: offsetPosition(origin, { eastM: 50 }), zoom: 15 });

    await expect.poll(() => getCenterX(pin)).toBeLessThan(initialX - 20);
    await expect(page.getByRole('button', { name: '2 framies here' })).toBeVisible();
  });

  test('a filter narrows the cached pins and leaves the camera', async ({ page }) => {
    const pin = page.getByRole('button', { name: 'Old mill' });
    const initialX = await getCenterX(pin);

    await page.getByRole('radio', { name: 'Landmarks' }).click();

    await expect(page.getByRole('button', { name: '1 framie here' })).toBeVisible();
    expect(await getCenterX(pin)).toBe(initialX);
  });

  test('a restart shows the last viewed area', async ({ device, page }) => {
    await device.launchApp();

    await expect(page.getByRole('button', { name: 'Citrus stall' })).toBeVisible();
  });
});

test('shows framies on both sides of the antimeridian, online and offline', async ({
  device,
  page,
  user,
}) => {
  const eastPin = page.getByRole('button', { name: /^East of the date line/ });
  const westPin = page.getByRole('button', { name: /^West of the date line/ });
  await user.createFramie({ lat: -16.8, lng: 179.3, title: 'West of the date line' });
  await user.createFramie({ lat: -16.8, lng: -179.3, title: 'East of the date line' });
  await device.launchApp();

  await device.moveMap({ center: { lat: -16.8, lng: 180 }, zoom: 7 });

  await expect(westPin).toBeInViewport();
  await expect(eastPin).toBeInViewport();

  await device.configure({ connectivity: 'offline' });
  await device.launchApp();

  await expect(westPin).toBeInViewport();
  await expect(eastPin).toBeInViewport();
});

test.describe('with a signed-in user', () => {
  test.beforeEach(({ device, user }) => device.storeSession(user.session));

  test('the map pans through the empty state', async ({ device, page }) => {
    const heading = page.getByRole('heading', { name: 'No framies here yet' });
    const userDot = page.getByRole('img', { name: 'Your position' });
    await device.launchApp();
    await heading.waitFor();
    const initialX = await getCenterX(userDot);

    await dragPointer(page, heading, { deltaX: 100 });

    await expect.poll(() => getCenterX(userDot)).toBeGreaterThan(initialX + 50);
  });

  test('a newer search cancels the request in flight', async ({ device, page }) => {
    const staleUrl = `${API_URL}/search/places?q=lyo`;
    await page.route(
      (url) => url.href === staleUrl,
      () => {},
    );
    await device.launchApp();
    const staleRequest = page.waitForRequest(staleUrl);
    await page.getByRole('searchbox').fill('lyo');
    await staleRequest;
    const cancellation = page.waitForEvent(
      'requestfailed',
      (request) => request.url() === staleUrl,
    );

    await page.getByRole('searchbox').fill('berlin');

    expect((await cancellation).failure()?.errorText).toBe('net::ERR_ABORTED');
  });
});

test('a listed distance follows the user', async ({ device, origin, page, user }) => {
  await user.createFramie({ ...offsetPosition(origin, { northM: 200 }), title: 'Old mill' });
  await device.launchApp();
  await page.getByRole('button', { name: '1 framie here' }).click();
  await page.getByRole('button', { name: /Old mill.*200\sm/ }).waitFor();

  await device.configure({ position: offsetPosition(origin, { northM: 150 }) });

  await expect(page.getByRole('button', { name: /Old mill.* 50\sm/ })).toBeVisible();
});

test('dragging the list down closes it', async ({ device, origin, page, user }) => {
  await user.createFramie(origin);
  await device.launchApp();
  await page.getByRole('button', { name: '1 framie here' }).click();
  const handle = page.getByRole('button', { name: 'Show the map' });
  await handle.hover();

  await dragPointer(page, handle, { deltaY: 540 });

  await expect(page.getByRole('button', { name: '1 framie here' })).toBeVisible();
});
