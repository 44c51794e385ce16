import { expect, test } from './support';
import { createFilledCollection } from './support/collections';
import { openLogbook } from './support/steps';

const TOKYO = { lat: 35.7148, lng: 139.7967 };

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a match made in Tokyo on 2 March at 08:00 keeps its date and time', async ({
    device,
    page,
    user,
  }) => {
    const framie = await user.createFramie({ ...TOKYO, title: 'Temple gate' });
    await user.createMatch(framie, { takenAt: '2025-03-02T08:00:00+09:00' });
    await device.launchApp();

    await openLogbook(page);
    const entry = page.getByRole('button', { name: /^Temple gate · .* · 2 March 2025$/ });
    await expect(page.getByText('Sun', { exact: true })).toBeVisible();
    await entry.click();

    await expect(page.getByText('matched 2 March 2025')).toBeVisible();
    await expect(page.getByText('08:00')).toBeVisible();
  });
});

test('deleting a match takes the announced points and removes it from the logbook', async ({
  device,
  origin,
  page,
  user,
}) => {
  const collection = await createFilledCollection(user, origin, 'private');
  const initialPoints = await user.getPointsTotal();
  await device.launchApp();
  await openLogbook(page);
  const entry = page.getByRole('button', { name: /^Roman arena · / });
  await entry.click();

  await page.getByRole('button', { name: 'Delete match' }).click();
  const dialog = page.getByRole('dialog', { name: 'Delete this match?' });
  await expect(dialog).toContainText('You lose 85 points.');
  await expect(dialog).toContainText(`The photo leaves “${collection.title}”.`);
  await dialog.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('button', { name: /^Cliff village · / })).toBeVisible();
  await expect(entry).toBeHidden();
  expect(await user.getPointsTotal()).toBe(initialPoints - 85);
});
