import { expect, offsetPosition, test } from '../support';

test('an adventure built from two framies starts as Active with progress 0/2', async ({
  device,
  origin,
  page,
  user,
}) => {
  await user.createFramie({ ...offsetPosition(origin, { northM: 150 }), title: 'Old mill' });
  await user.createFramie({ ...offsetPosition(origin, { northM: -150 }), title: 'Water tower' });
  await device.launchApp();

  await page.getByRole('button', { name: 'Old mill' }).click();
  await page.getByRole('button', { name: 'Add to adventure' }).click();
  await page.getByRole('button', { name: 'New adventure' }).click();
  await page.getByLabel('Title').fill('Sunday stroll');
  await page.getByRole('button', { name: 'Create adventure' }).click();
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeDisabled();

  await page.getByRole('button', { name: 'Add stops' }).click();
  await page.getByRole('checkbox', { name: 'Water tower' }).click();
  await page.getByRole('button', { name: 'Add 1 stop' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expect(page.getByText('0/2')).toBeVisible();
});
