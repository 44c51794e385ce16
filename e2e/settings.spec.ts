import { expect, test } from './support';
import { openSettings } from './support/steps';

test('an export reaches the share sheet as a ZIP file', async ({ device, origin, page, user }) => {
  await user.createMatch(await user.createFramie(origin));
  await device.launchApp();
  await openSettings(page);

  await page.getByRole('button', { name: 'Export my data' }).click();
  await page.getByRole('button', { name: 'Export', exact: true }).click();

  await expect
    .poll(async () => (await device.getActivity()).sharedItems)
    .toMatchObject([{ mimeType: 'application/zip' }]);
  const [{ url }] = (await device.getActivity()).sharedItems;
  // A ZIP file stores its member names uncompressed.
  const archive = (await device.readFile(url)).toString('latin1');
  expect(archive).toMatch(/^PK/);
  for (const memberName of ['account.json', 'logbook.gpx', '.jpg']) {
    expect(archive).toContain(memberName);
  }
});

test('signing out lasts across a restart', async ({ device, page, user: _user }) => {
  await device.launchApp();
  await openSettings(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).last().click();
  await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
  await device.launchApp();

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
