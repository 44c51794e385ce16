import {
  type AdventureStatus,
  listAdventures,
  listFramies,
  searchAdventures,
} from '../../src/api/generated';
import { API_URL, offsetPosition, type TestUser } from '../support';
import { test } from '../support/screenshots';

const LONG_TITLE = 'The very long way round the harbour, the gardens and the top';
const MONACO_BBOX = '7.40,43.72,7.45,43.76';
const SERVER_ERROR = { status: 400, json: { code: 'internal_error' } };

function createLink({ id }: { id: string }) {
  return `framewalk://a/${id}`;
}

async function findOwnAdventure({ client }: TestUser, status: AdventureStatus) {
  const { data } = await listAdventures({ client, query: { status: [status] } });
  return data.items.at(-1)!;
}

async function listMonacoFramies({ client }: TestUser) {
  const { data } = await listFramies({ client, query: { bbox: MONACO_BBOX } });
  return data.items;
}

test('list and new adventure', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await device.launchApp();
  await page.getByRole('tab', { name: 'Adventures' }).click();
  await page.getByText('Harbour morning').waitFor();
  await captureScreen('adventures-list');

  await device.configure({ connectivity: 'offline' });
  await captureScreen('adventures-offline');

  await page.getByRole('button', { name: 'New adventure' }).click();
  await captureScreen('adventure-new');
});

test('list states', async ({ captureScreen, device, page, user: _user }) => {
  await page.route(`${API_URL}/adventures?*`, () => {});
  await device.launchApp();
  await page.getByRole('tab', { name: 'Adventures' }).click();
  await captureScreen('adventures-loading');

  await page.route(`${API_URL}/adventures?*`, (route) => route.fulfill(SERVER_ERROR));
  await device.launchApp();
  await page.getByRole('tab', { name: 'Adventures' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('adventures-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: 'Create an adventure' }).waitFor();
  await captureScreen('adventures-empty');
});

test('draft', async ({ captureScreen, device, page, signInAs }) => {
  const user = await signInAs();
  await device.launchApp(createLink(await findOwnAdventure(user, 'draft')));
  await page.getByRole('button', { name: 'Shortest order' }).waitFor();
  await captureScreen('adventure-draft');

  await page.getByRole('button', { name: /^Stop 2/ }).click();
  await captureScreen('adventure-draft-stop-menu');

  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });
  await page.getByRole('button', { name: 'Add stops' }).click();
  await page.getByRole('checkbox', { checked: false }).first().click();
  await captureScreen('adventure-add-stops');

  await page.getByRole('searchbox', { name: 'Search framies by name' }).fill('zzzzqq');
  await page.getByRole('button', { name: 'Browse the map' }).waitFor();
  await captureScreen('adventure-add-stops-no-results');
});

test('short drafts', async ({ captureScreen, device, page, user }) => {
  const framies = await listMonacoFramies(user);
  const draft = await user.createAdventure(framies.slice(0, 1), { title: LONG_TITLE });
  await device.launchApp(createLink(draft));
  await page.getByText('Add 1 more stop to start.').waitFor();
  await captureScreen('adventure-draft-long-title');

  await device.launchApp(createLink(await user.createAdventure([], { title: 'Lisbon weekend' })));
  await page.getByRole('heading', { name: 'No stops yet' }).waitFor();
  await captureScreen('adventure-draft-empty');
});

test('active album', async ({ captureScreen, device, page, signInAs }) => {
  const user = await signInAs();
  await device.launchApp(createLink(await findOwnAdventure(user, 'active')));
  await page.getByText('Available offline').waitFor();
  await captureScreen('adventure-active');

  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreen('adventure-menu');

  await page.getByRole('button', { name: 'Delete adventure' }).click();
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await captureScreen('adventure-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Open the map' }).click();
  await captureScreen('adventure-map', async () => {
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Open the map' }).click();
  });
});

test('completed album', async ({ captureScreen, device, page, signInAs }) => {
  const user = await signInAs();
  await device.launchApp(createLink(await findOwnAdventure(user, 'completed')));
  await page.getByRole('button', { name: 'View collection' }).waitFor();

  await captureScreen('adventure-completed');
});

test('pending, failed and unavailable slots', async ({ captureScreen, device, page, user }) => {
  const framies = (await listMonacoFramies(user)).slice(0, 5);
  const adventure = await user.createAdventure(framies, { title: 'Harbour loop', isStarted: true });
  await page.route(`${API_URL}/adventures/${adventure.id}`, async (route) => {
    const json = await (await route.fetch()).json();
    Object.assign(json.stops[4], { isAvailable: false, isFramieVisible: false, coverPath: null });
    await route.fulfill({ json: { ...json, stopCount: 4 } });
  });
  await page.route(`${API_URL}/matches`, (route) =>
    route.fulfill({ status: 422, json: { code: 'match_radius_exceeded' } }),
  );
  async function captureFramie({ lat, lng, title }: (typeof framies)[number]) {
    await device.configure({ position: { lat, lng } });
    await page.getByRole('button', { name: `${title}, not matched` }).click();
    await page.getByRole('button', { name: 'Take photo' }).click();
    await page.getByRole('button', { name: 'Use photo' }).click();
  }
  await device.launchApp(createLink(adventure));
  await captureFramie(framies[0]!);
  await page.getByRole('button', { name: /upload failed$/ }).waitFor();
  await device.configure({ connectivity: 'offline' });
  await captureFramie(framies[1]!);
  await page.getByRole('button', { name: /, pending$/ }).waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('adventure-pending');
});

test('detail states', async ({ captureScreen, device, page, user }) => {
  const adventure = await user.createAdventure([]);
  await page.route(`${API_URL}/adventures/*`, () => {});
  await device.launchApp(createLink(adventure));
  await page.getByRole('button', { name: 'Back' }).waitFor();
  await captureScreen('adventure-loading');

  await page.unrouteAll();
  await device.launchApp(createLink(user));
  await page.getByRole('button', { name: 'Go back' }).waitFor();
  await captureScreen('adventure-not-found');
});

test('public adventure', async ({ captureScreen, device, page, user }) => {
  const { data } = await searchAdventures({ client: user.client, query: { q: 'Roman Provence' } });
  await device.launchApp(createLink(data.items[0]!));
  await page.getByRole('button', { name: 'Copy to my adventures' }).waitFor();

  await captureScreen('adventure-public');
});

test('picker', async ({ captureScreen, device, page, signInAs }) => {
  const user = await signInAs();
  const { previewStops } = await findOwnAdventure(user, 'active');
  await device.launchApp(`framewalk://f/${previewStops[0]!.framieId}`);
  await page.getByRole('button', { name: 'Add to adventure' }).click();
  await page.getByText('Harbour morning').waitFor();

  await captureScreen('adventure-picker');
});

test('completion', async ({ captureScreen, device, page, user }) => {
  const framies = (await listMonacoFramies(user)).slice(0, 3);
  await user.createMatch(framies[0]!, { photo: 'chateau-de-chenonceau.jpg' });
  await user.createMatch(framies[1]!, { photo: 'arles-amphitheatre.jpg' });
  const adventure = await user.createAdventure(framies, { title: 'Harbour loop', isStarted: true });
  await device.configure({ position: { lat: framies[2]!.lat, lng: framies[2]!.lng } });
  await device.launchApp(createLink(adventure));
  await page.getByRole('button', { name: /^Match / }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Use photo' }).click();
  await page.getByRole('heading', { name: 'Album complete' }).waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('adventure-completion');

  await device.launchApp(createLink(await user.createAdventure(framies, { title: 'Once more' })));
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('heading', { name: 'Album complete' }).waitFor();
  await captureScreen('adventure-completion-repeat');
});

test('plan a walk', async ({ captureScreen, device, origin, page, signInAs }) => {
  async function openPlanner() {
    await device.launchApp();
    await page.getByRole('tab', { name: 'Adventures' }).click();
    await page.getByRole('button', { name: 'New adventure' }).click();
    await page.getByRole('button', { name: /^Plan a walk/ }).click();
  }
  await signInAs();
  await openPlanner();
  await page.getByRole('button', { name: 'Start now' }).waitFor();
  await captureScreen('plan-walk');

  await device.configure({ position: offsetPosition(origin, { northM: 30_000 }) });
  await openPlanner();
  await page.getByRole('heading', { name: 'Too few framies for a walk' }).waitFor();
  await captureScreen('plan-walk-too-few');

  await device.configure({ permissions: { location: 'blocked' } });
  await openPlanner();
  await page.getByRole('heading', { name: 'Where does your walk start?' }).waitFor();
  await captureScreen('plan-walk-location-denied');
});
