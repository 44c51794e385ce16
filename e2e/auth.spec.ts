import type { Page } from '@playwright/test';

import { getCurrentUser, type SignInRequest, signOut } from '../src/api/generated';
import { createCredentials, expect, getButton, test, TestUser, waitForMailLink } from './support';
import { fillCredentials, signIn } from './support/steps';

function getExploreTab(page: Page) {
  return page.getByRole('tab', { name: 'Explore' });
}

async function signUp(page: Page, credentials: SignInRequest) {
  await page.getByRole('tab', { name: 'Create account' }).click();
  await fillCredentials(page, credentials);
  await getButton(page, 'Create account').click();
}

async function submitProfile(page: Page, handle: string) {
  await page.getByLabel('Handle').fill(handle);
  await page.getByLabel('Display name').fill('Ada Lovelace');
  await getButton(page, 'Start exploring').click();
}

async function requestMagicLink(page: Page, email: string) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Email me a sign-in link').click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  return waitForMailLink(email);
}

test('a new user signs up and saves a profile with an avatar', async ({ device, page }) => {
  const credentials = createCredentials();
  const handle = `ada_${Date.now()}`;
  await device.launchApp();

  await signUp(page, credentials);
  await getButton(page, 'Add a photo').click();
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await submitProfile(page, handle);

  await expect(getExploreTab(page)).toBeVisible();
  const { data } = await getCurrentUser({ client: (await TestUser.signIn(credentials)).client });
  expect(data).toMatchObject({ handle, avatarPath: expect.any(String) });
});

test('a taken handle is refused inline', async ({ device, page }) => {
  const owner = await TestUser.create();
  await device.launchApp();
  await signUp(page, createCredentials());

  await submitProfile(page, owner.handle.toUpperCase());

  await expect(page.getByRole('alert')).toHaveText('That handle is taken. Try another.');
});

test('a wrong password is refused inline', async ({ device, page }) => {
  const { credentials } = await TestUser.create();
  await device.launchApp();

  await signIn(page, { ...credentials, password: 'wrong password' });

  await expect(page.getByRole('alert')).toHaveText('That email and password don’t match.');
});

test('a session survives an offline restart', async ({ device, page }) => {
  const { credentials } = await TestUser.create();
  await device.launchApp();
  await signIn(page, credentials);
  await expect(getExploreTab(page)).toBeVisible();

  await device.configure({ connectivity: 'offline' });
  await device.launchApp();

  await expect(getExploreTab(page)).toBeVisible();
});

test('a revoked session returns to Sign in', async ({ device, page, user }) => {
  await signOut({ client: user.client });

  await device.launchApp();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a magic link creates an account', async ({ device, page }) => {
  await device.launchApp();
  const link = await requestMagicLink(page, createCredentials().email);

  await device.openLink(link);

  await expect(page.getByRole('heading', { name: 'Make it yours' })).toBeVisible();
});

test('a magic link recovers a forgotten password', async ({ device, page }) => {
  const { credentials, id } = await TestUser.create();
  await device.launchApp();
  const link = await requestMagicLink(page, credentials.email);

  await device.launchApp(link);
  await page.getByLabel('New password').fill('a new password');
  await getButton(page, 'Save password').click();

  await expect(page.getByText('Password saved.')).toBeVisible();
  expect((await TestUser.signIn({ ...credentials, password: 'a new password' })).id).toBe(id);
});

test('an invalid magic link is refused inline', async ({ device, page }) => {
  await device.launchApp('framewalk://auth/magic?token=expired');

  await expect(page.getByText(/link has expired/)).toBeVisible();
});
