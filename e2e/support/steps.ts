import type { Page } from '@playwright/test';

import type { SignInRequest } from '../../src/api/generated';
import { getButton } from './locators';

export type SearchSegment = 'Users' | 'Adventures' | 'Collections';

export async function fillCredentials(
  page: Page,
  { email, password }: SignInRequest,
): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function signIn(page: Page, credentials: SignInRequest): Promise<void> {
  await fillCredentials(page, credentials);
  await getButton(page, 'Sign in').click();
}

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Settings').click();
}

export async function openLogbook(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, /^Logbook/).click();
}

export async function submitSearch(
  page: Page,
  segment: SearchSegment,
  text: string,
): Promise<void> {
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill(text);
  const segments = page.getByRole('tablist', { name: 'What to search' });
  await segments.getByRole('tab', { name: segment }).click();
}

/** On the match camera, in range. */
export async function submitMatchPhoto(page: Page): Promise<void> {
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
}
