import { getAdventure, updateAdventure } from '../src/api/generated';
import type { Position } from '../src/lib/geo';
import { expect, offsetPosition, test, type TestUser } from './support';
import { waitUntilDraggable } from './support/gestures';

const TITLES = ['Old mill', 'Water tower', 'Town hall'];

/** Three framies in a line north of `origin`. */
function createFramies(user: TestUser, origin: Position) {
  return Promise.all(
    TITLES.map((title, index) =>
      user.createFramie({ ...offsetPosition(origin, { northM: 100 * (index + 1) }), title }),
    ),
  );
}

async function fetchStopTitles({ client }: TestUser, adventureId: string) {
  const { data } = await getAdventure({ client, path: { adventure_id: adventureId } });
  return data.stops.map(({ title }) => title);
}

test('dragging a stop saves the new order', async ({ device, origin, page, user }) => {
  const adventure = await user.createAdventure(await createFramies(user, origin));
  await device.launchApp(`framewalk://a/${adventure.id}`);
  const handles = page.getByTestId('drag-handle');
  await waitUntilDraggable(handles.first());
  await handles.last().hover();
  const target = (await handles.last().boundingBox())!;

  await handles.first().hover();
  await page.mouse.down();
  await expect.poll(async () => (await device.getActivity()).haptics).toEqual(['tap']);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Stop 3: Old mill/ })).toBeVisible();
  await expect
    .poll(() => fetchStopTitles(user, adventure.id))
    .toEqual(['Water tower', 'Town hall', 'Old mill']);
});

test('Export GPX shares a file with every stop', async ({ device, origin, page, user }) => {
  const adventure = await user.createAdventure(await createFramies(user, origin));
  await device.launchApp(`framewalk://a/${adventure.id}`);

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Export GPX' }).click();

  await expect.poll(async () => (await device.getActivity()).sharedItems).toHaveLength(1);
  const [file] = (await device.getActivity()).sharedItems;
  expect(String(await device.readFile(file!.url))).toMatch(
    /<gpx.*Old mill.*Water tower.*Town hall/s,
  );
});

test('another user copies a public adventure without its progress', async ({
  origin,
  otherDevice,
  otherUser,
  user,
}) => {
  const framies = await createFramies(user, origin);
  const adventure = await user.createAdventure(framies, { title: 'Mill walk', isStarted: true });
  await user.createMatch(framies[0]!);
  await user.createMatch(framies[1]!);
  await otherUser.createMatch(framies[2]!);
  await updateAdventure({
    client: user.client,
    path: { adventure_id: adventure.id },
    body: { visibility: 'public' },
  });
  const { page } = otherDevice;
  await otherDevice.launchApp(`framewalk://a/${adventure.id}`);
  await expect(page.getByText(`@${user.handle}`)).toBeVisible();

  await page.getByRole('button', { name: 'Copy to my adventures' }).click();
  await expect(page.getByText('Draft', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Adventures' }).click();

  await expect(page.getByRole('button', { name: 'Mill walk' })).toContainText('1/3');
});

test('Plan a walk goes from Explore to a started adventure in three taps', async ({
  device,
  origin,
  page,
  user,
}) => {
  await createFramies(user, origin);
  await device.launchApp();

  await page.getByRole('button', { name: /framies here$/ }).click();
  await page.getByRole('button', { name: 'Plan a walk' }).click();
  await page.getByRole('button', { name: 'Start now' }).click();

  await expect(page.getByText('0/3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Match Old mill' })).toBeVisible();
});
