import { MONACO_POSITION } from '../../dev/fakes/deviceState';
import { API_URL, expect, offsetPosition } from '../support';
import { test } from '../support/screenshots';

const VIEWPORT_URL = `${API_URL}/framies?*`;
const LIST_BUTTON = { name: /framies? here$/ };
const SEARCH_FIELD = { name: 'Search places and framies' };

test.beforeEach(async ({ signInAs }) => {
  await signInAs();
});

test('map and list', async ({ captureScreen, device, page }) => {
  await device.launchApp();
  await page.getByRole('button', LIST_BUTTON).waitFor();
  await captureScreen('explore-map');

  await page.getByRole('button', LIST_BUTTON).click();
  await page.getByRole('heading', { name: 'In this area' }).waitFor();
  await captureScreen('explore-list');
});

test('world', async ({ captureScreen, device, page }) => {
  await device.configure({ permissions: { location: 'blocked' } });
  await device.launchApp();
  await page.getByRole('button', LIST_BUTTON).waitFor();

  await captureScreen('explore-location-denied');
});

test('search', async ({ captureScreen, device, page }) => {
  await device.launchApp();
  await page.getByRole('searchbox', SEARCH_FIELD).click();
  await captureScreen('explore-search-prompt');

  await page.getByRole('searchbox', SEARCH_FIELD).fill('berlin');
  await page.getByRole('button', { name: /Berlin Cathedral/ }).waitFor();
  await captureScreen('explore-search-results');

  await page.getByRole('searchbox', SEARCH_FIELD).fill('zzzzqq');
  await page.getByRole('heading', { name: /Nothing for/ }).waitFor();
  await captureScreen('explore-search-empty');
});

test('empty area', async ({ captureScreen, device, page }) => {
  await device.configure({
    position: offsetPosition(MONACO_POSITION, { northM: 1350, eastM: 1200 }),
  });
  await device.launchApp();
  await page.getByRole('heading', { name: 'No framies here yet' }).waitFor();
  await captureScreen('explore-empty');

  await page.getByRole('radio', { name: 'Nature' }).click();
  await page.getByRole('button', { name: 'Show all framies' }).waitFor();
  await captureScreen('explore-empty-filter');
});

test('loading', async ({ captureScreen, device, page }) => {
  await page.route(VIEWPORT_URL, () => {});
  await device.launchApp();
  await page.getByRole('button', { name: 'Looking for framies' }).waitFor();

  await captureScreen('explore-loading');
});

test('error', async ({ captureScreen, device, page }) => {
  await page.route(VIEWPORT_URL, (route) =>
    route.fulfill({ status: 400, json: { code: 'internal_error' } }),
  );
  await device.launchApp();
  await page.getByRole('button', { name: 'Retry' }).waitFor();

  await captureScreen('explore-error');
});

test('offline', async ({ captureScreen, device, page }) => {
  await device.launchApp();
  await page.getByRole('button', LIST_BUTTON).waitFor();
  await expect(page.getByTestId('image-loading')).toHaveCount(0);
  await device.configure({ connectivity: 'offline' });
  await page.getByText('You’re offline').waitFor();

  await captureScreen('explore-offline');
});
