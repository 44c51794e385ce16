import { createCredentials, expect, TestUser, waitForMailLink } from '../support';
import { test } from '../support/screenshots';

test('sign in and profile setup', async ({ captureScreen, device, page }) => {
  const { email, password } = createCredentials();
  await device.launchApp();
  await page.getByLabel('Email', { exact: true }).waitFor();
  await captureScreen('auth-sign-in');

  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('auth-wrong-password');

  await page.getByRole('tab', { name: 'Create account' }).click();
  await device.configure({ connectivity: 'offline' });
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('auth-sign-up-offline');

  await device.configure({ connectivity: 'wifi' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByLabel('Handle').waitFor();
  await captureScreen('auth-profile-setup');
});

test('password recovery', async ({ captureScreen, device, page }) => {
  const { email } = (await TestUser.create()).credentials;
  await device.launchApp();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  await captureScreen('auth-link-sent');

  await device.openLink(await waitForMailLink(email));
  await page.getByLabel('New password').fill('a new password');
  await captureScreen('auth-set-password');

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await captureScreen('auth-discard-changes');
});
