import { API_URL, getButton } from '../support';
import { test } from '../support/screenshots';
import { openLogbook } from '../support/steps';

test('timeline, map and match', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  await device.launchApp();
  await openLogbook(page);
  await page.getByRole('checkbox', { name: /^France/ }).waitFor();
  await captureScreen('logbook-timeline');

  await page.getByRole('tab', { name: 'Map' }).click();
  await page
    .getByRole('button', { name: / and \d+ more/ })
    .first()
    .waitFor();
  await captureScreen('logbook-map', async () => {
    await page.getByRole('tab', { name: 'Timeline' }).click();
    await page.getByRole('tab', { name: 'Map' }).click();
  });

  await page.getByRole('tab', { name: 'Timeline' }).click();
  await page.getByRole('checkbox', { name: /^France/ }).click();
  await getButton(page, /France · /)
    .first()
    .waitFor();
  await captureScreen('logbook-country');

  await getButton(page, /France · /)
    .first()
    .click();
  await getButton(page, 'Retake photo').waitFor();
  await captureScreen('logbook-match');

  await getButton(page, 'Delete match').click();
  await page.getByText(/^You lose/).waitFor();
  await captureScreen('logbook-delete-match');
});

test('empty and pending', async ({ captureScreen, device, origin, page, user }) => {
  const position = { ...origin, lng: origin.lng - 3 };
  const framie = await user.createFramie({ ...position, title: 'Stone bridge' });
  await device.configure({ position });
  await device.launchApp();
  await openLogbook(page);
  await page.getByRole('heading', { name: 'Your first match will appear here' }).waitFor();
  await captureScreen('logbook-empty');

  await device.openLink(`framewalk://f/${framie.id}`);
  await getButton(page, /^Match/).click();
  await device.configure({ connectivity: 'offline' });
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await getButton(page, 'Back').click();
  await page.getByRole('heading', { name: 'Not uploaded yet' }).waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen('logbook-pending');
});

test('loading and error', async ({ captureScreen, device, page, signInAs }) => {
  await signInAs();
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`${API_URL}/matches?*`, async (route) => {
    await failure;
    await route.abort();
  });
  await device.launchApp();
  await openLogbook(page);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen('logbook-loading');

  failRequests();
  await getButton(page, 'Retry').waitFor();
  await captureScreen('logbook-error');
});
