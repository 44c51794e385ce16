import { randomUUID } from 'node:crypto';

import {
  copyAdventure,
  createCollection,
  deleteFramie,
  searchUsers,
  updateAdventure,
  updateCurrentUser,
} from '../../src/api/generated';
import { API_URL, getButton, offsetPosition } from '../support';
import { createCompletedAdventure } from '../support/collections';
import { test } from '../support/screenshots';

test('own profile', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await device.launchApp();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('heading', { name: 'Medals' }).waitFor();
  await captureScreen('profile-own');

  await page.getByRole('button', { name: /^Pathfinder/ }).click();
  await captureScreen('profile-medal');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^My framies/ }).scrollIntoViewIfNeeded();
  await captureScreen('profile-own-medals');

  await page.getByRole('button', { name: 'New collection' }).scrollIntoViewIfNeeded();
  await captureScreen('profile-own-collections');

  await page.getByRole('button', { name: /\d followers$/ }).click();
  await page.getByRole('button', { name: 'Following @atlas' }).waitFor();
  await captureScreen('profile-followers');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen('profile-edit');
});

test('new account', async ({ captureScreen, device, origin, page, user }) => {
  await device.launchApp();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('heading', { name: 'Medals' }).waitFor();
  await captureScreen('profile-new');

  await page.getByText('Share an adventure').scrollIntoViewIfNeeded();
  await captureScreen('profile-new-sections');

  await page.getByRole('button', { name: /^Point history/ }).click();
  await page.getByRole('heading', { name: 'No points yet' }).waitFor();
  await captureScreen('points-empty');

  const position = offsetPosition(origin, { northM: 200_000 });
  const framie = await user.createFramie({ ...position, title: 'Chapel above the pass' });
  await user.createMatch(framie);
  await deleteFramie({ client: user.client, path: { framie_id: framie.id } });
  await device.launchApp();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Point history/ }).click();
  await page.getByText(/^framie deleted/).waitFor();
  await captureScreen('points-history');
});

test('all collections and adventures', async ({ captureScreen, device, origin, page, user }) => {
  const { client } = user;
  const position = offsetPosition(origin, { northM: 300_000 });
  const { adventure, matches } = await createCompletedAdventure(user, position);
  const matchIds = matches.map(({ id }) => id);
  for (const title of ['Old stones', 'A slow Sunday', 'Arches and cliffs', 'Roman weekend']) {
    const id = randomUUID();
    await createCollection({ client, body: { id, title, matchIds, visibility: 'private' } });
    matchIds.push(matchIds.shift());
    const { data: copy } = await copyAdventure({
      client,
      path: { adventure_id: adventure.id },
      body: { id: randomUUID() },
    });
    await updateAdventure({
      client,
      path: { adventure_id: copy.id },
      body: { title, visibility: 'public' },
    });
  }
  await device.launchApp();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'See all collections').click();
  await getButton(page, /^Old stones/).waitFor();
  await captureScreen('profile-all-collections');

  await getButton(page, 'Back').click();
  await getButton(page, 'See all public adventures').click();
  await getButton(page, /^Old stones/).waitFor();
  await captureScreen('profile-all-adventures');
});

test('long name', async ({ captureScreen, device, page, user }) => {
  const body = {
    handle: `wanders_${randomUUID().replaceAll('-', '').slice(0, 12)}`,
    displayName: 'Maximiliana Featherstonehaugh-Wolfe',
  };
  await updateCurrentUser({ client: user.client, body });
  await device.launchApp();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('heading', { name: body.displayName }).waitFor();
  await captureScreen('profile-long-name');
});

test('another traveller', async ({ captureScreen, device, page, user }) => {
  const { data } = await searchUsers({ client: user.client, query: { q: 'atlas' } });
  await device.launchApp(`framewalk://u/${data.items[0]!.id}`);
  await page.getByRole('heading', { name: 'Medals' }).waitFor();
  await captureScreen('profile-other');

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  const confirmation = page.getByRole('dialog', { name: 'Block @atlas?' });
  await confirmation.waitFor();
  await captureScreen('profile-block-confirmation');

  await confirmation.getByRole('button', { name: 'Block' }).click();
  await page.getByRole('heading', { name: 'You blocked @atlas' }).waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('profile-blocked');

  await device.openLink(`framewalk://u/${randomUUID()}`);
  await page.getByRole('heading', { name: 'Traveller not found' }).waitFor();
  await captureScreen('profile-not-found');

  await page.route(`${API_URL}/users/*`, () => {});
  await device.openLink(`framewalk://u/${randomUUID()}`);
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await captureScreen('profile-loading');
});
