import { getButton, offsetPosition } from '../support';
import { test } from '../support/screenshots';

// A toast is too brief for four captures, so its timeout never fires.
test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => {
    const { setTimeout } = window;
    const toastDurationsMs = [4000, 8000];
    window.setTimeout = (handler, delayMs, ...rest) =>
      toastDurationsMs.includes(delayMs) ? 0 : setTimeout(handler, delayMs, ...rest);
  });
});

test('undo and points', async ({ captureScreen, device, origin, page, user }) => {
  const position = offsetPosition(origin, { northM: 120_000 });
  const framies = [
    await user.createFramie({ ...position, title: 'Stone bridge', cover: 'pont-du-gard.jpg' }),
    await user.createFramie({
      ...offsetPosition(position, { northM: 900, eastM: 900 }),
      title: 'Cliff village',
      cover: 'rocamadour.jpg',
    }),
    await user.createFramie({
      ...offsetPosition(position, { eastM: 1800 }),
      title: 'Roman arena',
      cover: 'arles-amphitheatre.jpg',
    }),
  ];
  const adventure = await user.createAdventure(framies, { title: 'Old stones' });
  await device.configure({ position });
  await device.launchApp(`framewalk://a/${adventure.id}`);
  await getButton(page, /^Remove Roman arena/).click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen('toast-undo');

  await getButton(page, 'Undo').click();
  await getButton(page, 'Start').click();
  await getButton(page, 'Match Stone bridge').last().click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await page.getByRole('status').getByText('+20').waitFor();
  await captureScreen('toast-points');

  await getButton(page, 'Back').click();
  await captureScreen('toast-explore');
});
