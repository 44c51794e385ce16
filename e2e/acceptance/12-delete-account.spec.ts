import { randomUUID } from 'node:crypto';

import { createCollection, updateAdventure } from '../../src/api/generated';
import { expect, offsetPosition, test } from '../support';
import { openSettings, type SearchSegment, signIn, submitSearch } from '../support/steps';

const SEARCH_SEGMENTS: SearchSegment[] = ['Users', 'Adventures', 'Collections'];

test('a deleted account cannot sign in, and its public items leave Search', async ({
  device,
  origin,
  otherDevice,
  otherUser: _viewer,
  page,
  user,
}) => {
  const { client, credentials, handle } = user;
  const framie = await user.createFramie(origin);
  const secondFramie = await user.createFramie(offsetPosition(origin, { northM: 200 }));
  const match = await user.createMatch(framie);
  const adventure = await user.createAdventure([framie, secondFramie], { title: handle });
  const visibility = 'public';
  await updateAdventure({ client, path: { adventure_id: adventure.id }, body: { visibility } });
  await createCollection({
    client,
    body: { id: randomUUID(), title: handle, matchIds: [match.id], visibility },
  });
  const viewerPage = otherDevice.page;
  await otherDevice.launchApp();
  for (const segment of SEARCH_SEGMENTS) {
    await submitSearch(viewerPage, segment, handle);
    await expect(viewerPage.getByRole('button', { name: handle }).first()).toBeVisible();
  }

  await device.launchApp();
  await openSettings(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();

  await signIn(page, credentials);
  await expect(page.getByText('That email and password don’t match.')).toBeVisible();

  await otherDevice.launchApp();
  await expect(viewerPage.getByRole('heading', { name: 'No framies here yet' })).toBeVisible();
  for (const segment of SEARCH_SEGMENTS) {
    await submitSearch(viewerPage, segment, handle);
    await expect(viewerPage.getByRole('heading', { name: /No results for/ })).toBeVisible();
  }
});
