import { expect, test } from './support';

test('shows a toast between the title and the footer', async ({ device, origin, page, user }) => {
  const framie = await user.createFramie({ ...origin, title: 'Old mill' });
  await device.launchApp(`framewalk://f/${framie.id}`);
  const footerBox = await page.getByRole('button', { name: 'Add to adventure' }).boundingBox();
  const titleBox = await page.getByRole('heading', { name: 'Old mill' }).boundingBox();

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Copy link' }).click();

  const toastBox = await page.getByRole('status').boundingBox();
  expect(toastBox.y).toBeGreaterThan(titleBox.y + titleBox.height);
  expect(toastBox.y + toastBox.height).toBeLessThan(footerBox.y);
});
