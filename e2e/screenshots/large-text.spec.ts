import {
  type AdventureStatus,
  getCollection,
  listAdventures,
  listCollections,
  listFramies,
} from '../../src/api/generated';
import { API_URL, offsetPosition, type TestUser } from '../support';
import { test } from '../support/screenshots';

const MONACO_BBOX = '7.40,43.72,7.45,43.76';

async function findAdventureLink({ client }: TestUser, status: AdventureStatus) {
  const { data } = await listAdventures({ client, query: { status: [status] } });
  return `framewalk://a/${data.items.at(-1)!.id}`;
}

async function listMonacoFramies({ client }: TestUser) {
  const { data } = await listFramies({ client, query: { bbox: MONACO_BBOX } });
  return data.items;
}

test.beforeEach(async ({ device }) => {
  await device.configure({ fontScale: 2 });
});

test('sign in', async ({ captureScreen, device, page }) => {
  await device.launchApp();
  await page.getByRole('tab', { name: 'Create account' }).waitFor();
  await captureScreen('large-text-sign-in');
});

test('explore', async ({ captureScreen, device, page, signInAs }) => {
  const listButton = page.getByRole('button', { name: /framies? here$/ });
  await signInAs();
  await device.launchApp();
  await listButton.waitFor();
  await captureScreen('large-text-explore-map');

  await listButton.click();
  await page.getByRole('heading', { name: 'In this area' }).waitFor();
  await captureScreen('large-text-explore-list');

  await page.getByRole('button', { name: 'Plan a walk' }).click();
  await page.getByRole('button', { name: 'Start now' }).waitFor();
  await captureScreen('large-text-plan-walk');
});

test('framie editor', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await device.launchApp();
  await page.getByRole('button', { name: 'Create a framie' }).click();
  await page.getByLabel('Title').waitFor();
  await captureScreen('large-text-framie-editor');
});

test('framie and camera', async ({ captureScreen, device, page, user }) => {
  const [framie] = await listMonacoFramies(user);
  await device.configure({ position: offsetPosition(framie!, { northM: 500 }) });
  await device.launchApp(`framewalk://f/${framie!.id}`);
  await page.getByRole('button', { name: /Added by/ }).waitFor();
  await captureScreen('large-text-framie');

  await page.getByRole('button', { name: /^Match/ }).click();
  await page.getByText('Head south').waitFor();
  await captureScreen('large-text-match-too-far');

  await device.configure({ position: { lat: framie!.lat, lng: framie!.lng } });
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).waitFor();
  await captureScreen('large-text-match-confirm');
});

test('adventures', async ({ captureScreen, device, page, signInAs }) => {
  const user = await signInAs();
  await device.launchApp(await findAdventureLink(user, 'draft'));
  await page.getByRole('button', { name: 'Shortest order' }).waitFor();
  await captureScreen('large-text-adventure-draft');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Adventures' }).click();
  await page.getByText('Stones of France').waitFor();
  await captureScreen('large-text-adventures');

  await device.openLink(await findAdventureLink(user, 'active'));
  await page.getByText('Available offline').waitFor();
  await captureScreen('large-text-adventure-active');

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete adventure' }).click();
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await captureScreen('large-text-confirmation');
});

test('completion', async ({ captureScreen, device, page, user }) => {
  const framies = (await listMonacoFramies(user)).slice(0, 2);
  for (const framie of framies) {
    await user.createMatch(framie);
  }
  await device.launchApp(`framewalk://a/${(await user.createAdventure(framies)).id}`);
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('heading', { name: 'Album complete' }).waitFor();
  await captureScreen('large-text-completion');
});

test('collection', async ({ captureScreen, device, page, signInAs }) => {
  const { client } = await signInAs();
  const { data } = await listCollections({ client });
  const { id } = data.items.find(({ visibility }) => visibility === 'public')!;
  const { data: collection } = await getCollection({ client, path: { collection_id: id } });
  await device.launchApp(`framewalk://c/${collection.shareSlug}`);
  await page.getByRole('button', { name: 'Copy link' }).waitFor();
  await captureScreen('large-text-collection');
});

test('rankings with the viewer 1,000th', async ({ captureScreen, device, page, signInAs }) => {
  await page.route(`${API_URL}/rankings?*`, async (route) => {
    const response = await route.fetch();
    const rankings = await response.json();
    const items = rankings.items.filter(({ user }) => user.id !== rankings.viewer.user.id);
    const viewer = { ...rankings.viewer, rank: 1000 };
    await route.fulfill({ response, json: { ...rankings, items, viewer } });
  });
  await signInAs();
  await device.launchApp();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByText('1,000', { exact: true }).waitFor();
  await captureScreen('large-text-rankings');

  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('l');
  await page.getByRole('button', { name: 'Follow @lantern' }).waitFor();
  await captureScreen('large-text-search');
});

test('profile', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await device.launchApp();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('heading', { name: 'Medals' }).waitFor();
  await captureScreen('large-text-profile');

  await page.getByRole('button', { name: /^Logbook/ }).click();
  await page.getByRole('checkbox', { name: /^France/ }).waitFor();
  await captureScreen('large-text-logbook');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'New followers' }).waitFor();
  await captureScreen('large-text-settings');
});

test('offline with an upload waiting', async ({ captureScreen, device, page, user }) => {
  const [framie] = await listMonacoFramies(user);
  await device.configure({ position: { lat: framie!.lat, lng: framie!.lng } });
  await device.launchApp(`framewalk://f/${framie!.id}`);
  await page.getByRole('button', { name: /^Match/ }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await device.configure({ connectivity: 'offline' });
  await page.getByRole('button', { name: 'Use photo' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText(/1 photo is waiting/).waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('large-text-explore-offline');

  await device.openLink('framewalk://uploads');
  await page.getByText('1 photo on this phone').waitFor();
  await captureScreen('large-text-uploads');
});
