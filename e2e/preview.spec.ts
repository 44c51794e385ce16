import { API_URL, expect, test } from './support';

test('a stored file survives a reload', async ({ device, page }) => {
  await device.launchApp();
  const uri = await page.evaluate(async () => {
    await window.fakeServices!.files.writeTextFile('notes/a.txt', 'content');
    return window.fakeServices!.files.getFileUri('notes/a.txt');
  });

  await device.launchApp();

  expect((await device.readFile(uri)).toString()).toBe('content');
});

test('a committed row survives an immediate reload', async ({ device, page }) => {
  await device.launchApp();

  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => {
      window.fakeServices!.database.executeScript('CREATE TABLE probe AS SELECT 1 AS value');
      location.reload();
    }),
  ]);

  await page.waitForFunction(() => window.fakeServices);
  const rows = await page.evaluate(() =>
    window.fakeServices!.database.selectRows('SELECT * FROM probe'),
  );
  expect(rows).toEqual([{ value: 1 }]);
});

test('API requests still fail after an offline reload', async ({ device, page }) => {
  await device.launchApp();
  await device.configure({ connectivity: 'offline' });
  await device.launchApp();

  const status = await page.evaluate(async (url) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.send();
    await new Promise((resolve) => request.addEventListener('loadend', resolve));
    return request.status;
  }, `${API_URL}/health`);

  expect(status).toBe(0);
});
